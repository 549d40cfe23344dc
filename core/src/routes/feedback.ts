import { z } from 'zod';
import { created, id, pageOf, paging, reason, text } from '../fields';
import { overseers, roles } from '../roles';
import { nothing, type RouteTable } from '../route';

export const feedbackKinds = ['praise', 'complaint'] as const;

export const feedbackDetails = z.object({ kind: z.enum(feedbackKinds), text: text(2000) });
export type FeedbackDetails = z.infer<typeof feedbackDetails>;

const feedback = z.object({
  id,
  kind: z.enum(feedbackKinds),
  text: z.string(),
  state: z.enum(['pending', 'upheld', 'dismissed']),
  memberName: z.string(),
  createdAt: z.string(),
});
export type Feedback = z.infer<typeof feedback>;

export const feedbackRoutes = {
  list: {
    summary: 'List the feedback that I gave or, for a supervisor, all that is about others',
    method: 'GET',
    path: '/feedback',
    audience: roles,
    input: z.object({ ...paging, state: feedback.shape.state.optional() }),
    output: pageOf(feedback),
    reads: ['feedback'],
  },
  get: {
    summary: 'Read one piece of feedback',
    method: 'GET',
    path: '/feedback/:feedbackId',
    audience: roles,
    input: z.object({ feedbackId: id }),
    output: feedback.extend({
      authorName: z.string().nullable(),
      reviewerName: z.string(),
      summary: z.string(),
      isSelfReviewed: z.boolean(),
      canDecide: z.boolean(),
    }),
    reads: ['feedback'],
  },
  create: {
    summary: 'Praise a guard or complain about one',
    method: 'POST',
    path: '/feedback',
    audience: roles,
    input: feedbackDetails.extend({ memberId: id }),
    output: created,
    changes: ['feedback'],
  },
  decide: {
    summary: 'Uphold or dismiss feedback. The guard sees only the summary of upheld feedback',
    method: 'POST',
    path: '/feedback/:feedbackId/decision',
    audience: overseers,
    input: z.object({ feedbackId: id, decision: z.enum(['upheld', 'dismissed']), summary: reason }),
    output: nothing,
    changes: ['feedback'],
  },
} as const satisfies RouteTable;
