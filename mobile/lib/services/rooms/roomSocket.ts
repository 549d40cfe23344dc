import {
  ROOM_SOCKET_PATH,
  ROOM_TIMEOUT_MS,
  type RoomCommand,
  type RoomEvent,
} from '@watchround/core/rooms';
import { onNetworkChange } from '@/lib/services/network';
import { ReconnectingSocket } from '@/lib/services/reconnectingSocket';

interface RoomSocketOptions {
  /** Called for each connection attempt, since tickets are short-lived. */
  createJoinCommand(): Promise<RoomCommand>;
  onEvent(event: RoomEvent): void;
  onDrop(): void;
}

export interface RoomSocket {
  sendCommand(command: RoomCommand): void;
  close(): void;
}

export function openRoomSocket({
  createJoinCommand,
  onEvent,
  onDrop,
}: RoomSocketOptions): RoomSocket {
  const socket = new ReconnectingSocket({
    path: ROOM_SOCKET_PATH,
    idleTimeoutMs: ROOM_TIMEOUT_MS,
    createHandshake: createJoinCommand,
    onEvent,
    onDrop,
  });
  const unsubscribe = onNetworkChange((isConnected) =>
    isConnected ? socket.wake() : socket.drop(),
  );
  return {
    sendCommand: (command) => socket.sendMessage(command),
    close() {
      unsubscribe();
      socket.close();
    },
  };
}
