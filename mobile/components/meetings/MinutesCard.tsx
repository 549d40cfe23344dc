import { meetingRoutes, minutesDetails, type Meeting } from '@watchround/core/routes/meetings';
import { DAY, plus } from '@watchround/core/time';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { TaskDialog } from '@/components/tasks/TaskDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDialog } from '@/lib/hooks/useDialog';
import { useMe } from '@/lib/hooks/useMe';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function MinutesDialog({ meeting, onClose }: { meeting: Meeting; onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(minutesDetails, { minutes: meeting.minutes });
  const saveMinutes = useWrite(meetingRoutes.saveMinutes, 'common.saved');
  return (
    <FormDialog
      title={t('meetings.minutes')}
      form={form}
      onSubmit={(values) => saveMinutes({ ...values, meetingId: meeting.id })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="minutes"
        label={t('meetings.minutesQuestion')}
        multiline
        numberOfLines={10}
        autoFocus
      />
    </FormDialog>
  );
}

export function MinutesCard({ meeting }: { meeting: Meeting }) {
  const t = useText();
  const isHost = useMe().id === meeting.hostId;
  const minutesDialog = useDialog();
  const taskDialog = useDialog();
  const addActionItem = useWrite(meetingRoutes.addActionItem, 'tasks.assigned');
  if (!isHost && !meeting.minutes && meeting.state === 'scheduled') return null;
  return (
    <Card title={t('meetings.minutes')}>
      <Text selectable colour={meeting.minutes ? 'text' : 'muted'}>
        {meeting.minutes || t('meetings.noMinutes')}
      </Text>
      {isHost && (
        <Row wrap>
          <Button
            grow
            icon="edit-note"
            label={t('meetings.writeMinutes')}
            onPress={minutesDialog.open}
          />
          <Button
            grow
            icon="add-task"
            label={t('meetings.addActionItem')}
            onPress={taskDialog.open}
          />
        </Row>
      )}
      {minutesDialog.isOpen && <MinutesDialog meeting={meeting} onClose={minutesDialog.close} />}
      {taskDialog.isOpen && (
        <TaskDialog
          defaults={{ dueAt: plus(meeting.startsAt, 7 * DAY) }}
          onSubmit={(details) => addActionItem({ ...details, meetingId: meeting.id })}
          onClose={taskDialog.close}
        />
      )}
    </Card>
  );
}
