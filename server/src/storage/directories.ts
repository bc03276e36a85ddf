import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { createTemporaryPath, flushToDisk } from './files.js';

export const removeDirectory = (directory: string) =>
  rm(directory, { recursive: true, force: true });

/** Lets `write` fill a temporary directory, then renames it, so that no reader sees a part of it. */
export async function writeDirectoryAtomically(
  storageDirectory: string,
  destinationDirectory: string,
  write: (temporaryDirectory: string) => Promise<void>,
): Promise<void> {
  const temporaryDirectory = await createTemporaryPath(storageDirectory);
  try {
    await mkdir(temporaryDirectory);
    await write(temporaryDirectory);
    // After a power cut, the renamed directory could otherwise hold empty files.
    for (const name of ['.', ...(await readdir(temporaryDirectory, { recursive: true }))]) {
      await flushToDisk(path.join(temporaryDirectory, name));
    }
    await mkdir(path.dirname(destinationDirectory), { recursive: true });
    await rename(temporaryDirectory, destinationDirectory);
    await flushToDisk(path.dirname(destinationDirectory));
  } finally {
    await removeDirectory(temporaryDirectory);
  }
}
