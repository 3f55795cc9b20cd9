import { z } from 'zod';
import {
  createTextSchema,
  currencySchema,
  dateSchema,
  httpsUrlSchema,
  idSchema,
  instantSchema,
} from './fields.js';

export const EXPORT_FORMAT_VERSION = 1;

const MAX_PRICE = 100_000_000;
const MAX_DAY_COUNT = 365;
const DAYS_IN_DATE_RANGE = 36_525;

const deliveryNameSchema = createTextSchema(40);
const quantitySchema = z.number().positive().max(1_000_000);
const dayCountSchema = z.int().min(1).max(MAX_DAY_COUNT);
const leadDaysSchema = z.int().min(0).max(30);

/** A push may omit the field; a pull always carries it. */
function makeNullable(schema) {
  return schema.nullable().default(null);
}

export const settingsInputSchema = z
  .object({
    bufferDays: z.int().min(0).max(60),
    defaultLeadDays: leadDaysSchema,
    digestEnabled: z.boolean(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'SettingsInput' });

export const quietCheckInputSchema = z
  .object({ date: dateSchema, isQuiet: z.boolean() })
  .meta({ id: 'QuietCheckInput' });

export const deliveryInputSchema = z
  .object({
    id: idSchema,
    name: deliveryNameSchema,
    unitLabel: createTextSchema(12),
    packageQty: quantitySchema,
    intervalDays: dayCountSchema,
    nextProcessDate: dateSchema,
    nextArrivalDate: dateSchema,
    pricePerBox: z.number().min(0).max(MAX_PRICE),
    currency: currencySchema,
    assumedDailyUse: makeNullable(quantitySchema),
    leadDaysOverride: makeNullable(leadDaysSchema),
    restockAt: instantSchema,
    status: z.enum(['early', 'ok', 'tight', 'short']),
    intervalMonths: makeNullable(z.int().min(1).max(12)),
    anchorDay: makeNullable(z.int().min(1).max(31)),
    pausedAt: makeNullable(instantSchema),
    keptProcessDate: makeNullable(dateSchema),
    scheduledTransitDays: makeNullable(z.int().min(0).max(DAYS_IN_DATE_RANGE)),
    unitChangedAt: makeNullable(instantSchema),
    category: makeNullable(z.enum(['coffee', 'petFood', 'supplements', 'razors', 'laundry'])),
    retailerUrl: makeNullable(httpsUrlSchema),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine((delivery) => delivery.nextArrivalDate >= delivery.nextProcessDate, {
    path: ['nextArrivalDate'],
    error: 'Must not be before nextProcessDate',
  })
  .meta({ id: 'DeliveryInput' });

export const readingInputSchema = z
  .object({
    id: idSchema,
    deliveryId: idSchema,
    takenAt: instantSchema,
    remaining: z.number().min(0).max(10_000_000),
    confirmedEstimate: z.boolean(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'ReadingInput' });

export const ledgerEntryInputSchema = z
  .object({
    id: idSchema,
    deliveryId: idSchema,
    deliveryName: deliveryNameSchema.optional(),
    kind: z.enum(['skip', 'defer']),
    daysDeferred: makeNullable(dayCountSchema),
    valueSaved: z
      .number()
      .min(0)
      .max(MAX_PRICE * MAX_DAY_COUNT),
    currency: currencySchema.optional(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({
    id: 'LedgerEntryInput',
    description: 'An omitted deliveryName or currency is copied from the delivery.',
  });

export const rowReferenceSchema = z.object({ id: idSchema });

export const userSchema = z
  .object({
    id: idSchema,
    email: z.email(),
    createdAt: instantSchema,
    ...settingsInputSchema.shape,
    entitlement: z.enum(['free', 'pro']),
    entitlementExpiresAt: z.iso.datetime().nullable(),
    quietDaysCount: z.int().min(0),
    lastQuietCheck: dateSchema.nullable(),
    hasPassword: z.boolean(),
  })
  .meta({ id: 'User', description: 'updatedAt is the time of the last settings change.' });

export const deliverySchema = z
  .object({ ...deliveryInputSchema.shape, userId: idSchema })
  .meta({ id: 'Delivery' });

export const readingSchema = z.object(readingInputSchema.shape).meta({ id: 'Reading' });

export const ledgerEntrySchema = ledgerEntryInputSchema
  .extend({ deliveryName: deliveryNameSchema, currency: currencySchema, userId: idSchema })
  .meta({ id: 'LedgerEntry' });

export const exportFileSchema = z
  .object({
    formatVersion: z.literal(EXPORT_FORMAT_VERSION),
    exportedAt: instantSchema,
    user: userSchema,
    deliveries: z.array(deliverySchema),
    readings: z.array(readingSchema),
    ledgerEntries: z.array(ledgerEntrySchema),
  })
  .meta({ id: 'ExportFile' });
