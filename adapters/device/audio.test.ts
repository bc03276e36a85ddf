import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState } from 'react-native';

import { audioSystem, getFakePlayer, resetAudioSystem } from '@/test/nativeModules/expoAudio';

import type { AudioStatus } from '../types';
import { createAudioAdapter } from './audio';
import { createAudioSession } from './audioSession';

jest.mock('expo-audio', () => jest.requireActual('@/test/nativeModules/expoAudio'));
jest.mock('@/modules/call-state', () => ({}));

const TRACK = { uri: 'file:///1.m4a', title: 'Stop 1', albumTitle: 'Tour', artworkUri: null };
const PROMPT = { title: 'Stop 2 is waiting', albumTitle: 'Tour', artworkUri: null };

async function startTrack() {
  const adapter = createAudioAdapter(createAudioSession());
  const statuses: AudioStatus[] = [];
  adapter.subscribe((status) => statuses.push(status));
  await adapter.activateSession();
  await adapter.playTrack(TRACK);
  return { adapter, player: getFakePlayer(), statuses, getState: () => statuses.at(-1)?.state };
}

beforeEach(resetAudioSystem);

describe('playback', () => {
  it('does not start a track that was paused while the session activated', async () => {
    const adapter = createAudioAdapter(createAudioSession());
    const playback = Promise.all([adapter.activateSession(), adapter.playTrack(TRACK)]);
    adapter.pause();
    await playback;

    expect(getFakePlayer().playing).toBe(false);
  });

  it('plays the next track on the same player', async () => {
    const { adapter } = await startTrack();
    await adapter.playTrack({ ...TRACK, uri: 'file:///2.m4a' });

    expect(audioSystem.players).toMatchObject([
      { source: { uri: 'file:///2.m4a' }, playing: true },
    ]);
  });

  it('stays loading after an event that precedes playback', async () => {
    const { player, getState } = await startTrack();
    player.emitStatus({ playing: false });

    expect(getState()).toBe('loading');
  });

  it('reports an external pause with its position', async () => {
    const { player, statuses } = await startTrack();
    player.emitStatus();
    player.currentTime = 42;
    player.setPlayingExternally(false);

    expect(statuses.at(-1)).toEqual({ state: 'paused', positionSec: 42, durationSec: 90 });
  });

  it('does not report a stream that rebuffers on iOS as paused', async () => {
    const { player, getState } = await startTrack();
    player.emitStatus();
    player.emitStatus({ playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });

    expect(getState()).toBe('playing');
  });

  it.each([
    ['ended', { didJustFinish: true }],
    ['failed', { error: 'Source error' }],
  ])('stays %s when an idle event follows', async (expectedState, event) => {
    const { player, getState } = await startTrack();
    player.emitStatus({ playing: false, ...event });
    player.emitStatus({ playing: false });

    expect(getState()).toBe(expectedState);
  });

  it('does not report a pause when iOS stops at the end before didJustFinish', async () => {
    const { player, statuses } = await startTrack();
    player.emitStatus();
    player.currentTime = 90;
    player.setPlayingExternally(false);
    player.emitStatus({ didJustFinish: true });

    expect(statuses.map(({ state }) => state)).toEqual(['loading', 'playing', 'playing', 'ended']);
  });

  it('resumes an ended track from its start', async () => {
    const { adapter, player } = await startTrack();
    player.currentTime = 90;
    player.emitStatus({ didJustFinish: true });
    await adapter.resume();

    expect(player).toMatchObject({ currentTime: 0, playing: true });
  });

  it('reports a pause during loading', async () => {
    const { adapter, getState } = await startTrack();
    adapter.pause();

    expect(getState()).toBe('paused');
  });
});

describe('session', () => {
  it('is exclusive while no other app plays', async () => {
    await startTrack();

    expect(audioSystem).toMatchObject({ interruptionMode: 'doNotMix', isSessionActive: true });
  });

  it('ducks another app that has taken the session from a locked phone', async () => {
    const { adapter, player } = await startTrack();
    audioSystem.blockedSessions = 'exclusive';
    await adapter.playTrack({ ...TRACK });

    expect([audioSystem.interruptionMode, player.playing]).toEqual(['duckOthers', true]);
  });

  it('ends the ducking when the track ends', async () => {
    audioSystem.blockedSessions = 'exclusive';
    const { player } = await startTrack();
    player.emitStatus({ didJustFinish: true });
    await flushPromises();

    expect(audioSystem.isSessionActive).toBe(false);
  });

  it('stays active after a track while it is exclusive', async () => {
    const { player } = await startTrack();
    player.emitStatus({ didJustFinish: true });
    await flushPromises();

    expect(audioSystem.isSessionActive).toBe(true);
  });

  it('becomes exclusive again before the screen locks', async () => {
    await startTrack();
    audioSystem.interruptionMode = 'mixWithOthers';
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('inactive');
    await flushPromises();

    expect(audioSystem.interruptionMode).toBe('doNotMix');
  });

  it('fails the track when the system refuses every session', async () => {
    const { adapter, getState } = await startTrack();
    audioSystem.blockedSessions = 'all';

    await expect(adapter.playTrack(TRACK)).rejects.toThrow('Session activation failed');
    expect(getState()).toBe('failed');
  });
});

describe('lock screen', () => {
  it('registers the controls once and then updates their title', async () => {
    const { adapter, player } = await startTrack();
    await adapter.playTrack({ ...TRACK, title: 'Stop 2' });

    expect(player).toMatchObject({ lockScreenRegistrationCount: 1, lockScreenTitle: 'Stop 2' });
  });

  it('removes the controls with the session', async () => {
    const { adapter, player } = await startTrack();
    await adapter.deactivateSession();

    expect([player.lockScreenTitle, audioSystem.isSessionActive]).toEqual([null, false]);
  });

  it('shows a play prompt without playing', async () => {
    const { adapter, player } = await startTrack();
    await adapter.showPlayPrompt(PROMPT);

    expect(player).toMatchObject({ lockScreenTitle: PROMPT.title, playing: false });
  });

  it('reports Play during a prompt as one request', async () => {
    const { adapter, player } = await startTrack();
    const listener = jest.fn();
    adapter.subscribeToPlayRequests(listener);
    await adapter.showPlayPrompt(PROMPT);
    player.setPlayingExternally(true);
    player.emitStatus({ playing: true });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not take a late event of the previous track for a play request', async () => {
    const { adapter, player } = await startTrack();
    const listener = jest.fn();
    adapter.subscribeToPlayRequests(listener);
    await adapter.showPlayPrompt(PROMPT);
    player.emitStatus({ playing: true });

    expect(listener).not.toHaveBeenCalled();
  });
});
