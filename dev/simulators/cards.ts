import { cardGatewayRoutes, gatewayEvent } from '@watchround/core/routes/cardGateway';
import { moved } from '@watchround/core/rules/geo';
import { TRACK_INTERVAL_MS } from '@watchround/core/rules/track';
import { SECOND } from '@watchround/core/time';
import { cardGatewayKind } from '../../server/src/modules/cards/gateway';
import { inCompany } from '../../server/src/platform/context';
import { createDeviceCredential } from '../../server/src/platform/devices';
import { GatewayClient } from '../actions/cards';
import { createPosition } from '../actions/duty';
import { toSampleEmail } from '../sample/staff';
import type { ControlledServer } from '../server/controlledServer';

const COMMAND_POLL_INTERVAL_MS = 2 * SECOND;

/** Derives the sample company's current key, so that replacing it in the app needs no restart. */
async function findSampleGateway(server: ControlledServer): Promise<GatewayClient | undefined> {
  const [row] = await server.querySql<{ companyId: string; id: string }>(
    'select company_id as "companyId", id from card_gateway_keys where company_id in (select company_id from members where email = $1)',
    [toSampleEmail('admin')],
  );
  if (!row) return undefined;
  const key = await inCompany(server.runtime, row.companyId, async (ctx) =>
    createDeviceCredential(ctx, cardGatewayKind, row.id),
  );
  return new GatewayClient(server, key);
}

/** Each armed card reports a position well inside its fence, so that no exit is derived. */
async function reportPositions(gateway: GatewayClient): Promise<void> {
  for (const { deviceId, fence } of await gateway.call(cardGatewayRoutes.listFences, {})) {
    const position = fence && createPosition(moved(fence, (Math.random() * fence.radiusM) / 2));
    await gateway.sendEvent(deviceId, 'status', { position });
  }
}

async function confirmCommands(gateway: GatewayClient): Promise<void> {
  for (const { id, deviceId, type } of await gateway.call(cardGatewayRoutes.listCommands, {})) {
    const hasPlayedTone = type === 'listen_in';
    const { phone } = await gateway.call(cardGatewayRoutes.confirmCommand, {
      cardCommandId: id,
      hasPlayedTone,
    });
    console.log(`[card ${deviceId}] ${hasPlayedTone ? 'Played the tone. ' : ''}Dialling ${phone}`);
  }
}

/** Acts as the sample company's gateway. Only `POST /dev/cards/:deviceId/:type` raises an alarm. */
export function startCardSimulator(server: ControlledServer): void {
  function scheduleStep(
    runStep: (gateway: GatewayClient) => Promise<void>,
    intervalMs: number,
  ): void {
    setInterval(() => {
      findSampleGateway(server)
        .then((gateway) => gateway && runStep(gateway))
        .catch((error: Error) => console.warn(`Card simulator failed: ${error.message}`));
    }, intervalMs);
  }
  scheduleStep(reportPositions, TRACK_INTERVAL_MS);
  scheduleStep(confirmCommands, COMMAND_POLL_INTERVAL_MS);
}

/** Lets a developer send any card event. Call it before the server's first request. */
export function mountCardEventRoute(server: ControlledServer): void {
  server.app.post('/dev/cards/:deviceId/:type', async ({ params, body }) => {
    const event = gatewayEvent
      .partial({ id: true, at: true })
      .parse(Object.assign({}, body, params));
    const gateway = await findSampleGateway(server);
    if (!gateway) throw new Error('The sample company has no card gateway key');
    return gateway.sendEvent(event.deviceId, event.type, event);
  });
}
