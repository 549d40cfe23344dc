import type { GuardOnDuty } from '@watchround/core/routes/dispatch';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { router } from 'expo-router';
import { CallButtons } from '@/components/calls/CallButtons';
import { TaskDialog } from '@/components/tasks/TaskDialog';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ScrollPage } from '@/components/ui/Screen';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { GuardCard } from './GuardCard';

interface Props {
  guard: GuardOnDuty;
  now: string;
  onShowTrack(): void;
  onClose(): void;
}

/** The selected guard's last fix, and what a supervisor can do about them. */
export function GuardPanel({ guard, now, onShowTrack, onClose }: Props) {
  const t = useText();
  const taskDialog = useDialog();
  const createTask = useWrite(taskRoutes.create, 'tasks.assigned');
  return (
    <ScrollPage wide>
      <Row gap="none">
        <Column grow>
          <GuardCard
            guard={guard}
            now={now}
            isSelected
            onPress={() => router.push(`/people/${guard.id}`)}
          />
        </Column>
        <IconButton icon="close" label={t('dispatch.clearSelection')} onPress={onClose} />
      </Row>
      <CallButtons memberId={guard.id} />
      <Row wrap>
        <Button grow icon="timeline" label={t('dispatch.track')} onPress={onShowTrack} />
        <Button grow icon="add-task" label={t('tasks.assign')} onPress={taskDialog.open} />
      </Row>
      {taskDialog.isOpen && (
        <TaskDialog
          defaults={{ assigneeId: guard.id }}
          onSubmit={createTask}
          onClose={taskDialog.close}
        />
      )}
    </ScrollPage>
  );
}
