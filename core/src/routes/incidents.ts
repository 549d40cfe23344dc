import { z } from 'zod';
import {
  because,
  created,
  day,
  id,
  instant,
  optionalText,
  pageOf,
  paging,
  place,
  position,
  searching,
} from '../fields';
import { historyEntry } from '../history';
import { fieldStaff, overseers } from '../roles';
import { download, nothing, type RouteTable } from '../route';
import { severities } from '../rules/incident';
import { languages } from '../translate';
import { incidentCategory } from './incidentCategories';
import { attachment } from './media';
import { task, taskDetails } from './tasks';

export const MAX_PHOTOS = 9;
export const MAX_CLIPS = 3;
export const incidentStates = ['open', 'handling', 'closed'] as const;

const incidentReference = z.object({ id, number: z.number(), category: incidentCategory });

export const incident = incidentReference.extend({
  severity: z.enum(severities),
  note: z.string(),
  state: z.enum(incidentStates),
  reporterId: id.nullable(),
  reporterName: z.string().nullable(),
  postName: z.string().nullable(),
  /** Where to show it: the reported position, or else the reporter's post. */
  place: place.nullable(),
  reportedAt: z.string(),
  acknowledgedAt: z.string().nullable(),
  /** Set on a duplicate. */
  originalId: id.nullable(),
});
export type Incident = z.infer<typeof incident>;

const incidentRecord = incident.extend({
  position: position.nullable(),
  locationNote: z.string(),
  occurredAt: z.string(),
  receivedAt: z.string(),
  closedAt: z.string().nullable(),
  outcome: z.string().nullable(),
  postId: id.nullable(),
  /** This and the next two are empty for a reader who may not open them. */
  run: z.object({ id, routeName: z.string() }).nullable(),
  original: incidentReference.nullable(),
  duplicates: z.array(incidentReference),
  media: z.array(attachment),
  tasks: z.array(task),
  history: z.array(historyEntry),
});
export type IncidentRecord = z.infer<typeof incidentRecord>;

export const attachmentFields = {
  photoIds: z.array(id).max(MAX_PHOTOS).default([]),
  clipIds: z.array(id).max(MAX_CLIPS).default([]),
};

const noteWithMedia = z.object({ note: optionalText(5000), ...attachmentFields });

export const incidentDetails = noteWithMedia.extend({
  /** Null means the built-in "other", for a phone that has no cached categories. */
  categoryId: id.nullable().default(null),
  severity: z.enum(severities).default('medium'),
  /** Null means the time of the report. */
  occurredAt: instant.nullable().default(null),
  locationNote: optionalText(200),
});

export const followUpDetails = noteWithMedia.refine(
  ({ note, photoIds, clipIds }) => note !== '' || photoIds.length + clipIds.length > 0,
  because('field.required', 'note'),
);

const incidentFilter = z.object({
  ...searching,
  state: z.enum(incidentStates).optional(),
  severity: z.enum(severities).optional(),
  categoryId: id.optional(),
  postId: id.optional(),
  runId: id.optional(),
  from: day.optional(),
  to: day.optional(),
});
export type IncidentFilter = z.input<typeof incidentFilter>;

const incidentKey = z.object({ incidentId: id });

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
    input: incidentFilter.extend(paging),
    output: pageOf(incident),
    reads: ['incidents'],
  },
  getStatistics: {
    summary: 'Count incidents, with the mean times from receipt to acknowledgement and to closing',
    method: 'GET',
    path: '/incidents/statistics',
    audience: overseers,
    input: incidentFilter,
    output: z.object({
      count: z.number(),
      meanAcknowledgeMs: z.number().nullable(),
      meanCloseMs: z.number().nullable(),
    }),
    reads: ['incidents'],
  },
  exportCsv: {
    summary: 'Export incidents',
    method: 'GET',
    path: '/incidents.csv',
    audience: overseers,
    input: incidentFilter,
    output: download,
  },
  get: {
    summary: 'Read one incident, as its reporter, the assignee of one of its tasks or a supervisor',
    method: 'GET',
    path: '/incidents/:incidentId',
    audience: fieldStaff,
    input: incidentKey,
    output: incidentRecord,
    reads: ['incidents', 'media', 'tasks'],
  },
  exportPdf: {
    summary: 'Print one incident with its photos and history',
    method: 'GET',
    path: '/incidents/:incidentId/report.pdf',
    audience: overseers,
    input: incidentKey.extend({ language: z.enum(languages) }),
    output: download,
  },
  acknowledge: {
    summary: 'Acknowledge an incident. The first acknowledgement stands',
    method: 'POST',
    path: '/incidents/:incidentId/acknowledgement',
    audience: overseers,
    input: incidentKey,
    output: nothing,
    changes: ['incidents'],
  },
  move: {
    summary:
      'Move an incident from the state that the caller saw. Closing needs the outcome as `note`',
    method: 'POST',
    path: '/incidents/:incidentId/state',
    audience: overseers,
    input: incidentKey
      .extend({
        from: z.enum(incidentStates),
        to: z.enum(incidentStates),
        note: optionalText(1000),
      })
      .refine(({ to, note }) => to !== 'closed' || note !== '', because('field.required', 'note')),
    output: nothing,
    changes: ['incidents'],
  },
  addNote: {
    summary: 'Add a follow-up note. Sending the same id again changes nothing',
    method: 'POST',
    path: '/incidents/:incidentId/notes',
    audience: fieldStaff,
    input: followUpDetails.safeExtend({
      id,
      incidentId: id,
      at: instant,
      note: optionalText(5000).unwrap(),
    }),
    output: nothing,
    changes: ['incidents'],
  },
  listNearestGuards: {
    summary: 'List the staff on duty who are nearest to an incident',
    method: 'GET',
    path: '/incidents/:incidentId/nearest-guards',
    audience: overseers,
    input: incidentKey,
    output: z.array(
      z.object({
        id,
        name: z.string(),
        distanceM: z.number().nullable(),
        fixAt: z.string().nullable(),
      }),
    ),
    reads: ['duty'],
  },
  assignTask: {
    summary: 'Give someone a task on an incident, which starts its handling',
    method: 'POST',
    path: '/incidents/:incidentId/tasks',
    audience: overseers,
    input: taskDetails.extend({ incidentId: id }),
    output: created,
    changes: ['incidents', 'tasks'],
  },
  linkDuplicate: {
    summary: 'Close an incident as a duplicate of another. Reopening removes the link',
    method: 'POST',
    path: '/incidents/:incidentId/original',
    audience: overseers,
    input: incidentKey.extend({ originalId: id }),
    output: nothing,
    changes: ['incidents'],
  },
} as const satisfies RouteTable;
