import type { Tour, TourStop } from '@/types/api';

/** Refers to stops by ID, so that it stays valid when the tour's owner reorders or removes stops. */
export interface TourProgress {
  /** The stop on the card. */
  currentStopId: string | null;
  visitedStopIds: string[];
  /** Stops that were reached while another stop's narration was unfinished, in order of arrival. */
  queuedStopIds: string[];
  startedAt: string;
}

export function createTourProgress(tour: Tour, startedAt: string): TourProgress {
  return {
    currentStopId: tour.stops[0]?.id ?? null,
    visitedStopIds: [],
    queuedStopIds: [],
    startedAt,
  };
}

export function hasStop(tour: Tour, stopId: string | undefined): boolean {
  return tour.stops.some((stop) => stop.id === stopId);
}

export function isStopVisited(progress: TourProgress, stop: TourStop): boolean {
  return progress.visitedStopIds.includes(stop.id);
}

export type StopState = 'default' | 'current' | 'visited';

export function getStopState(
  stopId: string,
  currentStopId?: string,
  visitedStopIds: string[] = [],
): StopState {
  if (stopId === currentStopId) return 'current';
  return visitedStopIds.includes(stopId) ? 'visited' : 'default';
}

export function countVisitedStops(tour: Tour, progress: TourProgress): number {
  return tour.stops.filter((stop) => isStopVisited(progress, stop)).length;
}

/** When the current stop was removed from the tour, the first unvisited stop replaces it. */
export function getCurrentStopIndex(tour: Tour, progress: TourProgress): number {
  const index = tour.stops.findIndex((stop) => stop.id === progress.currentStopId);
  if (index !== -1) return index;
  const firstUnvisitedIndex = tour.stops.findIndex((stop) => !isStopVisited(progress, stop));
  return firstUnvisitedIndex === -1 ? tour.stops.length - 1 : firstUnvisitedIndex;
}

export function findLatestQueuedStop(tour: Tour, progress: TourProgress): TourStop | undefined {
  return tour.stops.find((stop) => stop.id === progress.queuedStopIds.at(-1));
}

/** The stop that the visitor is walking to: the first unvisited one from their latest stop on. */
export function findTargetStop(tour: Tour, progress: TourProgress): TourStop | undefined {
  const queuedStop = findLatestQueuedStop(tour, progress);
  const startIndex = queuedStop
    ? tour.stops.indexOf(queuedStop)
    : getCurrentStopIndex(tour, progress);
  return tour.stops.slice(startIndex).find((stop) => !isStopVisited(progress, stop));
}
