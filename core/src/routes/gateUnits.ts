import { z } from 'zod';
import { created, id, pageOf, paging, text, typedCode } from '../fields';
import { admins } from '../roles';
import { roomAccess } from '../rooms';
import { nothing, type RouteTable } from '../route';

export const PAIRING_CODE_MINUTES = 15;

const gateUnit = z.object({
  id,
  name: z.string(),
  postName: z.string(),
  pairedAt: z.string().nullable(),
});
export type GateUnit = z.infer<typeof gateUnit>;

export const gateUnitRoutes = {
  list: {
    summary: 'List gate units',
    method: 'GET',
    path: '/gate-units',
    audience: admins,
    input: z.object(paging),
    output: pageOf(gateUnit),
    reads: ['gateUnits'],
  },
  create: {
    summary: 'Add a gate unit to a post, and get its single-use pairing code',
    method: 'POST',
    path: '/gate-units',
    audience: admins,
    input: z.object({ name: text(80), postId: id }),
    output: created.extend({ code: z.string() }),
    changes: ['gateUnits'],
  },
  revoke: {
    summary: "Revoke a gate unit's credential",
    method: 'DELETE',
    path: '/gate-units/:gateUnitId',
    audience: admins,
    input: z.object({ gateUnitId: id }),
    output: nothing,
    changes: ['gateUnits'],
  },
  pair: {
    summary: "Exchange a pairing code for a gate unit's credential",
    method: 'POST',
    path: '/auth/pair-gate-unit',
    audience: 'public',
    input: z.object({ code: typedCode.min(1) }),
    output: z.object({ credential: z.string(), postName: z.string() }),
  },
  startCall: {
    summary: 'Make a video call to the gate operators',
    method: 'POST',
    path: '/gate-unit/calls',
    audience: 'device',
    input: nothing,
    output: created,
  },
  hangUp: {
    summary: "End the gate unit's call",
    method: 'POST',
    path: '/gate-unit/calls/:callId/hang-up',
    audience: 'device',
    input: z.object({ callId: id }),
    output: nothing,
  },
  requestAccess: {
    summary: "Get a ticket for the room of the gate unit's call",
    method: 'POST',
    path: '/gate-unit/calls/:callId/access',
    audience: 'device',
    input: z.object({ callId: id }),
    output: roomAccess,
  },
} as const satisfies RouteTable;
