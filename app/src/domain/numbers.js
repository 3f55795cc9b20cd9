/** Differences below this are floating-point error. */
export const EPSILON = 1e-9;

/** Returns 0.3 for 0.1 + 0.2. */
export function removeFloatError(value) {
  return Number(value.toPrecision(14));
}

export function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}
