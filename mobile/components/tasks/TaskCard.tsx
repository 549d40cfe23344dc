import type { Task } from '@watchround/core/routes/tasks';
import { MINUTE } from '@watchround/core/time';
import { Button } from '@/components/ui/Button';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/hooks/useText';
import { advanceTask, useTaskState, type DisplayedTaskState } from '@/lib/services/tasks';

const taskStateStyles: Record<DisplayedTaskState, StateLook> = {
  todo: { text: 'tasks.state.todo', icon: 'radio-button-unchecked', tone: 'solid' },
  doing: { text: 'tasks.state.doing', icon: 'directions-run', tone: 'outline' },
  done: { text: 'tasks.state.done', icon: 'check', tone: 'quiet' },
  cancelled: { text: 'tasks.state.cancelled', icon: 'block', tone: 'quiet' },
};
const openStates: DisplayedTaskState[] = ['todo', 'doing'];

export function TaskCard({ task, ...selection }: SelectionProps & { task: Task }) {
  const t = useText();
  const formats = useFormats();
  const state = useTaskState(task);
  const isOverdue = task.dueAt < useNow(MINUTE) && openStates.includes(state);
  return (
    <ListCard
      title={task.title}
      details={[
        task.assigneeName,
        t(isOverdue ? 'tasks.overdueSince' : 'tasks.dueAt', { time: formats.dateTime(task.dueAt) }),
      ]}
      accessory={<StatePill state={taskStateStyles[state]} />}
      {...selection}
    />
  );
}

/** Moves the task to its next state, offline too. Only its assignee starts it. */
export function AdvanceTaskButton({ task }: { task: Task }) {
  const t = useText();
  const state = useTaskState(task);
  const isAssignee = task.assigneeId === useMe().id;
  if (!openStates.includes(state)) return null;
  const nextState = isAssignee && state === 'todo' ? 'doing' : 'done';
  return (
    <Button
      kind={isAssignee ? 'main' : 'outlined'}
      icon={taskStateStyles[nextState].icon}
      label={t(`tasks.moveTo.${nextState}`)}
      onPress={() => advanceTask(task, nextState)}
    />
  );
}
