import path from 'node:path';

import { listDirectory } from './files.js';
import { defineOrphanMarkers } from './orphanMarkers.js';

const { createMarkers, deleteOrphans } = defineOrphanMarkers({
  markerDirectoryName: 'directory-markers',
  getBaseDirectory: (storageDirectory) => storageDirectory,
});

/** Call it before a step that may leave `directories` without a row. */
export function markDirectories(storageDirectory: string, directories: string[]): Promise<void> {
  const entryPaths = directories.map((directory) => path.relative(storageDirectory, directory));
  return createMarkers(storageDirectory, entryPaths);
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

/** Removes the marked directories whose grace period has ended, except `referencedDirectories`. */
export function deleteMarkedDirectories(
  storageDirectory: string,
  referencedDirectories: string[],
): Promise<void> {
  return deleteOrphans(storageDirectory, (entryPath) =>
    referencedDirectories.includes(path.join(storageDirectory, entryPath)),
  );
}
