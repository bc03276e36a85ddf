import { randomUUID } from 'node:crypto';
import { access, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

// Longer than any upload, import or backup, on this instance or another.
const ABANDONED_PATH_MIN_AGE_MS = 6 * 60 * 60 * 1000;

/** Returns a new path in `<storageDirectory>/temporary`, whose leftovers a maintenance task removes. */
export async function createTemporaryPath(storageDirectory: string): Promise<string> {
  const directory = getTemporaryDirectory(storageDirectory);
  await mkdir(directory, { recursive: true });
  return path.join(directory, randomUUID());
}

export function getTemporaryDirectory(storageDirectory: string): string {
  return path.join(storageDirectory, 'temporary');
}

export async function flushToDisk(filePath: string): Promise<void> {
  const handle = await open(filePath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Lets `write` fill a temporary file, then renames it, so that no reader sees a partial file. */
export async function writeFileAtomically<Result>(
  storageDirectory: string,
  destinationPath: string,
  write: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = await createTemporaryPath(storageDirectory);
  try {
    const result = await write(temporaryPath);
    await flushToDisk(temporaryPath);
    await mkdir(path.dirname(destinationPath), { recursive: true });
    await rename(temporaryPath, destinationPath);
    await flushToDisk(path.dirname(destinationPath));
    return result;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export function isExistingPath(filePath: string): Promise<boolean> {
  return access(filePath).then(
    () => true,
    () => false,
  );
}

export function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** Returns the names in `directory`, and none if it does not exist. */
export async function listDirectory(directory: string): Promise<string[]> {
  return (await readdir(directory).catch(ignoreMissingPath)) ?? [];
}

/** Tells whether an entry has gone unmodified for `minAgeMs`, and so is no longer in use. */
export async function isAbandonedPath(
  entryPath: string,
  minAgeMs = ABANDONED_PATH_MIN_AGE_MS,
): Promise<boolean> {
  const stats = await stat(entryPath).catch(ignoreMissingPath);
  return stats !== undefined && Date.now() - stats.mtimeMs >= minAgeMs;
}

export async function removePathIfAbandoned(entryPath: string, minAgeMs?: number): Promise<void> {
  if (await isAbandonedPath(entryPath, minAgeMs)) {
    await rm(entryPath, { recursive: true, force: true });
  }
}
