import { fieldStaff, hasRole } from '@watchround/core/roles';
import { LONGEST_SHIFT_MS, type Shift, type shiftRoutes } from '@watchround/core/routes/shifts';
import { DAY, dayBounds, plus, timeFormats } from '@watchround/core/time';
import type { TextKey, TextParams } from '@watchround/core/translate';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { takeTurn } from '../platform/database';
import type { Handlers } from '../platform/handlers';
import { page } from '../platform/paging';
import { found, invalid } from '../platform/refusal';
import { listApprovedLeave } from './approvals/periods';
import { notify } from './inbox';
import { activeMember, memberById } from './members/directory';
import { assertPostActive, postById } from './posts';
import { scheduleAbsenceCheck } from './roster/absences';

const standing = ({ db }: Context) => db.selectFrom('shifts').where('cancelledAt', 'is', null);

const startingOn = (ctx: Context, day: string) => {
  const { from, to } = dayBounds(day, ctx.company.timeZone);
  return standing(ctx).where('startsAt', '>=', from).where('startsAt', '<', to);
};

export const isUncovered = sql<boolean>`(leave_id is not null or is_vacated)`;

const withNames = (shifts: ReturnType<typeof standing>) =>
  shifts
    .innerJoin('posts', 'posts.id', 'postId')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['shifts.id', 'postId', 'memberId', 'startsAt', 'endsAt'])
    .select(['posts.name as postName', 'members.name as memberName'])
    .select(isUncovered.as('isUncovered'));

const isOnRoster = sql<boolean>`(cancelled_at is null or is_vacated)`;

/** Includes the cancelled shifts of leavers that still need cover. */
export const selectShiftsWithVacated = ({ db }: Context) =>
  withNames(db.selectFrom('shifts').where(isOnRoster));

/** A member's shifts that overlap a period, earliest first. */
export const shiftsOf = (
  ctx: Context,
  memberId: string,
  from: string,
  to: string,
): Promise<Shift[]> =>
  withNames(standing(ctx))
    .where('memberId', '=', memberId)
    .where('startsAt', '>', plus(from, -LONGEST_SHIFT_MS))
    .where('startsAt', '<', to)
    .where('endsAt', '>', from)
    .orderBy('startsAt')
    .execute();

export async function comingShiftsOf(ctx: Context, memberId: string): Promise<Shift[]> {
  const shifts = await shiftsOf(ctx, memberId, ctx.now, plus(ctx.now, 7 * DAY));
  return shifts.filter((shift) => !shift.isUncovered);
}

export const listShiftsStartingIn = async (
  ctx: Context,
  memberId: string,
  from: string,
  to: string,
): Promise<Shift[]> =>
  (await shiftsOf(ctx, memberId, from, to)).filter((shift) => shift.startsAt >= from);

/** Cancelled shifts are omitted. */
export const listShiftsByIds = (ctx: Context, shiftIds: string[]): Promise<Shift[]> =>
  withNames(standing(ctx)).where('shifts.id', 'in', shiftIds).orderBy('startsAt').execute();

export const findShift = async (ctx: Context, shiftId: string): Promise<Shift | undefined> =>
  (await listShiftsByIds(ctx, [shiftId]))[0];

export const countShifts = (ctx: Context, day: string) =>
  found(startingOn(ctx, day).select(ctx.db.fn.countAll<number>().as('shifts')));

const cancelShifts = ({ db, now }: Context, { isVacated }: { isVacated: boolean }) =>
  db.updateTable('shifts').set({ cancelledAt: now, isVacated }).where(isOnRoster).returningAll();

export async function cancelComingShifts(ctx: Context, memberId: string): Promise<number> {
  const cancelled = await cancelShifts(ctx, { isVacated: true })
    .where('memberId', '=', memberId)
    .where('startsAt', '>', ctx.now)
    .execute();
  return cancelled.length;
}

export async function notifyOfShift(
  ctx: Context,
  text: TextKey,
  shift: Pick<Shift, 'memberId' | 'postId' | 'startsAt'>,
  extraParams: TextParams = {},
): Promise<void> {
  const { language } = await memberById(ctx, shift.memberId);
  const params = {
    ...extraParams,
    post: (await postById(ctx, shift.postId)).name,
    time: timeFormats(ctx.company.timeZone, language).dateTime(shift.startsAt),
  };
  await notify(ctx, [shift.memberId], { text, params, link: '/duty' });
}

type ShiftPeriod = Pick<Shift, 'startsAt' | 'endsAt'>;

export const lockMemberShifts = (ctx: Context, memberId: string): Promise<void> =>
  takeTurn(ctx.db, `shifts of ${memberId}`);

/** Returns why `memberId` cannot work the period, or null. `releasedShiftId` is one that they give up. */
export async function findScheduleConflict(
  ctx: Context,
  memberId: string,
  { startsAt, endsAt }: ShiftPeriod,
  releasedShiftId?: string,
): Promise<{ text: TextKey; params: TextParams } | null> {
  const member = await activeMember(ctx, memberId);
  const params = { name: member.name };
  if (!hasRole(member, fieldStaff)) return { text: 'shifts.notFieldStaff', params };
  const leave = await listApprovedLeave(ctx, {
    memberIds: [memberId],
    from: startsAt,
    to: plus(startsAt, 1),
  });
  if (leave.length > 0) return { text: 'shifts.onLeave', params };
  const overlap = (await shiftsOf(ctx, memberId, startsAt, endsAt)).find(
    ({ id }) => id !== releasedShiftId,
  );
  return overlap ? { text: 'shifts.overlap', params: { ...params, post: overlap.postName } } : null;
}

async function assertAvailable(ctx: Context, memberId: string, period: ShiftPeriod): Promise<void> {
  await lockMemberShifts(ctx, memberId);
  const scheduleConflict = await findScheduleConflict(ctx, memberId, period);
  if (scheduleConflict) throw invalid('memberId', scheduleConflict.text, scheduleConflict.params);
}

/** Copies the first clock-in and its correction to the shift, so that one index finds late guards. */
export async function refreshShiftClockIn({ db }: Context, shiftId: string): Promise<void> {
  // Locking first gives the update a snapshot that includes a concurrent clock-in or review.
  await db.selectFrom('shifts').select('id').where('id', '=', shiftId).forNoKeyUpdate().execute();
  await db
    .updateTable('shifts')
    .set({
      // The lower bound on `at` lets the index be used.
      clockedInAt: sql`(select min(at) from attendance
        where member_id = shifts.member_id and at >= shifts.starts_at - interval '1 day'
          and shift_id = shifts.id and type = 'in' and review is distinct from 'rejected')`,
      correctedInAt: sql`(select starts_at from approvals
        where shift_id = shifts.id and requester_id = shifts.member_id and state = 'approved'
          and details->>'type' = 'in' order by decided_at desc limit 1)`,
    })
    .where('id', '=', shiftId)
    .execute();
}

export async function setShiftMember(ctx: Context, shift: Shift, memberId: string): Promise<void> {
  await ctx.db
    .updateTable('shifts')
    .set({ memberId, leaveId: null, cancelledAt: null, isVacated: false })
    .where('id', '=', shift.id)
    .execute();
  await refreshShiftClockIn(ctx, shift.id);
  await notifyOfShift(ctx, 'shifts.plannedNotice', { ...shift, memberId });
  ctx.live.changed('shifts');
}

export type NewShift = Pick<Shift, 'postId' | 'memberId' | 'startsAt' | 'endsAt'>;

/** The caller must hold the member's shift lock and have checked for conflicts. */
export async function insertShift(ctx: Context, shift: NewShift): Promise<{ id: string }> {
  await assertPostActive(ctx, shift.postId);
  await scheduleAbsenceCheck(ctx, shift.startsAt);
  return ctx.db.insertInto('shifts').values(shift).returning('id').executeTakeFirstOrThrow();
}

export const shiftHandlers: Handlers<typeof shiftRoutes> = {
  list: (ctx, input) =>
    page(withNames(startingOn(ctx, input.day)), ['shifts.startsAt', 'asc'], input),

  async create(ctx, input) {
    await assertAvailable(ctx, input.memberId, input);
    await notifyOfShift(ctx, 'shifts.plannedNotice', input);
    return insertShift(ctx, input);
  },

  async cover(ctx, { shiftId, memberId }) {
    const shift = await found(
      selectShiftsWithVacated(ctx)
        .where('shifts.id', '=', shiftId)
        .where(isUncovered)
        .forUpdate('shifts'),
    );
    await assertAvailable(ctx, memberId, shift);
    await setShiftMember(ctx, shift, memberId);
  },

  async cancel(ctx, { shiftId }) {
    await notifyOfShift(
      ctx,
      'shifts.cancelledNotice',
      await found(cancelShifts(ctx, { isVacated: false }).where('id', '=', shiftId)),
    );
  },
};
