import { useController, type FieldValues } from 'react-hook-form';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Chips, type Option } from '@/components/ui/Chips';
import { Select } from '@/components/ui/Select';
import { Field, FieldError, type FieldProps } from './Field';

/** A single choice among a few options. */
export function ChipsField<Values extends FieldValues, Parsed>({
  options,
  ...props
}: FieldProps<Values, Parsed> & { options: Option<unknown>[] }) {
  return (
    <Field {...props}>
      {({ value, onChange }) => (
        <Chips label={props.label} options={options} value={value} onChange={onChange} />
      )}
    </Field>
  );
}

/** A single choice among many options. Clearing it sets null. */
export function SelectField<Values extends FieldValues, Parsed>({
  options,
  placeholder,
  ...props
}: FieldProps<Values, Parsed> & { options: Option<string>[]; placeholder?: string }) {
  return (
    <Field {...props}>
      {({ value, onChange }) => (
        <Select
          label={props.label}
          options={options}
          placeholder={placeholder}
          value={value}
          onChange={(selected) => onChange(selected ?? null)}
        />
      )}
    </Field>
  );
}

export function CheckboxField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <CheckboxRow
        label={label}
        hint={hint}
        isChecked={Boolean(field.value)}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
