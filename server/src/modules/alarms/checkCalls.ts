import { CHECK_CALL_GRACE_MS } from '@watchround/core/routes/alarms';
import { MINUTE, plus } from '@watchround/core/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context, MemberContext } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { audit } from '../audit';
import { openIncident } from '../incidents/open';
import { postById } from '../posts';
import { enqueuePush } from '../push';
import { findRecentPosition } from './positions';
import { raiseAlarm } from './ringing';

// A due check call sounds the phone, which would reveal a guard who has just raised a silent SOS.
const sosQuietUntil = sql`(select coalesce(withdrawn_at, raised_at + interval '30 min') from alarms
  where member_id = duty.member_id and kind = 'sos' order by raised_at desc limit 1)`;

/** Everyone clocked in or on a run at a post with check calls, and when they must next confirm. */
const selectCheckCalls = (ctx: Context) =>
  ctx.db
    .selectFrom('dutySpans as duty')
    .innerJoin('checkCallSchedules as schedule', 'schedule.postId', 'duty.postId')
    .leftJoin('checkCalls', 'checkCalls.memberId', 'duty.memberId')
    .select(['duty.memberId', 'schedule.postId', 'remindedAt'])
    // The interval starts when the record arrived, so that a late sync raises no instant alarm.
    .select(
      sql<string>`min(greatest(received_at, changed_at, restarted_at, ${sosQuietUntil})
        + interval_minutes * interval '1 min')`.as('dueAt'),
    )
    .where('startsAt', '<=', ctx.now)
    .where('endsAt', '>', ctx.now)
    .groupBy(['duty.memberId', 'schedule.postId', 'remindedAt'])
    .orderBy('dueAt');

export async function getCheckCallDueAt(ctx: Context, memberId: string): Promise<string | null> {
  const call = await selectCheckCalls(ctx).where('duty.memberId', '=', memberId).executeTakeFirst();
  return call?.dueAt ?? null;
}

async function saveCheckCallTime(
  { db }: Context,
  memberId: string,
  column: 'restartedAt' | 'remindedAt',
  at: string,
): Promise<void> {
  await db
    .insertInto('checkCalls')
    .values({ memberId, [column]: at })
    .onConflict((row) =>
      row
        .columns(['companyId', 'memberId'])
        .doUpdateSet({ [column]: sql`greatest(${sql.ref(`checkCalls.${column}`)}, ${at})` }),
    )
    .execute();
}

export const restartCheckCall = (ctx: Context, memberId: string, at: string): Promise<void> =>
  saveCheckCallTime(ctx, memberId, 'restartedAt', at);

async function raiseMissedCall(
  ctx: Context,
  { memberId, postId }: { memberId: string; postId: string },
): Promise<void> {
  const id = randomUUID();
  await openIncident(ctx, {
    id,
    reporterId: memberId,
    categoryKey: 'check_call',
    postId,
    position: await findRecentPosition(ctx, memberId),
    at: ctx.now,
  });
  await raiseAlarm(ctx, { incidentId: id, kind: 'check_call', memberId });
  await restartCheckCall(ctx, memberId, ctx.now);
}

/** Sends due reminders, raises missed calls, and schedules itself for the post's next deadline. */
async function evaluateCheckCalls(ctx: Context, postId: string): Promise<void> {
  const schedule = await ctx.db
    .selectFrom('checkCallSchedules')
    .selectAll()
    .where('postId', '=', postId)
    .forUpdate()
    .executeTakeFirst();
  if (!schedule) return;
  // Someone who clocks in after this run is due later than this first deadline.
  const deadlines = [plus(ctx.now, schedule.intervalMinutes * MINUTE)];
  for (const call of await selectCheckCalls(ctx).where('schedule.postId', '=', postId).execute()) {
    const missedAt = plus(call.dueAt, CHECK_CALL_GRACE_MS);
    deadlines.push(call.dueAt, missedAt);
    if (missedAt <= ctx.now) {
      await raiseMissedCall(ctx, call);
    } else if (call.dueAt <= ctx.now && (call.remindedAt ?? '') < call.dueAt) {
      await saveCheckCallTime(ctx, call.memberId, 'remindedAt', ctx.now);
      await enqueuePush(ctx, [call.memberId], {
        link: '/sos',
        createBody: (t) => t('sos.checkCallNotice'),
      });
    }
  }
  const [at] = deadlines.filter((deadline) => deadline > ctx.now).sort();
  await enqueue(ctx, checkCallJob, { postId }, { at, key: postId });
}

export const checkCallJob: Job<{ postId: string }> = {
  name: 'alarms.evaluateCheckCalls',
  run: ({ transact }, { postId }) => transact((ctx) => evaluateCheckCalls(ctx, postId)),
};

export async function setCheckCall(
  ctx: MemberContext,
  { postId, intervalMinutes }: { postId: string; intervalMinutes: number | null },
): Promise<void> {
  const { name } = await postById(ctx, postId);
  await ctx.db.deleteFrom('checkCallSchedules').where('postId', '=', postId).execute();
  if (intervalMinutes)
    await ctx.db
      .insertInto('checkCallSchedules')
      .values({ postId, intervalMinutes, changedAt: ctx.now })
      .execute();
  await evaluateCheckCalls(ctx, postId);
  await audit(ctx, intervalMinutes ? 'alarms.auditCheckCall' : 'alarms.auditCheckCallOff', {
    name,
    minutes: intervalMinutes ?? 0,
  });
  ctx.live.involveEveryone();
}
