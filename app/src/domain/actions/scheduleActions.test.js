import { toInstant } from '../../../tests/factories';
import { summarizeLedger } from '../ledger';
import { applyAction, createContext, getForecast } from '../tests/fixtures';
import { deleteDelivery, updateDelivery } from './deliveryActions';
import { recordArrival } from './readingActions';
import {
  keepBox,
  moveSchedule,
  pauseDelivery,
  postponeArrival,
  recordDeferral,
  recordSkip,
  resumeDelivery,
} from './scheduleActions';

const LATE_BOX = { nextArrivalDate: '2027-03-14', scheduledTransitDays: 3 };
const MONTH_END_PLAN = {
  intervalMonths: 1,
  anchorDay: 31,
  nextProcessDate: '2027-01-31',
  nextArrivalDate: '2027-02-03',
};

function moveArrival(action, newArrivalDate, options) {
  return applyAction(createContext(options), action, { newArrivalDate });
}

function getDates({ delivery }) {
  return [delivery.nextProcessDate, delivery.nextArrivalDate];
}

describe('recordSkip', () => {
  it('moves both dates', () => {
    expect(getDates(moveArrival(recordSkip, '2027-04-10'))).toEqual(['2027-04-07', '2027-04-10']);
  });

  it('writes an entry that outlives the delivery', () => {
    const skipped = moveArrival(recordSkip, '2027-04-10');
    expect(applyAction(skipped, deleteDelivery).ledgerEntries).toEqual([
      {
        id: expect.any(String),
        deliveryId: skipped.delivery.id,
        deliveryName: 'Coffee',
        kind: 'skip',
        daysDeferred: null,
        valueSaved: 25,
        currency: 'USD',
        createdAt: toInstant('2027-03-01T12:00'),
      },
    ]);
  });

  it('values each skip at the price of its time', () => {
    const skipped = moveArrival(recordSkip, '2027-04-10');
    const repriced = applyAction(skipped, updateDelivery, { pricePerBox: 30 });
    const { ledgerEntries } = applyAction(repriced, recordSkip, { newArrivalDate: '2027-05-10' });
    expect(summarizeLedger(ledgerEntries).skipTotals).toEqual([{ currency: 'USD', amount: 55 }]);
  });

  it('keeps anchorDay and the transit days of a calendar-month plan', () => {
    const { delivery } = moveArrival(recordSkip, '2027-03-03', MONTH_END_PLAN);
    expect(delivery).toMatchObject({ nextProcessDate: '2027-02-28', anchorDay: 31 });
  });

  it('resets anchorDay for a date off the plan', () => {
    expect(moveArrival(recordSkip, '2027-03-13', MONTH_END_PLAN).delivery.anchorDay).toBe(10);
  });
});

describe('recordDeferral', () => {
  it('makes an early delivery ok with the recommended days', () => {
    const result = moveArrival(recordDeferral, '2027-03-29');
    expect(getDates(result)).toEqual(['2027-03-26', '2027-03-29']);
    expect(getForecast(result)).toMatchObject({ status: 'ok', slackDays: 2 });
  });

  it('writes an entry with the days and their value', () => {
    expect(moveArrival(recordDeferral, '2027-03-29').ledgerEntries).toMatchObject([
      { kind: 'defer', daysDeferred: 18, valueSaved: 15 },
    ]);
  });

  it('resets anchorDay', () => {
    expect(moveArrival(recordDeferral, '2027-03-03', MONTH_END_PLAN).delivery.anchorDay).toBe(28);
  });

  it('clears keptProcessDate', () => {
    const result = moveArrival(recordDeferral, '2027-03-29', { keptProcessDate: '2027-03-08' });
    expect(result.delivery.keptProcessDate).toBeNull();
  });

  it('accepts 365 days', () => {
    expect(moveArrival(recordDeferral, '2028-03-10').ledgerEntries[0].daysDeferred).toBe(365);
  });
});

describe('moveSchedule', () => {
  it('moves both dates earlier, with no ledger entry', () => {
    const result = moveArrival(moveSchedule, '2027-03-06');
    expect(getDates(result)).toEqual(['2027-03-03', '2027-03-06']);
    expect(result.ledgerEntries).toEqual([]);
  });

  it('resets anchorDay', () => {
    expect(moveArrival(moveSchedule, '2027-01-23', MONTH_END_PLAN).delivery.anchorDay).toBe(20);
  });
});

describe('postponeArrival', () => {
  it('moves only the arrival date', () => {
    const result = moveArrival(postponeArrival, '2027-03-14', { now: '03-12' });
    expect(getDates(result)).toEqual(['2027-03-08', '2027-03-14']);
  });

  it('keeps the scheduled transit time through a second delay', () => {
    const { delivery } = moveArrival(postponeArrival, '2027-03-16', LATE_BOX);
    expect(delivery.scheduledTransitDays).toBe(3);
  });

  it('keeps the scheduled transit time through a deferral of the late box', () => {
    expect(moveArrival(recordDeferral, '2027-03-20', LATE_BOX).delivery.scheduledTransitDays).toBe(
      3,
    );
  });

  it('drops the scheduled transit time when the user enters both dates', () => {
    const dates = { nextProcessDate: '2027-04-01', nextArrivalDate: '2027-04-09' };
    const { delivery } = applyAction(createContext(LATE_BOX), updateDelivery, dates);
    expect(delivery.scheduledTransitDays).toBeNull();
  });

  it('leaves the next box on the plan once the late box arrives', () => {
    const postponed = moveArrival(postponeArrival, '2027-02-06', MONTH_END_PLAN);
    const input = { arrivalDate: '2027-02-06', remainingBeforeArrival: 0 };
    const { delivery } = applyAction(postponed, recordArrival, input);
    expect(delivery).toMatchObject({
      nextProcessDate: '2027-02-28',
      nextArrivalDate: '2027-03-03',
      anchorDay: 31,
      scheduledTransitDays: null,
    });
  });
});

describe('a date that an action refuses', () => {
  it.each([
    [recordSkip, '2027-03-11', 'Choose a date after'],
    [recordDeferral, '2027-03-11', 'Choose a date after'],
    [recordDeferral, '2028-03-11', '365 days at most'],
    [postponeArrival, '2027-03-10', 'Choose a date after'],
    [moveSchedule, '2027-03-11', 'Choose a date before'],
    [moveSchedule, '2000-01-01', 'The order date must be in a year from 2000 to 2099.'],
  ])('%p to %s says "%s"', (action, newArrivalDate, expected) => {
    expect(() => moveArrival(action, newArrivalDate)).toThrow(expected);
  });
});

describe('keepBox', () => {
  it('marks the processing date as kept, with no ledger entry', () => {
    expect(keepBox(createContext())).toMatchObject([
      { table: 'deliveries', payload: { keptProcessDate: '2027-03-08' } },
    ]);
  });
});

describe('pauseDelivery', () => {
  it('sets pausedAt to the current time', () => {
    const { delivery } = applyAction(createContext(), pauseDelivery);
    expect(delivery.pausedAt).toBe(toInstant('2027-03-01T12:00'));
  });
});

describe('resumeDelivery', () => {
  it('ends the pause on the new dates', () => {
    const paused = applyAction(createContext(MONTH_END_PLAN), pauseDelivery);
    const dates = { nextProcessDate: '2027-05-10', nextArrivalDate: '2027-05-12' };
    const { delivery } = applyAction(paused, resumeDelivery, dates);
    expect(delivery).toMatchObject({ ...dates, pausedAt: null, anchorDay: 10 });
  });
});
