import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

import type { ServiceContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import { isExistingPath } from '../storage/files.js';
import { findTileSet } from './queries.js';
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

export function getTilePng(context: ServiceContext, request: TileRequest): Promise<Buffer> {
  const { id, version, z, x, y, opacityPercent } = request;
  const key = [id, version, z, x, y, opacityPercent].join('/');
  return tileCache.forceFetch(key, { context: () => renderTile(context, request) });
}

async function renderTile({ pool, config }: ServiceContext, request: TileRequest): Promise<Buffer> {
  const tileSet = await findTileSet(pool, request);
  const directory = getTileSetDirectory(config.storageDirectory, request);
  if (!tileSet || !(await isExistingPath(directory))) {
    throw new ApiError('not_found', `No tiles for id ${request.id} and version ${request.version}`);
  }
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
