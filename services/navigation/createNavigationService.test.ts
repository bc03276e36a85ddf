import type { NarrationItem } from '@/store/narrationStore';
import {
  createTestServices,
  flushPromises,
  type TestServiceOptions,
} from '@/test/createTestServices';
import { HAUPTWACHE } from '@/test/fixtures';
import { getPosition, NEW_ROUTE, ROUTE } from '@/test/routeFixtures';
import { MIN_REROUTE_INTERVAL_MS } from '@/utils/navigation/reduceNavigation';

import { IDLE_TIMEOUT_MS } from '../location/createLocationTracker';

const RECORDING: NarrationItem = {
  id: 'stop-1',
  title: 'Kaisersaal',
  albumTitle: 'Tour',
  passages: [{ language: 'en', text: 'Narrated sentence.' }],
  audioUri: 'file:///stop-1.m4a',
  artworkUri: null,
};

/** No screen is mounted: every fix arrives through the background task. */
async function startNavigation(options: TestServiceOptions = {}, place = HAUPTWACHE) {
  const { adapters, api, services } = await createTestServices(options);
  api.onPost('/route').reply(200, ROUTE);

  const startTimeMs = Date.now();
  async function moveTo(eastM: number, northM: number, elapsedMs = 0) {
    const timestampMs = startTimeMs + elapsedMs;
    await adapters.location.emitFix({ ...getPosition(eastM, northM), timestampMs });
    await flushPromises();
  }
  async function finishUtterance() {
    await adapters.speech.finishUtterance();
    await flushPromises();
  }

  await services.navigation.start(place);
  await moveTo(0, 0);
  return {
    adapters,
    api,
    services,
    moveTo,
    finishUtterance,
    getNavigation: () => services.navigation.store.getState().navigation,
    getSpokenTexts: () => adapters.speech.utterances.map(({ text }) => text),
  };
}

describe('route requests', () => {
  it('sends the position, the destination and the stairs setting', async () => {
    const { api } = await startNavigation({ preferences: { avoidStairs: true } });

    expect(JSON.parse(api.history.post[0]?.data)).toEqual({
      points: [getPosition(0, 0), { lat: HAUPTWACHE.lat, lon: HAUPTWACHE.lon }],
      avoidStairs: true,
    });
  });

  it('requests one new route for offsets of 41, 39, 42 and 38 m within 4 s', async () => {
    const { api, moveTo } = await startNavigation();
    api.resetHistory();
    for (const [index, offsetM] of [41, 39, 42, 38].entries()) {
      await moveTo(100 + offsetM, 200, index * 1000);
    }

    expect(api.history.post).toHaveLength(1);
  });

  it('keeps the previous route when the request times out, and retries', async () => {
    const { api, moveTo, getNavigation } = await startNavigation();
    api.onPost('/route').timeout();
    await moveTo(150, 200);
    expect(getNavigation()?.route?.steps).toEqual(ROUTE.steps);

    api.onPost('/route').reply(200, NEW_ROUTE);
    await moveTo(150, 200, MIN_REROUTE_INTERVAL_MS);
    expect(getNavigation()?.route?.steps).toEqual(NEW_ROUTE.steps);
  });

  it('discards a route that was requested for an earlier navigation', async () => {
    const { adapters, services, getNavigation } = await startNavigation();
    void adapters.location.emitFix(getPosition(150, 200));
    await services.hydration;
    services.location.store.setState({ fix: null });
    void services.navigation.start(HAUPTWACHE);
    await flushPromises();

    expect(getNavigation()?.route).toBeNull();
  });
});

describe('spoken directions', () => {
  it('speaks the departure, each maneuver once, and the arrival', async () => {
    const { moveTo, finishUtterance, getSpokenTexts } = await startNavigation();
    const positions = [
      [75, 0],
      [68, 0],
      [80, 0],
      [100, 380],
      [10, 400],
    ] as const;
    for (const [eastM, northM] of positions) {
      await finishUtterance();
      await moveTo(eastM, northM);
    }

    expect(getSpokenTexts()).toEqual([
      'Spoken: Walk east on Braubachstraße',
      'Spoken: Turn left onto Neue Kräme',
      'Spoken: Turn left onto Zeil',
      'You have arrived: Hauptwache.',
    ]);
  });

  it("uses the app's language", async () => {
    const { adapters } = await startNavigation({ preferences: { language: 'de' } });
    expect(adapters.speech.utterances[0]?.language).toBe('de');
  });

  it('drops a queued direction that a later one has overtaken', async () => {
    const { moveTo, finishUtterance, getSpokenTexts } = await startNavigation();
    await moveTo(80, 0);
    await moveTo(100, 380);
    await finishUtterance();

    expect(getSpokenTexts().slice(1)).toEqual(['Spoken: Turn left onto Zeil']);
  });

  it('gives only the haptic while muted', async () => {
    const { adapters, getSpokenTexts } = await startNavigation({
      preferences: { isGuidanceMuted: true },
    });

    expect(getSpokenTexts()).toEqual([]);
    expect(adapters.system.triggerHaptic).toHaveBeenCalledTimes(1);
  });

  it("stays silent while a stop's audio plays", async () => {
    const { services, moveTo, finishUtterance, getSpokenTexts } = await startNavigation();
    await finishUtterance();
    services.narration.play(RECORDING);
    await moveTo(80, 0);

    expect(getSpokenTexts()).toHaveLength(1);
  });

  it.each([
    ['speaks a direction that a recording suppressed while its maneuver is ahead', 85, 0, 1],
    ['drops a direction that a recording suppressed once its maneuver is passed', 100, 50, 0],
  ])('%s', async (_name, eastM, northM, expectedCount) => {
    const { adapters, services, moveTo, finishUtterance, getSpokenTexts } = await startNavigation();
    await finishUtterance();
    services.narration.play(RECORDING);
    await moveTo(80, 0);
    adapters.audio.emitStatus({ state: 'ended' });
    await moveTo(eastM, northM);

    expect(getSpokenTexts().slice(1)).toHaveLength(expectedCount);
  });

  it('stops speaking when a clip starts', async () => {
    const { adapters, services } = await startNavigation();
    services.narration.clips.setClipPlaying('clip-1', true);

    expect(adapters.speech.isSpeaking()).toBe(false);
  });

  it('is silent during a clip', async () => {
    const { services, moveTo, finishUtterance, getSpokenTexts } = await startNavigation();
    await finishUtterance();
    services.narration.clips.setClipPlaying('clip-1', true);
    await moveTo(80, 0);

    expect(getSpokenTexts()).toHaveLength(1);
  });

  it('stops speaking when a call begins', async () => {
    const { adapters, moveTo } = await startNavigation();
    adapters.audio.state.isCallActive = true;
    await moveTo(5, 0);

    expect(adapters.speech.isSpeaking()).toBe(false);
  });

  it('stops speaking when a paused recording resumes', async () => {
    const { adapters, services, moveTo } = await startNavigation();
    services.narration.play(RECORDING);
    services.narration.pause();
    await flushPromises();
    await moveTo(80, 0);
    expect(adapters.speech.isSpeaking()).toBe(true);

    services.narration.resume();
    expect(adapters.speech.isSpeaking()).toBe(false);
  });

  it('does not stop read-aloud when the navigation ends', async () => {
    const { services } = await startNavigation();
    services.narration.play({ ...RECORDING, audioUri: null });
    await services.navigation.stop();
    await flushPromises();

    expect(services.narration.store.getState().status).toBe('playing');
  });

  it('stays silent during a call', async () => {
    const { adapters, moveTo, finishUtterance, getSpokenTexts } = await startNavigation();
    await finishUtterance();
    adapters.audio.state.isCallActive = true;
    await moveTo(80, 0);

    expect(getSpokenTexts()).toHaveLength(1);
  });

  it('holds the audio session until the arrival has been spoken', async () => {
    const { adapters, moveTo, finishUtterance } = await startNavigation();
    await finishUtterance();
    await moveTo(0, 400);
    expect(adapters.audio.deactivateSession).not.toHaveBeenCalled();

    await finishUtterance();
    expect(adapters.audio.deactivateSession).toHaveBeenCalled();
  });
});

describe('the end of a navigation', () => {
  it('stops GPS on arrival', async () => {
    const { adapters, moveTo } = await startNavigation();
    await moveTo(0, 400);

    expect(adapters.location.state.isUpdatingInBackground).toBe(false);
  });

  it('stops GPS after 30 minutes without movement', async () => {
    const { adapters, services, moveTo } = await startNavigation();
    await moveTo(0, 0, IDLE_TIMEOUT_MS);

    expect(services.navigation.store.getState().isIdle).toBe(true);
    expect(adapters.location.state.isUpdatingInBackground).toBe(false);
  });

  it('gives no haptic on arrival at a place of remembrance', async () => {
    const { adapters, moveTo } = await startNavigation({}, { ...HAUPTWACHE, isSensitive: true });
    adapters.system.triggerHaptic.mockClear();
    await moveTo(0, 400);

    expect(adapters.system.triggerHaptic).not.toHaveBeenCalled();
  });
});
