import { z } from 'zod';
import { created, id, pageOf, paging, place, searching, text } from '../fields';
import { overseers, patrollers } from '../roles';
import { download, nothing, type RouteTable } from '../route';

export const checkpoint = place.extend({ id, name: z.string(), codeHash: z.string() });
export type Checkpoint = z.infer<typeof checkpoint>;

const patrolRoute = z.object({
  id,
  name: z.string(),
  postId: id,
  postName: z.string(),
  /** Each edit makes a new version, and a run keeps the one that it began with. */
  version: z.number(),
  checkpoints: z.array(checkpoint),
});
export type PatrolRoute = z.infer<typeof patrolRoute>;

export const routeDetails = z.object({
  name: text(80),
  postId: id,
  /** In walking order. One that names its id keeps its printed code. */
  checkpoints: z
    .array(place.extend({ id: id.optional(), name: text(80) }))
    .min(1)
    .max(100),
});

export const patrolRouteRoutes = {
  list: {
    summary: 'List patrol routes',
    method: 'GET',
    path: '/routes',
    audience: patrollers,
    input: z.object({ ...paging, ...searching }),
    output: pageOf(patrolRoute),
    reads: ['routes', 'posts'],
  },
  mine: {
    summary: 'List the routes of the posts where I have a shift in the coming week',
    method: 'GET',
    path: '/me/routes',
    audience: patrollers,
    input: nothing,
    output: z.array(patrolRoute),
    reads: ['routes', 'posts', 'shifts'],
  },
  get: {
    summary: 'Read one route',
    method: 'GET',
    path: '/routes/:routeId',
    audience: patrollers,
    input: z.object({ routeId: id }),
    output: patrolRoute,
    reads: ['routes', 'posts'],
  },
  create: {
    summary: 'Create a route',
    method: 'POST',
    path: '/routes',
    audience: overseers,
    input: routeDetails,
    output: created,
    changes: ['routes'],
  },
  update: {
    summary: 'Edit a route',
    method: 'PUT',
    path: '/routes/:routeId',
    audience: overseers,
    input: routeDetails.extend({ routeId: id }),
    output: nothing,
    changes: ['routes'],
  },
  codeSheet: {
    summary: "Print a route's QR codes",
    method: 'GET',
    path: '/routes/:routeId/codes.pdf',
    audience: overseers,
    input: z.object({ routeId: id }),
    output: download,
  },
} as const satisfies RouteTable;
