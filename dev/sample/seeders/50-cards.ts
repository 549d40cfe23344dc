import { cardGatewayRoutes } from '@watchround/core/routes/cardGateway';
import { cardRoutes } from '@watchround/core/routes/cards';
import { alarmRoutes } from '@watchround/core/routes/alarms';
import { moved } from '@watchround/core/rules/geo';
import { MINUTE, plus, SECOND } from '@watchround/core/time';
import { addPhoneNumber, createGateway, type GatewayClient } from '../../actions/cards';
import { createPosition } from '../../actions/duty';
import type { SampleCompany } from '../company';
import { toSampleDeviceId } from '../cards';

const ALARM_GUARD_INDEX = 1;
const TRACK_POINT_COUNT = 12;

/** An acknowledged alarm, with the swipe before it and the listen-in and track after it. */
async function seedAlarm(
  { server, now, supervisor, posts }: SampleCompany,
  gateway: GatewayClient,
  cardId: string,
): Promise<void> {
  const deviceId = toSampleDeviceId(ALARM_GUARD_INDEX);
  const post = posts[ALARM_GUARD_INDEX]!;
  await gateway.sendEvent(deviceId, 'swipe', {
    detail: 'Service door B',
    at: plus(now, -50 * MINUTE),
  });
  server.setTime(plus(now, -35 * MINUTE));
  await gateway.sendEvent(deviceId, 'alarm', {
    detail: 'Fall detected',
    position: createPosition(moved(post, -40, -30)),
  });
  const [alarm] = (await supervisor.call(cardRoutes.listEvents, { cardId, log: 'alarms' })).items;
  server.setTime(plus(server.getTime(), 12 * SECOND));
  await supervisor.call(alarmRoutes.acknowledge, { alarmId: alarm!.id });
  const command = await supervisor.call(cardRoutes.requestListenIn, {
    cardId,
    reason: 'Fall alarm, and no answer on the phone',
  });
  await gateway.call(cardGatewayRoutes.confirmCommand, {
    cardCommandId: command.id,
    hasPlayedTone: true,
  });
  server.setTime(now);
  for (let step = TRACK_POINT_COUNT; step > 0; step--) {
    const position = createPosition(moved(post, 8 * step - 55, 50 * Math.cos(step / 4)), 8);
    await gateway.sendEvent(deviceId, 'status', { position, at: plus(now, -step * 30 * SECOND) });
  }
}

export async function seedRecords(company: SampleCompany): Promise<void> {
  const { admin, supervisor, guards, posts } = company;
  const gateway = await createGateway(admin);
  await addPhoneNumber(supervisor, '+358401234567');
  for (const [index, guard] of guards.entries()) {
    const deviceId = toSampleDeviceId(index);
    const card = await admin.call(cardRoutes.bind, {
      deviceId,
      memberId: guard.id,
      postId: posts[index % posts.length]!.id,
    });
    await gateway.sendEvent(deviceId, 'status', { battery: 94 - 16 * index });
    if (index === ALARM_GUARD_INDEX) await seedAlarm(company, gateway, card.id);
  }
  await gateway.sendEvent(toSampleDeviceId(guards.length), 'status', { battery: 100 });
}
