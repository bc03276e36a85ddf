import path from 'node:path';

import type { TileSetKey } from './schemas.js';
import type { TileIndex } from './tileGrid.js';

export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';

export function getMapDirectory(storageDirectory: string, mapId: string): string {
  return path.join(storageDirectory, 'historical-maps', mapId);
}

export function getTileSetDirectory(storageDirectory: string, { id, version }: TileSetKey): string {
  return path.join(getMapDirectory(storageDirectory, id), version);
}

export function getTilePath(tileSetDirectory: string, { z, x, y }: TileIndex): string {
  return path.join(tileSetDirectory, `${z}-${x}-${y}.webp`);
}
