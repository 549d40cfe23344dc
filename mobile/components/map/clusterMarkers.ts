import type { Point } from '@watchround/core/rules/mercator';
import { getWorldSize, toPixel, type Viewport } from '@/lib/utils/viewport';
import type { MapMarker } from './shapes';

const CELL_PIXELS = 64;
const OFFSCREEN_MARGIN = 40;

export interface ProjectedMarker {
  marker: MapMarker;
  point: Point;
}

export interface MarkerCluster {
  /** The first marker of the cluster. */
  marker: MapMarker;
  pixel: Point;
  count: number;
}

/** Drops off-screen markers, and merges the people in one grid cell into one cluster. */
export function clusterMarkers(viewport: Viewport, markers: ProjectedMarker[]): MarkerCluster[] {
  // The grid is fixed to the world, so that clusters are stable while panning.
  const cellCount = getWorldSize({ zoom: Math.floor(viewport.zoom) }) / CELL_PIXELS;
  const clusters = new Map<string | number, MarkerCluster>();
  for (const { marker, point } of markers) {
    const pixel = toPixel(viewport, point);
    if (
      Math.min(pixel.x, pixel.y, viewport.width - pixel.x, viewport.height - pixel.y) <
      -OFFSCREEN_MARGIN
    )
      continue;
    const isClusterable =
      (marker.kind === 'person' || marker.kind === 'stale') && !marker.isSelected;
    const key = isClusterable
      ? Math.floor(point.x * cellCount) * cellCount + Math.floor(point.y * cellCount)
      : marker.id;
    const cluster = clusters.get(key);
    if (cluster) cluster.count++;
    else clusters.set(key, { marker, pixel, count: 1 });
  }
  return [...clusters.values()];
}
