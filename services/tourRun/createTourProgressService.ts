import type { KeyValueAdapter } from '@/adapters/types';
import { createTourProgressStore } from '@/store/tourProgressStore';
import type { Tour } from '@/types/api';
import { reduceTourRun, type TourRunEvent } from '@/utils/tourRun/reduceTourRun';
import { createTourProgress, type TourProgress } from '@/utils/tourRun/tourProgress';

export function createTourProgressService(storage: KeyValueAdapter) {
  const store = createTourProgressStore(storage);

  function getProgress(tour: Tour): TourProgress {
    const storedProgress = store.getState().progressByTourId[tour.id];
    return storedProgress ?? createTourProgress(tour, new Date().toISOString());
  }

  function saveProgress(tour: Tour, progress: TourProgress): void {
    const { progressByTourId } = store.getState();
    // Most fixes change nothing, and each setState writes to storage.
    if (progressByTourId[tour.id] === progress) return;
    store.setState({ progressByTourId: { ...progressByTourId, [tour.id]: progress } });
  }

  function applyEvent(tour: Tour, event: TourRunEvent): TourProgress {
    const progress = reduceTourRun(tour, getProgress(tour), event);
    saveProgress(tour, progress);
    return progress;
  }

  function removeProgress(tourId: string): void {
    const progressByTourId = { ...store.getState().progressByTourId };
    delete progressByTourId[tourId];
    store.setState({ progressByTourId });
  }

  return { store, applyEvent, getProgress, removeProgress, saveProgress };
}

export type TourProgressService = ReturnType<typeof createTourProgressService>;
