import { ROOM_CAPACITY } from '@watchround/core/rooms';
import { meetingRoomRoutes, meetingRoutes } from '@watchround/core/routes/meetings';
import { memberRoutes } from '@watchround/core/routes/members';
import { MINUTE, SECOND } from '@watchround/core/time';
import { describe, expect } from 'vitest';
import { inviteMember } from '../../../../dev/actions/accounts';
import {
  connectRoomSocket,
  joinMeeting,
  joinRoom,
  listenerState,
  scheduleMeeting,
} from '../../../../dev/actions/meetings';
import { createControlledServer } from '../../../../dev/server/controlledServer';
import { test as serverTest } from '../../../../test/support/serverTest';
import { CLOSE_POLICY } from '../../platform/feed';
import { readSettings, settingsSchema } from '../../platform/settings';

const hasType = (type) => (event) => event.type === type;
const hasParticipantCount = (count) => (event) => event.roster?.participants.length === count;
const createOffer = (recipient, sdp) => ({
  type: 'signal',
  to: recipient.id,
  signal: { type: 'offer', attempt: 1, sdp },
});
const waitForCloseReason = async (client) => (await client.waitForEvent(hasType('closed'))).reason;

const test = serverTest.extend({
  meetingId: async ({ company: { supervisor, guard } }, provide) =>
    provide(await scheduleMeeting(supervisor, [guard])),
  async room({ company: { supervisor, guard }, meetingId }, provide) {
    const host = await joinMeeting(supervisor, meetingId);
    const guest = await joinMeeting(guard, meetingId);
    await host.waitForEvent(hasParticipantCount(2));
    await provide({ host, guest });
  },
});

/** Sends the host a valid offer, and returns the description of the first offer that the host received. */
async function readFirstOffer({ host, guest }) {
  guest.sendCommand(createOffer(host, 'from guest'));
  return (await host.waitForEvent(hasType('signal'))).signal.sdp;
}

describe('signalling', () => {
  test('from a socket that has not joined reaches nobody', async ({ server, room }) => {
    const outsider = await connectRoomSocket(server);
    outsider.sendCommand(createOffer(room.host, 'from outsider'));
    expect(await outsider.closeCode).toBe(CLOSE_POLICY);
    expect(await readFirstOffer(room)).toBe('from guest');
  });

  test('from another room reaches nobody', async ({ company: { admin }, room }) => {
    const outsider = await joinMeeting(admin, await scheduleMeeting(admin, []));
    outsider.sendCommand(createOffer(room.host, 'from outsider'));
    await outsider.sendHeartbeat();
    expect(await readFirstOffer(room)).toBe('from guest');
  });

  test('carries a 20 kB offer between server processes', async ({
    server,
    company: { supervisor, guard },
    meetingId,
  }) => {
    const secondServer = await createControlledServer(server.options);
    const host = await joinMeeting(supervisor, meetingId);
    const guest = await joinMeeting(guard, meetingId, secondServer);
    const offer = createOffer(host, 'a'.repeat(20_000));
    guest.sendCommand(offer);
    expect(await host.waitForEvent(hasType('signal'))).toMatchObject({
      from: guest.id,
      signal: offer.signal,
    });
    await secondServer.stop();
  });
});

describe('admission', () => {
  test('an uninvited colleague who knows the id gets no ticket', async ({
    company: { admin },
    meetingId,
  }) => {
    expect((await admin.send(meetingRoomRoutes.requestAccess, { meetingId })).statusCode).toBe(404);
  });

  test('a ticket expires after a minute', async ({ server, company: { guard }, meetingId }) => {
    const { ticket } = await guard.call(meetingRoomRoutes.requestAccess, { meetingId });
    await server.advanceTime(MINUTE);
    const client = await connectRoomSocket(server);
    client.sendCommand({ type: 'join', ticket, state: listenerState });
    expect(await client.closeCode).toBe(CLOSE_POLICY);
  });

  test('of nine simultaneous joins, one is told that the room is full', async ({
    company: { admin },
  }) => {
    const guests = [];
    for (let index = 0; index < ROOM_CAPACITY; index++)
      guests.push(await inviteMember(admin, 'guard', `Guard ${index}`));
    const meetingId = await scheduleMeeting(admin, guests);
    const clients = await Promise.all(
      [admin, ...guests].map((member) => joinMeeting(member, meetingId)),
    );
    expect(clients.map(({ firstEvent }) => firstEvent).filter(hasType('closed'))).toEqual([
      { type: 'closed', reason: 'full' },
    ]);
  });

  test("a second device replaces the member's first", async ({
    company: { guard },
    meetingId,
    room,
  }) => {
    await joinMeeting(guard, meetingId);
    expect(await waitForCloseReason(room.guest)).toBe('replaced');
  });

  test('a leaver is disconnected', async ({ company: { admin, guard }, room }) => {
    await admin.call(memberRoutes.remove, { memberId: guard.id });
    expect(await waitForCloseReason(room.guest)).toBe('removed');
  });
});

describe('host controls', () => {
  test('a removed participant is disconnected', async ({
    company: { supervisor, guard },
    meetingId,
    room,
  }) => {
    await supervisor.call(meetingRoomRoutes.removeParticipant, { meetingId, memberId: guard.id });
    expect(await waitForCloseReason(room.guest)).toBe('removed');
  });

  test("a removed participant's unexpired ticket is refused", async ({
    server,
    company: { supervisor, guard },
    meetingId,
  }) => {
    const access = await guard.call(meetingRoomRoutes.requestAccess, { meetingId });
    await supervisor.call(meetingRoomRoutes.removeParticipant, { meetingId, memberId: guard.id });
    expect(await waitForCloseReason(await joinRoom(server, access))).toBe('removed');
  });

  test('ending disconnects the guests', async ({ company: { supervisor }, meetingId, room }) => {
    await supervisor.call(meetingRoomRoutes.end, { meetingId });
    expect(await waitForCloseReason(room.guest)).toBe('ended');
  });

  test.for(['muteParticipant', 'removeParticipant', 'end'])(
    'a guest cannot call %s',
    async (routeName, { company: { secondGuard, guard }, meetingId }) => {
      expect(
        (await guard.send(meetingRoomRoutes[routeName], { meetingId, memberId: secondGuard.id }))
          .statusCode,
      ).toBe(403);
    },
  );
});

describe('presence', () => {
  test('a connection without heartbeats leaves the roster', async ({ server, room: { host } }) => {
    await server.advanceTime(MINUTE);
    expect((await host.sendHeartbeat()).roster.participants).toMatchObject([
      { name: 'Sam Supervisor' },
    ]);
  });

  test('attendance excludes the time between a drop and the rejoin', async ({
    server,
    company: { supervisor, guard },
    meetingId,
    room: { host, guest },
  }) => {
    await server.advanceTime(5 * SECOND);
    guest.socket.terminate();
    await host.waitForEvent(hasParticipantCount(1), host.events.length);
    await server.advanceTime(7 * SECOND);
    const rejoinedGuest = await joinMeeting(guard, meetingId);
    await server.advanceTime(3 * SECOND);
    await rejoinedGuest.sendHeartbeat();
    const { attendance } = await supervisor.call(meetingRoutes.get, { meetingId });
    expect(attendance).toContainEqual({ id: guard.id, name: 'Gia Guard', durationMs: 8 * SECOND });
  });
});

describe('TURN', () => {
  test('no ICE server is used by default', ({ room }) => {
    expect(room.host.firstEvent.roster.iceConfiguration.iceServers).toEqual([]);
  });

  test('TURN_URLS without TURN_SECRET stops the start', () => {
    expect(() => readSettings(settingsSchema, { TURN_URLS: 'turn:127.0.0.1' })).toThrow(
      'TURN_SECRET is not set',
    );
  });
});
