import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { alarmRoutes } from '@watchround/core/routes/alarms';
import { SECOND } from '@watchround/core/time';
import { useVideoPlayer } from 'expo-video';
import { VolumeManager } from 'react-native-volume-manager';
import { VideoTile } from '@/components/media/VideoTile';
import { useAudioActivity } from '@/lib/stores/audioActivity';
import { advanceTime, renderApp } from '../../support/app/renderApp';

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
