export class ApiError extends Error {
  constructor(status, code, details) {
    super(code);
    this.status = status;
    this.body = { code, ...details };
  }
}

/** Refuses the request or op with `status` and `code` unless `condition` holds. */
export function assertAllowed(condition, status, code, details) {
  if (!condition) throw new ApiError(status, code, details);
}
