import { toCalendarDate } from './calendar';
import { compareStrings, groupByKey } from './collections';
import { roundMoney, sumByCurrency } from './money';
import { DAYS_PER_MONTH } from './schedule';

function sumValueSaved(entries) {
  return sumByCurrency(
    entries.map(({ currency, valueSaved }) => ({ currency, amount: valueSaved })),
  );
}

/** The value is rounded to the currency's minor unit, so that a total equals the sum of its rows. */
export function computeValueSaved({ delivery, kind, daysDeferred }) {
  const { pricePerBox, intervalDays, currency } = delivery;
  const value = kind === 'skip' ? pricePerBox : (pricePerBox * daysDeferred) / intervalDays;
  return roundMoney(value, currency);
}

export function summarizeLedger(entries) {
  const skips = entries.filter(({ kind }) => kind === 'skip');
  const deferrals = entries.filter(({ kind }) => kind === 'defer');
  return {
    skipCount: skips.length,
    skipTotals: sumValueSaved(skips),
    deferralCount: deferrals.length,
    deferredDayCount: deferrals.reduce((sum, entry) => sum + (entry.daysDeferred ?? 0), 0),
    deferralTotals: sumValueSaved(deferrals),
  };
}

export function computeMonthlyCost({ pricePerBox, intervalDays, intervalMonths }) {
  if (intervalMonths != null) return pricePerBox / intervalMonths;
  return (pricePerBox * DAYS_PER_MONTH) / intervalDays;
}

/** Returns the monthly cost of the deliveries that are not paused, for each currency. */
export function computeMonthlyCommitment(deliveries) {
  return sumByCurrency(
    deliveries
      .filter(({ pausedAt }) => pausedAt == null)
      .map((delivery) => ({ currency: delivery.currency, amount: computeMonthlyCost(delivery) })),
  );
}

/** Groups by the local month of `createdAt`. Months and their entries are newest first. */
export function groupEntriesByMonth(entries) {
  const newestFirst = [...entries].sort((left, right) =>
    compareStrings(right.createdAt, left.createdAt),
  );
  const entriesByMonth = groupByKey(newestFirst, ({ createdAt }) =>
    toCalendarDate(createdAt).slice(0, 'YYYY-MM'.length),
  );
  return Array.from(entriesByMonth, ([month, monthEntries]) => ({
    month,
    entries: monthEntries,
    totals: sumValueSaved(monthEntries),
  }));
}
