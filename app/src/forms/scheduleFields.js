import { z } from 'zod';

/** The schemas of a form's `nextProcessDate` and `nextArrivalDate`. */
export function createScheduleShape({ nextProcessDate }) {
  return {
    nextProcessDate: z.string(),
    nextArrivalDate: z
      .string()
      .refine((date) => date >= nextProcessDate, 'Choose the order date or a later day.'),
  };
}
