import PQueue from 'p-queue';
import { createStore } from 'zustand';

import type { Adapters } from '@/adapters/types';
import { createWalkMediaStore } from '@/store/walkStore';
import { ignoreError } from '@/utils/ignoreError';

const MEDIA_DIRECTORY = 'walk-media';

const toPath = (url: string) => `${MEDIA_DIRECTORY}/${url.slice(url.lastIndexOf('/') + 1)}`;

export interface MediaSelection {
  /** Downloaded in this order when they are missing. */
  requiredUrls: string[];
  /** Every other file is deleted. */
  retainedUrls: string[];
}

/** The pictures and recordings of walks, which have no bundle on the server. */
export function createWalkMedia({ files, keyValue }: Adapters, apiBaseUrl: string) {
  const store = createWalkMediaStore(keyValue);
  const syncStore = createStore(() => ({ isSyncing: false }));
  const queue = new PQueue({ concurrency: 1 });
  queue.on('active', () => syncStore.setState({ isSyncing: true }));
  queue.on('idle', () => syncStore.setState({ isSyncing: false }));

  const isStored = (url: string) => store.getState().storedUrls.includes(url);

  async function downloadFile(url: string): Promise<void> {
    await files.download({ url: apiBaseUrl + url, path: toPath(url) });
    store.setState(({ storedUrls }) => ({ storedUrls: [...storedUrls, url] }));
  }

  /** Keeps only the retained URLs that have both a record and a file. */
  async function removeUnneeded(retainedUrls: string[]): Promise<void> {
    const names = await files.listDirectory(MEDIA_DIRECTORY);
    const paths = names.map((name) => `${MEDIA_DIRECTORY}/${name}`);
    const { storedUrls } = store.getState();
    const keptUrls = storedUrls.filter(
      (url) => retainedUrls.includes(url) && paths.includes(toPath(url)),
    );
    if (keptUrls.length < storedUrls.length) store.setState({ storedUrls: keptUrls });
    const keptPaths = keptUrls.map(toPath);
    for (const path of paths) if (!keptPaths.includes(path)) await files.remove(path);
  }

  /** `getSelection` is read again before each file. A file that fails waits for the next call. */
  function syncFiles(getSelection: () => MediaSelection): void {
    const task = async () => {
      if (!(await store.ensureLoaded())) return;
      await removeUnneeded(getSelection().retainedUrls);
      for (const url of getSelection().requiredUrls) {
        const isMissing = !isStored(url) && getSelection().requiredUrls.includes(url);
        if (isMissing) await downloadFile(url).catch(ignoreError);
      }
    };
    if (queue.size === 0) queue.add(task).catch(ignoreError);
  }

  const findLocalUri = (url: string) => (isStored(url) ? files.resolveUri(toPath(url)) : undefined);

  return { store, syncStore, findLocalUri, syncFiles };
}
