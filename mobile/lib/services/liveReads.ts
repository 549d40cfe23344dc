import type { Topic } from '@watchround/core/topics';
import { refreshReads, retryFailedReads } from '@/lib/api/cache';
import { onFeed } from './feed';

const THROTTLE_MS = 1000;

const throttledTopics = new Set<Topic>();
/** Topics that changed again while they were throttled. */
const pendingTopics = new Set<Topic>();

/** A topic's first change shows at once, and a burst of them costs one read a second. */
function refreshThrottled(topics: Topic[]): void {
  const dueTopics = topics.filter((topic) => !throttledTopics.has(topic));
  for (const topic of topics) {
    if (dueTopics.includes(topic)) throttledTopics.add(topic);
    else pendingTopics.add(topic);
  }
  if (dueTopics.length === 0) return;
  void refreshReads(dueTopics);
  setTimeout(() => endThrottle(dueTopics), THROTTLE_MS);
}

function endThrottle(topics: Topic[]): void {
  const changedTopics = topics.filter((topic) => pendingTopics.has(topic));
  for (const topic of topics) {
    throttledTopics.delete(topic);
    pendingTopics.delete(topic);
  }
  refreshThrottled(changedTopics);
}

export function startLiveReads(): void {
  onFeed('ready', () => void refreshReads());
  onFeed('changed', ({ topics }) => refreshThrottled(topics));
  onFeed('notice', () => refreshThrottled(['inbox']));
  // The feed reports a change once, so one failed refetch would hide it, even a ringing alarm.
  onFeed('heartbeat', () => void retryFailedReads());
}
