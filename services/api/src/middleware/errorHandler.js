import { ApiError, DatabaseUnavailableError, LimitError, ValidationError } from '../errors.js';

/** Express, its body parser and the OpenAPI validator throw errors that carry a `status`. */
function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) return new ApiError('service_unavailable');
  if (error.status === 404 || error.status === 405) return new ApiError('not_found');
  if (error.status === 413) return new LimitError('jsonBytes');
  if (error.status === 415) return new ApiError('unsupported_media_type');
  if (error.status >= 400 && error.status < 500) return new ValidationError(error.message);
  return new ApiError('internal_error');
}

/** The last route of the app. */
export function rejectUnknownRoute() {
  throw new ApiError('not_found');
}

/** Writes an ApiError as the `Error` schema of the OpenAPI file. */
export function sendJsonError(response, { code, message, details }) {
  response.type('json').json({ code, message, ...details });
}

/**
 * @param {import('pino').Logger} logger
 * @param {(response: import('express').Response, error: ApiError) => void} sendError
 */
export function createErrorHandler(logger, sendError) {
  // eslint-disable-next-line no-unused-vars -- Express identifies error handlers by their arity.
  return (error, request, response, next) => {
    const isClientAbort = ['ECONNRESET', 'ECONNABORTED', 'EPIPE'].includes(error.code);
    if (isClientAbort && request.socket.destroyed) return;

    const apiError = toApiError(error);
    if (apiError.status >= 500) {
      logger.error({ error, route: request.route?.path }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.locals.errorCode = apiError.code;
    sendError(response.status(apiError.status), apiError);
  };
}
