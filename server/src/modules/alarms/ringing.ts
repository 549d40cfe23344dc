import {
  DEFAULT_ESCALATION_SECONDS,
  type Alarm,
  type AlarmKind,
} from '@watchround/core/routes/alarms';
import { plus, SECOND } from '@watchround/core/time';
import type { Context, MemberContext } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { reachableContacts } from '../auth/contacts';
import type { Message } from '../inbox';
import { enqueuePush } from '../push';
import { createAlertJobs, enqueueAlerts } from './alerts';
import { getAlarm } from './queries';

const ESCALATION_ROLES = ['supervisor', 'admin'] as const;

const selectRingingAlarm = ({ db }: Context, id: string) =>
  db.selectFrom('alarms').selectAll().where('id', '=', id).where('escalatesAt', 'is not', null);

export async function getEscalationSeconds({ db }: Context): Promise<number> {
  const settings = await db.selectFrom('alarmSettings').selectAll().executeTakeFirst();
  return settings?.escalationSeconds ?? DEFAULT_ESCALATION_SECONDS;
}

/** The members to alert, by escalation step. The person in distress is never one of them. */
async function listEscalationSteps({ db, runtime }: Context, alarm: { memberId: string | null }) {
  const members = await db
    .selectFrom('members')
    .selectAll()
    .where('role', 'in', ESCALATION_ROLES)
    .where('status', '=', 'active')
    .execute();
  return ESCALATION_ROLES.map((role) => {
    const recipients = members.filter(
      (member) => member.role === role && member.id !== alarm.memberId && member.accountId !== null,
    );
    return {
      role,
      recipients,
      isReachable: recipients.some((member) => reachableContacts(runtime, member).length > 0),
    };
  });
}

const createAlarmMessage = (ctx: Context, { id, kind, memberName, postName }: Alarm): Message => ({
  text: postName ? 'alarms.noticeAtPost' : 'alarms.notice',
  params: {
    kind: `alarms.kind.${kind}`,
    name: memberName ?? ctx.company.name,
    post: postName ?? '',
  },
  link: `/alarms/${id}`,
});

async function scheduleEscalation(
  ctx: Context,
  alarmId: string,
  delaySeconds: number,
  escalationCount: number,
): Promise<void> {
  const escalatesAt = plus(ctx.now, delaySeconds * SECOND);
  await ctx.db
    .updateTable('alarms')
    .set({ escalatesAt, escalationCount })
    .where('id', '=', alarmId)
    .execute();
  await enqueue(ctx, escalationJob, { alarmId }, { at: escalatesAt });
}

const pushAlarm = (
  ctx: Context,
  recipients: { id: string }[],
  { link, text, params }: Message,
): Promise<void> =>
  enqueuePush(
    ctx,
    recipients.map(({ id }) => id),
    { link, createBody: (t) => t(text, params) },
  );

async function escalateAlarm(ctx: Context, alarmId: string): Promise<void> {
  const alarm = await selectRingingAlarm(ctx, alarmId)
    .where('escalatesAt', '<=', ctx.now)
    .forUpdate()
    .executeTakeFirst();
  if (!alarm) return;
  const allSteps = await listEscalationSteps(ctx, alarm);
  const reachableSteps = allSteps.filter((step) => step.isReachable);
  // With no reachable contact at all, push is the only channel left.
  const recipients =
    reachableSteps[alarm.escalationCount % reachableSteps.length]?.recipients ??
    allSteps.flatMap((step) => step.recipients);
  const message = createAlarmMessage(ctx, await getAlarm(ctx, alarmId));
  await pushAlarm(ctx, recipients, message);
  for (const member of recipients)
    await enqueueAlerts(ctx, alarmAlertJobs, alarmId, member, message);
  await scheduleEscalation(
    ctx,
    alarmId,
    await getEscalationSeconds(ctx),
    alarm.escalationCount + 1,
  );
}

export const escalationJob: Job<{ alarmId: string }> = {
  name: 'alarms.escalate',
  run: ({ transact }, { alarmId }) => transact((ctx) => escalateAlarm(ctx, alarmId)),
};

export const alarmAlertJobs = createAlertJobs('alarms.sendAlert', async (ctx, { recordId }) =>
  Boolean(await selectRingingAlarm(ctx, recordId).executeTakeFirst()),
);

/** Starts ringing for an incident. No effect if that incident already has an alarm. */
export async function raiseAlarm(
  ctx: Context,
  { incidentId, kind, memberId }: { incidentId: string; kind: AlarmKind; memberId: string | null },
): Promise<void> {
  const alarm = await ctx.db
    .insertInto('alarms')
    .values({ id: incidentId, kind, memberId, raisedAt: ctx.now })
    .onConflict((row) => row.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!alarm) return;
  const steps = await listEscalationSteps(ctx, alarm);
  const [supervisorStep] = steps;
  await scheduleEscalation(
    ctx,
    alarm.id,
    supervisorStep!.isReachable ? await getEscalationSeconds(ctx) : 0,
    0,
  );
  const ringingAlarm = await getAlarm(ctx, alarm.id);
  await pushAlarm(ctx, supervisorStep!.recipients, createAlarmMessage(ctx, ringingAlarm));
  const memberIds = steps.flatMap((step) => step.recipients.map(({ id }) => id));
  ctx.live.send({ memberIds }, { type: 'alarm', alarm: ringingAlarm });
  ctx.live.changed('alarms');
  if (memberId) ctx.live.involve(memberId);
}

/** Stops the ringing and the escalation. No effect unless the incident has a ringing alarm. */
export async function acknowledgeAlarm(ctx: MemberContext, incidentId: string): Promise<void> {
  const alarm = await ctx.db
    .updateTable('alarms')
    .set({ escalatesAt: null, acknowledgedAt: ctx.now, acknowledgerId: ctx.me.id })
    .where('id', '=', incidentId)
    .where('escalatesAt', 'is not', null)
    .returning('memberId')
    .executeTakeFirst();
  if (!alarm) return;
  ctx.live.changed('alarms');
  if (alarm.memberId) ctx.live.involve(alarm.memberId);
}
