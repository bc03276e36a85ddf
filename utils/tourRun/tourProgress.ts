import type { Tour, TourStop } from '@/types/api';
import { calculateDistanceM } from '@/utils/geometry';

export type NarrationSource = 'recording' | 'speech';

export interface ResumePoint {
  source: NarrationSource;
  /** Seconds for a recording, sentences for speech. */
  position: number;
}

/** Refers to stops by ID, so that it stays valid when the tour's owner reorders or removes stops. */
export interface TourProgress {
  /** The stop on the card. */
  currentStopId: string | null;
  /** In order of arrival. */
  visitedStopIds: string[];
  /** Visited stops that were heard to the end, read, or skipped with Next. */
  playedStopIds: string[];
  /** By stop ID, for pending stops that have started. These never start by themselves again. */
  resumePoints: Record<string, ResumePoint>;
  startedAt: string;
  /** True after a start at a later stop: the first stop then follows the last. */
  isCircular?: boolean;
}

export function createTourProgress(
  tour: Tour,
  startedAt: string,
  startStop = tour.stops[0],
): TourProgress {
  return {
    currentStopId: startStop?.id ?? null,
    visitedStopIds: [],
    playedStopIds: [],
    resumePoints: {},
    startedAt,
    isCircular: startStop?.id !== tour.stops[0]?.id,
  };
}

export function findStop(tour: Tour, stopId: string | null | undefined): TourStop | undefined {
  return tour.stops.find((stop) => stop.id === stopId);
}

export function isStopVisited(progress: TourProgress, stop: TourStop): boolean {
  return progress.visitedStopIds.includes(stop.id);
}

/** A stop is pending from the arrival until it is played: first `queued`, then `started`. */
export type StopStatus = 'unvisited' | 'queued' | 'started' | 'played';

export function getStopStatus(progress: TourProgress, stop: TourStop): StopStatus {
  if (!isStopVisited(progress, stop)) return 'unvisited';
  if (progress.playedStopIds.includes(stop.id)) return 'played';
  return progress.resumePoints[stop.id] ? 'started' : 'queued';
}

export function isStopPending(progress: TourProgress, stop: TourStop): boolean {
  return isStopVisited(progress, stop) && !progress.playedStopIds.includes(stop.id);
}

/** In order of arrival, without the stops that were removed from the tour. */
export function listVisitedStops(tour: Tour, progress: TourProgress): TourStop[] {
  return progress.visitedStopIds.flatMap((stopId) => findStop(tour, stopId) ?? []);
}

export function listPendingStops(tour: Tour, progress: TourProgress): TourStop[] {
  return listVisitedStops(tour, progress).filter((stop) => isStopPending(progress, stop));
}

/** The pending stop that is next to start by itself. */
export function findQueuedStop(tour: Tour, progress: TourProgress): TourStop | undefined {
  return listPendingStops(tour, progress).find((stop) => !progress.resumePoints[stop.id]);
}

export function markVisited(progress: TourProgress, stop: TourStop): TourProgress {
  if (isStopVisited(progress, stop)) return progress;
  return { ...progress, visitedStopIds: [...progress.visitedStopIds, stop.id] };
}

/** Has no effect before the arrival, so that a stop which was previewed still plays there. */
export function markPlayed(progress: TourProgress, stop: TourStop): TourProgress {
  if (!isStopPending(progress, stop)) return progress;
  const resumePoints = { ...progress.resumePoints };
  delete resumePoints[stop.id];
  return { ...progress, playedStopIds: [...progress.playedStopIds, stop.id], resumePoints };
}

export function markStarted(
  progress: TourProgress,
  stop: TourStop,
  resumePoint: ResumePoint,
): TourProgress {
  if (!isStopPending(progress, stop)) return progress;
  return { ...progress, resumePoints: { ...progress.resumePoints, [stop.id]: resumePoint } };
}

export function markCurrent(progress: TourProgress, stop: TourStop): TourProgress {
  return progress.currentStopId === stop.id ? progress : { ...progress, currentStopId: stop.id };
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

/** When the current stop was removed from the tour, the first unvisited stop replaces it. */
export function findCurrentStop(tour: Tour, progress: TourProgress): TourStop | undefined {
  return (
    findStop(tour, progress.currentStopId) ??
    tour.stops.find((stop) => !isStopVisited(progress, stop)) ??
    tour.stops.at(-1)
  );
}

/** The stop to which Next leads from `stop`. */
export function findFollowingStop(
  tour: Tour,
  progress: TourProgress,
  stop: TourStop,
): TourStop | undefined {
  const followingStop = tour.stops[tour.stops.indexOf(stop) + 1];
  if (followingStop || !progress.isCircular) return followingStop;
  return tour.stops.find((other) => other !== stop && !isStopVisited(progress, other));
}

/**
 * The stop that the visitor is walking to: the one on the card if it is unvisited, otherwise the
 * next unvisited stop in the direction of the last two arrivals, and then the missed ones.
 */
export function findTargetStop(tour: Tour, progress: TourProgress): TourStop | undefined {
  const isUnvisited = (stop: TourStop) => !isStopVisited(progress, stop);
  const currentStop = findCurrentStop(tour, progress);
  if (!currentStop || isUnvisited(currentStop)) return currentStop;

  const [latestStop = currentStop, previousStop] = listVisitedStops(tour, progress).reverse();
  if (progress.isCircular && latestStop === tour.stops.at(-1)) return tour.stops.find(isUnvisited);
  const isBackward =
    previousStop && tour.stops.indexOf(previousStop) > tour.stops.indexOf(latestStop);
  const stops = isBackward ? [...tour.stops].reverse() : tour.stops;
  const stopAhead = stops.slice(stops.indexOf(latestStop)).find(isUnvisited);
  if (stopAhead) return stopAhead;

  // From the tour's end, go round to its other end if that is nearer than turning back.
  const stopBehind = stops.filter(isUnvisited).at(-1);
  const [firstStop] = stops;
  const canWrapAround = previousStop && latestStop === stops.at(-1);
  if (!stopBehind || !canWrapAround || !firstStop || !isUnvisited(firstStop)) return stopBehind;
  const measureDistanceM = ({ place }: TourStop) => calculateDistanceM(latestStop.place, place);
  return measureDistanceM(firstStop) < measureDistanceM(stopBehind) ? firstStop : stopBehind;
}
