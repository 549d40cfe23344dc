import type { MemberContext } from '../../platform/context';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { getPlan } from './plans';
import { listActiveResponderIds, type EmergencyRow } from './queries';
import { applyPlan } from './start';

/** Withdraws the plan's open steps. A step that the commander added has no role, and stays. */
async function withdrawPlanSteps(ctx: MemberContext, emergencyId: string): Promise<void> {
  const steps = await ctx.db
    .updateTable('emergencySteps')
    .set({ isWithdrawn: true })
    .where('emergencyId', '=', emergencyId)
    .where('role', 'is not', null)
    .where('doneAt', 'is', null)
    .where('isWithdrawn', '=', false)
    .returning(['seq', 'text'])
    .execute();
  if (steps.length === 0) return;
  steps.sort((first, second) => first.seq - second.seq);
  await addHistoryEntry(ctx, emergencyId, {
    text: 'emergencies.log.stepsWithdrawn',
    note: steps.map(({ text }) => text).join('\n'),
  });
}

/** Applies the plan in place of any earlier one. Choosing the current plan again changes nothing. */
export async function changePlan(
  ctx: MemberContext,
  emergency: EmergencyRow,
  planId: string,
): Promise<void> {
  if (planId === emergency.planId) return;
  const { title } = await getPlan(ctx, planId);
  await withdrawPlanSteps(ctx, emergency.id);
  await applyPlan(ctx, emergency.id, planId);
  if (emergency.plan)
    await notify(ctx, await listActiveResponderIds(ctx, emergency.id), {
      text: 'emergencies.planChangedNotice',
      params: { title },
      link: `/emergencies/${emergency.id}`,
    });
}
