import { z } from 'zod';
import { id, instant, optionalText } from '../fields';
import { fieldStaff } from '../roles';
import { nothing, type RouteTable } from '../route';
import {
  chosenPlan,
  emergencyOrder,
  emergencyStep,
  emergencySummary,
  responderState,
} from './emergencies';
import { attachmentFields } from './incidents';

const assignment = emergencySummary.extend({
  state: responderState,
  calledAt: z.string(),
  plan: chosenPlan.nullable(),
  steps: z.array(emergencyStep),
  latestOrder: emergencyOrder.extend({ isRead: z.boolean() }).nullable(),
});
export type Assignment = z.infer<typeof assignment>;

export const timelineNote = z.object({
  note: optionalText(2000),
  /** Set for a call to an outside service. */
  serviceName: optionalText(80),
  ...attachmentFields,
});

/** A responder's writes are queued offline, so each ignores a repeat and is accepted after resolution. */
export const emergencyResponseRoutes = {
  listAssignments: {
    summary: 'List the emergencies that I am called to, with my steps and the latest order',
    method: 'GET',
    path: '/me/emergencies',
    audience: fieldStaff,
    input: nothing,
    output: z.array(assignment),
    reads: ['emergencies'],
  },
  setState: {
    summary: 'Accept or decline a call, or report progress',
    method: 'POST',
    path: '/emergencies/:emergencyId/response',
    audience: fieldStaff,
    input: z.object({
      id,
      emergencyId: id,
      /** Identifies the call that this answers, since a member can be called more than once. */
      calledAt: instant,
      state: responderState.exclude(['called', 'released']),
      at: instant,
    }),
    output: nothing,
    changes: ['emergencies'],
  },
  completeStep: {
    summary: 'Tick a step',
    method: 'POST',
    path: '/emergency-steps/:emergencyStepId/completion',
    audience: fieldStaff,
    input: z.object({ emergencyStepId: id, at: instant }),
    output: nothing,
    changes: ['emergencies'],
  },
  confirmOrder: {
    summary: 'Confirm that I have read an order',
    method: 'POST',
    path: '/emergency-orders/:emergencyOrderId/receipt',
    audience: fieldStaff,
    input: z.object({ emergencyOrderId: id }),
    output: nothing,
    changes: ['emergencies'],
  },
  addNote: {
    summary: 'Add a note, or a call to an outside service, to the timeline',
    method: 'POST',
    path: '/emergencies/:emergencyId/notes',
    audience: fieldStaff,
    input: timelineNote.extend({ id, emergencyId: id, at: instant }),
    output: nothing,
    changes: ['emergencies'],
  },
} as const satisfies RouteTable;
