import { z } from 'zod';
import { LIMITS } from '../config/limits.js';

/** The HTTP status and default message of each failure code. */
export const FAILURES = {
  validation_failed: { status: 400, message: 'The request is invalid.' },
  invalid_code: { status: 400, message: 'code is incorrect, expired, used or out of attempts.' },
  receipt_invalid: { status: 400, message: 'receipt failed verification.' },
  unauthorized: { status: 401, message: 'The bearer token is missing, unknown or expired.' },
  invalid_credentials: { status: 401, message: 'email or password is incorrect.' },
  incorrect_password: { status: 403, message: 'The password is incorrect.' },
  current_password_required: { status: 403, message: 'currentPassword is required.' },
  not_found: { status: 404, message: 'No route matches the method and path.' },
  email_taken: { status: 409, message: 'An account with this email already exists.' },
  password_confirmation_required: {
    status: 409,
    message: 'The account has an unconfirmed password. Send password or resetPassword.',
  },
  cursor_invalid: { status: 409, message: 'since is not a current cursor. Pull again from 0.' },
  receipt_in_use: { status: 409, message: 'receipt belongs to another account.' },
  payload_too_large: {
    status: 413,
    message: `The request body exceeds ${LIMITS.requestBytes} bytes.`,
  },
  rate_limited: { status: 429, message: 'Too many requests. Retry after Retry-After seconds.' },
  internal_error: { status: 500, message: 'Internal server error.' },
  service_unavailable: { status: 503, message: 'The service is temporarily unavailable.' },
};

export const failureSchema = z
  .object({
    success: z.literal(false),
    message: z.string(),
    code: z.enum(Object.keys(FAILURES)),
    field: z.string().optional(),
  })
  .meta({ id: 'Failure' });
