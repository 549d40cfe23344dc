import websocket from '@fastify/websocket';
import {
  CLOSE_UNAUTHORISED,
  companyChannel,
  FEED_PATH,
  HEARTBEAT_MS,
  subscription,
} from '@watchround/core/events';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { Envelope } from './bus';
import { asMember, type MemberContext } from './context';
import { Refusal, unauthorised } from './refusal';
import type { Runtime } from './runtime';

const SUBSCRIBE_WITHIN_MS = 10_000;
const MAX_UNREAD_BYTES = 4_000_000;
// The largest message is a session description on the room socket.
const MAX_MESSAGE_BYTES = 65_536;
export const CLOSE_POLICY = 1008;

interface Listener {
  socket: WebSocket;
  companyId: string;
  me: MemberContext['me'];
  expiresAt: number;
}

/** This process's sockets, filed by member and by role so that an event finds its few at once. */
class Listeners {
  readonly all = new Set<Listener>();
  private readonly groups = new Map<string, Set<Listener>>();

  add(listener: Listener): void {
    const keys = [listener.me.id, listener.me.role].map((key) => listener.companyId + key);
    this.all.add(listener);
    for (const key of keys)
      this.groups.set(key, (this.groups.get(key) ?? new Set<Listener>()).add(listener));
    listener.socket.once('close', () => {
      this.all.delete(listener);
      for (const key of keys) {
        const group = this.groups.get(key);
        if (group?.delete(listener) && group.size === 0) this.groups.delete(key);
      }
    });
  }

  addressedBy({ companyId, to }: Envelope): Set<Listener> {
    const keys = [...(to.roles ?? []), ...(to.memberIds ?? [])];
    return new Set(keys.flatMap((key) => [...(this.groups.get(companyId + key) ?? [])]));
  }
}

function deliver(listeners: Iterable<Listener>, event: Envelope['event']): void {
  let message: string | undefined;
  for (const { socket } of listeners) {
    if (event.type === 'disconnect') socket.close(CLOSE_UNAUTHORISED);
    else if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
    else socket.send((message ??= JSON.stringify(event)));
  }
}

async function admit(runtime: Runtime, socket: WebSocket, message: string): Promise<Listener> {
  const { token, channel } = subscription.parse(JSON.parse(message));
  const claims = runtime.secrets.claimsOf(token);
  const caller = { claims, language: 'en', clockOffsetMs: 0 } as const;
  return asMember(runtime, caller, async ({ company, me }) => {
    if (channel !== companyChannel(company.id)) throw unauthorised();
    return { socket, companyId: company.id, me, expiresAt: claims.exp * 1000 };
  });
}

/** Each socket has its own timer: writing to all of them at once would block the event loop. */
function startHeartbeat({ clock }: Runtime, listener: Listener): void {
  const timer = setInterval(
    () =>
      deliver([listener], { type: listener.expiresAt > clock.now() ? 'heartbeat' : 'disconnect' }),
    HEARTBEAT_MS,
  );
  listener.socket.once('close', () => clearInterval(timer));
}

function accept(runtime: Runtime, listeners: Listeners, socket: WebSocket): void {
  const deadline = setTimeout(() => socket.close(CLOSE_POLICY), SUBSCRIBE_WITHIN_MS).unref();
  socket.once('message', async (message) => {
    clearTimeout(deadline);
    // Clients only listen. Whatever they have to say goes through a route and its checks.
    socket.once('message', () => socket.close(CLOSE_POLICY));
    try {
      const listener = await admit(runtime, socket, String(message));
      if (socket.readyState !== socket.OPEN) return;
      listeners.add(listener);
      startHeartbeat(runtime, listener);
      deliver([listener], { type: 'ready' });
    } catch (error) {
      socket.close(error instanceof Refusal ? CLOSE_UNAUTHORISED : CLOSE_POLICY);
    }
  });
}

export async function mountFeed(app: FastifyInstance, runtime: Runtime): Promise<void> {
  const listeners = new Listeners();
  runtime.bus.on('envelope', (envelope) =>
    deliver(listeners.addressedBy(envelope), envelope.event),
  );
  runtime.bus.on('gap', () => deliver(listeners.all, { type: 'ready' }));

  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  app.get(FEED_PATH, { websocket: true }, (socket) => accept(runtime, listeners, socket));
}
