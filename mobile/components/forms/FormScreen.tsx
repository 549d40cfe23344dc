import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import type { IconName } from '@/constants/states';
import { submitForm, type SchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { askToDiscard } from '@/lib/stores/questionStore';
import { FormError } from './FormError';

export interface FormProps<Values extends FieldValues, Parsed> {
  title: string;
  form: SchemaForm<Values, Parsed>;
  onSubmit(values: Parsed): unknown;
  /** Defaults to "Save". */
  submitLabel?: string;
  children: ReactNode;
}

interface Props<Values extends FieldValues, Parsed> extends FormProps<Values, Parsed> {
  submitIcon?: IconName;
  /** Set for a `useDraftForm`: leaving then needs no confirmation. */
  hasDraft?: boolean;
}

export function FormScreen<Values extends FieldValues, Parsed>({
  title,
  form,
  onSubmit,
  submitLabel,
  submitIcon = 'save',
  hasDraft,
  children,
}: Props<Values, Parsed>) {
  const t = useText();
  const navigation = useNavigation();
  const { dirtyFields, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const hasUnsavedInput = !hasDraft && Object.keys(dirtyFields).length > 0 && !isSubmitSuccessful;

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSubmitting || (await askToDiscard())) navigation.dispatch(data.action);
  });

  return (
    <Screen
      title={title}
      footer={
        <>
          <FormError form={form} includeFields />
          <Button
            kind="main"
            icon={submitIcon}
            label={submitLabel ?? t('common.save')}
            onPress={() => submitForm(form, onSubmit)}
          />
        </>
      }
    >
      <Column gap="page">{children}</Column>
    </Screen>
  );
}
