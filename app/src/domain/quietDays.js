import { toCalendarDate } from './calendar';
import { isInactiveSummary, summarizeDeliveries } from './deliverySummary';
import { isUndecidedPhase } from './phase';

function needsAttention({ status, phase, reminderDate }, today) {
  if (status !== null && status !== 'ok') return true;
  return isUndecidedPhase(phase) && reminderDate === today;
}

/** Returns today's check, or null when today is already checked or cannot be judged yet. */
export function checkQuietDay({ user, deliveries, readingsByDeliveryId, now }) {
  const date = toCalendarDate(now);
  if (user.lastQuietCheck != null && date <= user.lastQuietCheck) return null;

  const summaries = summarizeDeliveries({ user, deliveries, readingsByDeliveryId, now }).filter(
    (summary) => !isInactiveSummary(summary),
  );
  if (summaries.some((summary) => needsAttention(summary, date))) return { date, isQuiet: false };

  // A check is final, so it waits for the readings that a sync has yet to bring.
  const canJudge = summaries.length > 0 && summaries.every(({ forecast }) => forecast !== null);
  return canJudge ? { date, isQuiet: true } : null;
}
