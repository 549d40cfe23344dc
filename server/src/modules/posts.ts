import { MAX_POSTS, type Post, type postRoutes } from '@watchround/core/routes/posts';
import { LONGEST_SHIFT_MS } from '@watchround/core/routes/shifts';
import { plus } from '@watchround/core/time';
import type { Context } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { conflict, found } from '../platform/refusal';
import { audit } from './audit';

const selectPosts = ({ db }: Context) =>
  db.selectFrom('posts').select(['id', 'name', 'lat', 'lng', 'radiusM', 'isRetired']);

export const listPosts = (ctx: Context, { includeRetired = false } = {}) =>
  selectPosts(ctx)
    .$if(!includeRetired, (query) => query.where('isRetired', '=', false))
    .orderBy('name')
    .execute();

export const postById = (ctx: Context, id: string): Promise<Post> =>
  found(selectPosts(ctx).where('id', '=', id));

export const getPostWithOrders = (ctx: Context, id: string) =>
  found(selectPosts(ctx).select('orders').where('id', '=', id));

/** For new shifts and routes. It also keeps the post from being retired until the commit. */
export async function assertPostActive(ctx: Context, id: string): Promise<void> {
  const { isRetired } = await found(selectPosts(ctx).where('id', '=', id).forShare());
  if (isRetired) throw conflict('posts.isRetired');
}

/** The members whose shift at the post overlaps the period, ends included. Omits those on leave. */
export const listStaffOnShift = ({ db }: Context, postId: string, from: string, to = from) =>
  db
    .selectFrom('shifts')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['members.id', 'name', 'role'])
    .distinct()
    .where('postId', '=', postId)
    .where('cancelledAt', 'is', null)
    .where('leaveId', 'is', null)
    .where('members.status', '=', 'active')
    .where('startsAt', '>=', plus(from, -LONGEST_SHIFT_MS))
    .where('startsAt', '<=', to)
    .where('endsAt', '>=', from)
    .execute();

async function assertPostUnused({ db, now }: Context, postId: string): Promise<void> {
  const comingShift = await db
    .selectFrom('shifts')
    .select('id')
    .where('postId', '=', postId)
    .where((eb) => eb('cancelledAt', 'is', null).or('isVacated', '=', true))
    .where('endsAt', '>', now)
    .limit(1)
    .executeTakeFirst();
  if (comingShift) throw conflict('posts.hasShifts');
  const activeRoute = await db
    .selectFrom('routes')
    .select('name')
    .where('postId', '=', postId)
    .where('isRetired', '=', false)
    .limit(1)
    .executeTakeFirst();
  if (activeRoute) throw conflict('posts.hasRoute', activeRoute);
}

export const postHandlers: Handlers<typeof postRoutes> = {
  list: listPosts,
  get: (ctx, { postId }) => getPostWithOrders(ctx, postId),

  async create(ctx, { place, ...details }) {
    if ((await listPosts(ctx, { includeRetired: true })).length >= MAX_POSTS)
      throw conflict('field.tooMany', { limit: MAX_POSTS });
    ctx.live.involveEveryone();
    return ctx.db
      .insertInto('posts')
      .values({ ...details, ...place })
      .returning('id')
      .executeTakeFirstOrThrow();
  },

  async update(ctx, { postId, place, ...details }) {
    await found(
      ctx.db
        .updateTable('posts')
        .set({ ...details, ...place })
        .where('id', '=', postId)
        .returning('id'),
    );
    ctx.live.involveEveryone();
  },

  async setRetired(ctx, { postId, isRetired }) {
    const { name } = await found(
      ctx.db.updateTable('posts').set({ isRetired }).where('id', '=', postId).returning('name'),
    );
    if (isRetired) await assertPostUnused(ctx, postId);
    await audit(ctx, isRetired ? 'posts.retiredAudit' : 'posts.restoredAudit', { name });
    ctx.live.involveEveryone();
  },
};
