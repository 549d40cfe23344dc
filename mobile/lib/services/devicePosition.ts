import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Fix, PositionSource } from '@/lib/appServices';
import { expoPermission } from './permissions';

const TASK = 'watchround-duty-track';
// A fix that states no accuracy is taken as just too rough to trust.
const UNKNOWN_ACCURACY_M = 101;
const precise = { accuracy: Location.Accuracy.High, distanceInterval: 0 };

const toFix = ({ coords, mocked, timestamp }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM:
    coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : UNKNOWN_ACCURACY_M,
  mocked: mocked ?? false,
  takenAt: timestamp,
});

export const devicePosition: PositionSource = {
  permission: expoPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  watch(onFix) {
    // A watch that cannot start reports nothing, which the screens show as "no position".
    const watching = Location.watchPositionAsync({ ...precise, timeInterval: 2000 }, (location) =>
      onFix(toFix(location)),
    ).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },

  background: {
    permission: expoPermission(
      Location.getBackgroundPermissionsAsync,
      Location.requestBackgroundPermissionsAsync,
    ),
    onFixes: (handler) =>
      defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
        handler(data?.locations?.map(toFix) ?? []),
      ),
    start: (notice) =>
      Location.startLocationUpdatesAsync(TASK, {
        ...precise,
        // More often than a point is kept, so that a fix just short of 30 s does not double the gap.
        timeInterval: 5000,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
      }),
    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK))
        await Location.stopLocationUpdatesAsync(TASK);
    },
  },
};
