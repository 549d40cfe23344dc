import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { createRequire } from 'node:module';
import type { Feature } from './osmFeatures';
import { TILE_PIXELS, toTilePixel, tracePaths, type Tile } from './tileSet';

const MIN_LABEL_ZOOM = 16;
const LABEL_PIXELS = 19;

const { resolve } = createRequire(import.meta.url);
GlobalFonts.registerFromPath(
  resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  'Label',
);

function strokeFeature(
  context: SKRSContext2D,
  tile: Tile,
  feature: Feature,
  colour: string,
  extraWidth: number,
): void {
  tracePaths(context, tile, feature.paths);
  context.strokeStyle = colour;
  context.lineWidth = (feature.lineWidth ?? 0) * 0.58 ** (17 - tile.zoom) + extraWidth;
  context.stroke();
}

/** Labels each street at most once, where its name fits inside the tile and overlaps no other label. */
function drawLabels(context: SKRSContext2D, tile: Tile, roads: Feature[]): void {
  const labels: { name: string; x: number; y: number; radius: number }[] = [];
  Object.assign(context, {
    font: `${LABEL_PIXELS}px Label`,
    textAlign: 'center',
    textBaseline: 'middle',
    fillStyle: '#555555',
    strokeStyle: '#ffffff',
    lineWidth: 4,
  });
  for (const { name, paths } of roads) {
    if (!name) continue;
    const [start, end] = [toTilePixel(tile, paths[0]![0]!), toTilePixel(tile, paths[0]!.at(-1)!)];
    const [x, y] = [(start.x + end.x) / 2, (start.y + end.y) / 2];
    const radius = context.measureText(name).width / 2;
    const isInsideTile = Math.min(x, y, TILE_PIXELS - x, TILE_PIXELS - y) > radius;
    const hasConflict = labels.some(
      (label) =>
        label.name === name || Math.hypot(label.x - x, label.y - y) < label.radius + radius,
    );
    if (!isInsideTile || hasConflict || Math.hypot(end.x - start.x, end.y - start.y) < radius)
      continue;
    labels.push({ name, x, y, radius });
    context.translate(x, y);
    context.rotate(Math.atan((end.y - start.y) / (end.x - start.x)));
    context.strokeText(name, 0, 0);
    context.fillText(name, 0, 0);
    context.resetTransform();
  }
}

export function drawStreets(context: SKRSContext2D, tile: Tile, features: Feature[]): void {
  Object.assign(context, { fillStyle: '#f0f0f0', lineCap: 'round', lineJoin: 'round' });
  context.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
  for (const feature of features) {
    if (feature.isRoad) {
      strokeFeature(context, tile, feature, '#c4c4c4', 2.5);
    } else if (feature.lineWidth) {
      strokeFeature(context, tile, feature, feature.colour, 0);
    } else {
      tracePaths(context, tile, feature.paths);
      context.fillStyle = feature.colour;
      context.fill('evenodd');
    }
  }
  // Road surfaces go over all casings, so that junctions are seamless.
  const roads = features.filter((feature) => feature.isRoad);
  for (const road of roads) strokeFeature(context, tile, road, road.colour, 0);
  if (tile.zoom >= MIN_LABEL_ZOOM) drawLabels(context, tile, roads);
}
