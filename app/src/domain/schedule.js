import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { LIMITS } from '../constants/limits';
import { addCalendarDays, countDaysBetween, toCalendarDate, toLocalDateTime } from './calendar';
import { clampNumber } from './numbers';

export const DAYS_PER_MONTH = 30.44;

function getDayOfMonth(date) {
  return toLocalDateTime(date).getDate();
}

/** Returns the days from the processing date to the arrival date, without a late box's delay. */
export function countTransitDays({ scheduledTransitDays, nextProcessDate, nextArrivalDate }) {
  return scheduledTransitDays ?? countDaysBetween(nextProcessDate, nextArrivalDate);
}

function createSchedule(delivery, nextProcessDate) {
  const nextArrivalDate = addCalendarDays(nextProcessDate, countTransitDays(delivery));
  return { nextProcessDate, nextArrivalDate };
}

/** Returns the processing date `cycleCount` intervals after `nextProcessDate`. */
function projectProcessDate(delivery, cycleCount) {
  const { nextProcessDate, intervalDays, intervalMonths } = delivery;
  if (intervalMonths == null) return addCalendarDays(nextProcessDate, cycleCount * intervalDays);
  const anchorDay = delivery.anchorDay ?? getDayOfMonth(nextProcessDate);
  const month = addMonths(toLocalDateTime(nextProcessDate), cycleCount * intervalMonths);
  return toCalendarDate(setDate(month, Math.min(anchorDay, getDaysInMonth(month))));
}

/** Returns the first processing date after `date`, supposing that every order goes through. */
export function findProcessDateAfter(delivery, date) {
  const { nextProcessDate, intervalDays, intervalMonths } = delivery;
  const longestCycleDays = intervalMonths == null ? intervalDays : intervalMonths * 31;
  const elapsedDays = Math.max(0, countDaysBetween(nextProcessDate, date));
  let cycleCount = Math.floor(elapsedDays / longestCycleDays);
  let processDate = nextProcessDate;
  while (processDate <= date) {
    cycleCount += 1;
    processDate = projectProcessDate(delivery, cycleCount);
  }
  return processDate;
}

/** Moves both dates on by one interval. */
export function advanceSchedule(delivery) {
  return createSchedule(delivery, projectProcessDate(delivery, 1));
}

/** Returns `delivery` on the given dates. A new processing date needs a new decision. */
export function rescheduleDelivery(delivery, { nextProcessDate, nextArrivalDate }) {
  const isSameOrder = nextProcessDate === delivery.nextProcessDate;
  if (isSameOrder && nextArrivalDate === delivery.nextArrivalDate) return delivery;
  const rescheduled = { ...delivery, nextProcessDate, nextArrivalDate, scheduledTransitDays: null };
  if (isSameOrder) {
    const { scheduledTransitDays } = delivery;
    const isStillLate = countTransitDays(rescheduled) > countTransitDays(delivery);
    return isStillLate ? { ...rescheduled, scheduledTransitDays } : rescheduled;
  }
  const anchorDay = delivery.intervalMonths == null ? null : getDayOfMonth(nextProcessDate);
  return { ...rescheduled, anchorDay, keptProcessDate: null };
}

/** Returns `delivery` in its next cycle, with the same `anchorDay`. */
export function advanceDelivery(delivery) {
  return {
    ...delivery,
    ...advanceSchedule(delivery),
    keptProcessDate: null,
    scheduledTransitDays: null,
  };
}

/**
 * Moves the processing date by as many days as the arrival date. The shifted dates still include a
 * late box's delay, so `scheduledTransitDays` stays.
 */
export function shiftDelivery(delivery, newArrivalDate) {
  const dayCount = countDaysBetween(delivery.nextArrivalDate, newArrivalDate);
  const shifted = rescheduleDelivery(delivery, {
    nextProcessDate: addCalendarDays(delivery.nextProcessDate, dayCount),
    nextArrivalDate: newArrivalDate,
  });
  return { ...shifted, scheduledTransitDays: delivery.scheduledTransitDays };
}

/** A skip to the plan's next box keeps `anchorDay`; any other date resets it. */
export function skipDelivery(delivery, newArrivalDate) {
  return shiftDelivery(advanceDelivery(delivery), newArrivalDate);
}

/** The plan's next box can be due before a box that is more than an interval late. */
export function getEarliestSkipDate(delivery) {
  const followingDate = addCalendarDays(delivery.nextArrivalDate, 1);
  const scheduledDate = advanceSchedule(delivery).nextArrivalDate;
  return scheduledDate < followingDate ? scheduledDate : followingDate;
}

/** `unit` is 'days', 'weeks' or 'months'. */
export function toIntervalFields({ count, unit, nextProcessDate }) {
  if (unit === 'months') {
    return {
      intervalDays: Math.round(count * DAYS_PER_MONTH),
      intervalMonths: count,
      anchorDay: getDayOfMonth(nextProcessDate),
    };
  }
  const intervalDays = unit === 'weeks' ? count * daysInWeek : count;
  return { intervalDays, intervalMonths: null, anchorDay: null };
}

/** Returns the whole number of `unit` that is nearest to `intervalDays`, 1 at least. */
export function convertInterval(intervalDays, unit) {
  const daysPerUnit = { days: 1, weeks: daysInWeek, months: DAYS_PER_MONTH }[unit];
  return Math.max(1, Math.round(intervalDays / daysPerUnit));
}

/** Returns the interval in the largest unit that expresses it exactly. */
export function getInterval({ intervalDays, intervalMonths }) {
  if (intervalMonths != null) return { count: intervalMonths, unit: 'months' };
  if (intervalDays % daysInWeek === 0) return { count: intervalDays / daysInWeek, unit: 'weeks' };
  return { count: intervalDays, unit: 'days' };
}

/** Returns the processing date whose box arrives `bufferDays` before the supply runs out. */
export function getIdealProcessDate({ delivery, forecast, bufferDays }) {
  return addCalendarDays(forecast.runOutDate, -bufferDays - countTransitDays(delivery));
}

/** Returns the dates nearest to the ideal ones, with processing from tomorrow to a year ahead. */
export function suggestResumeDates({ delivery, forecast, bufferDays, today }) {
  const idealDate = forecast ? getIdealProcessDate({ delivery, forecast, bufferDays }) : today;
  const dayCount = clampNumber(countDaysBetween(today, idealDate), 1, LIMITS.maxDaysDeferred);
  return createSchedule(delivery, addCalendarDays(today, dayCount));
}
