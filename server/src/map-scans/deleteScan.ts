import type { ServiceContext } from '../context.js';
import { executeStatement, runInTransaction } from '../database/queries.js';
import { getMapDirectory } from '../historical-maps/storage.js';
import { createFieldError } from '../http/errors.js';
import { markDirectories } from '../storage/orphanDirectories.js';
import { lockScan } from './queries.js';
import { getScanDirectory } from './storage.js';

export async function deleteScan({ config, pool }: ServiceContext, id: string): Promise<void> {
  const { storageDirectory } = config;
  await runInTransaction(pool, async (transaction) => {
    const { hasMap } = await lockScan(transaction, id);
    if (hasMap) throw createFieldError('id', `scan ${id} is published; hide its map instead`);
    await markDirectories(storageDirectory, [
      getScanDirectory(storageDirectory, id),
      getMapDirectory(storageDirectory, id),
    ]);
    await executeStatement(transaction, 'DELETE FROM map_scans WHERE id = $1', [id]);
  });
}
