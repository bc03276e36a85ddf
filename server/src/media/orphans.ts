import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ServiceContext } from '../context.js';
import { queryExists } from '../database/queries.js';
import { isAbandonedPath, listDirectory } from '../storage/files.js';
import { getMediaDirectory } from './storage.js';

// A file and its row cannot change in one transaction, so an empty marker of the file's name
// spans each change. Sweeping all files without a row would need no markers, but would empty the
// directory if DATABASE_URL were wrong.
const getMarkerDirectory = (storageDirectory: string) =>
  path.join(storageDirectory, 'media-markers');

/** Call it before a step that leaves `fileNames` without a row. */
export async function createOrphanMarkers(
  storageDirectory: string,
  fileNames: string[],
): Promise<void> {
  const directory = getMarkerDirectory(storageDirectory);
  await mkdir(directory, { recursive: true });
  for (const fileName of fileNames) await writeFile(path.join(directory, fileName), '');
}

export async function deleteOrphanMarkers(
  storageDirectory: string,
  fileNames: string[],
): Promise<void> {
  const directory = getMarkerDirectory(storageDirectory);
  for (const fileName of fileNames) await rm(path.join(directory, fileName), { force: true });
}

export async function deleteMediaFile(storageDirectory: string, fileName: string): Promise<void> {
  await rm(path.join(getMediaDirectory(storageDirectory), fileName), { force: true });
  await deleteOrphanMarkers(storageDirectory, [fileName]);
}

/** Removes the marked files that have no row, once their grace period has ended. */
export async function deleteOrphanedMediaFiles({ config, pool }: ServiceContext): Promise<void> {
  const { storageDirectory } = config;
  const directory = getMarkerDirectory(storageDirectory);
  for (const fileName of await listDirectory(directory)) {
    if (!(await isAbandonedPath(path.join(directory, fileName)))) continue;
    const isReferenced = await queryExists(
      pool,
      'SELECT FROM media WHERE file_name = $1 OR thumbnail_file_name = $1',
      [fileName],
    );
    if (!isReferenced) await deleteMediaFile(storageDirectory, fileName);
    else await deleteOrphanMarkers(storageDirectory, [fileName]);
  }
}
