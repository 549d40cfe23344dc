import { z } from 'zod';
import { created, id, pageOf, paging, period, phrase, place, queryFlag } from '../fields';
import { historyEntry } from '../history';
import { overseers } from '../roles';
import { download, type RouteTable } from '../route';
import { alertAttempt } from './alarms';
import { attachment } from './media';
import { planContact, planStep } from './plans';
import { trackPoint } from './tracks';

/** Level I is the most serious. */
export const levelNumerals = ['I', 'II', 'III', 'IV'];
export const emergencyLevel = z.number().int().min(1).max(4);
export const formatLevel = (level: number): string => levelNumerals[level - 1] ?? '';

export const responderState = z.enum([
  'called',
  'accepted',
  'en_route',
  'on_scene',
  'declined',
  'released',
]);
export type ResponderState = z.infer<typeof responderState>;
/** In the order that a responder passes through them. */
export const activeResponderStates: ResponderState[] = [
  'called',
  'accepted',
  'en_route',
  'on_scene',
];

export const emergencySummary = z.object({
  id,
  /** The category's name, or its text key if it is built in. */
  category: phrase.text,
  postId: id.nullable(),
  postName: z.string().nullable(),
  location: place.nullable(),
  locationNote: z.string(),
  reporterName: z.string().nullable(),
  level: emergencyLevel,
  isDrill: z.boolean(),
  commanderId: id,
  commanderName: z.string(),
  startedAt: z.string(),
  resolvedAt: z.string().nullable(),
});
export type EmergencySummary = z.infer<typeof emergencySummary>;

export const chosenPlan = z.object({
  title: z.string(),
  contacts: z.array(planContact),
  file: attachment.nullable(),
});

export const emergencyStep = z.object({
  id,
  text: z.string(),
  role: planStep.shape.role.nullable(),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  dueAt: z.string(),
  doneAt: z.string().nullable(),
});
export type EmergencyStep = z.infer<typeof emergencyStep>;

export const emergencyOrder = z.object({ id, text: z.string(), issuedAt: z.string() });

const responder = z.object({
  id,
  name: z.string(),
  state: responderState,
  calledAt: z.string(),
  answeredAt: z.string().nullable(),
  arrivedAt: z.string().nullable(),
  fix: trackPoint.nullable(),
});

const rollCallEntry = z.object({
  id,
  name: z.string(),
  isVisitor: z.boolean(),
  isAccounted: z.boolean(),
});
export type RollCallEntry = z.infer<typeof rollCallEntry>;

const emergency = emergencySummary.extend({
  incidentId: id,
  successorId: id.nullable(),
  successorName: z.string().nullable(),
  planId: id.nullable(),
  plan: chosenPlan.nullable(),
  responders: z.array(responder),
  steps: z.array(emergencyStep),
  orders: z.array(emergencyOrder.extend({ readerIds: z.array(id) })),
  rollCall: z.array(rollCallEntry),
  /** The linked reports, and unlinked ones from the same post that may be the same event. */
  incidents: z.array(
    z.object({
      id,
      category: phrase.text,
      reporterName: z.string().nullable(),
      note: z.string(),
      reportedAt: z.string(),
      isLinked: z.boolean(),
    }),
  ),
  timeline: z.array(historyEntry),
  attempts: z.array(alertAttempt),
});
export type Emergency = z.infer<typeof emergency>;

export const emergencyRoutes = {
  list: {
    summary: 'List active or resolved emergencies',
    method: 'GET',
    path: '/emergencies',
    audience: overseers,
    input: z.object({ ...paging, resolved: queryFlag.default(false) }),
    output: pageOf(emergencySummary),
    reads: ['emergencies'],
  },
  listOfIncident: {
    summary: 'List the emergencies that an incident is linked to, newest first',
    method: 'GET',
    path: '/incidents/:incidentId/emergencies',
    audience: overseers,
    input: z.object({ incidentId: id }),
    output: z.array(emergencySummary),
    reads: ['emergencies'],
  },
  start: {
    summary:
      'Start an emergency, or join the active one for the same incident, or post and category',
    method: 'POST',
    path: '/emergencies',
    audience: overseers,
    input: z.object({
      incidentId: id,
      planId: id.nullable(),
      level: emergencyLevel,
      isDrill: z.boolean(),
    }),
    output: created,
    changes: ['emergencies', 'incidents'],
  },
  get: {
    summary: "Read an emergency's whole command view",
    method: 'GET',
    path: '/emergencies/:emergencyId',
    audience: overseers,
    input: z.object({ emergencyId: id }),
    output: emergency,
    reads: ['emergencies', 'alerts', 'incidents', 'duty', 'visitors', 'media'],
  },
  getStatistics: {
    summary: 'Count real emergencies and their median times. Drills are left out',
    method: 'GET',
    path: '/emergency-statistics',
    audience: overseers,
    input: period,
    output: z.object({
      count: z.number(),
      medianArrivalMs: z.number().nullable(),
      medianDurationMs: z.number().nullable(),
    }),
    reads: ['emergencies'],
  },
  exportPdf: {
    summary: 'Export the after-action report of a resolved emergency',
    method: 'GET',
    path: '/emergencies/:emergencyId/report.pdf',
    audience: overseers,
    input: z.object({ emergencyId: id }),
    output: download,
  },
} as const satisfies RouteTable;
