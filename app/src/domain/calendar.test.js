import { toInstant } from '../../tests/factories';
import { addCalendarDays, countDaysBetween, toCalendarDate, toLocalDateTime } from './calendar';

// Clocks change on 14 March and 7 November in Los Angeles, and 28 March and 31 October in Berlin.
const DATE_SPANS = [
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-10-30', 2, '2027-11-01'],
  ['2027-11-06', 2, '2027-11-08'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-01', 0, '2027-03-01'],
  ['2027-03-01', 3650, '2037-02-26'],
];

describe('toCalendarDate', () => {
  it.each(['00:00', '23:59'])('returns the local date of an instant at %s', (time) => {
    expect(toCalendarDate(toInstant(`2027-04-07T${time}`))).toBe('2027-04-07');
  });

  it('accepts a Date', () => {
    expect(toCalendarDate(new Date(2027, 11, 31, 23))).toBe('2027-12-31');
  });
});

describe('addCalendarDays', () => {
  it.each(DATE_SPANS)('moves %s by %i days to %s', (startDate, dayCount, expected) => {
    expect(addCalendarDays(startDate, dayCount)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it.each(DATE_SPANS)('counts from %s %i days to %s', (startDate, expected, endDate) => {
    expect(countDaysBetween(startDate, endDate)).toBe(expected);
  });
});

describe('toLocalDateTime', () => {
  it.each(['2027-03-14', '2027-03-28'])('returns the local hour on %s', (date) => {
    expect(toLocalDateTime(date, 9)).toEqual(new Date(`${date}T09:00`));
  });
});
