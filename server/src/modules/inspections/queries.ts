import type { Period } from '@watchround/core/fields';
import { overseers } from '@watchround/core/roles';
import type { FullInspection } from '@watchround/core/routes/inspections';
import { sql } from 'kysely';
import { getPeriodBounds } from '../../platform/companyTime';
import type { Context, MemberContext } from '../../platform/context';
import { found } from '../../platform/refusal';
import { listHistory } from '../history';
import { attachmentsOf } from '../media/attachments';
import { selectStaffedShifts } from '../office/postStaff';
import { postById } from '../posts';
import { isInspectionVisible } from '../recordAccess';
import { getOwnPostBounds, type InspectionRow } from './planning';

const MAX_RECURRING_FAILURES = 50;

export const selectVisibleInspections = (ctx: MemberContext) =>
  ctx.db
    .selectFrom('inspections')
    .innerJoin('members', 'members.id', 'inspectorId')
    .innerJoin('posts', 'posts.id', 'inspections.postId')
    .selectAll('inspections')
    .select(['members.name as inspectorName', 'posts.name as postName'])
    .where(isInspectionVisible(ctx));

export async function getInspection(
  ctx: MemberContext,
  { inspectionId }: { inspectionId: string },
): Promise<FullInspection> {
  const guardNames = sql<string[]>`array(
    select name from members guard where guard.id = any(inspections.guard_ids) order by name)`;
  const inspection = await found(
    selectVisibleInspections(ctx)
      .select(guardNames.as('guardNames'))
      .where('inspections.id', '=', inspectionId),
  );
  const photos = await attachmentsOf(
    ctx,
    inspection.answers.flatMap((answer) => answer.photoIds),
  );
  const items = inspection.items.map((item, index) => {
    const answer = inspection.answers[index];
    return {
      ...item,
      result: answer?.result ?? null,
      finding: answer?.finding ?? '',
      media: photos.filter(({ id }) => answer?.photoIds.includes(id)),
    };
  });
  return {
    ...inspection,
    items,
    post: await postById(ctx, inspection.postId),
    history: await listHistory(ctx, inspectionId),
  };
}

/** The post's staff, the supervisors and the admins. The inspector is omitted, since they recheck. */
const listOwnerOptions = (ctx: Context, { postId, plannedOn, inspectorId }: InspectionRow) =>
  ctx.db
    .selectFrom('members')
    .select(['id', 'name'])
    .where('status', '=', 'active')
    .where('id', '!=', inspectorId)
    .where((eb) =>
      eb('role', 'in', overseers).or(
        'id',
        'in',
        selectStaffedShifts(ctx, getOwnPostBounds(ctx, plannedOn))
          .select('memberId')
          .where('postId', '=', postId),
      ),
    )
    .orderBy('name')
    .execute();

export async function listAssignedInspections(ctx: MemberContext) {
  const inspections = await selectVisibleInspections(ctx)
    .where('inspectorId', '=', ctx.me.id)
    .where('state', '=', 'planned')
    .orderBy('plannedOn')
    .execute();
  const assignments = [];
  for (const inspection of inspections)
    assignments.push({
      ...inspection,
      ownerOptions: inspection.parentId ? [] : await listOwnerOptions(ctx, inspection),
    });
  return assignments;
}

/** Rechecks are not counted. */
export async function getInspectionStatistics(ctx: Context, period: Period) {
  const { from, to } = getPeriodBounds(ctx, period);
  const isCounted = sql<boolean>`inspected_at >= ${from} and inspected_at < ${to} and parent_id is null`;
  const posts = await ctx.db
    .selectFrom('posts')
    .leftJoin('inspections', (join) => join.onRef('postId', '=', 'posts.id').on(isCounted))
    .select(({ fn }) => [
      'posts.id',
      'name',
      fn.count<number>('inspections.id').as('count'),
      fn.countAll<number>().filterWhere('state', '=', 'failed').as('failedCount'),
      sql<number | null>`round(avg(score))`.as('meanScore'),
      fn.max('inspectedAt').as('lastAt'),
    ])
    .groupBy(['posts.id', 'name'])
    .orderBy('count')
    .orderBy('name')
    .execute();
  const failures = await sql<{ postName: string; title: string; count: number }>`
    select (select name from posts where id = post_id) as post_name, title, count(*)
    from inspections, unnest(failed_titles) title
    where ${isCounted}
    group by post_id, title having count(*) > 1
    order by count(*) desc, title limit ${MAX_RECURRING_FAILURES}`.execute(ctx.db);
  return { posts, recurringFailures: failures.rows };
}
