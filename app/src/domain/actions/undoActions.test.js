import { toInstant } from '../../../tests/factories';
import { applyAction, createContext, getForecast } from '../tests/fixtures';
import { adoptInterval, updateDelivery } from './deliveryActions';
import { recordArrival, recordReading } from './readingActions';
import * as scheduleActions from './scheduleActions';
import { createUndoChanges, createUndoRecord } from './undoActions';

const ARRIVAL = { arrivalDate: '2027-03-10', remainingBeforeArrival: 12, shouldSaveRate: true };

const context = createContext({
  levels: { '03-01': 30, '03-10': 12 },
  now: '03-10',
  intervalMonths: 1,
  anchorDay: 8,
});

/** Applies `action`, then the edit `laterFields` if given, then the action's undo. */
function applyAndUndo(action, input, laterFields) {
  const result = applyAction(context, action, input);
  const undoRecord = createUndoRecord({ delivery: context.delivery, changes: result.changes });
  const edited = laterFields ? applyAction(result, updateDelivery, laterFields) : result;
  return applyAction(edited, createUndoChanges, undoRecord);
}

describe('undo', () => {
  it('returns an arrival to the level, dates, restockAt and rate from before', () => {
    const result = applyAndUndo(recordArrival, ARRIVAL);
    expect(getForecast(result).estimatedRemaining).toBe(12);
    expect(result.delivery).toMatchObject({
      nextProcessDate: '2027-03-08',
      nextArrivalDate: '2027-03-11',
      restockAt: toInstant('2027-01-01T08:00'),
      assumedDailyUse: null,
    });
  });

  it.each([
    [recordReading, { remaining: 11 }],
    [recordReading, { remaining: 40, restockKind: 'arrival' }],
    [recordReading, { remaining: 40, restockKind: 'manualRestock' }],
    [scheduleActions.recordSkip, { newArrivalDate: '2027-04-11' }],
    [scheduleActions.recordDeferral, { newArrivalDate: '2027-03-20' }],
    [scheduleActions.moveSchedule, { newArrivalDate: '2027-03-10' }],
    [scheduleActions.postponeArrival, { newArrivalDate: '2027-03-14' }],
    [scheduleActions.keepBox, {}],
    [scheduleActions.pauseDelivery, {}],
    [adoptInterval, { intervalDays: 15 }],
  ])('restores every row after %p with %j', (action, input) => {
    const { delivery, readings } = context;
    expect(applyAndUndo(action, input)).toMatchObject({ delivery, readings, ledgerEntries: [] });
  });

  it('keeps a later edit of another field', () => {
    const { delivery } = applyAndUndo(recordArrival, ARRIVAL, { name: 'Espresso' });
    expect(delivery).toMatchObject({ name: 'Espresso', nextProcessDate: '2027-03-08' });
  });

  it('does not write the delivery when the action left it unchanged', () => {
    const { changes } = applyAndUndo(recordReading, { remaining: 11 });
    expect(changes).toMatchObject([{ op: 'delete', table: 'readings' }]);
  });

  it('refuses to restore an arrival date that is now before the processing date', () => {
    const input = { newArrivalDate: '2027-03-20' };
    expect(() =>
      applyAndUndo(scheduleActions.postponeArrival, input, { nextProcessDate: '2027-03-15' }),
    ).toThrow('The box must arrive on or after its order date');
  });
});
