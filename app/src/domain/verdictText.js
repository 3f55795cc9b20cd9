import { endSentence, formatCount, inflectUnit } from '../utils/formatter';
import { countDaysBetween } from './calendar';
import { roundUpToStep } from './levelScale';
import { MIN_LEARNED_SPAN_DAYS } from './restock';
import { getInterval } from './schedule';

const DAYS_PER_YEAR = 365;

const PHASE_LABELS = {
  decisionDue: 'Decide now',
  kept: 'Keeping this box',
  inTransit: 'On its way',
  overdue: 'Did it arrive?',
  paused: 'Paused',
};

export function describeDayCount(dayCount) {
  return dayCount > DAYS_PER_YEAR ? 'more than a year' : formatCount(dayCount, 'day');
}

export function describeVerdict({ status, slackDays, bufferDays }) {
  if (status === 'early') return `Push back by ${describeDayCount(slackDays - bufferDays)}`;
  if (status === 'short') return `Runs out ${describeDayCount(-slackDays)} before arrival`;
  return status === 'tight' ? 'Cutting it close' : 'No change needed';
}

/** Returns the headline of a box whose verdict can no longer be acted on, else null. */
export function describeSettledBox({ delivery, phase, status }, today) {
  const dayCount = countDaysBetween(today, delivery.nextArrivalDate);
  if (phase === 'overdue') return `Due ${describeDayCount(-dayCount)} ago`;
  if (status !== 'early' || !['inTransit', 'kept'].includes(phase)) return null;
  return dayCount === 0 ? 'Due today' : `Due in ${describeDayCount(dayCount)}`;
}

export function describeSlack(slackDays) {
  if (slackDays === 0) return 'No days to spare';
  const text = `${describeDayCount(Math.abs(slackDays))} ${slackDays > 0 ? 'to spare' : 'short'}`;
  return text[0].toUpperCase() + text.slice(1);
}

export function describeShortfall({ delivery, advice }, { formatQuantity }) {
  const quantity = roundUpToStep(advice.shortfallQuantity, delivery.packageQty);
  return `Buy ${formatQuantity(quantity, delivery.unitLabel)} to cover the gap.`;
}

function describePause({ forecast, hasRunOut }, { formatWeekdayDate }) {
  const runOutDate = formatWeekdayDate(forecast.runOutDate);
  return [endSentence(`Your supply ${hasRunOut ? 'ran' : 'runs'} out on ${runOutDate}`)];
}

function describeShortFit({ rateSource, fitSpanDays }) {
  if (rateSource !== 'fitted' || fitSpanDays >= MIN_LEARNED_SPAN_DAYS) return [];
  return [`This rests on only ${formatCount(fitSpanDays, 'day')} of readings.`];
}

function describeNewDates(advice, { formatWeekdayDate }) {
  const { recommendedAdvanceDays, newProcessDate, newArrivalDate, canSkip } = advice;
  return [
    recommendedAdvanceDays && `Bring it forward by ${describeDayCount(recommendedAdvanceDays)}.`,
    endSentence(`Change the order date to ${formatWeekdayDate(newProcessDate)}`),
    endSentence(`The box then arrives on ${formatWeekdayDate(newArrivalDate)}`),
    canSkip && 'You could skip this box instead.',
  ].filter(Boolean);
}

/** Returns the sentences that follow the verdict; none when there is nothing to do. */
export function describeAdvice(summary, formatter) {
  const { forecast, status, phase, advice, isReadOnly } = summary;
  if (!forecast) return isReadOnly ? [] : ['Record the level to see when it runs out.'];
  if (phase === 'paused') return describePause(summary, formatter);
  const caveats = describeShortFit(forecast);
  if (advice.shortfallQuantity) return [describeShortfall(summary, formatter), ...caveats];
  if (phase === 'kept' && status !== 'short') return [];
  if (advice.newProcessDate) return [...describeNewDates(advice, formatter), ...caveats];
  return phase === 'inTransit' && status === 'early' ? ['This box is already ordered.'] : [];
}

export function describePhase({ phase, decideByDate, isResumeDue }, { formatWeekdayDate }) {
  if (isResumeDue) return 'Time to resume';
  return PHASE_LABELS[phase] ?? `Decide by ${formatWeekdayDate(decideByDate)}`;
}

export function describeInterval(delivery) {
  const { count, unit } = getInterval(delivery);
  return count === 1 ? `every ${inflectUnit('1', unit)}` : `every ${count} ${unit}`;
}
