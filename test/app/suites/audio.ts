import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import InCallManager from 'react-native-incall-manager';
import { setRecordingAllowed } from '@/lib/services/audioMode';
import { announceSuccess } from '@/lib/services/outcome';
import { startCallAudio } from '@/lib/services/rooms/callAudio';
import { startSiren } from '@/lib/services/siren';
import { flushUpdates } from '../../support/app/renderApp';

function playSiren() {
  const stopSiren = startSiren();
  stopSiren();
}

test('the siren plays in silent mode and in the background', () => {
  playSiren();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
});

test('the siren starts in a mode that other audio cannot interrupt', async () => {
  const stopSiren = startSiren();
  await flushUpdates();
  stopSiren();
  const [{ value: player }] = createAudioPlayer.mock.results;
  expect(setAudioModeAsync.mock.lastCall[0].interruptionMode).toBe('mixWithOthers');
  expect(player.play.mock.invocationCallOrder[0]).toBeGreaterThan(
    setAudioModeAsync.mock.invocationCallOrder[0],
  );
});

test('the siren does not stop a recording', async () => {
  await setRecordingAllowed(true);
  playSiren();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: true }),
  );
  await setRecordingAllowed(false);
});

test("the siren leaves a call's audio mode unchanged", () => {
  const stopCallAudio = startCallAudio(false);
  playSiren();
  stopCallAudio();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test("a toast's sound keeps the audio session active", () => {
  announceSuccess('Saved');
  expect(createAudioPlayer.mock.lastCall[1]).toEqual({ keepAudioSessionActive: true });
});

test('call audio stops only when the last of two overlapping calls ends', () => {
  const stopMeetingAudio = startCallAudio(true);
  const stopCallAudio = startCallAudio(false);
  stopCallAudio();
  expect(InCallManager.stop).not.toHaveBeenCalled();
  stopMeetingAudio();
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

test('the audio session is reactivated after a call', () => {
  const stopCallAudio = startCallAudio(false);
  stopCallAudio();
  jest.runOnlyPendingTimers();
  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(true);
});
