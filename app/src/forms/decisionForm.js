import { z } from 'zod';
import { LIMITS } from '../constants/limits';
import { addCalendarDays, countDaysBetween } from '../domain/calendar';
import { advanceSchedule, getEarliestSkipDate } from '../domain/schedule';
import { createCountSchema } from './numberFields';

// A decision's `kind` is 'skip', 'defer' or 'advance' (moved earlier).

function getDirection(kind) {
  return kind === 'advance' ? -1 : 1;
}

export function toNewArrivalDate({ delivery, kind, dayCount }) {
  return addCalendarDays(delivery.nextArrivalDate, getDirection(kind) * dayCount);
}

export function toDayCount({ delivery, kind, newArrivalDate }) {
  return getDirection(kind) * countDaysBetween(delivery.nextArrivalDate, newArrivalDate);
}

export function getArrivalDateRange({ delivery, kind }) {
  if (kind === 'skip') return { minimumDate: getEarliestSkipDate(delivery) };
  const [minimumDate, maximumDate] = [1, LIMITS.maxDaysDeferred]
    .map((dayCount) => toNewArrivalDate({ delivery, kind, dayCount }))
    .sort();
  return { minimumDate, maximumDate };
}

export function createDecisionValues({ summary: { delivery, advice }, kind }) {
  const dayCount = {
    skip: countDaysBetween(delivery.nextArrivalDate, advanceSchedule(delivery).nextArrivalDate),
    defer: Math.min(advice.recommendedDeferralDays ?? 1, LIMITS.maxDaysDeferred),
    advance: advice.recommendedAdvanceDays ?? 1,
  }[kind];

  return {
    kind,
    dayCount: String(dayCount),
    newArrivalDate: toNewArrivalDate({ delivery, kind, dayCount }),
  };
}

export function createDayCountSchema(locale) {
  return createCountSchema(locale, LIMITS.maxDaysDeferred);
}

export function createDecisionSchema({ kind, locale }) {
  return z.object({
    newArrivalDate: z.string(),
    ...(kind !== 'skip' && { dayCount: createDayCountSchema(locale) }),
  });
}
