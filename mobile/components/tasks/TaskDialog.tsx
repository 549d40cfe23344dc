import { taskDetails } from '@watchround/core/routes/tasks';
import { HOUR, plus } from '@watchround/core/time';
import type { z } from 'zod';
import { InstantField } from '@/components/forms/InstantField';
import { FormDialog } from '@/components/forms/FormDialog';
import { MemberField } from '@/components/forms/MemberField';
import { TextField } from '@/components/forms/TextField';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { serverTime } from '@/lib/utils/clock';

type TaskDetails = z.output<typeof taskDetails>;

interface Props {
  defaults?: Partial<TaskDetails>;
  isEditing?: boolean;
  onSubmit(details: TaskDetails): unknown;
  onClose(): void;
}

export function TaskDialog({ defaults, isEditing, onSubmit, onClose }: Props) {
  const t = useText();
  const form = useSchemaForm(taskDetails, {
    title: '',
    assigneeId: '',
    dueAt: plus(serverTime(), HOUR),
    ...defaults,
  });
  return (
    <FormDialog
      title={t(isEditing ? 'tasks.edit' : 'tasks.assign')}
      form={form}
      submitLabel={t(isEditing ? 'common.save' : 'tasks.submit')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label={t('tasks.titleQuestion')} autoFocus />
      <MemberField control={form.control} name="assigneeId" label={t('tasks.assigneeQuestion')} />
      <InstantField control={form.control} name="dueAt" label={t('tasks.dueQuestion')} />
    </FormDialog>
  );
}
