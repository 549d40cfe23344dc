import { z } from 'zod';
import { created, id, optionalText, place, queryFlag, text } from '../fields';
import { overseers, roles } from '../roles';
import { nothing, type RouteTable } from '../route';

export const MAX_POSTS = 2000;

export const post = place.extend({ id, name: z.string(), radiusM: z.number() });
export type Post = z.infer<typeof post>;

const postRecord = post.extend({ isRetired: z.boolean() });

export const postDetails = z.object({
  name: text(80),
  place,
  radiusM: z.number().int().min(10).max(5000),
  orders: optionalText(10_000),
});

export const postRoutes = {
  list: {
    summary: 'List the active posts, or all posts',
    method: 'GET',
    path: '/posts',
    audience: roles,
    input: z.object({ includeRetired: queryFlag.default(false) }),
    output: z.array(postRecord),
    reads: ['posts'],
  },
  get: {
    summary: 'Read one post with its orders',
    method: 'GET',
    path: '/posts/:postId',
    audience: overseers,
    input: z.object({ postId: id }),
    output: postRecord.extend({ orders: z.string() }),
    reads: ['posts'],
  },
  create: {
    summary: 'Create a post',
    method: 'POST',
    path: '/posts',
    audience: overseers,
    input: postDetails,
    output: created,
    changes: ['posts'],
  },
  update: {
    summary: 'Edit a post',
    method: 'PUT',
    path: '/posts/:postId',
    audience: overseers,
    input: postDetails.extend({ postId: id }),
    output: nothing,
    changes: ['posts'],
  },
  setRetired: {
    summary: 'Retire a post that has no coming shift and no active route, or restore it',
    method: 'PUT',
    path: '/posts/:postId/retired',
    audience: overseers,
    input: z.object({ postId: id, isRetired: z.boolean() }),
    output: nothing,
    changes: ['posts'],
  },
} as const satisfies RouteTable;
