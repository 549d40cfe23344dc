import { listDays } from '@watchround/core/calendar';
import type { Period } from '@watchround/core/fields';
import { sql } from 'kysely';
import { getPeriodBounds, getToday } from '../../platform/companyTime';
import type { Context } from '../../platform/context';
import { found } from '../../platform/refusal';

const MAX_GROUP_COUNT = 50;

function selectCounts(ctx: Context, { from, to }: Period) {
  const isOpened = sql`created_at >= ${from} and created_at < ${to}`;
  const isResolved = sql`resolved_at >= ${from} and resolved_at < ${to}`;
  const isOverdue = sql`resolved_at is null and due_on < ${getToday(ctx)}`;
  return ctx.db
    .selectFrom('issues')
    .select([
      sql<number>`count(*) filter (where ${isOpened})`.as('opened'),
      sql<number>`count(*) filter (where ${isResolved})`.as('resolved'),
      sql<number>`count(*) filter (where ${isOverdue})`.as('overdue'),
      sql<
        number | null
      >`1000 * extract(epoch from avg(resolved_at - created_at) filter (where ${isResolved}))`.as(
        'meanResolutionMs',
      ),
    ])
    .where(sql<boolean>`(${isOpened} or ${isResolved} or ${isOverdue})`);
}

/** The groups with the most overdue issues come first. */
function countByGroup(
  ctx: Context,
  bounds: Period,
  column: 'ownerId' | 'postId',
  table: 'members' | 'posts',
) {
  return selectCounts(ctx, bounds)
    .select([
      sql.ref<string>(column).as('id'),
      sql<string>`(select name from ${sql.table(table)} where id = ${sql.ref(`issues.${column}`)})`.as(
        'name',
      ),
    ])
    .where(column, 'is not', null)
    .groupBy(column)
    .orderBy('overdue', 'desc')
    .orderBy('opened', 'desc')
    .limit(MAX_GROUP_COUNT)
    .execute();
}

async function countByDay(
  { db, company }: Context,
  { from, to }: Period,
  column: 'createdAt' | 'resolvedAt',
) {
  const rows = await db
    .selectFrom('issues')
    .select([
      sql<string>`(${sql.ref(column)} at time zone ${company.timeZone})::date`.as('day'),
      db.fn.countAll<number>().as('count'),
    ])
    .where(column, '>=', from)
    .where(column, '<', to)
    .groupBy('day')
    .execute();
  return new Map(rows.map(({ day, count }) => [day, count]));
}

export async function getIssueStatistics(ctx: Context, period: Period) {
  const bounds = getPeriodBounds(ctx, period);
  const openedByDay = await countByDay(ctx, bounds, 'createdAt');
  const resolvedByDay = await countByDay(ctx, bounds, 'resolvedAt');
  return {
    ...(await found(selectCounts(ctx, bounds))),
    days: listDays(period.from, period.to).map((day) => ({
      day,
      opened: openedByDay.get(day) ?? 0,
      resolved: resolvedByDay.get(day) ?? 0,
    })),
    owners: await countByGroup(ctx, bounds, 'ownerId', 'members'),
    posts: await countByGroup(ctx, bounds, 'postId', 'posts'),
  };
}
