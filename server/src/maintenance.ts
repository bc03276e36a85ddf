import path from 'node:path';

import { deleteExpiredEmailCodes } from './auth/queries.js';
import { deleteStaleBundles } from './bundles/storage.js';
import type { ServiceContext } from './context.js';
import { deleteExpiredRateLimits } from './http/rateLimit.js';
import { deleteUnattachedMedia } from './media/cleanup.js';
import { getTemporaryDirectory, listDirectory, removePathIfOlder } from './storage/files.js';
import { refreshStaleTourRoutes } from './tours/tourRoutes.js';
import { deleteExpiredSessions } from './users/sessions.js';

const MAINTENANCE_INTERVAL_MS = 15 * 60 * 1000;
const TEMPORARY_FILE_MIN_AGE_MS = 6 * 60 * 60 * 1000;

async function deleteAbandonedTemporaryFiles({ config }: ServiceContext): Promise<void> {
  const directory = getTemporaryDirectory(config.storageDirectory);
  for (const name of await listDirectory(directory)) {
    await removePathIfOlder(path.join(directory, name), TEMPORARY_FILE_MIN_AGE_MS);
  }
}

/** Each task must be safe to run on several instances at once. */
const TASKS: Record<string, (context: ServiceContext) => Promise<unknown>> = {
  deleteExpiredSessions: ({ pool }) => deleteExpiredSessions(pool),
  deleteExpiredEmailCodes: ({ pool }) => deleteExpiredEmailCodes(pool),
  deleteExpiredRateLimits: ({ pool }) => deleteExpiredRateLimits(pool),
  deleteAbandonedTemporaryFiles,
  deleteUnattachedMedia,
  // Catches up when a process ended between a change of places and the new routes.
  refreshStaleTourRoutes,
  deleteStaleBundles,
};

export async function runMaintenance(context: ServiceContext): Promise<void> {
  for (const [task, runTask] of Object.entries(TASKS)) {
    await runTask(context).catch((error: unknown) => {
      context.logger.error({ err: error, task }, 'Maintenance task failed');
    });
  }
}

/** Runs the tasks now and then periodically. The returned function stops them. */
export function scheduleMaintenance(context: ServiceContext): () => Promise<void> {
  let latestRun = runMaintenance(context);
  const interval = setInterval(() => {
    latestRun = latestRun.then(() => runMaintenance(context));
  }, MAINTENANCE_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    return latestRun;
  };
}
