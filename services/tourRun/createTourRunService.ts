import { isAudible } from '@/store/narrationStore';
import { createTourRunStore } from '@/store/tourRunStore';
import type { Tour, TourStop } from '@/types/api';
import { countVisitedStops, hasStop } from '@/utils/tourRun/tourProgress';

import type { CoreServices } from '../createCoreServices';
import type { NarrationService } from '../narration/createNarrationService';
import { createStopPlayback } from './createStopPlayback';
import { createTourProgressService } from './createTourProgressService';

const TRACKING_CLIENT_ID = 'tour';

/** Runs one tour at a time, outside React, so that it continues with the screen locked. */
export function createTourRunService(core: CoreServices, narration: NarrationService) {
  const store = createTourRunStore();
  const tourProgress = createTourProgressService(core.adapters.keyValue);
  const playback = createStopPlayback(core, narration, tourProgress);
  let releaseSession: (() => void) | null = null;

  function withRunningTour(action: (tour: Tour) => void): void {
    const { tour } = store.getState();
    if (tour) action(tour);
  }

  function stopTracking(): Promise<void> {
    releaseSession?.();
    releaseSession = null;
    return core.location.stopTracking(TRACKING_CLIENT_ID);
  }

  /** Waits for the last narration: without location updates, iOS suspends the app between tracks. */
  function stopTrackingIfComplete(tour: Tour): void {
    const isComplete =
      countVisitedStops(tour, tourProgress.getProgress(tour)) === tour.stops.length;
    if (isComplete && !isAudible(narration.store.getState().status)) void stopTracking();
  }

  /** Call it while the app is visible. */
  function startTracking(): Promise<void> {
    store.setState({ isIdle: false });
    releaseSession ??= narration.retainSession();
    return core.location.startTracking(TRACKING_CLIENT_ID, {
      onFix: (fix) =>
        withRunningTour((tour) => {
          narration.syncCallState();
          playback.handleFix(tour, fix);
          stopTrackingIfComplete(tour);
        }),
      onIdle: () => {
        store.setState({ isIdle: true });
        void stopTracking();
      },
    });
  }

  narration.store.subscribe((state, previousState) =>
    withRunningTour((tour) => {
      playback.handleNarrationChange(tour, state, previousState);
      if (state.status === 'ended' && previousState.status !== 'ended')
        stopTrackingIfComplete(tour);
    }),
  );

  /** Continues from the stored progress, and replaces any other running tour. */
  async function start(tour: Tour): Promise<void> {
    tourProgress.saveProgress(tour, { ...tourProgress.getProgress(tour), queuedStopIds: [] });
    store.setState({ tour });
    narration.stop();
    await startTracking();
  }

  function restart(tour: Tour): Promise<void> {
    tourProgress.removeProgress(tour.id);
    return start(tour);
  }

  /** Keeps the progress, so that the tour can be resumed. */
  function stop(): Promise<void> {
    store.setState({ tour: null, isIdle: false });
    narration.stop();
    return stopTracking();
  }

  /** Ends the tour `tourId`, if it is the running one, and clears its progress. */
  async function finish(tourId: string): Promise<void> {
    if (store.getState().tour?.id !== tourId) return;
    tourProgress.removeProgress(tourId);
    await stop();
  }

  /** Applies a newer revision of the running tour. */
  function updateTour(updatedTour: Tour): void {
    const { tour } = store.getState();
    if (tour?.id !== updatedTour.id) return;
    store.setState({ tour: updatedTour });
    // The narration of a removed stop would have no control left on the screen.
    const itemId = narration.store.getState().item?.id;
    if (hasStop(tour, itemId) && !hasStop(updatedTour, itemId)) narration.stop();
  }

  return {
    store,
    progressStore: tourProgress.store,
    finish,
    restart,
    resumeTracking: startTracking,
    selectStop: (stop: TourStop) => withRunningTour((tour) => playback.selectStop(tour, stop)),
    start,
    stop,
    togglePlayback: () => withRunningTour(playback.togglePlayback),
    updateTour,
  };
}
