import { toRequest } from '@watchround/core/route';
import {
  MAX_POINTS_PER_REQUEST,
  trackRoutes,
  type TrackPoint,
} from '@watchround/core/routes/tracks';
import { RequestFailure } from '../../api/failure';
import { createSerialQueue } from '../../utils/serialQueue';
import { lanes, type NewItem, type OutboxItem } from './item';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

interface OutboxOptions {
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

const getLaneIndex = (item: OutboxItem) => lanes.indexOf(item.lane);

/** One member's unsent work. Everything is stored before it is sent, and kept until it is answered. */
export class Outbox {
  private items: OutboxItem[] = [];
  private readonly inFlightItems = new Set<OutboxItem>();
  /** Items that had a transient failure, and are skipped until the next retry. */
  private readonly deferredIds = new Set<string>();
  private readonly runSerially = createSerialQueue();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private backoffMs = MIN_BACKOFF_MS;
  private isClosed = false;

  constructor(private readonly options: OutboxOptions) {}

  async open(): Promise<this> {
    const { storage } = this.options;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(this.getKey('')));
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    this.setItems(values.flatMap((json) => (json ? [JSON.parse(json)] : [])));
    return this;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.options.onChange([]);
  }

  add(newItems: NewItem[]): Promise<void> {
    // Otherwise a new record would overtake the deferred ones.
    this.deferredIds.clear();
    return this.runSerially(() => this.appendItems(newItems));
  }

  /** Points share items, so that a long night offline fits in the phone's storage. */
  addTrackPoint(point: TrackPoint, after: string[]): Promise<void> {
    // Android pauses timers in the background, where each point must trigger the retry instead.
    this.deferredIds.clear();
    return this.runSerially(() => {
      const last = this.items.at(-1);
      const points = (last?.request?.body?.points ?? []) as TrackPoint[];
      const canExtend =
        last?.request &&
        last.lane === 'track' &&
        !last.refusal &&
        points.length < MAX_POINTS_PER_REQUEST;
      if (canExtend && String(last.after) === String(after)) {
        return this.storeItems([
          { ...last, request: toRequest(trackRoutes.send, { points: [...points, point] }) },
        ]);
      }
      const request = toRequest(trackRoutes.send, { points: [point] });
      return this.appendItems([
        { id: `track-${point.at}`, lane: 'track', label: 'sync.track', after, request },
      ]);
    });
  }

  retry(id: string): Promise<void> {
    return this.runSerially(() => this.setRefusal(id, undefined));
  }

  /** Also deletes the item's files. */
  discard(id: string): Promise<void> {
    const isOwned = (item: OutboxItem) => item.id === id || (item.file && item.after.includes(id));
    return this.runSerially(() => this.removeItems(this.items.filter(isOwned)));
  }

  /** Retries now, without waiting for the backoff. */
  wake(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.deferredIds.clear();
    this.sendNextItem();
  }

  private getKey(id: string): string {
    return `outbox/v1/${this.options.memberId}/${id}`;
  }

  private listItemsExcept(excluded: OutboxItem[]): OutboxItem[] {
    return this.items.filter((item) => !excluded.some(({ id }) => id === item.id));
  }

  private appendItems(newItems: NewItem[]): Promise<void> {
    const nextSeq = this.items.reduce((highest, { seq }) => Math.max(highest, seq), 0) + 1;
    const queuedAt = new Date().toISOString();
    return this.storeItems(
      newItems.map((item, index) => ({ ...item, seq: nextSeq + index, queuedAt })),
    );
  }

  private async storeItems(changed: OutboxItem[]): Promise<void> {
    await this.options.storage.multiSet(
      changed.map((item) => [this.getKey(item.id), JSON.stringify(item)]),
    );
    this.setItems([...this.listItemsExcept(changed), ...changed]);
  }

  private async removeItems(removed: OutboxItem[]): Promise<void> {
    if (removed.length === 0) return;
    await this.options.storage.multiRemove(removed.map(({ id }) => this.getKey(id)));
    this.setItems(this.listItemsExcept(removed));
    for (const { file } of removed) if (file) await this.options.discardFile(file.id);
  }

  private async setRefusal(id: string, refusal: string | undefined): Promise<void> {
    const item = this.items.find((candidate) => candidate.id === id);
    if (!item) return;
    // Another browser tab may have delivered the item, and deleted it with its file.
    const isStored = (await this.options.storage.getItem(this.getKey(id))) !== null;
    await (isStored ? this.storeItems([{ ...item, refusal }]) : this.removeItems([item]));
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items.sort((a, b) => getLaneIndex(a) - getLaneIndex(b) || a.seq - b.seq);
    if (this.isClosed) return;
    this.options.onChange(this.items);
    this.sendNextItem();
  }

  /** An item waits for its own lane and the ones before it, so no upload ever blocks an SOS. */
  private sendNextItem(): void {
    const queuedIds = new Set(this.items.map(({ id }) => id));
    const next = this.items.find(
      (item) =>
        !item.refusal &&
        !this.deferredIds.has(item.id) &&
        !item.after.some((id) => queuedIds.has(id)),
    );
    if (this.isClosed || !next) return;
    if ([...this.inFlightItems].every((item) => getLaneIndex(item) > getLaneIndex(next)))
      void this.sendItem(next);
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    this.inFlightItems.add(item);
    await this.attemptDelivery(item).catch((error) => this.deferItem(item, error));
    this.inFlightItems.delete(item);
    this.sendNextItem();
  }

  private async attemptDelivery(item: OutboxItem): Promise<void> {
    try {
      await this.options.deliver(item);
    } catch (error) {
      if (!(error instanceof RequestFailure && error.isRefusal)) throw error;
      return this.runSerially(() => this.setRefusal(item.id, error.message));
    }
    this.backoffMs = MIN_BACKOFF_MS;
    // A track item that was extended in flight is another object, and stays to be sent again.
    await this.runSerially(() => this.removeItems(this.items.filter((other) => other === item)));
  }

  private deferItem(item: OutboxItem, error: unknown): void {
    this.deferredIds.add(item.id);
    // Without a response the later items would fail too. An upload, though, can fail by its size.
    const isUnreachable = error instanceof RequestFailure && !error.status && item.lane !== 'media';
    if (isUnreachable) {
      for (const other of this.items)
        if (getLaneIndex(other) >= getLaneIndex(item)) this.deferredIds.add(other.id);
    }
    this.scheduleRetry(item.lane === 'sos');
  }

  private scheduleRetry(isUrgent: boolean): void {
    if (this.isClosed || (this.retryTimer && !isUrgent)) return;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.wake(), isUrgent ? MIN_BACKOFF_MS : this.backoffMs);
    this.backoffMs = Math.min(MAX_BACKOFF_MS, 2 * this.backoffMs);
  }
}
