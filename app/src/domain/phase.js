import { addCalendarDays, toCalendarDate, toLocalDateTime } from './calendar';
import { getIdealProcessDate } from './schedule';

export const NOTIFICATION_HOUR = 9;

export function getReminderDate(delivery, leadDays) {
  return addCalendarDays(delivery.nextProcessDate, -leadDays);
}

export function getResumeReminderDate({ delivery, forecast, leadDays }) {
  const processDate = getIdealProcessDate({ delivery, forecast, bufferDays: forecast.bufferDays });
  // An order cannot be resumed for the same day.
  return addCalendarDays(processDate, -Math.max(1, leadDays));
}

/** True from the resume reminder's time through the run-out date. */
export function isTimeToResume({ delivery, forecast, leadDays, now }) {
  if (delivery.pausedAt == null || !forecast) return false;
  if (toCalendarDate(now) > forecast.runOutDate) return false;
  const reminderDate = getResumeReminderDate({ delivery, forecast, leadDays });
  return now >= toLocalDateTime(reminderDate, NOTIFICATION_HOUR);
}

export function getPhase({ delivery, leadDays, now }) {
  const today = toCalendarDate(now);
  if (delivery.pausedAt != null) return 'paused';
  if (today > delivery.nextArrivalDate) return 'overdue';
  if (today > delivery.nextProcessDate) return 'inTransit';
  if (delivery.keptProcessDate === delivery.nextProcessDate) return 'kept';
  const reminderTime = toLocalDateTime(getReminderDate(delivery, leadDays), NOTIFICATION_HOUR);
  return now < reminderTime ? 'upcoming' : 'decisionDue';
}

/** Tells whether the order is neither placed, kept nor paused in `phase`. */
export function isUndecidedPhase(phase) {
  return phase === 'upcoming' || phase === 'decisionDue';
}
