import * as fc from 'fast-check';
import { createDelivery, createReading } from '../../../tests/factories';
import { LIMITS } from '../../constants/limits';
import { addCalendarDays, toCalendarDate } from '../calendar';

/** Mixes everyday values with the whole valid range, in which fc.double favours the extremes. */
export function generateQuantity(maximum, minimum = Number.MIN_VALUE) {
  return fc.oneof(
    fc.integer({ min: Math.ceil(minimum), max: 60 }),
    fc.double({ min: minimum, max: maximum, noNaN: true }),
  );
}

function generateTimeBetween(startDate, endDate) {
  const [min, max] = [startDate, endDate].map((date) => new Date(`${date}T12:00`));
  return fc.date({ min, max, noInvalidDate: true });
}

const timeArbitrary = fc.oneof(
  { weight: 4, arbitrary: generateTimeBetween('2027-02-01', '2027-04-30') },
  generateTimeBetween(LIMITS.minDate, LIMITS.maxDate),
);
const instantArbitrary = timeArbitrary.map((time) => time.toISOString());

export const dateArbitrary = fc.oneof(
  { weight: 9, arbitrary: timeArbitrary.map(toCalendarDate) },
  fc.constantFrom(LIMITS.minDate, LIMITS.maxDate),
);

export const levelArbitrary = generateQuantity(LIMITS.maxRemaining, 0);

function generateRareValue(arbitrary) {
  return fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, arbitrary);
}

const deliveryArbitrary = fc
  .record({
    packageQty: generateQuantity(LIMITS.maxPackageQty),
    intervalDays: fc.integer({ min: 1, max: LIMITS.maxIntervalDays }),
    intervalMonths: generateRareValue(fc.integer({ min: 1, max: LIMITS.maxIntervalMonths })),
    anchorDay: generateRareValue(fc.integer({ min: 1, max: 31 })),
    nextProcessDate: dateArbitrary,
    transitDays: fc.nat(40),
    pricePerBox: generateQuantity(LIMITS.maxPricePerBox, 0),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    assumedDailyUse: fc.option(generateQuantity(LIMITS.maxDailyUse), { freq: 2 }),
    restockAt: fc.oneof(fc.constant('2000-01-01T00:00:00.000Z'), instantArbitrary),
    pausedAt: generateRareValue(instantArbitrary),
  })
  .map(({ transitDays, ...fields }) => {
    const arrivalDate = addCalendarDays(fields.nextProcessDate, transitDays);
    const nextArrivalDate = arrivalDate < LIMITS.maxDate ? arrivalDate : LIMITS.maxDate;
    return createDelivery({ ...fields, nextArrivalDate });
  });

const readingArbitrary = fc
  .record({ takenAt: instantArbitrary, remaining: levelArbitrary, confirmedEstimate: fc.boolean() })
  .map(createReading);

/** A valid delivery with valid readings, and a clock that can be before or after them. */
export const stateArbitrary = fc.record({
  delivery: deliveryArbitrary,
  readings: fc.array(readingArbitrary, { minLength: 1, maxLength: 12 }),
  now: timeArbitrary,
});
