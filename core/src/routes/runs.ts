import { z } from 'zod';
import { id, instant, pageOf, paging, place, position, text } from '../fields';
import { patrollers } from '../roles';
import { nothing, type RouteTable } from '../route';
import { scanOutcomes } from '../rules/checkpoint';
import { trackPoint } from './tracks';

export const MAX_CODE_LENGTH = 200;

const run = z.object({
  id,
  routeName: z.string(),
  memberId: id,
  memberName: z.string(),
  state: z.enum(['running', 'done']),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  pointCount: z.number(),
  hitCount: z.number(),
});
export type Run = z.infer<typeof run>;

const runPoint = place.extend({ id, name: z.string(), hitAt: z.string().nullable() });
export type RunPoint = z.infer<typeof runPoint>;

export const runRoutes = {
  start: {
    summary: 'Start a run of one version of a route',
    method: 'POST',
    path: '/runs',
    audience: patrollers,
    input: z.object({ id, routeId: id, version: z.int32().min(1), at: instant }),
    output: nothing,
    changes: ['runs'],
  },
  scan: {
    summary: 'Record a scan. One that does not count is kept as an attempt',
    method: 'POST',
    path: '/runs/:runId/scans',
    audience: patrollers,
    input: z.object({
      id,
      runId: id,
      code: text(MAX_CODE_LENGTH),
      at: instant,
      position: position.nullable(),
    }),
    output: z.object({ outcome: z.enum(scanOutcomes), distanceM: z.number().nullable() }),
    changes: ['runs'],
  },
  end: {
    summary: 'End a run. Each missed point costs one credit point',
    method: 'POST',
    path: '/runs/:runId/end',
    audience: patrollers,
    input: z.object({ runId: id, at: instant }),
    output: nothing,
    changes: ['runs'],
  },
  list: {
    summary: "List runs: a guard's own, or everyone's for a supervisor",
    method: 'GET',
    path: '/runs',
    audience: patrollers,
    input: z.object(paging),
    output: pageOf(run),
    reads: ['runs'],
  },
  get: {
    summary: 'Read one run with its points and track',
    method: 'GET',
    path: '/runs/:runId',
    audience: patrollers,
    input: z.object({ runId: id }),
    output: run.extend({ points: z.array(runPoint), track: z.array(trackPoint) }),
    reads: ['runs'],
  },
} as const satisfies RouteTable;
