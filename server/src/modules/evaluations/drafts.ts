import { getNextMonth } from '@watchround/core/calendar';
import type { Parsed } from '@watchround/core/route';
import type { evaluationRoutes } from '@watchround/core/routes/evaluations';
import { calculateTotal, MAX_RATING } from '@watchround/core/rules/evaluation';
import { sql } from 'kysely';
import { getToday } from '../../platform/companyTime';
import type { Context, MemberContext } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import { conflict, forbidden } from '../../platform/refusal';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { getScoringRules } from '../office/settings';
import { getEvaluation, getEvaluationLink, getMonthStatus } from './queries';
import { measureRates } from './rates';

const INSERT_BATCH_SIZE = 1000;

async function lockDraftMonth(ctx: Context, month: string): Promise<void> {
  await takeTurn(ctx.db, `evaluations of ${ctx.company.id} ${month}`);
  if ((await getMonthStatus(ctx, { month })).publishedAt) throw conflict('evaluations.frozen');
}

/** Equal totals share a rank. */
async function updateRanks({ db }: Context, month: string): Promise<void> {
  await sql`update evaluations set rank = ranked.rank
    from (select id, rank() over (order by total desc nulls last) from evaluations where month = ${month}) ranked
    where evaluations.id = ranked.id and evaluations.rank <> ranked.rank`.execute(db);
}

export async function calculateMonth(
  ctx: MemberContext,
  { month }: { month: string },
): Promise<void> {
  await lockDraftMonth(ctx, month);
  const { weights } = await getScoringRules(ctx);
  const drafts = await ctx.db
    .deleteFrom('evaluations')
    .where('month', '=', month)
    .returning(['id', 'memberId', 'rates', 'raterId'])
    .execute();
  const draftsByMember = new Map(drafts.map((draft) => [draft.memberId, draft]));
  const rows = (await measureRates(ctx, month)).map(({ memberId, postId, ...measuredRates }) => {
    const draft = draftsByMember.get(memberId);
    const rates = { ...measuredRates, rating: draft?.rates.rating ?? null };
    return {
      id: draft?.id,
      raterId: draft?.raterId,
      memberId,
      postId,
      month,
      rates,
      weights,
      total: calculateTotal(rates, weights),
      rank: 0,
    };
  });
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE)
    await ctx.db
      .insertInto('evaluations')
      .values(rows.slice(offset, offset + INSERT_BATCH_SIZE))
      .execute();
  await updateRanks(ctx, month);
}

export async function rateEvaluation(
  ctx: MemberContext,
  { evaluationId, rating, comment }: Parsed<typeof evaluationRoutes.rate>,
): Promise<void> {
  const { month, memberId } = await getEvaluation(ctx, evaluationId);
  if (memberId === ctx.me.id) throw forbidden('credit.notYourself');
  await lockDraftMonth(ctx, month);
  // Read again, since a calculation may have held the lock.
  const draft = await getEvaluation(ctx, evaluationId);
  const rates = { ...draft.rates, rating: rating / MAX_RATING };
  await ctx.db
    .updateTable('evaluations')
    .set({ rates, total: calculateTotal(rates, draft.weights), raterId: ctx.me.id })
    .where('id', '=', evaluationId)
    .execute();
  await updateRanks(ctx, month);
  await addHistoryEntry(ctx, evaluationId, {
    text: 'evaluations.step.rated',
    params: { rating },
    note: comment,
  });
}

export async function publishMonth(
  ctx: MemberContext,
  { month }: { month: string },
): Promise<void> {
  if (getNextMonth(month) > getToday(ctx)) throw conflict('evaluations.notEnded');
  await calculateMonth(ctx, { month });
  const { rewardMark } = await getScoringRules(ctx);
  const evaluations = await ctx.db
    .updateTable('evaluations')
    .set({
      publishedAt: ctx.now,
      reward: sql`case when total >= ${rewardMark} then 'proposed' end`,
    })
    .where('month', '=', month)
    .returning(['id', 'memberId'])
    .execute();
  for (const { id, memberId } of evaluations) {
    await addHistoryEntry(ctx, id, { text: 'evaluations.published' });
    await notify(ctx, [memberId], {
      text: 'evaluations.notice.published',
      params: {},
      link: getEvaluationLink(id),
    });
  }
}
