import { z } from 'zod';
import { id, instant, text } from '../fields';
import { fieldStaff } from '../roles';
import { nothing, type RouteTable } from '../route';

export const MAX_HANDOVER_LENGTH = 2000;

const postBriefing = z.object({
  id,
  name: z.string(),
  orders: z.string(),
  handoverNotes: z.array(
    z.object({ id, note: z.string(), authorId: id, authorName: z.string(), at: z.string() }),
  ),
});
export type PostBriefing = z.infer<typeof postBriefing>;

export const onPostRoutes = {
  getBriefing: {
    summary: 'Read the orders and latest handover notes of my posts, and when my duty ends',
    method: 'GET',
    path: '/me/briefing',
    audience: fieldStaff,
    input: nothing,
    output: z.object({
      posts: z.array(postBriefing),
      dutyEnd: z.object({ clockInId: id, at: z.string() }).nullable(),
    }),
    reads: ['attendance', 'handovers', 'posts', 'shifts'],
  },
  addHandoverNote: {
    summary: 'Attach a note for the next guard to my clock-out. A repeat changes nothing',
    method: 'POST',
    path: '/attendance/:attendanceId/handover',
    audience: fieldStaff,
    input: z.object({ attendanceId: id, note: text(MAX_HANDOVER_LENGTH) }),
    output: nothing,
    changes: ['handovers'],
  },
  confirmOvertime: {
    summary: 'Extend the duty and tracking of my clock-in past the end of its shift',
    method: 'POST',
    path: '/attendance/:attendanceId/overtime',
    audience: fieldStaff,
    input: z.object({ attendanceId: id, until: instant }),
    output: nothing,
    changes: ['attendance', 'duty'],
  },
} as const satisfies RouteTable;
