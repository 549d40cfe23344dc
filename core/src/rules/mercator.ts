import type { Place } from '../fields';

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

const MAX_LATITUDE = 85.0511;
const EQUATOR_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator, with `x` and `y` from 0 to 1 starting at the north-west corner. */
export function projectLocation({ lat, lng }: Place): Point {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export const unprojectPoint = ({ x, y }: Point): Place => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lng: (x - 0.5) * 360,
});

/** Returns the ground length, in metres, of one projected unit at `point`. */
export const getMetresPerUnit = (point: Point): number =>
  EQUATOR_M * Math.cos(unprojectPoint(point).lat * RADIANS_PER_DEGREE);

export function getBounds(points: Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}
