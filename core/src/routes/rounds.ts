import { z } from 'zod';
import { day, id, pageOf, paging, reason } from '../fields';
import { overseers, patrollers } from '../roles';
import { nothing, type RouteTable } from '../route';

const round = z.object({
  id,
  routeId: id,
  routeName: z.string(),
  postName: z.string(),
  day,
  dueAt: z.string(),
  lateAt: z.string(),
  closesAt: z.string(),
  runId: id.nullable(),
  startedAt: z.string().nullable(),
  memberName: z.string().nullable(),
  excusedAt: z.string().nullable(),
  excuserName: z.string().nullable(),
  excuseReason: z.string().nullable(),
  isSelfExcused: z.boolean(),
});
export type Round = z.infer<typeof round>;

export const roundRoutes = {
  listMine: {
    summary: 'List the rounds of my current and coming shifts',
    method: 'GET',
    path: '/me/rounds',
    audience: patrollers,
    input: nothing,
    output: z.array(round),
    reads: ['rounds', 'routes', 'shifts'],
  },
  list: {
    summary: "List a day's planned rounds",
    method: 'GET',
    path: '/rounds',
    audience: overseers,
    input: z.object({ ...paging, day, postId: id.optional() }),
    output: pageOf(round),
    reads: ['rounds', 'routes'],
  },
  get: {
    summary: 'Read one round with the guards on shift',
    method: 'GET',
    path: '/rounds/:roundId',
    audience: overseers,
    input: z.object({ roundId: id }),
    output: round.extend({ guards: z.array(z.object({ id, name: z.string() })) }),
    reads: ['rounds', 'routes', 'shifts'],
  },
  excuse: {
    summary: 'Excuse a late or missed round, which leaves it out of completion and evaluations',
    method: 'POST',
    path: '/rounds/:roundId/excuse',
    audience: overseers,
    input: z.object({ roundId: id, reason }),
    output: nothing,
    changes: ['rounds', 'runs'],
  },
} as const satisfies RouteTable;
