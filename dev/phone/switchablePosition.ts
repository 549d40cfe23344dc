import type { Place } from '@watchround/core/fields';
import { create } from 'zustand';
import type { Fix, PositionSource } from '@/lib/appServices';
import { devicePosition } from '@/lib/services/devicePosition';

const FIX_INTERVAL_MS = 2000;

/** Null while the real position and scanner are in use. */
export const useSimulatedLocation = create<Place | null>(() => null);

const isSimulating = (): boolean => useSimulatedLocation.getState() !== null;

function watchCurrentSource(onFix: (fix: Fix) => void): () => void {
  const location = useSimulatedLocation.getState();
  if (!location) return devicePosition.watch(onFix);
  const reportFix = () =>
    onFix({
      lat: location.lat,
      lng: location.lng,
      accuracyM: 6,
      mocked: false,
      takenAt: Date.now(),
    });
  reportFix();
  const timer = setInterval(reportFix, FIX_INTERVAL_MS);
  return () => clearInterval(timer);
}

export const switchablePosition: PositionSource = {
  background: devicePosition.background,
  permission: {
    check: async () => (isSimulating() ? 'granted' : devicePosition.permission.check()),
    request: async () => (isSimulating() ? 'granted' : devicePosition.permission.request()),
  },
  watch(onFix) {
    let stopWatching = watchCurrentSource(onFix);
    const unsubscribe = useSimulatedLocation.subscribe(() => {
      stopWatching();
      stopWatching = watchCurrentSource(onFix);
    });
    return () => {
      unsubscribe();
      stopWatching();
    };
  },
};
