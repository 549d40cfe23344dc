import { z } from 'zod';
import { id, pageOf, paging, phrase } from '../fields';
import { roles } from '../roles';
import type { RouteTable } from '../route';

const creditEvent = z.object({
  id,
  kind: z.enum(['reward', 'penalty', 'inspection', 'complaint', 'patrol']),
  delta: z.number(),
  ...phrase,
  /** The screen of its evidence. */
  link: z.string(),
  at: z.string(),
});
export type CreditEvent = z.infer<typeof creditEvent>;

export const creditRoutes = {
  score: {
    summary: "Read a credit score: my own, or anyone's for a supervisor",
    method: 'GET',
    path: '/members/:memberId/score',
    audience: roles,
    input: z.object({ memberId: id }),
    output: z.object({ score: z.number() }),
    reads: ['credit'],
  },
  ledger: {
    summary: 'List the entries behind a credit score',
    method: 'GET',
    path: '/members/:memberId/credit',
    audience: roles,
    input: z.object({ memberId: id, ...paging }),
    output: pageOf(creditEvent),
    reads: ['credit'],
  },
} as const satisfies RouteTable;
