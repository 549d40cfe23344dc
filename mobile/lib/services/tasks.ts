import { taskRoutes, taskStates, type Task } from '@watchround/core/routes/tasks';
import { deviceNow } from '@/lib/utils/clock';
import { enqueueWrite, useRecentItems } from './outbox/queue';

export const advanceTask = (task: Task, state: 'doing' | 'done'): Promise<void> =>
  enqueueWrite(
    taskRoutes.advance,
    { taskId: task.id, state, at: deviceNow() },
    { id: `${task.id}-${state}`, label: 'tasks.task', detail: task.title },
  );

export type DisplayedTaskState = Task['state'] | 'cancelled';

/** The task's state, including a change that is still queued. A cancellation overrides both. */
export function useTaskState(task: Task): DisplayedTaskState {
  const recentIds = useRecentItems().map(({ id }) => id);
  if (task.cancelledAt) return 'cancelled';
  return (
    taskStates.findLast(
      (state) => state === task.state || recentIds.includes(`${task.id}-${state}`),
    ) ?? task.state
  );
}
