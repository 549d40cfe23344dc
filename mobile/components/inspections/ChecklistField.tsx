import { checklistRoutes } from '@watchround/core/routes/checklists';
import type { FieldValues } from 'react-hook-form';
import { SelectField } from '@/components/forms/ChoiceField';
import type { FieldProps } from '@/components/forms/Field';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

/** Holds a checklist's id, or null for the built-in checklist. */
export function ChecklistField<Values extends FieldValues, Parsed>(
  props: Omit<FieldProps<Values, Parsed>, 'label'>,
) {
  const t = useText();
  const checklists = useRead(checklistRoutes.list, {}).data ?? [];
  return (
    <SelectField
      label={t('inspections.checklist')}
      placeholder={t('inspections.default.name')}
      options={checklists.map(({ id, name }) => ({ value: id, label: name }))}
      {...props}
    />
  );
}
