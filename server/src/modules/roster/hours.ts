import type { Period } from '@watchround/core/fields';
import type { Download } from '@watchround/core/route';
import { between, DAY, HOUR } from '@watchround/core/time';
import { sql } from 'kysely';
import { getPeriodBounds } from '../../platform/companyTime';
import type { Context } from '../../platform/context';
import type { Call } from '../../platform/handlers';
import { page } from '../../platform/paging';
import {
  listApprovedLeave,
  listApprovedOvertime,
  selectApprovedCorrections,
} from '../approvals/periods';
import { csvExport } from '../csvExport';

interface ClockedHours {
  memberId: string;
  plannedHours: number | null;
  workedHours: number | null;
  unreviewedHours: number | null;
  missingClockOutCount: number | null;
}

/**
 * One row per clock-in, and per corrected shift that has none. Approved corrections replace a
 * shift's first clock-in and last clock-out, and a rejected record has no time.
 */
function selectWorkPeriods(ctx: Context, period: Period, memberIds: string[]) {
  return sql`
    with record as (
      select id, member_id, shift_id, clock_in_id, type, valid, at,
        case when review is distinct from 'rejected' then at end as counted_at
      from attendance where member_id = any(${memberIds}) and day between ${period.from} and ${period.to}
    ), clocked as (
      select clock_in.member_id, clock_in.shift_id, clock_in.counted_at as in_at, clock_out.counted_at as out_at,
        clock_in.valid as is_in_valid, clock_out.valid as is_out_valid,
        lag(clock_in.id) over shift_order as previous_id, lead(clock_in.id) over shift_order as next_id
      from record clock_in left join record clock_out on clock_out.clock_in_id = clock_in.id
      where clock_in.type = 'in'
      window shift_order as (partition by clock_in.shift_id, clock_in.member_id order by clock_in.at)
    ), corrected as (
      select member_id, shift_id, max(at) filter (where type = 'in') as in_at, max(at) filter (where type = 'out') as out_at
      from ${selectApprovedCorrections(ctx, { ...getPeriodBounds(ctx, period), memberIds })} correction
      group by member_id, shift_id
    )
    select member_id, coalesce(correction.in_at, clocked.in_at) as in_at,
      coalesce(correction.out_at, clocked.out_at) as out_at,
      (correction.in_at is not null or is_in_valid) and (correction.out_at is not null or is_out_valid) as is_valid
    from clocked full join corrected using (member_id, shift_id), lateral (
      select case when previous_id is null then corrected.in_at end as in_at,
        case when next_id is null then corrected.out_at end as out_at) correction`;
}

async function listClockedHours(
  ctx: Context,
  period: Period,
  memberIds: string[],
): Promise<ClockedHours[]> {
  const { from, to } = getPeriodBounds(ctx, period);
  const { rows } = await sql<ClockedHours>`
    select * from (
      select member_id, extract(epoch from sum(ends_at - starts_at)) / 3600 as planned_hours from shifts
      where member_id = any(${memberIds}) and starts_at >= ${from} and starts_at < ${to}
        and cancelled_at is null and leave_id is null
      group by member_id
    ) planned full join (
      select member_id,
        extract(epoch from sum(out_at - in_at) filter (where out_at > in_at and is_valid)) / 3600 as worked_hours,
        extract(epoch from sum(out_at - in_at) filter (where out_at > in_at and is_valid is not true)) / 3600 as unreviewed_hours,
        count(*) filter (where in_at is not null and out_at is null) as missing_clock_out_count
      from (${selectWorkPeriods(ctx, period, memberIds)}) work_period group by member_id
    ) worked using (member_id)`.execute(ctx.db);
  return rows;
}

/** Sums, by member id, the milliseconds of `entries` that fall within `bounds`. */
function sumOverlapByMember(
  entries: { memberId: string; startsAt: string; endsAt: string }[],
  { from, to }: Period,
): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { memberId, startsAt, endsAt } of entries) {
    const overlapMs = between(startsAt > from ? startsAt : from, endsAt < to ? endsAt : to);
    totals.set(memberId, (totals.get(memberId) ?? 0) + overlapMs);
  }
  return totals;
}

/** Members with no shift, attendance, overtime or leave in `period` are omitted. */
async function readHoursPage(
  ctx: Context,
  period: Period,
  paging: { cursor?: string; size: number },
) {
  const bounds = getPeriodBounds(ctx, period);
  const { items: members, next } = await page(
    ctx.db.selectFrom('members').select(['id', 'name', 'phone', 'email']),
    ['members.name', 'asc'],
    paging,
  );
  const memberIds = members.map(({ id }) => id);
  const filter = { ...bounds, memberIds };
  const clockedRows = await listClockedHours(ctx, period, memberIds);
  const clocked = new Map(clockedRows.map((row) => [row.memberId, row]));
  const overtimeMs = sumOverlapByMember(await listApprovedOvertime(ctx, filter), bounds);
  const leaveMs = sumOverlapByMember(await listApprovedLeave(ctx, filter), bounds);
  const items = members
    .filter(({ id }) => clocked.has(id) || overtimeMs.has(id) || leaveMs.has(id))
    .map((member) => ({
      ...member,
      ...clocked.get(member.id),
      overtimeHours: (overtimeMs.get(member.id) ?? 0) / HOUR,
      leaveDays: Math.round((leaveMs.get(member.id) ?? 0) / DAY),
    }));
  return { items, next };
}

const roundHours = (hours: number | null | undefined): number => Number((hours ?? 0).toFixed(2));

export const exportHours = (call: Call, period: Period): Promise<Download> =>
  csvExport(call, {
    title: 'roster.hours',
    read: (ctx, paging) => readHoursPage(ctx, period, paging),
    columns: [
      ['common.name', (row) => row.name],
      ['people.phone', (row) => row.phone],
      ['people.email', (row) => row.email],
      ['roster.hours.planned', (row) => roundHours(row.plannedHours)],
      ['roster.hours.worked', (row) => roundHours(row.workedHours)],
      ['roster.hours.unreviewed', (row) => roundHours(row.unreviewedHours)],
      ['roster.hours.overtime', (row) => roundHours(row.overtimeHours)],
      ['roster.hours.leaveDays', (row) => row.leaveDays],
      ['roster.hours.missingClockOuts', (row) => row.missingClockOutCount ?? 0],
    ],
  });
