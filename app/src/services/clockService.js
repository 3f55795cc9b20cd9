import { addCalendarDays, toCalendarDate, toLocalDateTime } from '../domain/calendar';
import { NOTIFICATION_HOUR } from '../domain/phase';

/** Returns the first instant after the store's time at which a selector's result can change. */
function getNextBoundary({ now, records }) {
  const today = toCalendarDate(now);
  const expiresAt = records.user?.entitlementExpiresAt;
  const boundaries = [
    toLocalDateTime(today, NOTIFICATION_HOUR),
    toLocalDateTime(addCalendarDays(today, 1), 0),
    ...(expiresAt ? [new Date(expiresAt)] : []),
  ];
  return Math.min(...boundaries.filter((boundary) => boundary > now));
}

/** Advances the store's time only when it matters, so that selectors stay memoised in between. */
export function createClockService({ device, store }) {
  let timerId;

  const advanceTime = () => store.setState({ now: device.clock.now() });

  return {
    advanceTime,

    scheduleAdvance() {
      clearTimeout(timerId);
      const delayMs = getNextBoundary(store.getState()) - device.clock.now();
      timerId = setTimeout(advanceTime, Math.max(0, delayMs));
    },

    stop: () => clearTimeout(timerId),
  };
}
