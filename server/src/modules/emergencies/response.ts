import { activeResponderStates, type ResponderState } from '@watchround/core/routes/emergencies';
import type {
  Assignment,
  emergencyResponseRoutes,
} from '@watchround/core/routes/emergencyResponse';
import { sql } from 'kysely';
import { correctedTime, oversees, type MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { found } from '../../platform/refusal';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { claimAttachments } from '../incidents/attachments';
import { getChosenPlan, getEmergency, listOrders, listSteps, type EmergencyRow } from './queries';
import { selectResponder, unassignSteps, updateResponder } from './responders';

/** Supervisors, admins and everyone who was ever called may contribute. */
async function assertParticipant(ctx: MemberContext, emergencyId: string): Promise<void> {
  if (oversees(ctx)) await getEmergency(ctx, emergencyId);
  else await found(selectResponder(ctx, { emergencyId, memberId: ctx.me.id }));
}

/** States only move forward, so that queued updates may arrive in any order. */
function getNextState(current: ResponderState, reported: ResponderState): ResponderState {
  if (!activeResponderStates.includes(current)) return current;
  const isForward =
    activeResponderStates.indexOf(reported) > activeResponderStates.indexOf(current);
  return isForward || reported === 'declined' ? reported : current;
}

async function buildAssignment(
  ctx: MemberContext,
  emergency: EmergencyRow,
  call: Pick<Assignment, 'state' | 'calledAt'>,
): Promise<Assignment> {
  const [order] = await listOrders(ctx, emergency.id);
  return {
    ...emergency,
    ...call,
    plan: await getChosenPlan(ctx, emergency),
    steps: (await listSteps(ctx, emergency.id)).filter((step) => step.assigneeId === ctx.me.id),
    latestOrder: order ? { ...order, isRead: order.readerIds.includes(ctx.me.id) } : null,
  };
}

export const emergencyResponseHandlers: Handlers<typeof emergencyResponseRoutes> = {
  async listAssignments(ctx) {
    const calls = await ctx.db
      .selectFrom('emergencyResponders')
      .select(['emergencyId', 'state', 'calledAt'])
      .where('memberId', '=', ctx.me.id)
      .where('state', 'in', activeResponderStates)
      .orderBy('calledAt', 'desc')
      .execute();
    const assignments: Assignment[] = [];
    for (const { emergencyId, ...call } of calls)
      assignments.push(await buildAssignment(ctx, await getEmergency(ctx, emergencyId), call));
    return assignments;
  },

  async setState(ctx, { id, emergencyId, state, ...input }) {
    const key = { emergencyId, memberId: ctx.me.id };
    const responder = await found(selectResponder(ctx, key).forUpdate());
    const at = correctedTime(ctx, input.at);
    const message = { text: `emergencies.log.${state}`, params: { name: ctx.me.name } } as const;
    if (!(await addHistoryEntry(ctx, emergencyId, { id, at, ...message }))) return;
    if (input.calledAt !== responder.calledAt) return;
    await updateResponder(ctx, key)
      .set({
        state: getNextState(responder.state, state),
        recallAt: null,
        answeredAt: sql`least(answered_at, ${at})`,
      })
      .$if(state === 'on_scene', (query) => query.set({ arrivedAt: sql`least(arrived_at, ${at})` }))
      .execute();
    if (state !== 'declined') return;
    await unassignSteps(ctx, key);
    await notify(ctx, [(await getEmergency(ctx, emergencyId)).commanderId], {
      ...message,
      link: `/emergencies/${emergencyId}`,
    });
  },

  async completeStep(ctx, { emergencyStepId, at }) {
    const step = await found(
      ctx.db.selectFrom('emergencySteps').selectAll().where('id', '=', emergencyStepId).forUpdate(),
    );
    await assertParticipant(ctx, step.emergencyId);
    if (step.doneAt) return;
    const doneAt = correctedTime(ctx, at);
    await ctx.db.updateTable('emergencySteps').set({ doneAt }).where('id', '=', step.id).execute();
    await addHistoryEntry(ctx, step.emergencyId, {
      text: 'emergencies.log.stepDone',
      params: { step: step.text },
      at: doneAt,
    });
    if (step.assigneeId) ctx.live.involve(step.assigneeId);
  },

  async confirmOrder(ctx, { emergencyOrderId }) {
    const order = await found(
      ctx.db
        .selectFrom('emergencyOrders')
        .selectAll()
        .where('id', '=', emergencyOrderId)
        .forUpdate(),
    );
    await assertParticipant(ctx, order.emergencyId);
    await ctx.db
      .updateTable('emergencyOrders')
      .set({ readerIds: [...new Set([...order.readerIds, ctx.me.id])] })
      .where('id', '=', order.id)
      .execute();
  },

  async addNote(ctx, { id, emergencyId, at, note, serviceName, photoIds, clipIds }) {
    await assertParticipant(ctx, emergencyId);
    const text = serviceName ? 'emergencies.log.outsideCall' : 'emergencies.log.note';
    const isNew = await addHistoryEntry(ctx, emergencyId, {
      id,
      text,
      params: { name: serviceName },
      note,
      mediaIds: [...photoIds, ...clipIds],
      at: correctedTime(ctx, at),
    });
    if (isNew) await claimAttachments(ctx, { photoIds, clipIds });
  },
};
