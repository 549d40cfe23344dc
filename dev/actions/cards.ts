import type { Input } from '@watchround/core/route';
import { authRoutes } from '@watchround/core/routes/auth';
import { cardGatewayRoutes, type CardFence } from '@watchround/core/routes/cardGateway';
import { cardRoutes } from '@watchround/core/routes/cards';
import { randomUUID } from 'node:crypto';
import { ApiClient } from '../server/apiClient';
import type { ControlledServer } from '../server/controlledServer';
import { takeOneTimeCode } from './accounts';

type EventInput = Input<typeof cardGatewayRoutes.sendEvent>;

/** Calls the API with a card gateway's key. */
export class GatewayClient extends ApiClient {
  constructor(
    server: ControlledServer,
    readonly key: string,
  ) {
    super(server);
  }

  override async getAccessToken(): Promise<string> {
    return this.key;
  }

  /** By default the event has a new id and the current time. */
  sendEvent(
    deviceId: string,
    type: EventInput['type'],
    fields: Partial<EventInput> = {},
  ): Promise<{ fence: CardFence }> {
    return this.call(cardGatewayRoutes.sendEvent, {
      deviceId,
      type,
      id: randomUUID(),
      at: this.server.getTime(),
      ...fields,
    });
  }
}

export async function createGateway(admin: ApiClient): Promise<GatewayClient> {
  return new GatewayClient(admin.server, (await admin.call(cardRoutes.createKey, {})).key);
}

/** `phone` is in E.164 form. */
export async function addPhoneNumber(member: ApiClient, phone: string): Promise<void> {
  await member.call(authRoutes.requestCode, { contact: phone });
  await member.call(authRoutes.changeContact, {
    contact: phone,
    code: takeOneTimeCode(member.server, phone),
  });
}
