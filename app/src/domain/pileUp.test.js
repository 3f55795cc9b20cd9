import { toInstant } from '../../tests/factories';
import { computePileUp } from './pileUp';
import { createSummary } from './tests/fixtures';

describe('computePileUp', () => {
  it('does not round the unit price', () => {
    const summary = createSummary({
      packageQty: 200,
      pricePerBox: 0.89,
      assumedDailyUse: 20,
      levels: { '03-01': 400 },
    });
    expect(computePileUp([summary])).toMatchObject({
      dayCount: 10,
      totals: [{ currency: 'USD', amount: 0.89 }],
    });
  });

  it('adds up the shares for each currency, largest share first', () => {
    const summaries = [
      createSummary({ name: 'Tea', currency: 'EUR', levels: { '03-01': 11 } }),
      createSummary({ name: 'Coffee' }),
      createSummary({ name: 'Soap', levels: { '03-01': 16 } }),
    ];
    expect(computePileUp(summaries)).toMatchObject({
      dayCount: 27,
      totals: [
        { currency: 'EUR', amount: 0.83 },
        { currency: 'USD', amount: 21.67 },
      ],
      shares: [
        { delivery: { name: 'Coffee' }, dayCount: 20, amount: 16.67 },
        { delivery: { name: 'Soap' }, dayCount: 6, amount: 5 },
        { delivery: { name: 'Tea' }, dayCount: 1, amount: 0.83 },
      ],
    });
  });

  it.each([
    ['short', { levels: { '03-01': 5 } }],
    ['tight', { levels: { '03-01': 10 } }],
    ['paused', { pausedAt: toInstant('2027-03-01T09:00') }],
    ['without a reading', { levels: {} }],
  ])('leaves out a delivery that is %s', (_state, options) => {
    expect(computePileUp([createSummary(options)])).toEqual({
      dayCount: 0,
      totals: [],
      shares: [],
    });
  });
});
