import type { ServiceContext } from './context.js';
import { queryRows } from './database/queries.js';
import type { TileSetKey } from './historical-maps/schemas.js';
import { getMapDirectory, getTileSetDirectory } from './historical-maps/storage.js';
import { getScanDirectory } from './map-scans/storage.js';
import { deleteMarkedDirectories } from './storage/orphanDirectories.js';
import { findStreetVersion } from './streets/queries.js';
import { getVersionDirectory } from './streets/storage.js';

/** Removes replaced routing graphs and tile sets, and the files of deleted scans. */
export async function deleteOrphanedDirectories({ config, pool }: ServiceContext): Promise<void> {
  const { storageDirectory } = config;
  const streetVersion = await findStreetVersion(pool);
  const scans = await queryRows<{ id: string }>(pool, 'SELECT id FROM map_scans');
  const tileSets = await queryRows<TileSetKey>(
    pool,
    `SELECT id, tile_version AS version FROM historical_maps
     UNION SELECT id, preview ->> 'version' FROM map_scans WHERE preview IS NOT NULL`,
  );
  await deleteMarkedDirectories(storageDirectory, [
    ...(streetVersion ? [getVersionDirectory(storageDirectory, streetVersion)] : []),
    ...scans.map(({ id }) => getScanDirectory(storageDirectory, id)),
    ...[...scans, ...tileSets].map(({ id }) => getMapDirectory(storageDirectory, id)),
    ...tileSets.map((tileSet) => getTileSetDirectory(storageDirectory, tileSet)),
  ]);
}
