import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { fileTypeFromFile } from 'file-type';

import { createBoundedQueue } from '../boundedQueue.js';
import type { ServiceContext } from '../context.js';
import { executeStatement, queryExists } from '../database/queries.js';
import { openScan } from '../historical-maps/scan.js';
import { ApiError, createFieldError } from '../http/errors.js';
import { LIMITS } from '../limits.js';
import { removeDirectory, writeDirectoryAtomically } from '../storage/directories.js';
import { findScan, getScan } from './queries.js';
import type { MapScan, ScanUpload } from './schemas.js';
import {
  createUrlKey,
  getScanDirectory,
  ORIGINAL_FILE_NAME,
  REDUCED_FILE_NAME,
} from './storage.js';

const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/tiff'];
// The largest texture that every supported phone can draw.
const REDUCED_SIZE = 4096;

const enqueueUpload = createBoundedQueue({ name: 'map scan', concurrency: 1, maxWaitingCount: 8 });

function throwUnreadableError(): never {
  throw new ApiError('unsupported_media_type', 'file: expected a complete JPEG, PNG or TIFF');
}

async function readScanSize(filePath: string) {
  const type = await fileTypeFromFile(filePath);
  if (!type || !ACCEPTED_TYPES.includes(type.mime)) throwUnreadableError();
  const image = openScan(filePath, { limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(throwUnreadableError)).autoOrient;
  const limit = LIMITS.imageMaxPixels;
  if (width * height > limit) {
    const message = `file: ${width} x ${height} exceeds ${limit} pixels`;
    throw new ApiError('payload_too_large', message, { limit });
  }
  return { width, height };
}

async function writeScanFiles(uploadPath: string, directory: string): Promise<void> {
  const reducedJpeg = await openScan(uploadPath)
    .resize(REDUCED_SIZE, REDUCED_SIZE, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwUnreadableError);
  await writeFile(path.join(directory, REDUCED_FILE_NAME), reducedJpeg);
  await rename(uploadPath, path.join(directory, ORIGINAL_FILE_NAME));
}

/** A repeated upload with the same `id` returns the stored scan. */
export function storeScan(
  { config, pool }: ServiceContext,
  { id, file, fileName }: ScanUpload,
): Promise<MapScan> {
  return enqueueUpload(async () => {
    const storedScan = await findScan(pool, id);
    if (storedScan) return storedScan;
    if (await queryExists(pool, 'SELECT FROM historical_maps WHERE id = $1', [id])) {
      throw createFieldError('id', `an imported historical map has the id ${id}`);
    }
    const { width, height } = await readScanSize(file);
    const directory = getScanDirectory(config.storageDirectory, id);
    // An earlier attempt may have ended between the files and the row.
    await removeDirectory(directory);
    await writeDirectoryAtomically(config.storageDirectory, directory, (temporaryDirectory) =>
      writeScanFiles(file, temporaryDirectory),
    );
    await executeStatement(
      pool,
      `INSERT INTO map_scans (id, file_name, width, height, image_key, problem)
       VALUES ($1, $2, $3, $4, $5, '{ "code": "too_few", "pointIds": [] }')`,
      [id, fileName, width, height, createUrlKey()],
    );
    return getScan(pool, id);
  });
}
