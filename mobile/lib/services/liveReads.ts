import { alarmRoutes, type Alarm } from '@watchround/core/routes/alarms';
import { queryClient, refreshReads, retryFailedReads } from '@/lib/api/cache';
import { onFeed } from './feed';
import { throttleTopics } from './topicThrottle';

/** Rings from the event itself, so that a busy server or a slow network cannot delay it. */
async function addRingingAlarm(alarm: Alarm): Promise<void> {
  const queryKey = [alarmRoutes.listRinging.path, {}];
  // A response that predates the alarm would remove it again.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Alarm[]>(queryKey, (alarms = []) =>
    alarms.some(({ id }) => id === alarm.id) ? alarms : [...alarms, alarm],
  );
}

export function startLiveReads(): void {
  const refreshThrottled = throttleTopics(refreshReads);
  onFeed('ready', () => void refreshReads());
  onFeed('changed', ({ topics }) => refreshThrottled(topics));
  onFeed('notice', () => refreshThrottled(['inbox']));
  onFeed('alarm', ({ alarm }) => void addRingingAlarm(alarm));
  // The feed reports a change once, so one failed refetch would hide it.
  onFeed('heartbeat', () => void retryFailedReads());
}
