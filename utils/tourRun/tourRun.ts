import type { Tour, TourStop } from '@/types/api';
import type { LocationFix } from '@/types/geo';

import type { Direction, LegGuidance } from './legGuidance';
import type { NarrationSource, ResumePoint, TourProgress } from './tourProgress';

/** The app's one narration. `itemId` is a stop's ID, or that of another item, such as a place. */
export interface Playback extends ResumePoint {
  itemId: string | null;
  /** `pausedExternally` is a pause from the lock screen, or from disconnected headphones. */
  status:
    | 'idle'
    | 'audible'
    | 'pausedByUser'
    | 'pausedByCall'
    | 'pausedExternally'
    | 'ended'
    | 'failed';
}

export const IDLE_PLAYBACK: Playback = {
  itemId: null,
  status: 'idle',
  source: 'recording',
  position: 0,
};

/** All state of a running tour. Only `progress` outlives the process. */
export interface TourRun {
  tour: Tour;
  progress: TourProgress;
  playback: Playback;
  /** What must happen before a queued stop may start by itself. */
  autoplayBlockedUntil: 'arrival' | 'play' | null;
  /** Failures of the loaded stop's recording since it was started. */
  failureCount: number;
  /** The source of a retry that is due. It waits for the end of a call. */
  retrySource: NarrationSource | null;
  /** GPS is off when `idle`, after a time without movement, and when `complete`. */
  tracking: 'active' | 'weak' | 'idle' | 'complete';
  trackingStartMs: number;
  lastAccurateFixMs: number | null;
  guidance: LegGuidance | null;
}

/** What the reducer reads with each event, and does not own. */
export interface TourRunEnvironment {
  nowMs: number;
  playback: Playback;
  isAutoplayEnabled: boolean;
  isCallActive: boolean;
  /** Without precise location, the visitor's choice of a stop stands for an arrival. */
  isManual: boolean;
  /** False while guidance is muted, and while Navigation speaks its own directions. */
  canSpeakDirections: boolean;
}

export type TourRunEvent =
  | { type: 'environmentChanged' }
  | { type: 'fixReceived'; fix: LocationFix }
  | { type: 'arrivalConfirmed'; stopId: string }
  | { type: 'stopSelected'; stopId: string }
  | { type: 'nextPressed' }
  | { type: 'playbackToggled' }
  | { type: 'playRequested' }
  | { type: 'headphonesDisconnected' }
  | { type: 'transcriptRead'; stopId: string }
  | { type: 'tourUpdated'; tour: Tour }
  | { type: 'trackingResumed' }
  | { type: 'trackingTimedOut' };

export type OutputEffect =
  | ({ type: 'play'; stop: TourStop } & ResumePoint)
  | { type: 'pause' | 'resume' | 'unload' | 'vibrate' }
  | { type: 'showQueuedStop'; stop: TourStop }
  | { type: 'speakDirection'; direction: Direction };

export type TourRunEffect = OutputEffect | { type: 'startTracking' } | { type: 'stopTracking' };

/** A run, and the effects that the service must perform to match it, in order. */
export interface Transition {
  run: TourRun;
  effects: TourRunEffect[];
}

export function extendTransition(
  { run, effects }: Transition,
  changes: Partial<TourRun>,
  ...addedEffects: TourRunEffect[]
): Transition {
  return { run: { ...run, ...changes }, effects: [...effects, ...addedEffects] };
}

/** Stops that are still queued from an earlier run wait for Play, or for the next arrival. */
export function createTourRun(tour: Tour, progress: TourProgress, nowMs: number): TourRun {
  return {
    tour,
    progress,
    playback: IDLE_PLAYBACK,
    autoplayBlockedUntil: 'arrival',
    failureCount: 0,
    retrySource: null,
    tracking: 'active',
    trackingStartMs: nowMs,
    lastAccurateFixMs: null,
    guidance: null,
  };
}
