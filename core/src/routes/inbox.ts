import { z } from 'zod';
import { id, pageOf, paging, phrase, text } from '../fields';
import { roles } from '../roles';
import { nothing, type RouteTable } from '../route';

const notice = z.object({
  id,
  ...phrase,
  /** The screen of its record. The first part names the Home tile that counts it. */
  link: z.string(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type Notice = z.infer<typeof notice>;

export const inboxRoutes = {
  list: {
    summary: 'List my notifications',
    method: 'GET',
    path: '/notices',
    audience: roles,
    input: z.object(paging),
    output: pageOf(notice),
    reads: ['inbox'],
  },
  unread: {
    summary: 'Count my unread notifications by the first part of their link',
    method: 'GET',
    path: '/notices/unread',
    audience: roles,
    input: nothing,
    output: z.record(z.string(), z.number()),
    reads: ['inbox'],
  },
  markRead: {
    summary: 'Mark my notifications about one record, or all of them, as read',
    method: 'POST',
    path: '/notices/read',
    audience: roles,
    input: z.object({ link: text(200).optional() }),
    output: nothing,
  },
} as const satisfies RouteTable;
