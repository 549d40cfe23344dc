import type { Shift } from '@watchround/core/routes/shifts';
import type { Context } from '../platform/context';
import { conflict } from '../platform/refusal';
import { findScheduleConflict, findShift, lockMemberShifts, setShiftMember } from './shifts';

interface Assignment {
  shiftId: string;
  memberId: string;
}

export const isSwappable = (
  ctx: Context,
  shift: Shift | undefined,
  memberId: string,
): shift is Shift => shift?.memberId === memberId && shift.startsAt > ctx.now && !shift.isUncovered;

/** Throws if either shift has changed since the request, or either member cannot work the other's. */
export async function exchangeShifts(
  ctx: Context,
  first: Assignment,
  second: Assignment,
): Promise<void> {
  for (const memberId of [first.memberId, second.memberId].sort())
    await lockMemberShifts(ctx, memberId);
  for (const [source, target] of [
    [first, second],
    [second, first],
  ] as const) {
    const shift = await findShift(ctx, source.shiftId);
    if (!isSwappable(ctx, shift, source.memberId)) throw conflict('approvals.shiftUnavailable');
    const scheduleConflict = await findScheduleConflict(
      ctx,
      target.memberId,
      shift,
      target.shiftId,
    );
    if (scheduleConflict) throw conflict(scheduleConflict.text, scheduleConflict.params);
    await setShiftMember(ctx, shift, target.memberId);
  }
}

/** Marks the shifts that start during `leave`, and returns their count. */
export async function markShiftsUncovered(
  ctx: Context,
  leave: Pick<Shift, 'id' | 'memberId' | 'startsAt' | 'endsAt'>,
): Promise<number> {
  await lockMemberShifts(ctx, leave.memberId);
  ctx.live.changed('shifts');
  const { numUpdatedRows } = await ctx.db
    .updateTable('shifts')
    .set({ leaveId: leave.id })
    .where('memberId', '=', leave.memberId)
    .where('cancelledAt', 'is', null)
    .where('startsAt', '>=', leave.startsAt)
    .where('startsAt', '<', leave.endsAt)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** Unmarks the shifts of a withdrawn leave that nobody has taken over, and returns their count. */
export async function restoreUncoveredShifts(
  ctx: Context,
  memberId: string,
  leaveId: string,
): Promise<number> {
  ctx.live.changed('shifts');
  const { numUpdatedRows } = await ctx.db
    .updateTable('shifts')
    .set({ leaveId: null })
    .where('memberId', '=', memberId)
    .where('leaveId', '=', leaveId)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
