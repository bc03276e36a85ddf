import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

import type { AppContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import { isExistingPath } from '../storage/files.js';
import { findPreviewTileSet, type TileSet } from './queries.js';
import type { TileSetKey } from './schemas.js';
import { getTilePath, getTileSetDirectory } from './storage.js';
import { isTileInBounds, TILE_MARGIN, TILE_SIZE, type TileIndex } from './tileGrid.js';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;

export interface TileRequest extends TileSetKey, TileIndex {
  opacityPercent: number;
}

function createBlankTile(alpha: number) {
  const background = { r: 0, g: 0, b: 0, alpha };
  return { create: { width: TILE_SIZE, height: TILE_SIZE, channels: 4 as const, background } };
}

const transparentTile = await sharp(createBlankTile(0)).png({ palette: true }).toBuffer();

// Rendered tiles are kept in memory only, so that no sequence of requests can fill the disk.
const tileCache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: (png) => png.length + ENTRY_OVERHEAD_BYTES,
  fetchMethod: (_key, _staleValue, { context: render }) => render(),
  ignoreFetchAbort: true,
});

function createNotFoundError({ id, version }: TileSetKey): ApiError {
  return new ApiError('not_found', `No tiles for id ${id} and version ${version}`);
}

export async function getTile(
  { pool, config, tileSetReader }: AppContext,
  request: TileRequest,
): Promise<{ png: Buffer; isPublished: boolean }> {
  // Read before the cache, so that every instance stops serving a map as soon as it is hidden.
  const publishedTileSet = await tileSetReader.findPublished(request);
  const tileSet = publishedTileSet ?? (await findPreviewTileSet(pool, request));
  if (!tileSet) throw createNotFoundError(request);
  const { id, version, z, x, y, opacityPercent } = request;
  const key = [id, version, z, x, y, opacityPercent].join('/');
  const png = await tileCache.forceFetch(key, {
    context: () => renderTile(config.storageDirectory, tileSet, request),
  });
  return { png, isPublished: publishedTileSet !== undefined };
}

async function renderTile(
  storageDirectory: string,
  tileSet: TileSet,
  request: TileRequest,
): Promise<Buffer> {
  const directory = getTileSetDirectory(storageDirectory, request);
  if (!(await isExistingPath(directory))) throw createNotFoundError(request);
  if (request.opacityPercent === 0 || !isTileInBounds(request, tileSet.bounds)) {
    return transparentTile;
  }

  const storedZoom = Math.min(request.z, tileSet.maxZoom);
  const scale = 2 ** (request.z - storedZoom);
  const tilePath = getTilePath(directory, {
    z: storedZoom,
    x: Math.floor(request.x / scale),
    y: Math.floor(request.y / scale),
  });
  if (!(await isExistingPath(tilePath))) return transparentTile;

  // The part of the stored tile that the request covers, with a margin for the resampling kernel.
  const partSize = TILE_SIZE / scale;
  const sourceSize = partSize + 2 * TILE_MARGIN;
  const offset = TILE_MARGIN * scale;
  return sharp(tilePath)
    .extract({
      left: (request.x % scale) * partSize,
      top: (request.y % scale) * partSize,
      width: sourceSize,
      height: sourceSize,
    })
    .resize(sourceSize * scale)
    .extract({ left: offset, top: offset, width: TILE_SIZE, height: TILE_SIZE })
    .composite([{ input: createBlankTile(request.opacityPercent / 100), blend: 'dest-in' }])
    .png({ palette: true, effort: 1, dither: 0 })
    .toBuffer();
}
