import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '@watchround/core/rules/mercator';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export const TILE_PIXELS = 512;

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

export const toTilePixel = (tile: Tile, point: Point): Point => ({
  x: (point.x * 2 ** tile.zoom - tile.x) * TILE_PIXELS,
  y: (point.y * 2 ** tile.zoom - tile.y) * TILE_PIXELS,
});

export function tracePaths(context: SKRSContext2D, tile: Tile, paths: Point[][]): void {
  context.beginPath();
  for (const points of paths) {
    points.forEach((point, index) => {
      const { x, y } = toTilePixel(tile, point);
      if (index === 0) context.moveTo(x, y);
      else context.lineTo(x, y);
    });
  }
}

/** Replaces `outputDirectory` with one `zoom_x_y.png` per tile and an `about.json`. */
export async function writeTileSet(
  outputDirectory: string,
  credit: string,
  tiles: Tile[],
  drawTile: (context: SKRSContext2D, tile: Tile) => void,
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
  for (const [index, tile] of tiles.entries()) {
    drawTile(canvas.getContext('2d'), tile);
    await sharp(canvas.data(), { raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 } })
      .png({ colours: 16, dither: 0, effort: 4 })
      .toFile(path.join(outputDirectory, `${tile.zoom}_${tile.x}_${tile.y}.png`));
    process.stdout.write(`\rRendered ${index + 1} of ${tiles.length} tiles`);
  }
  const about = { credit, minZoom: tiles[0]?.zoom, maxZoom: tiles.at(-1)?.zoom };
  await writeFile(path.join(outputDirectory, 'about.json'), `${JSON.stringify(about, null, 2)}\n`);
  console.log(` into ${outputDirectory}`);
}
