import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Input } from '@/components/ui/Input';
import { Field, type FieldProps } from './Field';

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FieldProps<Values, Parsed> & TextInputProps) {
  return (
    <Field control={control} name={name} label={label} hint={hint}>
      {(field, isInvalid) => (
        <Input
          ref={field.ref}
          label={label}
          isInvalid={isInvalid}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...inputProps}
        />
      )}
    </Field>
  );
}

/** Accepts full-width digits and a decimal comma. "1,000" is ambiguous and gives NaN; blank gives null. */
function parseNumber(text: string): number | null {
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace('−', '-')
    .replace(/,(?=\d{0,2}$)/, '.');
  return normalized ? Number(normalized) : null;
}

export function NumberField<Values extends FieldValues, Parsed>({
  isSigned,
  ...props
}: FieldProps<Values, Parsed> & { isSigned?: boolean }) {
  const [text, setText] = useState('');
  return (
    <Field {...props}>
      {(field, isInvalid) => (
        <Input
          ref={field.ref}
          label={props.label}
          isInvalid={isInvalid}
          // The iOS decimal pad has no minus key.
          keyboardType={isSigned ? 'numbers-and-punctuation' : 'decimal-pad'}
          value={Object.is(parseNumber(text), field.value) ? text : String(field.value ?? '')}
          onChangeText={(typed) => {
            setText(typed);
            field.onChange(parseNumber(typed));
          }}
        />
      )}
    </Field>
  );
}
