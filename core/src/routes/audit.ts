import { z } from 'zod';
import { id, pageOf, paging, phrase } from '../fields';
import { admins } from '../roles';
import type { RouteTable } from '../route';

export const auditRoutes = {
  list: {
    summary: 'List who changed access, faces and settings, and who exported what',
    method: 'GET',
    path: '/audit',
    audience: admins,
    input: z.object(paging),
    output: pageOf(z.object({ id, ...phrase, actorName: z.string(), at: z.string() })),
    reads: ['audit'],
  },
} as const satisfies RouteTable;
