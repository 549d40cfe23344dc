import type { RollCallEntry } from '@watchround/core/routes/emergencies';
import { LONGEST_SHIFT_MS } from '@watchround/core/routes/shifts';
import { plus } from '@watchround/core/time';
import type { Context } from '../../platform/context';
import { selectPostDuties } from '../attendance/postDuties';
import { listVisitorsInside } from '../gate/visitors';
import type { EmergencyRow } from './queries';

/** Includes staff who only had a shift there, since their clock-in may still be queued offline. */
function listStaffOnPost(ctx: Context, postId: string, startedAt: string) {
  const { db, now } = ctx;
  const onDuty = selectPostDuties(ctx)
    .select('memberId')
    .where('postId', '=', postId)
    .where('endsAt', '>', startedAt)
    .where('startsAt', '<=', now);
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
    .where('id', 'in', onDuty.union(scheduled))
    .orderBy('name')
    .execute();
}

/** Live while the emergency is active; afterwards, the list as it was at resolution. */
export async function listRollCall(
  ctx: Context,
  emergency: EmergencyRow,
): Promise<RollCallEntry[]> {
  const { id, postId, finalRollCall } = emergency;
  if (finalRollCall || !postId) return finalRollCall ?? [];
  const marks = await ctx.db
    .selectFrom('rollCallMarks')
    .select('personId')
    .where('emergencyId', '=', id)
    .execute();
  const accountedIds = new Set(marks.map((mark) => mark.personId));
  const toEntries = (people: { id: string; name: string }[], isVisitor: boolean) =>
    people.map((person) => ({
      id: person.id,
      name: person.name,
      isVisitor,
      isAccounted: accountedIds.has(person.id),
    }));
  return [
    ...toEntries(await listStaffOnPost(ctx, postId, emergency.startedAt), false),
    ...toEntries(await listVisitorsInside(ctx, postId), true),
  ];
}
