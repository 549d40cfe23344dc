import { admins } from '@watchround/core/roles';
import { contractRoutes } from '@watchround/core/routes/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { RoleGate } from '@/components/shell/RoleGate';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

function UncoveredMemberList() {
  const t = useText();
  const [search, setSearch] = useState('');
  return (
    <Screen title={t('contracts.uncovered')} layout="fill">
      <List
        query={usePages(contractRoutes.listUncoveredMembers, { search })}
        header={<SearchInput label={t('people.search')} onSearch={setSearch} />}
        empty={{ icon: 'verified', title: t('contracts.uncoveredEmpty') }}
        renderItem={({ id, name, role, isSigning }) => (
          <ListCard
            title={name}
            details={[t(`people.role.${role}`)]}
            accessory={
              isSigning ? (
                <Pill icon="draw" label={t('contracts.state.signing')} />
              ) : (
                <Pill icon="add" tone="outline" label={t('contracts.new')} />
              )
            }
            onPress={() =>
              router.push({
                pathname: isSigning ? '/contracts' : '/contracts/new',
                params: { memberId: id },
              })
            }
          />
        )}
      />
    </Screen>
  );
}

export function UncoveredMembersScreen() {
  return (
    <RoleGate roles={admins}>
      <UncoveredMemberList />
    </RoleGate>
  );
}
