import { set } from 'date-fns/set';
import { LIMITS } from '../constants/limits';
import { toCalendarDate, toLocalDateTime } from './calendar';
import { listCycleReadings } from './cycleReadings';
import { computeForecast, estimateRemaining, getAssumedDailyRate } from './forecast';

const RESTOCK_PACKAGE_FRACTION = 0.25;
export const MIN_LEARNED_SPAN_DAYS = 7;

/** False during a delivery's first cycle. */
export function hasRestocked({ restockAt, createdAt }) {
  return restockAt > createdAt;
}

function getInstantAfter(readings, earliestTime) {
  const time = readings.reduce(
    (latestTime, { takenAt }) => Math.max(latestTime, Date.parse(takenAt) + 1),
    earliestTime,
  );
  return new Date(time).toISOString();
}

/**
 * Returns the `takenAt` of a new reading on `date`: now, or the last second of an earlier day.
 * It follows the readings that it supersedes, also when the device clock is behind them.
 */
export function getReadingInstant({ delivery, readings, date, now }) {
  if (date >= toCalendarDate(now)) {
    return getInstantAfter(readings, Math.max(now.getTime(), Date.parse(delivery.restockAt)));
  }
  const lastSecond = set(toLocalDateTime(date), { hours: 23, minutes: 59, seconds: 59 });
  const sameDayReadings = readings.filter(({ takenAt }) => toCalendarDate(takenAt) === date);
  return getInstantAfter(sameDayReadings, lastSecond.getTime());
}

/** Returns the forecast as of `date`, from the readings before a new reading on that date. */
function computePriorForecast({ delivery, readings, date, now }) {
  const instant = getReadingInstant({ delivery, readings, date, now });
  const priorReadings = readings.filter(({ takenAt }) => takenAt < instant);
  return computeForecast({ delivery, readings: priorReadings, bufferDays: 0, today: date });
}

/**
 * Returns the expected level of a new reading on `date`, or null before the cycle's first reading.
 * Later readings count towards the rate.
 */
export function estimateReading({ delivery, readings, date, now }) {
  const priorForecast = computePriorForecast({ delivery, readings, date, now });
  if (!priorForecast) return null;
  const cycleForecast = computeForecast({ delivery, readings, bufferDays: 0, today: date });
  const { dailyRate } = cycleForecast.rateSource === 'fitted' ? cycleForecast : priorForecast;
  return estimateRemaining({ lastReading: priorForecast.lastReading, dailyRate }, date);
}

function isRestockIncrease(delivery, increase) {
  return increase > delivery.packageQty * RESTOCK_PACKAGE_FRACTION;
}

function isBoxDue({ pausedAt, nextProcessDate, nextArrivalDate }, date) {
  return pausedAt == null && (date > nextProcessDate || date >= nextArrivalDate);
}

/** Returns what a new reading suggests: null, 'arrival' or 'manualRestock'. */
export function detectRestock({ delivery, readings, remaining, date, now }) {
  const estimate = estimateReading({ delivery, readings, date, now });
  if (estimate === null || !isRestockIncrease(delivery, remaining - estimate)) return null;
  return isBoxDue(delivery, date) ? 'arrival' : 'manualRestock';
}

/** `learnedDailyUse` is the rate fitted over 7 days or more before the arrival, else null. */
export function prefillArrival({ delivery, readings, arrivalDate, now }) {
  const forecast = computePriorForecast({ delivery, readings, date: arrivalDate, now });
  const isLearned =
    forecast?.rateSource === 'fitted' && forecast.fitSpanDays >= MIN_LEARNED_SPAN_DAYS;
  return {
    remainingBeforeArrival: forecast?.estimatedRemaining ?? 0,
    learnedDailyUse: isLearned ? Math.min(forecast.dailyRate, LIMITS.maxDailyUse) : null,
  };
}

/**
 * For a restock that is logged late, finds the last later reading that omits the added quantity,
 * such as a confirmed estimate. In the fit it would count as a whole package used at once.
 * Returns `{ takenAt, remaining }` for a reading that supersedes it, or null when there is none.
 */
export function computeRestockCorrection({ delivery, readings, restockReading, remainingBefore }) {
  const date = toCalendarDate(restockReading.takenAt);
  const dailyRate = getAssumedDailyRate(delivery);

  function projectLevel(remaining, { takenAt }) {
    const lastReading = { date, remaining };
    return estimateRemaining({ lastReading, dailyRate }, toCalendarDate(takenAt));
  }

  function omitsRestock(reading) {
    const levelWithout = projectLevel(remainingBefore, reading);
    const levelWith = projectLevel(restockReading.remaining, reading);
    const isNearerWithout = reading.remaining < (levelWithout + levelWith) / 2;
    return isNearerWithout && !isRestockIncrease(delivery, reading.remaining - levelWithout);
  }

  const staleReading = listCycleReadings({ delivery, readings }).findLast(
    (reading) => reading.takenAt > restockReading.takenAt && omitsRestock(reading),
  );
  if (!staleReading) return null;
  return {
    takenAt: getInstantAfter([staleReading], 0),
    remaining: projectLevel(restockReading.remaining, staleReading),
  };
}
