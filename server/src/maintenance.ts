import path from 'node:path';

import { deleteExpiredEmailCodes } from './auth/queries.js';
import { deleteStaleBundles } from './bundles/storage.js';
import type { AppDependencies, ServiceContext } from './context.js';
import { renewContentVersion } from './database/contentVersion.js';
import { deleteOrphanedDirectories } from './deleteOrphanedDirectories.js';
import { deleteExpiredRateLimits } from './http/rateLimit.js';
import { schedulePreviewRenders } from './map-scans/renderPreview.js';
import { deleteRejectedProposalMedia, deleteUnattachedMedia } from './media/cleanup.js';
import { deleteOrphanedMediaFiles } from './media/orphans.js';
import { stripStoredMedia } from './media/stripStoredMedia.js';
import { sendDigests } from './overview/digest.js';
import { sendDecisionMails } from './proposals/decisionMails.js';
import { getTemporaryDirectory, listDirectory, removePathIfAbandoned } from './storage/files.js';
import { scheduleTourRouteRefresh } from './tours/routeRefresh.js';
import { deleteExpiredSessions } from './users/sessions.js';

const MAINTENANCE_INTERVAL_MS = 15 * 60 * 1000;

async function deleteAbandonedTemporaryFiles({ config }: ServiceContext): Promise<void> {
  const directory = getTemporaryDirectory(config.storageDirectory);
  for (const name of await listDirectory(directory)) {
    await removePathIfAbandoned(path.join(directory, name));
  }
}

/** Each task must be safe to run on several instances at once. */
const TASKS: Record<string, (context: AppDependencies) => Promise<unknown>> = {
  deleteExpiredSessions: ({ pool }) => deleteExpiredSessions(pool),
  deleteExpiredEmailCodes: ({ pool }) => deleteExpiredEmailCodes(pool),
  deleteExpiredRateLimits: ({ pool }) => deleteExpiredRateLimits(pool),
  renewContentVersion: ({ pool }) => renewContentVersion(pool),
  sendDecisionMails,
  sendDigests,
  deleteAbandonedTemporaryFiles,
  deleteRejectedProposalMedia,
  deleteUnattachedMedia,
  deleteOrphanedMediaFiles,
  deleteOrphanedDirectories,
  // Covers an upgrade, a command's edits, and a process that exited before it had finished.
  scheduleTourRouteRefresh: async (context) => scheduleTourRouteRefresh(context),
  schedulePreviewRenders: async (context) => schedulePreviewRenders(context),
  deleteStaleBundles,
  stripStoredMedia,
};

export async function runMaintenance(context: AppDependencies): Promise<void> {
  for (const [task, runTask] of Object.entries(TASKS)) {
    await runTask(context).catch((error: unknown) => {
      context.logger.error({ err: error, task }, 'Maintenance task failed');
    });
  }
}

/** Runs the tasks now and then periodically. The returned function stops them. */
export function scheduleMaintenance(context: AppDependencies): () => Promise<void> {
  let latestRun = runMaintenance(context);
  const interval = setInterval(() => {
    latestRun = latestRun.then(() => runMaintenance(context));
  }, MAINTENANCE_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    return latestRun;
  };
}
