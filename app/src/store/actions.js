import { LIMITS } from '../constants/limits';
import { createDelete, createUpsert } from '../domain/actions/changes';
import * as deliveryActions from '../domain/actions/deliveryActions';
import * as readingActions from '../domain/actions/readingActions';
import * as scheduleActions from '../domain/actions/scheduleActions';
import { createUndoChanges, createUndoRecord } from '../domain/actions/undoActions';
import { canAddDelivery } from '../domain/tier';
import { UserInputError } from '../utils/errors';
import { commitChanges } from './commitChanges';
import { discardRejection } from './outbox';
import { findDelivery, getReadings, getSettings } from './records';
import { listRelatedRejections } from './rejections';
import { selectDeliveryCount, selectIsPaid, selectReadOnlyDeliveryIds } from './selectors';

function assertCanAddDelivery(state) {
  const isPaid = selectIsPaid(state);
  if (canAddDelivery({ deliveryCount: selectDeliveryCount(state), isPaid })) return;
  throw new UserInputError(
    isPaid
      ? `You can have ${LIMITS.deliveryCount} deliveries. Delete one first.`
      : `The free plan covers ${LIMITS.freeDeliveryCount} deliveries. Upgrade, or delete one first.`,
  );
}

function assertEditable(state, deliveryId) {
  if (!selectReadOnlyDeliveryIds(state).has(deliveryId)) return;
  throw new UserInputError(
    'This delivery is read-only on the free plan. Upgrade, or delete another one first.',
  );
}

function assertLedgerCapacity(state, changes) {
  const addsEntry = changes.some(({ op, table }) => op === 'upsert' && table === 'ledgerEntries');
  if (!addsEntry || state.records.ledgerEntries.length < LIMITS.ledgerEntryCount) return;
  throw new UserInputError('Your ledger is full. Delete some old entries first.');
}

/** Each action is one synchronous change of the store, or throws and changes nothing. */
export function createActions({ store, clock, createId }) {
  function getState() {
    const state = store.getState();
    if (state.sessionStatus !== 'signedIn') throw new UserInputError('Sign in again to save this.');
    return state;
  }

  function saveChanges(changes, now = clock.now()) {
    store.setState(commitChanges(getState(), changes, { now, createId }));
  }

  function createContext(deliveryId) {
    const { records } = getState();
    const delivery = findDelivery(records, deliveryId);
    if (!delivery) throw new UserInputError('This delivery has been deleted.');
    return { delivery, readings: getReadings(records, deliveryId), now: clock.now(), createId };
  }

  function editDelivery(deliveryId, computeChanges, input) {
    const context = createContext(deliveryId);
    assertEditable(getState(), deliveryId);
    const changes = computeChanges(context, input);
    assertLedgerCapacity(getState(), changes);
    saveChanges(changes, context.now);
    return { delivery: context.delivery, changes };
  }

  const bindEdit = (computeChanges) => (deliveryId, input) => {
    editDelivery(deliveryId, computeChanges, input);
  };

  /** The bound action returns the argument for `undoAction`. */
  const bindUndoableEdit = (computeChanges) => (deliveryId, input) =>
    createUndoRecord(editDelivery(deliveryId, computeChanges, input));

  return {
    /** Returns the new delivery's id. */
    createDelivery(fields) {
      assertCanAddDelivery(getState());
      const now = clock.now();
      const changes = deliveryActions.createDelivery({ now, createId }, fields);
      saveChanges(changes, now);
      return changes[0].payload.id;
    },

    deleteDelivery(deliveryId) {
      saveChanges(deliveryActions.deleteDelivery(createContext(deliveryId)));
    },

    updateDelivery: bindEdit(deliveryActions.updateDelivery),
    setLeadDaysOverride: bindEdit(deliveryActions.setLeadDaysOverride),
    correctReading: bindEdit(readingActions.correctReading),
    deleteReading: bindEdit(readingActions.deleteReading),

    adoptInterval: bindUndoableEdit(deliveryActions.adoptInterval),
    recordReading: bindUndoableEdit(readingActions.recordReading),
    recordArrival: bindUndoableEdit(readingActions.recordArrival),
    recordSkip: bindUndoableEdit(scheduleActions.recordSkip),
    recordDeferral: bindUndoableEdit(scheduleActions.recordDeferral),
    moveSchedule: bindUndoableEdit(scheduleActions.moveSchedule),
    postponeArrival: bindUndoableEdit(scheduleActions.postponeArrival),
    keepBox: bindUndoableEdit(scheduleActions.keepBox),
    pauseDelivery: bindUndoableEdit(scheduleActions.pauseDelivery),
    resumeDelivery: bindUndoableEdit(scheduleActions.resumeDelivery),

    undoAction(undoRecord) {
      editDelivery(undoRecord.deliveryId, createUndoChanges, undoRecord);
    },

    deleteLedgerEntry(entryId) {
      saveChanges([createDelete('ledgerEntries', { id: entryId })]);
    },

    updateSettings(settings) {
      saveChanges([
        createUpsert('users', { ...getSettings(getState().records.user), ...settings }),
      ]);
    },

    /** Also retries the other rejections of the same delivery, since they depend on each other. */
    retryRejection(rejectionId) {
      saveChanges(listRelatedRejections(getState().rejections, rejectionId));
    },

    discardRejection(rejectionId) {
      store.setState(discardRejection(getState(), rejectionId));
    },
  };
}
