import { z } from 'zod';
import { LIMITS } from '../config/limits.js';

// No instant with a numeric offset has this length.
const CANONICAL_INSTANT_LENGTH = '2000-01-01T00:00:00.000Z'.length;

// Lower case, so that JavaScript and PostgreSQL agree on which ids are equal.
export const idSchema = z.guid().toLowerCase();

export const dateSchema = z.iso
  .date()
  .refine(
    (date) => date >= LIMITS.minDate && date <= LIMITS.maxDate,
    `Must be from ${LIMITS.minDate} to ${LIMITS.maxDate}`,
  );

/** Parses to UTC with millisecond precision, so that two instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) =>
    instant.length === CANONICAL_INSTANT_LENGTH ? instant : new Date(instant).toISOString(),
  )
  .refine((instant) => instant >= '1970' && instant < '2100', 'Year must be from 1970 to 2099');

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Must be three upper-case letters');

/** PostgreSQL stores neither NUL nor a lone surrogate, so `pattern` must exclude NUL. */
function createStorableStringSchema(maxLength, pattern, patternMessage) {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .regex(pattern, patternMessage)
    .refine((text) => text.isWellFormed(), 'Must not contain a lone surrogate');
}

export function createTextSchema(maxLength) {
  return createStorableStringSchema(
    maxLength,
    /^(?=\s*\S)[^\0]*$/,
    'Must not be blank or contain a NUL character',
  );
}

export const httpsUrlSchema = createStorableStringSchema(
  2000,
  /^https:\/\/[^\s\0/?#][^\s\0]*$/,
  'Must be an https URL',
);
