import { useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/context/ServicesContext';
import { ApiError } from '@/services/api/ApiError';
import { fetchTourPage, type TourFilter } from '@/services/api/tours';
import {
  CURSOR_PAGING,
  getRetryIntervalMs,
  TOUR_LIST_QUERY_KEY,
  selectPageItems,
} from '@/services/queryOptions';
import type { Tour, TourSummary } from '@/types/api';
import type { TourCopy } from '@/types/tours';
import { omitWithdrawn } from '@/utils/omitWithdrawn';
import { isWalkId } from '@/utils/walks/walkId';

import { usePreviewTours } from '../topicPreview/useTopicPreview';
import { useWithdrawnIds } from './useWithdrawnIds';

/** Walks, and the tours that are downloaded, started or opened by code, each in its newest revision. */
export function useTourCopies(): TourCopy[] {
  return useStore(useServices().tourLibrary.store, ({ copies }) => copies);
}

export function useLocalTour(tourId: string): Tour | undefined {
  return useStore(
    useServices().tourLibrary.store,
    ({ copies }) => copies.find(({ tour }) => tour.id === tourId)?.tour,
  );
}

function useStartedTourIds(): string[] {
  return useStore(
    useServices().tourRun.progressStore,
    useShallow(({ progressByTourId }) => Object.keys(progressByTourId)),
  );
}

export function useStartedTours(): Tour[] {
  const startedIds = useStartedTourIds();
  return useTourCopies().flatMap(({ tour }) => (startedIds.includes(tour.id) ? [tour] : []));
}

/** Asks the server about the tours on the phone, and about started ones that may have returned. */
export function useLocalTourRevalidation(): void {
  const { tourLibrary } = useServices();
  const tourIds = new Set([...useStartedTourIds(), ...useTourCopies().map(({ tour }) => tour.id)]);
  useQueries({ queries: [...tourIds].map(tourLibrary.getQueryOptions), combine: () => null });
}

function matchesFilter(tour: TourSummary, { language, topicId }: TourFilter): boolean {
  return (!language || tour.language === language) && (!topicId || tour.topicId === topicId);
}

/**
 * `data` holds the tours of all pages loaded so far, curated tours first. The phone's tours that
 * those pages lack follow them, so that they are listed without a connection.
 */
export function useTours(filter: TourFilter) {
  const { apiClient, contentCache, withdrawals } = useServices();
  const localTours = useTourCopies().map(({ tour }) => tour);
  const withdrawnIds = useWithdrawnIds();
  const previewTours = usePreviewTours().data ?? [];
  const query = useInfiniteQuery({
    queryKey: [...TOUR_LIST_QUERY_KEY, filter],
    queryFn: ({ queryKey, pageParam }) =>
      contentCache.fetchWithCache(queryKey, async () => {
        const page = await fetchTourPage(apiClient, { ...filter, cursor: pageParam });
        withdrawals.reinstate(page.items);
        return page;
      }),
    ...CURSOR_PAGING,
    refetchInterval: getRetryIntervalMs,
    select: selectPageItems,
  });

  const publicTours = (query.data ?? []).filter(
    ({ id }) => !previewTours.some((tour) => tour.id === id),
  );
  const listedTours = [...previewTours, ...publicTours].map(
    (item) =>
      localTours.find(({ id, revision }) => id === item.id && revision > item.revision) ?? item,
  );
  const unlistedTours = localTours.filter(
    (tour) => !isWalkId(tour.id) && !listedTours.some(({ id }) => id === tour.id),
  );
  const tours = omitWithdrawn([...listedTours, ...unlistedTours], withdrawnIds).filter((tour) =>
    matchesFilter(tour, filter),
  );
  return { ...query, data: query.data || tours.length > 0 ? tours : undefined };
}

const WALK_NOT_FOUND_ERROR = new ApiError('tour_not_found', 'The walk is not on this phone', 404);

export function useTour(tourId: string) {
  const localTour = useLocalTour(tourId);
  const isWithdrawn = useWithdrawnIds().includes(tourId);
  const preview = usePreviewTours();
  const previewTour = preview.data?.find(({ id }) => id === tourId);
  const { data, error, refetch } = useQuery({
    ...useServices().tourLibrary.getQueryOptions(tourId),
    // Always revalidated on opening: a teacher may have edited or deleted the tour a moment ago.
    staleTime: 0,
    ...((previewTour || preview.isLoading) && { enabled: false }),
  });
  if (previewTour) return { data: previewTour, error: null, refetch };
  if (isWalkId(tourId) && !localTour)
    return { data: undefined, error: WALK_NOT_FOUND_ERROR, refetch };
  return { data: isWithdrawn ? undefined : (localTour ?? data), error, refetch };
}
