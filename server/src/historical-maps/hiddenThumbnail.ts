import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { ServiceContext } from '../context.js';
import { queryRow } from '../database/queries.js';
import type { AdminHistoricalMap } from './adminSchemas.js';
import type { TileSetKey } from './schemas.js';
import { getTileSetDirectory, THUMBNAIL_FILE_NAME } from './storage.js';

/** A hidden map's thumbnail has no public URL, so editors get it as a data URL. */
export async function embedHiddenThumbnail(
  { config, pool }: ServiceContext,
  map: AdminHistoricalMap,
): Promise<AdminHistoricalMap> {
  if (!map.isHidden) return map;
  const key = await queryRow<TileSetKey>(
    pool,
    'SELECT id, tile_version AS version FROM historical_maps WHERE id = $1',
    [map.id],
  );
  const directory = getTileSetDirectory(config.storageDirectory, key);
  // A missing file must not keep editors from the list; its URL then fails like any other.
  const jpeg = await readFile(path.join(directory, THUMBNAIL_FILE_NAME)).catch(() => null);
  if (!jpeg) return map;
  return { ...map, thumbnailUrl: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
}
