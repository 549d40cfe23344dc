import { z } from 'zod';
import { id, instant, optionalText, pageOf, paging, place, position } from '../fields';
import { fieldStaff, overseers } from '../roles';
import { nothing, type RouteTable } from '../route';
import { attachment } from './media';

export const MAX_PHOTOS = 9;
export const MAX_CLIPS = 3;

export const incidentCategories = [
  'intrusion',
  'theft',
  'fire',
  'medical',
  'damage',
  'disturbance',
  'hazard',
  'other',
] as const;
export const incidentStates = ['open', 'handling', 'closed'] as const;

export const incident = z.object({
  id,
  category: z.enum(incidentCategories),
  note: z.string(),
  state: z.enum(incidentStates),
  reporterName: z.string(),
  postName: z.string().nullable(),
  /** Where to show it: the reported position, or else the reporter's post. */
  place: place.nullable(),
  reportedAt: z.string(),
});
export type Incident = z.infer<typeof incident>;

export const incidentDetails = z.object({
  category: z.enum(incidentCategories),
  note: optionalText(5000),
  photoIds: z.array(id).max(MAX_PHOTOS).default([]),
  clipIds: z.array(id).max(MAX_CLIPS).default([]),
});

export const incidentRoutes = {
  report: {
    summary: 'Report an incident. Its media may be uploaded afterwards',
    method: 'POST',
    path: '/incidents',
    audience: fieldStaff,
    input: incidentDetails.extend({ id, at: instant, position: position.nullable() }),
    output: nothing,
    changes: ['incidents'],
  },
  list: {
    summary: "List incidents: a guard's own, or everyone's for a supervisor",
    method: 'GET',
    path: '/incidents',
    audience: fieldStaff,
    input: z.object({ ...paging, state: z.enum(incidentStates).optional() }),
    output: pageOf(incident),
    reads: ['incidents'],
  },
  get: {
    summary: 'Read one incident with its media',
    method: 'GET',
    path: '/incidents/:incidentId',
    audience: fieldStaff,
    input: z.object({ incidentId: id }),
    output: incident.extend({
      position: position.nullable(),
      receivedAt: z.string(),
      media: z.array(attachment),
    }),
    reads: ['incidents', 'media'],
  },
  move: {
    summary: 'Move an incident from the state that the caller saw to another',
    method: 'POST',
    path: '/incidents/:incidentId/state',
    audience: overseers,
    input: z.object({ incidentId: id, from: z.enum(incidentStates), to: z.enum(incidentStates) }),
    output: nothing,
    changes: ['incidents'],
  },
} as const satisfies RouteTable;
