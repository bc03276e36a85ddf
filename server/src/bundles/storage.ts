import { rm } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import type { ServiceContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import { listDirectory, removePathIfAbandoned } from '../storage/files.js';
import { loadPublishedManifest } from './manifest.js';
import type { TourBundleManifest } from './schemas.js';

// A younger file may belong to a revision that was saved during the cleanup.
const STALE_BUNDLE_MIN_AGE_MS = 10 * 60 * 1000;

export const getBundlesDirectory = (storageDirectory: string) =>
  path.join(storageDirectory, 'bundles');

export function getBundlePath(storageDirectory: string, { tour }: TourBundleManifest): string {
  return path.join(getBundlesDirectory(storageDirectory), tour.id, `${tour.contentRevision}.zip`);
}

export async function listBundledTourIds(storageDirectory: string): Promise<string[]> {
  const names = await listDirectory(getBundlesDirectory(storageDirectory));
  // File managers and NFS leave entries of their own.
  return names.filter((name) => z.guid().safeParse(name).success);
}

export async function deleteTourBundles(
  storageDirectory: string,
  tourIds: string[],
): Promise<void> {
  for (const tourId of tourIds) {
    const directory = path.join(getBundlesDirectory(storageDirectory), tourId);
    await rm(directory, { recursive: true, force: true });
  }
}

function ignoreMissingTour(error: unknown): null {
  if (error instanceof ApiError && error.code === 'tour_not_found') return null;
  throw error;
}

/** Removes the bundles of earlier content revisions, and of tours that are no longer published. */
export async function deleteStaleBundles(context: ServiceContext): Promise<void> {
  const { config } = context;
  const bundlesDirectory = getBundlesDirectory(config.storageDirectory);
  for (const tourId of await listBundledTourIds(config.storageDirectory)) {
    const manifest = await loadPublishedManifest(context, tourId).catch(ignoreMissingTour);
    if (!manifest) {
      await deleteTourBundles(config.storageDirectory, [tourId]);
      continue;
    }
    const currentPath = getBundlePath(config.storageDirectory, manifest);
    for (const fileName of await listDirectory(path.dirname(currentPath))) {
      const filePath = path.join(bundlesDirectory, tourId, fileName);
      if (filePath !== currentPath) await removePathIfAbandoned(filePath, STALE_BUNDLE_MIN_AGE_MS);
    }
  }
}
