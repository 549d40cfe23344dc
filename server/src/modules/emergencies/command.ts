import { fieldStaff, hasRole, overseers } from '@watchround/core/roles';
import { formatLevel } from '@watchround/core/routes/emergencies';
import type { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { MINUTE, plus } from '@watchround/core/time';
import type { UpdateObject } from 'kysely';
import type { Context, MemberContext } from '../../platform/context';
import { asJson } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { conflict, found, invalid } from '../../platform/refusal';
import type { Tables } from '../../platform/tables';
import { addHistoryEntry, type NewHistoryEntry } from '../history';
import { notify } from '../inbox';
import { activeMember, memberById, supervisorIds } from '../members/directory';
import { changePlan } from './planChange';
import { getEmergency, listActiveResponderIds, type EmergencyRow } from './queries';
import { callResponder, releaseResponder } from './responders';
import { listRollCall, markRollCall } from './rollCall';
import { linkFurtherIncident } from './start';

async function lockActiveEmergency(ctx: MemberContext, emergencyId: string): Promise<EmergencyRow> {
  await found(
    ctx.db.selectFrom('emergencies').select('id').where('id', '=', emergencyId).forNoKeyUpdate(),
  );
  const emergency = await getEmergency(ctx, emergencyId);
  if (emergency.resolvedAt) throw conflict('emergencies.alreadyResolved');
  ctx.live.involve(...(await listActiveResponderIds(ctx, emergencyId)));
  return emergency;
}

async function lockAsCommander(ctx: MemberContext, emergencyId: string): Promise<EmergencyRow> {
  const emergency = await lockActiveEmergency(ctx, emergencyId);
  if (emergency.commanderId !== ctx.me.id)
    throw conflict('emergencies.notCommander', { name: emergency.commanderName });
  return emergency;
}

/** Applies `changes`, adds `entry` to the timeline, and sends it to `recipientIds`. */
async function updateEmergency(
  ctx: Context,
  emergencyId: string,
  changes: UpdateObject<Tables, 'emergencies'>,
  entry: NewHistoryEntry,
  recipientIds: string[] = [],
): Promise<void> {
  await ctx.db.updateTable('emergencies').set(changes).where('id', '=', emergencyId).execute();
  await addHistoryEntry(ctx, emergencyId, entry);
  await notify(ctx, recipientIds, {
    text: entry.text,
    params: entry.params ?? {},
    link: `/emergencies/${emergencyId}`,
  });
}

/** For a member who has left or changed role: passes on their command and ends their responses. */
export async function reassignEmergencies(ctx: Context, memberId: string): Promise<void> {
  const member = await memberById(ctx, memberId);
  const canCommand = member.status === 'active' && hasRole(member, overseers);
  const canRespond = member.status === 'active' && hasRole(member, fieldStaff);
  const activeEmergencies = await ctx.db
    .selectFrom('emergencies')
    .select(['id', 'commanderId', 'successorId'])
    .where('resolvedAt', 'is', null)
    .forNoKeyUpdate()
    .execute();
  for (const { id, commanderId, successorId } of activeEmergencies) {
    ctx.live.changed('emergencies');
    if (!canRespond) await releaseResponder(ctx, { emergencyId: id, memberId });
    if (canCommand) continue;
    if (successorId === memberId)
      await ctx.db
        .updateTable('emergencies')
        .set({ successorId: null })
        .where('id', '=', id)
        .execute();
    if (commanderId !== memberId) continue;
    const successor = await memberById(ctx, (await supervisorIds(ctx))[0]!);
    await updateEmergency(
      ctx,
      id,
      { commanderId: successor.id, successorId: null },
      { text: 'emergencies.log.commandPassed', params: { name: successor.name } },
      [successor.id],
    );
  }
}

export const emergencyCommandHandlers: Handlers<typeof emergencyCommandRoutes> = {
  async setLevel(ctx, { emergencyId, level }) {
    await lockAsCommander(ctx, emergencyId);
    await updateEmergency(
      ctx,
      emergencyId,
      { level },
      { text: 'emergencies.log.levelSet', params: { level: formatLevel(level) } },
    );
  },

  choosePlan: async (ctx, { emergencyId, planId }) =>
    changePlan(ctx, await lockAsCommander(ctx, emergencyId), planId),

  async offerHandover(ctx, { emergencyId, memberId }) {
    await lockAsCommander(ctx, emergencyId);
    const successor = await activeMember(ctx, memberId);
    if (!hasRole(successor, overseers) || !successor.accountId || memberId === ctx.me.id)
      throw invalid('memberId', 'emergencies.cannotCommand');
    await updateEmergency(
      ctx,
      emergencyId,
      { successorId: memberId },
      { text: 'emergencies.log.handoverOffered', params: { name: successor.name } },
      [memberId],
    );
  },

  async answerHandover(ctx, { emergencyId, isAccepted }) {
    const { successorId, commanderId } = await lockActiveEmergency(ctx, emergencyId);
    if (successorId !== ctx.me.id) throw conflict('emergencies.noHandover');
    const text = isAccepted ? 'emergencies.log.commandPassed' : 'emergencies.log.handoverDeclined';
    await updateEmergency(
      ctx,
      emergencyId,
      { successorId: null, commanderId: isAccepted ? ctx.me.id : commanderId },
      { text, params: { name: ctx.me.name } },
      [commanderId],
    );
  },

  async takeCommand(ctx, { emergencyId, reason }) {
    const { commanderId } = await lockActiveEmergency(ctx, emergencyId);
    if (commanderId === ctx.me.id) return;
    await updateEmergency(
      ctx,
      emergencyId,
      { successorId: null, commanderId: ctx.me.id },
      { text: 'emergencies.log.commandTaken', params: { name: ctx.me.name }, note: reason },
      [commanderId],
    );
  },

  callResponder: async (ctx, { emergencyId, memberId }) =>
    callResponder(ctx, await lockAsCommander(ctx, emergencyId), memberId),

  async releaseResponder(ctx, key) {
    await lockAsCommander(ctx, key.emergencyId);
    await releaseResponder(ctx, key);
  },

  async addStep(ctx, { emergencyId, text, limitMinutes }) {
    await lockAsCommander(ctx, emergencyId);
    await ctx.db
      .insertInto('emergencySteps')
      .values({ emergencyId, text, dueAt: plus(ctx.now, limitMinutes * MINUTE) })
      .execute();
    await addHistoryEntry(ctx, emergencyId, {
      text: 'emergencies.log.stepAdded',
      params: { step: text },
    });
  },

  async assignStep(ctx, { emergencyId, emergencyStepId, memberId }) {
    await callResponder(ctx, await lockAsCommander(ctx, emergencyId), memberId);
    const step = await found(
      ctx.db
        .updateTable('emergencySteps')
        .set({ assigneeId: memberId })
        .where('id', '=', emergencyStepId)
        .where('emergencyId', '=', emergencyId)
        .where('isWithdrawn', '=', false)
        .returning('text'),
    );
    const message = {
      text: 'emergencies.log.stepAssigned',
      params: { step: step.text, name: (await memberById(ctx, memberId)).name },
    } as const;
    await addHistoryEntry(ctx, emergencyId, message);
    await notify(ctx, [memberId], { ...message, link: `/emergencies/${emergencyId}` });
  },

  async issueOrder(ctx, { emergencyId, text }) {
    await lockAsCommander(ctx, emergencyId);
    await ctx.db
      .insertInto('emergencyOrders')
      .values({ emergencyId, text, issuedAt: ctx.now })
      .execute();
    const message = { text: 'emergencies.log.order', params: { order: text } } as const;
    await addHistoryEntry(ctx, emergencyId, message);
    await notify(ctx, await listActiveResponderIds(ctx, emergencyId), {
      ...message,
      link: `/emergencies/${emergencyId}`,
    });
  },

  async linkIncident(ctx, { emergencyId, incidentId }) {
    await lockActiveEmergency(ctx, emergencyId);
    await linkFurtherIncident(ctx, emergencyId, incidentId);
  },

  markRollCall: async (ctx, { emergencyId, ...mark }) =>
    markRollCall(ctx, await lockActiveEmergency(ctx, emergencyId), mark),

  async resolve(ctx, { emergencyId, summary, reason }) {
    const emergency = await lockAsCommander(ctx, emergencyId);
    const rollCall = await listRollCall(ctx, emergency);
    const missingNames = rollCall
      .filter((person) => !person.isAccounted)
      .map((person) => person.name);
    if (missingNames.length > 0) {
      const params = { name: missingNames.join(', ') };
      if (!reason) throw invalid('reason', 'emergencies.reasonRequired', params);
      await addHistoryEntry(ctx, emergencyId, {
        text: 'emergencies.log.unaccounted',
        params,
        note: reason,
      });
    }
    for (const memberId of await listActiveResponderIds(ctx, emergencyId))
      await releaseResponder(ctx, { emergencyId, memberId });
    await updateEmergency(
      ctx,
      emergencyId,
      { resolvedAt: ctx.now, successorId: null, finalRollCall: asJson(rollCall) },
      { text: 'emergencies.log.resolved', note: summary },
    );
  },
};
