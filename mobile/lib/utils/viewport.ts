import type { Place } from '@watchround/core/fields';
import {
  getBounds,
  getMetresPerUnit,
  projectLocation,
  type Point,
} from '@watchround/core/rules/mercator';

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  /** In projected units, from 0 to 1. */
  centre: Point;
  zoom: number;
}

export type Viewport = Camera & Size;

const TILE_SIZE = 256;
const MIN_ZOOM = 1;
const MAX_ZOOM = 20;
const MAX_FIT_ZOOM = 17;
// The horizontal padding also clears the zoom buttons.
const FIT_PADDING = { x: 68, y: 44 };

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const getWorldSize = ({ zoom }: Pick<Camera, 'zoom'>): number => TILE_SIZE * 2 ** zoom;
export const getMetresPerPixel = (camera: Camera): number =>
  getMetresPerUnit(camera.centre) / getWorldSize(camera);

export function toPixel(viewport: Viewport, point: Point): Point {
  const worldSize = getWorldSize(viewport);
  return {
    x: (point.x - viewport.centre.x) * worldSize + viewport.width / 2,
    y: (point.y - viewport.centre.y) * worldSize + viewport.height / 2,
  };
}

export function fromPixel(viewport: Viewport, pixel: Point): Point {
  const worldSize = getWorldSize(viewport);
  return {
    x: viewport.centre.x + (pixel.x - viewport.width / 2) / worldSize,
    y: viewport.centre.y + (pixel.y - viewport.height / 2) / worldSize,
  };
}

/** Returns the camera that shows, at pixel `to`, the map point that was at pixel `from`. */
export function transformCamera(
  viewport: Viewport,
  from: Point,
  to: Point,
  zoomDelta: number,
): Camera {
  const zoom = clamp(viewport.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  const anchor = fromPixel(viewport, from);
  const target = fromPixel({ ...viewport, zoom }, to);
  return {
    zoom,
    centre: {
      x: clamp(viewport.centre.x + anchor.x - target.x, 0, 1),
      y: clamp(viewport.centre.y + anchor.y - target.y, 0, 1),
    },
  };
}

export function fitCamera(locations: Place[], { width, height }: Size): Camera {
  if (locations.length === 0) return { centre: { x: 0.55, y: 0.4 }, zoom: MIN_ZOOM };
  const { minX, minY, maxX, maxY } = getBounds(locations.map(projectLocation));
  const getFittingZoom = (pixels: number, extent: number) =>
    Math.log2(Math.max(1, pixels) / (extent * TILE_SIZE));
  return {
    centre: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    zoom: clamp(
      Math.min(
        getFittingZoom(width - 2 * FIT_PADDING.x, maxX - minX),
        getFittingZoom(height - 2 * FIT_PADDING.y, maxY - minY),
      ),
      MIN_ZOOM,
      MAX_FIT_ZOOM,
    ),
  };
}

/** Returns the longest 1, 2 or 5 × 10ⁿ metres that spans at most 100 pixels. */
export function getScaleStep(camera: Camera): { metres: number; pixels: number } {
  const maxMetres = 100 * getMetresPerPixel(camera);
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMetres) ?? 1);
  return { metres, pixels: metres / getMetresPerPixel(camera) };
}
