import { idNumberRoutes } from '@watchround/core/routes/idNumbers';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

interface Props {
  member: { id: string; name: string };
  onClose(): void;
}

export function IdNumberDialog({ member, onClose }: Props) {
  const t = useText();
  const form = useSchemaForm(idNumberRoutes.set.input, { memberId: member.id, idNumber: '' });
  const setIdNumber = useWrite(idNumberRoutes.set, 'common.saved');
  return (
    <FormDialog
      title={t('idNumbers.dialogTitle', { name: member.name })}
      form={form}
      onSubmit={setIdNumber}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="idNumber"
        label={t('idNumbers.label')}
        hint={t('idNumbers.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
    </FormDialog>
  );
}
