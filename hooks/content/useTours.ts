import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useDownloads } from '@/hooks/downloads/useDownloads';
import { fetchTourPage, type TourFilter } from '@/services/api/tours';
import { CURSOR_PAGING, PUBLIC_QUERY_KEY } from '@/services/queryOptions';
import type { TourSummary } from '@/types/api';

import { useDownload } from '../downloads/useDownloads';
import { useIsOffline } from '../useIsOffline';
import { usePublicQuery } from './usePublicQuery';

function matchesFilter(tour: TourSummary, { language, topicId }: TourFilter): boolean {
  return (!language || tour.language === language) && (!topicId || tour.topicId === topicId);
}

/**
 * `data` holds the tours of all pages loaded so far, curated tours first. Downloaded tours that
 * those pages lack follow them, so that they are listed without a connection.
 */
export function useTours(filter: TourFilter) {
  const { apiClient, publicQueryPersister } = useServices();
  const downloads = useDownloads();
  const query = useInfiniteQuery({
    queryKey: [...PUBLIC_QUERY_KEY, 'tours', filter],
    queryFn: ({ pageParam }) => fetchTourPage(apiClient, { ...filter, cursor: pageParam }),
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // The persister's type omits the paging context, which an infinite query's queryFn requires.
    persister: (queryFn, context, cachedQuery) =>
      publicQueryPersister(
        () => queryFn({ ...context, pageParam: undefined, direction: 'forward' }),
        context,
        cachedQuery,
      ),
  });

  const unlistedTours = downloads
    .map(({ manifest }) => manifest.tour)
    .filter((tour) => matchesFilter(tour, filter) && !query.data?.some(({ id }) => id === tour.id));
  if (unlistedTours.length === 0) return query;
  return { ...query, data: [...(query.data ?? []), ...unlistedTours] };
}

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
