import { formatMonth, getMonth } from '@watchround/core/calendar';
import type { WaitingItem } from '@watchround/core/routes/waiting';
import { sql, type RawBuilder } from 'kysely';
import { getToday } from '../../platform/companyTime';
import { oversees, type MemberContext } from '../../platform/context';

const LOOKBACK_MONTH_COUNT = 12;

/**
 * Like EXISTS, but the ordering makes the planner use the index on `indexedColumn`. For EXISTS it
 * expects an early match, and scans the whole table for a month that has none.
 */
const hasRow = (source: RawBuilder<unknown>, indexedColumn: string) =>
  sql`((select true from ${source} order by ${sql.ref(indexedColumn)} limit 1) is not null)`;

const isActiveMember = sql`(select status = 'active' from members where members.id = member_id)`;

/** Must match the members that `measureRates` returns, since a month without any cannot be published. */
const hasRecords = sql.join(
  [
    hasRow(
      sql`shifts where starts_at >= month_start and starts_at < month_end
        and cancelled_at is null and leave_id is null and ends_at <= checked_at and ${isActiveMember}`,
      'startsAt',
    ),
    hasRow(
      sql`runs where started_at >= month_start and started_at < month_end
        and ended_at is not null and ${isActiveMember}`,
      'startedAt',
    ),
    hasRow(
      sql`inspections, unnest(guard_ids) guard (member_id)
        where inspected_at >= month_start and inspected_at < month_end
          and parent_id is null and ${isActiveMember}`,
      'inspectedAt',
    ),
  ],
  sql` or `,
);

/**
 * An ended month waits for admins until it is published, and for supervisors until it is rated. Before
 * the latest month only calculated ones wait, so that unused evaluations do not accumulate.
 */
export async function listMonthsToEvaluate(ctx: MemberContext): Promise<WaitingItem[]> {
  if (!oversees(ctx)) return [];
  const { me, company } = ctx;
  const isAdmin = me.role === 'admin';
  const hasUnratedDraft = hasRow(
    sql`evaluations where month = first_day and rater_id is null and member_id <> ${me.id}`,
    'rank',
  );
  // A month's rows are published together, so its first row has its state. Null means not calculated.
  const { rows } = await sql<{ month: string; monthEnd: string }>`
    with ended_month as materialized (
      select age, midnight::date as first_day, ${ctx.now}::timestamptz as checked_at,
        midnight at time zone ${company.timeZone} as month_start,
        (midnight + interval '1 month') at time zone ${company.timeZone} as month_end,
        (select published_at is not null from evaluations
          where month = midnight::date order by rank limit 1) as is_published
      from generate_series(1, ${LOOKBACK_MONTH_COUNT}) age,
        lateral (select ${getMonth(getToday(ctx))}::date - make_interval(months => age) as midnight) local_start)
    select first_day as month, month_end from ended_month
    where (not is_published or (is_published is null and age = 1)) and (${hasRecords})
      and (${isAdmin} or is_published is null or ${hasUnratedDraft})`.execute(ctx.db);
  return rows.map(({ month, monthEnd }) => ({
    // A month is not a record, so its id derives from its date.
    id: `00000000-0000-4000-8000-0000${month.replaceAll('-', '')}`,
    text: isAdmin ? 'waiting.publishEvaluations' : 'waiting.rateEvaluations',
    params: { month: formatMonth(month, ctx.caller.language) },
    link: `/evaluations?month=${month}`,
    at: monthEnd,
    hasDeadline: false,
  }));
}
