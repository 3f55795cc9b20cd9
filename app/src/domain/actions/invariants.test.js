import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { API_SCHEMAS, LIMITS } from '../../constants/limits';
import { UserInputError } from '../../utils/errors';
import { toCalendarDate } from '../calendar';
import {
  dateArbitrary,
  generateQuantity,
  levelArbitrary,
  stateArbitrary,
} from '../tests/arbitraries';
import { applyAction, getForecast } from '../tests/fixtures';
import * as deliveryActions from './deliveryActions';
import * as readingActions from './readingActions';
import * as scheduleActions from './scheduleActions';

const RUN_OPTIONS = { seed: 20270301, numRuns: 200 };

const operationSchema = z
  .fromJSONSchema(API_SCHEMAS.Operation)
  .refine(
    ({ payload: { nextProcessDate, nextArrivalDate } }) =>
      nextProcessDate === undefined ||
      ('2000' < nextProcessDate && nextProcessDate <= nextArrivalDate && nextArrivalDate < '2100'),
  );

const anyLevel = fc.oneof({ weight: 9, arbitrary: levelArbitrary }, fc.double());
const scheduleInput = { nextProcessDate: dateArbitrary, nextArrivalDate: dateArbitrary };
const moveInput = { newArrivalDate: dateArbitrary };
const editorInput = {
  ...scheduleInput,
  name: fc.string({ unit: 'binary', maxLength: 45 }),
  unitLabel: fc.constantFrom('pods', 'g'),
  packageQty: generateQuantity(2 * LIMITS.maxPackageQty),
  interval: fc.record({ count: fc.nat(14), unit: fc.constantFrom('days', 'weeks', 'months') }),
  pricePerBox: anyLevel,
  currency: fc.constant('EUR'),
  remaining: anyLevel,
};

const ACTION_INPUTS = [
  [deliveryActions.createDelivery, editorInput],
  [deliveryActions.updateDelivery, editorInput],
  [deliveryActions.deleteDelivery, {}],
  [deliveryActions.adoptInterval, { intervalDays: fc.nat(400) }],
  [deliveryActions.setLeadDaysOverride, { leadDays: fc.option(fc.integer({ min: -1, max: 40 })) }],
  [
    readingActions.recordReading,
    {
      remaining: anyLevel,
      confirmedEstimate: fc.boolean(),
      date: dateArbitrary,
      restockKind: fc.constantFrom(null, 'arrival', 'manualRestock'),
    },
  ],
  [
    readingActions.recordArrival,
    { arrivalDate: dateArbitrary, remainingBeforeArrival: anyLevel, shouldSaveRate: fc.boolean() },
  ],
  [readingActions.correctReading, { remaining: anyLevel }],
  [readingActions.deleteReading, {}],
  [scheduleActions.recordSkip, moveInput],
  [scheduleActions.recordDeferral, moveInput],
  [scheduleActions.moveSchedule, moveInput],
  [scheduleActions.postponeArrival, moveInput],
  [scheduleActions.keepBox, {}],
  [scheduleActions.pauseDelivery, {}],
  [scheduleActions.resumeDelivery, scheduleInput],
];

/** Returns null when the action throws UserInputError. */
function tryAction(action, state, input) {
  try {
    return action(
      { ...state, createId: randomUUID },
      { readingId: state.readings[0].id, ...input },
    );
  } catch (error) {
    if (error instanceof UserInputError) return null;
    throw error;
  }
}

describe('for any valid state', () => {
  it.each(ACTION_INPUTS)('%p returns valid rows or throws UserInputError', (action, inputs) => {
    const property = fc.property(stateArbitrary, fc.record(inputs), (state, input) => {
      const changes = tryAction(action, state, input);
      // fast-check fails a property that discards nearly all of its runs.
      fc.pre(changes !== null);
      for (const change of changes) {
        const payload = { ...change.payload, status: 'ok', updatedAt: state.now.toISOString() };
        expect(operationSchema.safeParse({ ...change, id: '1', payload }).error).toBeUndefined();
      }
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('a reading for today that is accepted becomes the last reading', () => {
    const property = fc.property(stateArbitrary, levelArbitrary, (state, remaining) => {
      const context = { ...state, createId: randomUUID };
      const input = { remaining, date: toCalendarDate(state.now) };
      fc.pre(tryAction(readingActions.recordReading, state, input) !== null);
      const result = applyAction(context, readingActions.recordReading, input);
      expect(getForecast(result).lastReading.remaining).toBe(remaining);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
