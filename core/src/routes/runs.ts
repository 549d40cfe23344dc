import { z } from 'zod';
import {
  day,
  id,
  instant,
  optionalText,
  pageOf,
  paging,
  position,
  queryFlag,
  reason,
  text,
} from '../fields';
import { overseers, patrollers } from '../roles';
import { download, nothing, type RouteTable } from '../route';
import { scanMethods, scanOutcomes } from '../rules/checkpoint';
import { faceVerdicts } from '../rules/face';
import { pointStates, runFlags, runStates } from '../rules/run';
import { attachment } from './media';
import { checkpoint, MAX_QUESTIONS } from './patrolRoutes';
import { trackPoint } from './tracks';

export const MAX_CODE_LENGTH = 200;

const run = z.object({
  id,
  routeName: z.string(),
  memberId: id,
  memberName: z.string(),
  state: z.enum(runStates),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  pointCount: z.number(),
  hitCount: z.number(),
  /** Null for a run that satisfied no planned round. */
  isOnTime: z.boolean().nullable(),
  flags: z.array(z.enum(runFlags)),
});
export type Run = z.infer<typeof run>;

const scanVerdict = z.object({
  outcome: z.enum(scanOutcomes),
  distanceM: z.number().nullable(),
  lastFixAgeMs: z.number().nullable(),
});

const scanRecord = scanVerdict.extend({
  id,
  at: z.string(),
  method: z.enum(scanMethods),
  checkpointId: id.nullable(),
  face: z.enum(faceVerdicts).nullable(),
  answers: z.array(z.boolean()),
  note: z.string(),
  media: z.array(attachment),
});
export type ScanRecord = z.infer<typeof scanRecord>;

const excuse = z.object({
  checkpointId: id,
  reason: z.string(),
  excuserId: id,
  excuserName: z.string(),
});

const runRecord = run.extend({
  endReason: z.string(),
  /** The guard was called to an emergency, so missed points cost no credit. */
  isReleased: z.boolean(),
  points: z.array(checkpoint.extend({ state: z.enum(pointStates), hitAt: z.string().nullable() })),
  scans: z.array(scanRecord),
  excuses: z.array(excuse),
  track: z.array(trackPoint),
});
export type RunRecord = z.infer<typeof runRecord>;

export const scanDetails = z.object({
  id,
  runId: id,
  at: instant,
  position: position.nullable(),
  lastFix: position
    .extend({ ageMs: z.number().min(0) })
    .nullable()
    .default(null),
  /** In the order of the checkpoint's questions. A failed answer opens an incident with the scan's id. */
  answers: z.array(z.boolean()).max(MAX_QUESTIONS).default([]),
  note: optionalText(1000),
  photoId: id.nullable().default(null),
});

const runFilter = z.object({
  from: day.optional(),
  to: day.optional(),
  postId: id.optional(),
  routeId: id.optional(),
  memberId: id.optional(),
  missedCheckpointId: id.optional(),
  flagged: queryFlag.optional(),
});
export type RunFilter = z.infer<typeof runFilter>;

export const runRoutes = {
  start: {
    summary: 'Start a run of one version of a route',
    method: 'POST',
    path: '/runs',
    audience: patrollers,
    input: z.object({ id, routeId: id, version: z.int32().min(1), at: instant }),
    output: nothing,
    changes: ['runs'],
  },
  scan: {
    summary: 'Record a QR scan. One that does not count is kept as an attempt',
    method: 'POST',
    path: '/runs/:runId/scans',
    audience: patrollers,
    input: scanDetails.extend({ code: text(MAX_CODE_LENGTH) }),
    output: scanVerdict,
    changes: ['runs'],
  },
  checkFace: {
    summary: 'Record a face check at a checkpoint. The selfie may be uploaded afterwards',
    method: 'POST',
    path: '/runs/:runId/face-checks',
    audience: patrollers,
    input: scanDetails.extend({ checkpointId: id, selfieId: id.nullable() }),
    output: scanVerdict,
    changes: ['runs'],
  },
  end: {
    summary: 'End a run. Each missed point costs one credit point',
    method: 'POST',
    path: '/runs/:runId/end',
    audience: patrollers,
    input: z.object({ runId: id, at: instant, reason: optionalText(1000) }),
    output: nothing,
    changes: ['runs'],
  },
  excusePoint: {
    summary: 'Excuse a missed point, which offsets its charge',
    method: 'POST',
    path: '/runs/:runId/excuses',
    audience: overseers,
    input: z.object({ runId: id, checkpointId: id, reason }),
    output: nothing,
    changes: ['runs'],
  },
  list: {
    summary: "List runs: a guard's own, or everyone's for a supervisor",
    method: 'GET',
    path: '/runs',
    audience: patrollers,
    input: runFilter.extend(paging),
    output: pageOf(run),
    reads: ['runs'],
  },
  exportCsv: {
    summary: 'Export runs',
    method: 'GET',
    path: '/runs.csv',
    audience: overseers,
    input: runFilter,
    output: download,
  },
  get: {
    summary: 'Read one run with its evidence',
    method: 'GET',
    path: '/runs/:runId',
    audience: patrollers,
    input: z.object({ runId: id }),
    output: runRecord,
    reads: ['runs', 'media'],
  },
} as const satisfies RouteTable;
