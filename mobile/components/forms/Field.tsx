import { fieldMessage } from '@watchround/core/errors';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Column } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { useText } from '@/lib/hooks/useText';

export interface FieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  const t = useText();
  return message ? (
    <Caption role="alert" colour="danger">
      {fieldMessage(t, message)}
    </Caption>
  ) : null;
}

/** Binds a control to the form, between its label and its hint or error. */
export function Field<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  children,
}: FieldProps<Values, Parsed> & {
  children(field: ControllerRenderProps<Values>, isInvalid: boolean): ReactNode;
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="tight">
      <Text variant="strong">{label}</Text>
      {children(field, fieldState.invalid)}
      {!!hint && !fieldState.error && <Caption>{hint}</Caption>}
      <FieldError message={fieldState.error?.message ?? fieldState.error?.root?.message} />
    </Column>
  );
}
