import {
  ROOM_HEARTBEAT_MS,
  ROOM_SOCKET_PATH,
  ROOM_TIMEOUT_MS,
  roomCommand,
  type RoomCommand,
} from '@watchround/core/rooms';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import { inCompany, type Context } from '../../platform/context';
import { loggable } from '../../platform/errorReplies';
import { CLOSE_POLICY } from '../../platform/feed';
import { unauthorised } from '../../platform/refusal';
import type { Runtime } from '../../platform/runtime';
import {
  joinRoom,
  leaveRoom,
  refreshConnection,
  relaySignal,
  setParticipantState,
  type Connection,
} from './connections';
import { verifyRoomTicket } from './credentials';

const MAX_PENDING_TASKS = 1000;
const MAX_BUFFERED_BYTES = 4_000_000;

/** One client's socket. Its commands run in order, each in its own transaction. */
class RoomSession {
  readonly connectionId = randomUUID();
  private connection: Connection | undefined;
  private queue = Promise.resolve();
  private pendingTaskCount = 0;

  constructor(
    private readonly runtime: Runtime,
    private readonly socket: WebSocket,
  ) {
    // Protocol pings are answered even while a client's JavaScript timers are suspended.
    const heartbeat = setInterval(() => socket.ping(), ROOM_HEARTBEAT_MS);
    const timeout = setTimeout(() => socket.terminate(), ROOM_TIMEOUT_MS);
    socket.on('pong', () => {
      timeout.refresh();
      this.enqueueTask(() => this.transact(refreshConnection));
    });
    socket.on('message', (message) =>
      this.enqueueTask(() => this.handleCommand(roomCommand.parse(JSON.parse(String(message))))),
    );
    socket.once('close', () => {
      clearInterval(heartbeat);
      clearTimeout(timeout);
      if (this.connection) this.enqueueTask(() => this.transact(leaveRoom));
    });
  }

  private enqueueTask(task: () => Promise<void>): void {
    if (++this.pendingTaskCount > MAX_PENDING_TASKS) this.socket.terminate();
    this.queue = this.queue
      .then(task)
      .catch((error) => {
        this.runtime.log.warn(loggable(error), 'room command failed');
        this.socket.close(CLOSE_POLICY);
      })
      .finally(() => this.pendingTaskCount--);
  }

  private transact(work: (ctx: Context, connection: Connection) => Promise<void>): Promise<void> {
    const { connection } = this;
    if (!connection) throw unauthorised();
    return inCompany(this.runtime, connection.companyId, (ctx) => work(ctx, connection));
  }

  private handleCommand(command: RoomCommand): Promise<void> {
    switch (command.type) {
      case 'join':
        if (this.connection) throw new Error('A room socket accepts only one join command');
        this.connection = {
          ...verifyRoomTicket(this.runtime, command.ticket),
          id: this.connectionId,
        };
        return this.transact((ctx, connection) => joinRoom(ctx, connection, command.state));
      case 'state':
        return this.transact((ctx, connection) =>
          setParticipantState(ctx, connection, command.state),
        );
      case 'signal':
        return this.transact((ctx, connection) =>
          relaySignal(ctx, connection, command.to, command.signal),
        );
    }
  }
}

/** Call after `mountFeed`, which registers the WebSocket plugin. */
export function mountRoomSocket(app: FastifyInstance, runtime: Runtime): void {
  const socketsById = new Map<string, WebSocket>();
  runtime.bus.on('envelope', ({ to, event }) => {
    for (const connectionId of to.connectionIds ?? []) {
      const socket = socketsById.get(connectionId);
      if (!socket) continue;
      socket.send(JSON.stringify(event));
      if (event.type === 'closed') socket.close();
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    }
  });
  app.get(ROOM_SOCKET_PATH, { websocket: true }, (socket) => {
    const { connectionId } = new RoomSession(runtime, socket);
    socketsById.set(connectionId, socket);
    socket.once('close', () => socketsById.delete(connectionId));
  });
}
