import { z } from 'zod';

/** The schemas of a form's `nextProcessDate` and `nextArrivalDate`. */
export function createScheduleShape({ nextProcessDate }) {
  return {
    nextProcessDate: z.string('Choose the date of the next order.'),
    nextArrivalDate: z
      .string('Choose the date that the box arrives.')
      .refine(
        (date) => nextProcessDate === null || date >= nextProcessDate,
        'Choose the order date or a later day.',
      ),
  };
}
