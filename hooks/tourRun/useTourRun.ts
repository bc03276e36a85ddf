import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { Tour, TourStop } from '@/types/api';
import { getCurrentStopIndex, type TourProgress } from '@/utils/tourRun/tourProgress';

import { useTourProgress } from './useTourProgress';

export interface TourRun {
  tour: Tour;
  progress: TourProgress;
  stop: TourStop;
  stopIndex: number;
}

/** The running tour and its current stop, or null. */
export function useTourRun(): TourRun | null {
  const tour = useStore(useServices().tourRun.store, (state) => state.tour);
  const progress = useTourProgress(tour?.id);
  if (!tour || !progress) return null;
  const stopIndex = getCurrentStopIndex(tour, progress);
  const stop = tour.stops[stopIndex];
  return stop ? { tour, progress, stop, stopIndex } : null;
}
