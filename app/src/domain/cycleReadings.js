import { compareStrings } from './collections';

// A tie is broken by the level and not by the id, which an import replaces.
function compareReadings(left, right) {
  return compareStrings(left.takenAt, right.takenAt) || right.remaining - left.remaining;
}

/** Returns the readings taken since `restockAt`, oldest first. */
export function listCycleReadings({ delivery, readings }) {
  return readings.filter(({ takenAt }) => takenAt >= delivery.restockAt).sort(compareReadings);
}
