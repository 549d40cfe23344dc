import { z } from 'zod';
import {
  created,
  day,
  id,
  instant,
  pageOf,
  paging,
  period,
  position,
  queryFlag,
  reason,
} from '../fields';
import { historyEntry } from '../history';
import { admins, fieldStaff, overseers } from '../roles';
import { download, nothing, type RouteTable } from '../route';
import { inspectionAnswers, inspectionItem, itemResults } from '../rules/inspection';
import { attachment } from './media';
import { post } from './posts';

export const inspection = z.object({
  id,
  inspectorId: id,
  inspectorName: z.string(),
  postId: id,
  postName: z.string(),
  plannedOn: day,
  checklistName: z.string(),
  drawId: id.nullable(),
  /** Set on a recheck. */
  parentId: id.nullable(),
  state: z.enum(['planned', 'passed', 'failed', 'cancelled']),
  score: z.number().nullable(),
  inspectedAt: z.string().nullable(),
  cancelReason: z.string().nullable(),
});
export type Inspection = z.infer<typeof inspection>;

const fullInspection = inspection.extend({
  items: z.array(
    inspectionItem.extend({
      result: z.enum(itemResults).nullable(),
      finding: z.string(),
      media: z.array(attachment),
    }),
  ),
  post,
  position: position.nullable(),
  distanceM: z.number().nullable(),
  guardNames: z.array(z.string()),
  history: z.array(historyEntry),
});
export type FullInspection = z.infer<typeof fullInspection>;

/** A null `checklistId` means the built-in checklist. */
export const inspectionPlan = z.object({
  plannedOn: day,
  checklistId: id.nullable().default(null),
});

/** `ownerId` and `dueOn` are for the failed items. A null `ownerId` means a supervisor. */
export const inspectionReport = z.object({
  answers: inspectionAnswers,
  ownerId: id.nullable().default(null),
  dueOn: day,
});

const inspectionKey = z.object({ inspectionId: id });

export const inspectionRoutes = {
  list: {
    summary: 'List the planned or finished inspections that I may see',
    method: 'GET',
    path: '/inspections',
    audience: fieldStaff,
    input: z.object({ ...paging, finished: queryFlag, postId: id.optional() }),
    output: pageOf(inspection),
    reads: ['inspections'],
  },
  listAssigned: {
    summary: 'List my planned inspections with all that is needed to do them offline',
    method: 'GET',
    path: '/me/inspections',
    audience: fieldStaff,
    input: nothing,
    output: z.array(
      inspection.extend({
        items: z.array(inspectionItem),
        ownerOptions: z.array(z.object({ id, name: z.string() })),
      }),
    ),
    reads: ['inspections'],
  },
  get: {
    summary: 'Read one inspection with its results',
    method: 'GET',
    path: '/inspections/:inspectionId',
    audience: fieldStaff,
    input: inspectionKey,
    output: fullInspection,
    reads: ['inspections', 'media'],
  },
  exportPdf: {
    summary: "Download an inspection's report",
    method: 'GET',
    path: '/inspections/:inspectionId/report.pdf',
    audience: fieldStaff,
    input: inspectionKey,
    output: download,
  },
  create: {
    summary: 'Plan an inspection',
    method: 'POST',
    path: '/inspections',
    audience: admins,
    input: inspectionPlan.extend({ inspectorId: id, postId: id }),
    output: created,
    changes: ['inspections'],
  },
  cancel: {
    summary: 'Cancel a planned inspection, which stays visible with the reason',
    method: 'POST',
    path: '/inspections/:inspectionId/cancellation',
    audience: admins,
    input: inspectionKey.extend({ reason }),
    output: nothing,
    changes: ['inspections'],
  },
  submit: {
    summary: 'Submit the result. Sending the same answers again changes nothing',
    method: 'POST',
    path: '/inspections/:inspectionId/result',
    audience: fieldStaff,
    input: inspectionReport.extend({
      inspectionId: id,
      at: instant,
      position: position.nullable(),
    }),
    output: nothing,
    changes: ['inspections'],
  },
  getStatistics: {
    summary: 'Read coverage and recurring failures by post',
    method: 'GET',
    path: '/inspection-statistics',
    audience: overseers,
    input: period,
    output: z.object({
      posts: z.array(
        z.object({
          id,
          name: z.string(),
          count: z.number(),
          failedCount: z.number(),
          meanScore: z.number().nullable(),
          lastAt: z.string().nullable(),
        }),
      ),
      recurringFailures: z.array(
        z.object({ postName: z.string(), title: z.string(), count: z.number() }),
      ),
    }),
    reads: ['inspections'],
  },
} as const satisfies RouteTable;
