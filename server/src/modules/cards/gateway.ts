import type { Output } from '@watchround/core/route';
import type { cardGatewayRoutes, GatewayEvent } from '@watchround/core/routes/cardGateway';
import pLimit, { type LimitFunction } from 'p-limit';
import { nowOf } from '../../platform/context';
import { transactAsDevice, type DeviceKind } from '../../platform/devices';
import type { Call, Handlers } from '../../platform/handlers';
import { found } from '../../platform/refusal';
import { perRuntime } from '../../platform/runtime';
import { storeTrack } from '../tracks/ingest';
import { confirmCommand, listPendingCommands } from './commands';
import { applyGatewayEvent } from './events';
import { selectCardFences } from './queries';
import { convertTraccarMessage } from './traccar';

// Half of a company's transaction limit, so that an alarm never queues behind status reports.
const MAX_STATUS_TRANSACTIONS = 3;

export const cardGatewayKind: DeviceKind<{ id: string }> = {
  name: 'card-gateway',
  findDevice: ({ db }, id) =>
    db.selectFrom('cardGatewayKeys').select('id').where('id', '=', id).executeTakeFirst(),
};

const getStatusLimits = perRuntime(() => new Map<string | undefined, LimitFunction>());

function getStatusLimit({ runtime, device }: Call): LimitFunction {
  const limits = getStatusLimits(runtime);
  const limit = limits.get(device?.companyId) ?? pLimit(MAX_STATUS_TRANSACTIONS);
  limits.set(device?.companyId, limit);
  return limit;
}

const commitEvent = (call: Call, event: GatewayEvent) =>
  transactAsDevice(call, cardGatewayKind, async (ctx) => ({
    ...(await applyGatewayEvent(ctx, event)),
    ...(await found(selectCardFences(ctx).where('deviceId', '=', event.deviceId))),
  }));

async function receiveEvent(
  call: Call,
  event: GatewayEvent,
): Promise<Output<typeof cardGatewayRoutes.sendEvent>> {
  const runLimited = getStatusLimit(call);
  const { card, fix, fence } =
    event.type === 'status'
      ? await runLimited(commitEvent, call, event)
      : await commitEvent(call, event);
  const { companyId, memberId } = card;
  if (fix && memberId)
    await storeTrack(call.runtime, { companyId, memberId, source: 'card', points: [fix] });
  return { fence };
}

export const cardGatewayHandlers: Handlers<typeof cardGatewayRoutes> = {
  sendEvent: receiveEvent,

  async sendTraccarMessage(call, message) {
    for (const event of convertTraccarMessage(message, nowOf(call.runtime)))
      await receiveEvent(call, event);
  },

  listFences: (call) =>
    transactAsDevice(call, cardGatewayKind, (ctx) =>
      selectCardFences(ctx).orderBy('deviceId').execute(),
    ),
  listCommands: (call) => transactAsDevice(call, cardGatewayKind, listPendingCommands),
  confirmCommand: (call, input) =>
    transactAsDevice(call, cardGatewayKind, (ctx) => confirmCommand(ctx, input)),
};
