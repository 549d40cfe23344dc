import { creditKinds, creditRoutes, type CreditFilter } from '@watchround/core/routes/credit';
import { router } from 'expo-router';
import { useState } from 'react';
import { FieldRow } from '@/components/office/FieldRow';
import { Button } from '@/components/ui/Button';
import { ExportCsvButton } from '@/components/ui/ExportCsvButton';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { SearchInput } from '@/components/ui/SearchInput';
import { Select } from '@/components/ui/Select';
import { TopTabs } from '@/components/ui/TopTabs';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import { CreditEventCard } from './CreditEventCard';
import { CreditEventScreen } from './CreditEventScreen';
import { ScoringRulesButton } from './ScoringRulesScreen';

export function RewardsScreen() {
  const t = useText();
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<CreditFilter['kind']>();
  const [appealed, setAppealed] = useState(false);
  const filter = { search, kind, appealed };
  return (
    <ListDetailScreen
      title={t('credit.title')}
      basePath="/rewards"
      actions={
        <>
          <ExportCsvButton
            onPress={() => saveDownload(creditRoutes.exportCsv, filter, t('credit.title'))}
          />
          <ScoringRulesButton />
        </>
      }
      tabs={
        <TopTabs
          label={t('common.state')}
          value={appealed}
          onChange={setAppealed}
          options={[
            { value: false, label: t('common.all') },
            { value: true, label: t('credit.appeals') },
          ]}
        />
      }
      header={
        <FieldRow>
          <SearchInput label={t('people.search')} onSearch={setSearch} />
          <Select
            label={t('approvals.kind')}
            placeholder={t('approvals.allKinds')}
            options={creditKinds.map((value) => ({ value, label: t(`credit.kind.${value}`) }))}
            value={kind}
            onChange={(value) => setKind(value)}
          />
        </FieldRow>
      }
      query={usePages(creditRoutes.list, filter)}
      empty={{ icon: 'military-tech', title: t('credit.empty'), hint: t('credit.emptyHint') }}
      renderItem={(event, selection) => (
        <CreditEventCard event={event} showsMember {...selection} />
      )}
      renderDetail={(id) => <CreditEventScreen creditEventId={id} />}
      footer={
        <Button
          kind="main"
          icon="add"
          label={t('credit.issue')}
          onPress={() => router.push('/rewards/new')}
        />
      }
    />
  );
}
