import { useFormState, type FieldValues } from 'react-hook-form';
import { StatusRow } from '@/components/ui/StatusRow';
import type { SchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';

interface Props<Values extends FieldValues, Parsed> {
  form: SchemaForm<Values, Parsed>;
  /** Also reports that fields have errors, for forms whose fields can scroll out of view. */
  includeFields?: boolean;
}

export function FormError<Values extends FieldValues, Parsed>({
  form,
  includeFields,
}: Props<Values, Parsed>) {
  const t = useText();
  const { errors } = useFormState({ control: form.control });
  const hasFieldErrors = includeFields && Object.keys(errors).length > 0;
  if (!errors.root && !hasFieldErrors) return null;
  return <StatusRow isError icon="error" text={errors.root?.message ?? t('error.badInput')} />;
}
