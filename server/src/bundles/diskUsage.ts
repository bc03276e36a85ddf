import { rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { BYTES_PER_MB } from '../limits.js';
import { listDirectory } from '../storage/files.js';
import { deleteTourBundles, getBundlesDirectory, listBundledTourIds } from './storage.js';

const BUNDLE_DISK_LIMITS = { maxBytes: 2048 * BYTES_PER_MB, maxBundleCount: 500 };

/** Deletes the other revisions of the bundle's tour. A running download keeps its open file. */
export async function deleteSupersededBundles(bundlePath: string): Promise<void> {
  const directory = path.dirname(bundlePath);
  for (const fileName of await listDirectory(directory)) {
    const filePath = path.join(directory, fileName);
    if (filePath !== bundlePath) await rm(filePath, { force: true });
  }
}

async function listBundleFiles(storageDirectory: string) {
  const files = [];
  for (const tourId of await listBundledTourIds(storageDirectory)) {
    const directory = path.join(getBundlesDirectory(storageDirectory), tourId);
    for (const fileName of await listDirectory(directory)) {
      // Another build may have deleted it since.
      const stats = await stat(path.join(directory, fileName)).catch(() => null);
      if (stats) files.push({ tourId, byteCount: stats.size, builtAtMs: stats.mtimeMs });
    }
  }
  return files;
}

/** Deletes the oldest bundles beyond the limits, but never the newest. A request rebuilds one. */
export async function enforceBundleDiskLimits(
  storageDirectory: string,
  { maxBytes, maxBundleCount } = BUNDLE_DISK_LIMITS,
): Promise<void> {
  const files = await listBundleFiles(storageDirectory);
  files.sort((first, second) => second.builtAtMs - first.builtAtMs);
  let totalBytes = 0;
  for (const [index, { tourId, byteCount }] of files.entries()) {
    totalBytes += byteCount;
    const isBeyondLimits = totalBytes > maxBytes || index >= maxBundleCount;
    if (index > 0 && isBeyondLimits) await deleteTourBundles(storageDirectory, [tourId]);
  }
}
