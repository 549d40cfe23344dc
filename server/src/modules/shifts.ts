import { fieldStaff, hasRole } from '@watchround/core/roles';
import { LONGEST_SHIFT_MS, type Shift, type shiftRoutes } from '@watchround/core/routes/shifts';
import { DAY, dayBounds, plus, timeFormats } from '@watchround/core/time';
import type { TextKey } from '@watchround/core/translate';
import type { Context } from '../platform/context';
import { takeTurn } from '../platform/database';
import type { Handlers } from '../platform/handlers';
import { page } from '../platform/paging';
import { found, invalid } from '../platform/refusal';
import { notify } from './inbox';
import { activeMember, memberById } from './members/directory';
import { postById } from './posts';

const standing = ({ db }: Context) => db.selectFrom('shifts').where('cancelledAt', 'is', null);

const startingOn = (ctx: Context, day: string) => {
  const { from, to } = dayBounds(day, ctx.company.timeZone);
  return standing(ctx).where('startsAt', '>=', from).where('startsAt', '<', to);
};

const withNames = (shifts: ReturnType<typeof standing>) =>
  shifts
    .innerJoin('posts', 'posts.id', 'postId')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['shifts.id', 'postId', 'memberId', 'startsAt', 'endsAt'])
    .select(['posts.name as postName', 'members.name as memberName']);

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

export const comingShiftsOf = (ctx: Context, memberId: string): Promise<Shift[]> =>
  shiftsOf(ctx, memberId, ctx.now, plus(ctx.now, 7 * DAY));

export const countShifts = (ctx: Context, day: string) =>
  found(startingOn(ctx, day).select(ctx.db.fn.countAll<number>().as('shifts')));

const cancelling = ({ db, now }: Context) =>
  db
    .updateTable('shifts')
    .set({ cancelledAt: now })
    .where('cancelledAt', 'is', null)
    .returningAll();

export async function cancelComingShifts(ctx: Context, memberId: string): Promise<number> {
  const cancelled = await cancelling(ctx)
    .where('memberId', '=', memberId)
    .where('startsAt', '>', ctx.now)
    .execute();
  return cancelled.length;
}

async function tellMember(
  ctx: Context,
  text: TextKey,
  shift: Pick<Shift, 'memberId' | 'postId' | 'startsAt'>,
) {
  const { language } = await memberById(ctx, shift.memberId);
  const params = {
    post: (await postById(ctx, shift.postId)).name,
    time: timeFormats(ctx.company.timeZone, language).dateTime(shift.startsAt),
  };
  await notify(ctx, [shift.memberId], { text, params, link: '/duty' });
}

export const shiftHandlers: Handlers<typeof shiftRoutes> = {
  list: (ctx, input) =>
    page(withNames(startingOn(ctx, input.day)), ['shifts.startsAt', 'asc'], input),

  async create(ctx, input) {
    const member = await activeMember(ctx, input.memberId);
    if (!hasRole(member, fieldStaff)) throw invalid('memberId', 'shifts.notFieldStaff');
    await takeTurn(ctx.db, `shifts of ${member.id}`);
    const [clash] = await shiftsOf(ctx, member.id, input.startsAt, input.endsAt);
    if (clash)
      throw invalid('memberId', 'shifts.overlap', { name: member.name, post: clash.postName });
    await tellMember(ctx, 'shifts.plannedNotice', input);
    return ctx.db.insertInto('shifts').values(input).returning('id').executeTakeFirstOrThrow();
  },

  async cancel(ctx, { shiftId }) {
    await tellMember(
      ctx,
      'shifts.cancelledNotice',
      await found(cancelling(ctx).where('id', '=', shiftId)),
    );
  },
};
