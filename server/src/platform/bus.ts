import type { FeedEvent } from '@watchround/core/events';
import type { Role } from '@watchround/core/roles';
import type { RoomEvent } from '@watchround/core/rooms';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';

export interface Recipients {
  roles?: readonly Role[];
  memberIds?: readonly string[];
  /** Room sockets, which receive only `RoomEvent`s. */
  connectionIds?: readonly string[];
}

export interface Envelope {
  companyId: string;
  to: Recipients;
  /** `disconnect` closes the recipients' sockets, so that their access is checked again. */
  event: FeedEvent | RoomEvent | { type: 'disconnect' };
}

const CHANNEL = 'watchround';
// NOTIFY takes under 8,000 bytes.
const PART_BYTES = 7800;
const RECONNECT_MS = 500;

function toParts(origin: string, envelopes: Envelope[]): string[] {
  const body = Buffer.from(JSON.stringify(envelopes)).toString('base64');
  const count = Math.ceil(body.length / PART_BYTES);
  return Array.from({ length: count }, (_, index) => {
    const part = body.slice(index * PART_BYTES, (index + 1) * PART_BYTES);
    return `${origin} ${count - 1 - index} ${part}`;
  });
}

/**
 * Carries events to every server process through LISTEN and NOTIFY. It has its own connection and
 * is used after the commit, because a NOTIFY inside a write makes all commits queue.
 * `gap` says that events may have been missed.
 */
export class Bus extends EventEmitter<{ envelope: [Envelope]; gap: [] }> {
  private readonly origin = randomUUID();
  private client: pg.Client | null = null;
  private outgoing: Envelope[] = [];
  private incoming = '';
  private isSending = false;
  private isClosed = false;

  constructor(
    private readonly url: string,
    private readonly log: Logger,
  ) {
    super();
  }

  publish(envelope: Envelope): void {
    this.emit('envelope', envelope);
    if (!this.client) return;
    this.outgoing.push(envelope);
    if (!this.isSending) void this.sendAll();
  }

  async connect(): Promise<void> {
    const client = new pg.Client({ connectionString: this.url, keepAlive: true });
    client.on('error', (error) => this.log.warn({ reason: error.message }, 'event bus lost'));
    client.on('notification', ({ payload }) => this.receive(payload ?? ''));
    client.once('end', () => this.reconnectSoon());
    await client.connect();
    if (this.isClosed) return client.end();
    this.client = client;
    // The empty message tells every process, this one too, that it was cut off.
    await client.query(`set synchronous_commit = off; listen ${CHANNEL}; notify ${CHANNEL}`);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.client?.end();
  }

  private reconnectSoon(): void {
    this.client = null;
    this.incoming = '';
    if (this.isClosed) return;
    // A failed attempt ends its client too, which brings us back here.
    setTimeout(() => this.connect().catch(() => {}), RECONNECT_MS).unref();
  }

  private async sendAll(): Promise<void> {
    this.isSending = true;
    await new Promise(setImmediate);
    while (this.outgoing.length > 0) {
      // Dequeued outside the optional call, whose arguments are not evaluated when `client` is null.
      const parts = toParts(this.origin, this.outgoing.splice(0));
      // One statement, so that no other sender's parts come between ours.
      await this.client
        ?.query('select pg_notify($1, part) from unnest($2::text[]) part', [CHANNEL, parts])
        .catch((error: Error) => this.log.warn({ reason: error.message }, 'events not sent'));
    }
    this.isSending = false;
  }

  private receive(payload: string): void {
    if (!payload) return void this.emit('gap');
    const [origin, partsLeft, part] = payload.split(' ');
    if (origin === this.origin) return;
    this.incoming += part;
    if (partsLeft !== '0') return;
    const envelopes: Envelope[] = JSON.parse(Buffer.from(this.incoming, 'base64').toString());
    this.incoming = '';
    for (const envelope of envelopes) this.emit('envelope', envelope);
  }
}
