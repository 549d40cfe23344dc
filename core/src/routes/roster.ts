import { z } from 'zod';
import { because, day, id, pageOf, paging, period, phrase, timeOfDay } from '../fields';
import { overseers } from '../roles';
import { download, type RouteTable } from '../route';
import { between, DAY } from '../time';
import { shift } from './shifts';

const MAX_SERIES_DAYS = 92;

const rosterShift = shift.extend({
  /** It is uncovered because its member has left the company. */
  isVacated: z.boolean(),
  arrival: z.enum(['planned', 'on_time', 'late', 'absent']),
  arrivedAt: z.string().nullable(),
});
export type RosterShift = z.infer<typeof rosterShift>;

const roster = z.object({
  shifts: z.array(rosterShift.extend({ hasExpiredLicence: z.boolean() })),
  /** The approved leave of those who work at the post in this week or the one before. */
  leave: z.array(
    z.object({ id, memberName: z.string(), startsAt: z.string(), endsAt: z.string() }),
  ),
});
export type Roster = z.infer<typeof roster>;

const copyResult = z.object({
  shiftCount: z.number(),
  /** The shifts that were not copied, each with the reason. */
  skipped: z.array(z.object({ ...phrase, startsAt: z.string() })),
});
export type CopyResult = z.infer<typeof copyResult>;

/** `day` is any day of the week, which runs from Monday. */
const weekKey = z.object({ postId: id, day });

export const shiftTimes = z.object({
  postId: id,
  memberId: id,
  day,
  startTime: timeOfDay,
  endTime: timeOfDay,
});

export const rosterRoutes = {
  getWeek: {
    summary: "Read a post's roster for a week",
    method: 'GET',
    path: '/posts/:postId/roster',
    audience: overseers,
    input: weekKey,
    output: roster,
    reads: ['shifts', 'attendance', 'members'],
  },
  copyLastWeek: {
    summary: "Copy a post's shifts from the week before. Past times and conflicts are skipped",
    method: 'POST',
    path: '/posts/:postId/roster/copies',
    audience: overseers,
    input: weekKey,
    output: copyResult,
    changes: ['shifts'],
  },
  createSeries: {
    summary: 'Plan a repeating shift. One conflict refuses the whole series',
    method: 'POST',
    path: '/shift-series',
    audience: overseers,
    input: shiftTimes
      .extend({ lastDay: day, weekdays: z.array(z.number().int().min(0).max(6)).min(1).max(7) })
      .refine((series) => series.lastDay >= series.day, because('field.endBeforeStart', 'lastDay'))
      .refine(
        (series) => between(series.day, series.lastDay) <= MAX_SERIES_DAYS * DAY,
        because('roster.seriesTooLong', 'lastDay'),
      ),
    output: z.object({ shiftCount: z.number() }),
    changes: ['shifts'],
  },
  listLateAndAbsent: {
    summary: "List a day's shifts whose member came late or has not come",
    method: 'GET',
    path: '/late-and-absent-shifts',
    audience: overseers,
    input: z.object({ ...paging, day }),
    output: pageOf(rosterShift),
    reads: ['shifts', 'attendance'],
  },
  listUncovered: {
    summary: 'List the uncovered shifts that have not ended',
    method: 'GET',
    path: '/uncovered-shifts',
    audience: overseers,
    input: z.object(paging),
    output: pageOf(rosterShift),
    reads: ['shifts'],
  },
  exportHours: {
    summary: "Export each member's hours for a period",
    method: 'GET',
    path: '/hours.csv',
    audience: overseers,
    input: period,
    output: download,
  },
} as const satisfies RouteTable;
