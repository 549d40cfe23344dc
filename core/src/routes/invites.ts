import { z } from 'zod';
import { id, pageOf, paging, text, typedCode } from '../fields';
import { admins, roles } from '../roles';
import { nothing, type RouteTable } from '../route';
import { tokens } from './auth';

const invite = z.object({ id, name: z.string(), role: z.enum(roles), expiresAt: z.string() });

export const inviteRoutes = {
  create: {
    summary: 'Make a single-use invite code. With a member, it joins that existing record',
    method: 'POST',
    path: '/invites',
    audience: admins,
    input: z.object({ name: text(80), role: z.enum(roles), memberId: id.optional() }),
    output: invite.extend({ code: z.string() }),
    changes: ['invites'],
  },
  list: {
    summary: 'List invites that can still be used',
    method: 'GET',
    path: '/invites',
    audience: admins,
    input: z.object(paging),
    output: pageOf(invite),
    reads: ['invites'],
  },
  revoke: {
    summary: 'Revoke an invite',
    method: 'DELETE',
    path: '/invites/:inviteId',
    audience: admins,
    input: z.object({ inviteId: id }),
    output: nothing,
    changes: ['invites'],
  },
  accept: {
    summary: 'Join a company with an invite code',
    method: 'POST',
    path: '/invites/accept',
    audience: 'account',
    input: z.object({ code: typedCode.min(1) }),
    output: tokens,
  },
} as const satisfies RouteTable;
