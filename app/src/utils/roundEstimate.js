/** Rounds a computed amount for display: whole from 100 up, else three significant digits. */
export function roundEstimate(value) {
  return value >= 100 ? Math.round(value) : Number(value.toPrecision(3));
}
