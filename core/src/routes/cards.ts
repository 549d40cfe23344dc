import { z } from 'zod';
import { created, id, pageOf, paging, reason, searching, typedCode } from '../fields';
import { admins, overseers } from '../roles';
import { nothing, type RouteTable } from '../route';
import { post } from './posts';
import { trackPoint } from './tracks';

export const deviceId = typedCode.min(1);

/** The event types that each of a card's logs lists. */
export const cardLogs = {
  alarms: ['alarm', 'fence_exit'],
  calls: ['listen_in', 'intercom'],
  fingerprints: ['fingerprint'],
  swipes: ['swipe'],
} as const;
export type CardLog = keyof typeof cardLogs;
export const cardLogNames = Object.keys(cardLogs) as CardLog[];

const card = z.object({
  id,
  deviceId: z.string(),
  memberId: id.nullable(),
  memberName: z.string().nullable(),
  /** Per cent. */
  battery: z.number().nullable(),
  lastSeenAt: z.string().nullable(),
});
export type WorkCard = z.infer<typeof card>;

const cardDetails = card.extend({ post: post.nullable(), fix: trackPoint.nullable() });
export type WorkCardDetails = z.infer<typeof cardDetails>;

const cardEvent = z.object({
  /** For an alarm or a fence exit, also the id of its incident. */
  id,
  type: z.enum(Object.values(cardLogs).flat()),
  at: z.string(),
  /** The gateway's text, or the reason for listening in. */
  detail: z.string(),
  memberName: z.string().nullable(),
  requesterName: z.string().nullable(),
  /** The two times of a listen-in or intercom command. */
  expiresAt: z.string().nullable(),
  confirmedAt: z.string().nullable(),
});
export type CardEvent = z.infer<typeof cardEvent>;

const cardKey = z.object({ cardId: id });

export const cardRoutes = {
  list: {
    summary: 'List work cards, by device ID',
    method: 'GET',
    path: '/cards',
    audience: overseers,
    input: z.object({ ...paging, ...searching }),
    output: pageOf(card),
    reads: ['cards'],
  },
  get: {
    summary: 'Read one card with its geofence and last fix',
    method: 'GET',
    path: '/cards/:cardId',
    audience: overseers,
    input: cardKey,
    output: cardDetails,
    reads: ['cards'],
  },
  listEvents: {
    summary: "List one of a card's logs",
    method: 'GET',
    path: '/cards/:cardId/events',
    audience: overseers,
    input: cardKey.extend({ ...paging, log: z.enum(cardLogNames) }),
    output: pageOf(cardEvent),
    reads: ['cards'],
  },
  bind: {
    summary: "Bind a card to a member. Repeating it for the card's holder changes the geofence",
    method: 'POST',
    path: '/cards',
    audience: admins,
    input: z.object({ deviceId, memberId: id, postId: id.nullable() }),
    output: created,
    changes: ['cards'],
  },
  unbind: {
    summary: 'Unbind a card. Its logs stay',
    method: 'DELETE',
    path: '/cards/:cardId/binding',
    audience: admins,
    input: cardKey,
    output: nothing,
    changes: ['cards'],
  },
  requestListenIn: {
    summary: 'Ask a card to play a tone and then dial my phone, for one-way audio',
    method: 'POST',
    path: '/cards/:cardId/listen-ins',
    audience: ['supervisor'],
    input: cardKey.extend({ reason }),
    output: created,
    changes: ['cards'],
  },
  requestIntercom: {
    summary: 'Ask a card to dial my phone, for a two-way call',
    method: 'POST',
    path: '/cards/:cardId/intercom-calls',
    audience: overseers,
    input: cardKey,
    output: created,
    changes: ['cards'],
  },
  getKeyStatus: {
    summary: "Read the gateway API's address, and when the company's key was created",
    method: 'GET',
    path: '/card-gateway-key',
    audience: admins,
    input: nothing,
    output: z.object({ url: z.string(), createdAt: z.string().nullable() }),
    reads: ['cardGatewayKey'],
  },
  createKey: {
    summary: "Create the company's gateway key, which revokes the previous one",
    method: 'POST',
    path: '/card-gateway-key',
    audience: admins,
    input: nothing,
    output: z.object({ key: z.string() }),
    changes: ['cardGatewayKey'],
  },
  revokeKey: {
    summary: "Revoke the company's gateway key",
    method: 'DELETE',
    path: '/card-gateway-key',
    audience: admins,
    input: nothing,
    output: nothing,
    changes: ['cardGatewayKey'],
  },
} as const satisfies RouteTable;
