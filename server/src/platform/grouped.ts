const MAX_GROUP = 100;
const MAX_GROUPS_AT_ONCE = 3;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Turns a function of many items into a function of one: items that arrive while it is busy go
 * together in its next call. `work` gives one result for each item, in order.
 */
export function grouped<Item, Result>(work: (items: Item[]) => Promise<Result[]>) {
  const queue: Waiting<Item, Result>[] = [];
  let busy = 0;

  async function settle(group: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await work(group.map(({ item }) => item));
      group.forEach(({ resolve }, index) => resolve(results[index] as Result));
    } catch (error) {
      if (group.length === 1) return group[0]?.reject(error);
      // One bad item must not fail the others.
      for (const waiting of group) await settle([waiting]);
    }
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) await settle(queue.splice(0, MAX_GROUP));
    busy--;
  }

  return (item: Item): Promise<Result> =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (busy === MAX_GROUPS_AT_ONCE) return;
      busy++;
      setImmediate(drain);
    });
}
