import { memberRoutes } from '@watchround/core/routes/members';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Chip, type Option } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { Field, type FieldProps } from './Field';
import { MemberPickerDialog } from './MemberField';

/** Holds an array of the selected options' values. */
export function MultiChipsField<Values extends FieldValues, Parsed>({
  options,
  ...props
}: FieldProps<Values, Parsed> & { options: Option<unknown>[] }) {
  const { field } = useController(props);
  const selectedValues: unknown[] = field.value ?? [];
  const toggleValue = (value: unknown) =>
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((other) => other !== value)
        : [...selectedValues, value],
    );
  return (
    <Field {...props}>
      {() => (
        <Row wrap>
          {options.map(({ value, label }) => (
            <Chip
              key={String(value)}
              role="checkbox"
              label={label}
              isSelected={selectedValues.includes(value)}
              onPress={() => toggleValue(value)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}

function SelectedMemberRow({ memberId, onRemove }: { memberId: string; onRemove(): void }) {
  const name = useRead(memberRoutes.colleague, { memberId }).data?.name ?? '…';
  return <RemovableRow icon="person" name={name} onRemove={onRemove} />;
}

/** Holds an array of member ids, in the order of selection. */
export function MembersField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed>,
) {
  const t = useText();
  const dialog = useDialog();
  const { field } = useController(props);
  const memberIds: string[] = field.value ?? [];
  return (
    <Field {...props}>
      {() => (
        <Column gap="small">
          {memberIds.map((id) => (
            <SelectedMemberRow
              key={id}
              memberId={id}
              onRemove={() => field.onChange(memberIds.filter((other) => other !== id))}
            />
          ))}
          <Button icon="person-add" label={t('common.addPerson')} onPress={dialog.open} />
          {dialog.isOpen && (
            <MemberPickerDialog
              title={props.label}
              onSelect={({ id }) => field.onChange([...new Set([...memberIds, id])])}
              onClose={dialog.close}
            />
          )}
        </Column>
      )}
    </Field>
  );
}
