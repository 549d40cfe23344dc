import { optionalText, reason } from '@watchround/core/fields';
import type { ComponentProps } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/lib/hooks/useDialog';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

const requiredForm = z.object({ reason });
const optionalForm = z.object({ reason: optionalText(reason.maxLength!).unwrap() });

interface Props {
  /** The dialog's title and the label of its submit button. */
  label: string;
  /** The field's label. Defaults to "Reason". */
  question?: string;
  hint?: string;
  isOptional?: boolean;
  onSubmit(text: string): unknown;
}

export function ReasonDialog({
  label,
  question,
  hint,
  isOptional,
  onSubmit,
  onClose,
}: Props & { onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(isOptional ? optionalForm : requiredForm, { reason: '' });
  return (
    <FormDialog
      title={label}
      form={form}
      submitLabel={label}
      // "Cancel" would be ambiguous beside an action such as "Cancel task".
      cancelLabel={t('common.close')}
      onSubmit={(values) => onSubmit(values.reason)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={question ?? t('common.reason')}
        hint={hint}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

/** A button for an action that needs one text, such as a reason or a comment. */
export function ReasonButton(props: Props & Omit<ComponentProps<typeof Button>, 'onPress'>) {
  const dialog = useDialog();
  return (
    <>
      <Button {...props} onPress={dialog.open} />
      {dialog.isOpen && <ReasonDialog {...props} onClose={dialog.close} />}
    </>
  );
}
