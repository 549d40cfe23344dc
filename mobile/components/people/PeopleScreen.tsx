import { admins } from '@watchround/core/roles';
import type { Input, Output } from '@watchround/core/route';
import { memberRoutes, memberStatuses, type Member } from '@watchround/core/routes/members';
import { staffRoutes } from '@watchround/core/routes/staff';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Chips';
import { HeaderButton, IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { Pill } from '@/components/ui/Pill';
import { TopTabs } from '@/components/ui/TopTabs';
import { useDialog } from '@/lib/hooks/useDialog';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import { LicencePill, useLicenceStatus } from './EmploymentCard';
import { InviteDialog } from './InviteDialog';
import { InvitesCard } from './InvitesCard';
import { MemberScreen } from './MemberScreen';
import { StaffFilterBar, useStaffFilters } from './StaffFilterBar';

type Tab = Member['status'] | 'toReview';

function StaffCard({
  member,
  ...selection
}: SelectionProps & { member: Output<typeof memberRoutes.list>['items'][number] }) {
  const t = useText();
  const licenceStatus = useLicenceStatus(member);
  const needsRenewal =
    member.status === 'active' && ['expiring', 'expired'].includes(licenceStatus);
  return (
    <ListCard
      title={member.name}
      details={[
        member.employeeNo,
        member.phone ?? member.email,
        !member.hasAccount && t('archive.notSignedIn'),
      ]}
      accessory={<Pill label={t(`people.role.${member.role}`)} />}
      {...selection}
    >
      {needsRenewal && (
        <Row>
          <LicencePill status={licenceStatus} />
        </Row>
      )}
    </ListCard>
  );
}

function ArchiveButtons({ filters }: { filters: Input<typeof staffRoutes.exportCsv> }) {
  const t = useText();
  return (
    <Row>
      <Button grow icon="add" label={t('people.add')} onPress={() => router.push('/people/new')} />
      <IconButton
        icon="upload-file"
        label={t('staffImport.title')}
        onPress={() => router.push('/people/import')}
      />
      <IconButton
        icon="download"
        label={t('common.exportCsv')}
        onPress={() => saveDownload(staffRoutes.exportCsv, filters, t('people.title'))}
      />
    </Row>
  );
}

export function PeopleScreen() {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const inviteDialog = useDialog();
  const [tab, setTab] = useState<Tab>('active');
  const [search, setSearch] = useState('');
  const filters = {
    ...useStaffFilters(),
    search,
    ...(tab === 'toReview' ? { hasPendingSubmission: true } : { status: tab }),
  };
  const tabs: Option<Tab>[] = memberStatuses.map((value) => ({
    value,
    label: t(`people.status.${value}`),
  }));
  if (isAdmin) tabs.push({ value: 'toReview', label: t('archive.toReview') });
  return (
    <>
      <ListDetailScreen
        title={t('people.title')}
        basePath="/people"
        actions={
          <HeaderButton
            icon="bar-chart"
            label={t('common.statistics')}
            onPress={() => router.push('/people/statistics')}
          />
        }
        tabs={<TopTabs label={t('common.state')} value={tab} onChange={setTab} options={tabs} />}
        query={usePages(memberRoutes.list, filters)}
        header={
          <>
            <StaffFilterBar onSearch={setSearch} />
            {isAdmin && <ArchiveButtons filters={filters} />}
            {isAdmin && tab === 'active' && !search && <InvitesCard />}
          </>
        }
        empty={{ icon: 'groups', title: t('people.empty') }}
        renderItem={(member, selection) => <StaffCard member={member} {...selection} />}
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
