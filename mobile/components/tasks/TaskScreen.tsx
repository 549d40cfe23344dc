import { taskRoutes } from '@watchround/core/routes/tasks';
import { router } from 'expo-router';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { CancelTaskButton } from './CancelTaskButton';
import { EditTaskButton } from './EditTaskButton';
import { AdvanceTaskButton, TaskCard } from './TaskCard';

export function TaskScreen({ taskId }: { taskId: string }) {
  const t = useText();
  const query = useRead(taskRoutes.get, { taskId });
  return (
    <Screen title={t('tasks.task')} footer={query.data && <AdvanceTaskButton task={query.data} />}>
      <QueryView query={query}>
        {({ sourceLink, history, ...task }) => (
          <>
            <TaskCard task={task} />
            <EditTaskButton task={task} />
            <CancelTaskButton task={task} />
            {!!sourceLink && (
              <Button
                icon="link"
                label={t('common.openLinked')}
                onPress={() => router.push(sourceLink)}
              />
            )}
            <HistoryCard entries={history} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
