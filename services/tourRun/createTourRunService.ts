import { canDetectArrival } from '@/store/locationStore';
import { createTourProgressStore } from '@/store/tourProgressStore';
import { createTourRunStore } from '@/store/tourRunStore';
import type { Tour, TourStop } from '@/types/api';
import { reduceTourRun } from '@/utils/tourRun/reduceTourRun';
import { createTourProgress, type TourProgress } from '@/utils/tourRun/tourProgress';
import {
  createTourRun,
  type TourRunEffect,
  type TourRunEnvironment,
  type TourRunEvent,
} from '@/utils/tourRun/tourRun';

import type { CoreServices } from '../createCoreServices';
import type { NarrationService } from '../narration/createNarrationService';
import { createTourOutput } from './createTourOutput';

const TRACKING_CLIENT_ID = 'tour';

/**
 * Runs one tour at a time, outside React, so that it continues with the screen locked. It feeds
 * events to `reduceTourRun`, which makes every decision, and performs the effects.
 */
export function createTourRunService(
  core: CoreServices,
  narration: NarrationService,
  isNavigating: () => boolean,
) {
  const store = createTourRunStore();
  const progressStore = createTourProgressStore(core.adapters.keyValue);
  const output = createTourOutput(core, narration);
  const eventQueue: TourRunEvent[] = [];
  let isDispatching = false;
  let releaseSession: (() => void) | null = null;

  function readEnvironment(): TourRunEnvironment {
    const { isAutoplayEnabled, isGuidanceMuted } = core.preferencesStore.getState();
    return {
      nowMs: Date.now(),
      playback: output.readPlayback(),
      isAutoplayEnabled,
      isCallActive: core.adapters.audio.isCallActive(),
      isManual: !canDetectArrival(core.location.store.getState()),
      canSpeakDirections: !isGuidanceMuted && !isNavigating(),
    };
  }

  function saveProgress(tourId: string, progress: TourProgress): void {
    const { progressByTourId } = progressStore.getState();
    // Most events change nothing, and each setState writes to storage.
    if (progressByTourId[tourId] === progress) return;
    progressStore.setState({ progressByTourId: { ...progressByTourId, [tourId]: progress } });
  }

  function removeProgress(tourId: string): void {
    const progressByTourId = { ...progressStore.getState().progressByTourId };
    delete progressByTourId[tourId];
    progressStore.setState({ progressByTourId });
  }

  function startTracking(): Promise<void> {
    releaseSession ??= narration.retainSession();
    return core.location.startTracking(TRACKING_CLIENT_ID, {
      onFix(fix) {
        narration.poll();
        dispatch({ type: 'fixReceived', fix });
      },
      onIdle: () => dispatch({ type: 'trackingTimedOut' }),
    });
  }

  function stopTracking(): Promise<void> {
    releaseSession?.();
    releaseSession = null;
    return core.location.stopTracking(TRACKING_CLIENT_ID);
  }

  function performEffect(tour: Tour, effect: TourRunEffect): void {
    if (effect.type === 'startTracking') void startTracking();
    else if (effect.type === 'stopTracking') void stopTracking();
    else output.performEffect(tour, effect);
  }

  function applyEvent(event: TourRunEvent): void {
    const previousRun = store.getState().run;
    if (!previousRun) return;
    const { run, effects } = reduceTourRun(previousRun, event, readEnvironment());
    store.setState({ run });
    saveProgress(run.tour.id, run.progress);
    effects.forEach((effect) => performEffect(run.tour, effect));
  }

  /** An event that an effect causes waits until all effects of the current event have run. */
  function dispatch(event: TourRunEvent): void {
    eventQueue.push(event);
    if (isDispatching) return;
    isDispatching = true;
    try {
      for (let next = eventQueue.shift(); next; next = eventQueue.shift()) applyEvent(next);
    } finally {
      isDispatching = false;
    }
  }

  narration.store.subscribe((state, previous) => {
    const hasChanged =
      state.item !== previous.item ||
      state.status !== previous.status ||
      state.pausedBy !== previous.pausedBy;
    if (hasChanged) dispatch({ type: 'environmentChanged' });
  });
  narration.subscribeToPlayRequests(() => dispatch({ type: 'playRequested' }));
  core.adapters.audio.subscribeToDisconnection(() => dispatch({ type: 'headphonesDisconnected' }));

  /** Ends the running tour and its sound. The progress stays, so that the tour can be resumed. */
  function unloadRun(): void {
    dispatch({ type: 'environmentChanged' });
    store.setState({ run: null });
    output.silence();
  }

  async function startRun(tour: Tour, shouldResume: boolean, startStop?: TourStop): Promise<void> {
    await progressStore.ensureLoaded();
    unloadRun();
    const storedProgress = shouldResume && progressStore.getState().progressByTourId[tour.id];
    const progress =
      storedProgress || createTourProgress(tour, new Date().toISOString(), startStop);
    store.setState({ run: createTourRun(tour, progress, Date.now()) });
    saveProgress(tour.id, progress);
    await startTracking();
  }

  function stop(): Promise<void> {
    unloadRun();
    return stopTracking();
  }

  const isRunning = (tourId: string) => store.getState().run?.tour.id === tourId;

  /** Ends the tour `tourId`, if it is the running one, and clears its progress. */
  async function finish(tourId: string): Promise<void> {
    if (!isRunning(tourId)) return;
    const trackingEnd = stop();
    removeProgress(tourId);
    await trackingEnd;
  }

  return {
    store,
    progressStore,
    /** Continues from the stored progress, and replaces any other running tour. */
    start: (tour: Tour, startStop?: TourStop) => startRun(tour, true, startStop),
    restart: (tour: Tour, startStop?: TourStop) => startRun(tour, false, startStop),
    stop,
    finish,
    /** As `finish`, but also clears the progress of a tour that is not running. */
    async discard(tourId: string): Promise<void> {
      await finish(tourId);
      removeProgress(tourId);
    },
    confirmArrival: ({ id }: TourStop) => dispatch({ type: 'arrivalConfirmed', stopId: id }),
    markTranscriptRead: ({ id }: TourStop) => dispatch({ type: 'transcriptRead', stopId: id }),
    resumeTracking: () => dispatch({ type: 'trackingResumed' }),
    selectStop: ({ id }: TourStop) => dispatch({ type: 'stopSelected', stopId: id }),
    skipToNextStop: () => dispatch({ type: 'nextPressed' }),
    togglePlayback: () => dispatch({ type: 'playbackToggled' }),
    /** Notices calls and timeouts while no fixes arrive. */
    poll(): void {
      narration.poll();
      dispatch({ type: 'environmentChanged' });
    },
    /** Applies a newer revision of the running tour. */
    updateTour(tour: Tour): void {
      if (isRunning(tour.id)) dispatch({ type: 'tourUpdated', tour });
    },
  };
}
