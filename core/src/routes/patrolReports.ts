import { z } from 'zod';
import { day, id, period } from '../fields';
import { overseers } from '../roles';
import { download, type RouteTable } from '../route';
import { languages } from '../translate';

export const patrolDimensions = ['post', 'route', 'guard', 'day'] as const;
export type PatrolDimension = (typeof patrolDimensions)[number];

/** Completion is `pointsHit / pointsDue`, and punctuality is `roundsOnTime / roundsDue`. */
const patrolCounts = z.object({
  pointsDue: z.number(),
  pointsHit: z.number(),
  roundsDue: z.number(),
  roundsOnTime: z.number(),
  roundsMissed: z.number(),
  /** Unstarted rounds that were excused. The other counts leave them out. */
  roundsExcused: z.number(),
});
export type PatrolCounts = z.infer<typeof patrolCounts>;

/** `key` is the id of a post, route or member, or a day. */
const patrolGroup = patrolCounts.extend({ key: z.string(), name: z.string() });
export type PatrolGroup = z.infer<typeof patrolGroup>;

const grouping = period.safeExtend({ groupBy: z.enum(patrolDimensions) });

export const patrolReportRoutes = {
  getStatistics: {
    summary: 'Count completion and punctuality by post, route, guard or day',
    method: 'GET',
    path: '/patrol-statistics',
    audience: overseers,
    input: grouping,
    output: z.object({ total: patrolCounts, groups: z.array(patrolGroup) }),
  },
  exportCsv: {
    summary: 'Export completion and punctuality',
    method: 'GET',
    path: '/patrol-statistics.csv',
    audience: overseers,
    input: grouping,
    output: download,
  },
  listMostMissed: {
    summary: 'List the ten most missed checkpoints',
    method: 'GET',
    path: '/patrol-statistics/missed-checkpoints',
    audience: overseers,
    input: period,
    output: z.array(
      z.object({ id, name: z.string(), routeId: id, routeName: z.string(), missCount: z.number() }),
    ),
  },
  exportClientReport: {
    summary: "Print a post's attendance, rounds, exceptions and incidents for one day",
    method: 'GET',
    path: '/posts/:postId/report.pdf',
    audience: overseers,
    input: z.object({ postId: id, day, language: z.enum(languages) }),
    output: download,
  },
} as const satisfies RouteTable;
