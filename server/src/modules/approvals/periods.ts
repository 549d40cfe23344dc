import type { leaveTypes } from '@watchround/core/rules/approvals';
import { sql, type NotNull } from 'kysely';
import type { Context } from '../../platform/context';

/** Instants: `from` is inclusive and `to` is exclusive. */
interface PeriodFilter {
  from: string;
  to: string;
  memberIds?: string[];
}

function selectApproved(
  { db }: Context,
  kind: 'leave' | 'overtime' | 'correction',
  memberIds: string[] | undefined,
) {
  return db
    .selectFrom('approvals')
    .select(['approvals.id', 'requesterId as memberId'])
    .where('state', '=', 'approved')
    .where('kind', '=', kind)
    .$if(memberIds !== undefined, (query) =>
      query.where('requesterId', '=', sql<string>`any(${memberIds})`),
    );
}

const selectOverlapping = (ctx: Context, kind: 'leave' | 'overtime', filter: PeriodFilter) =>
  selectApproved(ctx, kind, filter.memberIds)
    .select(['startsAt', 'endsAt'])
    .where('endsAt', '>', filter.from)
    .where('startsAt', '<', filter.to)
    .orderBy('startsAt')
    .$narrowType<{ startsAt: NotNull; endsAt: NotNull }>();

export const listApprovedLeave = (ctx: Context, filter: PeriodFilter) =>
  selectOverlapping(ctx, 'leave', filter)
    .select(sql<(typeof leaveTypes)[number]>`details->>'leaveType'`.as('leaveType'))
    .execute();

export const listApprovedOvertime = (ctx: Context, filter: PeriodFilter) =>
  selectOverlapping(ctx, 'overtime', filter).execute();

/** The latest correction of each clock-in and clock-out, for the shifts that start in the period. */
export function selectApprovedCorrections(ctx: Context, { from, to, memberIds }: PeriodFilter) {
  const type = sql<'in' | 'out'>`details->>'type'`;
  return selectApproved(ctx, 'correction', memberIds)
    .innerJoin('shifts', 'shifts.id', 'shiftId')
    .distinctOn(['shifts.id', type])
    .select(['shifts.id as shiftId', 'approvals.startsAt as at', type.as('type')])
    .where('shifts.startsAt', '>=', from)
    .where('shifts.startsAt', '<', to)
    .orderBy('shifts.id')
    .orderBy(type)
    .orderBy('decidedAt', 'desc')
    .$narrowType<{ at: NotNull }>();
}

export const listApprovedCorrections = (ctx: Context, filter: PeriodFilter) =>
  selectApprovedCorrections(ctx, filter).execute();
