import { queryOptions } from '@tanstack/react-query';

import type { Tour } from '@/types/api';
import { ignoreError } from '@/utils/ignoreError';
import { isWalkId } from '@/utils/walks/walkId';

import type { AccountService } from '../account/createAccountService';
import { fetchTourByCode } from '../api/tourAuthoring';
import { fetchTour } from '../api/tours';
import type { CoreServices } from '../createCoreServices';
import type { createDownloadService } from '../downloads/createDownloadService';
import {
  getRetryIntervalMs,
  getTourQueryKey,
  TOUR_LIST_QUERY_KEY,
  TOUR_QUERY_KEY,
} from '../queryOptions';
import type { createTourRunService } from '../tourRun/createTourRunService';
import type { WalkService } from '../walks/createWalkService';
import { createTourCopies } from './createTourCopies';

interface TourLibraryDependencies {
  account: AccountService;
  downloads: ReturnType<typeof createDownloadService>;
  tourRun: ReturnType<typeof createTourRunService>;
  walks: WalkService;
}

/** The tours on this phone. Every response for a single tour passes through it. */
export function createTourLibrary(
  core: CoreServices,
  { account, downloads, tourRun, walks }: TourLibraryDependencies,
) {
  const { apiClient, contentCache, queryClient, withdrawals } = core;
  const copies = createTourCopies({
    files: core.adapters.files,
    queryClient,
    downloadStore: downloads.store,
    progressStore: tourRun.progressStore,
    walkStore: walks.store,
    withdrawalStore: withdrawals.store,
    sourceHydration: Promise.all([
      core.downloadLibrary.hydration,
      tourRun.progressStore.hydration,
      withdrawals.store.hydration,
    ]),
  });
  const listServerTours = () =>
    copies.store.getState().copies.flatMap(({ tour }) => (isWalkId(tour.id) ? [] : tour));

  /** A running tour keeps its files until it ends, so that it can be finished offline. */
  async function removeWithdrawnDownloads(): Promise<void> {
    const runningTourId = tourRun.store.getState().run?.tour.id;
    for (const { tourId } of downloads.store.getState().downloads) {
      if (withdrawals.isWithdrawn(tourId) && tourId !== runningTourId)
        await downloads.remove(tourId);
    }
  }

  tourRun.store.subscribe(({ run }, previous) => {
    if (run?.tour.id !== previous.run?.tour.id) void removeWithdrawnDownloads();
  });

  /** The progress stays, in case the tour returns. */
  function removeCopies(tourId: string) {
    downloads.cancel(tourId);
    return Promise.allSettled([
      removeWithdrawnDownloads(),
      copies.removeTour(tourId),
      contentCache.removeEntries(getTourQueryKey(tourId)),
    ]);
  }

  async function revalidateTour(tourId: string): Promise<Tour> {
    const tour = await withdrawals.revalidateItem({
      id: tourId,
      notFoundCode: 'tour_not_found',
      fetchItem: () => fetchTour(apiClient, tourId),
      onWithdrawn: () => removeCopies(tourId),
    });
    copies.updateTour(tour);
    return tour;
  }

  const getQueryOptions = (tourId: string) =>
    queryOptions({
      queryKey: getTourQueryKey(tourId),
      queryFn: ({ queryKey }) =>
        contentCache.fetchWithCache(queryKey, () => revalidateTour(tourId)),
      refetchInterval: getRetryIntervalMs,
      enabled: !isWalkId(tourId),
    });

  /** A tour on the phone needs no request, since a code is never reused. */
  async function findTourIdByCode(code: string): Promise<string> {
    const localTour = listServerTours().find((tour) => tour.code === code);
    const tour = localTour ?? (await fetchTourByCode(apiClient, code));
    withdrawals.reinstate([tour]);
    copies.saveCodeTour(tour);
    return tour.id;
  }

  /** For a tour that cannot return. It also ends the tour if it is running. */
  async function eraseTour(tourId: string): Promise<void> {
    withdrawals.withdraw(tourId);
    await tourRun.finish(tourId);
    await removeCopies(tourId);
  }

  account.onAccountDeleted(async () => {
    await copies.hydration;
    // The phone may not know that a tour was this account's, so it asks the server about each.
    for (const { id, curated } of listServerTours()) {
      if (curated) continue;
      void revalidateTour(id).catch(async () => {
        if (withdrawals.isWithdrawn(id)) await eraseTour(id);
      });
    }
    for (const queryKey of [TOUR_QUERY_KEY, TOUR_LIST_QUERY_KEY]) {
      await contentCache.removeEntries(queryKey);
      void queryClient.resetQueries({ queryKey });
    }
  });

  return {
    store: copies.store,
    hydration: copies.hydration.then(removeWithdrawnDownloads),
    eraseTour,
    findTourIdByCode,
    getQueryOptions,
    revalidateTour,

    /** Fetches the tours on the phone that stop at the withdrawn `placeId`, and reroutes such walks. */
    revalidateToursAtPlace(placeId: string): void {
      walks.removePlace(placeId);
      for (const { id, stops } of listServerTours()) {
        if (stops.some(({ place }) => place.id === placeId)) revalidateTour(id).catch(ignoreError);
      }
    },
  };
}

export type TourLibrary = ReturnType<typeof createTourLibrary>;
