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

  /** The entries without a record, such as those of a terminated download. */
  async function listUnrecordedPaths(): Promise<string[]> {
    const names = await files.listDirectory(DOWNLOADS_DIRECTORY);
    const { records } = recordStore.getState();
    return names
      .map((name) => `${DOWNLOADS_DIRECTORY}/${name}`)
      .filter((path) => !records.some((record) => record.directoryPath === path));
  }

  /** Replaces unreadable records with new ones, from the bundles that they described. */
  async function rebuildRecords(): Promise<void> {
    const records = [...recordStore.getState().records];
    for (const directoryPath of await listUnrecordedPaths()) {
      const tour = (await readBundle(files, directoryPath).catch(ignoreError))?.tour;
      if (!tour || records.some(({ tourId }) => tourId === tour.id)) continue;
      const downloadedAt = new Date().toISOString();
      records.push({ tourId: tour.id, directoryPath, bytes: tour.bundleBytes, downloadedAt });
    }
    recordStore.setState({ records });
  }

  async function removeUnrecordedFiles(): Promise<void> {
    for (const path of await listUnrecordedPaths()) await files.remove(path);
  }

  async function loadDownloads(): Promise<void> {
    if (recordStore.isDamaged()) await rebuildRecords().catch(ignoreError);
    else await removeUnrecordedFiles().catch(ignoreError);
    const { records } = recordStore.getState();
    store.setState({ downloads: (await Promise.all(records.map(loadDownload))).flat() });
  }

  let downloadsLoad: Promise<void> | null = null;

  /** Call it before adding a download. It repeats a failed read of the records. */
  async function ensureRecordsLoaded(): Promise<void> {
    // Without its records, every download would count as unrecorded and be deleted.
    if (!(await recordStore.ensureLoaded())) throw new Error('The download records cannot be read');
    await (downloadsLoad ??= loadDownloads());
  }

  const hydration = ensureRecordsLoaded().catch(ignoreError);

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
