import { SECOND } from '@watchround/core/time';
import { setIsAudioActiveAsync } from 'expo-audio';
import InCallManager from 'react-native-incall-manager';
import { create } from 'zustand';

const REACTIVATION_DELAY_MS = 2 * SECOND;

// A call can be answered during a meeting.
let activeCallCount = 0;

export const canSwitchSpeaker: boolean = true;

export const useIsSpeakerOn = create<boolean>(() => false);

export const isCallAudioActive = (): boolean => activeCallCount > 0;

function stopCallAudio(): void {
  activeCallCount--;
  if (activeCallCount > 0) return;
  InCallManager.stop();
  // It and WebRTC deactivate the iOS audio session asynchronously, and the volume-key SOS needs it.
  setTimeout(() => setIsAudioActiveAsync(true), REACTIVATION_DELAY_MS);
}

/**
 * Keeps the screen on, and routes sound to a headset or else to the speaker (`hasVideo`) or the
 * earpiece. Returns a function that restores both.
 */
export function startCallAudio(hasVideo: boolean): () => void {
  if (activeCallCount === 0) {
    InCallManager.start({ media: hasVideo ? 'video' : 'audio' });
    useIsSpeakerOn.setState(hasVideo);
  }
  activeCallCount++;
  return stopCallAudio;
}

export function setSpeakerphone(isOn: boolean): void {
  InCallManager.setForceSpeakerphoneOn(isOn);
  useIsSpeakerOn.setState(isOn);
}
