import { daysInWeek } from 'date-fns/constants';
import { endSentence, formatCount } from '../utils/formatter';
import { computeAdvice } from './advice';
import { countDaysBetween } from './calendar';
import { estimateRemaining } from './forecast';
import { suggestResumeDates } from './schedule';
import { describeDayCount, describeShortfall, describeVerdict } from './verdictText';

// Each function returns the `{ title, body }` of a notification that the user reads on `fireDate`.

const MAX_DIGEST_ORDERS = 3;

const STATUS_TITLES = {
  early: 'next box is early',
  ok: 'no change needed',
  tight: 'cutting it close',
  short: 'running short',
};

function describeOrder({ delivery, processDate, fireDate, formatter }) {
  const dayCount = countDaysBetween(fireDate, processDate);
  if (dayCount === 0) return `${delivery.name} is ordered today.`;
  if (dayCount === 1) return `${delivery.name} is ordered tomorrow.`;
  const formatDay = dayCount < daysInWeek ? formatter.formatWeekday : formatter.formatWeekdayDate;
  return endSentence(`${delivery.name} is ordered on ${formatDay(processDate)}`);
}

function describeShortage({ slackDays }) {
  return `It runs out ${describeDayCount(-slackDays)} before arrival.`;
}

function describeAdvance({ bufferDays, slackDays }, newProcessDate, formatter) {
  const dayCount = describeDayCount(bufferDays - slackDays);
  const orderDate = formatter.formatWeekdayDate(newProcessDate);
  return endSentence(`Bring the order date forward by ${dayCount}, to ${orderDate}`);
}

function describeRecommendation({ summary, fireDate, formatter }) {
  const { delivery, forecast } = summary;
  const { status, slackDays, bufferDays } = forecast;
  if (status === 'early') return `Push it back by ${describeDayCount(slackDays - bufferDays)}.`;
  if (status === 'ok') return 'The box arrives in time.';
  const advice = computeAdvice({ delivery, forecast, bufferDays, today: fireDate });
  const sentences = [
    status === 'tight' ? 'It runs out on the day the box arrives.' : describeShortage(forecast),
    advice.newProcessDate && describeAdvance(forecast, advice.newProcessDate, formatter),
    advice.shortfallQuantity && describeShortfall({ delivery, advice }, formatter),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describeReminderWithoutVerdict({ summary, processDate, fireDate, formatter }) {
  const { delivery } = summary;
  const order = describeOrder({ delivery, processDate, fireDate, formatter });
  return {
    title: `${delivery.name}: time to decide`,
    body: `${order} Check whether you need this box.`,
  };
}

export function describeReminder({ summary, fireDate, formatter }) {
  const { delivery, status } = summary;
  const processDate = delivery.nextProcessDate;
  if (!status) return describeReminderWithoutVerdict({ summary, processDate, fireDate, formatter });
  const order = describeOrder({ delivery, processDate, fireDate, formatter });
  return {
    title: `${delivery.name}: ${STATUS_TITLES[status]}`,
    body: `${order} ${describeRecommendation({ summary, fireDate, formatter })}`,
  };
}

export function describeShortageWarning({ summary, processDate, formatter }) {
  const { delivery, forecast } = summary;
  return {
    title: `${delivery.name}: ${STATUS_TITLES.short}`,
    body: `${describeShortage(forecast)} ${describeAdvance(forecast, processDate, formatter)}`,
  };
}

export function describeReadingReminder({ summary, fireDate, formatter }) {
  const { delivery, forecast } = summary;
  const level = formatter.formatQuantity(estimateRemaining(forecast, fireDate), delivery.unitLabel);
  return {
    title: `${delivery.name}: how much is left?`,
    body: `The estimate is ${level}. Record the level to keep it accurate.`,
  };
}

export function describeResumeReminder({ summary, fireDate, formatter }) {
  const { delivery, forecast } = summary;
  const { bufferDays } = forecast;
  const suggestedDates = suggestResumeDates({ delivery, forecast, bufferDays, today: fireDate });
  const runOutDate = formatter.formatWeekdayDate(forecast.runOutDate);
  const orderDate = formatter.formatWeekdayDate(suggestedDates.nextProcessDate);
  return {
    title: `${delivery.name}: time to resume`,
    body: [`Your supply runs out on ${runOutDate}`, `Resume with the order date ${orderDate}`]
      .map(endSentence)
      .join(' '),
  };
}

function describeDigestOrder({ summary, processDate }, formatter) {
  const { delivery, forecast, phase } = summary;
  const order = `${delivery.name} on ${formatter.formatWeekdayDate(processDate)}`;
  if (processDate !== delivery.nextProcessDate || !forecast) return endSentence(order);
  if (phase === 'kept') return `${order}: keeping this box.`;
  return `${order}: ${describeVerdict(forecast).toLowerCase()}.`;
}

/** `orders` is the week's `[{ summary, processDate }]`, soonest first. */
export function describeDigest({ orders, formatter }) {
  if (orders.length === 0) {
    return { title: 'No orders this week', body: 'There is nothing to decide.' };
  }
  const sentences = orders
    .slice(0, MAX_DIGEST_ORDERS)
    .map((order) => describeDigestOrder(order, formatter));
  const omittedCount = orders.length - sentences.length;
  if (omittedCount > 0) sentences.push(`And ${omittedCount} more.`);
  return { title: `${formatCount(orders.length, 'order')} this week`, body: sentences.join(' ') };
}
