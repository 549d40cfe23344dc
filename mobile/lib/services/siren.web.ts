import { translate } from '@/lib/utils/text';
import { announceNews } from './outcome';

/** A browser refuses sound until the user has interacted with the page, so each click retries. */
export function startSiren(): () => void {
  const audio = Object.assign(new Audio(require('@/assets/sounds/alarm.wav')), { loop: true });
  const playAudio = () =>
    void audio
      .play()
      .catch(
        (error: Error) =>
          error.name === 'NotAllowedError' &&
          announceNews(translate('alarms.soundBlocked'), () => {}),
      );
  playAudio();
  document.addEventListener('pointerup', playAudio);
  return () => {
    document.removeEventListener('pointerup', playAudio);
    audio.pause();
  };
}
