import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { removeDirectory } from './directories.js';
import { createTemporaryPath, ignoreMissingPath, isAbandonedPath, listDirectory } from './files.js';

interface OrphanMarkerOptions {
  markerDirectoryName: string;
  /** Each `entryPath` is relative to this directory. */
  getBaseDirectory(storageDirectory: string): string;
}

/**
 * A file or directory and its row cannot change in one transaction, so an empty marker, named by
 * the URL-encoded `entryPath`, spans each change. The entry outlasts its row by a grace period,
 * since the dump of a running backup may name it. Sweeping all entries without a row would need no
 * markers, but would empty the storage if DATABASE_URL were wrong.
 */
export function defineOrphanMarkers(options: OrphanMarkerOptions) {
  const getMarkerDirectory = (storageDirectory: string) =>
    path.join(storageDirectory, options.markerDirectoryName);
  const getMarkerPath = (storageDirectory: string, entryPath: string) =>
    path.join(getMarkerDirectory(storageDirectory), encodeURIComponent(entryPath));

  /** Call it before a step that may leave `entryPaths` without a row. It restarts their grace period. */
  async function createMarkers(storageDirectory: string, entryPaths: string[]): Promise<void> {
    await mkdir(getMarkerDirectory(storageDirectory), { recursive: true });
    for (const entryPath of entryPaths) {
      await writeFile(getMarkerPath(storageDirectory, entryPath), '');
    }
  }

  async function deleteMarkers(storageDirectory: string, entryPaths: string[]): Promise<void> {
    for (const entryPath of entryPaths) {
      await rm(getMarkerPath(storageDirectory, entryPath), { force: true });
    }
  }

  /** Renames it first, so that an import never takes a half-deleted directory for a complete one. */
  async function deleteEntry(storageDirectory: string, entryPath: string): Promise<void> {
    const sourcePath = path.join(options.getBaseDirectory(storageDirectory), entryPath);
    const temporaryPath = await createTemporaryPath(storageDirectory);
    await rename(sourcePath, temporaryPath).catch(ignoreMissingPath);
    await removeDirectory(temporaryPath);
    await deleteMarkers(storageDirectory, [entryPath]);
  }

  /** Removes each marker whose grace period has ended, and its entry unless `isReferenced`. */
  async function deleteOrphans(
    storageDirectory: string,
    isReferenced: (entryPath: string) => boolean | Promise<boolean>,
  ): Promise<void> {
    for (const markerName of await listDirectory(getMarkerDirectory(storageDirectory))) {
      const entryPath = decodeURIComponent(markerName);
      if (!(await isAbandonedPath(getMarkerPath(storageDirectory, entryPath)))) continue;
      if (await isReferenced(entryPath)) await deleteMarkers(storageDirectory, [entryPath]);
      else await deleteEntry(storageDirectory, entryPath);
    }
  }

  return { createMarkers, deleteMarkers, deleteEntry, deleteOrphans };
}
