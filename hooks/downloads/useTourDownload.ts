import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { DownloadError } from '@/services/downloads/bundleFiles';
import type { Tour, TourSummary } from '@/types/api';

import { useLocalTour } from '../content/useTours';
import { useDownload } from './useDownloads';

const ERROR_TOAST_DURATION_MS = 8000;

function selectErrorKey(error: unknown, isOffline: boolean) {
  const reason = error instanceof DownloadError ? error.reason : null;
  if (reason === 'storage-full') return 'downloads.storageFull';
  if (reason === 'unsupported-format') return 'downloads.unsupportedFormat';
  return isOffline ? 'errors.offline' : 'downloads.failed';
}

/** True when the phone has seen newer content than the tour's download holds. */
export function useIsDownloadOutdated({ id, revision }: TourSummary): boolean {
  const downloadedTour = useDownload(id)?.manifest.tour;
  const latestTour = useLocalTour(id);
  if (!downloadedTour) return false;
  return (
    revision > downloadedTour.revision ||
    latestTour?.contentRevision !== downloadedTour.contentRevision
  );
}

/** `tour` is the latest known revision. Results are toasts, as a download outlives its screen. */
export function useTourDownload(tour: Tour) {
  const { t } = useTranslation();
  const { connectivityStore, downloads } = useServices();
  const download = useDownload(tour.id);
  const isOutdated = useIsDownloadOutdated(tour);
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
    isOutdated,
    percent,
    start: () => void startDownload(),
    cancel: () => downloads.cancel(tour.id),
  };
}
