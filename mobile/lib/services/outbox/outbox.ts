import { toRequest } from '@watchround/core/route';
import {
  MAX_POINTS_PER_REQUEST,
  trackRoutes,
  type TrackPoint,
} from '@watchround/core/routes/tracks';
import { RequestFailure } from '../../api/failure';
import { inTurn } from '../../utils/inTurn';
import { lanes, type NewItem, type OutboxItem } from './item';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

export interface OutboxSetup {
  memberId: string;
  storage: {
    getAllKeys(): Promise<readonly string[]>;
    getItem(key: string): Promise<string | null>;
    multiSet(pairs: [string, string][]): Promise<void>;
    multiRemove(keys: string[]): Promise<void>;
  };
  /** Resolves once the server has committed the item. */
  deliver(item: OutboxItem): Promise<unknown>;
  discardFile(id: string): Promise<void>;
  onChange(items: OutboxItem[]): void;
}

const rank = (item: OutboxItem) => lanes.indexOf(item.lane);

/** One member's unsent work. Everything is stored before it is sent, and kept until it is answered. */
export class Outbox {
  private items: OutboxItem[] = [];
  private readonly sending = new Map<string, OutboxItem>();
  /** Items that failed for now, and sit out until the next wake. */
  private readonly resting = new Set<string>();
  private readonly write = inTurn();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private waitMs = FIRST_WAIT_MS;
  private isClosed = false;

  constructor(private readonly setup: OutboxSetup) {}

  async open(): Promise<this> {
    const { storage } = this.setup;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(this.keyOf('')));
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    this.replace(values.flatMap((json) => (json ? [JSON.parse(json)] : [])));
    return this;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timer);
    this.setup.onChange([]);
  }

  add(newItems: NewItem[]): Promise<void> {
    // Or a new record would overtake earlier ones that are sitting out a wait.
    this.resting.clear();
    return this.write(() => this.store(this.stamp(newItems)));
  }

  /** Points share items, so that a long night offline fits in the phone's storage. */
  addTrackPoint(point: TrackPoint, after: string[]): Promise<void> {
    return this.write(() => {
      const last = this.items.at(-1);
      const held = (last?.request?.body?.points ?? []) as TrackPoint[];
      const canGrow =
        last?.request &&
        last.lane === 'track' &&
        !last.refusal &&
        held.length < MAX_POINTS_PER_REQUEST;
      if (canGrow && String(last.after) === String(after)) {
        return this.store([
          { ...last, request: toRequest(trackRoutes.send, { points: [...held, point] }) },
        ]);
      }
      const request = toRequest(trackRoutes.send, { points: [point] });
      return this.store(
        this.stamp([
          { id: `track-${point.at}`, lane: 'track', label: 'sync.track', after, request },
        ]),
      );
    });
  }

  retry(id: string): Promise<void> {
    return this.write(() => this.mark(id, undefined));
  }

  /** Takes the item's own files with it. */
  discard(id: string): Promise<void> {
    const belongs = (item: OutboxItem) => item.id === id || (item.file && item.after.includes(id));
    return this.write(() => this.remove(this.items.filter(belongs)));
  }

  /** Tries again now, instead of after the current wait. */
  wake(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.resting.clear();
    this.sendNext();
  }

  private keyOf(id: string): string {
    return `outbox/v1/${this.setup.memberId}/${id}`;
  }

  private stamp(newItems: NewItem[]): OutboxItem[] {
    const next = this.items.reduce((highest, { seq }) => Math.max(highest, seq), 0) + 1;
    return newItems.map((item, index) => ({
      ...item,
      seq: next + index,
      queuedAt: new Date().toISOString(),
    }));
  }

  private without(changed: OutboxItem[]): OutboxItem[] {
    return this.items.filter((item) => !changed.some(({ id }) => id === item.id));
  }

  private async store(changed: OutboxItem[]): Promise<void> {
    await this.setup.storage.multiSet(
      changed.map((item) => [this.keyOf(item.id), JSON.stringify(item)]),
    );
    this.replace([...this.without(changed), ...changed]);
  }

  private async mark(id: string, refusal: string | undefined): Promise<void> {
    const item = this.items.find((candidate) => candidate.id === id);
    if (item) await this.store([{ ...item, refusal }]);
  }

  private async remove(gone: OutboxItem[]): Promise<void> {
    if (gone.length === 0) return;
    await this.setup.storage.multiRemove(gone.map(({ id }) => this.keyOf(id)));
    this.replace(this.without(gone));
    for (const { file } of gone) if (file) await this.setup.discardFile(file.id);
  }

  private replace(items: OutboxItem[]): void {
    this.items = items.sort((a, b) => rank(a) - rank(b) || a.seq - b.seq);
    if (this.isClosed) return;
    this.setup.onChange(this.items);
    this.sendNext();
  }

  /** An item waits for its own lane and the ones before it, so no upload ever holds up an SOS. */
  private sendNext(): void {
    const waiting = new Set(this.items.map(({ id }) => id));
    const next = this.items.find(
      (item) =>
        !item.refusal && !this.resting.has(item.id) && !item.after.some((id) => waiting.has(id)),
    );
    if (this.isClosed || !next) return;
    if ([...this.sending.values()].every((item) => rank(item) > rank(next))) void this.send(next);
  }

  private async send(item: OutboxItem): Promise<void> {
    this.sending.set(item.id, item);
    await this.attempt(item).catch((error) => this.rest(item, error));
    this.sending.delete(item.id);
    this.sendNext();
  }

  private async attempt(item: OutboxItem): Promise<void> {
    try {
      await this.setup.deliver(item);
    } catch (error) {
      if (!(error instanceof RequestFailure && error.isRefusal)) throw error;
      return this.write(() => this.mark(item.id, error.message));
    }
    this.waitMs = FIRST_WAIT_MS;
    // A track item that has grown meanwhile is another object, and stays to be sent again.
    await this.write(() => this.remove(this.items.filter((held) => held === item)));
  }

  private rest(item: OutboxItem, error: unknown): void {
    // With no answer at all, whatever comes after it would only fail the same way.
    const isUnreachable = error instanceof RequestFailure && !error.status;
    for (const other of this.items) {
      if (other.id === item.id || (isUnreachable && rank(other) >= rank(item)))
        this.resting.add(other.id);
    }
    const isSos = item.lane === 'sos';
    if (this.isClosed || (this.timer && !isSos)) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.wake(), isSos ? FIRST_WAIT_MS : this.waitMs);
    this.waitMs = Math.min(LONGEST_WAIT_MS, 2 * this.waitMs);
  }
}
