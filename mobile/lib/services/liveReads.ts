import type { Topic } from '@watchround/core/topics';
import { refreshReads } from '@/lib/api/cache';
import { onFeed } from './feed';

const QUIET_MS = 1000;

/** For each topic that was refreshed a moment ago: whether it has changed again since. */
const resting = new Map<Topic, boolean>();

/** A topic's first change shows at once, and a burst of them costs one read a second. */
function refreshSoon(topics: Topic[]): void {
  const due = topics.filter((topic) => !resting.has(topic));
  for (const topic of topics) resting.set(topic, !due.includes(topic));
  if (due.length === 0) return;
  void refreshReads(due);
  setTimeout(() => {
    const again = due.filter((topic) => resting.get(topic));
    for (const topic of due) resting.delete(topic);
    refreshSoon(again);
  }, QUIET_MS);
}

export function keepReadsLive(): void {
  onFeed('ready', () => void refreshReads());
  onFeed('changed', ({ topics }) => refreshSoon(topics));
  onFeed('notice', () => refreshSoon(['inbox']));
}
