import type { Place } from '@watchround/core/fields';
import { moved } from '@watchround/core/rules/geo';

export interface MapMarker {
  id: string;
  location: Place;
  /** Overlapping `person` and `stale` markers are clustered. */
  kind: 'person' | 'stale' | 'pending' | 'done' | 'alert' | 'self';
  /** One or two characters inside the marker. */
  symbol?: string;
  /** Drawn below the marker. */
  label?: string;
  isSelected?: boolean;
  onPress?(): void;
}

export type MapFence = Place & { id: string; radiusM: number; name?: string };

export interface MapPath {
  points: Place[];
  isDashed?: boolean;
}

export interface MapShapes {
  markers?: MapMarker[];
  fences?: MapFence[];
  paths?: MapPath[];
}

/** Lists the locations that a camera must include to show all the shapes. */
export function listShapeLocations({ markers = [], fences = [], paths = [] }: MapShapes): Place[] {
  return [
    ...markers.map((marker) => marker.location),
    ...paths.flatMap((path) => path.points),
    ...fences.flatMap((fence) => [
      moved(fence, fence.radiusM, fence.radiusM),
      moved(fence, -fence.radiusM, -fence.radiusM),
    ]),
  ];
}
