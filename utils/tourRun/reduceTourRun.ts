import type { Tour } from '@/types/api';
import type { LocationFix } from '@/types/geo';

import { findArrivedStop } from './arrivalPolicy';
import type { TourProgress } from './tourProgress';

export type TourRunEvent =
  | { type: 'fixReceived'; fix: LocationFix }
  | { type: 'stopSelected'; stopId: string }
  | { type: 'stopVisited'; stopId: string };

function markVisited(progress: TourProgress, stopId: string): TourProgress {
  if (progress.visitedStopIds.includes(stopId)) return progress;
  return { ...progress, visitedStopIds: [...progress.visitedStopIds, stopId] };
}

/** One fix can reach several stops that stand close together. */
function applyFix(tour: Tour, progress: TourProgress, fix: LocationFix): TourProgress {
  const stop = findArrivedStop(tour, progress, fix);
  if (!stop) return progress;
  const queuedStopIds = [...progress.queuedStopIds, stop.id];
  return applyFix(tour, { ...markVisited(progress, stop.id), queuedStopIds }, fix);
}

/** Selecting a queued stop keeps the arrivals after it. Selecting any other stop clears the queue. */
function selectStop(progress: TourProgress, stopId: string): TourProgress {
  const queueIndex = progress.queuedStopIds.indexOf(stopId);
  const queuedStopIds = queueIndex === -1 ? [] : progress.queuedStopIds.slice(queueIndex + 1);
  return { ...progress, currentStopId: stopId, queuedStopIds };
}

/** Returns `progress` itself when a fix reaches no stop. */
export function reduceTourRun(
  tour: Tour,
  progress: TourProgress,
  event: TourRunEvent,
): TourProgress {
  switch (event.type) {
    case 'fixReceived':
      return applyFix(tour, progress, event.fix);
    case 'stopSelected':
      return selectStop(progress, event.stopId);
    case 'stopVisited':
      return markVisited(progress, event.stopId);
  }
}
