import type { Position } from '@watchround/core/fields';
import { SECOND } from '@watchround/core/time';
import { create } from 'zustand';
import { services, type Fix } from '@/lib/appServices';

const FRESH_MS = 15 * SECOND;

export const useLatestFix = create<Fix | null>(() => null);

let holders = 0;
let stopWatch = () => {};

export const isFresh = (fix: Fix | null): fix is Fix =>
  fix !== null && Date.now() - fix.takenAt < FRESH_MS;

/** Keeps the app's one watch running until the returned function is called. */
export function holdPosition(): () => void {
  // A watch that has gone quiet may have been stopped by the system.
  if (holders++ === 0 || !isFresh(useLatestFix.getState())) {
    stopWatch();
    stopWatch = services.position.watch((fix) => useLatestFix.setState(fix, true));
  }
  return () => {
    if (--holders > 0) return;
    stopWatch();
    stopWatch = () => {};
    useLatestFix.setState(null, true);
  };
}

export const toPosition = ({ lat, lng, accuracyM, mocked }: Fix): Position => ({
  lat,
  lng,
  accuracyM,
  mocked,
});

function freshFix(waitMs: number): Promise<Fix | null> {
  const latest = useLatestFix.getState();
  if (isFresh(latest)) return Promise.resolve(latest);
  return new Promise((resolve) => {
    const timer = setTimeout(() => finish(null), waitMs);
    const unsubscribe = useLatestFix.subscribe((fix) => isFresh(fix) && finish(fix));
    function finish(fix: Fix | null) {
      clearTimeout(timer);
      unsubscribe();
      resolve(fix);
    }
  });
}

/** Where the device is now, or null if that is not known in time. It never asks for permission. */
export async function currentPosition(waitMs: number): Promise<Position | null> {
  if ((await services.position.permission.check()) !== 'granted') return null;
  const release = holdPosition();
  const fix = await freshFix(waitMs).finally(release);
  return fix && toPosition(fix);
}
