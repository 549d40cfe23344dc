import type { CategoryRecord } from '@watchround/core/routes/incidentCategories';
import type { IncidentFilter, IncidentRecord } from '@watchround/core/routes/incidents';
import { isAlarmCategory } from '@watchround/core/rules/incident';
import { dayBounds } from '@watchround/core/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import { oversees, type Context, type MemberContext } from '../../platform/context';
import { contains } from '../../platform/database';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { listHistory } from '../history';
import { attachmentsOf } from '../media/attachments';
import { isIncidentVisible } from '../recordAccess';
import { listTasksOfSources } from '../tasks';
import { listCategories, listCategoryLabels } from './categories';

const UNCLOSED_STATES = ['open', 'handling'] as const;
const MAX_MAP_INCIDENTS = 500;

export const selectIncidents = ({ db }: Context) =>
  db
    .selectFrom('incidents')
    .selectAll('incidents')
    .select([
      sql<string | null>`(select name from members where id = reporter_id)`.as('reporterName'),
      sql<string | null>`(select name from posts where id = post_id)`.as('postName'),
      sql<CategoryRecord>`(
      select json_build_object('id', id, 'key', key, 'name', category_name, 'isRetired', is_retired)
      from incident_categories where id = category_id)`.as('category'),
    ]);

/** Does not check the caller's access. */
export const getIncident = (ctx: Context, id: string) =>
  found(selectIncidents(ctx).where('id', '=', id));

/** Whose SOS, check call or card raised the incident. Null for a report. */
export const getDistressedMemberId = (incident: {
  category: CategoryRecord;
  reporterId: string | null;
}): string | null => (isAlarmCategory(incident.category) ? incident.reporterId : null);

/** Throws 404 unless the caller is a supervisor, the reporter or the assignee of a task. */
export async function getVisibleIncident(ctx: MemberContext, id: string) {
  const incident = await found(
    selectIncidents(ctx).where('id', '=', id).where(isIncidentVisible(ctx)),
  );
  const tasks = await listTasksOfSources(ctx, [id]);
  const participantIds = [incident.reporterId, ...tasks.map((task) => task.assigneeId)].filter(
    (memberId) => memberId !== null,
  );
  return { ...incident, tasks, participantIds };
}

const getRunReference = ({ db }: Context, runId: string) =>
  found(db.selectFrom('runs').select(['id', 'routeName']).where('id', '=', runId));

export async function getIncidentRecord(ctx: MemberContext, id: string): Promise<IncidentRecord> {
  const incident = await getVisibleIncident(ctx, id);
  const canSeeLinked = oversees(ctx);
  const canSeeRun = canSeeLinked || incident.reporterId === ctx.me.id;
  return {
    ...incident,
    run: canSeeRun && incident.runId ? await getRunReference(ctx, incident.runId) : null,
    original:
      canSeeLinked && incident.originalId ? await getIncident(ctx, incident.originalId) : null,
    duplicates: canSeeLinked
      ? await selectIncidents(ctx).where('originalId', '=', id).orderBy('number').execute()
      : [],
    media: await attachmentsOf(ctx, incident.mediaIds),
    history: await listHistory(ctx, id),
  };
}

/** "#12" matches only that number. Other text matches notes, names, categories and the number. */
async function buildSearchCondition(ctx: Context, search: string): Promise<Expression<SqlBool>> {
  const [, numberSign, digits] = /^(#?)(\d{1,9})$/.exec(search.normalize('NFKC')) ?? [];
  const matchesNumber = sql<boolean>`number = ${digits ?? null}`;
  if (numberSign) return matchesNumber;
  const builtInIds = (await listCategories(ctx))
    .filter(
      ({ key }) =>
        key &&
        listCategoryLabels({ key, name: null }).some((label) =>
          label.includes(search.toLowerCase()),
        ),
    )
    .map(({ id }) => id);
  const matchesName = contains(['name'], search);
  return sql`(${matchesNumber}
    or category_name is null and category_id = any(${builtInIds})
    or reporter_id in (select id from members where ${matchesName})
    or post_id in (select id from posts where ${matchesName})
    or ${contains(['categoryName', 'note', 'locationNote', 'outcome'], search)})`;
}

async function buildFilterCondition(
  ctx: Context,
  filter: IncidentFilter,
): Promise<Expression<SqlBool>> {
  const { timeZone } = ctx.company;
  const conditions: Expression<unknown>[] = [sql`true`];
  for (const column of ['state', 'severity', 'categoryId', 'postId', 'runId'] as const)
    if (filter[column]) conditions.push(sql`${sql.ref(column)} = ${filter[column]}`);
  if (filter.from) conditions.push(sql`reported_at >= ${dayBounds(filter.from, timeZone).from}`);
  if (filter.to) conditions.push(sql`reported_at < ${dayBounds(filter.to, timeZone).to}`);
  if (filter.search) conditions.push(await buildSearchCondition(ctx, filter.search));
  return sql`${sql.join(conditions, sql` and `)}`;
}

export async function listIncidents(
  ctx: MemberContext,
  input: IncidentFilter & { cursor?: string },
) {
  const matching = selectIncidents(ctx).where(await buildFilterCondition(ctx, input));
  return page(
    oversees(ctx) ? matching : matching.where('reporterId', '=', ctx.me.id),
    ['incidents.reportedAt', 'desc'],
    input,
  );
}

/** Incidents that belong to drills only. */
export const selectDrillIncidentIds = ({ db }: Context) =>
  db
    .selectFrom('emergencyIncidents as link')
    .innerJoin('emergencies', 'emergencies.id', 'emergencyId')
    .select('link.incidentId')
    .groupBy('link.incidentId')
    .having(sql<boolean>`bool_and(is_drill)`);

export async function getIncidentStatistics(ctx: Context, filter: IncidentFilter) {
  const selectMeanMs = (column: string) =>
    sql<number | null>`extract(epoch from avg(${sql.ref(column)} - received_at)) * 1000`;
  return found(
    ctx.db
      .selectFrom('incidents')
      .select([
        ctx.db.fn.countAll<number>().as('count'),
        selectMeanMs('acknowledgedAt').as('meanAcknowledgeMs'),
        selectMeanMs('closedAt').as('meanCloseMs'),
      ])
      .where(await buildFilterCondition(ctx, filter))
      .where('incidents.id', 'not in', selectDrillIncidentIds(ctx)),
  );
}

export const listUnclosedIncidents = (ctx: Context) =>
  selectIncidents(ctx)
    .where('state', 'in', UNCLOSED_STATES)
    .orderBy('reportedAt', 'desc')
    .limit(MAX_MAP_INCIDENTS)
    .execute();

export const countUnclosedIncidents = ({ db }: Context) =>
  found(
    db
      .selectFrom('incidents')
      .select(db.fn.countAll<number>().as('openIncidents'))
      .where('state', 'in', UNCLOSED_STATES),
  );
