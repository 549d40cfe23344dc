import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

const VIBRATION_PATTERN_MS = [600, 600];

/** Loops the alarm sound, also in silent mode. Returns a function that stops it. */
export function startSiren(): () => void {
  const player = createAudioPlayer(require('@/assets/sounds/alarm.wav'));
  void setAudioModeAsync({ playsInSilentMode: true });
  player.loop = true;
  player.play();
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  return () => {
    Vibration.cancel();
    player.pause();
    player.remove();
  };
}
