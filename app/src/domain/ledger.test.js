import { createDelivery, createLedgerEntry, toInstant } from '../../tests/factories';
import {
  computeMonthlyCommitment,
  computeValueSaved,
  groupEntriesByMonth,
  summarizeLedger,
} from './ledger';

describe('computeValueSaved', () => {
  it('values a skip at pricePerBox', () => {
    expect(computeValueSaved({ delivery: createDelivery(), kind: 'skip' })).toBe(25);
  });

  it.each([
    ['USD', 25, 10, 8.33],
    ['USD', 2.01, 15, 1.01],
    ['JPY', 1000, 10, 333],
    ['KWD', 10, 10, 3.333],
  ])('values %s %d deferred by %i days at %d', (currency, pricePerBox, daysDeferred, expected) => {
    const delivery = createDelivery({ currency, pricePerBox });
    expect(computeValueSaved({ delivery, kind: 'defer', daysDeferred })).toBe(expected);
  });
});

describe('summarizeLedger', () => {
  it('totals skips and deferrals separately', () => {
    const entries = [
      createLedgerEntry(),
      createLedgerEntry({ kind: 'defer', daysDeferred: 3, valueSaved: 0.1 }),
      createLedgerEntry({ kind: 'defer', daysDeferred: 6, valueSaved: 0.2 }),
    ];
    expect(summarizeLedger(entries)).toEqual({
      skipCount: 1,
      skipTotals: [{ currency: 'USD', amount: 25 }],
      deferralCount: 2,
      deferredDayCount: 9,
      deferralTotals: [{ currency: 'USD', amount: 0.3 }],
    });
  });

  it('keeps one total for each currency', () => {
    const entries = [
      createLedgerEntry({ valueSaved: 15 }),
      createLedgerEntry({ valueSaved: 20, currency: 'EUR' }),
    ];
    expect(summarizeLedger(entries).skipTotals).toEqual([
      { currency: 'EUR', amount: 20 },
      { currency: 'USD', amount: 15 },
    ]);
  });
});

describe('computeMonthlyCommitment', () => {
  it.each([
    [[{ pricePerBox: 30 }], 30.44],
    [[{ pricePerBox: 30 }, { pricePerBox: 7, intervalDays: 14 }], 45.66],
    [[{ pricePerBox: 30, intervalMonths: 1 }], 30],
    [[{ pricePerBox: 30, intervalMonths: 3, intervalDays: 91 }], 10],
  ])('totals %j at %d', (deliveryFields, amount) => {
    const totals = computeMonthlyCommitment(deliveryFields.map(createDelivery));
    expect(totals).toEqual([{ currency: 'USD', amount }]);
  });

  it('leaves out a paused delivery', () => {
    const delivery = createDelivery({ pausedAt: toInstant('2027-03-01T09:00') });
    expect(computeMonthlyCommitment([delivery])).toEqual([]);
  });
});

describe('groupEntriesByMonth', () => {
  it('groups by local month, newest first', () => {
    const [february, earlyMarch, lateMarch] = ['02-28T23:59', '03-01T00:00', '03-31T23:59'].map(
      (time) => createLedgerEntry({ createdAt: toInstant(`2027-${time}`) }),
    );
    expect(groupEntriesByMonth([earlyMarch, february, lateMarch])).toEqual([
      {
        month: '2027-03',
        entries: [lateMarch, earlyMarch],
        totals: [{ currency: 'USD', amount: 50 }],
      },
      { month: '2027-02', entries: [february], totals: [{ currency: 'USD', amount: 25 }] },
    ]);
  });
});
