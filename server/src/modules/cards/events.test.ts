import { alarmRoutes } from '@watchround/core/routes/alarms';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { cardGatewayRoutes } from '@watchround/core/routes/cardGateway';
import { cardRoutes } from '@watchround/core/routes/cards';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { memberRoutes } from '@watchround/core/routes/members';
import { moved } from '@watchround/core/rules/geo';
import { HOUR, MINUTE, SECOND } from '@watchround/core/time';
import pg from 'pg';
import { describe, expect } from 'vitest';
import { submitClocking } from '../../../../dev/actions/duty';
import { DEVICE_ID, listCardEvents, test } from '../../../../test/support/cardFixtures';
import { START_TIME } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const listRingingKinds = async ({ supervisor }) =>
  (await supervisor.call(alarmRoutes.listRinging, {})).map(({ kind }) => kind).sort();
const listIncidents = ({ supervisor }) => supervisor.call(dispatchRoutes.incidents, {});
const listAttendance = async ({ guard }) => (await guard.call(attendanceRoutes.mine, {})).records;

async function sendFixes(gateway, post, distancesM) {
  for (const distanceM of distancesM) {
    await gateway.server.advanceTime(30 * SECOND);
    await gateway.sendEvent(DEVICE_ID, 'status', { position: moved(post, distanceM) });
  }
}

describe('alarms', () => {
  test.for([undefined, { lat: 0, lng: 0 }, { lat: 999, lng: 'x' }])(
    "an alarm with the position %j opens an incident at the card's post",
    async (position, { company, gateway }) => {
      await gateway.sendEvent(DEVICE_ID, 'alarm', { position, battery: 255 });
      expect(await listIncidents(company)).toMatchObject([
        { state: 'open', reporterName: 'Gia Guard', place: { lat: company.post.lat } },
      ]);
    },
  );

  test('an off-duty alarm keeps its position', async ({ company, gateway }) => {
    const position = moved(company.post, 4000);
    await gateway.sendEvent(DEVICE_ID, 'alarm', { position });
    expect(await listIncidents(company)).toMatchObject([{ place: position }]);
  });

  test('concurrent repeats of one alarm ring once', async ({ company, gateway }) => {
    await Promise.all([1, 2, 3].map(() => gateway.sendEvent(DEVICE_ID, 'alarm', { id: '7' })));
    expect(await listRingingKinds(company)).toEqual(['card_alarm']);
  });

  test('a second alarm at the same instant rings too', async ({ company, gateway }) => {
    for (const id of ['7', '8']) await gateway.sendEvent(DEVICE_ID, 'alarm', { id });
    expect(await listRingingKinds(company)).toHaveLength(2);
  });

  test('a later alarm that reuses an id rings too', async ({ server, company, gateway }) => {
    await gateway.sendEvent(DEVICE_ID, 'alarm', { id: '1' });
    await server.advanceTime(SECOND);
    await gateway.sendEvent(DEVICE_ID, 'alarm', { id: '1' });
    expect(await listRingingKinds(company)).toHaveLength(2);
  });

  test.for(['1970-01-01T00:00:00Z', '2080-01-06T00:00:00Z'])(
    'an alarm dated %s gets the time of its arrival',
    async (at, { company, gateway }) => {
      await gateway.sendEvent(DEVICE_ID, 'alarm', { at });
      expect(await listIncidents(company)).toMatchObject([{ reportedAt: START_TIME }]);
    },
  );

  test('an alarm does not wait for a backlog of status reports', async ({
    server,
    company,
    gateway,
  }) => {
    const lockHolder = new pg.Client(server.options.databaseUrl);
    await lockHolder.connect();
    await lockHolder.query('begin; select from cards for update');
    const backlog = Array.from({ length: 20 }, () => gateway.sendEvent(DEVICE_ID, 'status'));
    await gateway.sendEvent('SECOND', 'alarm');
    expect(await listRingingKinds(company)).toEqual(['card_alarm']);
    await lockHolder.end();
    await Promise.all(backlog);
  });

  test('an alarm from an unknown device rings', async ({ company, gateway }) => {
    await gateway.sendEvent('UNKNOWN', 'alarm');
    expect(await listRingingKinds(company)).toEqual(['card_alarm']);
  });
});

describe('positions and fences', () => {
  test('on duty, the card shows its battery and last fix', async ({ company, cardId, gateway }) => {
    await submitClocking(company.guard, 'in', company.post);
    const position = moved(company.post, 30);
    await gateway.sendEvent(DEVICE_ID, 'status', { position, battery: 63.4 });
    await gateway.sendEvent(DEVICE_ID, 'status');
    expect(await company.supervisor.call(cardRoutes.get, { cardId })).toMatchObject({
      battery: 63,
      fix: position,
    });
  });

  test('off duty, positions are neither kept nor checked against the fence', async ({
    server,
    company,
    gateway,
  }) => {
    await sendFixes(gateway, company.post, [900, 900, 900]);
    expect(await server.querySql('select from track_points')).toEqual([]);
    expect(await listRingingKinds(company)).toEqual([]);
  });

  test('without tracking consent, no exit is derived', async ({ company, gateway }) => {
    await company.guard.call(memberRoutes.consent, { faceConsent: true, trackConsent: false });
    await submitClocking(company.guard, 'in', company.post);
    await sendFixes(gateway, company.post, [900, 900, 900]);
    expect(await listRingingKinds(company)).toEqual([]);
  });

  test('the fence is armed from clock-in to clock-out', async ({
    server,
    company: { guard, post },
    gateway,
  }) => {
    await submitClocking(guard, 'in', post);
    expect(await gateway.sendEvent(DEVICE_ID, 'status')).toEqual({
      fence: { lat: post.lat, lng: post.lng, radiusM: 100 },
    });
    await server.advanceTime(HOUR);
    await submitClocking(guard, 'out', post);
    expect(await gateway.call(cardGatewayRoutes.listFences, {})).toEqual([
      { deviceId: DEVICE_ID, fence: null },
    ]);
  });

  test('a sustained departure rings once, and the outlier before it does not', async ({
    company,
    gateway,
  }) => {
    await submitClocking(company.guard, 'in', company.post);
    await sendFixes(gateway, company.post, [900, 20, 200, 250, 300, 350]);
    expect(await listRingingKinds(company)).toEqual(['fence_exit']);
  });

  test('a resent outlier does not confirm an exit', async ({ server, company, gateway }) => {
    await submitClocking(company.guard, 'in', company.post);
    const position = moved(company.post, 900);
    await gateway.sendEvent(DEVICE_ID, 'status', { position });
    await server.advanceTime(MINUTE);
    for (const id of ['2', '2']) await gateway.sendEvent(DEVICE_ID, 'status', { id, position });
    expect(await listRingingKinds(company)).toEqual([]);
  });

  test('an exit reported off duty rings without its position', async ({ company, gateway }) => {
    await gateway.sendEvent(DEVICE_ID, 'fence_exit', { position: moved(company.post, 4000) });
    expect(await listRingingKinds(company)).toEqual(['fence_exit']);
    expect(await listIncidents(company)).toMatchObject([
      { place: { lat: company.post.lat, lng: company.post.lng } },
    ]);
  });

  test('a reported exit is not derived a second time', async ({ company, gateway }) => {
    await submitClocking(company.guard, 'in', company.post);
    await gateway.sendEvent(DEVICE_ID, 'fence_exit');
    await sendFixes(gateway, company.post, [200, 250, 300]);
    expect(await listRingingKinds(company)).toEqual(['fence_exit']);
  });
});

describe('fingerprints and swipes', () => {
  test('a fingerprint at the post is valid attendance with the source card', async ({
    server,
    company,
    gateway,
  }) => {
    await createShift(company);
    await gateway.sendEvent(DEVICE_ID, 'fingerprint', { position: company.post });
    expect(await server.querySql('select type, source, valid, flags from attendance')).toEqual([
      { type: 'in', source: 'card', valid: true, flags: [] },
    ]);
  });

  test.for([
    [500, 'outside_fence'],
    [null, 'no_position'],
  ])(
    'a fingerprint at the distance %s is flagged %s',
    async ([distanceM, flag], { company, gateway }) => {
      await createShift(company);
      await gateway.sendEvent(DEVICE_ID, 'fingerprint', {
        position: distanceM && moved(company.post, distanceM),
      });
      expect(await listAttendance(company)).toMatchObject([{ valid: false, flags: [flag] }]);
    },
  );

  test('a second check-in during the shift does not restart the time worked', async ({
    server,
    company,
    gateway,
  }) => {
    await createShift(company);
    for (const clocking of ['in', 'in', 'out']) {
      await gateway.sendEvent(DEVICE_ID, 'fingerprint', { position: company.post, clocking });
      await server.advanceTime(HOUR);
    }
    expect(await listAttendance(company)).toMatchObject([
      { type: 'out', workedMs: 2 * HOUR },
      { type: 'in' },
    ]);
  });

  test('a fingerprint from before the binding does not clock the holder in', async ({
    company,
    gateway,
  }) => {
    await gateway.sendEvent(DEVICE_ID, 'fingerprint', { at: '2027-02-01T05:00:00Z' });
    expect(await listAttendance(company)).toEqual([]);
  });

  test('a resent swipe is listed once', async ({ company, cardId, gateway }) => {
    for (const id of ['4', '4'])
      await gateway.sendEvent(DEVICE_ID, 'swipe', { id, detail: 'Door B' });
    expect(await listCardEvents(company, cardId, 'swipes')).toMatchObject([
      { detail: 'Door B', memberName: 'Gia Guard' },
    ]);
  });
});

describe('Traccar', () => {
  const forwardPosition = (gateway, position) =>
    gateway.call(cardGatewayRoutes.sendTraccarMessage, {
      device: { id: 3, uniqueId: DEVICE_ID, name: 'Card' },
      position: {
        id: 0,
        fixTime: '2027-02-01T06:00:00.000+00:00',
        valid: true,
        latitude: 60.1713,
        longitude: 24.944,
        accuracy: 0,
        ...position,
      },
    });

  test('a forwarded position sets the last fix and the battery', async ({
    company,
    cardId,
    gateway,
  }) => {
    await submitClocking(company.guard, 'in', company.post);
    await forwardPosition(gateway, { attributes: { batteryLevel: 41 } });
    expect(await company.supervisor.call(cardRoutes.get, { cardId })).toMatchObject({
      battery: 41,
      fix: { lat: 60.1713 },
    });
  });

  test.for([
    ['lowBattery', []],
    ['lowBattery,sos', ['card_alarm']],
    ['fallDown,geofenceExit', ['card_alarm', 'fence_exit']],
    ['vendorSpecific', ['card_alarm']],
  ])(
    'the alarm "%s", sent twice, rings %j',
    async ([alarm, expectedKinds], { company, gateway }) => {
      await forwardPosition(gateway, { attributes: { alarm } });
      await forwardPosition(gateway, { attributes: { alarm } });
      expect(await listRingingKinds(company)).toEqual(expectedKinds);
    },
  );

  test('two alarms that carry the same old fix both ring', async ({ company, gateway }) => {
    for (const serverTime of ['2027-02-01T05:58:00Z', START_TIME])
      await forwardPosition(gateway, { serverTime, valid: false, attributes: { alarm: 'sos' } });
    expect(await listRingingKinds(company)).toHaveLength(2);
  });

  test('the coordinates of an invalid fix are not used', async ({ company, gateway }) => {
    await forwardPosition(gateway, { valid: false, attributes: { alarm: 'sos' } });
    expect(await listIncidents(company)).toMatchObject([{ place: { lat: company.post.lat } }]);
  });
});
