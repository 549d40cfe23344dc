import {
  ROOM_SOCKET_PATH,
  type RoomAccess,
  type RoomCommand,
  type RoomEvent,
} from '@watchround/core/rooms';
import type { Input } from '@watchround/core/route';
import { meetingRoomRoutes, meetingRoutes } from '@watchround/core/routes/meetings';
import { HOUR, plus } from '@watchround/core/time';
import { once } from 'node:events';
import type { ApiClient } from '../server/apiClient';
import type { ControlledServer } from '../server/controlledServer';

export const listenerState = {
  isMicrophoneOn: false,
  isCameraOn: false,
  isSharingScreen: false,
  isHandRaised: false,
};

/** By default a 30-minute meeting that starts in an hour. Returns its id. */
export async function scheduleMeeting(
  host: ApiClient,
  guests: ApiClient[],
  details: Partial<Input<typeof meetingRoutes.schedule>> = {},
): Promise<string> {
  const { id } = await host.call(meetingRoutes.schedule, {
    title: 'Weekly briefing',
    startsAt: plus(host.server.getTime(), HOUR),
    durationMinutes: 30,
    memberIds: guests.map((guest) => guest.id),
    ...details,
  });
  return id;
}

/** Opens a room socket without joining, and records its events. */
export async function connectRoomSocket({ app }: ControlledServer) {
  await app.ready();
  const socket = await app.injectWS(ROOM_SOCKET_PATH);
  const events: RoomEvent[] = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  const closeCode = once(socket, 'close').then(([code]) => code);

  /** Resolves to the first matching event from `startIndex` on, also if it has already arrived. */
  async function waitForEvent(isMatch: (event: RoomEvent) => boolean, startIndex = 0) {
    while (!events.slice(startIndex).some(isMatch)) await once(socket, 'message');
    return events.slice(startIndex).find(isMatch)!;
  }

  return {
    socket,
    events,
    closeCode,
    waitForEvent,
    sendCommand: (command: RoomCommand) => socket.send(JSON.stringify(command)),
    /** Resolves at the next roster, which is how the server answers a heartbeat. */
    sendHeartbeat() {
      socket.pong();
      return waitForEvent(({ type }) => type === 'roster', events.length);
    },
  };
}

/** Resolves once the server has admitted or refused the participant. */
export async function joinRoom(server: ControlledServer, { ticket }: RoomAccess) {
  const client = await connectRoomSocket(server);
  client.sendCommand({ type: 'join', ticket, state: listenerState });
  const firstEvent = await client.waitForEvent(() => true);
  return {
    ...client,
    firstEvent,
    id: firstEvent.type === 'roster' ? firstEvent.roster.ownConnectionId : undefined,
  };
}

export const joinMeeting = async (member: ApiClient, meetingId: string, server = member.server) =>
  joinRoom(server, await member.call(meetingRoomRoutes.requestAccess, { meetingId }));
