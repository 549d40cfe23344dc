// Usage: npm run tiles -- <area.osm.pbf> [parent directory]
import { getBounds, type Bounds } from '@watchround/core/rules/mercator';
import Flatbush from 'flatbush';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { drawStreets } from './drawStreets';
import { readFeatures, type Feature } from './osmFeatures';
import { writeTileSet, type Tile } from './tileSet';

const ZOOMS = [14, 15, 16, 17];
const MAX_INPUT_MEGABYTES = 50;
const MAX_TILE_COUNT = 10_000;
// In tile widths: a line just outside a tile can still paint into it.
const TILE_MARGIN = 0.1;

/** Lists the tiles that contain a point of a road or a building. */
function listTiles(features: Feature[]): Tile[] {
  const points = features
    .filter((feature) => feature.layer >= 3)
    .flatMap((feature) => feature.paths.flat());
  const tiles = new Map<string, Tile>();
  for (const zoom of ZOOMS) {
    for (const point of points) {
      const [x, y] = [Math.floor(point.x * 2 ** zoom), Math.floor(point.y * 2 ** zoom)];
      tiles.set(`${zoom}_${x}_${y}`, { zoom, x, y });
    }
  }
  return [...tiles.values()];
}

function buildIndex(boxes: Bounds[]): Flatbush {
  const index = new Flatbush(boxes.length);
  for (const { minX, minY, maxX, maxY } of boxes) index.add(minX, minY, maxX, maxY);
  index.finish();
  return index;
}

async function renderExtract(inputFile: string, parentDirectory: string): Promise<void> {
  const name = /^(\w.*)\.osm\.pbf$/i.exec(path.basename(inputFile))?.[1];
  if (!name) throw new Error('Usage: npm run tiles -- <area.osm.pbf> [parent directory]');
  if ((await stat(inputFile)).size > MAX_INPUT_MEGABYTES * 2 ** 20)
    throw new Error(`${inputFile} exceeds ${MAX_INPUT_MEGABYTES} MB. Use a smaller extract.`);
  const features = readFeatures(await readFile(inputFile));
  const tiles = listTiles(features);
  if (tiles.length === 0) throw new Error(`${inputFile} contains no roads or buildings.`);
  if (tiles.length > MAX_TILE_COUNT)
    throw new Error(
      `${inputFile} needs ${tiles.length} tiles; the limit is ${MAX_TILE_COUNT}. Use a smaller extract.`,
    );

  const index = buildIndex(features.map((feature) => getBounds(feature.paths.flat())));
  await writeTileSet(
    path.join(parentDirectory, `streets-${name}`),
    '© OpenStreetMap contributors',
    tiles,
    (context, tile) => {
      const size = 2 ** -tile.zoom;
      const indices = index.search(
        (tile.x - TILE_MARGIN) * size,
        (tile.y - TILE_MARGIN) * size,
        (tile.x + 1 + TILE_MARGIN) * size,
        (tile.y + 1 + TILE_MARGIN) * size,
      );
      drawStreets(
        context,
        tile,
        indices.sort((a, b) => a - b).map((featureIndex) => features[featureIndex]!),
      );
    },
  );
}

const [inputFile = '', parentDirectory = 'mobile/assets/tiles'] = process.argv.slice(2);
await renderExtract(inputFile, parentDirectory).catch((error: Error) => {
  console.error(`No tiles were rendered: ${error.message}`);
  process.exitCode = 1;
});
