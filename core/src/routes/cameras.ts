import { z } from 'zod';
import { id, optionalText, pageOf, paging, text } from '../fields';
import { admins, overseers } from '../roles';
import { nothing, type RouteTable } from '../route';

export const camera = z.object({
  id,
  name: z.string(),
  postName: z.string(),
  status: z.enum(['live', 'offline', 'unreachable', 'unconfigured']),
  /** An HLS playlist URL with a short-lived ticket. Null unless the camera is live. */
  streamUrl: z.string().nullable(),
});
export type Camera = z.infer<typeof camera>;

export const cameraDetails = z.object({ name: text(80), postId: id });
const publishAddress = z.object({ id, publishUrl: z.string().nullable() });

export const cameraRoutes = {
  list: {
    summary: 'List site cameras with their status and stream URLs',
    method: 'GET',
    path: '/cameras',
    audience: overseers,
    input: z.object(paging),
    output: pageOf(camera),
    reads: ['cameras'],
  },
  create: {
    summary:
      'Add a camera to a post. Its publishing URL is null without MediaMTX, and is returned only here',
    method: 'POST',
    path: '/cameras',
    audience: admins,
    input: cameraDetails,
    output: publishAddress,
    changes: ['cameras'],
  },
  rotateSecret: {
    summary: "Replace a camera's publishing URL",
    method: 'POST',
    path: '/cameras/:cameraId/secret',
    audience: admins,
    input: z.object({ cameraId: id }),
    output: publishAddress,
    changes: ['cameras'],
  },
  remove: {
    summary: 'Remove a camera',
    method: 'DELETE',
    path: '/cameras/:cameraId',
    audience: admins,
    input: z.object({ cameraId: id }),
    output: nothing,
    changes: ['cameras'],
  },
  authorize: {
    summary: "Answer MediaMTX's authentication request with 200 or 401",
    method: 'POST',
    path: '/mediamtx/authorize',
    audience: 'public',
    input: z.object({
      action: text(20),
      path: optionalText(1000),
      password: optionalText(1000),
      query: optionalText(1000),
    }),
    output: nothing,
  },
} as const satisfies RouteTable;
