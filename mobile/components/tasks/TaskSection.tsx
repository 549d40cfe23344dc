import { hasRole, overseers } from '@watchround/core/roles';
import type { Task } from '@watchround/core/routes/tasks';
import { router } from 'expo-router';
import { SectionTitle } from '@/components/ui/Card';
import { useMe } from '@/lib/hooks/useMe';
import { TaskCard } from './TaskCard';

/** The tasks of a record. Only a task's assignee, supervisors and admins can open it. */
export function TaskSection({ title, tasks }: { title: string; tasks: Task[] }) {
  const me = useMe();
  if (tasks.length === 0) return null;
  const canOpenTask = (task: Task) => task.assigneeId === me.id || hasRole(me, overseers);
  return (
    <>
      <SectionTitle title={title} />
      {tasks.map((task) => (
        <TaskCard
          key={task.id}
          task={task}
          onPress={canOpenTask(task) ? () => router.push(`/tasks/${task.id}`) : undefined}
        />
      ))}
    </>
  );
}
