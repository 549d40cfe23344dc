import { overseers } from '@watchround/core/roles';
import { isTaskOpen, taskRoutes, type Task } from '@watchround/core/routes/tasks';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/lib/hooks/useDialog';
import { useHasRole } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { TaskDialog } from './TaskDialog';

export function EditTaskButton({ task }: { task: Task }) {
  const t = useText();
  const dialog = useDialog();
  const updateTask = useWrite(taskRoutes.update, 'common.saved');
  if (!useHasRole(overseers) || !isTaskOpen(task)) return null;
  return (
    <>
      <Button icon="edit" label={t('tasks.edit')} onPress={dialog.open} />
      {dialog.isOpen && (
        <TaskDialog
          isEditing
          defaults={task}
          onSubmit={(details) => updateTask({ ...details, taskId: task.id })}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
