import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StatusRow } from '@/components/ui/StatusRow';
import { radius, themed, widths } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';
import { useAudioActivity } from '@/lib/stores/audioActivity';

function VideoPlayer({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  useAudioActivity(isPlaying);
  return <VideoView player={player} nativeControls playsInline style={useStyles().video} />;
}

/** Plays in place with the platform's controls. Without a `uri` it shows that the upload is pending. */
export function VideoTile({ uri }: { uri: string | undefined }) {
  const t = useText();
  return uri ? (
    <VideoPlayer key={uri} uri={uri} />
  ) : (
    <StatusRow icon="cloud-upload" text={t('media.kind.video')} detail={t('media.onItsWay')} />
  );
}

const useStyles = themed((colours) => ({
  video: {
    width: '100%',
    maxWidth: widths.dialog,
    aspectRatio: 16 / 9,
    borderRadius: radius.card,
    backgroundColor: colours.band,
  },
}));
