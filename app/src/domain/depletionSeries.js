import { countDaysBetween } from './calendar';
import { MAX_SUPPLY_DAYS } from './forecast';
import { fitLine } from './leastSquares';
import { removeFloatError } from './numbers';

function computeTrend({ rateSource, dailyRate, fitPoints, fitSpanDays, lastReading }) {
  const isFitted = rateSource === 'fitted';
  const startDay = isFitted ? 0 : fitSpanDays;
  const startRemaining = isFitted ? fitLine(fitPoints).intercept : lastReading.remaining;
  const zeroDay = Math.min(startDay + startRemaining / dailyRate, fitSpanDays + MAX_SUPPLY_DAYS);
  return { startDay, startRemaining, zeroDay: removeFloatError(zeroDay) };
}

/**
 * Returns the depletion chart's data, with days counted from the cycle's first reading.
 * Only `trend.zeroDay` can be fractional. `todayDay` and `arrivalDay` can be negative.
 */
export function computeDepletionSeries({ forecast, delivery, today }) {
  const startDate = forecast.fitStartDate;
  return {
    startDate,
    points: forecast.fitPoints,
    trend: computeTrend(forecast),
    todayDay: countDaysBetween(startDate, today),
    arrivalDay: countDaysBetween(startDate, delivery.nextArrivalDate),
  };
}
