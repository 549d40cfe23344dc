import type { Role } from '@watchround/core/roles';
import { memberRoutes, type RoleFilter } from '@watchround/core/routes/members';
import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { PickerButton } from '@/components/ui/Input';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { SearchInput } from '@/components/ui/SearchInput';
import { useDialog } from '@/lib/hooks/useDialog';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { Field, type FieldProps } from './Field';

interface DialogProps {
  title: string;
  memberRole?: RoleFilter;
  onSelect(member: { id: string; name: string }): void;
  onClose(): void;
}

interface ListProps {
  memberRole?: RoleFilter;
  renderItem(member: { id: string; name: string; role: Role }): ReactNode;
}

export function MemberSearchList({ memberRole, renderItem }: ListProps) {
  const t = useText();
  const [search, setSearch] = useState('');
  return (
    <List
      query={usePages(memberRoutes.colleagues, { search, role: memberRole })}
      header={<SearchInput label={t('people.search')} onSearch={setSearch} />}
      empty={{ icon: 'person-search', title: t('people.empty') }}
      renderItem={renderItem}
    />
  );
}

export function MemberPickerDialog({ title, memberRole, onSelect, onClose }: DialogProps) {
  const t = useText();
  return (
    <FullScreenDialog title={title} onClose={onClose}>
      <MemberSearchList
        memberRole={memberRole}
        renderItem={(member) => (
          <ListCard
            title={member.name}
            details={[t(`people.role.${member.role}`)]}
            onPress={() => {
              onClose();
              onSelect(member);
            }}
          />
        )}
      />
    </FullScreenDialog>
  );
}

export function MemberField<Values extends FieldValues, Parsed>({
  memberRole,
  ...props
}: FieldProps<Values, Parsed> & { memberRole?: RoleFilter }) {
  const t = useText();
  const dialog = useDialog();
  const memberId: string | undefined = useWatch({ control: props.control, name: props.name });
  const member = useRead(memberRoutes.colleague, memberId ? { memberId } : null).data;
  return (
    <Field {...props}>
      {({ onChange }) => (
        <>
          <PickerButton
            icon="person-search"
            label={props.label}
            value={member?.name}
            placeholder={t('common.choose')}
            onPress={dialog.open}
          />
          {dialog.isOpen && (
            <MemberPickerDialog
              title={props.label}
              memberRole={memberRole}
              onSelect={({ id }) => onChange(id)}
              onClose={dialog.close}
            />
          )}
        </>
      )}
    </Field>
  );
}
