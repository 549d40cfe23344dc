import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption } from '@/components/ui/Text';
import { radius, space, themed } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';
import { applyAudioMode, PLAYER_OPTIONS } from '@/lib/services/audioMode';
import { useAudioActivity } from '@/lib/stores/audioActivity';
import { SeekBar } from './SeekBar';

// A finished player can stop slightly short of the clip's measured length.
const END_TOLERANCE_SECONDS = 0.25;

interface Props {
  uri: string | undefined;
  seconds?: number | null;
  onRemove?(): unknown;
}

function ClipPlayerRow({ uri, seconds, onRemove }: Props) {
  const t = useText();
  const player = useAudioPlayer(uri, PLAYER_OPTIONS);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  useAudioActivity(playing);
  // A browser's own recording has an infinite `duration` until it has been played through.
  const totalSeconds = seconds ?? (Number.isFinite(duration) ? duration : 0);

  async function togglePlayback(): Promise<void> {
    if (playing) return player.pause();
    if (currentTime >= totalSeconds - END_TOLERANCE_SECONDS) await player.seekTo(0);
    await applyAudioMode();
    player.play();
  }

  return (
    <Row style={useStyles().row}>
      <IconButton
        icon={playing ? 'pause' : 'play-arrow'}
        label={t(playing ? 'media.stopClip' : 'media.playClip')}
        onPress={togglePlayback}
      />
      <SeekBar
        currentSeconds={currentTime}
        totalSeconds={totalSeconds}
        onSeek={(position) => void player.seekTo(position)}
      />
      {totalSeconds > 0 && (
        <Caption>
          {Math.round(currentTime)} / {t('common.seconds', { seconds: Math.round(totalSeconds) })}
        </Caption>
      )}
      {onRemove && <IconButton icon="close" label={t('media.removeClip')} onPress={onRemove} />}
    </Row>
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

const useStyles = themed((colours) => ({
  row: { paddingRight: space.gap, borderRadius: radius.card, backgroundColor: colours.fill },
}));
