import { SECOND } from '@watchround/core/time';
import { AppState } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';
import { isAudioActive } from '@/lib/stores/audioActivity';

const PRESS_COUNT = 5;
const PRESS_WINDOW_MS = 3 * SECOND;
// A held key repeats faster than this.
const MIN_PRESS_INTERVAL_MS = 120;
const VOLUME_STEP = 0.07;

export const hasVolumeKeys: boolean = true;

/** The library reports volume changes, not presses, so a press at either limit would be lost. */
function keepVolumeOffLimits({ volume }: { volume: number }): void {
  if (volume === 0 || volume === 1) void VolumeManager.setVolume(Math.abs(volume - VOLUME_STEP));
}

/** Calls `onSequence` after five quick presses. Returns a function that stops listening. */
export function watchVolumeKeys(onSequence: () => void): () => void {
  let pressTimes: number[] = [];
  let lastEventMs = 0;
  void VolumeManager.getVolume().then(keepVolumeOffLimits);

  const subscription = VolumeManager.addVolumeListener((event) => {
    // Android reports each audio stream separately; iOS sends no type.
    if (
      isAudioActive() ||
      AppState.currentState === 'background' ||
      (event.type ?? 'music') !== 'music'
    )
      return;
    keepVolumeOffLimits(event);
    const nowMs = Date.now();
    const isRepeat = nowMs - lastEventMs < MIN_PRESS_INTERVAL_MS;
    lastEventMs = nowMs;
    if (isRepeat) return;
    pressTimes = [...pressTimes.filter((pressMs) => nowMs - pressMs < PRESS_WINDOW_MS), nowMs];
    if (pressTimes.length < PRESS_COUNT) return;
    pressTimes = [];
    onSequence();
  });
  return () => subscription.remove();
}
