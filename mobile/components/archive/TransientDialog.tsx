import {
  transientDetails,
  transientRoutes,
  type Transient,
} from '@watchround/core/routes/transients';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function TransientDialog({ entry, onClose }: { entry?: Transient; onClose(): void }) {
  const t = useText();
  const createEntry = useWrite(transientRoutes.create, 'common.saved');
  const updateEntry = useWrite(transientRoutes.update, 'common.saved');
  const form = useSchemaForm(
    transientDetails,
    entry ?? { name: '', idLast4: '', address: '', notes: '' },
  );
  const { control } = form;
  return (
    <FormDialog
      title={t(entry ? 'common.edit' : 'transients.add')}
      form={form}
      onClose={onClose}
      onSubmit={(values) =>
        entry ? updateEntry({ ...values, transientId: entry.id }) : createEntry(values)
      }
    >
      <TextField control={control} name="name" label={t('people.name')} autoFocus />
      <TextField
        control={control}
        name="idLast4"
        label={t('people.idLastFour')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="address" label={t('transients.address')} />
      <TextField control={control} name="notes" label={t('transients.notes')} multiline />
    </FormDialog>
  );
}
