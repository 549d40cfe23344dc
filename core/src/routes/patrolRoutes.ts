import { z } from 'zod';
import {
  created,
  id,
  optionalText,
  pageOf,
  paging,
  place,
  searching,
  text,
  timeOfDay,
} from '../fields';
import { overseers, patrollers } from '../roles';
import { download, nothing, type RouteTable } from '../route';

export const MAX_QUESTIONS = 10;
export const MAX_SCHEDULES = 10;
export const MAX_SET_TIMES = 24;
export const checkpointMethods = ['qr', 'face', 'either'] as const;

const question = z.object({ text: text(200), expectedAnswer: z.boolean() });
/** @public Referenced by the generated table types. */
export type Question = z.infer<typeof question>;

const scheduleBase = z.object({
  /** 0 is Sunday. A window across midnight belongs to the day on which it starts. */
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
  graceMinutes: z.int().min(1).max(240),
});

export const schedule = z.discriminatedUnion('mode', [
  scheduleBase.extend({
    mode: z.literal('times'),
    times: z.array(timeOfDay).min(1).max(MAX_SET_TIMES),
  }),
  scheduleBase.extend({
    mode: z.literal('interval'),
    startTime: timeOfDay,
    endTime: timeOfDay,
    intervalMinutes: z.int().min(15).max(1440),
  }),
]);
export type Schedule = z.infer<typeof schedule>;

export const checkpoint = place.extend({
  id,
  name: z.string(),
  codeHash: z.string(),
  instructions: z.string(),
  method: z.enum(checkpointMethods),
  isIndoor: z.boolean(),
  requiresPhoto: z.boolean(),
  questions: z.array(question),
});
export type Checkpoint = z.infer<typeof checkpoint>;

const patrolRoute = z.object({
  id,
  name: z.string(),
  postId: id,
  postName: z.string(),
  /** Each edit makes a new version, and a run keeps the one that it began with. */
  version: z.number(),
  checkpoints: z.array(checkpoint),
  schedules: z.array(schedule),
});
export type PatrolRoute = z.infer<typeof patrolRoute>;

export const checkpointDetails = place.extend({
  id: id.optional(),
  name: text(80),
  instructions: optionalText(500),
  method: z.enum(checkpointMethods).default('qr'),
  isIndoor: z.boolean().default(false),
  requiresPhoto: z.boolean().default(false),
  questions: z.array(question).max(MAX_QUESTIONS).default([]),
});

export const routeDetails = z.object({
  name: text(80),
  postId: id,
  /** In walking order. One that names its id keeps its printed code. */
  checkpoints: z.array(checkpointDetails).min(1).max(100),
});

export const patrolRouteRoutes = {
  list: {
    summary: 'List patrol routes',
    method: 'GET',
    path: '/routes',
    audience: patrollers,
    input: z.object({ ...paging, ...searching, postId: id.optional() }),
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
    output: patrolRoute.extend({ isRetired: z.boolean() }),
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
  setSchedules: {
    summary: "Replace a route's schedules and its future rounds",
    method: 'PUT',
    path: '/routes/:routeId/schedules',
    audience: overseers,
    input: z.object({ routeId: id, schedules: z.array(schedule).max(MAX_SCHEDULES) }),
    output: nothing,
    changes: ['routes'],
  },
  retire: {
    summary: 'Retire a route and cancel its future rounds. Its runs are kept',
    method: 'DELETE',
    path: '/routes/:routeId',
    audience: overseers,
    input: z.object({ routeId: id }),
    output: nothing,
    changes: ['routes'],
  },
  replaceCode: {
    summary: 'Give a checkpoint a new QR code, in a new version of its route',
    method: 'POST',
    path: '/routes/:routeId/checkpoints/:checkpointId/code',
    audience: overseers,
    input: z.object({ routeId: id, checkpointId: id }),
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
