import { overseers } from '@watchround/core/roles';
import { isTaskOpen, taskRoutes, type Task } from '@watchround/core/routes/tasks';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { useHasRole } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function CancelTaskButton({ task }: { task: Task }) {
  const t = useText();
  const cancelTask = useWrite(taskRoutes.cancel, 'tasks.cancelled');
  if (!useHasRole(overseers) || !isTaskOpen(task)) return null;
  return (
    <ReasonButton
      icon="block"
      label={t('tasks.cancel')}
      hint={t('tasks.cancelHint', { name: task.assigneeName })}
      isOptional
      onSubmit={(reason) => cancelTask({ taskId: task.id, reason })}
    />
  );
}
