import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Lets the event loop run between batches, so that a long loop does not delay other requests. */
export async function* iterateBatches<Item>(
  items: Item[],
  batchSize: number,
): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += batchSize) {
    yield items.slice(start, start + batchSize);
    await yieldToEventLoop();
  }
}

// A concurrent request waits for one batch at each of its database round trips.
const MAP_BATCH_SIZE = 10;

export async function mapInBatches<Item, Result>(
  items: Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const batch of iterateBatches(items, MAP_BATCH_SIZE))
    results.push(...batch.map(transform));
  return results;
}
