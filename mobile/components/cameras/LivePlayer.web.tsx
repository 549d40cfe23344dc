import type HlsPlayer from 'hls.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import { loadScript } from '@/lib/utils/loadScript';
import type { LivePlayerProps } from './LivePlayer';

/** Chromium's built-in HLS fails most cold starts of a live stream, so hls.js is loaded on demand. */
async function startPlayer(
  video: HTMLVideoElement,
  url: string,
  onError: () => void,
): Promise<HlsPlayer> {
  await loadScript('hls.js', 'text/javascript');
  const { Hls } = window as unknown as { Hls: typeof HlsPlayer };
  const player = new Hls({
    backBufferLength: 10,
    liveSyncDurationCount: 2,
    liveMaxLatencyDurationCount: 6,
  });
  player.on(Hls.Events.ERROR, (_, { fatal }) => fatal && onError());
  player.loadSource(url);
  player.attachMedia(video);
  return player;
}

export function LivePlayer({ url, onPlaying, onError }: LivePlayerProps) {
  const video = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const startup = startPlayer(video.current!, url, () => reportError()).catch(() =>
      reportError(),
    );
    return () => void startup.then((player) => player?.destroy());
  }, [url]);
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={onPlaying}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
