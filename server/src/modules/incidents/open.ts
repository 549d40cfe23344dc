import type { Position } from '@watchround/core/fields';
import type { CategoryRecord } from '@watchround/core/routes/incidentCategories';
import type { Incident } from '@watchround/core/routes/incidents';
import type { AlarmCategoryKey } from '@watchround/core/rules/incident';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import { postIdAt } from '../attendance/clocking';
import { addHistoryEntry } from '../history';
import { addNotices, notify } from '../inbox';
import { memberById, supervisorIds } from '../members/directory';
import { postById } from '../posts';
import { getCategoryByKey } from './categories';

interface IncidentOrigin {
  id: string;
  reporterId: string | null;
  note?: string;
  position: Position | null;
  /** Defaults to the post where the reporter was working at `at`. */
  postId?: string | null;
  at: string;
}

interface IncidentInsert extends IncidentOrigin {
  category: CategoryRecord;
  severity: Incident['severity'];
  occurredAt?: string;
  locationNote?: string;
  mediaIds?: string[];
  runId?: string;
}

/** Also locks `id` until the transaction ends, so that concurrent repeats are serialized. */
export async function isIncidentStored({ db }: Context, id: string): Promise<boolean> {
  await takeTurn(db, `incident ${id}`);
  return (
    (await db.selectFrom('incidents').select('id').where('id', '=', id).executeTakeFirst()) !==
    undefined
  );
}

async function announceIncident(
  ctx: Context,
  { id, reporterId, category, severity, at }: IncidentInsert,
): Promise<void> {
  await addHistoryEntry(ctx, id, { text: 'incidents.step.reported', actorId: reporterId, at });
  // A notification would make the phone of a supervisor sound after their own silent alarm.
  const recipientIds = (await supervisorIds(ctx)).filter((memberId) => memberId !== reporterId);
  // A critical incident raises an alarm, which has its own push.
  const sendMessage = severity === 'critical' ? addNotices : notify;
  await sendMessage(ctx, recipientIds, {
    text: reporterId ? 'incidents.reportedNotice' : 'incidents.openedNotice',
    params: {
      name: reporterId ? (await memberById(ctx, reporterId)).name : '',
      // Separate parameters, so that a custom name is never interpreted as a text key.
      builtInCategory: category.name ? '' : `incidents.category.${category.key}`,
      customCategory: category.name ?? '',
    },
    link: `/incidents/${id}`,
  });
  ctx.live.changed('incidents');
  if (reporterId) ctx.live.involve(reporterId);
}

const findRunAt = ({ db }: Context, memberId: string, at: string) =>
  db
    .selectFrom('dutySpans')
    .innerJoin('runs', 'runs.id', 'dutySpans.id')
    .select(['runs.id as runId', 'runs.postId'])
    .where('dutySpans.memberId', '=', memberId)
    .where('startsAt', '<=', at)
    .where('endsAt', '>', at)
    .orderBy('startsAt', 'desc')
    .executeTakeFirst();

/** Where the reporter was working. A run comes first, because it needs no shift or clock-in. */
async function findReporterDuty(
  ctx: Context,
  { reporterId, at }: IncidentOrigin,
): Promise<{ postId: string | null; runId?: string }> {
  if (!reporterId) return { postId: null };
  return (await findRunAt(ctx, reporterId, at)) ?? { postId: await postIdAt(ctx, reporterId, at) };
}

/** Call only after `isIncidentStored` has returned false. */
export async function insertIncident(ctx: Context, incident: IncidentInsert): Promise<void> {
  const { at, category, ...columns } = incident;
  const duty = await findReporterDuty(ctx, incident);
  const postId = incident.postId ?? duty.postId;
  const location = incident.position ?? (postId ? await postById(ctx, postId) : null);
  await takeTurn(ctx.db, `incident numbers of ${ctx.company.id}`);
  await ctx.db
    .insertInto('incidents')
    .values({
      ...columns,
      number: sql`(select coalesce(max(number), 0) + 1 from incidents)`,
      categoryId: category.id,
      categoryName: category.name,
      postId,
      runId: incident.runId ?? duty.runId,
      place: location && { lat: location.lat, lng: location.lng },
      occurredAt: incident.occurredAt ?? at,
      reportedAt: at,
      receivedAt: ctx.now,
    })
    .execute();
  await announceIncident(ctx, incident);
}

/** Opens a critical incident for an alarm, without ringing. Returns false if `id` already exists. */
export async function openIncident(
  ctx: Context,
  { categoryKey, ...origin }: IncidentOrigin & { categoryKey: AlarmCategoryKey },
): Promise<boolean> {
  if (await isIncidentStored(ctx, origin.id)) return false;
  const category = await getCategoryByKey(ctx, categoryKey);
  await insertIncident(ctx, { ...origin, category, severity: 'critical' });
  return true;
}
