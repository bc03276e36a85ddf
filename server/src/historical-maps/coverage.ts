import sharp from 'sharp';

import type { AppContext } from '../context.js';
import type { Coordinate } from '../http/schemas.js';
import { isExistingPath } from '../storage/files.js';
import type { TileSet } from './queries.js';
import { getTilePath, getTileSetDirectory } from './storage.js';
import { mercator, TILE_MARGIN, TILE_SIZE } from './tileGrid.js';

const MIN_DRAWN_ALPHA = 128;

/** A rotated or warped scan leaves parts of its bounds transparent, so this reads the pixel. */
async function isPositionDrawn(
  storageDirectory: string,
  tileSet: TileSet,
  { lat, lon }: Coordinate,
): Promise<boolean> {
  const z = tileSet.maxZoom;
  const [pixelX, pixelY] = mercator.px([lon, lat], z);
  const tile = { z, x: Math.floor(pixelX / TILE_SIZE), y: Math.floor(pixelY / TILE_SIZE) };
  const tilePath = getTilePath(getTileSetDirectory(storageDirectory, tileSet), tile);
  if (!(await isExistingPath(tilePath))) return false;
  const left = (pixelX % TILE_SIZE) + TILE_MARGIN;
  const top = (pixelY % TILE_SIZE) + TILE_MARGIN;
  const pixel = await sharp(tilePath)
    .extract({ left, top, width: 1, height: 1 })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return pixel.readUInt8(3) >= MIN_DRAWN_ALPHA;
}

/** The IDs of the published maps that draw `position`. */
export async function listCoveringMapIds(
  { config, tileSetReader }: AppContext,
  position: Coordinate,
): Promise<string[]> {
  const mapIds: string[] = [];
  for (const tileSet of await tileSetReader.listPublished()) {
    if (await isPositionDrawn(config.storageDirectory, tileSet, position)) mapIds.push(tileSet.id);
  }
  return mapIds;
}
