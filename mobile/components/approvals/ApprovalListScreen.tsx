import { admins, overseers } from '@watchround/core/roles';
import {
  approvalRoutes,
  approvalViews,
  type ApprovalFilter,
} from '@watchround/core/routes/approvals';
import { approvalKinds, approvalStates } from '@watchround/core/rules/approvals';
import { router } from 'expo-router';
import { useState } from 'react';
import { FieldRow } from '@/components/office/FieldRow';
import { Button } from '@/components/ui/Button';
import { DayRangeInput } from '@/components/ui/DayRangeInput';
import { ExportCsvButton } from '@/components/ui/ExportCsvButton';
import { FilterBar } from '@/components/ui/FilterBar';
import { HeaderButton } from '@/components/ui/IconButton';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { Select } from '@/components/ui/Select';
import { TopTabs } from '@/components/ui/TopTabs';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import { ApprovalScreen } from './ApprovalScreen';
import { ApprovalSummaryCard } from './ApprovalSummaryCard';

type Filter = Omit<ApprovalFilter, 'view' | 'search'>;

function FilterFields({ filter, onChange }: { filter: Filter; onChange(filter: Filter): void }) {
  const t = useText();
  return (
    <>
      <FieldRow>
        <Select
          label={t('approvals.kind')}
          placeholder={t('approvals.allKinds')}
          options={approvalKinds.map((value) => ({ value, label: t(`approvals.kind.${value}`) }))}
          value={filter.kind}
          onChange={(kind) => onChange({ ...filter, kind })}
        />
        <Select
          label={t('common.state')}
          placeholder={t('approvals.allStates')}
          options={approvalStates.map((value) => ({
            value,
            label: t(`approvals.state.${value}`),
          }))}
          value={filter.state}
          onChange={(state) => onChange({ ...filter, state })}
        />
      </FieldRow>
      <DayRangeInput
        range={filter}
        labels={{ from: t('approvals.submitted.from'), to: t('approvals.submitted.to') }}
        onChange={(bound, day) => onChange({ ...filter, [bound]: day })}
      />
    </>
  );
}

export function ApprovalListScreen() {
  const t = useText();
  const isOverseer = useHasRole(overseers);
  const [view, setView] = useState<ApprovalFilter['view']>(isOverseer ? 'toDecide' : 'mine');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter | null>(null);
  const input = { view, search, ...filter };
  const views = approvalViews.filter((value) => isOverseer || value !== 'all');
  return (
    <ListDetailScreen
      title={t('approvals.title')}
      basePath="/requests"
      actions={
        <>
          <ExportCsvButton
            onPress={() => saveDownload(approvalRoutes.exportCsv, input, t('approvals.title'))}
          />
          {useHasRole(admins) && (
            <HeaderButton
              icon="settings"
              label={t('approvals.settings')}
              onPress={() => router.push('/requests/settings')}
            />
          )}
        </>
      }
      tabs={
        <TopTabs
          label={t('approvals.title')}
          options={views.map((value) => ({ value, label: t(`approvals.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
      header={
        <>
          <FilterBar
            isOpen={filter !== null}
            onToggle={() => setFilter(filter ? null : {})}
            onSearch={setSearch}
          />
          {filter && <FilterFields filter={filter} onChange={setFilter} />}
        </>
      }
      query={usePages(approvalRoutes.list, input)}
      empty={{ icon: 'approval', title: t('approvals.empty'), hint: t('approvals.emptyHint') }}
      renderItem={(approval, selection) => (
        <ApprovalSummaryCard approval={approval} {...selection} />
      )}
      renderDetail={(id) => <ApprovalScreen approvalId={id} />}
      footer={
        <Button
          kind="main"
          icon="add"
          label={t('approvals.new')}
          onPress={() => router.push('/requests/new')}
        />
      }
    />
  );
}
