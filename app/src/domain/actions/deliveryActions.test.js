import { toInstant } from '../../../tests/factories';
import { applyAction, createContext, getForecast } from '../tests/fixtures';
import {
  adoptInterval,
  createDelivery,
  deleteDelivery,
  setLeadDaysOverride,
  updateDelivery,
} from './deliveryActions';

const MONTH_INTERVAL = { count: 1, unit: 'months' };
const MONTH_END_PLAN = { intervalMonths: 1, anchorDay: 31, nextProcessDate: '2027-02-28' };

describe('createDelivery', () => {
  const rowFields = {
    name: 'Tea',
    unitLabel: 'bags',
    packageQty: 40,
    nextProcessDate: '2027-03-31',
    nextArrivalDate: '2027-04-02',
    pricePerBox: 8,
    currency: 'EUR',
  };

  function addDelivery(overrides) {
    const fields = { ...rowFields, interval: MONTH_INTERVAL, remaining: 12, ...overrides };
    return applyAction(createContext({ levels: {} }), createDelivery, fields);
  }

  it('writes the delivery, with null in each omitted field', () => {
    expect(addDelivery().delivery).toEqual({
      id: expect.any(String),
      ...rowFields,
      intervalDays: 30,
      intervalMonths: 1,
      anchorDay: 31,
      assumedDailyUse: null,
      category: null,
      retailerUrl: null,
      leadDaysOverride: null,
      pausedAt: null,
      keptProcessDate: null,
      scheduledTransitDays: null,
      unitChangedAt: null,
      restockAt: toInstant('2027-03-01T12:00'),
      createdAt: toInstant('2027-03-01T12:00'),
    });
  });

  it('writes the first reading at restockAt', () => {
    const { delivery, readings } = addDelivery();
    expect(readings).toMatchObject([
      { deliveryId: delivery.id, takenAt: toInstant('2027-03-01T12:00'), remaining: 12 },
    ]);
  });

  it('refuses an arrival before the processing date', () => {
    expect(() => addDelivery({ nextArrivalDate: '2027-03-30' })).toThrow(
      'The box must arrive on or after its order date',
    );
  });

  it('accepts an emoji in the name', () => {
    expect(addDelivery({ name: 'Tea 🍵' }).delivery.name).toBe('Tea 🍵');
  });
});

describe('updateDelivery', () => {
  function editDelivery(options, fields) {
    return applyAction(createContext(options), updateDelivery, fields);
  }

  it('changes only the given fields', () => {
    const { delivery } = createContext();
    expect(editDelivery({}, { pricePerBox: 30 }).changes).toEqual([
      { op: 'upsert', table: 'deliveries', payload: { ...delivery, pricePerBox: 30 } },
    ]);
  });

  it.each([
    [{ name: 'Tea', interval: MONTH_INTERVAL, nextProcessDate: '2027-02-28' }, 31],
    [{ interval: { count: 2, unit: 'months' } }, 31],
    [{ nextProcessDate: '2027-03-05' }, 5],
    [{ interval: { count: 4, unit: 'weeks' } }, null],
  ])('after the edit %j of a month-end plan has anchorDay %s', (fields, expected) => {
    expect(editDelivery(MONTH_END_PLAN, fields).delivery.anchorDay).toBe(expected);
  });

  it('sets anchorDay when the interval becomes calendar months', () => {
    expect(editDelivery({}, { interval: MONTH_INTERVAL }).delivery.anchorDay).toBe(8);
  });

  it('restarts the fit and drops the old daily use when the unit changes', () => {
    const result = editDelivery(
      { levels: { '02-20': 30, '03-01': 12 }, assumedDailyUse: 2 },
      { unitLabel: 'g', packageQty: 300, remaining: 120 },
    );
    expect(getForecast(result)).toMatchObject({
      readingCount: 1,
      estimatedRemaining: 120,
      dailyRate: 10,
    });
  });

  it('keeps the readings when only the letter case of the unit changes', () => {
    expect(editDelivery({}, { unitLabel: 'Pods' }).changes).toMatchObject([
      { payload: { unitLabel: 'Pods', restockAt: toInstant('2027-01-01T08:00') } },
    ]);
  });

  it('asks for the level when the unit changes', () => {
    expect(() => editDelivery({}, { unitLabel: 'g' })).toThrow('Enter how much is left, in g.');
  });
});

describe('deleteDelivery', () => {
  it('deletes the delivery and no ledger entry', () => {
    expect(deleteDelivery(createContext({ id: 'a' }))).toEqual([
      { op: 'delete', table: 'deliveries', payload: { id: 'a' } },
    ]);
  });
});

describe('adoptInterval', () => {
  it('replaces a calendar-month interval and moves no date', () => {
    const result = applyAction(createContext(MONTH_END_PLAN), adoptInterval, { intervalDays: 43 });
    expect(result.delivery).toMatchObject({
      intervalDays: 43,
      intervalMonths: null,
      anchorDay: null,
      nextProcessDate: '2027-02-28',
    });
  });
});

describe('setLeadDaysOverride', () => {
  it.each([0, 7, null])('stores %s', (leadDays) => {
    const context = createContext({ leadDaysOverride: 3 });
    const { delivery } = applyAction(context, setLeadDaysOverride, { leadDays });
    expect(delivery.leadDaysOverride).toBe(leadDays);
  });
});
