import { z } from 'zod';
import { id, phrase } from '../fields';
import { roles } from '../roles';
import { nothing, type RouteTable } from '../route';

/** Each source lists at most this many items, oldest first. */
export const MAX_WAITING_PER_SOURCE = 100;

const waitingItem = z.object({
  id,
  ...phrase,
  link: z.string(),
  /** The deadline if `hasDeadline`, and otherwise the time since which the item has waited. */
  at: z.string(),
  hasDeadline: z.boolean(),
});
export type WaitingItem = z.infer<typeof waitingItem>;

export const waitingRoutes = {
  list: {
    summary: 'List everything that waits for me, oldest first',
    method: 'GET',
    path: '/me/waiting',
    audience: roles,
    input: nothing,
    output: z.array(waitingItem),
    reads: [
      'approvals',
      'contracts',
      'credit',
      'evaluations',
      'feedback',
      'inspections',
      'issues',
      'meetings',
      'members',
      'tasks',
    ],
  },
} as const satisfies RouteTable;
