import { optionalText } from '@watchround/core/fields';
import { MAX_HANDOVER_LENGTH } from '@watchround/core/routes/onPost';
import { z } from 'zod';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';

const handoverForm = z.object({ note: optionalText(MAX_HANDOVER_LENGTH) });

export function HandoverDialog({
  defaultNote,
  onSubmit,
  onClose,
}: {
  defaultNote: string;
  onSubmit(note: string): unknown;
  onClose(): void;
}) {
  const t = useText();
  const form = useSchemaForm(handoverForm, { note: defaultNote });
  return (
    <FormDialog
      title={t('attendance.action.out')}
      form={form}
      submitLabel={t('attendance.action.out')}
      onSubmit={({ note }) => onSubmit(note)}
      onClose={onClose}
    >
      <Text>{t('attendance.clockOutText')}</Text>
      <TextField
        control={form.control}
        name="note"
        label={t('onPost.handoverQuestion')}
        hint={t('onPost.handoverHint')}
        multiline
      />
    </FormDialog>
  );
}
