import { FAILURES } from '../schemas/failures.js';

/** A failure that the client is told about. `code` is a key of FAILURES. */
export class ApiError extends Error {
  constructor(code, { message = FAILURES[code].message, field, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = FAILURES[code].status;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
