import { z } from 'zod';
import { created, id } from '../fields';
import { overseers, roles } from '../roles';
import { roomAccess } from '../rooms';
import { nothing, type RouteTable } from '../route';
import { SECOND } from '../time';

export const RING_TIMEOUT_MS = 45 * SECOND;

const callKind = z.enum(['voice', 'video']);
export type CallKind = z.infer<typeof callKind>;

const incomingCall = z.object({
  id,
  kind: callKind,
  callerName: z.string(),
  createdAt: z.string(),
});
export type IncomingCall = z.infer<typeof incomingCall>;

const callReference = z.object({ callId: id });

export const callRoutes = {
  start: {
    summary: "Call a member. The call's room reports a busy, declined or missed call",
    method: 'POST',
    path: '/calls',
    audience: overseers,
    input: z.object({ memberId: id, kind: callKind }),
    output: created.extend({ calleeName: z.string() }),
  },
  getIncoming: {
    summary: 'Read the call that is ringing for me, if any',
    method: 'GET',
    path: '/me/incoming-call',
    audience: roles,
    input: nothing,
    output: z.object({ call: incomingCall.optional() }),
    reads: ['calls'],
  },
  answer: {
    summary: 'Answer a ringing call',
    method: 'POST',
    path: '/calls/:callId/answer',
    audience: roles,
    input: callReference,
    output: nothing,
    changes: ['calls'],
  },
  hangUp: {
    summary: 'Decline, cancel or end a call',
    method: 'POST',
    path: '/calls/:callId/hang-up',
    audience: roles,
    input: callReference,
    output: nothing,
    changes: ['calls'],
  },
  requestAccess: {
    summary: "Get a ticket for a call's room",
    method: 'POST',
    path: '/calls/:callId/access',
    audience: roles,
    input: callReference,
    output: roomAccess,
  },
} as const satisfies RouteTable;
