import type { FieldValues } from 'react-hook-form';
import { ChipsField } from '@/components/forms/ChoiceField';
import type { FieldProps } from '@/components/forms/Field';
import { useText } from '@/lib/hooks/useText';

export function YesNoField<Values extends FieldValues, ParsedValues>(
  props: FieldProps<Values, ParsedValues>,
) {
  const t = useText();
  return (
    <ChipsField
      {...props}
      options={[
        { value: true, label: t('common.yes') },
        { value: false, label: t('common.no') },
      ]}
    />
  );
}
