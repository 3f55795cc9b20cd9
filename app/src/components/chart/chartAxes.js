const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];
const MAX_INTERVAL_COUNT = 4;

/** Returns round values from 0 to the first one at or above `maximumLevel`, which is positive. */
export function computeLevelTicks(maximumLevel) {
  const minimumStep = maximumLevel / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step =
    STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minimumStep) * magnitude;

  return Array.from({ length: Math.ceil(maximumLevel / step) + 1 }, (_, index) => index * step);
}

/** Returns the first, the middle and the last day of a range that holds everything in `series`. */
export function computeDayTicks({ points, trend, todayDay, arrivalDay }) {
  const days = [0, 1, points.at(-1).day, Math.ceil(trend.zeroDay), todayDay, arrivalDay ?? 0];
  const firstDay = Math.min(...days);
  // An even day count puts the middle tick on a whole day.
  const halfDayCount = Math.ceil((Math.max(...days) - firstDay) / 2);

  return [firstDay, firstDay + halfDayCount, firstDay + 2 * halfDayCount];
}
