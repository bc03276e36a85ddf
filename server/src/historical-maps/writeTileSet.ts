import { rm } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import type { Bounds } from '../http/schemas.js';
import type { ControlPoint } from './definition.js';
import { projectControlPoint, type Georeference } from './georeference.js';
import type { TileSet } from './queries.js';
import { buildPyramid, CHANNEL_COUNT, type PyramidLevel } from './scan.js';
import { getTilePath, THUMBNAIL_FILE_NAME } from './storage.js';
import { countTiles, getPixelSize, listTiles, STORED_TILE_SIZE } from './tileGrid.js';
import { warpTile } from './warpTile.js';

const MIN_ZOOM = 10;
const LOWEST_MAX_ZOOM = 15;
const HIGHEST_MAX_ZOOM = 20;
const MAX_TILES_PER_ZOOM = 10_000;
const CONCURRENT_TILE_COUNT = 4;
const THUMBNAIL_SIZE = 320;

export interface ScanSource {
  scanPath: string;
  georeference: Georeference;
  /** Scan pixels per Web Mercator unit. */
  resolution: number;
}

/** Compares the distances between consecutive control points on the scan and on the ground. */
export function estimateResolution(controlPoints: ControlPoint[]): number {
  const measureLength = (points: [number, number][]) =>
    points.reduce((length, [x, y], index) => {
      const [previousX, previousY] = points[index - 1] ?? [x, y];
      return length + Math.hypot(x - previousX, y - previousY);
    }, 0);
  const pixelLength = measureLength(controlPoints.map(({ x, y }) => [x, y]));
  return pixelLength / measureLength(controlPoints.map(projectControlPoint));
}

/** The last zoom is the first one that shows all of the scan's detail, within the tile limit. */
export function selectZoomRange(bounds: Bounds, resolution: number) {
  let maxZoom = LOWEST_MAX_ZOOM;
  while (
    maxZoom < HIGHEST_MAX_ZOOM &&
    getPixelSize(maxZoom) * resolution > 1 &&
    countTiles(bounds, maxZoom + 1) <= MAX_TILES_PER_ZOOM
  ) {
    maxZoom += 1;
  }
  return { minZoom: MIN_ZOOM, maxZoom };
}

export async function writeTileSet(
  directory: string,
  { bounds, minZoom, maxZoom }: TileSet,
  { scanPath, georeference, resolution }: ScanSource,
  log: (line: string) => void,
): Promise<void> {
  const pyramidPath = path.join(directory, 'pyramid.tif');
  const levels = await buildPyramid(scanPath, pyramidPath);
  await writeThumbnail(scanPath, path.join(directory, THUMBNAIL_FILE_NAME));

  for (let zoom = minZoom; zoom <= maxZoom; zoom += 1) {
    const level = selectLevel(levels, getPixelSize(zoom) * resolution);
    const tiles = listTiles(bounds, zoom);
    log(`zoom ${zoom} of ${maxZoom}, ${tiles.length} tiles`);
    // The workers share one iterator, so each tile is taken once.
    const tileQueue = tiles.values();
    const writeQueuedTiles = async () => {
      for (const tile of tileQueue) {
        const pixels = await warpTile(tile, { georeference, level, bounds });
        if (pixels) await writeTile(pixels, getTilePath(directory, tile));
      }
    };
    await Promise.all(Array.from({ length: CONCURRENT_TILE_COUNT }, writeQueuedTiles));
  }
  await rm(pyramidPath);
}

/** Picks the level whose pixels come closest to a tile's in size. */
function selectLevel(levels: PyramidLevel[], scanPixelsPerTilePixel: number): PyramidLevel {
  const measureMismatch = ({ scale }: PyramidLevel) =>
    Math.abs(Math.log2(scale * scanPixelsPerTilePixel));
  return levels.reduce((best, level) =>
    measureMismatch(level) < measureMismatch(best) ? level : best,
  );
}

async function writeTile(pixels: Buffer, tilePath: string): Promise<void> {
  const raw = {
    width: STORED_TILE_SIZE,
    height: STORED_TILE_SIZE,
    channels: CHANNEL_COUNT,
  } as const;
  await sharp(pixels, { raw }).webp({ quality: 90, effort: 1 }).toFile(tilePath);
}

async function writeThumbnail(scanPath: string, thumbnailPath: string): Promise<void> {
  await sharp(scanPath)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE)
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg()
    .toFile(thumbnailPath);
}
