import { z } from 'zod';
import { getMonth } from '../calendar';
import { day, id, optionalText, pageOf, paging, period, reason, searching } from '../fields';
import { historyEntry } from '../history';
import { admins, overseers, roles } from '../roles';
import { download, nothing, type RouteTable } from '../route';
import { evaluationRates, MAX_RATING } from '../rules/evaluation';
import { evaluationWeights } from '../rules/scoring';

const evaluation = z.object({
  id,
  memberId: id,
  memberName: z.string(),
  postName: z.string().nullable(),
  month: day,
  total: z.number().nullable(),
  rank: z.number(),
  rates: evaluationRates,
  publishedAt: z.string().nullable(),
  reward: z.enum(['proposed', 'granted', 'declined']).nullable(),
});
export type Evaluation = z.infer<typeof evaluation>;

/** Any day of the month. */
const monthKey = z.object({ month: day.overwrite(getMonth) });
const evaluationKey = z.object({ evaluationId: id });
const evaluationFilter = period.safeExtend({ postId: id.optional() });
export type EvaluationFilter = z.infer<typeof evaluationFilter>;
const ranking = z.array(z.object({ name: z.string(), mean: z.number() }));

export const evaluationRoutes = {
  list: {
    summary: "List a month's evaluations by rank",
    method: 'GET',
    path: '/evaluations',
    audience: overseers,
    input: monthKey.extend({ ...paging, ...searching, postId: id.optional() }),
    output: pageOf(evaluation),
    reads: ['evaluations'],
  },
  getMonthStatus: {
    summary: 'Read whether a month is published',
    method: 'GET',
    path: '/evaluation-status',
    audience: overseers,
    input: monthKey,
    output: z.object({
      count: z.number(),
      proposedCount: z.number(),
      publishedAt: z.string().nullable(),
    }),
    reads: ['evaluations'],
  },
  listForMember: {
    summary: "List a member's published evaluations",
    method: 'GET',
    path: '/members/:memberId/evaluations',
    audience: roles,
    input: z.object({ memberId: id, ...paging }),
    output: pageOf(evaluation),
    reads: ['evaluations'],
  },
  get: {
    summary: 'Read one evaluation with its weights and comments',
    method: 'GET',
    path: '/evaluations/:evaluationId',
    audience: roles,
    input: evaluationKey,
    output: evaluation.extend({ weights: evaluationWeights, history: z.array(historyEntry) }),
    reads: ['evaluations'],
  },
  calculate: {
    summary: "Calculate a month's drafts from its records, keeping the ratings",
    method: 'POST',
    path: '/evaluations',
    audience: overseers,
    input: monthKey,
    output: nothing,
    changes: ['evaluations'],
  },
  publish: {
    summary: 'Recalculate and freeze a past month, and propose rewards',
    method: 'POST',
    path: '/evaluation-publications',
    audience: admins,
    input: monthKey,
    output: nothing,
    changes: ['evaluations'],
  },
  rate: {
    summary: "Set the supervisor's rating of a draft",
    method: 'PUT',
    path: '/evaluations/:evaluationId/rating',
    audience: overseers,
    input: evaluationKey.extend({
      rating: z.int().min(1).max(MAX_RATING),
      comment: optionalText(1000),
    }),
    output: nothing,
    changes: ['evaluations'],
  },
  addComment: {
    summary: 'Comment on an evaluation that I may read',
    method: 'POST',
    path: '/evaluations/:evaluationId/comments',
    audience: roles,
    input: evaluationKey.extend({ comment: reason }),
    output: nothing,
    changes: ['evaluations'],
  },
  decideReward: {
    summary: 'Grant or decline a proposed reward',
    method: 'POST',
    path: '/evaluations/:evaluationId/reward',
    audience: overseers,
    input: evaluationKey.extend({ decision: z.enum(['granted', 'declined']) }),
    output: nothing,
    changes: ['evaluations'],
  },
  grantRewards: {
    summary: "Grant all of a month's proposed rewards but my own",
    method: 'POST',
    path: '/evaluation-rewards',
    audience: admins,
    input: monthKey,
    output: nothing,
    changes: ['evaluations'],
  },
  getStatistics: {
    summary: 'Read rankings, distribution and trend of the published months that a period touches',
    method: 'GET',
    path: '/evaluation-statistics',
    audience: overseers,
    input: evaluationFilter,
    output: z.object({
      members: ranking,
      posts: ranking,
      trend: z.array(z.object({ month: day, mean: z.number() })),
      distribution: z.array(z.object({ minTotal: z.number(), count: z.number() })),
    }),
    reads: ['evaluations'],
  },
  exportCsv: {
    summary: 'Export the published months that a period touches',
    method: 'GET',
    path: '/evaluations.csv',
    audience: overseers,
    input: evaluationFilter,
    output: download,
  },
} as const satisfies RouteTable;
