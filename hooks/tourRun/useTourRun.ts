import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { isNotFoundError } from '@/services/api/ApiError';
import type { Tour, TourStop } from '@/types/api';
import { calculateDistanceM } from '@/utils/geometry';
import { isAtStop } from '@/utils/tourRun/arrivalPolicy';
import { getCurrentStopIndex, type TourProgress } from '@/utils/tourRun/tourProgress';

import { useTour } from '../content/useTours';
import { useCanDetectArrival, useLocationFix } from '../location/useLocation';
import { useAnnouncement } from '../useAnnouncement';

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

export function useTourProgress(tourId: string | undefined): TourProgress | undefined {
  return useStore(useServices().tourRun.progressStore, ({ progressByTourId }) =>
    tourId === undefined ? undefined : progressByTourId[tourId],
  );
}

const MIN_MOVEMENT_M = 3;

/** `distanceM` is null while there is no fix, or only an approximate one. */
export function useDistanceToStop(stop: TourStop): { distanceM: number | null; isHere: boolean } {
  const fix = useLocationFix(MIN_MOVEMENT_M);
  const canDetectArrival = useCanDetectArrival();
  if (!fix || !canDetectArrival) return { distanceM: null, isHere: false };
  return { distanceM: calculateDistanceM(fix, stop.place), isHere: isAtStop(fix, stop) };
}

/** Tells a screen reader about the most recently visited stop. */
export function useArrivalAnnouncement({ tour, progress }: TourRun): void {
  const { t } = useTranslation();
  const index = tour.stops.findIndex((stop) => stop.id === progress.visitedStopIds.at(-1));
  const title = tour.stops[index]?.place.title;
  useAnnouncement(title && t('tourRun.arrived', { number: index + 1, title }));
}

/** Passes the owner's edits to the running tour `tourId`, and stops it once it is withdrawn. */
export function useRunningTourRefresh(tourId: string): void {
  const { tourRun } = useServices();
  const { data: latestTour, error } = useTour(tourId);
  const isWithdrawn = isNotFoundError(error);
  useEffect(() => {
    if (isWithdrawn) void tourRun.stop();
    else if (latestTour) tourRun.updateTour(latestTour);
  }, [isWithdrawn, latestTour, tourRun]);
}
