import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { Download } from '@/store/downloadStore';

/** The newest download comes first. */
export function useDownloads(): Download[] {
  return useStore(useServices().downloads.store, (state) => state.downloads);
}

export function useDownload(tourId: string): Download | undefined {
  return useStore(useServices().downloads.store, ({ downloads }) =>
    downloads.find((download) => download.tourId === tourId),
  );
}
