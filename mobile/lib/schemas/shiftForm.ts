import { shiftTimes } from '@watchround/core/routes/roster';
import { z } from 'zod';

/** The server validates `weekdays` and `lastDay`, which apply only to a repeating shift. */
export const shiftForm = shiftTimes.extend({
  isRepeating: z.boolean(),
  weekdays: z.array(z.number()),
  lastDay: z.string().nullable(),
});
export type ShiftFormValues = z.infer<typeof shiftForm>;
