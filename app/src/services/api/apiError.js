/** A failed call. `code` is the API's failure code, 'unreachable' or 'billing_failed'. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor({ code, message, status = null, field = null, retryAfterSeconds = null }) {
    super(message);
    this.code = code;
    this.status = status;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
