import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { submitForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { askToDiscard } from '@/lib/stores/questionStore';
import { FormError } from './FormError';
import type { FormProps } from './FormScreen';

/** A short form. Calls `onClose` after a successful submit, and on cancel. */
export function FormDialog<Values extends FieldValues, Parsed>({
  title,
  form,
  onSubmit,
  submitLabel,
  cancelLabel,
  onClose,
  children,
}: FormProps<Values, Parsed> & { cancelLabel?: string; onClose(): void }) {
  const t = useText();
  const { dirtyFields } = useFormState({ control: form.control });

  async function cancelForm(): Promise<void> {
    if (Object.keys(dirtyFields).length === 0 || (await askToDiscard())) onClose();
  }

  async function submitAndClose(values: Parsed): Promise<void> {
    await onSubmit(values);
    onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={cancelForm}
      buttons={
        <>
          <Button grow label={cancelLabel ?? t('common.cancel')} onPress={cancelForm} />
          <Button
            grow
            kind="filled"
            label={submitLabel ?? t('common.save')}
            onPress={() => submitForm(form, submitAndClose)}
          />
        </>
      }
    >
      {children}
      <FormError form={form} />
    </Dialog>
  );
}
