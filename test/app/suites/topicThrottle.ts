import { SECOND } from '@watchround/core/time';
import { throttleTopics } from '@/lib/services/topicThrottle';

/** Changes `topic` at each of `changeTimes`, and returns when it was refreshed. All in seconds. */
function listRefreshTimes(topic, changeTimes) {
  const startMs = Date.now();
  const refreshTimes = [];
  const reportChange = throttleTopics(() => refreshTimes.push((Date.now() - startMs) / SECOND));
  for (const time of changeTimes) setTimeout(() => reportChange([topic]), time * SECOND);
  jest.advanceTimersByTime(60 * SECOND);
  return refreshTimes;
}

const createBurst = (durationSeconds) =>
  Array.from({ length: durationSeconds * 4 }, (_, index) => index / 4);

test('a topic that keeps changing is refreshed once a second', () => {
  expect(listRefreshTimes('emergencies', createBurst(4))).toEqual([0, 1, 2, 3, 4]);
});

test('a bulk topic that keeps changing backs off to five seconds', () => {
  expect(listRefreshTimes('duty', createBurst(15))).toEqual([0, 1, 3, 7, 12, 17]);
});

test('the backoff of a bulk topic ends with its burst', () => {
  expect(listRefreshTimes('duty', [...createBurst(4), 20, 20.5])).toEqual([0, 1, 3, 7, 20, 21]);
});
