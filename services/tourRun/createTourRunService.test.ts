import { IDLE_TIMEOUT_MS } from '@/services/location/createLocationTracker';
import { flushPromises } from '@/test/createTestServices';
import { createFakeAdapters } from '@/test/fakeAdapters';
import {
  createPlace,
  createTour,
  HAUPTWACHE,
  KAISERSAAL,
  PAULSKIRCHE,
  SYNAGOGUE,
  TOUR,
} from '@/test/fixtures';
import { startTourRun } from '@/test/startTourRun';
import { offsetCoordinate } from '@/utils/geometry';

const SPOKEN_TOUR = {
  ...TOUR,
  stops: TOUR.stops.map((stop) => ({ ...stop, audio: null, transcript: null })),
};
const PLACE_READING = {
  id: SYNAGOGUE.id,
  title: SYNAGOGUE.title,
  albumTitle: '',
  passages: [{ language: 'en' as const, text: SYNAGOGUE.body }],
  audioUri: null,
  artworkUri: null,
};

describe('arrival', () => {
  test('a whole tour plays each stop once, in order', async () => {
    const { audio, location, getPlayedTitles } = await startTourRun();
    for (const { place } of TOUR.stops) {
      await location.emitFix(place);
      audio.emitStatus({ state: 'ended' });
    }
    expect(getPlayedTitles()).toEqual(['Kaisersaal', 'Paulskirche', 'Hauptwache']);
  });

  test('distances of 35, 28, 33 and 27 m start the audio once', async () => {
    const { location, getPlayedTitles } = await startTourRun();
    for (const distanceM of [35, 28, 33, 27]) {
      await location.emitFix(offsetCoordinate(KAISERSAAL, distanceM, 0));
    }
    expect(getPlayedTitles()).toEqual(['Kaisersaal']);
  });

  test('one fix 25 m from stop 2 visits and plays it while stop 1 is unvisited', async () => {
    const { location, getPlayedTitles, getProgress } = await startTourRun();
    await location.emitFix(offsetCoordinate(PAULSKIRCHE, 0, -25));
    expect(getProgress()?.visitedStopIds).toEqual(['stop-2']);
    expect(getPlayedTitles()).toEqual(['Paulskirche']);
  });

  test('of two stops 15 m apart, the second plays after the first has ended', async () => {
    const adjacentPlace = createPlace({
      id: 'adjacent',
      title: 'Adjacent',
      ...offsetCoordinate(PAULSKIRCHE, 15, 0),
    });
    const tour = createTour([KAISERSAAL, PAULSKIRCHE, adjacentPlace]);
    const { audio, location, getPlayedTitles } = await startTourRun(tour);
    await location.emitFix(PAULSKIRCHE);
    await location.emitFix(adjacentPlace);
    expect(getPlayedTitles()).toEqual(['Paulskirche']);
    audio.emitStatus({ state: 'ended' });
    expect(getPlayedTitles()).toEqual(['Paulskirche', 'Adjacent']);
  });

  test('a stop without a recording is read aloud', async () => {
    const { location, speech } = await startTourRun(SPOKEN_TOUR);
    await location.emitFix(KAISERSAAL);
    await flushPromises();
    expect(speech.utterances).toEqual([
      { text: 'First sentence about Kaisersaal.', language: 'en' },
    ]);
  });

  test('a stop that the visitor started on the way does not restart', async () => {
    const { location, tourRun, getPlayedTitles } = await startTourRun();
    tourRun.togglePlayback();
    await location.emitFix(KAISERSAAL);
    expect(getPlayedTitles()).toEqual(['Kaisersaal']);
  });

  test('a stop whose audio failed on the way plays on arrival', async () => {
    const { audio, location, tourRun } = await startTourRun();
    tourRun.togglePlayback();
    tourRun.togglePlayback();
    audio.emitStatus({ state: 'failed' });
    await location.emitFix(KAISERSAAL);
    expect(audio.getStatus().state).toBe('playing');
  });

  test("a stop reached during a place's read-aloud plays when that is stopped", async () => {
    const { location, narration, getPlayedTitles } = await startTourRun();
    narration.play(PLACE_READING);
    await location.emitFix(KAISERSAAL);
    narration.stop();
    expect(getPlayedTitles()).toEqual(['Kaisersaal']);
  });

  test('with autoplay off, the card changes silently', async () => {
    const preferences = { isAutoplayEnabled: false };
    const { location, getPlayedTitles, getProgress } = await startTourRun(TOUR, { preferences });
    await location.emitFix(PAULSKIRCHE);
    expect(getProgress()?.currentStopId).toBe('stop-2');
    expect(getPlayedTitles()).toEqual([]);
  });

  test('a place of remembrance triggers no haptic', async () => {
    const { location, system } = await startTourRun(createTour([KAISERSAAL, SYNAGOGUE]));
    await location.emitFix(SYNAGOGUE);
    expect(system.triggerHaptic).not.toHaveBeenCalled();
  });
});

describe('interruptions', () => {
  test('playback that a call paused at 0:42 continues from 0:42', async () => {
    const { audio, location, tourRun } = await startTourRun();
    await location.emitFix(KAISERSAAL);
    audio.emitStatus({ state: 'paused', positionSec: 42 });
    tourRun.togglePlayback();
    expect(audio.getStatus()).toMatchObject({ state: 'playing', positionSec: 42 });
  });

  test('a call stops read-aloud in the middle of a sentence', async () => {
    const { audio, location, speech } = await startTourRun(SPOKEN_TOUR);
    await location.emitFix(KAISERSAAL);
    await flushPromises();
    audio.state.isCallActive = true;
    await location.emitFix(KAISERSAAL);
    expect(speech.isSpeaking()).toBe(false);
  });

  test('read-aloud continues after a call', async () => {
    const { audio, location, speech } = await startTourRun(SPOKEN_TOUR);
    for (const isCallActive of [false, true, false]) {
      audio.state.isCallActive = isCallActive;
      await location.emitFix(KAISERSAAL);
      await flushPromises();
    }
    expect(speech.isSpeaking()).toBe(true);
  });

  test('the audio of a stop that the owner removed stops', async () => {
    const { audio, location, tourRun } = await startTourRun();
    await location.emitFix(KAISERSAAL);
    tourRun.updateTour({ ...TOUR, stops: TOUR.stops.slice(1) });
    expect(audio.getStatus().state).toBe('paused');
  });

  test('a pause after the end of a stop, as for a clip, does not silence the next stop', async () => {
    const { audio, location, narration, getPlayedTitles } = await startTourRun();
    await location.emitFix(KAISERSAAL);
    audio.emitStatus({ state: 'ended' });
    narration.pause();
    await location.emitFix(PAULSKIRCHE);
    expect(getPlayedTitles()).toEqual(['Kaisersaal', 'Paulskirche']);
  });
});

describe('location updates', () => {
  test('stop when the visitor ends the tour', async () => {
    const { location, tourRun } = await startTourRun();
    await tourRun.stop();
    expect(location.state.isUpdatingInBackground).toBe(false);
  });

  test('stop after the last narration of a complete tour', async () => {
    const { audio, location } = await startTourRun(createTour([KAISERSAAL]));
    await location.emitFix(KAISERSAAL);
    audio.emitStatus({ state: 'ended' });
    await flushPromises();
    expect(location.state.isUpdatingInBackground).toBe(false);
  });

  test('stop after 30 minutes without movement', async () => {
    const { location } = await startTourRun();
    const position = offsetCoordinate(KAISERSAAL, 0, 100);
    await location.emitFix({ ...position, timestampMs: Date.now() });
    await location.emitFix({
      ...offsetCoordinate(position, 12, 0),
      timestampMs: Date.now() + IDLE_TIMEOUT_MS,
    });
    expect(location.state.isUpdatingInBackground).toBe(false);
  });

  test('continue past 30 minutes while the visitor moves', async () => {
    const { location } = await startTourRun();
    await location.emitFix({ ...offsetCoordinate(KAISERSAAL, 0, 100), timestampMs: Date.now() });
    await location.emitFix({ ...HAUPTWACHE, timestampMs: Date.now() + IDLE_TIMEOUT_MS });
    expect(location.state.isUpdatingInBackground).toBe(true);
  });

  test('do not start without permission', async () => {
    const adapters = createFakeAdapters();
    adapters.location.state.permission = 'denied';
    await startTourRun(TOUR, { adapters });
    expect(adapters.location.state.isUpdatingInBackground).toBe(false);
  });
});

describe('progress', () => {
  test('survives a restart of the app', async () => {
    const { adapters, location } = await startTourRun();
    await location.emitFix(PAULSKIRCHE);
    const restarted = await startTourRun(TOUR, { adapters });
    expect(restarted.getProgress()).toMatchObject({
      currentStopId: 'stop-2',
      visitedStopIds: ['stop-2'],
    });
  });

  test('stored by release 1.0.0 resumes, with its queued stop pending', async () => {
    const adapters = createFakeAdapters();
    const progress = {
      currentStopId: 'stop-1',
      visitedStopIds: ['stop-1', 'stop-2'],
      queuedStopIds: ['stop-2'],
      startedAt: '2027-01-01T10:00:00.000Z',
    };
    const storedValue = { state: { progressByTourId: { [TOUR.id]: progress } }, version: 1 };
    await adapters.keyValue.setItem('tour-progress', JSON.stringify(storedValue));
    const { audio, walkTo, getPlayedTitles } = await startTourRun(TOUR, { adapters });
    await walkTo(1, 3);
    audio.finishTrack();
    expect(getPlayedTitles()).toEqual(['Paulskirche', 'Hauptwache']);
  });

  test('is cleared by starting again', async () => {
    const { location, tourRun, getProgress } = await startTourRun();
    await location.emitFix(PAULSKIRCHE);
    await tourRun.restart(TOUR);
    expect(getProgress()).toMatchObject({ currentStopId: 'stop-1', visitedStopIds: [] });
  });

  test('is kept when the owner reorders the stops', async () => {
    const { audio, location, tourRun, getPlayedTitles } = await startTourRun();
    await location.emitFix(KAISERSAAL);
    audio.emitStatus({ state: 'ended' });
    tourRun.updateTour({ ...TOUR, stops: [...TOUR.stops].reverse() });
    await location.emitFix(KAISERSAAL);
    expect(getPlayedTitles()).toEqual(['Kaisersaal']);
  });

  test('of a replaced tour no longer changes', async () => {
    const { location, tourRun, getProgress } = await startTourRun();
    await tourRun.start(createTour([SYNAGOGUE, HAUPTWACHE], { id: 'tour-2' }));
    await location.emitFix(KAISERSAAL);
    expect(getProgress()?.visitedStopIds).toEqual([]);
  });
});
