import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { SECOND } from '@watchround/core/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { CallButtons } from '@/components/calls/CallButtons';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { List } from '@/components/ui/List';
import { ActionBar, Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { themed, widths } from '@/constants/theme';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useLiveGuards } from '@/lib/hooks/useLiveGuards';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { DispatchMap } from './DispatchMap';
import { GuardCard } from './GuardCard';

export function DispatchScreen() {
  const t = useText();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const now = useNow(5 * SECOND);
  const guards = useLiveGuards();
  const incidents = useRead(dispatchRoutes.incidents, {});
  const [tab, setTab] = useState('guards');
  const [selectedGuardId, setSelectedGuardId] = useState<string>();
  const selectedGuard = guards.data?.find(({ id }) => id === selectedGuardId);
  const tabOptions = [
    { value: 'guards', label: t('dispatch.guardsTab', { count: guards.data?.length ?? 0 }) },
    {
      value: 'incidents',
      label: t('dispatch.incidentsTab', { count: incidents.data?.length ?? 0 }),
    },
  ];

  return (
    <Screen title={t('dispatch.title')} layout="fill">
      <View style={[styles.fill, isDesktop && styles.columns]}>
        <DispatchMap
          guards={guards.data}
          incidents={incidents.data}
          now={now}
          selectedGuardId={selectedGuardId}
          onSelectGuard={setSelectedGuardId}
        />
        <View style={isDesktop ? styles.sidePanel : styles.bottomPanel}>
          <View style={styles.tabs}>
            <TopTabs
              label={t('dispatch.title')}
              options={tabOptions}
              value={tab}
              onChange={setTab}
            />
          </View>
          {selectedGuard && (
            <ActionBar>
              <GuardCard
                guard={selectedGuard}
                now={now}
                isSelected
                onPress={() => router.push(`/people/${selectedGuard.id}`)}
              />
              <CallButtons memberId={selectedGuard.id} />
            </ActionBar>
          )}
          {tab === 'guards' ? (
            <List
              key="guards"
              query={guards}
              empty={{
                icon: 'person-off',
                title: t('dispatch.nobody'),
                hint: t('dispatch.nobodyHint'),
              }}
              renderItem={(guard) => (
                <GuardCard guard={guard} now={now} onPress={() => setSelectedGuardId(guard.id)} />
              )}
            />
          ) : (
            <List
              key="incidents"
              query={incidents}
              empty={{ icon: 'verified-user', title: t('incidents.empty') }}
              renderItem={(incident) => (
                <IncidentCard
                  incident={incident}
                  onPress={() => router.push(`/incidents/${incident.id}`)}
                />
              )}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = themed((colours) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  sidePanel: { width: widths.list, borderLeftWidth: 1, borderLeftColor: colours.border },
  bottomPanel: { height: '45%' },
  tabs: { backgroundColor: colours.band },
}));
