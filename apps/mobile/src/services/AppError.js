/** A failure that the app expects and can explain to the user. */
export class AppError extends Error {
  /**
   * @param {string} code The server's error code, `offline`, `storage_failed` or `aborted`.
   * @param {object} [details] The other fields of the server's error, such as `missingPoints`.
   * @param {{cause?: unknown}} [options]
   */
  constructor(code, details = {}, options = undefined) {
    super(code, options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/**
 * Rejection handler for a step whose expected failures change nothing for the caller.
 *
 * @param {unknown} error Thrown again unless it is an `AppError`.
 */
export function ignoreAppError(error) {
  if (!(error instanceof AppError)) throw error;
}
