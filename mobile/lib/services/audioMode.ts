import { setAudioModeAsync } from 'expo-audio';
import { isCallAudioActive } from './rooms/callAudio';

/**
 * For every player. By default, one that stops deactivates the iOS audio session, which a call,
 * a recording and the volume-key SOS all need.
 */
export const PLAYER_OPTIONS = { keepAudioSessionActive: true };

let allowsRecording = false;

/**
 * Call before playing a sound that must be heard in silent mode and with the screen locked.
 * `setAudioModeAsync` resets each omitted field and a call's routing, so this is its only caller.
 */
export async function applyAudioMode(): Promise<void> {
  if (isCallAudioActive()) return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Otherwise Android pauses the siren for good once a video or music takes the audio focus.
    interruptionMode: 'mixWithOthers',
    allowsRecording,
  });
}

export function setRecordingAllowed(isAllowed: boolean): Promise<void> {
  allowsRecording = isAllowed;
  return applyAudioMode();
}
