import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { alarmRoutes } from '@watchround/core/routes/alarms';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { emergencyResponseRoutes } from '@watchround/core/routes/emergencyResponse';
import { SECOND, toInstant } from '@watchround/core/time';
import { createAudioPlayer } from 'expo-audio';
import { useVideoPlayer } from 'expo-video';
import { VolumeManager } from 'react-native-volume-manager';
import { VideoTile } from '@/components/media/VideoTile';
import { raiseSos } from '@/lib/services/sos';
import { useAudioActivity } from '@/lib/stores/audioActivity';
import { createExampleOutput } from '../../support/app/memoryServer';
import { advanceTime, emitFix, renderApp } from '../../support/app/renderApp';

async function pressVolumeKey(count, intervalMs) {
  const [onVolumeChange] = VolumeManager.addVolumeListener.mock.lastCall;
  for (let index = 0; index < count; index++) {
    await advanceTime(intervalMs);
    act(() => onVolumeChange({ volume: 0.5 }));
  }
}

test('five quick volume presses raise an SOS after 3 s, without a position', async () => {
  const { server } = await renderApp('/sync');
  await pressVolumeKey(5, 300);
  await advanceTime(3 * SECOND - 1);
  expect(server.listInputs(alarmRoutes.raiseSos)).toEqual([]);
  await advanceTime(2);
  expect(server.listInputs(alarmRoutes.raiseSos)).toMatchObject([{ position: null }]);
});

test('an SOS off duty carries a fix that arrives during the countdown', async () => {
  const offDuty = { ...createExampleOutput(attendanceRoutes.mine), records: [] };
  const { server } = await renderApp('/sync', { outputs: [[attendanceRoutes.mine, offDuty]] });
  await pressVolumeKey(5, 300);
  await advanceTime(SECOND);
  emitFix({ lat: 60.17, lng: 24.94 });
  await advanceTime(3 * SECOND);
  expect(server.listInputs(alarmRoutes.raiseSos)).toMatchObject([{ position: { lat: 60.17 } }]);
});

test("an SOS is sent although the device's storage is full", async () => {
  const { server } = await renderApp('/sync');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await act(raiseSos);
  expect(server.listInputs(alarmRoutes.raiseSos)).toHaveLength(1);
});

test('an undelivered SOS silences a due check call', async () => {
  const status = {
    ...createExampleOutput(alarmRoutes.getOwnStatus),
    alarm: null,
    checkCallDueAt: toInstant(0),
  };
  const { server } = await renderApp('/sync', {
    outputs: [
      [alarmRoutes.getOwnStatus, status],
      [emergencyResponseRoutes.listAssignments, []],
    ],
  });
  const siren = createAudioPlayer.mock.results.at(-1).value;
  siren.pause.mockClear();
  server.isReachable = false;
  await act(raiseSos);
  expect(siren.pause).toHaveBeenCalledTimes(1);
});

test('the countdown can be cancelled', async () => {
  const { server } = await renderApp('/sync');
  await pressVolumeKey(5, 300);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await advanceTime(5 * SECOND);
  expect(server.listInputs(alarmRoutes.raiseSos)).toEqual([]);
});

test.each([
  ['a held key', 15, 50],
  ['slow presses', 5, SECOND],
])('%s raises no SOS', async (_, count, intervalMs) => {
  const { server } = await renderApp('/sync');
  await pressVolumeKey(count, intervalMs);
  await advanceTime(5 * SECOND);
  expect(server.listInputs(alarmRoutes.raiseSos)).toEqual([]);
});

test('presses during a call or playback raise no SOS', async () => {
  const { server } = await renderApp('/sync');
  renderHook(() => useAudioActivity(true));
  await pressVolumeKey(5, 300);
  await advanceTime(5 * SECOND);
  expect(server.listInputs(alarmRoutes.raiseSos)).toEqual([]);
});

test('turning up a playing video raises no SOS', async () => {
  const { server } = await renderApp('/sync');
  render(<VideoTile uri="https://watchround.invalid/video" />);
  const [, onPlayingChange] = useVideoPlayer.mock.results[0].value.addListener.mock.lastCall;
  act(() => onPlayingChange({ isPlaying: true }));
  await pressVolumeKey(5, 300);
  await advanceTime(5 * SECOND);
  expect(server.listInputs(alarmRoutes.raiseSos)).toEqual([]);
});

test('a delivered SOS offers the phone while it is unacknowledged', async () => {
  const status = createExampleOutput(alarmRoutes.getOwnStatus);
  const alarm = { ...status.alarm, state: 'ringing', acknowledgerName: null };
  await renderApp('/sync', { outputs: [[alarmRoutes.getOwnStatus, { ...status, alarm }]] });
  expect(screen.getByRole('button', { name: /^Phone / })).toBeOnTheScreen();
});
