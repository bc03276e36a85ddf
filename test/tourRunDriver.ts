import assert from 'node:assert/strict';

import { IDLE_NARRATION, isAudible, type NarrationState } from '@/store/narrationStore';
import type { Tour } from '@/types/api';
import { findCurrentStop, findQueuedStop, findTargetStop } from '@/utils/tourRun/tourProgress';

import { flushPromises } from './createTestServices';
import { createTourRunServices, type SharedCore } from './createTourRunServices';
import { createFakeKeyValueAdapter } from './fakeAdapters/storage';
import { startTourOn } from './startTourRun';

const MAX_COMPLETION_STEP_COUNT = 50;

/**
 * Drives the real services, and records what a visitor would have heard and chosen, apart from the
 * app's own progress. Every transcript of `initialTour` must be one sentence, unlike the others.
 */
export async function createTourRunDriver(initialTour: Tour, sharedCore: SharedCore) {
  const keyValue = createFakeKeyValueAdapter();
  /** Stops that sounded to their end, or that the visitor skipped or read. */
  const completedStopIds = new Set<string>();
  const autoplayedStopIds = new Set<string>();
  let visitedStopIds: string[] = [];
  let isVisitorActing = false;
  let isPausedExternally = false;
  const violations: string[] = [];

  // The store's own previous state is outdated when a listener has changed the state again.
  let latestNarration = IDLE_NARRATION;

  function recordStart(narration: NarrationState) {
    const { item, status } = narration;
    const previous = latestNarration;
    latestNarration = narration;
    const isSameItem = item?.id === previous.item?.id;
    const hasStarted = isAudible(status) && !(isSameItem && isAudible(previous.status));
    if (!item || !hasStarted || isVisitorActing) return;
    if (app.audio.state.isCallActive) violations.push(`${item.id} started during a call`);
    if (isPausedExternally) violations.push(`${item.id} started after an external pause`);
    const isContinuation = isSameItem && previous.status !== 'ended';
    if (isContinuation) return;
    if (autoplayedStopIds.has(item.id)) violations.push(`${item.id} started by itself twice`);
    autoplayedStopIds.add(item.id);
  }

  async function launchApp(tour: Tour) {
    const harness = await startTourOn(await createTourRunServices(sharedCore, keyValue), tour);
    latestNarration = IDLE_NARRATION;
    harness.narration.store.subscribe(recordStart);
    return harness;
  }

  let app = await launchApp(initialTour);

  async function restartApp() {
    const { tour } = app.getRun();
    isPausedExternally = false;
    app = await launchApp(tour);
  }

  /** Runs an action by which the visitor asks for sound or chooses a stop. */
  function actAsVisitor(action: () => void) {
    isVisitorActing = true;
    isPausedExternally = false;
    action();
    isVisitorActing = false;
  }

  function completeCurrentStop() {
    const { tour, progress } = app.getRun();
    const stop = findCurrentStop(tour, progress);
    if (stop) completedStopIds.add(stop.id);
    return stop;
  }

  async function pauseExternally() {
    isPausedExternally ||= app.narration.store.getState().status === 'playing' && isSounding();
    await app.audio.pauseExternally();
  }

  async function disconnectHeadphones() {
    isPausedExternally = true;
    await app.audio.disconnectHeadphones();
  }

  const isSounding = () => app.audio.getStatus().state === 'playing' || app.speech.isSpeaking();

  async function finishSound() {
    const { audio, speech } = app;
    const title = audio.getStatus().state === 'playing' && audio.playedTracks.at(-1)?.title;
    const text = speech.isSpeaking() && speech.utterances.at(-1)?.text;
    const stop = initialTour.stops.find(
      ({ place, transcript }) => place.title === title || transcript === text,
    );
    if (stop) completedStopIds.add(stop.id);
    if (title) audio.finishTrack();
    else await speech.finishUtterance();
    await flushPromises();
  }

  function assertInvariants() {
    const { progress } = app.getRun();
    assert.deepEqual(violations, []);
    assert.deepEqual(progress.visitedStopIds.slice(0, visitedStopIds.length), visitedStopIds);
    visitedStopIds = progress.visitedStopIds;
    // Every other visited stop is pending, which the stop list shows.
    const lostStopIds = progress.playedStopIds.filter((stopId) => !completedStopIds.has(stopId));
    assert.deepEqual(lostStopIds, [], 'stops count as played without being heard or skipped');
    const isOverlapping = app.audio.getStatus().state === 'playing' && app.speech.isSpeaking();
    assert.ok(!isOverlapping, 'a recording and the voice sound together');
  }

  /** With the faults gone, following the app's own prompts must play every stop. */
  async function completeTour(expireTimeouts: () => void) {
    const { audio, speech, tourRun, getRun } = app;
    Object.assign(audio.state, { isCallActive: false, isSessionBlocked: false, trackOutcomes: [] });
    speech.state.engine = 'working';
    app.services.preferencesStore.setState({ isAutoplayEnabled: true });
    expireTimeouts();
    await flushPromises();
    const { tour } = getRun();

    for (let stepIndex = 0; stepIndex < MAX_COMPLETION_STEP_COUNT; stepIndex += 1) {
      const { progress, autoplayBlockedUntil } = getRun();
      const targetStop = findTargetStop(tour, progress);
      const [pendingStop] = tour.stops.filter(({ id }) => app.getPendingStopIds().includes(id));
      if (isSounding()) await finishSound();
      else if (isAudible(app.narration.store.getState().status)) expireTimeouts();
      else if (targetStop) actAsVisitor(() => tourRun.confirmArrival(targetStop));
      else if (pendingStop) {
        const isQueueStuck = !autoplayBlockedUntil && findQueuedStop(tour, progress);
        assert.ok(!isQueueStuck, 'a queued stop does not start in silence');
        actAsVisitor(() => tourRun.selectStop(pendingStop));
      } else break;
      await flushPromises();
      assertInvariants();
    }

    const unplayedStops = tour.stops.filter(
      ({ id }) => !getRun().progress.playedStopIds.includes(id),
    );
    assert.deepEqual(
      unplayedStops.map(({ id }) => id),
      [],
    );
    await tourRun.finish(tour.id);
    assert.equal(app.getProgress(), undefined);
    assert.equal(app.location.state.isUpdatingInBackground, false);
  }

  return {
    getApp: () => app,
    actAsVisitor,
    assertInvariants,
    completeCurrentStop,
    completeTour,
    disconnectHeadphones,
    finishSound,
    pauseExternally,
    restartApp,
  };
}

export type TourRunDriver = Awaited<ReturnType<typeof createTourRunDriver>>;
