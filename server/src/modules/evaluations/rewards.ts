import { type MemberContext } from '../../platform/context';
import { issueCredit } from '../credit';
import { addHistoryEntry } from '../history';
import { getScoringRules } from '../office/settings';
import { getEvaluationLink } from './queries';

/** Decides the matching proposals, except the caller's own, and returns their count. */
export async function decideRewards(
  ctx: MemberContext,
  filter: { id: string } | { month: string },
  decision: 'granted' | 'declined',
): Promise<number> {
  const evaluations = await ctx.db
    .updateTable('evaluations')
    .set({ reward: decision })
    .where((eb) => eb.and(filter))
    .where('reward', '=', 'proposed')
    .where('memberId', '!=', ctx.me.id)
    .returning(['id', 'memberId'])
    .execute();
  const delta = (await getScoringRules(ctx)).deltas.evaluation;
  for (const { id, memberId } of evaluations) {
    await addHistoryEntry(ctx, id, { text: `evaluations.reward.${decision}` });
    ctx.live.involve(memberId);
    if (decision === 'granted')
      await issueCredit(ctx, {
        memberId,
        delta,
        cause: `evaluation:${id}`,
        kind: 'reward',
        text: 'scoring.delta.evaluation',
        params: {},
        link: getEvaluationLink(id),
      });
  }
  return evaluations.length;
}
