import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView, type MediaStreamTrack as NativeTrack } from 'react-native-webrtc';

export interface VideoTrackViewProps {
  track: MediaStreamTrack;
  isMirrored: boolean;
  fit: 'cover' | 'contain';
}

export function VideoTrackView({ track, isMirrored, fit }: VideoTrackViewProps) {
  const stream = useMemo(() => new MediaStream([track as unknown as NativeTrack]), [track]);
  useEffect(() => () => stream.release(false), [stream]);
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** react-native-webrtc plays remote audio without a view. */
export function AudioTrackPlayer(_: { track: MediaStreamTrack }) {
  return null;
}
