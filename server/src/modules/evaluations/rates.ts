import { getNextMonth } from '@watchround/core/calendar';
import { patrollers } from '@watchround/core/roles';
import { LATE_AFTER_MINUTES } from '@watchround/core/rules/attendance';
import { type EvaluationRates } from '@watchround/core/rules/evaluation';
import { plusDays } from '@watchround/core/time';
import { sql } from 'kysely';
import { getPeriodBounds } from '../../platform/companyTime';
import type { Context } from '../../platform/context';
import { selectApprovedCorrections } from '../approvals/periods';

type MeasuredRates = Omit<EvaluationRates, 'rating'> & { memberId: string; postId: string | null };

/** The rates of each active member who had a finished shift, a run or an inspection in `month`. */
export async function measureRates(ctx: Context, month: string): Promise<MeasuredRates[]> {
  const lastDay = plusDays(getNextMonth(month), -1);
  const { from, to } = getPeriodBounds(ctx, { from: month, to: lastDay });

  const arrivals = sql`
    select shift.member_id, shift.post_id, shift.starts_at, shift.ends_at,
      coalesce(correction.at, clock_in.at) as arrived_at
    from shifts shift
      left join ${selectApprovedCorrections(ctx, { from, to })} correction
        on correction.shift_id = shift.id and correction.type = 'in'
      left join (
        select shift_id, member_id, min(at) as at from attendance
        where day between ${month} and ${lastDay} and type = 'in' and valid is not false
        group by shift_id, member_id
      ) clock_in on clock_in.shift_id = shift.id and clock_in.member_id = shift.member_id
    where shift.starts_at >= ${from} and shift.starts_at < ${to} and shift.ends_at <= ${ctx.now}
      and cancelled_at is null and leave_id is null`;

  const shiftRates = sql`
    select member_id, mode() within group (order by post_id) as post_id,
      avg((arrived_at is not null)::int) as attendance,
      avg((arrived_at <= starts_at + make_interval(mins => ${LATE_AFTER_MINUTES}))::int) as punctuality
    from arrival group by member_id`;

  // A missed point whose deduction was reversed, by an excuse or an appeal, counts as completed.
  const ownRunPoints = sql`
    select member_id, point_count, missed_count
    from runs left join (
      select link, sum(case when is_reversal then -1 else 1 end) as missed_count
      from credit_events where kind = 'patrol' and at >= ${from} group by link
    ) deduction on deduction.link = '/runs/' || runs.id
    where started_at >= ${from} and started_at < ${to} and ended_at is not null`;

  // Any guard's run satisfies a round, so a colleague's round is completed and an unstarted one is
  // missed, or left out if it was excused. A call to an emergency exempts the member from the shift's
  // remaining rounds.
  const otherRoundPoints = sql`
    select arrival.member_id, rounds.point_count, case when run_id is null then rounds.point_count end
    from arrival
      join members on members.id = arrival.member_id and members.role = any(${patrollers})
      cross join lateral (
        select point_count, run_id, closes_at from rounds
        where post_id = arrival.post_id and due_at >= greatest(arrival.starts_at, arrived_at)
          and due_at < arrival.ends_at and closes_at <= ${ctx.now}
          and (run_id is not null or excused_at is null) offset 0) rounds
      left join runs on runs.id = rounds.run_id
    where arrived_at is not null and runs.member_id is distinct from arrival.member_id
      and not exists (
        select from patrol_releases where member_id = arrival.member_id
          and at >= arrived_at and at < rounds.closes_at)`;

  const patrolRates = sql`
    select member_id, 1 - coalesce(sum(missed_count), 0) / nullif(sum(point_count), 0) as patrol
    from (${ownRunPoints} union all ${otherRoundPoints}) points group by member_id`;

  // An inspection against which the guard appealed with success is left out.
  const inspectionRates = sql`
    select member_id, avg(score) / 100 as inspections from inspections, unnest(guard_ids) guard (member_id)
    where inspected_at >= ${from} and inspected_at < ${to} and parent_id is null
      and not exists (
        select from credit_events reversal where reversal.member_id = guard.member_id
          and cause = 'inspection:' || inspections.id and is_reversal)
    group by member_id`;

  const { rows } = await sql<MeasuredRates>`
    with arrival as (${arrivals})
    select member_id, post_id, attendance, punctuality, patrol, inspections
    from (${shiftRates}) shift_rates
      full join (${patrolRates}) patrol_rates using (member_id)
      full join (${inspectionRates}) inspection_rates using (member_id)
    where member_id in (select id from members where status = 'active')`.execute(ctx.db);
  return rows;
}
