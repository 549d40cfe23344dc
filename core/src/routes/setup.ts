import { z } from 'zod';
import { admins } from '../roles';
import { nothing, type RouteTable } from '../route';

export const setupRoutes = {
  getStatus: {
    summary: 'Tell which set-up steps the company has completed',
    method: 'GET',
    path: '/company/setup',
    audience: admins,
    input: nothing,
    output: z.object({
      hasPost: z.boolean(),
      hasStaff: z.boolean(),
      hasOpenInvite: z.boolean(),
      hasShift: z.boolean(),
      hasRoute: z.boolean(),
    }),
    reads: ['posts', 'members', 'invites', 'shifts', 'routes'],
  },
} as const satisfies RouteTable;
