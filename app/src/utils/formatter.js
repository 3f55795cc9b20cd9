import pluralize from 'pluralize';

const MIN_TWO_DECIMAL_VALUE = 0.1;

// The default rules give "cooky" and "lense".
pluralize.addSingularRule(/(cookie|brownie|smoothie|veggie|quiche)s$/i, '$1');
pluralize.addSingularRule(/(lens)(es)?$/i, '$1');

/** Returns '1 day' or '2 days'. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Adds a full stop, unless `text` ends in an abbreviation such as the German date '28. Apr.'. */
export function endSentence(text) {
  return text.endsWith('.') ? text : `${text}.`;
}

/** Returns 'tablet' for '1' and 'tablets' for '2', given the unit 'tablets'. */
export function inflectUnit(numberText, unitLabel) {
  return numberText === '1' && /..s$/.test(unitLabel) ? pluralize.singular(unitLabel) : unitLabel;
}

export function appendUnit(numberText, unitLabel) {
  return `${numberText} ${inflectUnit(numberText, unitLabel)}`;
}

/** Returns the display functions for a locale. A date in the year of `today` omits its year. */
export function createFormatter({ languageTag, today }) {
  // Constructing an Intl object costs far more than formatting with one.
  const intlFormats = new Map();

  function formatValue(IntlFormat, value, options) {
    const key = JSON.stringify(options);
    if (!intlFormats.has(key)) intlFormats.set(key, new IntlFormat(languageTag, options));
    return intlFormats.get(key).format(value);
  }

  // A cached format keeps its time zone when the device's changes, so both sides use a fixed one.
  function formatCalendarDate(date, options) {
    const dateTime = new Date(`${date}T12:00:00Z`);
    return formatValue(Intl.DateTimeFormat, dateTime, { ...options, timeZone: 'UTC' });
  }

  function formatTime(instant) {
    const localTime = new Date(instant);
    const dateTime = new Date(Date.UTC(2000, 0, 1, localTime.getHours(), localTime.getMinutes()));
    return formatValue(Intl.DateTimeFormat, dateTime, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone: 'UTC',
    });
  }

  function getDayOptions(date) {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return { month: 'short', day: 'numeric', ...(!isCurrentYear && { year: 'numeric' }) };
  }

  function formatNumber(value) {
    const isSmall = value > 0 && value < MIN_TWO_DECIMAL_VALUE;
    const options = isSmall ? { maximumSignificantDigits: 2 } : { maximumFractionDigits: 2 };
    return formatValue(Intl.NumberFormat, value, options);
  }

  return {
    formatDate: (date) => formatCalendarDate(date, getDayOptions(date)),
    formatWeekdayDate: (date) =>
      formatCalendarDate(date, { weekday: 'short', ...getDayOptions(date) }),
    formatWeekday: (date) => formatCalendarDate(date, { weekday: 'long' }),
    formatMonth: (month) => formatCalendarDate(`${month}-01`, { month: 'long', year: 'numeric' }),
    formatTime,
    formatNumber,
    formatPreciseNumber: (value) =>
      formatValue(Intl.NumberFormat, value, { maximumSignificantDigits: 8 }),
    formatQuantity: (value, unitLabel) => appendUnit(formatNumber(value), unitLabel),
    formatMoney: (amount, currency) =>
      formatValue(Intl.NumberFormat, amount, { style: 'currency', currency }),
  };
}
