import { admins } from '@watchround/core/roles';
import { memberRoutes, memberStatuses, type Member } from '@watchround/core/routes/members';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { Pill } from '@/components/ui/Pill';
import { SearchInput } from '@/components/ui/SearchInput';
import { TopTabs } from '@/components/ui/TopTabs';
import { useDialog } from '@/lib/hooks/useDialog';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { InviteDialog } from './InviteDialog';
import { InvitesCard } from './InvitesCard';
import { MemberScreen } from './MemberScreen';

export function PeopleScreen() {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const inviteDialog = useDialog();
  const [status, setStatus] = useState<Member['status']>('active');
  const [search, setSearch] = useState('');
  return (
    <>
      <ListDetailScreen
        title={t('people.title')}
        basePath="/people"
        tabs={
          <TopTabs
            label={t('common.state')}
            value={status}
            onChange={setStatus}
            options={memberStatuses.map((value) => ({ value, label: t(`people.status.${value}`) }))}
          />
        }
        query={usePages(memberRoutes.list, { status, search })}
        header={
          <>
            <SearchInput label={t('people.search')} onSearch={setSearch} />
            {isAdmin && status === 'active' && !search && <InvitesCard />}
          </>
        }
        empty={{ icon: 'groups', title: t('people.empty') }}
        renderItem={(member, selection) => (
          <ListCard
            title={member.name}
            details={[member.phone ?? member.email]}
            accessory={<Pill label={t(`people.role.${member.role}`)} />}
            {...selection}
          />
        )}
        renderDetail={(id) => <MemberScreen memberId={id} />}
        footer={
          isAdmin && (
            <Button
              kind="main"
              icon="person-add"
              label={t('people.invite')}
              onPress={inviteDialog.open}
            />
          )
        }
      />
      {inviteDialog.isOpen && <InviteDialog onClose={inviteDialog.close} />}
    </>
  );
}
