import type { Emergency } from '@watchround/core/routes/emergencies';
import { LONGEST_SHIFT_MS } from '@watchround/core/routes/shifts';
import { LONGEST_DUTY_MS } from '@watchround/core/rules/track';
import { plus } from '@watchround/core/time';
import type { Context } from '../../platform/context';
import type { EmergencyRow } from './queries';

/** Includes staff who only had a shift there, since their clock-in may still be queued offline. */
function listStaffOnPost(
  { db, now }: Context,
  postId: string,
  { startedAt, resolvedAt }: EmergencyRow,
) {
  const endedAt = resolvedAt ?? now;
  const spans = db
    .selectFrom('dutySpans as span')
    .select('span.memberId')
    .where('span.endsAt', '>', startedAt)
    .where('span.endsAt', '<=', plus(endedAt, LONGEST_DUTY_MS))
    .where('span.startsAt', '<=', endedAt);
  const clockedIn = spans
    .innerJoin('attendance', 'attendance.id', 'span.id')
    .where('attendance.postId', '=', postId);
  const patrolling = spans
    .innerJoin('runs', 'runs.id', 'span.id')
    .innerJoin('routes', 'routes.id', 'runs.routeId')
    .where('routes.postId', '=', postId);
  const scheduled = db
    .selectFrom('shifts')
    .select('memberId')
    .where('postId', '=', postId)
    .where('cancelledAt', 'is', null)
    .where('startsAt', '>', plus(startedAt, -LONGEST_SHIFT_MS))
    .where('startsAt', '<=', startedAt)
    .where('endsAt', '>', startedAt);
  return db
    .selectFrom('members')
    .select(['id', 'name'])
    .where('id', 'in', clockedIn.union(patrolling).union(scheduled))
    .orderBy('name')
    .execute();
}

export async function listRollCall(
  ctx: Context,
  emergency: EmergencyRow,
): Promise<Emergency['rollCall']> {
  if (!emergency.postId) return [];
  const marks = await ctx.db
    .selectFrom('rollCallMarks')
    .select('personId')
    .where('emergencyId', '=', emergency.id)
    .execute();
  const accountedIds = new Set(marks.map((mark) => mark.personId));
  const staff = await listStaffOnPost(ctx, emergency.postId, emergency);
  return staff.map((person) => ({
    ...person,
    isVisitor: false,
    isAccounted: accountedIds.has(person.id),
  }));
}
