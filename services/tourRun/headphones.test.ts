import { CALL_DETECTION_DELAY_MS } from '@/services/narration/createCallResumeGuard';
import { STALL_TIMEOUT_MS } from '@/services/narration/createNarrationService';
import { advanceClock } from '@/test/advanceClock';
import { createTourAt, startTourRun } from '@/test/startTourRun';

const TOUR = createTourAt([0, 0], [0, 200], [0, 400]);

afterEach(() => jest.restoreAllMocks());

describe('headphones that disconnect', () => {
  async function disconnectBetweenStops() {
    const harness = await startTourRun(TOUR);
    await harness.walkTo(1);
    harness.audio.finishTrack();
    await harness.audio.disconnectHeadphones();
    await harness.walkTo(2);
    return harness;
  }

  async function disconnectDuringCall() {
    const harness = await startTourRun(TOUR);
    await harness.walkTo(1);
    await harness.audio.startCall();
    harness.tourRun.poll();
    await harness.audio.disconnectHeadphones();
    return harness;
  }

  test('between two stops keep the next stop waiting', async () => {
    const { audio, getPlayedTitles } = await disconnectBetweenStops();
    expect(getPlayedTitles()).toEqual(['Place 1']);
    expect(audio.getPlayPrompt()?.title).toBe('Stop 2 is waiting: Place 2');
  });

  test('block autoplay only until Play', async () => {
    const { audio, walkTo, getPlayedTitles } = await disconnectBetweenStops();
    audio.playExternally();
    audio.finishTrack();
    await walkTo(3);
    expect(getPlayedTitles()).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  test('while a recording loads keep it from starting', async () => {
    const { audio, walkTo, getPlayedTitles } = await startTourRun(TOUR);
    audio.state.trackOutcomes.push('stalls');
    await walkTo(1);
    await audio.disconnectHeadphones();
    advanceClock(STALL_TIMEOUT_MS);
    await walkTo(1);
    expect(getPlayedTitles()).toEqual([]);
  });

  test.each([true, false])(
    'during a call keep the stop paused after it (resumesPlayer: %s)',
    async (resumesPlayer) => {
      const { audio, tourRun } = await disconnectDuringCall();
      audio.endCall({ resumesPlayer });
      tourRun.poll();
      expect(audio.getStatus().state).toBe('paused');
    },
  );

  test('during a call keep a waiting stop silent when the system restarts the player', async () => {
    const { audio, walkTo, getPlayedTitles } = await disconnectDuringCall();
    await walkTo(2);
    audio.endCall({ resumesPlayer: true });
    expect(getPlayedTitles()).toEqual(['Place 1']);
  });

  test('during a call leave Play on the lock screen working after it', async () => {
    const { audio } = await disconnectDuringCall();
    audio.endCall();
    advanceClock(CALL_DETECTION_DELAY_MS + 1);
    audio.playExternally();
    expect(audio.getStatus().state).toBe('playing');
  });

  test('just before a call keep the stop paused after it', async () => {
    const { audio, tourRun, walkTo } = await startTourRun(TOUR);
    await walkTo(1);
    await audio.disconnectHeadphones();
    await audio.startCall();
    tourRun.poll();
    audio.endCall();
    tourRun.poll();
    expect(audio.getStatus().state).toBe('paused');
  });
});
