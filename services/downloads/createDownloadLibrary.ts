import type { Adapters } from '@/adapters/types';
import {
  createDownloadRecordStore,
  createDownloadStore,
  type Download,
  type DownloadRecord,
} from '@/store/downloadStore';
import { ignoreError } from '@/utils/ignoreError';

import { DOWNLOADS_DIRECTORY, readBundle } from './bundleFiles';

/** The complete downloads on this phone. */
export function createDownloadLibrary({ files, keyValue }: Adapters) {
  const recordStore = createDownloadRecordStore(keyValue);
  const store = createDownloadStore();

  async function loadDownload(record: DownloadRecord): Promise<Download[]> {
    try {
      return [{ ...record, manifest: await readBundle(files, record.directoryPath) }];
    } catch {
      // An unreadable copy counts as not downloaded. Its record stays, as the fault may be temporary.
      return [];
    }
  }

  /** Deletes entries without a record, such as those of a terminated download. */
  async function removeUnrecordedFiles(records: DownloadRecord[]) {
    for (const name of await files.listDirectory(DOWNLOADS_DIRECTORY)) {
      const path = `${DOWNLOADS_DIRECTORY}/${name}`;
      if (!records.some((record) => record.directoryPath === path)) await files.remove(path);
    }
  }

  async function loadDownloads(): Promise<void> {
    const { records } = recordStore.getState();
    store.setState({ downloads: (await Promise.all(records.map(loadDownload))).flat() });
  }

  const hydration = recordStore.hydration.then(async () => {
    // Without its records, every download would count as unrecorded and be deleted.
    if (recordStore.hasReadError()) return;
    await loadDownloads();
    await removeUnrecordedFiles(recordStore.getState().records).catch(ignoreError);
  });

  /** Call it before adding a download, whose record would replace those that were not read. */
  async function ensureRecordsLoaded(): Promise<void> {
    await hydration;
    if (!recordStore.hasReadError()) return;
    await recordStore.rehydrate();
    if (recordStore.hasReadError()) throw new Error('The download records cannot be read');
    await loadDownloads();
  }

  /** Replaces the tour's earlier copy, whose files are deleted last. Null removes the tour. */
  async function replaceDownload(tourId: string, download: Download | null): Promise<void> {
    const isOtherTour = (record: DownloadRecord) => record.tourId !== tourId;
    const previousRecord = recordStore.getState().records.find((record) => !isOtherTour(record));
    if (!previousRecord && !download) return;
    const additions = download ? [download] : [];
    const addedRecords = additions.map(({ manifest: _manifest, ...record }) => record);

    store.setState({
      downloads: [...additions, ...store.getState().downloads.filter(isOtherTour)],
    });
    recordStore.setState({
      records: [...addedRecords, ...recordStore.getState().records.filter(isOtherTour)],
    });
    if (previousRecord) await files.remove(previousRecord.directoryPath).catch(ignoreError);
  }

  function findLocalUri(mediaUrl: string): string | undefined {
    const download = store.getState().downloads.find(({ manifest }) => mediaUrl in manifest.files);
    return (
      download && files.resolveUri(`${download.directoryPath}/${download.manifest.files[mediaUrl]}`)
    );
  }

  return { store, hydration, ensureRecordsLoaded, findLocalUri, replaceDownload };
}
