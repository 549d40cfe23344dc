import { createAudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import { applyAudioMode, PLAYER_OPTIONS } from './audioMode';

const VIBRATION_PATTERN_MS = [600, 600];

/** Loops the alarm sound, also in silent mode. Returns a function that stops it. */
export function startSiren(): () => void {
  const player = createAudioPlayer(require('@/assets/sounds/alarm.wav'), PLAYER_OPTIONS);
  let isStopped = false;
  player.loop = true;
  // Android reads the interruption mode when playback starts.
  void applyAudioMode().finally(() => {
    if (!isStopped) player.play();
  });
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  return () => {
    isStopped = true;
    Vibration.cancel();
    player.pause();
    player.remove();
  };
}
