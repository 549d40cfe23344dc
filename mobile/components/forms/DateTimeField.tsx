import type { FieldValues } from 'react-hook-form';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Field, type FieldProps } from './Field';

/** Holds a `day` or a `timeOfDay`, according to `mode`. Clearing it sets null. */
export function DateTimeField<Values extends FieldValues, Parsed>({
  mode,
  ...props
}: FieldProps<Values, Parsed> & { mode: 'date' | 'time' }) {
  return (
    <Field {...props}>
      {({ value, onChange }) => (
        <DateTimeInput
          mode={mode}
          label={props.label}
          value={value}
          onChange={(selected) => onChange(selected ?? null)}
        />
      )}
    </Field>
  );
}
