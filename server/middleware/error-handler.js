import { ApiError } from '../utils/api-error.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') return new ApiError('payload_too_large');
  // The body parser's own message quotes the body, which can hold a password.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('validation_failed', {
      field: 'body',
      message: 'body: Must be a JSON object in UTF-8',
    });
  }
  return new ApiError('internal_error', { cause: error });
}

export function rejectUnknownRoute() {
  throw new ApiError('not_found');
}

export function createErrorHandler(logger) {
  return (error, _request, response, _next) => {
    const { status, code, message, field, retryAfterSeconds, cause } = toApiError(error);
    // Only the stack: a database error's other properties hold row values.
    if (cause) logger.error(`${code}: ${cause.stack ?? cause}`);

    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    if (code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
    response.status(status).json({ success: false, message, code, field });
  };
}
