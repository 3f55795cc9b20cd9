import { UserInputError } from './errors';
import { formatCount } from './formatter';

const MESSAGES_BY_CODE = {
  unreachable: 'Can’t reach Tideover. Check your connection and try again.',
  service_unavailable: 'Tideover is having trouble right now. Try again in a few minutes.',
  invalid_credentials: 'That email and password don’t match. Try again, or sign in with a code.',
  email_taken: 'That email already has an account. Sign in instead.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  incorrect_password: 'That password isn’t right. Try again.',
  current_password_required: 'Enter your current password. If you forgot it, sign in with a code.',
  billing_failed: 'The store didn’t finish that. Check your connection and try again.',
  receipt_invalid: 'That purchase couldn’t be confirmed. Try Restore purchases in a moment.',
  receipt_in_use: 'That subscription belongs to another Tideover account. Sign in to it instead.',
};

/** Turns any error into a sentence that tells the user what to do next. */
export function describeError(error) {
  if (error instanceof UserInputError || error.code === 'validation_failed') return error.message;
  if (error.code === 'rate_limited') {
    const minuteCount = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return MESSAGES_BY_CODE[error.code] ?? 'Something went wrong. Please try again.';
}
