import type { Evaluation, evaluationRoutes } from '@watchround/core/routes/evaluations';
import { evaluationFactors } from '@watchround/core/rules/scoring';
import type { TextKey } from '@watchround/core/translate';
import { assertMaySee } from '../../platform/context';
import { contains } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { conflict, forbidden } from '../../platform/refusal';
import { csvExport } from '../csvExport';
import { addHistoryEntry, listHistory } from '../history';
import { notify } from '../inbox';
import { idsInRole, memberById } from '../members/directory';
import { calculateMonth, publishMonth, rateEvaluation } from './drafts';
import {
  getEvaluation,
  getEvaluationLink,
  getEvaluationStatistics,
  getMonthStatus,
  matchPublished,
  selectEvaluations,
} from './queries';
import { decideRewards } from './rewards';

const rateColumns = evaluationFactors.map(
  (factor): [TextKey, (row: Evaluation) => number | null] => [
    `evaluations.factor.${factor}`,
    ({ rates }) => (rates[factor] === null ? null : Math.round(1000 * rates[factor]) / 10),
  ],
);

export const evaluationHandlers: Handlers<typeof evaluationRoutes> = {
  getMonthStatus,
  calculate: calculateMonth,
  publish: publishMonth,
  rate: rateEvaluation,
  getStatistics: getEvaluationStatistics,
  grantRewards: (ctx, { month }) => decideRewards(ctx, { month }, 'granted'),

  list(ctx, filter) {
    let query = selectEvaluations(ctx)
      .where('month', '=', filter.month)
      .where(contains(['members.name'], filter.search));
    if (filter.postId) query = query.where('evaluations.postId', '=', filter.postId);
    return page(query, ['evaluations.rank', 'asc'], filter);
  },

  async listForMember(ctx, input) {
    assertMaySee(ctx, input.memberId);
    await memberById(ctx, input.memberId);
    return page(
      selectEvaluations(ctx)
        .where('memberId', '=', input.memberId)
        .where('publishedAt', 'is not', null),
      ['evaluations.month', 'desc'],
      input,
    );
  },

  get: async (ctx, { evaluationId }) => ({
    ...(await getEvaluation(ctx, evaluationId)),
    history: await listHistory(ctx, evaluationId),
  }),

  async addComment(ctx, { evaluationId, comment }) {
    const { memberId, raterId, publishedAt } = await getEvaluation(ctx, evaluationId);
    await addHistoryEntry(ctx, evaluationId, { text: 'evaluations.comment', note: comment });
    if (!publishedAt) return;
    const reviewerIds = raterId ? [raterId] : await idsInRole(ctx, 'admin');
    const isOwn = memberId === ctx.me.id;
    await notify(ctx, isOwn ? reviewerIds : [memberId], {
      text: 'evaluations.notice.commented',
      params: { name: ctx.me.name },
      link: isOwn ? `/evaluations/${evaluationId}` : getEvaluationLink(evaluationId),
    });
  },

  async decideReward(ctx, { evaluationId, decision }) {
    if ((await getEvaluation(ctx, evaluationId)).memberId === ctx.me.id)
      throw forbidden('credit.notYourself');
    if ((await decideRewards(ctx, { id: evaluationId }, decision)) === 0)
      throw conflict('credit.alreadyDecided');
  },

  exportCsv: {
    detached: (call, filter) =>
      csvExport<Evaluation>(call, {
        title: 'evaluations.title',
        read: (ctx, paging) =>
          page(
            selectEvaluations(ctx).where(matchPublished(filter)),
            ['evaluations.month', 'asc'],
            paging,
          ),
        columns: [
          ['evaluations.month', (row) => row.month.slice(0, 7)],
          ['evaluations.rank', (row) => row.rank],
          ['common.name', (row) => row.memberName],
          ['posts.post', (row) => row.postName],
          ...rateColumns,
          ['evaluations.total', (row) => row.total],
        ],
      }),
  },
};
