import type { Output } from '@watchround/core/route';
import type { cardGatewayRoutes, GatewayEvent } from '@watchround/core/routes/cardGateway';
import { nowOf } from '../../platform/context';
import { transactAsDevice, type DeviceKind } from '../../platform/devices';
import type { Call, Handlers } from '../../platform/handlers';
import { found } from '../../platform/refusal';
import { storeTrack } from '../tracks/ingest';
import { confirmCommand, listPendingCommands } from './commands';
import { applyGatewayEvent } from './events';
import { selectCardFences } from './queries';
import { convertTraccarMessage } from './traccar';

export const cardGatewayKind: DeviceKind<{ id: string }> = {
  name: 'card-gateway',
  findDevice: ({ db }, id) =>
    db.selectFrom('cardGatewayKeys').select('id').where('id', '=', id).executeTakeFirst(),
};

async function receiveEvent(
  call: Call,
  event: GatewayEvent,
): Promise<Output<typeof cardGatewayRoutes.sendEvent>> {
  const { card, fix, fence } = await transactAsDevice(call, cardGatewayKind, async (ctx) => ({
    ...(await applyGatewayEvent(ctx, event)),
    ...(await found(selectCardFences(ctx).where('deviceId', '=', event.deviceId))),
  }));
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
