import { dispatchRoutes, type GuardOnDuty } from '@watchround/core/routes/dispatch';
import { SECOND } from '@watchround/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { MemberPickerDialog } from '@/components/forms/MemberField';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { HeaderButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { TopTabs } from '@/components/ui/TopTabs';
import { themed, widths } from '@/constants/theme';
import { useDialog } from '@/lib/hooks/useDialog';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useLiveGuards } from '@/lib/hooks/useLiveGuards';
import { useNow } from '@/lib/hooks/useNow';
import { useRead, type ReadResult } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { filterByName } from '@/lib/utils/filterByName';
import { DispatchMap } from './DispatchMap';
import { GuardCard } from './GuardCard';
import { GuardPanel } from './GuardPanel';
import { TrackDialog, type TrackedMember } from './TrackDialog';

const SEARCH_THRESHOLD = 10;

const setSelectedGuardId = (selected: string | undefined) => router.setParams({ selected });

function GuardList({ query, now }: { query: ReadResult<GuardOnDuty[]>; now: string }) {
  const t = useText();
  const [search, setSearch] = useState('');
  const isSearchable = search !== '' || (query.data?.length ?? 0) > SEARCH_THRESHOLD;
  return (
    <List
      query={filterByName(query, search)}
      header={isSearchable && <SearchInput label={t('people.search')} onSearch={setSearch} />}
      empty={
        search
          ? { icon: 'person-search', title: t('people.empty') }
          : { icon: 'person-off', title: t('dispatch.nobody'), hint: t('dispatch.nobodyHint') }
      }
      renderItem={(guard) => (
        <GuardCard guard={guard} now={now} onPress={() => setSelectedGuardId(guard.id)} />
      )}
    />
  );
}

export function DispatchScreen() {
  const t = useText();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const now = useNow(5 * SECOND);
  const guards = useLiveGuards();
  const incidents = useRead(dispatchRoutes.incidents, {});
  const [tab, setTab] = useState('guards');
  const { selected: selectedGuardId } = useLocalSearchParams<{ selected?: string }>();
  const [trackedMember, setTrackedMember] = useState<TrackedMember>();
  const memberPicker = useDialog();
  const selectedGuard = guards.data?.find(({ id }) => id === selectedGuardId);
  const tabOptions = [
    { value: 'guards', label: t('dispatch.guardsTab', { count: guards.data?.length ?? 0 }) },
    {
      value: 'incidents',
      label: t('dispatch.incidentsTab', { count: incidents.data?.length ?? 0 }),
    },
  ];

  function selectTab(value: string): void {
    setSelectedGuardId(undefined);
    setTab(value);
  }

  return (
    <Screen
      title={t('dispatch.title')}
      layout="fill"
      actions={
        <HeaderButton icon="timeline" label={t('dispatch.anyTrack')} onPress={memberPicker.open} />
      }
    >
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
              onChange={selectTab}
            />
          </View>
          {selectedGuard ? (
            <GuardPanel
              guard={selectedGuard}
              now={now}
              onShowTrack={() => setTrackedMember(selectedGuard)}
              onClose={() => setSelectedGuardId(undefined)}
            />
          ) : tab === 'guards' ? (
            <GuardList query={guards} now={now} />
          ) : (
            <List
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
      {memberPicker.isOpen && (
        <MemberPickerDialog
          title={t('dispatch.anyTrack')}
          onSelect={setTrackedMember}
          onClose={memberPicker.close}
        />
      )}
      {trackedMember && (
        <TrackDialog member={trackedMember} onClose={() => setTrackedMember(undefined)} />
      )}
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
