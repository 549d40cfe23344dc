import { z } from 'zod';
import { because, created, day, id, instant, pageOf, paging } from '../fields';
import { overseers } from '../roles';
import { nothing, type RouteTable } from '../route';
import { between, HOUR } from '../time';

// A round-the-clock shift has 25 hours on the night when clocks go back.
export const LONGEST_SHIFT_MS = 25 * HOUR;

export const shift = z.object({
  id,
  postId: id,
  postName: z.string(),
  memberId: id,
  memberName: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  /** Its member has approved leave or no longer works shifts, and nobody has taken it over. */
  isUncovered: z.boolean(),
});
export type Shift = z.infer<typeof shift>;

export const shiftRoutes = {
  list: {
    summary: 'List the shifts that start on a day',
    method: 'GET',
    path: '/shifts',
    audience: overseers,
    input: z.object({ ...paging, day }),
    output: pageOf(shift),
    reads: ['shifts', 'posts'],
  },
  create: {
    summary: 'Plan a shift',
    method: 'POST',
    path: '/shifts',
    audience: overseers,
    input: z
      .object({ postId: id, memberId: id, startsAt: instant, endsAt: instant })
      .refine((s) => s.endsAt > s.startsAt, because('field.endBeforeStart', 'endsAt'))
      .refine(
        (s) => between(s.startsAt, s.endsAt) <= LONGEST_SHIFT_MS,
        because('shifts.tooLong', 'endsAt'),
      ),
    output: created,
    changes: ['shifts'],
  },
  cover: {
    summary: 'Assign an uncovered shift to another member',
    method: 'PUT',
    path: '/shifts/:shiftId/member',
    audience: overseers,
    input: z.object({ shiftId: id, memberId: id }),
    output: nothing,
    changes: ['shifts'],
  },
  cancel: {
    summary: 'Cancel a shift',
    method: 'DELETE',
    path: '/shifts/:shiftId',
    audience: overseers,
    input: z.object({ shiftId: id }),
    output: nothing,
    changes: ['shifts'],
  },
} as const satisfies RouteTable;
