import { daysInWeek } from 'date-fns/constants';
import { nextSunday } from 'date-fns/nextSunday';
import { createFormatter } from '../utils/formatter';
import { addCalendarDays, countDaysBetween, toCalendarDate, toLocalDateTime } from './calendar';
import { compareStrings } from './collections';
import { summarizeDeliveries } from './deliverySummary';
import {
  describeDigest,
  describeReadingReminder,
  describeReminder,
  describeReminderWithoutVerdict,
  describeResumeReminder,
  describeShortageWarning,
} from './notificationText';
import { getResumeReminderDate, isUndecidedPhase, NOTIFICATION_HOUR } from './phase';
import { findProcessDateAfter, getIdealProcessDate } from './schedule';
import { isPaidTier } from './tier';

// iOS keeps 64 pending notifications.
const MAX_NOTIFICATION_COUNT = 60;
const DIGEST_WEEK_COUNT = 4;
const MIN_READING_REMINDER_GAP_DAYS = 28;

// A candidate is `{ kind, fireDate }` and the inputs of its text, which is built only if it is kept.
const TEXT_BUILDERS = {
  reminder: describeReminder,
  resumeReminder: describeResumeReminder,
  laterReminder: describeReminderWithoutVerdict,
  shortageWarning: describeShortageWarning,
  readingReminder: describeReadingReminder,
  digest: describeDigest,
};

function compareByFireDate(left, right) {
  return compareStrings(left.fireDate, right.fireDate);
}

/** Returns the last date whose notification time has passed. */
function getElapsedDate(now) {
  const today = toCalendarDate(now);
  return now < toLocalDateTime(today, NOTIFICATION_HOUR) ? addCalendarDays(today, -1) : today;
}

function createOrderCandidate(kind, summary, processDate) {
  return { kind, summary, processDate, fireDate: addCalendarDays(processDate, -summary.leadDays) };
}

/** A pause that starts after its reminder's time gets the next notification time instead. */
function listResumeReminders(summary) {
  const { delivery, forecast } = summary;
  const reminderDate = getResumeReminderDate(summary);
  const earliestDate = addCalendarDays(getElapsedDate(new Date(delivery.pausedAt)), 1);
  const fireDate = reminderDate > earliestDate ? reminderDate : earliestDate;
  return fireDate <= forecast.runOutDate ? [{ kind: 'resumeReminder', summary, fireDate }] : [];
}

function listReminders(summary) {
  const { delivery, forecast, phase } = summary;
  if (phase === 'paused' && forecast) return listResumeReminders(summary);
  if (!isUndecidedPhase(phase)) return [];
  return [createOrderCandidate('reminder', summary, delivery.nextProcessDate)];
}

function listLaterReminders(summary, today) {
  const { delivery } = summary;
  const startDate = today > delivery.nextProcessDate ? today : delivery.nextProcessDate;
  const firstDate = findProcessDateAfter(delivery, startDate);
  return [firstDate, findProcessDateAfter(delivery, firstDate)].map((processDate) =>
    createOrderCandidate('laterReminder', summary, processDate),
  );
}

function listShortageWarnings(summary) {
  const { delivery, forecast, status, phase } = summary;
  if (status !== 'short' || !isUndecidedPhase(phase)) return [];
  const processDate = getIdealProcessDate({ delivery, forecast, bufferDays: forecast.bufferDays });
  return [createOrderCandidate('shortageWarning', summary, processDate)];
}

function listReadingReminders(summary, nextCandidate) {
  if (!nextCandidate || !summary.forecast || summary.isReadOnly) return [];
  const readingDate = summary.forecast.lastReading.date;
  const gapDays = countDaysBetween(readingDate, nextCandidate.fireDate);
  if (gapDays < MIN_READING_REMINDER_GAP_DAYS) return [];
  const fireDate = addCalendarDays(readingDate, Math.floor(gapDays / 2));
  return [{ kind: 'readingReminder', summary, fireDate }];
}

/**
 * No two of a delivery's notifications share a day, since their dates are strictly ordered:
 * readingReminder, shortageWarning, reminder, each laterReminder.
 */
function listFollowUps({ summary, today, isPending }) {
  if (summary.phase === 'paused') return [];
  const shortageWarnings = listShortageWarnings(summary);
  const laterReminders = listLaterReminders(summary, today);
  const chronological = [...shortageWarnings, ...listReminders(summary), ...laterReminders];
  const readingReminders = listReadingReminders(summary, chronological.find(isPending));
  return [...readingReminders, ...shortageWarnings, ...laterReminders];
}

/** A digest covers the orders from the day after it through the next Sunday. */
function createDigestCandidate(summaries, fireDate) {
  const endDate = addCalendarDays(fireDate, daysInWeek);
  const orders = summaries
    .filter(({ phase }) => phase !== 'paused')
    .map((summary) => ({ summary, processDate: findProcessDateAfter(summary.delivery, fireDate) }))
    .filter(({ processDate }) => processDate <= endDate)
    .sort(
      (left, right) =>
        compareStrings(left.processDate, right.processDate) ||
        left.summary.delivery.name.localeCompare(right.summary.delivery.name),
    );
  return { kind: 'digest', orders, fireDate };
}

function listDigests(summaries, elapsedDate) {
  const firstSunday = toCalendarDate(nextSunday(toLocalDateTime(elapsedDate)));
  return Array.from({ length: DIGEST_WEEK_COUNT }, (_value, weekIndex) =>
    createDigestCandidate(summaries, addCalendarDays(firstSunday, weekIndex * daysInWeek)),
  );
}

function toNotification(candidate, formatter) {
  const { kind, fireDate, summary } = candidate;
  const deliveryId = summary?.delivery.id ?? null;
  return {
    id: [kind, deliveryId, fireDate].filter(Boolean).join(':'),
    fireAt: toLocalDateTime(fireDate, NOTIFICATION_HOUR),
    ...TEXT_BUILDERS[kind]({ ...candidate, formatter }),
    deliveryId,
  };
}

/** Returns the notifications that should be pending at `now`, soonest first. */
export function planNotifications({
  user,
  deliveries,
  readingsByDeliveryId,
  now,
  includeFollowUps,
  languageTag = 'en-US',
}) {
  const today = toCalendarDate(now);
  const elapsedDate = getElapsedDate(now);
  const isPending = ({ fireDate }) => fireDate > elapsedDate;
  const summaries = summarizeDeliveries({ user, deliveries, readingsByDeliveryId, now });
  const formatter = createFormatter({ languageTag, today });

  const candidatesByPriority = [
    summaries.flatMap(listReminders),
    user.digestEnabled && isPaidTier(user, now) ? listDigests(summaries, elapsedDate) : [],
    includeFollowUps
      ? summaries.flatMap((summary) => listFollowUps({ summary, today, isPending }))
      : [],
  ];
  return candidatesByPriority
    .flatMap((candidates) => candidates.filter(isPending).sort(compareByFireDate))
    .slice(0, MAX_NOTIFICATION_COUNT)
    .sort(compareByFireDate)
    .map((candidate) => toNotification(candidate, formatter));
}
