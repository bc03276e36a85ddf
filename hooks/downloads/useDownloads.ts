import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/context/ServicesContext';
import type { Download } from '@/store/downloadStore';

import { useWithdrawnIds } from '../content/useWithdrawnIds';
import { useFormatters } from '../useFormatters';

/** The newest download comes first. */
export function useDownloads(): Download[] {
  const withdrawnIds = useWithdrawnIds();
  return useStore(
    useServices().downloads.store,
    useShallow(({ downloads }) => downloads.filter(({ tourId }) => !withdrawnIds.includes(tourId))),
  );
}

export function useDownload(tourId: string): Download | undefined {
  return useStore(useServices().downloads.store, ({ downloads }) =>
    downloads.find((download) => download.tourId === tourId),
  );
}

export function useDownloadSummary(): string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const downloads = useDownloads();
  if (downloads.length === 0) return t('downloads.none');
  const totalBytes = downloads.reduce((sum, { bytes }) => sum + bytes, 0);
  return t('downloads.summary', { count: downloads.length, size: formatBytes(totalBytes) });
}
