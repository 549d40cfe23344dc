import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { IconButton } from '@/components/ui/IconButton';
import { StatusRow } from '@/components/ui/StatusRow';
import { useText } from '@/lib/hooks/useText';
import { useAudioActivity } from '@/lib/stores/audioActivity';

interface Props {
  uri: string | undefined;
  seconds?: number | null;
  onRemove?(): unknown;
}

function ClipPlayerRow({ uri, seconds, onRemove }: Props) {
  const t = useText();
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  useAudioActivity(playing);
  const shownSeconds = Math.round(playing ? currentTime : (seconds ?? duration));

  async function togglePlayback(): Promise<void> {
    if (playing) return player.pause();
    await player.seekTo(0);
    player.play();
  }

  return (
    <StatusRow
      icon="graphic-eq"
      text={t('media.kind.voice')}
      detail={
        Number.isFinite(shownSeconds) && shownSeconds > 0
          ? t('common.seconds', { seconds: shownSeconds })
          : undefined
      }
    >
      <IconButton
        icon={playing ? 'stop' : 'play-arrow'}
        label={t(playing ? 'media.stopClip' : 'media.playClip')}
        onPress={togglePlayback}
      />
      {onRemove && <IconButton icon="close" label={t('media.removeClip')} onPress={onRemove} />}
    </StatusRow>
  );
}

/** Without a `uri` it shows that the upload is pending. */
export function ClipRow(props: Props) {
  const t = useText();
  return props.uri ? (
    <ClipPlayerRow {...props} />
  ) : (
    <StatusRow icon="cloud-upload" text={t('media.kind.voice')} detail={t('media.onItsWay')} />
  );
}
