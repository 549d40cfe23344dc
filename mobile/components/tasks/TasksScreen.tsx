import { overseers } from '@watchround/core/roles';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useDialog } from '@/lib/hooks/useDialog';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { TaskCard } from './TaskCard';
import { TaskDialog } from './TaskDialog';
import { TaskScreen } from './TaskScreen';

export function TasksScreen() {
  const t = useText();
  const dialog = useDialog();
  const createTask = useWrite(taskRoutes.create, 'tasks.assigned');
  const [tab, setTab] = useState<'open' | 'done' | 'cancelled'>('open');
  return (
    <>
      <ListDetailScreen
        title={t('tasks.title')}
        basePath="/tasks"
        tabs={
          <TopTabs<typeof tab>
            label={t('common.state')}
            value={tab}
            onChange={setTab}
            options={[
              { value: 'open', label: t('tasks.open') },
              { value: 'done', label: t('tasks.state.done') },
              { value: 'cancelled', label: t('tasks.state.cancelled') },
            ]}
          />
        }
        query={usePages(taskRoutes.list, { done: tab === 'done', cancelled: tab === 'cancelled' })}
        empty={{ icon: 'task-alt', title: t('tasks.empty'), hint: t('tasks.emptyHint') }}
        renderItem={(task, selection) => <TaskCard task={task} {...selection} />}
        renderDetail={(id) => <TaskScreen taskId={id} />}
        footer={
          useHasRole(overseers) && (
            <Button kind="main" icon="add-task" label={t('tasks.assign')} onPress={dialog.open} />
          )
        }
      />
      {dialog.isOpen && <TaskDialog onSubmit={createTask} onClose={dialog.close} />}
    </>
  );
}
