import { MAX_POSTS, type Post, type postRoutes } from '@watchround/core/routes/posts';
import { LONGEST_SHIFT_MS } from '@watchround/core/routes/shifts';
import { plus } from '@watchround/core/time';
import type { Context } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { conflict, found } from '../platform/refusal';

const selectPosts = ({ db }: Context) =>
  db.selectFrom('posts').select(['id', 'name', 'lat', 'lng', 'radiusM']);

export const allPosts = (ctx: Context): Promise<Post[]> =>
  selectPosts(ctx).orderBy('name').execute();
export const postById = (ctx: Context, id: string): Promise<Post> =>
  found(selectPosts(ctx).where('id', '=', id));

export const getPostWithOrders = (ctx: Context, id: string): Promise<Post & { orders: string }> =>
  found(selectPosts(ctx).select('orders').where('id', '=', id));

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

export const postHandlers: Handlers<typeof postRoutes> = {
  list: allPosts,
  get: (ctx, { postId }) => getPostWithOrders(ctx, postId),

  async create(ctx, { place, ...details }) {
    if ((await allPosts(ctx)).length >= MAX_POSTS)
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
};
