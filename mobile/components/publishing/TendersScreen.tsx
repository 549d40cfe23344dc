import { editors } from '@watchround/core/routes/publications';
import { tenderKinds, tenderRoutes, type TenderKind } from '@watchround/core/routes/tenders';
import { router } from 'expo-router';
import { useState } from 'react';
import { FieldRow } from '@/components/office/FieldRow';
import { Button } from '@/components/ui/Button';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { SearchInput } from '@/components/ui/SearchInput';
import { Select } from '@/components/ui/Select';
import { TopTabs } from '@/components/ui/TopTabs';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { PublicationCard } from './PublicationCard';
import { SubscriptionButton } from './SubscriptionButton';
import { TenderScreen } from './TenderScreen';

export function TendersScreen() {
  const t = useText();
  const isEditor = useHasRole(editors);
  const [isUnpublished, setIsUnpublished] = useState(false);
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<TenderKind>();
  const [region, setRegion] = useState<string>();
  const regions = useRead(tenderRoutes.listRegions, {}).data ?? [];
  return (
    <ListDetailScreen
      title={t('tenders.title')}
      basePath="/tenders"
      tabs={
        isEditor && (
          <TopTabs
            label={t('common.state')}
            value={isUnpublished}
            onChange={setIsUnpublished}
            options={[
              { value: false, label: t('publications.state.published') },
              { value: true, label: t('publications.drafts') },
            ]}
          />
        )
      }
      query={usePages(tenderRoutes.list, { search, kind, region, isUnpublished })}
      header={
        <>
          <SearchInput label={t('tenders.search')} onSearch={setSearch} />
          <FieldRow>
            <Select
              label={t('tenders.regionQuestion')}
              placeholder={t('tenders.allRegions')}
              options={regions.map((value) => ({ value, label: value }))}
              value={region}
              onChange={setRegion}
            />
            <Select<TenderKind>
              label={t('tenders.kindQuestion')}
              placeholder={t('tenders.allKinds')}
              options={tenderKinds.map((value) => ({ value, label: t(`tenders.kind.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
          </FieldRow>
          <SubscriptionButton />
        </>
      }
      empty={{
        icon: 'gavel',
        title: t(isUnpublished ? 'publications.noDrafts' : 'tenders.empty'),
        hint: t(isUnpublished ? 'publications.noDraftsHint' : 'tenders.emptyHint'),
      }}
      renderItem={(tender, selection) => (
        <PublicationCard
          publication={tender}
          labels={[t(`tenders.kind.${tender.kind}`), tender.region]}
          {...selection}
        />
      )}
      renderDetail={(id) => <TenderScreen tenderId={id} />}
      footer={
        isEditor && (
          <Button
            kind="main"
            icon="edit"
            label={t('tenders.new')}
            onPress={() => router.push('/tenders/new')}
          />
        )
      }
    />
  );
}
