import { useServices } from '@/context/ServicesContext';
import { useDownload } from '@/hooks/downloads/useDownloads';
import { useIsOffline } from '@/hooks/useIsOffline';

import { usePublicQuery } from './usePublicQuery';

export function useTour(tourId: string) {
  const { downloads } = useServices();
  const downloadedTour = useDownload(tourId)?.manifest.tour;
  const isOffline = useIsOffline();
  return usePublicQuery(['tour', tourId], () => downloads.revalidateTour(tourId), {
    initialData: downloadedTour,
    // A newer revision may refer to media that is not on the phone.
    select: (tour) => (isOffline && downloadedTour) || tour,
    // Always revalidated on opening: a teacher may have edited or deleted the tour a moment ago.
    staleTime: 0,
  });
}
