import type { Parsed } from '@watchround/core/route';
import type { Checkpoint, patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { acceptsMethod, hashCode } from '@watchround/core/rules/checkpoint';
import { sql, type UpdateObject } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { asJson, contains } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { conflict, found, notFound } from '../../platform/refusal';
import { randomCode } from '../../platform/secrets';
import type { Tables } from '../../platform/tables';
import { audit } from '../audit';
import { assertPostActive } from '../posts';
import { comingShiftsOf } from '../shifts';
import { renderCodeSheet } from './codeSheet';
import { lockRoute, replanRounds } from './rounds';

interface Version {
  routeId: string;
  version: number;
}

export const listCheckpoints = ({ db }: Context, { routeId, version }: Version) =>
  db
    .selectFrom('checkpoints')
    .selectAll()
    .where('routeId', '=', routeId)
    .where('version', '=', version)
    .orderBy('seq')
    .execute();

const selectRoutes = ({ db }: Context) =>
  db
    .selectFrom('routes')
    .innerJoin('posts', 'posts.id', 'postId')
    .selectAll('routes')
    .select('posts.name as postName');

const selectActiveRoutes = (ctx: Context) =>
  selectRoutes(ctx).where('routes.isRetired', '=', false);

async function attachCheckpoints<R extends { id: string }>({ db }: Context, rows: R[]) {
  const byRoute = new Map(
    rows.map((route) => [route.id, { ...route, checkpoints: [] as Checkpoint[] }]),
  );
  const points = await db
    .selectFrom('routes')
    .innerJoin('checkpoints', (join) =>
      join.onRef('routeId', '=', 'routes.id').onRef('checkpoints.version', '=', 'routes.version'),
    )
    .selectAll('checkpoints')
    .where('routes.id', '=', sql<string>`any(${[...byRoute.keys()]})`)
    .orderBy('seq')
    .execute();
  for (const point of points) byRoute.get(point.routeId)?.checkpoints.push(point);
  return [...byRoute.values()];
}

export async function getRoute(ctx: Context, routeId: string) {
  const route = await found(selectRoutes(ctx).where('routes.id', '=', routeId));
  return { ...route, checkpoints: await listCheckpoints(ctx, { routeId, version: route.version }) };
}

type Drafts = Parsed<typeof patrolRouteRoutes.create>['checkpoints'];

const generateCode = (): string => `WR-${randomCode(20)}`;

/** A draft keeps the code of the checkpoint with its id, unless that id is `replacedId`. */
async function saveVersion(
  ctx: Context,
  next: Version,
  drafts: Drafts,
  replacedId?: string,
): Promise<void> {
  const before = await listCheckpoints(ctx, { ...next, version: next.version - 1 });
  const unused = new Map(before.map((point) => [point.id, point]));
  const rows = drafts.map((draft, index) => {
    const previous = unused.get(draft.id ?? '');
    const id = previous?.id ?? randomUUID();
    const code = previous && id !== replacedId ? previous.code : generateCode();
    unused.delete(id);
    return {
      ...draft,
      ...next,
      id,
      code,
      codeHash: hashCode(code),
      questions: asJson(draft.questions),
      seq: index + 1,
    };
  });
  await ctx.db.insertInto('checkpoints').values(rows).execute();
  await replanRounds(ctx, next.routeId);
  ctx.live.involveEveryone();
}

/** Locks the route. Throws 404 if it is retired. */
async function updateRoute(
  ctx: Context,
  routeId: string,
  changes: UpdateObject<Tables, 'routes'>,
): Promise<Version> {
  await lockRoute(ctx, routeId);
  ctx.live.involveEveryone();
  return found(
    ctx.db
      .updateTable('routes')
      .set(changes)
      .where('id', '=', routeId)
      .where('isRetired', '=', false)
      .returning(['id as routeId', 'version']),
  );
}

const nextVersion = sql<number>`version + 1`;

export const patrolRouteHandlers: Handlers<typeof patrolRouteRoutes> = {
  async list(ctx, input) {
    let matching = selectActiveRoutes(ctx).where(
      contains(['routes.name', 'posts.name'], input.search),
    );
    if (input.postId) matching = matching.where('postId', '=', input.postId);
    const { items, next } = await page(matching, ['routes.name', 'asc'], input);
    return { items: await attachCheckpoints(ctx, items), next };
  },

  async mine(ctx) {
    const postIds = (await comingShiftsOf(ctx, ctx.me.id)).map((shift) => shift.postId);
    if (postIds.length === 0) return [];
    return attachCheckpoints(
      ctx,
      await selectActiveRoutes(ctx).where('postId', 'in', postIds).orderBy('routes.name').execute(),
    );
  },

  get: (ctx, { routeId }) => getRoute(ctx, routeId),

  async create(ctx, { checkpoints, ...details }) {
    await assertPostActive(ctx, details.postId);
    const route = await found(
      ctx.db
        .insertInto('routes')
        .values({ ...details, version: 1 })
        .returning('id'),
    );
    await saveVersion(ctx, { routeId: route.id, version: 1 }, checkpoints);
    return route;
  },

  async update(ctx, { routeId, checkpoints, ...details }) {
    await assertPostActive(ctx, details.postId);
    const next = await updateRoute(ctx, routeId, { ...details, version: nextVersion });
    await saveVersion(ctx, next, checkpoints);
  },

  async setSchedules(ctx, { routeId, schedules }) {
    await updateRoute(ctx, routeId, { schedules: asJson(schedules) });
    await replanRounds(ctx, routeId);
  },

  async retire(ctx, { routeId }) {
    await updateRoute(ctx, routeId, { isRetired: true, schedules: asJson([]) });
    await replanRounds(ctx, routeId);
    await audit(ctx, 'routes.retiredAudit', { name: (await getRoute(ctx, routeId)).name });
  },

  async replaceCode(ctx, { routeId, checkpointId }) {
    const next = await updateRoute(ctx, routeId, { version: nextVersion });
    const checkpoints = await listCheckpoints(ctx, { routeId, version: next.version - 1 });
    const checkpoint = checkpoints.find(({ id }) => id === checkpointId);
    if (!checkpoint) throw notFound();
    await saveVersion(ctx, next, checkpoints, checkpointId);
    await audit(ctx, 'routes.codeReplacedAudit', { name: checkpoint.name });
  },

  async codeSheet(ctx, { routeId }) {
    const route = await getRoute(ctx, routeId);
    const checkpoints = route.checkpoints.filter((checkpoint) => acceptsMethod(checkpoint, 'qr'));
    if (checkpoints.length === 0) throw conflict('routes.noCodes');
    await audit(ctx, 'audit.codesPrinted', { name: route.name });
    return renderCodeSheet(ctx, { ...route, checkpoints });
  },
};
