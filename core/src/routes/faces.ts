import { z } from 'zod';
import { created, id } from '../fields';
import { admins } from '../roles';
import { nothing, type RouteTable } from '../route';
import { attachment } from './media';

export const MAX_FACE_PHOTOS = 5;

export const faceRoutes = {
  list: {
    summary: "List a member's face photos",
    method: 'GET',
    path: '/members/:memberId/faces',
    audience: admins,
    input: z.object({ memberId: id }),
    output: z.array(z.object({ id, photo: attachment })),
    reads: ['faces'],
  },
  add: {
    summary: "Add an uploaded photo to a member's face library",
    method: 'POST',
    path: '/members/:memberId/faces',
    audience: admins,
    input: z.object({ memberId: id, photoId: id }),
    output: created,
    changes: ['faces'],
  },
  remove: {
    summary: 'Remove a face photo',
    method: 'DELETE',
    path: '/faces/:faceId',
    audience: admins,
    input: z.object({ faceId: id }),
    output: nothing,
    changes: ['faces'],
  },
} as const satisfies RouteTable;
