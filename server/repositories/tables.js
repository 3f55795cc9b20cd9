// Rows cross the database boundary as JSON with the API's field names. A field's column is its
// name in snake case. To store a new field, add its column in a migration and its type here.

function toColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function buildSelectItem([field, type]) {
  const column = toColumnName(field);
  return type === 'timestamptz'
    ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${field}"`
    : `${column} AS "${field}"`;
}

/** Returns the SQL fragments that convert a table's rows from and to JSON. */
function defineTable(name, fieldTypes) {
  const fields = Object.entries(fieldTypes);
  // A write takes user_id from the session, never from the row.
  const writableFields = fields.filter(([field]) => field !== 'userId');
  const columns = writableFields.map(([field]) => toColumnName(field));
  const selectList = fields.map(buildSelectItem).join(', ');
  return {
    name,
    columnList: columns.join(', '),
    excludedList: columns.map((column) => `excluded.${column}`).join(', '),
    recordDefinition: writableFields.map(([field, type]) => `"${field}" ${type}`).join(', '),
    jsonExpression: `(SELECT row_to_json(fields) FROM (SELECT ${selectList}) AS fields)`,
  };
}

export const TABLES = {
  users: defineTable('users', {
    id: 'uuid',
    email: 'text',
    passwordHash: 'text',
    isEmailVerified: 'boolean',
    bufferDays: 'integer',
    defaultLeadDays: 'integer',
    digestEnabled: 'boolean',
    entitlement: 'text',
    entitlementExpiresAt: 'timestamptz',
    quietDaysCount: 'integer',
    lastQuietCheck: 'date',
    createdAt: 'timestamptz',
    updatedAt: 'timestamptz',
    syncEpoch: 'uuid',
    syncVersion: 'bigint',
    version: 'bigint',
  }),
  deliveries: defineTable('deliveries', {
    id: 'uuid',
    userId: 'uuid',
    name: 'text',
    unitLabel: 'text',
    packageQty: 'float8',
    intervalDays: 'integer',
    nextProcessDate: 'date',
    nextArrivalDate: 'date',
    pricePerBox: 'float8',
    currency: 'text',
    assumedDailyUse: 'float8',
    leadDaysOverride: 'integer',
    restockAt: 'timestamptz',
    status: 'text',
    intervalMonths: 'integer',
    anchorDay: 'integer',
    pausedAt: 'timestamptz',
    keptProcessDate: 'date',
    scheduledTransitDays: 'integer',
    unitChangedAt: 'timestamptz',
    category: 'text',
    retailerUrl: 'text',
    createdAt: 'timestamptz',
    updatedAt: 'timestamptz',
  }),
  readings: defineTable('readings', {
    id: 'uuid',
    deliveryId: 'uuid',
    takenAt: 'timestamptz',
    remaining: 'float8',
    confirmedEstimate: 'boolean',
    updatedAt: 'timestamptz',
  }),
  ledgerEntries: defineTable('ledger_entries', {
    id: 'uuid',
    userId: 'uuid',
    deliveryId: 'uuid',
    deliveryName: 'text',
    kind: 'text',
    daysDeferred: 'integer',
    valueSaved: 'float8',
    currency: 'text',
    createdAt: 'timestamptz',
    updatedAt: 'timestamptz',
  }),
};
