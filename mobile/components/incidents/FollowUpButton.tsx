import { followUpDetails, type Incident } from '@watchround/core/routes/incidents';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/lib/hooks/useDialog';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { addFollowUp } from '@/lib/services/reports';
import { AttachmentFields } from './AttachmentFields';

function FollowUpDialog({ incident, onClose }: { incident: Incident; onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(followUpDetails, { note: '', photoIds: [], clipIds: [] });
  return (
    <FormDialog
      title={t('incidents.step.note')}
      form={form}
      onSubmit={(details) => addFollowUp(incident, details)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('incidents.followUpQuestion')}
        multiline
      />
      <AttachmentFields control={form.control} />
    </FormDialog>
  );
}

export function FollowUpButton({ incident }: { incident: Incident }) {
  const t = useText();
  const dialog = useDialog();
  return (
    <>
      <Button icon="note-add" label={t('incidents.addNote')} onPress={dialog.open} />
      {dialog.isOpen && <FollowUpDialog incident={incident} onClose={dialog.close} />}
    </>
  );
}
