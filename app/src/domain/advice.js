import { LIMITS } from '../constants/limits';
import { addCalendarDays, countDaysBetween } from './calendar';
import { estimateRemaining } from './forecast';
import { removeFloatError } from './numbers';

export const NO_ADVICE = {
  recommendedDeferralDays: null,
  recommendedAdvanceDays: null,
  newProcessDate: null,
  newArrivalDate: null,
  canSkip: false,
  shortfallQuantity: null,
};

function offsetDates(delivery, dayCount) {
  return {
    newProcessDate: addCalendarDays(delivery.nextProcessDate, dayCount),
    newArrivalDate: addCalendarDays(delivery.nextArrivalDate, dayCount),
  };
}

function adviseDeferral({ delivery, forecast, bufferDays, today }) {
  const recommendedDeferralDays = Math.min(forecast.slackDays - bufferDays, LIMITS.maxDaysDeferred);
  // After processing, the day count still prefills a deferral that is logged late.
  if (today > delivery.nextProcessDate) return { recommendedDeferralDays };
  return {
    recommendedDeferralDays,
    ...offsetDates(delivery, recommendedDeferralDays),
    canSkip: forecast.slackDays - delivery.intervalDays >= bufferDays,
  };
}

/** Counts from today, since days that have already passed without supply need no cover. */
function computeShortfall({ delivery, forecast, today }) {
  const requiredQuantity = forecast.dailyRate * countDaysBetween(today, delivery.nextArrivalDate);
  const shortfall = removeFloatError(requiredQuantity - estimateRemaining(forecast, today));
  return forecast.status === 'short' && shortfall > 0 ? shortfall : null;
}

function adviseAdvance({ delivery, forecast, bufferDays, today }) {
  const recommendedAdvanceDays = bufferDays - forecast.slackDays;
  const newDates = offsetDates(delivery, -recommendedAdvanceDays);
  if (recommendedAdvanceDays > 0 && newDates.newProcessDate > today) {
    return { recommendedAdvanceDays, ...newDates };
  }
  return { shortfallQuantity: computeShortfall({ delivery, forecast, today }) };
}

/** Returns what the user can do about the verdict; a field that does not apply is null. */
export function computeAdvice({ delivery, forecast, bufferDays, today }) {
  if (forecast.status === 'ok') return NO_ADVICE;
  const adviseChange = forecast.status === 'early' ? adviseDeferral : adviseAdvance;
  return { ...NO_ADVICE, ...adviseChange({ delivery, forecast, bufferDays, today }) };
}
