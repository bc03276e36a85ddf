import { createNavigationStore } from '@/store/navigationStore';
import type { PlaceListItem } from '@/types/api';
import type { Coordinate, LocationFix } from '@/types/geo';
import { calculateGuidance } from '@/utils/navigation/guidance';
import {
  createNavigation,
  reduceNavigation,
  type Navigation,
  type NavigationEvent,
} from '@/utils/navigation/reduceNavigation';

import { fetchRoute } from '../api/routes';
import type { CoreServices } from '../createCoreServices';
import type { NarrationService } from '../narration/createNarrationService';
import { createGuidanceVoice } from './createGuidanceVoice';

const TRACKING_CLIENT_ID = 'navigation';

/** An older fix may date from another part of the city. */
const MAX_ORIGIN_AGE_MS = 15_000;

type Destination = Pick<PlaceListItem, 'lat' | 'lon' | 'title'> & { isSensitive: boolean };

/** Guides to one place at a time, outside React, so that it continues with the screen locked. */
export function createNavigationService(core: CoreServices, narration: NarrationService) {
  const { audio, system } = core.adapters;
  const store = createNavigationStore();
  const voice = createGuidanceVoice(core, narration);
  let destination: Destination | null = null;
  let isDirectionDeferred = false;

  function stopTracking(): Promise<void> {
    voice.setEnabled(false);
    return core.location.stopTracking(TRACKING_CLIENT_ID);
  }

  async function requestRoute(origin: Coordinate, target: Coordinate) {
    const { avoidStairs } = core.preferencesStore.getState();
    const event = await fetchRoute(core.apiClient, { points: [origin, target], avoidStairs }).then(
      (route): NavigationEvent => ({ type: 'routeReceived', route }),
      (error: Error): NavigationEvent => ({ type: 'routeFailed', error }),
    );
    // The navigation may have ended or been replaced while the request was in flight.
    if (store.getState().navigation?.requestOrigin === origin) applyEvent(event);
  }

  function announceArrival({ title, isSensitive }: Destination) {
    if (!isSensitive) system.triggerHaptic('notification');
    void voice.speak(core.i18n.t('navigation.spokenArrival', { title }));
  }

  function announceStep({ route, announcedStepIndex }: Navigation) {
    const step = route?.steps[announcedStepIndex];
    if (!step) return;
    system.triggerHaptic('notification');
    isDirectionDeferred = voice.isBlocked();
    void voice.speak(step.spokenInstruction);
  }

  /** Speaks a direction that a narration or a call suppressed, unless its maneuver has been passed. */
  function speakDeferredDirection({ route, progressM, announcedStepIndex }: Navigation) {
    if (!route || !isDirectionDeferred || voice.isBlocked()) return;
    isDirectionDeferred = false;
    const { step, stepIndex } = calculateGuidance(route, progressM);
    if (step && stepIndex === announcedStepIndex) void voice.speak(step.spokenInstruction);
  }

  function handleFix(fix: LocationFix) {
    // An utterance that a call interrupts may never report its end on iOS.
    if (audio.isCallActive()) voice.interrupt();
    applyEvent({ type: 'fixReceived', fix });
  }

  function applyEvent(event: NavigationEvent) {
    const previous = store.getState().navigation;
    if (!previous || !destination) return;
    const navigation = reduceNavigation(previous, event);
    if (navigation === previous) return;
    store.setState({ navigation });

    if (navigation.hasArrived) {
      announceArrival(destination);
      void stopTracking();
    } else if (navigation.requestOrigin && !previous.requestOrigin) {
      void requestRoute(navigation.requestOrigin, navigation.destination);
    } else if (navigation.error && !navigation.route) {
      // Without a first route there is nothing to follow until the user retries.
      void stopTracking();
    } else if (
      navigation.route !== previous.route ||
      navigation.announcedStepIndex !== previous.announcedStepIndex
    ) {
      announceStep(navigation);
    } else {
      speakDeferredDirection(navigation);
    }
  }

  /** Call it while the app is visible. It replaces a running navigation. */
  function start(place: Destination): Promise<void> {
    destination = place;
    store.setState({ navigation: createNavigation(place), isIdle: false });
    voice.setEnabled(true);
    const tracking = core.location.startTracking(TRACKING_CLIENT_ID, {
      onFix: handleFix,
      onIdle: () => {
        store.setState({ isIdle: true });
        void stopTracking();
      },
    });
    const { fix } = core.location.store.getState();
    if (fix && Date.now() - fix.timestampMs <= MAX_ORIGIN_AGE_MS) handleFix(fix);
    return tracking;
  }

  function stop(): Promise<void> {
    destination = null;
    store.setState({ navigation: null, isIdle: false });
    voice.interrupt();
    return stopTracking();
  }

  return { store, start, stop };
}
