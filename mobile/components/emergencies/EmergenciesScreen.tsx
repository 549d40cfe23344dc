import { getTrailingPeriod } from '@watchround/core/calendar';
import { overseers } from '@watchround/core/roles';
import { emergencyRoutes, type EmergencySummary } from '@watchround/core/routes/emergencies';
import { router } from 'expo-router';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { HeaderButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useAssignments } from '@/lib/hooks/useAssignments';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useToday } from '@/lib/hooks/useNow';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { EmergencyCard } from './EmergencyCard';

const renderEmergency = (emergency: EmergencySummary) => (
  <EmergencyCard
    emergency={emergency}
    onPress={() => router.push(`/emergencies/${emergency.id}`)}
  />
);

function StatisticsCard() {
  const t = useText();
  const formats = useFormats();
  const today = useToday();
  const statistics = useRead(emergencyRoutes.getStatistics, getTrailingPeriod(today, 365)).data;
  if (!statistics) return null;
  const formatDuration = (durationMs: number | null) =>
    durationMs === null ? null : formats.duration(durationMs);
  return (
    <Card title={t('emergencies.statistics.title')}>
      <DetailRow label={t('emergencies.title')} value={statistics.count} />
      <DetailRow
        label={t('emergencies.statistics.arrival')}
        value={formatDuration(statistics.medianArrivalMs)}
      />
      <DetailRow
        label={t('emergencies.statistics.duration')}
        value={formatDuration(statistics.medianDurationMs)}
      />
    </Card>
  );
}

function CompanyEmergencyList({ resolved }: { resolved: boolean }) {
  const t = useText();
  return (
    <List
      query={usePages(emergencyRoutes.list, { resolved })}
      header={resolved && <StatisticsCard />}
      empty={{ icon: 'emergency', title: t('emergencies.empty'), hint: t('emergencies.emptyHint') }}
      renderItem={renderEmergency}
    />
  );
}

function AssignmentList() {
  const t = useText();
  return (
    <List
      query={useAssignments()}
      empty={{
        icon: 'verified-user',
        title: t('emergencies.notCalled'),
        hint: t('emergencies.notCalledHint'),
      }}
      renderItem={renderEmergency}
    />
  );
}

export function EmergenciesScreen() {
  const t = useText();
  const isOverseer = useHasRole(overseers);
  const [resolved, setResolved] = useState(false);
  return (
    <Screen
      title={t('emergencies.title')}
      layout="fill"
      actions={
        <HeaderButton
          icon="menu-book"
          label={t('plans.title')}
          onPress={() => router.push('/plans')}
        />
      }
      tabs={
        isOverseer && (
          <TopTabs
            label={t('common.state')}
            value={resolved}
            onChange={setResolved}
            options={[
              { value: false, label: t('emergencies.active') },
              { value: true, label: t('emergencies.resolved') },
            ]}
          />
        )
      }
    >
      {isOverseer ? <CompanyEmergencyList resolved={resolved} /> : <AssignmentList />}
    </Screen>
  );
}
