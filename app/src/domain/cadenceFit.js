import { LIMITS } from '../constants/limits';
import { FAIR_READING_COUNT } from './forecast';
import { computeMonthlyCost } from './ledger';
import { roundMoney } from './money';
import { EPSILON } from './numbers';

/**
 * Returns the interval that matches the daily rate, or `{ missingReadingCount }` below the
 * confidence 'fair'. A negative `monthlyCostChange` is a saving.
 */
export function computeCadenceFit({ delivery, forecast }) {
  if (forecast?.confidence !== 'fair' && forecast?.confidence !== 'good') {
    // Enough readings still give the assumed rate until one of them shows a lower level.
    return { missingReadingCount: Math.max(1, FAIR_READING_COUNT - (forecast?.readingCount ?? 0)) };
  }
  const { packageQty, pricePerBox, currency } = delivery;
  const intervalDays = Math.max(1, Math.round(packageQty / forecast.dailyRate + EPSILON));
  if (intervalDays === delivery.intervalDays) {
    return { intervalDays, canAdopt: false, monthlyCostChange: 0 };
  }
  const fittedCost = computeMonthlyCost({ pricePerBox, intervalDays });
  return {
    intervalDays,
    canAdopt: intervalDays <= LIMITS.maxIntervalDays,
    monthlyCostChange: roundMoney(fittedCost - computeMonthlyCost(delivery), currency),
  };
}
