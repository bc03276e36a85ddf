import { createTransferStore, type Download } from '@/store/downloadStore';
import type { Tour } from '@/types/api';
import { ignoreError } from '@/utils/ignoreError';

import type { CoreServices } from '../createCoreServices';
import { DownloadError, DOWNLOADS_DIRECTORY, readBundle } from './bundleFiles';

/** The archive and its unpacked files exist together, and the system needs a reserve. */
const calculateRequiredBytes = (tour: Tour) => 2 * tour.bundleBytes + 5_000_000;

export function createDownloadService(core: CoreServices) {
  const { files, system } = core.adapters;
  const library = core.downloadLibrary;
  const transferStore = createTransferStore();
  const abortControllers = new Map<string, AbortController>();

  function setProgress(tourId: string, progress: number | undefined) {
    const { progressByTourId } = transferStore.getState();
    transferStore.setState({ progressByTourId: { ...progressByTourId, [tourId]: progress } });
  }

  async function assertFreeSpace(requiredBytes: number) {
    const freeBytes = await files.getFreeBytes();
    if (freeBytes < requiredBytes) {
      throw new DownloadError('storage-full', `freeBytes ${freeBytes} is below ${requiredBytes}`);
    }
  }

  /** Unpacks into a new directory, so that an earlier copy stays intact until this one is complete. */
  async function fetchBundle(tour: Tour, signal: AbortSignal): Promise<Download> {
    await assertFreeSpace(calculateRequiredBytes(tour));
    const directoryPath = `${DOWNLOADS_DIRECTORY}/${system.createUuid()}`;
    const archivePath = `${directoryPath}.zip`;
    try {
      await files.download({
        url: core.resolveUrl(`/tours/${tour.id}/bundle`),
        path: archivePath,
        signal,
        onProgress: (bytes) => setProgress(tour.id, Math.min(1, bytes / tour.bundleBytes)),
      });
      await files.unzip(archivePath, directoryPath);
      const manifest = await readBundle(files, directoryPath);
      if (signal.aborted) throw new Error(`The download of tour ${tour.id} was cancelled`);
      const downloadedAt = new Date().toISOString();
      return { tourId: tour.id, directoryPath, bytes: tour.bundleBytes, downloadedAt, manifest };
    } catch (error) {
      // The native errors for a full disk differ by platform, so measure before freeing the space.
      await assertFreeSpace(tour.bundleBytes).finally(() => files.remove(directoryPath));
      throw error;
    } finally {
      await files.remove(archivePath).catch(ignoreError);
    }
  }

  /** Does nothing while the tour is already downloading. A cancelled download resolves to false. */
  async function download(tour: Tour): Promise<boolean> {
    if (abortControllers.has(tour.id)) return false;
    const abortController = new AbortController();
    abortControllers.set(tour.id, abortController);
    setProgress(tour.id, 0);
    try {
      await library.ensureRecordsLoaded();
      await library.replaceDownload(tour.id, await fetchBundle(tour, abortController.signal));
      return true;
    } catch (error) {
      if (abortController.signal.aborted) return false;
      throw error;
    } finally {
      abortControllers.delete(tour.id);
      setProgress(tour.id, undefined);
      // The tour may have been edited or deleted since `tour` was fetched.
      void core.queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey.includes(tour.id),
      });
    }
  }

  function cancel(tourId: string): void {
    abortControllers.get(tourId)?.abort();
  }

  function remove(tourId: string): Promise<void> {
    cancel(tourId);
    return library.replaceDownload(tourId, null);
  }

  return { store: library.store, transferStore, cancel, download, remove };
}
