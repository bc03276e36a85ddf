import type { Tour, TourStop } from '@/types/api';
import type { LocationFix } from '@/types/geo';
import { isAccurateFix } from '@/utils/geometry';

import { findArrivedStop } from './arrivalPolicy';
import { advanceGuidance, createLegGuidance } from './legGuidance';
import {
  isOutputBusy,
  observePlayback,
  playStop,
  recordPlayback,
  startDuePlayback,
  unloadPlayback,
} from './stopPlayback';
import {
  findCurrentStop,
  findFollowingStop,
  findQueuedStop,
  findStop,
  findTargetStop,
  getStopStatus,
  isStopPending,
  isStopVisited,
  listVisitedStops,
  markCurrent,
  markPlayed,
  markVisited,
} from './tourProgress';
import {
  extendTransition,
  type TourRun,
  type TourRunEnvironment,
  type TourRunEvent,
  type Transition,
} from './tourRun';

/** The signal is weak after this time without an accurate fix. */
export const SIGNAL_TIMEOUT_MS = 20_000;
/** An inaccurate fix this soon after an accurate one is an outlier, and shows no notice. */
const OUTLIER_INTERVAL_MS = 5000;

/** A stop that is already loaded, because the visitor started it on the way, does not restart. */
function visitStop(transition: Transition, stop: TourStop): Transition {
  const { run } = transition;
  if (isStopVisited(run.progress, stop)) return transition;
  const progress = recordPlayback({ ...run, progress: markVisited(run.progress, stop) });
  return extendTransition(transition, { progress });
}

function arriveAtStop(transition: Transition, stop: TourStop): Transition {
  const { run } = transition;
  if (isStopVisited(run.progress, stop)) return transition;
  const isSilenced = run.autoplayBlockedUntil === 'play';
  const visited = visitStop(transition, stop);
  const { progress } = visited.run;
  const arrived = extendTransition(visited, {
    progress: isOutputBusy(run) ? progress : markCurrent(progress, stop),
    autoplayBlockedUntil: isSilenced ? 'play' : null,
  });
  if (isSilenced && getStopStatus(progress, stop) === 'queued') {
    // The lock screen shows either the paused narration or the queued stop.
    const unloaded = unloadPlayback(arrived);
    return extendTransition(unloaded, {}, { type: 'vibrate' }, { type: 'showQueuedStop', stop });
  }
  // A place of remembrance vibrates only where that is the sole sign of the arrival.
  return stop.place.isSensitive ? arrived : extendTransition(arrived, {}, { type: 'vibrate' });
}

/** One fix can reach several stops that stand close together. */
function applyArrivals(transition: Transition, fix: LocationFix): Transition {
  const stop = findArrivedStop(transition.run.tour, transition.run.progress, fix);
  return stop ? applyArrivals(arriveAtStop(transition, stop), fix) : transition;
}

function markSignalWeak(transition: Transition): Transition {
  if (transition.run.tracking !== 'active') return transition;
  return extendTransition(transition, { tracking: 'weak' });
}

function applyFix(transition: Transition, fix: LocationFix, nowMs: number): Transition {
  const { lastAccurateFixMs, tracking } = transition.run;
  if (!isAccurateFix(fix)) {
    const isOutlier = lastAccurateFixMs !== null && nowMs - lastAccurateFixMs < OUTLIER_INTERVAL_MS;
    return isOutlier ? transition : markSignalWeak(transition);
  }
  return extendTransition(applyArrivals(transition, fix), {
    lastAccurateFixMs: nowMs,
    tracking: tracking === 'weak' ? 'active' : tracking,
  });
}

function selectStop(
  transition: Transition,
  stop: TourStop,
  { isManual, isAutoplayEnabled, isCallActive }: TourRunEnvironment,
): Transition {
  const selected = isManual ? visitStop(transition, stop) : transition;
  const { playback, progress } = selected.run;
  const isDue = isStopPending(progress, stop) && isAutoplayEnabled && !isCallActive;
  if (isDue || playback.status === 'audible') return playStop(selected, stop);
  return extendTransition(selected, { progress: markCurrent(progress, stop) });
}

/** The visitor is done with `stop`. Without location, that also says that they were there. */
function completeStop(transition: Transition, stop: TourStop, isManual: boolean): Transition {
  const visited = isManual ? visitStop(transition, stop) : transition;
  return extendTransition(visited, { progress: markPlayed(visited.run.progress, stop) });
}

function skipToNextStop(transition: Transition, environment: TourRunEnvironment): Transition {
  const { tour, progress } = transition.run;
  const stop = findCurrentStop(tour, progress);
  const nextStop = stop && findFollowingStop(tour, progress, stop);
  if (!stop || !nextStop) return transition;
  return selectStop(completeStop(transition, stop, environment.isManual), nextStop, environment);
}

function playCurrentStop(transition: Transition, isManual: boolean): Transition {
  const stop = findCurrentStop(transition.run.tour, transition.run.progress);
  if (!stop) return transition;
  return playStop(isManual ? visitStop(transition, stop) : transition, stop);
}

function togglePlayback(transition: Transition, isManual: boolean): Transition {
  const { tour, progress, playback } = transition.run;
  const isCurrentStopLoaded = playback.itemId === findCurrentStop(tour, progress)?.id;
  return isCurrentStopLoaded && playback.status === 'audible'
    ? extendTransition(transition, {}, { type: 'pause' })
    : playCurrentStop(transition, isManual);
}

function updateTour(transition: Transition, tour: Tour): Transition {
  const { run } = transition;
  const hasSameRoute = tour.contentRevision === run.tour.contentRevision;
  const updated = extendTransition(transition, {
    tour,
    guidance: hasSameRoute ? run.guidance : null,
  });
  // The narration of a removed stop would have no control left on the screen.
  const { itemId } = run.playback;
  return findStop(run.tour, itemId) && !findStop(tour, itemId) ? unloadPlayback(updated) : updated;
}

function startTracking(transition: Transition, nowMs: number): Transition {
  return extendTransition(
    transition,
    { tracking: 'active', trackingStartMs: nowMs, lastAccurateFixMs: null },
    { type: 'startTracking' },
  );
}

function applyEvent(
  transition: Transition,
  event: TourRunEvent,
  environment: TourRunEnvironment,
): Transition {
  const stop = 'stopId' in event ? findStop(transition.run.tour, event.stopId) : undefined;
  switch (event.type) {
    case 'environmentChanged':
      return transition;
    case 'fixReceived':
      return applyFix(transition, event.fix, environment.nowMs);
    case 'arrivalConfirmed': {
      if (!stop) return transition;
      // The visitor holds the phone, so a pause from outside the app no longer applies.
      return arriveAtStop(extendTransition(transition, { autoplayBlockedUntil: null }), stop);
    }
    case 'stopSelected':
      return stop ? selectStop(transition, stop, environment) : transition;
    case 'nextPressed':
      return skipToNextStop(transition, environment);
    case 'playbackToggled':
      return togglePlayback(transition, environment.isManual);
    case 'playRequested':
      return playCurrentStop(transition, environment.isManual);
    case 'headphonesDisconnected':
      return extendTransition(transition, { autoplayBlockedUntil: 'play', retrySource: null });
    case 'transcriptRead':
      return stop ? completeStop(transition, stop, environment.isManual) : transition;
    case 'tourUpdated':
      return updateTour(transition, event.tour);
    case 'trackingResumed':
      return startTracking(transition, environment.nowMs);
    case 'trackingTimedOut':
      return extendTransition(transition, { tracking: 'idle' }, { type: 'stopTracking' });
  }
}

function guideToTarget(
  transition: Transition,
  fix: LocationFix,
  { canSpeakDirections, isAutoplayEnabled, isCallActive }: TourRunEnvironment,
): Transition {
  const { run } = transition;
  const targetStop = findTargetStop(run.tour, run.progress);
  if (!targetStop || !isAccurateFix(fix)) return transition;
  const isSilenced = isCallActive || isOutputBusy(run) || run.autoplayBlockedUntil === 'play';
  const { guidance, direction } = advanceGuidance(
    run.guidance?.targetStopId === targetStop.id
      ? run.guidance
      : createLegGuidance(run.tour, targetStop, listVisitedStops(run.tour, run.progress).at(-1)),
    targetStop,
    fix,
    canSpeakDirections && isAutoplayEnabled && !isSilenced,
  );
  if (!direction) return extendTransition(transition, { guidance });
  return extendTransition(transition, { guidance }, { type: 'speakDirection', direction });
}

/** GPS outlasts the last narration: without location updates, iOS suspends the app between tracks. */
function updateTracking(transition: Transition, environment: TourRunEnvironment): Transition {
  const { run } = transition;
  const { tour, progress, tracking } = run;
  if (tour.stops.some((stop) => !isStopVisited(progress, stop))) {
    if (tracking === 'complete') return startTracking(transition, environment.nowMs);
    const elapsedMs = environment.nowMs - (run.lastAccurateFixMs ?? run.trackingStartMs);
    return elapsedMs >= SIGNAL_TIMEOUT_MS ? markSignalWeak(transition) : transition;
  }
  const isSilenced = run.autoplayBlockedUntil === 'play';
  const willPlay = environment.isAutoplayEnabled && findQueuedStop(tour, progress) !== undefined;
  if (tracking === 'complete' || isSilenced || willPlay || isOutputBusy(run)) return transition;
  return extendTransition(transition, { tracking: 'complete' }, { type: 'stopTracking' });
}

/** Events only change state. What plays, is spoken and is tracked then follows from that state. */
export function reduceTourRun(
  run: TourRun,
  event: TourRunEvent,
  environment: TourRunEnvironment,
): Transition {
  let transition = observePlayback({ run, effects: [] }, environment.playback);
  transition = applyEvent(transition, event, environment);
  transition = startDuePlayback(transition, environment);
  if (event.type === 'fixReceived') transition = guideToTarget(transition, event.fix, environment);
  return updateTracking(transition, environment);
}
