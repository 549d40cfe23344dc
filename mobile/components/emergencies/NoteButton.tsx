import { because } from '@watchround/core/fields';
import { timelineNote } from '@watchround/core/routes/emergencyResponse';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { AttachmentFields } from '@/components/incidents/AttachmentFields';
import { PendingItems } from '@/components/sync/OutboxItemCard';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/lib/hooks/useDialog';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { addTimelineNote } from '@/lib/services/emergencyResponse';

const noteForm = timelineNote.refine(
  (values) => Object.values(values).some(({ length }) => length > 0),
  because('field.required', 'note'),
);

function NoteDialog({ emergencyId, onClose }: { emergencyId: string; onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(noteForm, { note: '', serviceName: '', photoIds: [], clipIds: [] });
  const { control } = form;
  return (
    <FormDialog
      title={t('emergencies.addNote')}
      form={form}
      onSubmit={(note) => addTimelineNote(emergencyId, note)}
      onClose={onClose}
    >
      <TextField control={control} name="note" label={t('emergencies.noteQuestion')} multiline />
      <TextField
        control={control}
        name="serviceName"
        label={t('emergencies.serviceQuestion')}
        hint={t('emergencies.serviceHint')}
      />
      <AttachmentFields control={control} />
    </FormDialog>
  );
}

export function NoteButton({ emergencyId }: { emergencyId: string }) {
  const t = useText();
  const dialog = useDialog();
  return (
    <>
      <PendingItems labels={['emergencies.log.note']} />
      <Button icon="edit-note" label={t('emergencies.addNote')} onPress={dialog.open} />
      {dialog.isOpen && <NoteDialog emergencyId={emergencyId} onClose={dialog.close} />}
    </>
  );
}
