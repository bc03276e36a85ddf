import type { Tour } from '@/types/api';
import type { Coordinate, LocationFix } from '@/types/geo';
import { reduceTourRun } from '@/utils/tourRun/reduceTourRun';
import { createTourProgress } from '@/utils/tourRun/tourProgress';
import { createTourRun, type Playback, type TourRunEvent } from '@/utils/tourRun/tourRun';

import { generateFixes, type Random } from './generateFixes';

/** Long enough for the walker to reach further stops while one plays. */
const NARRATION_DURATION_MS = 90_000;

export const TOUR_COURSES = ['forwards', 'backwards', 'from the middle'] as const;
export type TourCourse = (typeof TOUR_COURSES)[number];

/** From the middle, the walker goes to the last stop, and then all the way back to the first. */
function getCoursePolyline({ polyline, stops }: Tour, course: TourCourse): Coordinate[] {
  if (course === 'forwards') return polyline;
  const reversed = [...polyline].reverse();
  if (course === 'backwards') return reversed;
  return [...polyline.slice(stops[Math.floor(stops.length / 2)]?.polylineIndex), ...reversed];
}

/** The IDs of the stops that start by themselves, in order. */
function listStartedStopIds(tour: Tour, fixes: LocationFix[]): string[] {
  let run = createTourRun(tour, createTourProgress(tour, new Date(0).toISOString()), 0);
  let narrationEndMs = 0;
  const startedStopIds: string[] = [];

  function applyEvent(event: TourRunEvent, nowMs: number) {
    const hasEnded = run.playback.status === 'audible' && nowMs >= narrationEndMs;
    const playback: Playback = hasEnded ? { ...run.playback, status: 'ended' } : run.playback;
    const transition = reduceTourRun(run, event, {
      nowMs,
      playback,
      isAutoplayEnabled: true,
      isCallActive: false,
      isManual: false,
      canSpeakDirections: true,
    });
    run = transition.run;
    for (const effect of transition.effects) {
      if (effect.type !== 'play') continue;
      startedStopIds.push(effect.stop.id);
      narrationEndMs = nowMs + NARRATION_DURATION_MS;
    }
  }

  for (const fix of fixes) applyEvent({ type: 'fixReceived', fix }, fix.timestampMs);
  while (run.playback.status === 'audible')
    applyEvent({ type: 'environmentChanged' }, narrationEndMs);
  return startedStopIds;
}

/** True when each stop plays exactly once; forwards, also in the tour's order. */
export function walkTour(tour: Tour, course: TourCourse, noiseM: number, random: Random): boolean {
  const fixes = generateFixes(getCoursePolyline(tour, course), noiseM, random);
  const startedStopIds = listStartedStopIds(tour, fixes);
  const expectedStopIds = tour.stops.map(({ id }) => id);
  if (course === 'forwards') return startedStopIds.join() === expectedStopIds.join();
  return startedStopIds.sort().join() === expectedStopIds.sort().join();
}
