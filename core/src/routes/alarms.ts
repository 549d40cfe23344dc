import { z } from 'zod';
import { id, instant, pageOf, paging, position } from '../fields';
import { admins, fieldStaff, overseers } from '../roles';
import { nothing, type RouteTable } from '../route';
import { MINUTE } from '../time';

export const DEFAULT_ESCALATION_SECONDS = 60;
/** How long after a check call is due its alarm is raised. */
export const CHECK_CALL_GRACE_MS = 2 * MINUTE;

export const alarm = z.object({
  /** Also the id of its incident. */
  id,
  kind: z.enum(['sos', 'check_call', 'critical_incident', 'card_alarm', 'fence_exit']),
  state: z.enum(['acknowledged', 'withdrawn', 'ringing']),
  memberName: z.string().nullable(),
  postName: z.string().nullable(),
  raisedAt: z.string(),
  acknowledgedAt: z.string().nullable(),
  acknowledgerName: z.string().nullable(),
});
export type Alarm = z.infer<typeof alarm>;
export type AlarmKind = Alarm['kind'];

export const alertAttempt = z.object({
  id,
  memberName: z.string(),
  channel: z.enum(['email', 'phone']),
  isSent: z.boolean(),
  at: z.string(),
});
export type AlertAttempt = z.infer<typeof alertAttempt>;

export const alarmRoutes = {
  raiseSos: {
    summary: 'Raise an SOS. Sending the same id again changes nothing',
    method: 'POST',
    path: '/sos',
    audience: fieldStaff,
    input: z.object({ id, at: instant, position: position.nullable() }),
    output: nothing,
    changes: ['alarms', 'incidents'],
  },
  withdraw: {
    summary: 'Withdraw my own alarm as false. It stays on record',
    method: 'POST',
    path: '/alarms/:alarmId/withdrawal',
    audience: fieldStaff,
    input: z.object({ alarmId: id }),
    output: nothing,
    changes: ['alarms', 'incidents'],
  },
  getOwnStatus: {
    summary: "Read my latest alarm, my next check call and a supervisor's phone number",
    method: 'GET',
    path: '/me/alarms',
    audience: fieldStaff,
    input: nothing,
    output: z.object({
      /** My latest SOS or missed check call of the past 12 hours, unless its incident is closed. */
      alarm: alarm.nullable(),
      checkCallDueAt: z.string().nullable(),
      contacts: z.array(z.object({ name: z.string(), phone: z.string() })),
    }),
    reads: ['alarms', 'checkCalls', 'duty', 'incidents'],
  },
  confirmCheckCall: {
    summary: 'Confirm that I am safe, which restarts my check-call interval',
    method: 'POST',
    path: '/me/check-calls',
    audience: fieldStaff,
    input: z.object({ at: instant }),
    output: nothing,
    changes: ['checkCalls'],
  },
  listRinging: {
    summary: "List other people's alarms that nobody has acknowledged, oldest first",
    method: 'GET',
    path: '/alarms/ringing',
    audience: overseers,
    input: nothing,
    output: z.array(alarm),
    reads: ['alarms'],
  },
  list: {
    summary: 'List alarms',
    method: 'GET',
    path: '/alarms',
    audience: overseers,
    input: z.object(paging),
    output: pageOf(alarm),
    reads: ['alarms'],
  },
  get: {
    summary: 'Read one alarm with its latest 100 escalation attempts',
    method: 'GET',
    path: '/alarms/:alarmId',
    audience: overseers,
    input: z.object({ alarmId: id }),
    output: alarm.extend({ attempts: z.array(alertAttempt) }),
    reads: ['alarms', 'alerts'],
  },
  acknowledge: {
    summary: 'Acknowledge an alarm and its incident',
    method: 'POST',
    path: '/alarms/:alarmId/acknowledgement',
    audience: overseers,
    input: z.object({ alarmId: id }),
    output: nothing,
    changes: ['alarms', 'incidents'],
  },
  getSettings: {
    summary: 'Read the escalation wait and the posts with check calls',
    method: 'GET',
    path: '/alarm-settings',
    audience: overseers,
    input: nothing,
    output: z.object({
      escalationSeconds: z.number(),
      checkCalls: z.array(
        z.object({ postId: id, postName: z.string(), intervalMinutes: z.number() }),
      ),
    }),
    reads: ['company', 'checkCalls'],
  },
  setEscalation: {
    summary: 'Set the wait between escalation steps',
    method: 'PUT',
    path: '/alarm-settings',
    audience: admins,
    input: z.object({ escalationSeconds: z.number().int().min(15).max(900) }),
    output: nothing,
    changes: ['company'],
  },
  setCheckCall: {
    summary: "Set a post's check-call interval. Null turns check calls off",
    method: 'PUT',
    path: '/posts/:postId/check-call',
    audience: overseers,
    input: z.object({ postId: id, intervalMinutes: z.number().int().min(5).max(480).nullable() }),
    output: nothing,
    changes: ['checkCalls'],
  },
} as const satisfies RouteTable;
