import { setTimeout } from 'node:timers/promises';

import { createBoundedQueue } from '../boundedQueue.js';

// A download to a slow phone needs little of the event loop, and must not hold up the others.
const MAX_SLOT_DURATION_MS = 250;

export const DOWNLOAD_SLOT_COUNT = 16;

const enqueueTask = createBoundedQueue({
  name: 'download',
  concurrency: DOWNLOAD_SLOT_COUNT,
  maxWaitingCount: 2000,
});

/**
 * Starts downloads in order. Hundreds at once would make every turn of the event loop long, and
 * all end together, as late as the last one does in the queue.
 */
export async function enqueueDownload(
  sendDownload: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  let download: Promise<void> | undefined;
  function startDownload() {
    download = sendDownload();
    return Promise.race([download, setTimeout(MAX_SLOT_DURATION_MS)]);
  }
  await enqueueTask(startDownload, { signal });
  await download;
}
