import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { TourStop } from '@/types/api';
import { calculateDistanceM } from '@/utils/geometry';
import { isAtStop } from '@/utils/tourRun/arrivalPolicy';
import { findStopRecording } from '@/utils/tourRun/stopContent';
import { findCurrentStop, type TourProgress } from '@/utils/tourRun/tourProgress';
import type { TourRun } from '@/utils/tourRun/tourRun';

import { useTour } from '../content/useTours';
import { useCanDetectArrival, useLocationFix } from '../location/useLocation';
import { useAnnouncement } from '../useAnnouncement';
import { usePreference } from '../usePreferences';

export interface TourRunView extends Pick<TourRun, 'tour' | 'progress' | 'tracking'> {
  stop: TourStop;
  stopIndex: number;
}

/** The running tour and its current stop, or null. */
export function useTourRun(): TourRunView | null {
  const { store } = useServices().tourRun;
  const tour = useStore(store, ({ run }) => run?.tour);
  const progress = useStore(store, ({ run }) => run?.progress);
  const tracking = useStore(store, ({ run }) => run?.tracking);
  if (!tour || !progress || !tracking) return null;
  const stop = findCurrentStop(tour, progress);
  return stop ? { tour, progress, tracking, stop, stopIndex: tour.stops.indexOf(stop) } : null;
}

export function useTourProgress(tourId: string | undefined): TourProgress | undefined {
  return useStore(useServices().tourRun.progressStore, ({ progressByTourId }) =>
    tourId === undefined ? undefined : progressByTourId[tourId],
  );
}

/** False for a stop without a recording, and while its transcript stands in for one that failed. */
export function useIsRecording(stop: TourStop): boolean {
  const recording = findStopRecording(stop, usePreference('isEasyLanguagePreferred'));
  return useStore(useServices().narration.store, ({ item }) =>
    item?.id === stop.id ? item.audioUri !== null : recording !== null,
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
export function useArrivalAnnouncement({ tour, progress }: TourRunView): void {
  const { t } = useTranslation();
  const index = tour.stops.findIndex((stop) => stop.id === progress.visitedStopIds.at(-1));
  const title = tour.stops[index]?.place.title;
  useAnnouncement(title && t('tourRun.arrived', { number: index + 1, title }));
}

const POLL_INTERVAL_MS = 1000;

/** Fixes drive a tour with the screen locked. This stands in for them while none arrive. */
export function useRunningTourPoll(): void {
  const { tourRun } = useServices();
  useEffect(() => {
    const intervalId = setInterval(tourRun.poll, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [tourRun]);
}

/** Passes the owner's edits to the running tour `tourId`. A withdrawn tour keeps running. */
export function useRunningTourRefresh(tourId: string): void {
  const { tourRun } = useServices();
  const latestTour = useTour(tourId).data;
  useEffect(() => {
    if (latestTour) tourRun.updateTour(latestTour);
  }, [latestTour, tourRun]);
}
