import { z } from 'zod';
import { id, optionalText, reason, text } from '../fields';
import { overseers } from '../roles';
import { nothing, type RouteTable } from '../route';
import { emergencyLevel } from './emergencies';
import { planStep } from './plans';

const defineAction = <Shape extends z.ZodRawShape>(name: string, summary: string, fields: Shape) =>
  ({
    summary,
    method: 'POST',
    path: `/emergencies/:emergencyId/${name}`,
    audience: overseers,
    input: z.object({ emergencyId: id, ...fields }),
    output: nothing,
    changes: ['emergencies'],
  }) as const;

/** All need an active emergency. Those marked "Commander" are refused for anyone else. */
export const emergencyCommandRoutes = {
  setLevel: defineAction('level', 'Commander: change the level', { level: emergencyLevel }),
  choosePlan: defineAction(
    'plan',
    "Commander: choose a plan, whose steps replace an earlier plan's open steps",
    {
      planId: id,
    },
  ),
  offerHandover: defineAction('handover', 'Commander: offer command to a supervisor or admin', {
    memberId: id,
  }),
  answerHandover: defineAction('handover-answer', 'Accept or decline an offered command', {
    isAccepted: z.boolean(),
  }),
  takeCommand: defineAction('takeover', 'Take command, with a reason', { reason }),
  callResponder: defineAction('responders', 'Commander: call a responder', { memberId: id }),
  releaseResponder: defineAction('releases', 'Commander: release a responder', { memberId: id }),
  addStep: defineAction('steps', 'Commander: add a step', planStep.omit({ role: true }).shape),
  assignStep: defineAction('step-assignments', 'Commander: assign a step, and call its assignee', {
    emergencyStepId: id,
    memberId: id,
  }),
  issueOrder: defineAction('orders', 'Commander: send an order to all responders', {
    text: text(1000),
  }),
  linkIncident: defineAction('incidents', 'Link another report of the same event', {
    incidentId: id,
  }),
  markRollCall: defineAction('roll-call', 'Mark a person as accounted for, or undo that', {
    personId: id,
    isAccounted: z.boolean(),
  }),
  resolve: defineAction(
    'resolution',
    'Commander: resolve. Needs a reason if anyone is unaccounted for',
    { summary: text(5000), reason: optionalText(1000) },
  ),
} as const satisfies RouteTable;
