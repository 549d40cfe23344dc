import type { Attendance } from '@watchround/core/routes/attendance';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../platform/context';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';

const isCountedClockIn = sql<boolean>`type = 'in' and review is distinct from 'rejected'`;

const selectLatestCorrection = (type: Expression<string>) => sql<Attendance['correction']>`(
  select jsonb_build_object('approvalId', id, 'at', details->>'at') from approvals
  where shift_id = attendance.shift_id and requester_id = attendance.member_id
    and state = 'approved' and details->>'type' = ${type}
  order by decided_at desc limit 1)`;

const clockOutCorrection = sql<Attendance['clockOutCorrection']>`
  case when 'no_clock_out' = any(attendance.flags) then ${selectLatestCorrection(sql.lit('out'))} end`;

// The approval of a missing clock-out's correction counts as the review of that flag.
const needsReview = sql<boolean>`not attendance.flags <@ case
  when ${clockOutCorrection} is null then attendance.reviewed_flags
  else array_append(attendance.reviewed_flags, 'no_clock_out') end`;

export const records = ({ db }: Context) =>
  db
    .selectFrom('attendance')
    .innerJoin('members', 'members.id', 'attendance.memberId')
    .leftJoin('posts', 'posts.id', 'attendance.postId')
    .selectAll('attendance')
    .select([
      'members.name as memberName',
      'posts.name as postName',
      selectLatestCorrection(sql.ref('attendance.type')).as('correction'),
      clockOutCorrection.as('clockOutCorrection'),
      needsReview.as('needsReview'),
    ])
    .select(
      sql<number | null>`(select extract(epoch from attendance.at - clock_in.at) * 1000
        from attendance clock_in where clock_in.id = attendance.clock_in_id)`.as('workedMs'),
    );

export function listAttendanceOfDay(
  ctx: Context,
  filter: { day: string; flagged: boolean; cursor?: string },
) {
  const all = records(ctx).where('day', '=', filter.day);
  return page(filter.flagged ? all.where(needsReview) : all, ['attendance.at', 'desc'], filter);
}

export const countAttendance = ({ db }: Context, day: string) =>
  found(
    db
      .selectFrom('attendance')
      .select(({ fn }) => [
        fn.count<number>('memberId').distinct().filterWhere(isCountedClockIn).as('clockedIn'),
        fn.countAll<number>().filterWhere(needsReview).as('flagged'),
      ])
      .where('day', '=', day),
  );
