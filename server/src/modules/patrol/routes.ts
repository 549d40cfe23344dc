import type { Parsed } from '@watchround/core/route';
import type { Checkpoint, patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { hashCode } from '@watchround/core/rules/checkpoint';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { contains } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { randomCode } from '../../platform/secrets';
import { audit } from '../audit';
import { postById } from '../posts';
import { comingShiftsOf } from '../shifts';
import { codeSheet } from './codeSheet';

interface Version {
  routeId: string;
  version: number;
}

export const checkpointsOf = ({ db }: Context, { routeId, version }: Version) =>
  db
    .selectFrom('checkpoints')
    .selectAll()
    .where('routeId', '=', routeId)
    .where('version', '=', version)
    .orderBy('seq')
    .execute();

const routes = ({ db }: Context) =>
  db
    .selectFrom('routes')
    .innerJoin('posts', 'posts.id', 'postId')
    .selectAll('routes')
    .select('posts.name as postName');

async function withCheckpoints<R extends { id: string }>({ db }: Context, rows: R[]) {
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

async function routeById(ctx: Context, routeId: string) {
  const route = await found(routes(ctx).where('routes.id', '=', routeId));
  return { ...route, checkpoints: await checkpointsOf(ctx, { routeId, version: route.version }) };
}

type Drafts = Parsed<typeof patrolRouteRoutes.create>['checkpoints'];

async function saveVersion(ctx: Context, next: Version, drafts: Drafts): Promise<void> {
  const before = await checkpointsOf(ctx, { ...next, version: next.version - 1 });
  const unused = new Map(before.map((point) => [point.id, point]));
  const rows = drafts.map((draft, index) => {
    const { id, code } = unused.get(draft.id ?? '') ?? {
      id: randomUUID(),
      code: `WR-${randomCode(20)}`,
    };
    unused.delete(id);
    return { ...draft, ...next, id, code, codeHash: hashCode(code), seq: index + 1 };
  });
  await ctx.db.insertInto('checkpoints').values(rows).execute();
  ctx.live.involveEveryone();
}

export const patrolRouteHandlers: Handlers<typeof patrolRouteRoutes> = {
  async list(ctx, input) {
    const matching = routes(ctx).where(contains(['routes.name', 'posts.name'], input.search));
    const { items, next } = await page(matching, ['routes.name', 'asc'], input);
    return { items: await withCheckpoints(ctx, items), next };
  },

  async mine(ctx) {
    const postIds = (await comingShiftsOf(ctx, ctx.me.id)).map((shift) => shift.postId);
    if (postIds.length === 0) return [];
    return withCheckpoints(
      ctx,
      await routes(ctx).where('postId', 'in', postIds).orderBy('routes.name').execute(),
    );
  },

  get: (ctx, { routeId }) => routeById(ctx, routeId),

  async create(ctx, { checkpoints, ...details }) {
    await postById(ctx, details.postId);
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
    await postById(ctx, details.postId);
    const { version } = await found(
      ctx.db
        .updateTable('routes')
        .set({ ...details, version: sql`version + 1` })
        .where('id', '=', routeId)
        .returning('version'),
    );
    await saveVersion(ctx, { routeId, version }, checkpoints);
  },

  async codeSheet(ctx, { routeId }) {
    const route = await routeById(ctx, routeId);
    await audit(ctx, 'audit.codesPrinted', { name: route.name });
    return codeSheet(ctx.company.name, route);
  },
};
