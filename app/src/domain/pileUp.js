import { roundMoney, sumByCurrency } from './money';

function computeShare({ delivery, forecast }) {
  const { slackDays, dailyRate } = forecast;
  const value = (slackDays * dailyRate * delivery.pricePerBox) / delivery.packageQty;
  // packageQty has no lower bound above 0, so the quotient can overflow.
  const amount = roundMoney(Math.min(value, Number.MAX_SAFE_INTEGER), delivery.currency);
  return { delivery, dayCount: slackDays, amount };
}

/** Returns the over-stock in days and money, with the largest share first. */
export function computePileUp(summaries) {
  const shares = summaries
    .filter(({ status, forecast }) => status !== null && forecast.slackDays > 0)
    .map(computeShare)
    .sort((left, right) => right.dayCount - left.dayCount);
  return {
    dayCount: shares.reduce((sum, { dayCount }) => sum + dayCount, 0),
    totals: sumByCurrency(
      shares.map(({ delivery, amount }) => ({ currency: delivery.currency, amount })),
    ),
    shares,
  };
}
