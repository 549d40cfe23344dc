import { services } from '@/lib/appServices';
import { fromPixel, getWorldSize, toPixel, type Viewport } from './viewport';

// A tile set is shown this many zoom levels beyond its own range.
const MAX_OVERZOOM = 3;
const MAX_UNDERZOOM = 2;

interface TileSet {
  credit: string;
  minZoom: number;
  maxZoom: number;
  getSource(name: string): unknown;
}

interface VisibleTile {
  key: string;
  source: number;
  credit: string;
  frame: { left: number; top: number; width: number; height: number };
}

/** Each subdirectory with an `about.json` is a tile set. Sets with more detail come last. */
function loadTileSets(): TileSet[] {
  const tileSets = services.tileContexts.flatMap((context) => {
    const keys = new Set(context.keys());
    return [...keys]
      .filter((key) => key.endsWith('/about.json'))
      .map((aboutKey) => ({
        ...(context(aboutKey) as TileSet),
        getSource(name: string) {
          const key = aboutKey.replace('about.json', `${name}.png`);
          return keys.has(key) ? context(key) : undefined;
        },
      }));
  });
  return tileSets.sort((a, b) => a.maxZoom - b.maxZoom);
}

function listTilesOfSet(viewport: Viewport, tileSet: TileSet, setIndex: number): VisibleTile[] {
  const { credit, minZoom, maxZoom } = tileSet;
  if (viewport.zoom > maxZoom + MAX_OVERZOOM || viewport.zoom < minZoom - MAX_UNDERZOOM) return [];
  const zoom = Math.min(maxZoom, Math.max(minZoom, Math.round(viewport.zoom)));
  const columnCount = 2 ** zoom;
  const size = Math.ceil(getWorldSize(viewport) / columnCount);
  const first = fromPixel(viewport, { x: 0, y: 0 });
  const last = fromPixel(viewport, { x: viewport.width, y: viewport.height });

  const tiles: VisibleTile[] = [];
  for (let x = Math.floor(first.x * columnCount); x <= last.x * columnCount; x++) {
    for (let y = Math.floor(first.y * columnCount); y <= last.y * columnCount; y++) {
      const name = `${zoom}_${x}_${y}`;
      const source = tileSet.getSource(name) as number | undefined;
      if (!source) continue;
      const corner = toPixel(viewport, { x: x / columnCount, y: y / columnCount });
      tiles.push({
        key: `${setIndex}_${name}`,
        source,
        credit,
        frame: { left: Math.floor(corner.x), top: Math.floor(corner.y), width: size, height: size },
      });
    }
  }
  return tiles;
}

let cachedTileSets: TileSet[] | undefined;

export function listVisibleTiles(viewport: Viewport): VisibleTile[] {
  cachedTileSets ??= loadTileSets();
  return cachedTileSets.flatMap((tileSet, index) => listTilesOfSet(viewport, tileSet, index));
}
