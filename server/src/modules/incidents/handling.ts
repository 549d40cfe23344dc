import { fieldStaff, hasRole } from '@watchround/core/roles';
import type { Output, Parsed } from '@watchround/core/route';
import type { Incident, incidentRoutes } from '@watchround/core/routes/incidents';
import { distanceM } from '@watchround/core/rules/geo';
import { isAlarmCategory } from '@watchround/core/rules/incident';
import type { Context, MemberContext } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import { conflict, invalid } from '../../platform/refusal';
import { acknowledgeAlarm } from '../alarms/ringing';
import { addHistoryEntry, type NewHistoryEntry } from '../history';
import { notify } from '../inbox';
import { activeMember } from '../members/directory';
import { createTask } from '../tasks';
import { listGuardsByDistance } from '../tracks/guardsOnDuty';
import { getDistressedMemberId, getIncident, getVisibleIncident } from './queries';

type State = Incident['state'];

const MAX_NEAREST_GUARDS = 20;
const allowedTransitions: Record<State, State[]> = {
  open: ['handling', 'closed'],
  handling: ['closed'],
  closed: ['open'],
};

const updateIncident = ({ db }: Context, id: string) =>
  db.updateTable('incidents').where('id', '=', id);

async function lockIncident(ctx: MemberContext, id: string) {
  await takeTurn(ctx.db, `incident ${id}`);
  return getVisibleIncident(ctx, id);
}
type LockedIncident = Awaited<ReturnType<typeof lockIncident>>;

async function recordStep(
  ctx: MemberContext,
  incident: LockedIncident,
  entry: NewHistoryEntry,
): Promise<void> {
  await addHistoryEntry(ctx, incident.id, entry);
  ctx.live.changed('incidents');
  ctx.live.involve(...incident.participantIds);
}

async function notifyReporter(
  ctx: MemberContext,
  { id, number, reporterId, category }: LockedIncident,
  step: State | 'acknowledged',
): Promise<void> {
  // A notification could reveal a silent alarm to someone near the guard.
  if (!reporterId || reporterId === ctx.me.id || isAlarmCategory(category)) return;
  await notify(ctx, [reporterId], {
    text: 'incidents.progressNotice',
    params: { number, step: `incidents.step.${step}` },
    link: `/incidents/${id}`,
  });
}

/** Returns false if `incident` was already acknowledged. */
async function recordAcknowledgement(
  ctx: MemberContext,
  incident: LockedIncident,
): Promise<boolean> {
  await acknowledgeAlarm(ctx, incident.id);
  if (incident.acknowledgedAt) return false;
  await updateIncident(ctx, incident.id).set({ acknowledgedAt: ctx.now }).execute();
  await recordStep(ctx, incident, { text: 'incidents.step.acknowledged' });
  return true;
}

/** Idempotent: the first acknowledgement stands. */
export async function acknowledgeIncident(ctx: MemberContext, id: string): Promise<void> {
  const incident = await lockIncident(ctx, id);
  if (await recordAcknowledgement(ctx, incident))
    await notifyReporter(ctx, incident, 'acknowledged');
}

async function setState(
  ctx: MemberContext,
  incident: LockedIncident,
  state: State,
  note = '',
): Promise<void> {
  const isClosed = state === 'closed';
  await recordAcknowledgement(ctx, incident);
  await updateIncident(ctx, incident.id)
    .set({
      state,
      closedAt: isClosed ? ctx.now : null,
      outcome: isClosed ? note : null,
      originalId: null,
    })
    .execute();
  await recordStep(ctx, incident, { text: `incidents.step.${state}`, note });
  await notifyReporter(ctx, incident, state);
}

/** Moves an open incident to handling, which also acknowledges it. No effect in another state. */
export async function startHandling(ctx: MemberContext, id: string): Promise<void> {
  const incident = await lockIncident(ctx, id);
  if (incident.state === 'open') await setState(ctx, incident, 'handling');
}

export async function moveIncident(
  ctx: MemberContext,
  { incidentId, from, to, note }: Parsed<typeof incidentRoutes.move>,
): Promise<void> {
  const incident = await lockIncident(ctx, incidentId);
  if (incident.state !== from)
    throw conflict('incidents.alreadyMoved', { state: `incidents.state.${incident.state}` });
  if (!allowedTransitions[from].includes(to)) throw invalid('to', 'field.invalid');
  await setState(ctx, incident, to, note);
}

/** Throws a refusal for `field` unless the member can receive and open a call to a scene. */
export async function getDispatchableMember(ctx: Context, field: string, memberId: string) {
  const member = await activeMember(ctx, memberId);
  if (!hasRole(member, fieldStaff) || !member.accountId)
    throw invalid(field, 'emergencies.cannotRespond', { name: member.name });
  return member;
}

export async function assignIncidentTask(
  ctx: MemberContext,
  { incidentId, ...task }: Parsed<typeof incidentRoutes.assignTask>,
): Promise<{ id: string }> {
  await getDispatchableMember(ctx, 'assigneeId', task.assigneeId);
  await startHandling(ctx, incidentId);
  return createTask(ctx, { ...task, sourceId: incidentId, sourceLink: `/incidents/${incidentId}` });
}

export async function linkDuplicate(
  ctx: MemberContext,
  { incidentId, originalId }: Parsed<typeof incidentRoutes.linkDuplicate>,
): Promise<void> {
  // Serializes links, so that two incidents cannot become each other's original.
  await takeTurn(ctx.db, `incident links of ${ctx.company.id}`);
  const duplicate = await lockIncident(ctx, incidentId);
  const original = await getVisibleIncident(ctx, originalId);
  if (duplicate.originalId === originalId) return;
  if (originalId === incidentId || original.originalId)
    throw invalid('originalId', 'incidents.invalidOriginal');
  await recordStep(ctx, duplicate, {
    text: 'incidents.step.markedDuplicate',
    link: `/incidents/${originalId}`,
  });
  await recordStep(ctx, original, {
    text: 'incidents.step.duplicateLinked',
    params: { number: duplicate.number },
    link: `/incidents/${incidentId}`,
  });
  if (duplicate.state !== 'closed') await setState(ctx, duplicate, 'closed');
  await updateIncident(ctx, incidentId).set({ originalId }).execute();
}

/** Staff without a fix come last. The member in distress is not offered as their own help. */
export async function listNearestGuards(
  ctx: Context,
  incidentId: string,
): Promise<Output<typeof incidentRoutes.listNearestGuards>> {
  const incident = await getIncident(ctx, incidentId);
  const { place } = incident;
  const guards = await listGuardsByDistance(ctx, {
    place,
    excludedId: getDistressedMemberId(incident),
    limit: MAX_NEAREST_GUARDS,
  });
  return guards.map(({ id, name, fix }) => ({
    id,
    name,
    fixAt: fix?.at ?? null,
    distanceM: fix && place && distanceM(fix, place),
  }));
}
