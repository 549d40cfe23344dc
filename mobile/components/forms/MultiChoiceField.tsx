import { memberRoutes } from '@watchround/core/routes/members';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Chip, type Option } from '@/components/ui/Chips';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Layout';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { ActionBar } from '@/components/ui/Screen';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { Field, type FieldProps } from './Field';
import { MemberSearchList } from './MemberField';

const toggleValue = <Value,>(values: Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** Holds an array of the selected options' values. */
export function MultiChipsField<Values extends FieldValues, Parsed>({
  options,
  ...props
}: FieldProps<Values, Parsed> & { options: Option<unknown>[] }) {
  const { field } = useController(props);
  const selectedValues: unknown[] = field.value ?? [];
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
              onPress={() => field.onChange(toggleValue(selectedValues, value))}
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
  const toggleMember = (id: string) => field.onChange(toggleValue(memberIds, id));
  return (
    <Field {...props}>
      {() => (
        <Column gap="small">
          {memberIds.map((id) => (
            <SelectedMemberRow key={id} memberId={id} onRemove={() => toggleMember(id)} />
          ))}
          <Button icon="person-add" label={t('common.addPerson')} onPress={dialog.open} />
          {dialog.isOpen && (
            <FullScreenDialog title={props.label} onClose={dialog.close}>
              <MemberSearchList
                renderItem={({ id, name, role }) => (
                  <CheckboxRow
                    label={name}
                    hint={t(`people.role.${role}`)}
                    isChecked={memberIds.includes(id)}
                    onChange={() => toggleMember(id)}
                  />
                )}
              />
              <ActionBar>
                <Button kind="main" icon="check" label={t('common.done')} onPress={dialog.close} />
              </ActionBar>
            </FullScreenDialog>
          )}
        </Column>
      )}
    </Field>
  );
}
