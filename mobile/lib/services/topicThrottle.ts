import { SECOND } from '@watchround/core/time';
import type { Topic } from '@watchround/core/topics';

const MIN_INTERVAL_MS = SECOND;
const MAX_BULK_INTERVAL_MS = 5 * SECOND;
/** Every guard's routine work changes these, so in a large company they never stop changing. */
const BULK_TOPICS: Topic[] = ['attendance', 'duty', 'shifts', 'runs'];

type Refresh = (topics: Topic[]) => unknown;

/** The interval doubles up to `maxIntervalMs` for as long as a topic keeps changing. */
function createThrottle(refresh: Refresh, maxIntervalMs: number): Refresh {
  const throttledTopics = new Set<Topic>();
  /** Topics that changed again while they were throttled. */
  const pendingTopics = new Set<Topic>();

  function refreshThrottled(topics: Topic[], intervalMs: number): void {
    const dueTopics = topics.filter((topic) => !throttledTopics.has(topic));
    for (const topic of topics) {
      if (dueTopics.includes(topic)) throttledTopics.add(topic);
      else pendingTopics.add(topic);
    }
    if (dueTopics.length === 0) return;
    refresh(dueTopics);
    setTimeout(() => endThrottle(dueTopics, intervalMs), intervalMs);
  }

  function endThrottle(topics: Topic[], intervalMs: number): void {
    const changedTopics = topics.filter((topic) => pendingTopics.has(topic));
    for (const topic of topics) {
      throttledTopics.delete(topic);
      pendingTopics.delete(topic);
    }
    refreshThrottled(changedTopics, Math.min(2 * intervalMs, maxIntervalMs));
  }

  return (topics) => refreshThrottled(topics, MIN_INTERVAL_MS);
}

/** Calls `refresh` at once for a topic's first change, and at intervals during a burst. */
export function throttleTopics(refresh: Refresh): (topics: Topic[]) => void {
  const refreshBulkTopics = createThrottle(refresh, MAX_BULK_INTERVAL_MS);
  const refreshOtherTopics = createThrottle(refresh, MIN_INTERVAL_MS);
  return (topics) => {
    refreshOtherTopics(topics.filter((topic) => !BULK_TOPICS.includes(topic)));
    refreshBulkTopics(topics.filter((topic) => BULK_TOPICS.includes(topic)));
  };
}
