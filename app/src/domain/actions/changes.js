import { LIMITS } from '../../constants/limits';
import { UserInputError } from '../../utils/errors';
import { isFutureInstant } from '../calendar';
import { validateRow } from '../rowSchemas';

// The store sets these after the action, so validation takes any valid value for them.
const STORE_FIELD_PLACEHOLDERS = { status: 'ok', updatedAt: new Date(0).toISOString() };

const YEAR_RANGE = `from ${LIMITS.minDate.slice(0, 4)} to ${LIMITS.maxDate.slice(0, 4)}`;
const CLOCK_MESSAGE = 'Check the date and time on this device, then try again.';

const INVALID_FIELD_MESSAGES = {
  name: 'This name cannot be saved. Enter a different one.',
  unitLabel: 'This unit cannot be saved. Enter a different one.',
  remaining: 'This level is too large or too small to save.',
  nextProcessDate: `The order date must be in a year ${YEAR_RANGE}.`,
  nextArrivalDate: `The box must arrive on or after its order date, in a year ${YEAR_RANGE}.`,
  takenAt: CLOCK_MESSAGE,
  restockAt: CLOCK_MESSAGE,
  pausedAt: CLOCK_MESSAGE,
  createdAt: CLOCK_MESSAGE,
};

/** Throws UserInputError for a row that the server would reject. */
export function createUpsert(table, payload) {
  const { invalidField } = validateRow(table, { ...payload, ...STORE_FIELD_PLACEHOLDERS });
  if (invalidField) {
    throw new UserInputError(
      INVALID_FIELD_MESSAGES[invalidField] ?? 'One of these values cannot be saved. Check them.',
    );
  }
  return { op: 'upsert', table, payload };
}

export function createDeliveryUpsert(delivery) {
  return createUpsert('deliveries', delivery);
}

export function createDelete(table, { id, deliveryId }) {
  return { op: 'delete', table, payload: table === 'readings' ? { id, deliveryId } : { id } };
}

/** `newReadings` is `[{ takenAt, remaining, confirmedEstimate? }]`. */
export function createReadingInserts({ delivery, readings, now, createId }, newReadings) {
  // Either this clock or that reading's was wrong, and only the user can tell which.
  if (readings.some(({ takenAt }) => isFutureInstant(takenAt, now))) {
    throw new UserInputError(
      'This delivery has a reading dated in the future. Check the date on this device. If it is right, delete that reading first.',
    );
  }
  if (readings.length + newReadings.length > LIMITS.readingsPerDelivery) {
    throw new UserInputError(
      `A delivery can have ${LIMITS.readingsPerDelivery} readings. Delete some old ones first.`,
    );
  }
  return newReadings.map(({ takenAt, remaining, confirmedEstimate = false }) =>
    createUpsert('readings', {
      id: createId(),
      deliveryId: delivery.id,
      takenAt,
      remaining,
      confirmedEstimate,
    }),
  );
}
