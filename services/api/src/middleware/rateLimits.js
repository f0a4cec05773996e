import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** Some proxies forward an address with its port, which differs for each connection. */
function getAddressKey({ ip = '' }) {
  return ipKeyGenerator(ip.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2'));
}

function rejectRequest(request, response, next) {
  const retryAfterSeconds = Number(response.get('Retry-After'));
  next(new ApiError('rate_limited', { retryAfterSeconds }));
}

/**
 * Creates the in-memory rate limiters of one process.
 *
 * @param {number} multiplier Scales every limit.
 */
export function createRateLimits(multiplier) {
  function limitByAddress(limit, windowMs, options) {
    return rateLimit({
      limit: limit * multiplier,
      windowMs,
      standardHeaders: 'draft-7',
      legacyHeaders: false,
      keyGenerator: getAddressKey,
      handler: rejectRequest,
      ...options,
    });
  }

  function limitByDevice(limit, windowMs, options) {
    const keyGenerator = request => request.device.id;
    return limitByAddress(limit, windowMs, { keyGenerator, ...options });
  }

  return {
    newFamilies: limitByAddress(20, HOUR_MS),
    invites: limitByAddress(120, HOUR_MS),
    familyRecovery: limitByAddress(10, HOUR_MS),
    pinRecovery: limitByDevice(10, HOUR_MS),
    device: limitByDevice(1200, MINUTE_MS),
    // The lockout bounds wrong PINs. This bounds the scrypt work that correct ones cause.
    pinChecks: limitByDevice(120, MINUTE_MS, { skip: request => !request.body?.pinHash }),
  };
}
