import { countDaysBetween } from '../../domain/calendar';

// A narrower gap would be hidden behind the arrival marker.
const MIN_GAP_FRACTION = 0.16;

/**
 * Positions the run-out date and the arrival on a bar from today (0) to the later of the two (1).
 * A past date is at 0, unless it ends a shortage. `arrivalDate` is null when no box is scheduled.
 */
export function computeTimelineLayout({ today, runOutDate, arrivalDate }) {
  const runOutDay = countDaysBetween(today, runOutDate);
  const arrivalDay = countDaysBetween(today, arrivalDate ?? runOutDate);
  const lastDay = Math.max(runOutDay, arrivalDay);
  const isEmpty = lastDay <= 0 && runOutDay >= arrivalDay;

  function toFraction(day) {
    if (day === lastDay && !isEmpty) return 1;
    return day <= 0 ? 0 : Math.min(day / lastDay, 1 - MIN_GAP_FRACTION);
  }

  return { runOutFraction: toFraction(runOutDay), arrivalFraction: toFraction(arrivalDay) };
}
