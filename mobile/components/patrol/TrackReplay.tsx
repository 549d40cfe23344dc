import type { TrackPoint } from '@watchround/core/routes/tracks';
import type { EvaluatedPoint } from '@watchround/core/rules/run';
import { splitAtGaps } from '@watchround/core/rules/track';
import { between } from '@watchround/core/time';
import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import { RouteMap } from './RouteMap';

const FRAME_MS = 400;
// A longer track advances several points a frame, so that a whole shift plays in a minute.
const MAX_FRAME_COUNT = 150;

function GapRows({ track }: { track: TrackPoint[] }) {
  const t = useText();
  const formats = useFormats();
  const segments = splitAtGaps(track);
  return segments.slice(1).map((segment, index) => {
    const from = segments[index]!.at(-1)!.at;
    const to = segment[0]!.at;
    return (
      <StatusRow
        key={from}
        icon="location-off"
        text={t('patrol.gap', { duration: formats.duration(between(from, to)) })}
        detail={`${formats.time(from)} – ${formats.time(to)}`}
      />
    );
  });
}

/** The run's map. Replay steps through `track`, and shows each point as it stood at that time. */
export function TrackReplay({
  points = [],
  track,
  mapHeight,
}: {
  points?: EvaluatedPoint[];
  track: TrackPoint[];
  mapHeight?: number;
}) {
  const t = useText();
  const formats = useFormats();
  // A null `index` shows the whole run.
  const [{ index, isPlaying }, setPlayback] = useState<{
    index: number | null;
    isPlaying: boolean;
  }>({ index: null, isPlaying: false });
  const lastIndex = track.length - 1;
  const shownIndex = index ?? lastIndex;
  const position = index === null ? undefined : track[index];

  useEffect(() => {
    if (!isPlaying) return;
    const pointsPerFrame = Math.ceil(lastIndex / MAX_FRAME_COUNT);
    const next =
      shownIndex < lastIndex
        ? { index: Math.min(lastIndex, shownIndex + pointsPerFrame), isPlaying }
        : { index: null, isPlaying: false };
    const timer = setTimeout(() => setPlayback(next), FRAME_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, shownIndex, lastIndex]);

  const shownPoints = points.map((point) =>
    position && point.hitAt && point.hitAt > position.at ? { ...point, hitAt: null } : point,
  );
  return (
    <>
      <RouteMap
        points={shownPoints}
        track={track}
        position={track[shownIndex]}
        height={mapHeight}
      />
      {track.length > 0 && (
        <Row>
          <Button
            icon={isPlaying ? 'pause' : 'play-arrow'}
            label={t(isPlaying ? 'patrol.pause' : 'patrol.replay')}
            disabled={lastIndex === 0}
            onPress={() => setPlayback({ index: index ?? 0, isPlaying: !isPlaying })}
          />
          <IconButton
            icon="chevron-left"
            label={t('patrol.previousPosition')}
            disabled={shownIndex === 0}
            onPress={() => setPlayback({ index: shownIndex - 1, isPlaying: false })}
          />
          <Text variant="strong" centered grow>
            {formats.exactTime(track[shownIndex]!.at)}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('patrol.nextPosition')}
            disabled={shownIndex === lastIndex}
            onPress={() => setPlayback({ index: shownIndex + 1, isPlaying: false })}
          />
        </Row>
      )}
      <GapRows track={track} />
    </>
  );
}
