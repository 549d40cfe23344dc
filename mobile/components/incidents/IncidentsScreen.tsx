import { overseers } from '@watchround/core/roles';
import {
  incidentRoutes,
  incidentStates,
  type IncidentFilter,
} from '@watchround/core/routes/incidents';
import { router } from 'expo-router';
import { useState } from 'react';
import { PendingItems } from '@/components/sync/OutboxItemCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ExportCsvButton } from '@/components/ui/ExportCsvButton';
import { HeaderButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { Caption, Text } from '@/components/ui/Text';
import { TopTabs } from '@/components/ui/TopTabs';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import { IncidentCard } from './IncidentCard';
import { IncidentFilters } from './IncidentFilters';
import { IncidentScreen } from './IncidentScreen';

function IncidentStatistics({ filter }: { filter: IncidentFilter }) {
  const t = useText();
  const formats = useFormats();
  const { data } = useRead(incidentRoutes.getStatistics, filter);
  if (!data?.count) return null;
  const means = [
    ['incidents.meanTimeToAcknowledge', data.meanAcknowledgeMs],
    ['incidents.meanTimeToClose', data.meanCloseMs],
  ] as const;
  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{t('incidents.matchCount', { count: data.count })}</Text>
        {means.map(([label, meanMs]) => (
          <Row key={label}>
            <Caption grow>{t(label)}</Caption>
            <Text variant="label">{meanMs === null ? '–' : formats.duration(meanMs)}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

export function IncidentsScreen() {
  const t = useText();
  const isOverseer = useHasRole(overseers);
  const [filter, setFilter] = useState<IncidentFilter>({ search: '' });
  const updateFilter = (changes: IncidentFilter) =>
    setFilter((current) => ({ ...current, ...changes }));
  const isFiltered = Object.values(filter).some(Boolean);
  const stateOptions = [
    { value: undefined, label: t('common.all') },
    ...incidentStates.map((value) => ({ value, label: t(`incidents.state.${value}`) })),
  ];
  return (
    <ListDetailScreen
      title={t('incidents.title')}
      basePath="/incidents"
      tabs={
        <TopTabs
          label={t('common.state')}
          options={stateOptions}
          value={filter.state}
          onChange={(state) => updateFilter({ state })}
        />
      }
      actions={
        isOverseer && (
          <>
            <HeaderButton
              icon="category"
              label={t('incidents.categories')}
              onPress={() => router.push('/incidents/categories')}
            />
            <ExportCsvButton
              onPress={() => saveDownload(incidentRoutes.exportCsv, filter, t('incidents.title'))}
            />
          </>
        )
      }
      query={usePages(incidentRoutes.list, filter)}
      header={
        <>
          <IncidentFilters filter={filter} onChange={updateFilter} />
          {isOverseer && <IncidentStatistics filter={filter} />}
          <PendingItems labels={['incidents.queued', 'media.kind.photo', 'media.kind.voice']} />
        </>
      }
      empty={
        isFiltered
          ? { icon: 'search-off', title: t('incidents.noMatch'), hint: t('incidents.noMatchHint') }
          : { icon: 'verified-user', title: t('incidents.empty'), hint: t('incidents.emptyHint') }
      }
      renderItem={(incident, selection) => <IncidentCard incident={incident} {...selection} />}
      renderDetail={(id) => <IncidentScreen incidentId={id} />}
      footer={
        <Button
          kind="main"
          icon="add-alert"
          label={t('incidents.reportIncident')}
          onPress={() => router.push('/report')}
        />
      }
    />
  );
}
