import type { Emergency } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/lib/hooks/useDialog';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function ResolveDialog({ emergency, onClose }: { emergency: Emergency; onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(emergencyCommandRoutes.resolve.input, {
    emergencyId: emergency.id,
    summary: '',
    reason: '',
  });
  const missingNames = emergency.rollCall
    .filter((person) => !person.isAccounted)
    .map((person) => person.name);
  return (
    <FormDialog
      title={t('emergencies.resolve')}
      form={form}
      submitLabel={t('emergencies.resolveNow')}
      onSubmit={useWrite(emergencyCommandRoutes.resolve)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="summary"
        label={t('emergencies.summaryQuestion')}
        multiline
        autoFocus
      />
      {missingNames.length > 0 && (
        <TextField
          control={form.control}
          name="reason"
          label={t('common.reason')}
          hint={t('emergencies.reasonRequired', { name: missingNames.join(', ') })}
          multiline
        />
      )}
    </FormDialog>
  );
}

export function ResolveButton({ emergency }: { emergency: Emergency }) {
  const t = useText();
  const dialog = useDialog();
  return (
    <>
      <Button icon="stop" label={t('emergencies.resolve')} onPress={dialog.open} />
      {dialog.isOpen && <ResolveDialog emergency={emergency} onClose={dialog.close} />}
    </>
  );
}
