import { z } from 'zod';
import { admins } from '../roles';
import { nothing, type RouteTable } from '../route';

const retentionSettings = z.object({ trackRetentionDays: z.number().int().min(7).max(3650) });

export const retentionRoutes = {
  get: {
    summary: 'Read how long tracks are kept',
    method: 'GET',
    path: '/company/retention',
    audience: admins,
    input: nothing,
    output: retentionSettings,
    reads: ['company'],
  },
  update: {
    summary: 'Set how long tracks are kept',
    method: 'PUT',
    path: '/company/retention',
    audience: admins,
    input: retentionSettings,
    output: nothing,
    changes: ['company'],
  },
} as const satisfies RouteTable;
