import pino from 'pino';

/** Omits `message`: PostgreSQL and parsers quote the offending value in it. */
function serializeError(error) {
  const headerLineCount = error.message.split('\n').length;
  return {
    name: error.name,
    code: error.code,
    constraint: error.constraint,
    frames: error.stack.split(/\n */).slice(headerLineCount),
  };
}

/**
 * Creates the JSON logger. An error is logged under the key `error`, with a fixed message.
 *
 * @param {string} level
 */
export function createLogger(level) {
  return pino({
    level,
    base: { pid: process.pid },
    errorKey: 'error',
    serializers: { error: serializeError },
    timestamp: pino.stdTimeFunctions.isoTime,
  });
}
