import { rm } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import type { Bounds } from '../http/schemas.js';
import type { ControlPoint } from './definition.js';
import { fitGeoreference, projectControlPoint, type Georeference } from './georeference.js';
import type { TileSet } from './queries.js';
import {
  buildPyramid,
  CHANNEL_COUNT,
  writeThumbnail,
  type PyramidLevel,
  type ScanInfo,
} from './scan.js';
import { getTilePath, THUMBNAIL_FILE_NAME } from './storage.js';
import { countTiles, getPixelSize, listTiles, STORED_TILE_SIZE } from './tileGrid.js';
import { warpTile } from './warpTile.js';

const MIN_ZOOM = 10;
const LOWEST_MAX_ZOOM = 15;
const HIGHEST_MAX_ZOOM = 20;
const MAX_TILES_PER_ZOOM = 10_000;

export interface ScanSource {
  scanPath: string;
  georeference: Georeference;
  /** Scan pixels per Web Mercator unit. */
  resolution: number;
}

interface RenderOptions {
  /** The number of tiles that are warped at once. */
  concurrency: number;
  signal?: AbortSignal;
  log?: (line: string) => void;
  /** Receives the share of finished tiles, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export function createScanSource(
  scanPath: string,
  scan: ScanInfo,
  controlPoints: ControlPoint[],
): ScanSource {
  const storedPoints = controlPoints.map((point) => {
    const [x, y] = scan.toStoredPixel([point.x, point.y]);
    return { ...point, x, y };
  });
  return {
    scanPath,
    georeference: fitGeoreference(storedPoints),
    resolution: estimateResolution(storedPoints),
  };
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
  { concurrency, signal, log, onProgress }: RenderOptions,
): Promise<void> {
  const pyramidPath = path.join(directory, 'pyramid.tif');
  const levels = await buildPyramid(scanPath, pyramidPath);
  await writeThumbnail(scanPath, path.join(directory, THUMBNAIL_FILE_NAME));

  const zooms = Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);
  const tileCount = zooms.reduce((sum, zoom) => sum + countTiles(bounds, zoom), 0);
  let finishedCount = 0;
  for (const zoom of zooms) {
    const level = selectLevel(levels, getPixelSize(zoom) * resolution);
    const tiles = listTiles(bounds, zoom);
    log?.(`zoom ${zoom} of ${maxZoom}, ${tiles.length} tiles`);
    // The workers share one iterator, so each tile is taken once.
    const tileQueue = tiles.values();
    const writeQueuedTiles = async () => {
      for (const tile of tileQueue) {
        signal?.throwIfAborted();
        const pixels = await warpTile(tile, { georeference, level, bounds });
        if (pixels) await writeTile(pixels, getTilePath(directory, tile));
        finishedCount += 1;
        onProgress?.(finishedCount / tileCount);
      }
    };
    await Promise.all(Array.from({ length: concurrency }, writeQueuedTiles));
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
