import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

// toCalendarDate and toDayNumber run once for each reading, so they avoid date-fns's slower
// format and differenceInCalendarDays.

function padTwoDigits(value) {
  return value < 10 ? `0${value}` : value;
}

/** Returns the local date of a Date or an ISO instant, as YYYY-MM-DD. */
export function toCalendarDate(dateOrInstant) {
  const dateTime = typeof dateOrInstant === 'string' ? new Date(dateOrInstant) : dateOrInstant;
  const month = padTwoDigits(dateTime.getMonth() + 1);
  return `${dateTime.getFullYear()}-${month}-${padTwoDigits(dateTime.getDate())}`;
}

/** Returns the count of calendar days from 1970-01-01 to the local date of `dateTime`. */
export function toDayNumber(dateTime) {
  const localTime = dateTime.getTime() - dateTime.getTimezoneOffset() * millisecondsInMinute;
  return Math.floor(localTime / millisecondsInDay);
}

/** Returns the Date at `hour` local time on a YYYY-MM-DD date. No clock change skips noon. */
export function toLocalDateTime(date, hour = 12) {
  const [year, month, day] = date.split('-');
  return new Date(Number(year), Number(month) - 1, Number(day), hour);
}

export function addCalendarDays(date, dayCount) {
  return toCalendarDate(addDays(toLocalDateTime(date), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return toDayNumber(toLocalDateTime(endDate)) - toDayNumber(toLocalDateTime(startDate));
}

/** Allows one day for the difference between the clocks of two devices. */
export function isFutureInstant(instant, now) {
  return Date.parse(instant) - now > millisecondsInDay;
}
