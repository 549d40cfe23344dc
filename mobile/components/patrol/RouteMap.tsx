import type { Place } from '@watchround/core/fields';
import type { TrackPoint } from '@watchround/core/routes/tracks';
import { splitAtGaps } from '@watchround/core/rules/track';
import { MapView } from '@/components/map/MapView';
import { listShapeLocations, type MapFence, type MapMarker } from '@/components/map/shapes';

interface Props {
  points: (Place & { name: string; hitAt?: string | null })[];
  nextIndex?: number;
  track?: TrackPoint[];
  position?: Place | null;
  fence?: MapFence;
  height?: number;
  onPress?(location: Place): void;
}

export function RouteMap({
  points,
  nextIndex,
  track = [],
  position,
  fence,
  height = 260,
  onPress,
}: Props) {
  const markers = points.map((point, index): MapMarker => ({
    id: String(index),
    location: point,
    kind: point.hitAt ? 'done' : 'pending',
    symbol: String(index + 1),
    isSelected: index === nextIndex,
    label: index === nextIndex ? point.name : undefined,
  }));
  if (position) markers.push({ id: 'self', kind: 'self', location: position });
  const fences = fence ? [fence] : [];
  return (
    <MapView
      fences={fences}
      onPress={onPress}
      height={height}
      markers={markers}
      fitLocations={[...points, ...track, ...listShapeLocations({ fences })]}
      paths={[
        { points, isDashed: true },
        ...splitAtGaps(track).map((segment) => ({ points: segment })),
      ]}
    />
  );
}
