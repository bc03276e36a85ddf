import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { removeDirectory } from './directories.js';
import { createTemporaryPath, ignoreMissingPath, isAbandonedPath, listDirectory } from './files.js';

// Like a media file, a directory outlasts its row by the age of a marker, since the dump of a
// running backup may name it. A marker's name is the directory's relative path, URL-encoded.
const getMarkerDirectory = (storageDirectory: string) =>
  path.join(storageDirectory, 'directory-markers');

/** Call it before a step that may leave `directories` without a row. It restarts their grace period. */
export async function markDirectories(
  storageDirectory: string,
  directories: string[],
): Promise<void> {
  const markerDirectory = getMarkerDirectory(storageDirectory);
  await mkdir(markerDirectory, { recursive: true });
  for (const directory of directories) {
    const markerName = encodeURIComponent(path.relative(storageDirectory, directory));
    await writeFile(path.join(markerDirectory, markerName), '');
  }
}

export async function markSubdirectories(
  storageDirectory: string,
  parentDirectory: string,
  excludedNames: (string | null)[] = [],
): Promise<void> {
  const directories = (await listDirectory(parentDirectory))
    .filter((name) => !excludedNames.includes(name))
    .map((name) => path.join(parentDirectory, name));
  await markDirectories(storageDirectory, directories);
}

/** Renames it first, so that an import never takes a half-deleted directory for a complete one. */
async function removeDirectoryAtomically(storageDirectory: string, directory: string) {
  const temporaryPath = await createTemporaryPath(storageDirectory);
  await rename(directory, temporaryPath).catch(ignoreMissingPath);
  await removeDirectory(temporaryPath);
}

/** Removes the marked directories whose grace period has ended, except `referencedDirectories`. */
export async function deleteMarkedDirectories(
  storageDirectory: string,
  referencedDirectories: string[],
): Promise<void> {
  const markerDirectory = getMarkerDirectory(storageDirectory);
  for (const markerName of await listDirectory(markerDirectory)) {
    const markerPath = path.join(markerDirectory, markerName);
    if (!(await isAbandonedPath(markerPath))) continue;
    const directory = path.join(storageDirectory, decodeURIComponent(markerName));
    if (!referencedDirectories.includes(directory)) {
      await removeDirectoryAtomically(storageDirectory, directory);
    }
    await rm(markerPath, { force: true });
  }
}
