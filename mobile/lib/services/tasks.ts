import { taskRoutes, taskStates, type Task } from '@watchround/core/routes/tasks';
import { deviceNow } from '@/lib/utils/clock';
import { enqueueWrite, useRecentItems } from './outbox/queue';

export const advanceTask = (task: Task, state: 'doing' | 'done'): Promise<void> =>
  enqueueWrite(
    taskRoutes.advance,
    { taskId: task.id, state, at: deviceNow() },
    { id: `${task.id}-${state}`, label: 'tasks.task', detail: task.title },
  );

/** The task's state, including a change that is still queued. */
export function useTaskState(task: Task): Task['state'] {
  const recentIds = useRecentItems().map(({ id }) => id);
  return (
    taskStates.findLast(
      (state) => state === task.state || recentIds.includes(`${task.id}-${state}`),
    ) ?? task.state
  );
}
