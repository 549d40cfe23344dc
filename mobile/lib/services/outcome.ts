import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Toast from 'react-native-toast-message';
import { PLAYER_OPTIONS } from './audioMode';

const cues = {
  success: {
    sound: require('@/assets/sounds/success.wav'),
    buzz: NotificationFeedbackType.Success,
  },
  error: { sound: require('@/assets/sounds/failure.wav'), buzz: NotificationFeedbackType.Error },
};
const players: Partial<Record<keyof typeof cues, AudioPlayer>> = {};

/** A toast with its own sound and buzz, so that it is understood in the dark. */
function announce(type: keyof typeof cues, text: string): void {
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 6000 : 2500 });
  const player = (players[type] ??= createAudioPlayer(cues[type].sound, PLAYER_OPTIONS));
  // A device with no speaker or motor still has the toast.
  void Promise.allSettled([
    player.seekTo(0).then(() => player.play()),
    notificationAsync(cues[type].buzz),
  ]);
}

export const announceSuccess = (text: string): void => announce('success', text);

export const announceFailure = (problem: unknown): void =>
  announce('error', problem instanceof Error ? problem.message : String(problem));

export const announceNews = (text: string, onPress: () => void): void =>
  Toast.show({ type: 'info', text1: text, onPress, visibilityTime: 5000 });
