import type { FieldValues } from 'react-hook-form';
import { useText } from '@/lib/hooks/useText';
import { ChipsField } from './ChoiceField';
import type { FieldProps } from './Field';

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
