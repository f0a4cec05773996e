/**
 * Logs one line for each response, with a fixed set of fields. `route` is the path's pattern,
 * because the path itself can hold an invite code.
 */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const fields = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        code: response.locals.errorCode,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger.info(fields, 'request');
    });
    next();
  };
}
