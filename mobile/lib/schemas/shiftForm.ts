import { day, id, timeOfDay } from '@watchround/core/fields';
import { instantAt, plusDays } from '@watchround/core/time';
import { z } from 'zod';

export const shiftForm = z.object({
  postId: id,
  memberId: id,
  day,
  startsAt: timeOfDay,
  endsAt: timeOfDay,
});

/** An end time at or before the start time falls on the next day. */
export function toShiftInput(
  { day: startDay, startsAt, endsAt, ...ids }: z.output<typeof shiftForm>,
  timeZone: string,
) {
  const endDay = endsAt > startsAt ? startDay : plusDays(startDay, 1);
  return {
    ...ids,
    startsAt: instantAt(startDay, startsAt, timeZone),
    endsAt: instantAt(endDay, endsAt, timeZone),
  };
}
