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

const FIELD_LABELS = {
  email: 'email address',
  password: 'password',
  currentPassword: 'current password',
  code: 'code',
  name: 'name',
  unitLabel: 'unit',
  packageQty: 'amount in a box',
  intervalDays: 'interval',
  nextProcessDate: 'order date',
  nextArrivalDate: 'arrival date',
  pricePerBox: 'price',
  currency: 'currency',
  assumedDailyUse: 'daily use',
  retailerUrl: 'link',
  remaining: 'level',
  takenAt: 'date',
  updatedAt: 'date on this phone',
};

const LIMIT_MESSAGES_BY_TABLE = {
  deliveries: 'Your account has no room for another delivery. Delete one, then retry.',
  readings: 'This delivery has no room for another reading. Delete some old ones, then retry.',
  ledgerEntries: 'Your ledger is full. Delete some old entries, then retry.',
};

function describeInvalidField(field) {
  return `The ${FIELD_LABELS[field] ?? 'value'} isn’t valid. Correct it and try again.`;
}

/** Turns any error into a sentence that tells the user what to do next. */
export function describeError(error) {
  if (error instanceof UserInputError) return error.message;
  if (error.code === 'validation_failed') return describeInvalidField(error.field);
  if (error.code === 'rate_limited') {
    const minuteCount = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return MESSAGES_BY_CODE[error.code] ?? 'Something went wrong. Please try again.';
}

/** Turns the result of a rejected operation on `table` into a sentence for the user. */
export function describeRejection({ table, code, field, message }) {
  if (code === 'limit_exceeded') return LIMIT_MESSAGES_BY_TABLE[table];
  if (code === 'delivery_unknown') {
    return 'Its delivery isn’t in your account yet. It will be saved together with the delivery.';
  }
  return field ? describeInvalidField(field) : message;
}
