import { incidentRoutes } from '@watchround/core/routes/incidents';
import { between } from '@watchround/core/time';
import { useState } from 'react';
import { TaskDialog } from '@/components/tasks/TaskDialog';
import { Button } from '@/components/ui/Button';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { ActionBar } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function NearestGuardsDialog({
  incidentId,
  onSelect,
  onClose,
}: {
  incidentId: string;
  onSelect(memberId?: string): void;
  onClose(): void;
}) {
  const t = useText();
  const formats = useFormats();
  const now = useNow();
  return (
    <FullScreenDialog title={t('tasks.assigneeQuestion')} onClose={onClose}>
      <List
        query={useRead(incidentRoutes.listNearestGuards, { incidentId })}
        header={<Caption>{t('incidents.nearestFirst')}</Caption>}
        empty={{ icon: 'person-search', title: t('dispatch.nobody') }}
        renderItem={(guard) => (
          <ListCard
            icon="person-pin-circle"
            title={guard.name}
            details={[
              guard.distanceM !== null && formats.distance(guard.distanceM),
              guard.fixAt ? formats.age(between(guard.fixAt, now)) : t('device.unknownPosition'),
            ]}
            onPress={() => onSelect(guard.id)}
          />
        )}
      />
      <ActionBar>
        <Button
          icon="person-search"
          label={t('incidents.someoneElse')}
          onPress={() => onSelect()}
        />
      </ActionBar>
    </FullScreenDialog>
  );
}

export function AssignTaskButton({ incidentId }: { incidentId: string }) {
  const t = useText();
  const picker = useDialog();
  const assignTask = useWrite(incidentRoutes.assignTask, 'tasks.assigned');
  const [taskDefaults, setTaskDefaults] = useState<{ assigneeId: string }>();

  function selectAssignee(assigneeId = ''): void {
    picker.close();
    setTaskDefaults({ assigneeId });
  }

  return (
    <>
      <Button icon="add-task" label={t('tasks.assign')} onPress={picker.open} />
      {picker.isOpen && (
        <NearestGuardsDialog
          incidentId={incidentId}
          onSelect={selectAssignee}
          onClose={picker.close}
        />
      )}
      {taskDefaults && (
        <TaskDialog
          defaults={taskDefaults}
          onSubmit={(task) => assignTask({ ...task, incidentId })}
          onClose={() => setTaskDefaults(undefined)}
        />
      )}
    </>
  );
}
