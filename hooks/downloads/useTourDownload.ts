import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { DownloadError } from '@/services/downloads/bundleFiles';
import type { Tour } from '@/types/api';

import { useDownload } from './useDownloads';

const ERROR_TOAST_DURATION_MS = 8000;

function selectErrorKey(error: unknown, isOffline: boolean) {
  const reason = error instanceof DownloadError ? error.reason : null;
  if (reason === 'storage-full') return 'downloads.storageFull';
  if (reason === 'unsupported-format') return 'downloads.unsupportedFormat';
  return isOffline ? 'errors.offline' : 'downloads.failed';
}

/** `tour` is the latest known revision. Results are toasts, as a download outlives its screen. */
export function useTourDownload(tour: Tour) {
  const { t } = useTranslation();
  const { connectivityStore, downloads } = useServices();
  const download = useDownload(tour.id);
  const percent = useStore(downloads.transferStore, ({ progressByTourId }) => {
    const progress = progressByTourId[tour.id];
    return progress === undefined ? null : Math.round(progress * 100);
  });

  async function startDownload() {
    try {
      if (await downloads.download(tour)) toast.success(t('downloads.completed'));
    } catch (error) {
      const message = t(selectErrorKey(error, connectivityStore.getState().isOffline));
      toast.error(message, { duration: ERROR_TOAST_DURATION_MS });
    }
  }

  return {
    isDownloaded: download !== undefined,
    isOutdated:
      download !== undefined && download.manifest.tour.contentRevision !== tour.contentRevision,
    /** Null unless a download is running. */
    percent,
    start: () => void startDownload(),
    cancel: () => downloads.cancel(tour.id),
  };
}
