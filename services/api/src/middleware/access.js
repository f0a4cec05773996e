import { ApiError } from '../errors.js';
import { getSchemaValidator } from '../openapi.js';
import { createRequestValidator } from './validation.js';

const isId = getSchemaValidator('#/components/schemas/Id');

function requireParentMode(request, response, next) {
  if (!request.device.isInParentMode) throw new ApiError('parent_mode_required');
  next();
}

/**
 * Creates one middleware chain for each `x-access` level of the OpenAPI file. A chain checks the
 * caller, sets `request.device`, and only then reads and validates the request.
 */
export function createAccessLevels({ services, rateLimits }) {
  const validate = createRequestValidator();

  async function authenticate(request, response, next) {
    const deviceId = request.get('X-Device-Id');
    const deviceSecret = request.get('X-Device-Secret');
    if (!isId(deviceId) || !deviceSecret) throw new ApiError('invalid_credentials');
    request.device = await services.devices.authenticateDevice(deviceId, deviceSecret);
    next();
  }

  return {
    anyone: [validate],
    device: [authenticate, rateLimits.device, validate, rateLimits.pinChecks],
    parent: [authenticate, rateLimits.device, requireParentMode, validate, rateLimits.pinChecks],
  };
}
