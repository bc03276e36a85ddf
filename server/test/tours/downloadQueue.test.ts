import { EventEmitter, once } from 'node:events';

import { expect, test } from 'vitest';

import { DOWNLOAD_SLOT_COUNT, enqueueDownload } from '../../src/bundles/downloadQueue.js';

const { signal } = new AbortController();

test('downloads that do not end leave their slots to the next', async () => {
  const network = new EventEmitter().setMaxListeners(DOWNLOAD_SLOT_COUNT);
  const events: string[] = [];
  const slowDownloads = Array.from({ length: DOWNLOAD_SLOT_COUNT }, () =>
    enqueueDownload(async () => void (await once(network, 'drain')), signal),
  );
  const slowDownloadEnd = Promise.race(slowDownloads).then(() => events.push('slow'));

  await enqueueDownload(async () => void events.push('next'), signal);
  network.emit('drain');
  await slowDownloadEnd;

  expect(events).toEqual(['next', 'slow']);
});

test('a failed download rejects with its error', async () => {
  const download = enqueueDownload(() => Promise.reject(new Error('ENOENT')), signal);

  await expect(download).rejects.toThrow('ENOENT');
});
