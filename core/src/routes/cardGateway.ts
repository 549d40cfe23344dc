import { z } from 'zod';
import { id, instant, optionalText, place, position, text } from '../fields';
import { nothing, type RouteTable } from '../route';
import { cardLogs, deviceId } from './cards';

// An invalid optional field is read as absent, so that it cannot cause an alarm to be refused.
const battery = z.number().min(0).max(100).nullish().catch(null);
const reportedPosition = place
  .extend({ accuracyM: position.shape.accuracyM.nullish().catch(null) })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0)
  .nullish()
  .catch(null);

export const gatewayEvent = z.object({
  deviceId,
  /** Events of one card with the same `id`, `type` and `at` count once. */
  id: text(200),
  type: z.enum(['status', 'alarm', 'fence_exit', 'fingerprint', 'swipe']),
  at: instant,
  position: reportedPosition,
  battery,
  /** The kind of alarm, or the reader of a swipe. */
  detail: optionalText(200).catch(''),
  /** For a fingerprint. */
  clocking: z.enum(['in', 'out']).nullish(),
});
export type GatewayEvent = z.infer<typeof gatewayEvent>;

const optionalInstant = instant.nullish().catch(null);
const optionalNumber = z.number().nullish().catch(null);
const traccarMessage = z.object({
  device: z.object({ uniqueId: deviceId }),
  position: z.object({
    serverTime: optionalInstant,
    deviceTime: optionalInstant,
    fixTime: optionalInstant,
    valid: z.boolean().default(false),
    outdated: z.boolean().default(false),
    latitude: optionalNumber,
    longitude: optionalNumber,
    accuracy: optionalNumber,
    attributes: z
      .object({ batteryLevel: battery, alarm: z.string().max(1000).nullish() })
      .default({}),
  }),
});
export type TraccarMessage = z.infer<typeof traccarMessage>;

/** Null tells the gateway to disarm the card's fence. */
const fence = place.extend({ radiusM: z.number() }).nullable();
export type CardFence = z.infer<typeof fence>;

export const cardGatewayRoutes = {
  sendEvent: {
    summary: "Report a card's position, battery, alarm, fence exit, fingerprint or swipe",
    method: 'POST',
    path: '/card-gateway/events',
    audience: 'device',
    input: gatewayEvent,
    output: z.object({ fence }),
  },
  sendTraccarMessage: {
    summary: "Report a position in Traccar's JSON forwarding format",
    method: 'POST',
    path: '/card-gateway/traccar',
    audience: 'device',
    input: traccarMessage,
    output: nothing,
  },
  listFences: {
    summary: 'List the fence that each card must keep now',
    method: 'GET',
    path: '/card-gateway/fences',
    audience: 'device',
    input: nothing,
    output: z.array(z.object({ deviceId: z.string(), fence })),
  },
  listCommands: {
    summary: 'List the commands that are neither confirmed nor expired',
    method: 'GET',
    path: '/card-gateway/commands',
    audience: 'device',
    input: nothing,
    output: z.array(
      z.object({ id, deviceId: z.string(), type: z.enum(cardLogs.calls), expiresAt: z.string() }),
    ),
  },
  confirmCommand: {
    summary: 'Confirm a command and get the number to dial. Listen-in needs `hasPlayedTone`',
    method: 'POST',
    path: '/card-gateway/commands/:cardCommandId/confirmation',
    audience: 'device',
    input: z.object({ cardCommandId: id, hasPlayedTone: z.boolean().default(false) }),
    output: z.object({ phone: z.string() }),
  },
} as const satisfies RouteTable;
