import {
  CLOSE_UNAUTHORISED,
  companyChannel,
  FEED_PATH,
  HEARTBEAT_MS,
  type FeedEvent,
} from '@watchround/core/events';
import { SECOND } from '@watchround/core/time';
import { create } from 'zustand';
import { freshAccessToken, refreshTokens, serverUrl } from '@/lib/api/client';

const LONGEST_WAIT_MS = 8 * SECOND;

type EventOf<Type> = Extract<FeedEvent, { type: Type }>;

const listeners = new Set<(event: FeedEvent) => void>();

export function onFeed<Type extends FeedEvent['type']>(
  type: Type,
  handler: (event: EventOf<Type>) => void,
): () => void {
  const listener = (event: FeedEvent) => event.type === type && handler(event as EventOf<Type>);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** True once connecting again has failed too, until the next good connection. */
export const useFeedDown = create<boolean>(() => false);

/** The company's live events, over a socket that reconnects with backoff. */
export class FeedConnection {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(private readonly companyId: string) {
    this.connect();
  }

  /** Skips the wait when there is reason to think that a connection would now succeed. */
  wake(): void {
    if (!this.socket) this.connect();
  }

  close(): void {
    clearTimeout(this.timer);
    if (this.socket) Object.assign(this.socket, { onmessage: null, onclose: null }).close();
    this.socket = null;
  }

  /** Gives this socket up, and tries again after a wait. */
  drop(): void {
    this.close();
    if (this.failures > 0) useFeedDown.setState(true);
    const waitMs = Math.min(LONGEST_WAIT_MS, 250 * 2 ** this.failures++);
    // Scattered, so that a restarted server is not met by every phone at once.
    this.after(waitMs * (0.5 + Math.random() / 2), () => this.connect());
  }

  private connect(): void {
    const socket = new WebSocket(serverUrl().replace(/^http/, 'ws') + FEED_PATH);
    this.socket = socket;
    this.expectLife();
    socket.onopen = () => this.subscribe(socket).catch(() => socket.close());
    socket.onmessage = ({ data }) => this.receive(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code === CLOSE_UNAUTHORISED) refreshTokens().catch(() => {});
      this.drop();
    };
  }

  private async subscribe(socket: WebSocket): Promise<void> {
    const channel = companyChannel(this.companyId);
    socket.send(JSON.stringify({ type: 'subscribe', channel, token: await freshAccessToken() }));
  }

  private receive(event: FeedEvent): void {
    this.failures = 0;
    this.expectLife();
    useFeedDown.setState(false);
    for (const listener of listeners) listener(event);
  }

  private expectLife(): void {
    this.after(2.5 * HEARTBEAT_MS, () => this.drop());
  }

  private after(ms: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, ms);
  }
}
