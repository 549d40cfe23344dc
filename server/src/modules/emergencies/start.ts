import type { Parsed } from '@watchround/core/route';
import { formatLevel, type emergencyRoutes } from '@watchround/core/routes/emergencies';
import { MINUTE, plus } from '@watchround/core/time';
import type { MemberContext } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import { found } from '../../platform/refusal';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { startHandling } from '../incidents/handling';
import { getDistressedMemberId, getIncident } from '../incidents/queries';
import { supervisorIds } from '../members/directory';
import { getPlan } from './plans';
import { getEmergency, selectEmergencies, selectEmergencyIdsOfIncident } from './queries';

/** Copies the plan into the emergency. Its steps' time limits run from now. */
export async function applyPlan(
  ctx: MemberContext,
  emergencyId: string,
  planId: string,
): Promise<void> {
  const { title, fileId, contacts, steps } = await getPlan(ctx, planId);
  await ctx.db
    .updateTable('emergencies')
    .set({ planId, plan: { title, fileId, contacts } })
    .where('id', '=', emergencyId)
    .execute();
  const rows = steps.map(({ text, role, limitMinutes }) => ({
    emergencyId,
    text,
    role,
    dueAt: plus(ctx.now, limitMinutes * MINUTE),
  }));
  if (rows.length > 0) await ctx.db.insertInto('emergencySteps').values(rows).execute();
  await addHistoryEntry(ctx, emergencyId, {
    text: 'emergencies.log.planChosen',
    params: { title },
  });
}

/** Also starts the incident's handling. Returns false if it was already linked. */
async function linkIncident(
  ctx: MemberContext,
  emergencyId: string,
  incidentId: string,
): Promise<boolean> {
  await startHandling(ctx, incidentId);
  const link = await ctx.db
    .insertInto('emergencyIncidents')
    .values({ emergencyId, incidentId })
    .onConflict((row) => row.doNothing())
    .returning('incidentId')
    .executeTakeFirst();
  if (link)
    await addHistoryEntry(ctx, incidentId, {
      text: 'emergencies.log.partOfEmergency',
      link: `/emergencies/${emergencyId}`,
    });
  ctx.live.changed('incidents');
  return link !== undefined;
}

export async function linkFurtherIncident(
  ctx: MemberContext,
  emergencyId: string,
  incidentId: string,
): Promise<void> {
  if (await linkIncident(ctx, emergencyId, incidentId))
    await addHistoryEntry(ctx, emergencyId, {
      text: 'emergencies.log.incidentLinked',
      link: `/incidents/${incidentId}`,
    });
}

type StartInput = Parsed<typeof emergencyRoutes.start>;

async function createEmergency(
  ctx: MemberContext,
  { planId, ...details }: StartInput,
): Promise<{ id: string }> {
  const { id } = await found(
    ctx.db
      .insertInto('emergencies')
      .values({ ...details, commanderId: ctx.me.id, startedAt: ctx.now })
      .returning('id'),
  );
  const { category } = await getEmergency(ctx, id);
  const message = {
    text: details.isDrill ? 'emergencies.log.drillStarted' : 'emergencies.log.started',
    params: { category, level: formatLevel(details.level), name: ctx.me.name },
  } as const;
  await addHistoryEntry(ctx, id, message);
  if (planId) await applyPlan(ctx, id, planId);
  const excludedIds = [
    ctx.me.id,
    getDistressedMemberId(await getIncident(ctx, details.incidentId)),
  ];
  await notify(
    ctx,
    (await supervisorIds(ctx)).filter((memberId) => !excludedIds.includes(memberId)),
    { ...message, link: `/emergencies/${id}` },
  );
  return { id };
}

export async function startEmergency(
  ctx: MemberContext,
  input: StartInput,
): Promise<{ id: string }> {
  await takeTurn(ctx.db, `emergencies of ${ctx.company.id}`);
  const incident = await getIncident(ctx, input.incidentId);
  const linkedIds = selectEmergencyIdsOfIncident(ctx, incident.id);
  // A real event never joins a drill, nor a drill a real event.
  const active = await selectEmergencies(ctx)
    .where('resolvedAt', 'is', null)
    .where('isDrill', '=', input.isDrill)
    .where((eb) =>
      eb('emergencies.id', 'in', linkedIds).or(
        eb('incidents.postId', '=', incident.postId).and('category.id', '=', incident.categoryId),
      ),
    )
    .executeTakeFirst();
  if (active) {
    await linkFurtherIncident(ctx, active.id, incident.id);
    return active;
  }
  const emergency = await createEmergency(ctx, input);
  await linkIncident(ctx, emergency.id, incident.id);
  return emergency;
}
