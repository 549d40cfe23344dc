import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/forms/Field';
import { MultiChipsField } from '@/components/forms/MultiChoiceField';
import { useText } from '@/lib/hooks/useText';

/** Monday first. */
export const weekdays = [1, 2, 3, 4, 5, 6, 0] as const;

export function WeekdaysField<Values extends FieldValues, Parsed>(
  props: Omit<FieldProps<Values, Parsed>, 'label'>,
) {
  const t = useText();
  return (
    <MultiChipsField
      label={t('rounds.weekdaysQuestion')}
      options={weekdays.map((value) => ({ value, label: t(`rounds.weekday.${value}`) }))}
      {...props}
    />
  );
}
