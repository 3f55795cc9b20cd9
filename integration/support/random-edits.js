import { fixtures, selectors, UserInputError } from './app-modules.js';

const pickItem = (items, seed) => items[seed % items.length];

const EDITS = {
  createDelivery({ actions, seed }) {
    actions.createDelivery(fixtures.createDeliveryFields({ name: `Created ${seed}` }));
  },
  renameDelivery({ actions, delivery, seed }) {
    actions.updateDelivery(delivery.id, { name: `Renamed ${seed}` });
  },
  deleteDelivery({ actions, delivery }) {
    actions.deleteDelivery(delivery.id);
  },
  recordReading({ actions, delivery, seed }) {
    actions.recordReading(delivery.id, { remaining: seed % 30 });
  },
  correctReading({ actions, delivery, reading, seed }) {
    actions.correctReading(delivery.id, { readingId: reading?.id, remaining: seed % 30 });
  },
  deleteReading({ actions, delivery, reading }) {
    actions.deleteReading(delivery.id, { readingId: reading?.id });
  },
  recordArrival({ actions, delivery, today }) {
    actions.recordArrival(delivery.id, { arrivalDate: today, remainingBeforeArrival: 1 });
  },
  recordSkip({ actions, delivery, seed }) {
    const year = Number(delivery.nextArrivalDate.slice(0, 4)) + 1;
    const undoRecord = actions.recordSkip(delivery.id, { newArrivalDate: `${year}-01-15` });
    if (seed % 3 === 0) actions.undoAction(undoRecord);
  },
  updateSettings({ actions, seed }) {
    actions.updateSettings({ bufferDays: seed % 30 });
  },
};

export const EDIT_NAMES = Object.keys(EDITS);

/** Applies an edit to the rows that `seed` picks. An account without a delivery gets one instead. */
export function applyEdit({ store, actions }, { editName, seed }) {
  const state = store.getState();
  const delivery = pickItem(selectors.selectDeliveries(state), seed);
  const reading = pickItem(selectors.selectReadings(state, delivery?.id), seed);
  const today = selectors.selectToday(state);
  try {
    EDITS[delivery ? editName : 'createDelivery']({ actions, delivery, reading, today, seed });
  } catch (error) {
    // A rule can refuse an edit, such as the deletion of the only reading.
    if (!(error instanceof UserInputError)) throw error;
  }
}
