import type { GuardOnDuty } from '@watchround/core/routes/dispatch';
import type { Incident } from '@watchround/core/routes/incidents';
import { postRoutes } from '@watchround/core/routes/posts';
import { getCategoryLabel, isAlarmCategory } from '@watchround/core/rules/incident';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { MapView } from '@/components/map/MapView';
import { listShapeLocations, type MapMarker } from '@/components/map/shapes';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { createGuardMarkers } from './guardMarkers';

interface Props {
  guards: GuardOnDuty[] | undefined;
  incidents: Incident[] | undefined;
  now: string;
  /** Fills its parent if absent. */
  height?: number;
  selectedGuardId?: string;
  onSelectGuard(id: string | undefined): void;
}

export function DispatchMap({
  guards,
  incidents,
  now,
  height,
  selectedGuardId,
  onSelectGuard,
}: Props) {
  const t = useText();
  const fences = useRead(postRoutes.list, {}).data;
  const markers = useMemo(() => {
    const guardMarkers = createGuardMarkers(guards ?? [], now).map((marker) => ({
      ...marker,
      isSelected: marker.id === selectedGuardId,
      onPress: () => onSelectGuard(marker.id),
    }));
    const incidentMarkers = (incidents ?? []).flatMap(
      ({ id, place, category, severity, reporterName }): MapMarker[] =>
        place
          ? [
              {
                id,
                location: place,
                kind: 'alert',
                symbol: '!',
                isAlarm: isAlarmCategory(category) || severity === 'critical',
                label: [getCategoryLabel(t, category), isAlarmCategory(category) && reporterName]
                  .filter(Boolean)
                  .join(' · '),
                onPress: () => router.push(`/incidents/${id}`),
              },
            ]
          : [],
    );
    return [...guardMarkers, ...incidentMarkers];
  }, [guards, incidents, now, selectedGuardId, onSelectGuard, t]);

  const selectedFix = guards?.find(({ id }) => id === selectedGuardId)?.fix;
  // Moving guards are left out of the fit, or the map would shift with every fix.
  const fixedLocations = listShapeLocations({
    fences,
    markers: markers.filter(({ kind }) => kind === 'alert'),
  });
  const overviewLocations = fixedLocations.length > 0 ? fixedLocations : undefined;
  return (
    <MapView
      height={height}
      fences={fences}
      markers={markers}
      fitKey={selectedGuardId}
      fitLocations={selectedFix ? [selectedFix] : overviewLocations}
      onPress={() => onSelectGuard(undefined)}
    />
  );
}
