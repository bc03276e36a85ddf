import { canDetectArrival } from '@/store/locationStore';
import { isAudible, type NarrationState } from '@/store/narrationStore';
import type { Tour, TourStop } from '@/types/api';
import type { LocationFix } from '@/types/geo';
import { getCurrentStopIndex, hasStop } from '@/utils/tourRun/tourProgress';

import type { CoreServices } from '../createCoreServices';
import type { NarrationService } from '../narration/createNarrationService';
import { createStopNarration } from './createStopNarration';
import type { TourProgressService } from './createTourProgressService';

/** Decides which stop of a running tour is on the card, and when its narration starts. */
export function createStopPlayback(
  core: CoreServices,
  narration: NarrationService,
  tourProgress: TourProgressService,
) {
  const { audio, system } = core.adapters;

  const isLoaded = (stop: TourStop) => narration.store.getState().item?.id === stop.id;
  const isManual = () => !canDetectArrival(core.location.store.getState());

  function showStop(tour: Tour, stop: TourStop, shouldPlay: boolean): void {
    tourProgress.applyEvent(tour, { type: 'stopSelected', stopId: stop.id });
    // A visitor who started this stop on the way to it does not hear it twice.
    if (isLoaded(stop) && narration.store.getState().status !== 'failed') return;
    if (shouldPlay) narration.play(createStopNarration(tour, stop, core.resolveUrl));
    else narration.stop();
  }

  function canAutoplay(): boolean {
    return core.preferencesStore.getState().isAutoplayEnabled && !audio.isCallActive();
  }

  function handleFix(tour: Tour, fix: LocationFix): void {
    const queuedCount = tourProgress.getProgress(tour).queuedStopIds.length;
    const { queuedStopIds } = tourProgress.applyEvent(tour, { type: 'fixReceived', fix });
    const arrivedStop = tour.stops.find((stop) => stop.id === queuedStopIds[queuedCount]);
    if (!arrivedStop) return;

    if (!arrivedStop.place.isSensitive) system.triggerHaptic('notification');
    // While a narration plays or is paused, the arrival stays queued until that narration ends.
    const { status } = narration.store.getState();
    const isNarrationUnfinished = isAudible(status) || status === 'paused';
    if (isLoaded(arrivedStop) || !isNarrationUnfinished) showStop(tour, arrivedStop, canAutoplay());
  }

  function showQueuedStop(tour: Tour, mayPlay: boolean): void {
    const { queuedStopIds } = tourProgress.getProgress(tour);
    const queuedStop = queuedStopIds
      .map((stopId) => tour.stops.find((stop) => stop.id === stopId))
      .find((stop) => stop !== undefined);
    if (queuedStop) showStop(tour, queuedStop, mayPlay && canAutoplay());
  }

  /** Moves on to a queued stop when the narration that it waited for is over. */
  function handleNarrationChange(
    tour: Tour,
    { status }: NarrationState,
    previous: NarrationState,
  ): void {
    if (status === previous.status) return;
    if (status === 'ended') showQueuedStop(tour, true);
    // A place's read-aloud is stopped, and never ends, when the visitor leaves its screen.
    else if (status === 'idle' && !hasStop(tour, previous.item?.id)) {
      showQueuedStop(tour, isAudible(previous.status));
    }
  }

  /** The visitor's own choice. Without location, it stands for an arrival. */
  function selectStop(tour: Tour, stop: TourStop): void {
    if (isManual()) tourProgress.applyEvent(tour, { type: 'stopVisited', stopId: stop.id });
    const hasArrived = isManual() || tourProgress.getProgress(tour).queuedStopIds.includes(stop.id);
    const wasAudible = isAudible(narration.store.getState().status);
    showStop(tour, stop, wasAudible || (hasArrived && canAutoplay()));
  }

  function togglePlayback(tour: Tour): void {
    const stop = tour.stops[getCurrentStopIndex(tour, tourProgress.getProgress(tour))];
    if (!stop) return;
    if (isManual()) tourProgress.applyEvent(tour, { type: 'stopVisited', stopId: stop.id });
    const { status } = narration.store.getState();
    if (isLoaded(stop) && isAudible(status)) narration.pause();
    else if (isLoaded(stop) && status === 'paused') narration.resume();
    else narration.play(createStopNarration(tour, stop, core.resolveUrl));
  }

  return { handleFix, handleNarrationChange, selectStop, togglePlayback };
}
