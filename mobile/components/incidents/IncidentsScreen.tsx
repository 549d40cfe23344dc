import { incidentRoutes, incidentStates, type Incident } from '@watchround/core/routes/incidents';
import { router } from 'expo-router';
import { useState } from 'react';
import { PendingItems } from '@/components/sync/OutboxItemCard';
import { Button } from '@/components/ui/Button';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { TopTabs } from '@/components/ui/TopTabs';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { IncidentCard } from './IncidentCard';
import { IncidentScreen } from './IncidentScreen';

export function IncidentsScreen() {
  const t = useText();
  const [state, setState] = useState<Incident['state']>();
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
          value={state}
          onChange={setState}
        />
      }
      query={usePages(incidentRoutes.list, { state })}
      header={<PendingItems labels={['incidents.queued']} />}
      empty={{ icon: 'verified-user', title: t('incidents.empty'), hint: t('incidents.emptyHint') }}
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
