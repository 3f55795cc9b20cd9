import { computeAdvice, NO_ADVICE } from './advice';
import { addCalendarDays, toCalendarDate } from './calendar';
import { compareStrings } from './collections';
import { computeForecast } from './forecast';
import { getPhase, getReminderDate, isTimeToResume, isUndecidedPhase } from './phase';
import { getLeadDays, getReadOnlyDeliveryIds, isPaidTier } from './tier';

function getDecideByDate({ nextProcessDate }, advice, today) {
  // A box can only be brought forward before its new processing date.
  const processDate = advice.recommendedAdvanceDays ? advice.newProcessDate : nextProcessDate;
  // With a lead of 0 days the phase is still 'upcoming' early on the processing date.
  return today === processDate ? today : addCalendarDays(processDate, -1);
}

function isDecisionPending(phase, status) {
  if (phase === 'decisionDue' || phase === 'overdue') return true;
  return isUndecidedPhase(phase) && status !== null && status !== 'ok';
}

/** Returns all that a card shows. `status` is null when paused or when `forecast` is null. */
export function summarizeDelivery({ delivery, forecast, bufferDays, leadDays, isReadOnly, now }) {
  const today = toCalendarDate(now);
  const phase = getPhase({ delivery, leadDays, now });
  const status = forecast && phase !== 'paused' ? forecast.status : null;
  const advice = status ? computeAdvice({ delivery, forecast, bufferDays, today }) : NO_ADVICE;
  const isResumeDue = isTimeToResume({ delivery, forecast, leadDays, now });
  return {
    delivery,
    forecast,
    status,
    phase,
    leadDays,
    reminderDate: getReminderDate(delivery, leadDays),
    decideByDate: getDecideByDate(delivery, advice, today),
    advice,
    hasRunOut: forecast != null && forecast.runOutDate < today,
    isResumeDue,
    needsDecision: !isReadOnly && (isResumeDue || isDecisionPending(phase, status)),
    isReadOnly,
  };
}

/** Returns the summary of each delivery of an account. */
export function summarizeDeliveries({ user, deliveries, readingsByDeliveryId, now }) {
  const { bufferDays } = user;
  const today = toCalendarDate(now);
  const readOnlyIds = getReadOnlyDeliveryIds({ deliveries, isPaid: isPaidTier(user, now) });
  return deliveries.map((delivery) => {
    const readings = readingsByDeliveryId[delivery.id] ?? [];
    return summarizeDelivery({
      delivery,
      forecast: computeForecast({ delivery, readings, bufferDays, today }),
      bufferDays,
      leadDays: getLeadDays({ delivery, user, now }),
      isReadOnly: readOnlyIds.has(delivery.id),
      now,
    });
  });
}

/** A paused delivery has no next box, and a read-only overdue one cannot log its arrival. */
export function isInactiveSummary({ phase, isReadOnly }) {
  return phase === 'paused' || (isReadOnly && phase === 'overdue');
}

function getUrgencyRank(summary) {
  if (isInactiveSummary(summary) && !summary.needsDecision) return 2;
  return summary.status === 'early' || summary.status === 'short' ? 0 : 1;
}

/** Early and Short first, inactive last; within a group by processing date, then name. */
export function compareByUrgency(left, right) {
  return (
    getUrgencyRank(left) - getUrgencyRank(right) ||
    compareStrings(left.delivery.nextProcessDate, right.delivery.nextProcessDate) ||
    left.delivery.name.localeCompare(right.delivery.name) ||
    compareStrings(left.delivery.id, right.delivery.id)
  );
}
