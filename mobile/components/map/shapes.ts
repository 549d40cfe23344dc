import type { Place } from '@watchround/core/fields';
import { moved } from '@watchround/core/rules/geo';

export interface MapMarker {
  id: string;
  location: Place;
  /** Overlapping `person` and `stale` markers are clustered. */
  kind: 'person' | 'stale' | 'pending' | 'done' | 'alert' | 'self';
  /** One or two characters inside the marker. */
  symbol?: string;
  /** Drawn below or above the marker, if there is room. */
  label?: string;
  /** Gives the label the highest priority. */
  isAlarm?: boolean;
  isSelected?: boolean;
  onPress?(): void;
}

/** In pixels. */
export const markerRadii: Record<MapMarker['kind'], number> = {
  person: 14,
  stale: 14,
  pending: 12,
  done: 12,
  alert: 12,
  self: 7,
};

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
