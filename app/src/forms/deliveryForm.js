import { z } from 'zod';
import { LIMITS, PATTERNS } from '../constants/limits';
import { getInterval } from '../domain/schedule';
import { isUnitChanged } from '../domain/unit';
import { roundForDisplay, STORED_VALUE_DIGITS } from '../utils/roundForDisplay';
import {
  createCountSchema,
  createLevelSchema,
  createNumberSchema,
  toInputText,
} from './numberFields';
import { createScheduleShape } from './scheduleFields';

export const DEFAULT_INTERVAL_DAYS = 30;

const MAX_INTERVAL_COUNTS = {
  days: LIMITS.maxIntervalDays,
  weeks: Math.floor(LIMITS.maxIntervalDays / 7),
  months: LIMITS.maxIntervalMonths,
};

/** Returns the text of a daily use or of days per box; empty when `value` is not a usable number. */
export function toUsageText(value, { decimalSeparator }) {
  if (!value || !Number.isFinite(value)) return '';
  return toInputText(roundForDisplay(value, STORED_VALUE_DIGITS), decimalSeparator);
}

export function createNewDeliveryValues({ locale }) {
  return {
    category: null,
    name: '',
    packageQty: '',
    unitLabel: '',
    remaining: '',
    usageMode: 'dailyUse',
    usage: '',
    usageInNewUnit: '',
    daysPerBox: '',
    intervalCount: String(DEFAULT_INTERVAL_DAYS),
    intervalUnit: 'days',
    nextProcessDate: null,
    nextArrivalDate: null,
    pricePerBox: '',
    currency: locale.currencyCode,
    retailerUrl: '',
  };
}

export function toDeliveryValues({ delivery, locale }) {
  const toText = (value) => toInputText(value, locale.decimalSeparator);
  const { assumedDailyUse, packageQty } = delivery;
  const interval = getInterval(delivery);

  return {
    category: delivery.category,
    name: delivery.name,
    packageQty: toText(packageQty),
    unitLabel: delivery.unitLabel,
    remaining: '',
    usageMode: 'dailyUse',
    usage: toUsageText(assumedDailyUse, locale),
    usageInNewUnit: '',
    daysPerBox: toUsageText(assumedDailyUse && packageQty / assumedDailyUse, locale),
    intervalCount: String(interval.count),
    intervalUnit: interval.unit,
    nextProcessDate: delivery.nextProcessDate,
    nextArrivalDate: delivery.nextArrivalDate,
    pricePerBox: toText(delivery.pricePerBox),
    currency: delivery.currency,
    retailerUrl: delivery.retailerUrl ?? '',
  };
}

/** `delivery` is undefined for a new delivery, which has no earlier unit. */
export function isNewUnit(delivery, unitLabel) {
  return Boolean(delivery) && isUnitChanged(delivery, unitLabel);
}

/** Each way to give the use has its own field, so that switching back restores the typed text. */
export function getUsageFieldName({ usageMode, hasNewUnit }) {
  if (usageMode === 'daysPerBox') return 'daysPerBox';
  return hasNewUnit ? 'usageInNewUnit' : 'usage';
}

function createTextSchema(maxLength, emptyMessage) {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s\0]+/g, ' ').trim())
    .min(1, emptyMessage)
    .max(maxLength, `Enter at most ${maxLength} characters.`);
}

/** Blank text becomes null; other text must satisfy `schema`. */
function createOptionalSchema(schema) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

const retailerUrlMessage = 'Enter a secure link, like https://example.com/account.';
const retailerUrlSchema = z
  .string()
  .overwrite((text) =>
    /^[a-z]+:\/\//i.test(text) ? text.replace(/^https/i, 'https') : `https://${text}`,
  )
  .regex(PATTERNS.retailerUrl, retailerUrlMessage)
  .regex(/^https:\/\/[^/?#:]+\.[^/?#]/, retailerUrlMessage)
  .max(LIMITS.maxRetailerUrlLength, `Enter at most ${LIMITS.maxRetailerUrlLength} characters.`);

/** The schema of the editor's `values`. `delivery` is undefined for a new delivery. */
export function createDeliverySchema({ values, delivery, locale }) {
  const hasNewUnit = isNewUnit(delivery, values.unitLabel);
  const usageFieldName = getUsageFieldName({ usageMode: values.usageMode, hasNewUnit });

  const shape = {
    name: createTextSchema(LIMITS.maxNameLength, 'Enter a name, like Coffee.'),
    packageQty: createNumberSchema({
      locale,
      message: 'Enter a number above 0.',
      maximum: LIMITS.maxPackageQty,
    }),
    unitLabel: createTextSchema(LIMITS.maxUnitLabelLength, 'Enter a unit, like g or tablets.'),
    ...((!delivery || hasNewUnit) && { remaining: createLevelSchema(locale) }),
    [usageFieldName]: createOptionalSchema(
      createNumberSchema({
        locale,
        message: 'Enter a number above 0, or leave it empty.',
        maximum: LIMITS.maxDailyUse,
      }),
    ),
    intervalCount: createCountSchema(locale, MAX_INTERVAL_COUNTS[values.intervalUnit]),
    ...createScheduleShape(values),
    pricePerBox: createNumberSchema({
      locale,
      message: 'Enter the price as a number, 0 or more.',
      maximum: LIMITS.maxPricePerBox,
      allowsZero: true,
    }),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(PATTERNS.currency, 'Enter a 3-letter code, like USD.'),
    retailerUrl: createOptionalSchema(retailerUrlSchema),
  };

  /** A stored rate is shown rounded; while its text is unchanged, it keeps all of its digits. */
  function isUsageUnchanged() {
    if (!delivery || hasNewUnit) return false;
    const storedValues = toDeliveryValues({ delivery, locale });
    const fieldNames = usageFieldName === 'usage' ? ['usage'] : ['daysPerBox', 'packageQty'];
    return fieldNames.every((name) => values[name] === storedValues[name]);
  }

  function computeDailyUse(usage, packageQty) {
    if (usage === null) return null;
    if (isUsageUnchanged()) return delivery.assumedDailyUse;
    return usageFieldName === 'daysPerBox' ? packageQty / usage : usage;
  }

  return z.object(shape).transform(({ [usageFieldName]: usage, intervalCount, ...fields }) => ({
    ...fields,
    category: values.category,
    interval: { count: intervalCount, unit: values.intervalUnit },
    assumedDailyUse: computeDailyUse(usage, fields.packageQty),
  }));
}
