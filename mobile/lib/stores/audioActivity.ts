import { useEffect } from 'react';

let activeCount = 0;

/** True during a call or playback, when the volume keys must not raise an SOS. */
export const isAudioActive = (): boolean => activeCount > 0;

/** Call from anything that plays sound at the user's request. */
export function useAudioActivity(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    activeCount++;
    return () => void activeCount--;
  }, [isActive]);
}
