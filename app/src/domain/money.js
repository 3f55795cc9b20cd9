import { compareStrings, groupByKey } from './collections';
import { removeFloatError } from './numbers';

const minorUnitScales = new Map();

/** Returns the minor units in one major unit: 100 for USD, 1 for JPY. */
function getMinorUnitScale(currency) {
  if (!minorUnitScales.has(currency)) {
    const numberFormat = new Intl.NumberFormat('en', { style: 'currency', currency });
    minorUnitScales.set(currency, 10 ** numberFormat.resolvedOptions().maximumFractionDigits);
  }
  return minorUnitScales.get(currency);
}

export function roundMoney(amount, currency) {
  const scale = getMinorUnitScale(currency);
  // Adding 0 turns -0 into 0, which would otherwise be formatted with a minus sign.
  return Math.round(removeFloatError(amount * scale)) / scale + 0;
}

/** Adds up `[{ currency, amount }]` to one total for each currency, ordered by currency code. */
export function sumByCurrency(amounts) {
  return Array.from(
    groupByKey(amounts, ({ currency }) => currency),
    ([currency, group]) => {
      const total = group.reduce((sum, { amount }) => sum + amount, 0);
      return { currency, amount: roundMoney(total, currency) };
    },
  ).sort((left, right) => compareStrings(left.currency, right.currency));
}
