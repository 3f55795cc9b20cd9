import { z } from 'zod';
import { API_SCHEMAS, LIMITS } from '../constants/limits';

const EPOCH_DATE = '1970-01-01';
// With the u flag a surrogate pair is one code point, so only a lone surrogate matches.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

export function isDateInRange(date) {
  return date >= LIMITS.minDate && date <= LIMITS.maxDate;
}

function getFormat(fieldSchema) {
  return (fieldSchema.anyOf?.[0] ?? fieldSchema).format;
}

function isStorableString(value, format) {
  if (format === 'date') return isDateInRange(value);
  if (format === 'date-time') {
    return value >= EPOCH_DATE && value.slice(0, EPOCH_DATE.length) <= LIMITS.maxDate;
  }
  return !LONE_SURROGATE_PATTERN.test(value);
}

/** Instants are compared as strings, so all of them must be in UTC with millisecond precision. */
function normalizeInstants(row, { properties }) {
  for (const fieldName of Object.keys(row)) {
    if (row[fieldName] && getFormat(properties[fieldName]) === 'date-time') {
      row[fieldName] = new Date(row[fieldName]).toISOString();
    }
  }
}

/** Checks the server's rules that JSON Schema cannot express. */
function findUnstorableField(row, { properties }) {
  if (row.nextArrivalDate < row.nextProcessDate) return 'nextArrivalDate';
  return Object.keys(row).find(
    (fieldName) =>
      typeof row[fieldName] === 'string' &&
      !isStorableString(row[fieldName], getFormat(properties[fieldName])),
  );
}

function createRowParser(jsonSchema) {
  // Built on first use, which keeps it out of start-up.
  let schema;
  return function parseRow(input) {
    schema ??= z.object(z.fromJSONSchema(jsonSchema).shape);
    const { data, error } = schema.safeParse(input);
    if (error) return { row: null, invalidField: error.issues[0].path[0] };
    normalizeInstants(data, jsonSchema);
    const invalidField = findUnstorableField(data, jsonSchema);
    return { row: invalidField ? null : data, invalidField };
  };
}

const ROW_PARSERS = {
  users: createRowParser(API_SCHEMAS.SettingsInput),
  deliveries: createRowParser(API_SCHEMAS.DeliveryInput),
  readings: createRowParser(API_SCHEMAS.ReadingInput),
  ledgerEntries: createRowParser({
    ...API_SCHEMAS.LedgerEntryInput,
    required: [...API_SCHEMAS.LedgerEntryInput.required, 'deliveryName', 'currency'],
  }),
};

/**
 * Validates a row of `table` as the server does. Returns `{ row }`, without unknown fields and
 * with missing nullable fields set to null, or `{ row: null, invalidField }`.
 */
export function validateRow(table, input) {
  return ROW_PARSERS[table]({ ...input });
}
