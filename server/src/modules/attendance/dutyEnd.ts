import { CLOCK_OUT_GRACE_MS } from '@watchround/core/rules/attendance';
import { LONGEST_DUTY_MS } from '@watchround/core/rules/track';
import { plus } from '@watchround/core/time';
import type { Context } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import { enqueue, type Job } from '../../platform/jobs';
import { found } from '../../platform/refusal';
import { notify } from '../inbox';
import { beginDuty, extendDuty, findDutyEnd } from '../tracks/duty';
import { setMissingClockOut } from './flags';

interface ClockIn {
  id: string;
  memberId: string;
  at: string;
}

/** The end of the shift or of confirmed overtime. Without a shift, the longest duty. */
export const getDutyEnd = async (ctx: Context, clockIn: ClockIn): Promise<string> =>
  (await findDutyEnd(ctx, clockIn.id)) ?? plus(clockIn.at, LONGEST_DUTY_MS);

export const isClockOutOverdue = async (
  ctx: Context,
  clockIn: ClockIn,
  at: string,
): Promise<boolean> => at >= plus(await getDutyEnd(ctx, clockIn), CLOCK_OUT_GRACE_MS);

const findNextRecord = ({ db }: Context, { id, memberId, at }: ClockIn) =>
  db
    .selectFrom('attendance')
    .select('at')
    .where('memberId', '=', memberId)
    .where('at', '>=', at)
    .where('id', '!=', id)
    .orderBy('at')
    .limit(1)
    .executeTakeFirst();

const scheduleCheck = (ctx: Context, clockInId: string, at: string): Promise<void> =>
  enqueue(ctx, dutyEndJob, { clockInId }, { at, key: clockInId });

/** Reminds the member at the end of duty, and flags the clock-in once the clock-out is overdue. */
async function checkDutyEnd(ctx: Context, clockInId: string): Promise<void> {
  const clockIn = await found(
    ctx.db.selectFrom('attendance').selectAll().where('id', '=', clockInId),
  );
  await takeTurn(ctx.db, `attendance of ${clockIn.memberId}`);
  if (await findNextRecord(ctx, clockIn)) return;
  if (await isClockOutOverdue(ctx, clockIn, ctx.now)) return setMissingClockOut(ctx, clockIn, true);
  const dutyEnd = await getDutyEnd(ctx, clockIn);
  if (ctx.now < dutyEnd) return scheduleCheck(ctx, clockInId, dutyEnd);
  await notify(ctx, [clockIn.memberId], { text: 'onPost.shiftEnded', params: {}, link: '/duty' });
  await scheduleCheck(ctx, clockInId, plus(dutyEnd, CLOCK_OUT_GRACE_MS));
  ctx.live.changed('duty');
}

export const dutyEndJob: Job<{ clockInId: string }> = {
  name: 'attendance.checkDutyEnd',
  run: ({ transact }, { clockInId }) => transact((ctx) => checkDutyEnd(ctx, clockInId)),
};

export async function beginShiftDuty(
  ctx: Context,
  clockIn: ClockIn,
  { shiftId, postId }: { shiftId: string | null; postId: string | null },
): Promise<void> {
  const shift = shiftId
    ? await found(ctx.db.selectFrom('shifts').select('endsAt').where('id', '=', shiftId))
    : undefined;
  const { id, memberId, at } = clockIn;
  await beginDuty(ctx, { id, memberId, postId, startsAt: at, endsAt: shift?.endsAt });
  await scheduleCheck(ctx, clockIn.id, await getDutyEnd(ctx, clockIn));
}

/** The duty never extends past the member's next record or the longest duty. */
export async function extendShiftDuty(
  ctx: Context,
  clockIn: ClockIn,
  until: string,
): Promise<void> {
  await takeTurn(ctx.db, `attendance of ${clockIn.memberId}`);
  const nextRecord = await findNextRecord(ctx, clockIn);
  const endsAt = [until, plus(clockIn.at, LONGEST_DUTY_MS), nextRecord?.at ?? until].sort()[0]!;
  await extendDuty(ctx, clockIn.id, endsAt);
  await scheduleCheck(ctx, clockIn.id, endsAt);
}
