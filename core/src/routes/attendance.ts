import { z } from 'zod';
import { day, id, instant, optionalText, pageOf, paging, position, queryFlag } from '../fields';
import { historyEntry } from '../history';
import { fieldStaff, overseers } from '../roles';
import { download, nothing, type RouteTable } from '../route';
import { attendanceFlags, reviewDecisions } from '../rules/attendance';
import { faceVerdicts } from '../rules/face';
import { attachment } from './media';
import { post } from './posts';
import { shift } from './shifts';

const type = z.enum(['in', 'out']);
const correction = z.object({ approvalId: id, at: z.string() });

const attendance = z.object({
  id,
  type,
  at: z.string(),
  memberId: id,
  memberName: z.string(),
  shiftId: id.nullable(),
  postName: z.string().nullable(),
  distanceM: z.number().nullable(),
  /** Null while the selfie waits for its check. */
  valid: z.boolean().nullable(),
  flags: z.array(z.enum(attendanceFlags)),
  /** A supervisor's latest decision on the flags, which also sets `valid`. */
  review: z.enum(reviewDecisions).nullable(),
  source: z.enum(['app', 'card']),
  /** On a clock-out: the time since its clock-in. */
  workedMs: z.number().nullable(),
  /** The latest approved correction. `at` above stays as it was recorded. */
  correction: correction.nullable(),
  /** With the flag `no_clock_out`: the latest approved correction that supplies the clock-out. */
  clockOutCorrection: correction.nullable(),
});
export type Attendance = z.infer<typeof attendance>;

/** `flagged` selects the records with a flag that nobody has reviewed. */
const filter = { day, flagged: queryFlag.default(false) };

export const attendanceRoutes = {
  clock: {
    summary: 'Clock in or out. Sending the same id again changes nothing',
    method: 'POST',
    path: '/attendance',
    audience: fieldStaff,
    input: z.object({ id, type, at: instant, position, selfieId: id.nullable() }),
    output: nothing,
    changes: ['attendance'],
  },
  mine: {
    summary: "Read my coming week's shifts and my latest records",
    method: 'GET',
    path: '/me/duty',
    audience: fieldStaff,
    input: nothing,
    output: z.object({ shifts: z.array(shift), records: z.array(attendance) }),
    reads: ['attendance', 'shifts', 'posts'],
  },
  list: {
    summary: "List a day's attendance. A night shift belongs to the day it starts",
    method: 'GET',
    path: '/attendance',
    audience: overseers,
    input: z.object({ ...paging, ...filter }),
    output: pageOf(attendance),
    reads: ['attendance'],
  },
  exportCsv: {
    summary: "Export a day's attendance",
    method: 'GET',
    path: '/attendance.csv',
    audience: overseers,
    input: z.object(filter),
    output: download,
  },
  get: {
    summary: 'Read one record with its evidence',
    method: 'GET',
    path: '/attendance/:attendanceId',
    audience: fieldStaff,
    input: z.object({ attendanceId: id }),
    output: attendance.extend({
      position: position.nullable(),
      post: post.nullable(),
      face: z.enum(faceVerdicts).nullable(),
      selfie: attachment.nullable(),
      deviceAt: z.string(),
      receivedAt: z.string(),
      canReview: z.boolean(),
      history: z.array(historyEntry),
    }),
    reads: ['attendance', 'media'],
  },
  review: {
    summary: 'Accept or reject a flagged record, or vouch for a member who declines face checks',
    method: 'POST',
    path: '/attendance/:attendanceId/review',
    audience: overseers,
    input: z.object({
      attendanceId: id,
      decision: z.enum(reviewDecisions),
      reason: optionalText(1000),
    }),
    output: nothing,
    changes: ['attendance'],
  },
} as const satisfies RouteTable;
