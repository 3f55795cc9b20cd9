import { appendUnit, formatCount } from '../utils/formatter';
import { addCalendarDays, countDaysBetween } from './calendar';
import { MAX_SUPPLY_DAYS } from './forecast';
import { fitLine } from './leastSquares';
import { describeVerdict } from './verdictText';

const ASSUMED_RATE_REASONS = {
  tooFewReadings: 'It takes readings on two different days to measure your use',
  levelUnchanged: 'The level did not fall between your readings',
  levelRose: 'The level rose between your readings',
};

const CONFIDENCE_ROWS = {
  rough: { value: 'Rough', formula: '2 or 3 readings' },
  fair: { value: 'Fair', formula: '4 or more readings' },
  good: { value: 'Good', formula: '5 or more readings over 14 days or more' },
};

function formatLevel(value, { delivery, formatter }) {
  return appendUnit(formatter.formatPreciseNumber(value), delivery.unitLabel);
}

function listInputRows(inputs) {
  const { delivery, forecast, bufferDays, formatter } = inputs;
  const { lastReading, readingCount, confirmedEstimateCount } = forecast;
  const lastLevel = formatLevel(lastReading.remaining, inputs);
  return [
    { label: 'Last reading', value: `${lastLevel} on ${formatter.formatDate(lastReading.date)}` },
    { label: 'Next box arrives', value: formatter.formatDate(delivery.nextArrivalDate) },
    { label: 'Safety buffer', value: formatCount(bufferDays, 'day') },
    { label: 'Readings since the last refill', value: formatter.formatNumber(readingCount) },
    {
      label: 'Of those, confirmed estimates',
      value: formatter.formatNumber(confirmedEstimateCount),
    },
  ];
}

function listFittedRateRows(inputs) {
  const { forecast, formatter } = inputs;
  const { formatDate, formatPreciseNumber } = formatter;
  const { meanDay, meanRemaining, sumOfProducts, sumOfSquares } = fitLine(forecast.fitPoints);
  const numerator = formatPreciseNumber(-sumOfProducts);
  const denominator = formatPreciseNumber(sumOfSquares);
  return [
    ...forecast.fitPoints.map(({ day, remaining }) => ({
      label: `Day ${day} (${formatDate(addCalendarDays(forecast.fitStartDate, day))})`,
      value: formatLevel(remaining, inputs),
    })),
    { label: 'Average day', value: formatPreciseNumber(meanDay) },
    { label: 'Average level', value: formatLevel(meanRemaining, inputs) },
    {
      label: 'Sum of products',
      value: numerator,
      formula: '(day − average day) × (average level − level), added up',
    },
    { label: 'Sum of squares', value: denominator, formula: '(day − average day)², added up' },
    {
      label: 'Daily use',
      value: `${formatLevel(forecast.dailyRate, inputs)} a day`,
      formula: `${numerator} ÷ ${denominator}, the line that best fits your readings`,
    },
    { label: 'Confidence', ...CONFIDENCE_ROWS[forecast.confidence] },
  ];
}

function listAssumedRateRows(inputs) {
  const { delivery, forecast } = inputs;
  const interval = formatCount(delivery.intervalDays, 'day');
  return [
    {
      label: 'Daily use',
      value: `${formatLevel(forecast.dailyRate, inputs)} a day`,
      formula:
        forecast.rateSource === 'assumedDailyUse'
          ? 'As saved for this delivery'
          : `${formatLevel(delivery.packageQty, inputs)} in a box ÷ ${interval} between boxes`,
    },
    {
      label: 'Confidence',
      value: 'Assumed',
      formula: ASSUMED_RATE_REASONS[forecast.assumedRateReason],
    },
  ];
}

function describeVerdictRule({ status, slackDays }, bufferDays) {
  const slack = `${formatCount(slackDays, 'day')} to spare`;
  const buffer = `safety buffer of ${formatCount(bufferDays, 'day')}`;
  if (status === 'early') return `${slack} − ${buffer}`;
  if (status === 'ok') return `${slack}, within the ${buffer}`;
  return status === 'tight' ? 'Exactly 0 days to spare' : 'Fewer than 0 days to spare';
}

function listResultRows(inputs) {
  const { delivery, forecast, bufferDays, today, formatter } = inputs;
  const { formatDate, formatPreciseNumber } = formatter;
  const { lastReading, supplyDays, runOutDate } = forecast;
  const lastLevel = formatPreciseNumber(lastReading.remaining);
  const rate = formatPreciseNumber(forecast.dailyRate);
  const elapsedDays = Math.max(0, countDaysBetween(lastReading.date, today));
  const rounding = supplyDays === MAX_SUPPLY_DAYS ? 'limited to 10 years' : 'rounded down';
  return [
    {
      label: 'Estimated level today',
      value: formatLevel(forecast.estimatedRemaining, inputs),
      formula: `${lastLevel} − ${rate} × ${formatCount(elapsedDays, 'day')}, never below 0`,
    },
    {
      label: 'Days of supply',
      value: formatCount(supplyDays, 'day'),
      formula: `${lastLevel} ÷ ${rate}, ${rounding}`,
    },
    {
      label: 'Runs out',
      value: formatDate(runOutDate),
      formula: `${formatDate(lastReading.date)} + ${formatCount(supplyDays, 'day')}`,
    },
    {
      label: 'Days to spare',
      value: formatter.formatNumber(forecast.slackDays),
      formula: `${formatDate(runOutDate)} − ${formatDate(delivery.nextArrivalDate)}`,
    },
    {
      label: 'Verdict',
      value: describeVerdict(forecast),
      formula: describeVerdictRule(forecast, bufferDays),
    },
  ];
}

/** Returns the sections of "Show working": `[{ title, rows: [{ label, value, formula? }] }]`. */
export function listCalculationSteps({ delivery, forecast, bufferDays, today, formatter }) {
  const inputs = { delivery, forecast, bufferDays, today, formatter };
  const listRateRows = forecast.rateSource === 'fitted' ? listFittedRateRows : listAssumedRateRows;
  return [
    { title: 'Inputs', rows: listInputRows(inputs) },
    { title: 'Usage rate', rows: listRateRows(inputs) },
    { title: 'Result', rows: listResultRows(inputs) },
  ];
}
