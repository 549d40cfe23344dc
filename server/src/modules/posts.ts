import { MAX_POSTS, type Post, type postRoutes } from '@watchround/core/routes/posts';
import type { Context } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { conflict, found } from '../platform/refusal';

const posts = ({ db }: Context) =>
  db.selectFrom('posts').select(['id', 'name', 'lat', 'lng', 'radiusM']);

export const allPosts = (ctx: Context): Promise<Post[]> => posts(ctx).orderBy('name').execute();
export const postById = (ctx: Context, id: string): Promise<Post> =>
  found(posts(ctx).where('id', '=', id));

export const postHandlers: Handlers<typeof postRoutes> = {
  list: allPosts,
  get: (ctx, { postId }) => postById(ctx, postId),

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
