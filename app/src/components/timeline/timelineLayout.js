import { countDaysBetween } from '../../domain/calendar';

/**
 * Positions the run-out date and the arrival on a bar from today (0) to the later of the two (1).
 * A past date is at 0. `arrivalDate` is null when no box is scheduled.
 */
export function computeTimelineLayout({ today, runOutDate, arrivalDate }) {
  const runOutDay = Math.max(0, countDaysBetween(today, runOutDate));
  const arrivalDay = arrivalDate ? Math.max(0, countDaysBetween(today, arrivalDate)) : runOutDay;
  const dayCount = Math.max(runOutDay, arrivalDay, 1);

  return { runOutFraction: runOutDay / dayCount, arrivalFraction: arrivalDay / dayCount };
}
