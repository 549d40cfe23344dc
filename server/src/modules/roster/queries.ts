import { getWeekStart, WEEK_LENGTH } from '@watchround/core/calendar';
import type { Roster, RosterShift } from '@watchround/core/routes/roster';
import { LATE_AFTER_MINUTES } from '@watchround/core/rules/attendance';
import { getLicenceStatus } from '@watchround/core/rules/licence';
import { dayOf, plusDays } from '@watchround/core/time';
import { sql } from 'kysely';
import { getPeriodBounds } from '../../platform/companyTime';
import type { Context } from '../../platform/context';
import { found } from '../../platform/refusal';
import { listApprovedLeave } from '../approvals/periods';
import { selectShiftsWithVacated } from '../shifts';

const arrivedAt = sql<string | null>`coalesce(corrected_in_at, clocked_in_at)`;

// The condition of a partial index, so that a day's punctual shifts are never read.
const isUnattendedAtStart = sql<boolean>`coalesce(corrected_in_at, clocked_in_at, 'infinity') > starts_at`;

const lateAt = sql`shifts.starts_at + make_interval(mins => ${LATE_AFTER_MINUTES})`;

const createArrivalExpression = (now: string) => sql<RosterShift['arrival']>`case
  when ${arrivedAt} <= ${lateAt} then 'on_time'
  when ${arrivedAt} is not null then 'late'
  when leave_id is null and not is_vacated and ${lateAt} < ${now} then 'absent'
  else 'planned' end`;

export const selectRosterShifts = (ctx: Context) =>
  selectShiftsWithVacated(ctx).select([
    'isVacated',
    arrivedAt.as('arrivedAt'),
    createArrivalExpression(ctx.now).as('arrival'),
  ]);

export function selectLateAndAbsent(ctx: Context, day: string) {
  const { from, to } = getPeriodBounds(ctx, { from: day, to: day });
  return selectRosterShifts(ctx)
    .where('startsAt', '>=', from)
    .where('startsAt', '<', to)
    .where(isUnattendedAtStart)
    .where(createArrivalExpression(ctx.now), 'in', ['late', 'absent']);
}

export const countLateAndAbsent = (ctx: Context, day: string) =>
  found(
    selectLateAndAbsent(ctx, day)
      .clearSelect()
      .select(ctx.db.fn.countAll<number>().as('lateOrAbsent')),
  );

function getWeekBounds(ctx: Context, day: string): { from: string; to: string } {
  const monday = getWeekStart(day);
  return getPeriodBounds(ctx, { from: monday, to: plusDays(monday, WEEK_LENGTH - 1) });
}

export function listWeekShifts(ctx: Context, postId: string, day: string) {
  const { from, to } = getWeekBounds(ctx, day);
  return selectRosterShifts(ctx)
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('staffDetails')
          .select(['licenceNo', 'licenceExpiresOn'])
          .whereRef('staffDetails.memberId', '=', 'shifts.memberId')
          .as('licence'),
      (join) => join.onTrue(),
    )
    .selectAll('licence')
    .where('postId', '=', postId)
    .where('startsAt', '>=', from)
    .where('startsAt', '<', to)
    .orderBy('startsAt')
    .orderBy('members.name')
    .execute();
}

export async function loadRoster(ctx: Context, postId: string, day: string): Promise<Roster> {
  const shifts = await listWeekShifts(ctx, postId, day);
  const previousShifts = await listWeekShifts(ctx, postId, plusDays(day, -WEEK_LENGTH));
  const memberNames = new Map(
    [...shifts, ...previousShifts].map(({ memberId, memberName }) => [memberId, memberName]),
  );
  const leave = (await listApprovedLeave(ctx, getWeekBounds(ctx, day))).flatMap((entry) => {
    const memberName = memberNames.get(entry.memberId);
    return memberName ? [{ ...entry, memberName }] : [];
  });
  const hasExpiredLicence = (shift: (typeof shifts)[number]) =>
    getLicenceStatus(shift, dayOf(shift.startsAt, ctx.company.timeZone)) === 'expired';
  return {
    shifts: shifts.map((shift) => ({ ...shift, hasExpiredLicence: hasExpiredLicence(shift) })),
    leave,
  };
}
