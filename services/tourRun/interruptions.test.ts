import { CALL_DETECTION_DELAY_MS } from '@/services/narration/createCallResumeGuard';
import { STALL_TIMEOUT_MS } from '@/services/narration/createNarrationService';
import { advanceClock } from '@/test/advanceClock';
import { flushPromises } from '@/test/createTestServices';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { createTour, KAISERSAAL, SYNAGOGUE } from '@/test/fixtures';
import { createTourAt, startTourRun } from '@/test/startTourRun';
import { SIGNAL_TIMEOUT_MS } from '@/utils/tourRun/reduceTourRun';

const TOUR = createTourAt([0, 0], [0, 200], [0, 400], [0, 600]);
const SPOKEN_TOUR = { ...TOUR, stops: TOUR.stops.map((stop) => ({ ...stop, audio: null })) };

afterEach(() => jest.restoreAllMocks());

describe('a call', () => {
  test('delays an arrival until it ends', async () => {
    const { audio, walkTo, getPlayedTitles } = await startTourRun(TOUR);
    await audio.startCall();
    await walkTo(1);
    expect(getPlayedTitles()).toEqual([]);
    audio.endCall();
    await walkTo(1);
    expect(getPlayedTitles()).toEqual(['Place 1']);
  });

  test('at the last stop keeps location updates on, which notice its end', async () => {
    const { audio, walkTo, getPlayedTitles } = await startTourRun(createTourAt([0, 0]));
    await audio.startCall();
    await walkTo(1);
    audio.endCall();
    await walkTo(1);
    expect(getPlayedTitles()).toEqual(['Place 1']);
  });

  test('that pauses the player before it is detected resumes at the same position', async () => {
    const { audio, walkTo } = await startTourRun(TOUR);
    await walkTo(1);
    audio.emitStatus({ positionSec: 42 });
    await audio.interruptForCall();
    await walkTo(1);
    audio.state.isCallActive = true;
    await walkTo(1);
    audio.endCall();
    await walkTo(1);
    expect(audio.getStatus()).toMatchObject({ state: 'playing', positionSec: 42 });
  });

  test('lets the interrupted stop end before the one reached meanwhile', async () => {
    const { audio, walkTo, getPlayedTitles } = await startTourRun(TOUR);
    await walkTo(1);
    await audio.startCall();
    await walkTo(2);
    audio.endCall();
    await walkTo(2);
    expect(getPlayedTitles()).toEqual(['Place 1']);
    audio.finishTrack();
    expect(getPlayedTitles()).toEqual(['Place 1', 'Place 2']);
  });

  test('long after a pause on the lock screen does not resume the stop', async () => {
    const { audio, tourRun, walkTo } = await startTourRun(TOUR);
    await walkTo(1);
    await audio.pauseExternally();
    advanceClock(CALL_DETECTION_DELAY_MS + 1);
    await audio.startCall();
    tourRun.poll();
    audio.endCall();
    tourRun.poll();
    expect(audio.getStatus().state).toBe('paused');
  });
});

describe('a stop reached while another plays', () => {
  test('stays pending after Previous, and then plays', async () => {
    const { audio, tourRun, getStop, walkTo, getPlayedTitles } = await startTourRun(TOUR);
    await walkTo(2, 3);
    tourRun.selectStop(getStop(1));
    audio.finishTrack();
    expect(getPlayedTitles()).toEqual(['Place 2', 'Place 1', 'Place 3']);
  });

  test('stays pending after a restart of the app, and plays after the interrupted stop', async () => {
    const { keyValue, walkTo } = await startTourRun(TOUR);
    await walkTo(2, 3);
    const restarted = await startTourRun(TOUR, { adapters: { ...createFakeAdapters(), keyValue } });
    expect(restarted.getPendingStopIds()).toEqual(['stop-2', 'stop-3']);
    restarted.tourRun.togglePlayback();
    restarted.audio.finishTrack();
    expect(restarted.getPlayedTitles()).toEqual(['Place 2', 'Place 3']);
  });
});

describe('a pause in the app', () => {
  test('does not silence later arrivals', async () => {
    const { audio, tourRun, walkTo, getPlayedTitles } = await startTourRun(TOUR);
    await walkTo(1);
    tourRun.togglePlayback();
    await walkTo(2);
    audio.finishTrack();
    await walkTo(3);
    expect(getPlayedTitles()).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  test('during a call outlasts a restart of the player by the system', async () => {
    const { audio, narration, tourRun, walkTo } = await startTourRun(TOUR);
    await walkTo(1);
    await audio.startCall();
    tourRun.poll();
    narration.pause();
    audio.endCall({ resumesPlayer: true });
    expect(audio.getStatus().state).toBe('paused');
  });

  test('does not start a queued stop', async () => {
    const { tourRun, walkTo, getPlayedTitles } = await startTourRun(TOUR);
    await walkTo(1, 2);
    tourRun.togglePlayback();
    await walkTo(2);
    expect(getPlayedTitles()).toEqual(['Place 1']);
  });

  test('leaves the stop to be resumed at its position', async () => {
    const { audio, tourRun, getStop, walkTo } = await startTourRun(TOUR);
    await walkTo(1);
    audio.emitStatus({ positionSec: 42 });
    tourRun.togglePlayback();
    await walkTo(2);
    audio.finishTrack();
    tourRun.selectStop(getStop(1));
    expect(audio.getStatus()).toMatchObject({ state: 'playing', positionSec: 42 });
  });
});

describe('an arrival after a pause from outside the app', () => {
  async function arriveAfterExternalPause(tour = TOUR) {
    const harness = await startTourRun(tour);
    await harness.walkTo(1);
    await harness.audio.pauseExternally();
    await flushPromises();
    harness.system.triggerHaptic.mockClear();
    await harness.walkTo(2);
    return harness;
  }

  test('makes no sound, and names the stop on the lock screen', async () => {
    const { audio, getPlayedTitles, getSpokenTexts } = await arriveAfterExternalPause();
    expect([getPlayedTitles(), getSpokenTexts()]).toEqual([['Place 1'], []]);
    expect(audio.getPlayPrompt()?.title).toBe('Stop 2 is waiting: Place 2');
  });

  test('vibrates, also at a place of remembrance', async () => {
    const { system } = await arriveAfterExternalPause(createTour([KAISERSAAL, SYNAGOGUE]));
    expect(system.triggerHaptic).toHaveBeenCalledTimes(1);
  });

  test('plays on Play from the lock screen', async () => {
    const { audio, getPlayedTitles } = await arriveAfterExternalPause();
    audio.playExternally();
    expect(getPlayedTitles()).toEqual(['Place 1', 'Place 2']);
  });

  test('is no longer shown as waiting once it is read aloud', async () => {
    const { audio, tourRun } = await arriveAfterExternalPause(SPOKEN_TOUR);
    tourRun.togglePlayback();
    expect(audio.getPlayPrompt()?.title).toBe('Place 2');
  });
});

describe('a failure', () => {
  test('to advance midway is retried at the same position after the timeout', async () => {
    const { audio, walkTo, getPlayedTitles } = await startTourRun(TOUR);
    await walkTo(1);
    audio.emitStatus({ positionSec: 42 });
    advanceClock(STALL_TIMEOUT_MS);
    await walkTo(1);
    expect(getPlayedTitles()).toEqual(['Place 1', 'Place 1']);
    expect(audio.getStatus()).toMatchObject({ state: 'playing', positionSec: 42 });
  });

  test('is not assumed for a recording that advances', async () => {
    const { audio, walkTo, getPlayedTitles } = await startTourRun(TOUR);
    await walkTo(1);
    advanceClock(STALL_TIMEOUT_MS);
    audio.emitStatus({ positionSec: 15 });
    await walkTo(1);
    expect(getPlayedTitles()).toEqual(['Place 1']);
  });

  test('of a recording is retried', async () => {
    const { audio, walkTo, getPlayedTitles } = await startTourRun(TOUR);
    audio.state.trackOutcomes.push('fails');
    await walkTo(1);
    expect(getPlayedTitles()).toEqual(['Place 1']);
  });

  test('of the retry reads the transcript aloud', async () => {
    const { audio, walkTo, getSpokenTexts } = await startTourRun(TOUR);
    audio.state.trackOutcomes.push('fails', 'fails');
    await walkTo(1);
    expect(getSpokenTexts()).toEqual(['Transcript of Place 1.']);
  });

  test('to start is retried after the timeout', async () => {
    const { audio, walkTo, getPlayedTitles } = await startTourRun(TOUR);
    audio.state.trackOutcomes.push('stalls');
    await walkTo(1);
    advanceClock(STALL_TIMEOUT_MS);
    await walkTo(1);
    expect(getPlayedTitles()).toEqual(['Place 1']);
  });

  test('of speech to call back leaves the stop pending, and the next one plays', async () => {
    const { speech, walkTo, getPendingStopIds, getSpokenTexts } = await startTourRun(SPOKEN_TOUR);
    speech.state.engine = 'unresponsive';
    await walkTo(1);
    speech.state.engine = 'working';
    advanceClock(60_000);
    await walkTo(2);
    expect(getSpokenTexts()).toEqual(['Transcript of Place 2.']);
    expect(getPendingStopIds()).toContain('stop-1');
  });
});

describe('the signal', () => {
  test('is weak after a time without a fix', async () => {
    const { tourRun, getRun } = await startTourRun(TOUR);
    advanceClock(SIGNAL_TIMEOUT_MS);
    tourRun.poll();
    expect(getRun().tracking).toBe('weak');
  });

  test('is not weak after one inaccurate fix among accurate ones', async () => {
    const { location, getRun, getStop, walkTo } = await startTourRun(TOUR);
    await walkTo(1);
    await location.emitFix({ ...getStop(1).place, accuracyM: 65 });
    expect(getRun().tracking).toBe('active');
  });
});
