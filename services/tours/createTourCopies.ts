import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { FileAdapter } from '@/adapters/types';
import type { Download } from '@/store/downloadStore';
import {
  createSavedTourStore,
  createTourLibraryStore,
  type SavedTour,
} from '@/store/tourLibraryStore';
import type { Tour } from '@/types/api';
import type { TourCopy } from '@/types/tours';
import { isWalkId } from '@/utils/walks/walkId';

import { getTourQueryKey } from '../queryOptions';

/** Tours that were opened by code and are neither started nor downloaded. */
const MAX_CODE_TOUR_COUNT = 5;

interface TourCopyDependencies {
  files: FileAdapter;
  queryClient: QueryClient;
  downloadStore: StoreApi<{ downloads: Download[] }>;
  progressStore: StoreApi<{ progressByTourId: Record<string, unknown> }>;
  walkStore: StoreApi<{ walks: TourCopy[] }>;
  withdrawalStore: StoreApi<{ withdrawnIds: string[] }>;
  /** Resolves once the state behind the other dependencies has been read. */
  sourceHydration: Promise<unknown>;
}

const toDownloadedCopy = ({ manifest, downloadedAt }: Download): TourCopy => ({
  tour: manifest.tour,
  receivedAtMs: Date.parse(downloadedAt),
});

/** Decides which copy of a tour the phone shows, and keeps the tours that must open offline. */
export function createTourCopies(dependencies: TourCopyDependencies) {
  const { files, queryClient, downloadStore, progressStore, walkStore, withdrawalStore } =
    dependencies;
  const savedStore = createSavedTourStore(files);
  const store = createTourLibraryStore();

  /** In order of precedence. A saved tour is never older than its download. */
  const sources = [
    { store: walkStore, listCopies: () => walkStore.getState().walks },
    { store: savedStore, listCopies: (): TourCopy[] => savedStore.getState().savedTours },
    {
      store: downloadStore,
      listCopies: () => downloadStore.getState().downloads.map(toDownloadedCopy),
    },
  ];

  const isWithdrawn = (tourId: string) => withdrawalStore.getState().withdrawnIds.includes(tourId);

  function selectCopies(): void {
    const copies = sources
      .flatMap(({ listCopies }) => listCopies())
      .filter(({ tour }) => !isWithdrawn(tour.id))
      .filter(
        ({ tour }, index, all) => all.findIndex((copy) => copy.tour.id === tour.id) === index,
      );
    store.setState({ copies });
  }

  const findCopy = (tourId: string) =>
    store.getState().copies.find(({ tour }) => tour.id === tourId);
  const findSaved = (tourId: string) =>
    savedStore.getState().savedTours.find(({ tour }) => tour.id === tourId);
  const isStarted = (tourId: string) => tourId in progressStore.getState().progressByTourId;
  const isDownloaded = (tourId: string) =>
    downloadStore.getState().downloads.some((download) => download.tourId === tourId);

  function retainSaved(isRetained: (saved: SavedTour) => boolean): void {
    const { savedTours } = savedStore.getState();
    if (!savedTours.every(isRetained))
      savedStore.setState({ savedTours: savedTours.filter(isRetained) });
  }

  function removeUnneeded(): void {
    const isInUse = ({ tour }: SavedTour) => isStarted(tour.id) || isDownloaded(tour.id);
    const codeTours = savedStore
      .getState()
      .savedTours.filter((saved) => saved.wasOpenedByCode && !isInUse(saved))
      .slice(0, MAX_CODE_TOUR_COUNT);
    retainSaved((saved) => isInUse(saved) || codeTours.includes(saved));
  }

  function saveTour(tour: Tour, wasOpenedByCode = findSaved(tour.id)?.wasOpenedByCode ?? false) {
    const otherTours = savedStore
      .getState()
      .savedTours.filter((saved) => saved.tour.id !== tour.id);
    const copy = findCopy(tour.id);
    const isKnown = copy?.tour.contentRevision === tour.contentRevision;
    const receivedAtMs = copy && isKnown ? copy.receivedAtMs : Date.now();
    savedStore.setState({ savedTours: [{ tour, receivedAtMs, wasOpenedByCode }, ...otherTours] });
    removeUnneeded();
  }

  /** Call it with each response. A response wins even with a lower revision, as after a restore. */
  function updateTour(tour: Tour): void {
    const copy = findCopy(tour.id);
    const isChanged = copy && JSON.stringify(copy.tour) !== JSON.stringify(tour);
    if (isChanged || (!copy && isStarted(tour.id))) saveTour(tour);
  }

  function saveStartedTours(): void {
    for (const tourId of Object.keys(progressStore.getState().progressByTourId)) {
      if (isWalkId(tourId) || findSaved(tourId)) continue;

      const tour =
        findCopy(tourId)?.tour ?? queryClient.getQueryData<Tour>(getTourQueryKey(tourId));
      if (tour && !isWithdrawn(tourId)) saveTour(tour);
    }
    removeUnneeded();
  }

  function handleDownloads(downloads: Download[], previousDownloads: Download[]): void {
    for (const download of downloads.filter((item) => !previousDownloads.includes(item))) {
      const saved = findSaved(download.tourId);
      // An edit may have arrived while the bundle was being transferred.
      if (saved && saved.tour.revision <= download.manifest.tour.revision)
        saveTour(download.manifest.tour);
    }
    removeUnneeded();
  }

  sources.forEach((source) => source.store.subscribe(selectCopies));
  withdrawalStore.subscribe(selectCopies);
  const hydration = Promise.all([savedStore.hydration, dependencies.sourceHydration]).then(() => {
    saveStartedTours();
    progressStore.subscribe(saveStartedTours);
    downloadStore.subscribe((state, previous) =>
      handleDownloads(state.downloads, previous.downloads),
    );
  });

  return {
    store,
    hydration,
    updateTour,
    saveCodeTour: (tour: Tour) => saveTour(tour, true),
    async removeTour(tourId: string): Promise<void> {
      await savedStore.ensureLoaded();
      retainSaved(({ tour }) => tour.id !== tourId);
      await savedStore.eraseFromQuarantine(tourId);
    },
  };
}
