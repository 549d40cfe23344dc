import { admins } from '@watchround/core/roles';
import {
  contractRoutes,
  contractViews,
  type ContractView,
} from '@watchround/core/routes/contracts';
import { memberRoutes } from '@watchround/core/routes/members';
import type { TextKey } from '@watchround/core/translate';
import { router } from 'expo-router';
import { useState } from 'react';
import { MemberPickerDialog } from '@/components/forms/MemberField';
import { Button } from '@/components/ui/Button';
import { HeaderButton, IconButton } from '@/components/ui/IconButton';
import { PickerButton } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { SearchInput } from '@/components/ui/SearchInput';
import { TopTabs } from '@/components/ui/TopTabs';
import { useDialog } from '@/lib/hooks/useDialog';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { ContractCard } from './ContractCard';
import { ContractScreen } from './ContractScreen';

function getViewText(view: ContractView): TextKey {
  if (view === 'all') return 'common.all';
  return view === 'ending' ? 'contracts.ending' : `contracts.state.${view}`;
}

function SignerFilter({
  memberId,
  onChange,
}: {
  memberId: string | undefined;
  onChange(memberId: string | undefined): void;
}) {
  const t = useText();
  const dialog = useDialog();
  const signer = useRead(memberRoutes.colleague, memberId ? { memberId } : null).data;
  return (
    <Row>
      <Column grow>
        <PickerButton
          icon="person-search"
          label={t('contracts.signer')}
          value={signer?.name}
          placeholder={t('contracts.allSigners')}
          onPress={dialog.open}
        />
      </Column>
      {!!memberId && (
        <IconButton
          icon="close"
          label={t('contracts.allSigners')}
          onPress={() => onChange(undefined)}
        />
      )}
      {dialog.isOpen && (
        <MemberPickerDialog
          title={t('contracts.signer')}
          onSelect={({ id }) => onChange(id)}
          onClose={dialog.close}
        />
      )}
    </Row>
  );
}

/** `memberId` is the initial signer filter. */
export function ContractsScreen(props: { memberId?: string }) {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const [view, setView] = useState<ContractView>('all');
  const [search, setSearch] = useState('');
  const [memberId, setMemberId] = useState(props.memberId);
  return (
    <ListDetailScreen
      title={t('contracts.title')}
      basePath="/contracts"
      actions={
        <HeaderButton
          icon="plagiarism"
          label={t('contracts.check')}
          onPress={() => router.push('/contracts/check')}
        />
      }
      tabs={
        isAdmin && (
          <TopTabs
            label={t('common.state')}
            value={view}
            onChange={setView}
            options={contractViews.map((value) => ({ value, label: t(getViewText(value)) }))}
          />
        )
      }
      header={
        isAdmin && (
          <Column gap="small">
            <SearchInput label={t('contracts.titleSearch')} onSearch={setSearch} />
            <SignerFilter memberId={memberId} onChange={setMemberId} />
            <Button
              kind="plain"
              icon="person-off"
              label={t('contracts.uncovered')}
              onPress={() => router.push('/contracts/uncovered')}
            />
          </Column>
        )
      }
      query={usePages(contractRoutes.list, { view, search, memberId })}
      empty={{
        icon: 'draw',
        title: t('contracts.empty'),
        hint: t(isAdmin ? 'contracts.emptyHintAdmin' : 'contracts.emptyHint'),
      }}
      renderItem={(contract, selection) => <ContractCard contract={contract} {...selection} />}
      renderDetail={(id) => <ContractScreen contractId={id} />}
      footer={
        isAdmin && (
          <Button
            kind="main"
            icon="note-add"
            label={t('contracts.new')}
            onPress={() => router.push('/contracts/new')}
          />
        )
      }
    />
  );
}
