import { activeResponderStates } from '@watchround/core/routes/emergencies';
import type { TrackPoint } from '@watchround/core/routes/tracks';
import { HOUR, plus } from '@watchround/core/time';
import type { TextKey } from '@watchround/core/translate';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { found } from '../../platform/refusal';
import { attachmentOf } from '../media/attachments';

const RELATED_REPORT_WINDOW_MS = HOUR;

// The `{{category, text}}` placeholder translates a text key and leaves a plain name unchanged.
const categoryText =
  sql<TextKey>`coalesce(category_name, 'incidents.category.' || category.key)`.as('category');
const reporterName = sql<string | null>`(select name from members where id = reporter_id)`.as(
  'reporterName',
);

export const selectEmergencies = ({ db }: Context) =>
  db
    .selectFrom('emergencies')
    .innerJoin('incidents', 'incidents.id', 'emergencies.incidentId')
    .innerJoin('incidentCategories as category', 'category.id', 'incidents.categoryId')
    .innerJoin('members as commander', 'commander.id', 'commanderId')
    .leftJoin('members as successor', 'successor.id', 'successorId')
    .leftJoin('posts', 'posts.id', 'incidents.postId')
    .selectAll('emergencies')
    .select([
      'incidents.postId',
      'incidents.place as location',
      'incidents.locationNote',
      'posts.name as postName',
      'commander.name as commanderName',
      'successor.name as successorName',
      categoryText,
      reporterName,
    ]);

export const getEmergency = (ctx: Context, emergencyId: string) =>
  found(selectEmergencies(ctx).where('emergencies.id', '=', emergencyId));

export type EmergencyRow = Awaited<ReturnType<typeof getEmergency>>;

export const selectEmergencyIdsOfIncident = ({ db }: Context, incidentId: string) =>
  db.selectFrom('emergencyIncidents').select('emergencyId').where('incidentId', '=', incidentId);

export async function listResponders({ db }: Context, emergencyId: string) {
  const rows = await db
    .selectFrom('emergencyResponders as responder')
    .innerJoin('members', 'members.id', 'responder.memberId')
    .leftJoin('lastFixes', 'lastFixes.memberId', 'members.id')
    .select([
      'members.id',
      'members.name',
      'responder.state',
      'calledAt',
      'answeredAt',
      'arrivedAt',
      'lastFixes.at',
      'lat',
      'lng',
      'accuracyM',
      'mocked',
    ])
    .where('emergencyId', '=', emergencyId)
    .orderBy('calledAt')
    .orderBy('members.name')
    .execute();
  return rows.map((row) => {
    const isActive = activeResponderStates.includes(row.state);
    return { ...row, isActive, fix: isActive && row.at ? (row as TrackPoint) : null };
  });
}

export const listActiveResponderIds = async (
  ctx: Context,
  emergencyId: string,
): Promise<string[]> =>
  (await listResponders(ctx, emergencyId)).filter(({ isActive }) => isActive).map(({ id }) => id);

/** A withdrawn step is listed only once it is done. */
export const listSteps = ({ db }: Context, emergencyId: string) =>
  db
    .selectFrom('emergencySteps')
    .leftJoin('members', 'members.id', 'assigneeId')
    .selectAll('emergencySteps')
    .select('members.name as assigneeName')
    .where('emergencyId', '=', emergencyId)
    .where((eb) => eb('isWithdrawn', '=', false).or('doneAt', 'is not', null))
    .orderBy('seq')
    .execute();

/** Newest first. */
export const listOrders = ({ db }: Context, emergencyId: string) =>
  db
    .selectFrom('emergencyOrders')
    .selectAll()
    .where('emergencyId', '=', emergencyId)
    .orderBy('seq', 'desc')
    .execute();

export const getChosenPlan = async (ctx: Context, { plan }: EmergencyRow) =>
  plan && { ...plan, file: await attachmentOf(ctx, plan.fileId) };

export async function listRelatedIncidents(
  { db }: Context,
  { id, postId, startedAt, resolvedAt }: EmergencyRow,
) {
  const linkedIds = db
    .selectFrom('emergencyIncidents')
    .select('incidentId')
    .where('emergencyId', '=', id);
  const incidents = db
    .selectFrom('incidents')
    .innerJoin('incidentCategories as category', 'category.id', 'categoryId')
    .select(['incidents.id', 'note', 'reportedAt', categoryText, reporterName])
    .orderBy('reportedAt');
  const linked = await incidents.where('incidents.id', 'in', linkedIds).execute();
  const unlinked =
    postId && !resolvedAt
      ? await incidents
          .where('postId', '=', postId)
          .where('reportedAt', '>', plus(startedAt, -RELATED_REPORT_WINDOW_MS))
          .where('incidents.id', 'not in', linkedIds)
          .execute()
      : [];
  return [
    ...linked.map((incident) => ({ ...incident, isLinked: true })),
    ...unlinked.map((incident) => ({ ...incident, isLinked: false })),
  ];
}
