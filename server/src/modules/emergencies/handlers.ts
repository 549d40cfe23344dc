import type { Emergency, emergencyRoutes } from '@watchround/core/routes/emergencies';
import { dayBounds } from '@watchround/core/time';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { conflict, found } from '../../platform/refusal';
import { listAlertAttempts } from '../alarms/alerts';
import { audit } from '../audit';
import { listHistory } from '../history';
import { getIncident } from '../incidents/queries';
import {
  getChosenPlan,
  getEmergency,
  listOrders,
  listRelatedIncidents,
  listResponders,
  listSteps,
  selectEmergencies,
  selectEmergencyIdsOfIncident,
} from './queries';
import { createAfterActionReport } from './report';
import { listRollCall } from './rollCall';
import { startEmergency } from './start';

async function getCommandView(ctx: MemberContext, emergencyId: string): Promise<Emergency> {
  const emergency = await getEmergency(ctx, emergencyId);
  return {
    ...emergency,
    plan: await getChosenPlan(ctx, emergency),
    responders: await listResponders(ctx, emergencyId),
    steps: await listSteps(ctx, emergencyId),
    orders: await listOrders(ctx, emergencyId),
    rollCall: await listRollCall(ctx, emergency),
    incidents: await listRelatedIncidents(ctx, emergency),
    timeline: await listHistory(ctx, emergencyId),
    attempts: await listAlertAttempts(ctx, emergencyId),
  };
}

const firstArrivalAt = sql`(select min(at) from history_entries
  where record_id = emergencies.id and text = 'emergencies.log.on_scene')`;

/** The median time in milliseconds from an emergency's start to `instant`. */
const selectMedianMs = (instant: RawBuilder<unknown>) =>
  sql<
    number | null
  >`percentile_cont(0.5) within group (order by extract(epoch from ${instant} - started_at) * 1000)`;

export const emergencyHandlers: Handlers<typeof emergencyRoutes> = {
  start: startEmergency,

  get: (ctx, { emergencyId }) => getCommandView(ctx, emergencyId),

  list: (ctx, input) =>
    page(
      selectEmergencies(ctx).where('resolvedAt', input.resolved ? 'is not' : 'is', null),
      ['emergencies.startedAt', 'desc'],
      input,
    ),

  async listOfIncident(ctx, { incidentId }) {
    await getIncident(ctx, incidentId);
    return selectEmergencies(ctx)
      .where('emergencies.id', 'in', selectEmergencyIdsOfIncident(ctx, incidentId))
      .orderBy('startedAt', 'desc')
      .execute();
  },

  getStatistics: ({ db, company }, { from, to }) =>
    found(
      db
        .selectFrom('emergencies')
        .select([
          db.fn.countAll<number>().as('count'),
          selectMedianMs(firstArrivalAt).as('medianArrivalMs'),
          selectMedianMs(sql`resolved_at`).as('medianDurationMs'),
        ])
        .where('isDrill', '=', false)
        .where('startedAt', '>=', dayBounds(from, company.timeZone).from)
        .where('startedAt', '<', dayBounds(to, company.timeZone).to),
    ),

  async exportPdf(ctx, { emergencyId }) {
    const emergency = await getCommandView(ctx, emergencyId);
    if (!emergency.resolvedAt) throw conflict('emergencies.stillActive');
    await audit(ctx, 'audit.exported', { what: 'emergencies.report.title' });
    return createAfterActionReport(ctx, emergency);
  },
};
