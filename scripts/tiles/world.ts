// Renders the bundled world base: land outlines without borders.
import { projectLocation, type Point } from '@watchround/core/rules/mercator';
import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { TILE_PIXELS, tracePaths, writeTileSet } from './tileSet';

const ZOOMS = [0, 1, 2, 3];

/** Unwraps longitudes across the antimeridian, and closes a ring that circles the South Pole. */
function projectRing(ring: number[][]): Point[] {
  let previousLng = ring[0]![0]!;
  const points = ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return projectLocation({ lat, lng: previousLng });
  });
  const [first, last] = [points[0]!, points.at(-1)!];
  return Math.abs(first.x - last.x) > 0.5
    ? [...points, { x: last.x, y: 1 }, { x: first.x, y: 1 }]
    : points;
}

const topology = createRequire(import.meta.url)('world-atlas/land-50m.json');
const land = feature(topology, topology.objects.land.geometries[0]).geometry as unknown as {
  coordinates: number[][][][];
};
const rings = land.coordinates.flat().map(projectRing);
const tiles = ZOOMS.flatMap((zoom) =>
  Array.from({ length: 4 ** zoom }, (_, index) => ({
    zoom,
    x: index % 2 ** zoom,
    y: index >> zoom,
  })),
);

await writeTileSet('mobile/assets/tiles/world', 'Natural Earth', tiles, (context, tile) => {
  context.fillStyle = '#d4d4d4';
  context.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
  context.fillStyle = '#f0f0f0';
  for (const worldOffset of [-1, 0, 1]) {
    tracePaths(context, { ...tile, x: tile.x + worldOffset * 2 ** tile.zoom }, rings);
    context.fill('evenodd');
  }
});
