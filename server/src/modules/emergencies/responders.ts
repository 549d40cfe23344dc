import { activeResponderStates } from '@watchround/core/routes/emergencies';
import { plus, SECOND } from '@watchround/core/time';
import type { Context, MemberContext } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { createAlertJobs, enqueueAlerts } from '../alarms/alerts';
import { getEscalationSeconds } from '../alarms/ringing';
import { addHistoryEntry } from '../history';
import { notify, type Message } from '../inbox';
import { getDispatchableMember } from '../incidents/handling';
import { memberById } from '../members/directory';
import { releaseFromPatrol } from '../patrol/release';
import { enqueuePush } from '../push';
import { getEmergency, type EmergencyRow } from './queries';

interface ResponderKey {
  emergencyId: string;
  memberId: string;
}

export const selectResponder = ({ db }: Context, { emergencyId, memberId }: ResponderKey) =>
  db
    .selectFrom('emergencyResponders')
    .selectAll()
    .where('emergencyId', '=', emergencyId)
    .where('memberId', '=', memberId);

export const updateResponder = ({ db }: Context, { emergencyId, memberId }: ResponderKey) =>
  db
    .updateTable('emergencyResponders')
    .where('emergencyId', '=', emergencyId)
    .where('memberId', '=', memberId);

const createCallMessage = (
  ctx: Context,
  { id, category, postName, isDrill }: EmergencyRow,
): Message => ({
  text: isDrill ? 'emergencies.notice.calledToDrill' : 'emergencies.notice.called',
  params: { category, post: postName ?? ctx.company.name },
  link: `/emergencies/${id}`,
});

async function scheduleRecall(ctx: Context, key: ResponderKey): Promise<void> {
  const recallAt = plus(ctx.now, (await getEscalationSeconds(ctx)) * SECOND);
  await updateResponder(ctx, key).set({ recallAt }).execute();
  await enqueue(ctx, recallJob, key, { at: recallAt });
}

async function repeatCall(ctx: Context, key: ResponderKey): Promise<void> {
  const dueCall = await selectResponder(ctx, key)
    .where('recallAt', '<=', ctx.now)
    .forUpdate()
    .executeTakeFirst();
  if (!dueCall) return;
  const message = createCallMessage(ctx, await getEmergency(ctx, key.emergencyId));
  await enqueuePush(ctx, [key.memberId], {
    link: message.link,
    createBody: (t) => t(message.text, message.params),
  });
  await enqueueAlerts(
    ctx,
    responderAlertJobs,
    key.emergencyId,
    await memberById(ctx, key.memberId),
    message,
  );
  await scheduleRecall(ctx, key);
}

export const recallJob: Job<ResponderKey> = {
  name: 'emergencies.repeatCall',
  run: ({ transact }, key) => transact((ctx) => repeatCall(ctx, key)),
};

export const responderAlertJobs = createAlertJobs(
  'emergencies.sendAlert',
  async (ctx, { recordId, memberId }) =>
    (await selectResponder(ctx, { emergencyId: recordId, memberId }).executeTakeFirst())?.state ===
    'called',
);

/** No effect if the member is already responding. One who declined or was released is called again. */
export async function callResponder(
  ctx: MemberContext,
  emergency: EmergencyRow,
  memberId: string,
): Promise<void> {
  const member = await getDispatchableMember(ctx, 'memberId', memberId);
  const key = { emergencyId: emergency.id, memberId };
  const call = { state: 'called', calledAt: ctx.now, answeredAt: null, arrivedAt: null } as const;
  const called = await ctx.db
    .insertInto('emergencyResponders')
    .values({ ...key, ...call })
    .onConflict((row) =>
      row
        .columns(['companyId', 'emergencyId', 'memberId'])
        .doUpdateSet(call)
        .where('emergencyResponders.state', 'not in', activeResponderStates),
    )
    .returning('memberId')
    .executeTakeFirst();
  if (!called) return;
  await releaseFromPatrol(ctx, memberId);
  await addHistoryEntry(ctx, emergency.id, {
    text: 'emergencies.log.called',
    params: { name: member.name },
  });
  if (memberId === ctx.me.id) {
    await updateResponder(ctx, key).set({ state: 'accepted', answeredAt: ctx.now }).execute();
    return;
  }
  await notify(ctx, [memberId], createCallMessage(ctx, emergency));
  await scheduleRecall(ctx, key);
}

/** Also unassigns the responder's unfinished steps. No effect unless they are responding. */
export async function releaseResponder(ctx: Context, key: ResponderKey): Promise<void> {
  const { emergencyId, memberId } = key;
  const released = await updateResponder(ctx, key)
    .set({ state: 'released', recallAt: null })
    .where('state', 'in', activeResponderStates)
    .returning('memberId')
    .executeTakeFirst();
  if (!released) return;
  await unassignSteps(ctx, key);
  await addHistoryEntry(ctx, emergencyId, {
    text: 'emergencies.log.released',
    params: { name: (await memberById(ctx, memberId)).name },
  });
  await notify(ctx, [memberId], {
    text: 'emergencies.notice.released',
    params: {},
    link: `/emergencies/${emergencyId}`,
  });
}

export async function unassignSteps(
  { db }: Context,
  { emergencyId, memberId }: ResponderKey,
): Promise<void> {
  await db
    .updateTable('emergencySteps')
    .set({ assigneeId: null })
    .where('emergencyId', '=', emergencyId)
    .where('assigneeId', '=', memberId)
    .where('doneAt', 'is', null)
    .execute();
}
