import type { RollCallEntry } from '@watchround/core/routes/emergencies';
import type { Context, MemberContext } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { listVisitorsInside } from '../gate/visitors';
import { addHistoryEntry } from '../history';
import { getDistressedMemberId, getIncident } from '../incidents/queries';
import { listStaffOnShift } from '../posts';
import { listMemberIdsOnPost } from '../tracks/duty';
import type { EmergencyRow } from './queries';

/** Includes staff who only had a shift there, since their clock-in may still be queued offline. */
async function listStaffIdsOnPost(
  ctx: Context,
  postId: string,
  startedAt: string,
): Promise<string[]> {
  const onDutyIds = await listMemberIdsOnPost(ctx, postId, startedAt, ctx.now);
  const onShift = await listStaffOnShift(ctx, postId, startedAt);
  return [...onDutyIds, ...onShift.map(({ id }) => id)];
}

/** The staff on the post, and the member in distress wherever they are. */
async function listRollCallStaff(ctx: Context, { incidentId, postId, startedAt }: EmergencyRow) {
  const memberIds = postId ? await listStaffIdsOnPost(ctx, postId, startedAt) : [];
  const distressedId = getDistressedMemberId(await getIncident(ctx, incidentId));
  if (distressedId) memberIds.push(distressedId);
  if (memberIds.length === 0) return [];
  return ctx.db
    .selectFrom('members')
    .select(['id', 'name'])
    .where('id', 'in', memberIds)
    .orderBy('name')
    .execute();
}

/** Live while the emergency is active; afterwards, the list as it was at resolution. */
export async function listRollCall(
  ctx: Context,
  emergency: EmergencyRow,
): Promise<RollCallEntry[]> {
  const { id, postId, finalRollCall } = emergency;
  if (finalRollCall) return finalRollCall;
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
  const visitors = postId ? await listVisitorsInside(ctx, postId) : [];
  return [
    ...toEntries(await listRollCallStaff(ctx, emergency), false),
    ...toEntries(visitors, true),
  ];
}

/** `emergency` must be locked. */
export async function markRollCall(
  ctx: MemberContext,
  emergency: EmergencyRow,
  { personId, isAccounted }: { personId: string; isAccounted: boolean },
): Promise<void> {
  const person = (await listRollCall(ctx, emergency)).find(({ id }) => id === personId);
  if (!person) throw notFound();
  if (person.isAccounted === isAccounted) return;
  const mark = { emergencyId: emergency.id, personId };
  if (isAccounted) await ctx.db.insertInto('rollCallMarks').values(mark).execute();
  else
    await ctx.db
      .deleteFrom('rollCallMarks')
      .where((eb) => eb.and(mark))
      .execute();
  await addHistoryEntry(ctx, emergency.id, {
    text: isAccounted ? 'emergencies.log.accounted' : 'emergencies.log.unaccounted',
    params: { name: person.name },
  });
}
