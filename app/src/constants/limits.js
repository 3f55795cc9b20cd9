import schemas from '../services/api/generated/schemas.json';

const delivery = schemas.Delivery.properties;
const user = schemas.User.properties;
const account = schemas.Limits.properties;

function getNonNullSchema(nullableSchema) {
  return nullableSchema.anyOf[0];
}

/** The API's component schemas, with references inlined. */
export const API_SCHEMAS = schemas;

/** The limits that the server enforces, so that the app refuses the same values. */
export const LIMITS = {
  freeDeliveryCount: account.freeDeliveryCount.const,
  deliveryCount: account.deliveryCount.const,
  ledgerEntryCount: account.ledgerEntryCount.const,
  readingsPerDelivery: account.readingsPerDelivery.const,
  operationsPerBatch: account.operationsPerBatch.const,
  requestBytes: account.requestBytes.const,
  minDate: account.minDate.const,
  maxDate: account.maxDate.const,
  maxNameLength: delivery.name.maxLength,
  maxUnitLabelLength: delivery.unitLabel.maxLength,
  maxPackageQty: delivery.packageQty.maximum,
  maxIntervalDays: delivery.intervalDays.maximum,
  maxIntervalMonths: getNonNullSchema(delivery.intervalMonths).maximum,
  maxPricePerBox: delivery.pricePerBox.maximum,
  maxDailyUse: getNonNullSchema(delivery.assumedDailyUse).maximum,
  maxRetailerUrlLength: getNonNullSchema(delivery.retailerUrl).maxLength,
  maxRemaining: schemas.Reading.properties.remaining.maximum,
  maxDaysDeferred: getNonNullSchema(schemas.LedgerEntry.properties.daysDeferred).maximum,
  maxBufferDays: user.bufferDays.maximum,
  maxLeadDays: user.defaultLeadDays.maximum,
  minPasswordLength: schemas.Credentials.properties.password.minLength,
  maxPasswordLength: schemas.Credentials.properties.password.maxLength,
};

export const PATTERNS = {
  code: new RegExp(schemas.CodeVerification.properties.code.pattern),
  currency: new RegExp(delivery.currency.pattern),
  email: new RegExp(schemas.Credentials.properties.email.pattern),
  retailerUrl: new RegExp(getNonNullSchema(delivery.retailerUrl).pattern),
};
