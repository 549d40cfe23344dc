import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import InCallManager from 'react-native-incall-manager';
import { setRecordingAllowed } from '@/lib/services/audioMode';
import { announceSuccess } from '@/lib/services/outcome';
import { startCallAudio } from '@/lib/services/rooms/callAudio';
import { startSiren } from '@/lib/services/siren';

jest.useFakeTimers();

function playSiren() {
  const stopSiren = startSiren();
  stopSiren();
}

beforeEach(async () => {
  await setRecordingAllowed(false);
  jest.clearAllMocks();
  jest.clearAllTimers();
});

test('the siren plays in silent mode and in the background', () => {
  playSiren();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
});

test('the siren does not stop a recording', async () => {
  await setRecordingAllowed(true);
  playSiren();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: true }),
  );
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
  jest.runAllTimers();
  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(true);
});
