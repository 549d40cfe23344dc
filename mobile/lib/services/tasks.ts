import { taskRoutes, type Task } from '@watchround/core/routes/tasks';
import { deviceNow } from '@/lib/utils/clock';
import { enqueueWrite, useOutboxItems } from './outbox/queue';

export const advanceTask = (task: Task, state: 'doing' | 'done'): Promise<void> =>
  enqueueWrite(
    taskRoutes.advance,
    { taskId: task.id, state, at: deviceNow() },
    { id: `${task.id}-${state}`, label: 'tasks.task', detail: task.title },
  );

/** The task's state, including a change that is still queued. */
export const useTaskState = (task: Task): Task['state'] =>
  useOutboxItems(
    (items) =>
      (['done', 'doing'] as const).find((state) =>
        items.some(({ id }) => id === `${task.id}-${state}`),
      ) ?? task.state,
  );
