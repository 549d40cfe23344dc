import { useCallback } from 'react';
import type { VideoTrackViewProps } from './TrackPlayers';

const useTrackRef = (track: MediaStreamTrack) =>
  useCallback(
    (element: HTMLMediaElement | null) => {
      if (element) element.srcObject = new MediaStream([track]);
    },
    [track],
  );

export function VideoTrackView({ track, isMirrored, fit }: VideoTrackViewProps) {
  return (
    <video
      ref={useTrackRef(track)}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export function AudioTrackPlayer({ track }: { track: MediaStreamTrack }) {
  return <audio ref={useTrackRef(track)} autoPlay />;
}
