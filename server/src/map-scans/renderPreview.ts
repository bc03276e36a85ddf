import path from 'node:path';

import PQueue from 'p-queue';

import type { ServiceContext } from '../context.js';
import {
  executeStatement,
  queryOptionalRow,
  runInTransaction,
  type Queryable,
} from '../database/queries.js';
import type { TileSet } from '../historical-maps/queries.js';
import { readScanInfo } from '../historical-maps/scan.js';
import type { TileSetKey } from '../historical-maps/schemas.js';
import { getMapDirectory, getTileSetDirectory } from '../historical-maps/storage.js';
import { createScanSource, writeTileSet } from '../historical-maps/writeTileSet.js';
import { writeDirectoryAtomically } from '../storage/directories.js';
import { isExistingPath } from '../storage/files.js';
import { markSubdirectories } from '../storage/orphanDirectories.js';
import { toControlPoints } from './points.js';
import { getScan } from './queries.js';
import { getScanDirectory, ORIGINAL_FILE_NAME } from './storage.js';

const HEARTBEAT_INTERVAL_MS = 1000;
// A scan that exhausts the memory ends the process, and must not do so after every restart.
const MAX_ATTEMPT_COUNT = 3;
const LEASE_EXPIRY = `now() + interval '20 seconds'`;
const IS_CURRENT_RENDER = `id = $1 AND preview ->> 'version' = $2 AND preview_status = 'rendering'`;

// The waiting previews are rows, so this queue only keeps an instance to one render at a time.
const renderQueue = new PQueue({ concurrency: 1 });

/** Takes the lease of a preview that no instance is rendering. */
async function claimPreview(database: Queryable): Promise<TileSet | undefined> {
  await executeStatement(
    database,
    `UPDATE map_scans SET preview_status = 'failed'
     WHERE preview_status = 'rendering' AND render_lease_expires_at <= now()
       AND render_attempt_count >= $1`,
    [MAX_ATTEMPT_COUNT],
  );
  const row = await queryOptionalRow<{ preview: TileSet }>(
    database,
    `UPDATE map_scans
     SET render_lease_expires_at = ${LEASE_EXPIRY}, render_attempt_count = render_attempt_count + 1
     WHERE id = (
       SELECT id FROM map_scans
       WHERE preview_status = 'rendering' AND render_lease_expires_at <= now()
       ORDER BY render_lease_expires_at LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING preview`,
  );
  return row?.preview;
}

/** Stores the progress and extends the lease. `signal` aborts once that fails or matches no row. */
function startHeartbeat(database: Queryable, { id, version }: TileSet, getProgress: () => number) {
  const controller = new AbortController();
  const interval = setInterval(() => {
    executeStatement(
      database,
      `UPDATE map_scans SET preview_progress = $3, render_lease_expires_at = ${LEASE_EXPIRY}
       WHERE ${IS_CURRENT_RENDER}`,
      [id, version, getProgress()],
    ).then(
      (rowCount) => rowCount === 0 && controller.abort(),
      (error: unknown) => controller.abort(error),
    );
  }, HEARTBEAT_INTERVAL_MS);
  return { signal: controller.signal, stop: () => clearInterval(interval) };
}

/** Sets the final status, and marks the tile sets that are neither this preview nor published. */
export function finishPreview({ config, pool }: ServiceContext, { id, version }: TileSetKey) {
  return runInTransaction(pool, async (transaction) => {
    // A separate statement: a join that waited for this lock would miss a map published meanwhile.
    await executeStatement(transaction, 'SELECT FROM map_scans WHERE id = $1 FOR UPDATE', [id]);
    await executeStatement(
      transaction,
      `UPDATE map_scans SET preview_status = 'ready', preview_progress = 1 WHERE ${IS_CURRENT_RENDER}`,
      [id, version],
    );
    const row = await queryOptionalRow<{ versions: (string | null)[] }>(
      transaction,
      `SELECT ARRAY[preview ->> 'version', tile_version] AS versions
       FROM map_scans LEFT JOIN historical_maps USING (id) WHERE id = $1`,
      [id],
    );
    const mapDirectory = getMapDirectory(config.storageDirectory, id);
    await markSubdirectories(config.storageDirectory, mapDirectory, row?.versions);
  });
}

async function renderPreview(context: ServiceContext, tileSet: TileSet): Promise<void> {
  const { config, logger, pool } = context;
  const { storageDirectory } = config;
  let progress = 0;
  const { signal, stop } = startHeartbeat(pool, tileSet, () => progress);
  try {
    const scanPath = path.join(getScanDirectory(storageDirectory, tileSet.id), ORIGINAL_FILE_NAME);
    const points = toControlPoints(await getScan(pool, tileSet.id));
    const source = createScanSource(scanPath, await readScanInfo(scanPath), points);
    const tileSetDirectory = getTileSetDirectory(storageDirectory, tileSet);
    if (!(await isExistingPath(tileSetDirectory))) {
      await writeDirectoryAtomically(storageDirectory, tileSetDirectory, (directory) =>
        writeTileSet(directory, tileSet, source, {
          // More would take the thread pool and the event loop from the requests.
          concurrency: 1,
          signal,
          onProgress: (share) => (progress = share),
        }),
      );
    }
    await finishPreview(context, tileSet);
  } catch (error) {
    // An aborted render is superseded, or starts over when its lease has expired.
    if (signal.aborted) return;
    logger.error({ err: error, scanId: tileSet.id }, 'Rendering a map preview failed');
    const text = `UPDATE map_scans SET preview_status = 'failed' WHERE ${IS_CURRENT_RENDER}`;
    await executeStatement(pool, text, [tileSet.id, tileSet.version]);
  } finally {
    stop();
  }
}

async function renderWaitingPreviews(context: ServiceContext): Promise<void> {
  while (!context.pool.ending) {
    const tileSet = await claimPreview(context.pool);
    if (!tileSet) return;
    await renderPreview(context, tileSet);
  }
}

/** After the pool has ended, a running render stops at its next heartbeat. */
export function waitForPreviewRenders(): Promise<void> {
  return renderQueue.onIdle();
}

/** Renders the waiting previews in the background, also those that a stopped instance left. */
export function schedulePreviewRenders(context: ServiceContext): void {
  if (renderQueue.size > 0) return;
  renderQueue
    .add(() => renderWaitingPreviews(context))
    .catch((error: unknown) => context.logger.error({ err: error }, 'Map previews are delayed'));
}
