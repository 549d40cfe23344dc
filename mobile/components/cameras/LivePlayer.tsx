import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

export interface LivePlayerProps {
  url: string;
  onPlaying(): void;
  onError(): void;
}

export function LivePlayer({ url, onPlaying, onError }: LivePlayerProps) {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.play();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') onPlaying();
    if (status === 'error') onError();
  });
  return (
    <VideoView
      player={player}
      nativeControls={false}
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
