import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { AppState } from 'react-native';

import type { AudioStatus } from '../types';
import { createAudioAdapter } from './audio';

const mockPlayer = {
  addListener: jest.fn(),
  clearLockScreenControls: jest.fn(),
  pause: jest.fn(),
  play: jest.fn(),
  replace: jest.fn(),
  seekTo: jest.fn(),
  setActiveForLockScreen: jest.fn(),
  updateLockScreenMetadata: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock('@/modules/call-state', () => ({ callState: { isCallActive: () => true } }));

const TRACK = { uri: 'file:///1.m4a', title: 'Stop 1', albumTitle: 'Tour', artworkUri: null };

function emitPlayerStatus(changes: object) {
  const listener = mockPlayer.addListener.mock.calls[0][1];
  listener({
    playing: false,
    isLoaded: true,
    didJustFinish: false,
    error: null,
    currentTime: 0,
    duration: 90,
    ...changes,
  });
}

async function startTrack() {
  const adapter = createAudioAdapter();
  const statuses: AudioStatus[] = [];
  adapter.subscribe((status) => statuses.push(status));
  await adapter.playTrack(TRACK);
  return { adapter, getStatus: () => statuses.at(-1) };
}

beforeEach(() => jest.clearAllMocks());

it('activates an exclusive session that plays in the background and in silent mode', async () => {
  await createAudioAdapter().activateSession();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(true);
});

it('plays only after a pending session activation has finished', async () => {
  const adapter = createAudioAdapter();
  await Promise.all([adapter.activateSession(), adapter.playTrack(TRACK)]);

  const [activationOrder = Infinity] = jest.mocked(setIsAudioActiveAsync).mock.invocationCallOrder;
  expect(mockPlayer.play.mock.invocationCallOrder[0]).toBeGreaterThan(activationOrder);
});

it('does not start a track that was paused while the session activated', async () => {
  const adapter = createAudioAdapter();
  const playback = Promise.all([adapter.activateSession(), adapter.playTrack(TRACK)]);
  adapter.pause();
  await playback;

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

it('plays every track on one player that keeps the session active', async () => {
  const { adapter } = await startTrack();
  await adapter.playTrack({ ...TRACK, uri: 'file:///2.m4a' });

  expect(jest.mocked(createAudioPlayer).mock.calls).toEqual([
    [null, { keepAudioSessionActive: true }],
  ]);
  expect(mockPlayer.replace).toHaveBeenLastCalledWith({ uri: 'file:///2.m4a' });
});

it('registers the lock-screen controls once and then updates their title', async () => {
  const { adapter } = await startTrack();
  await adapter.playTrack({ ...TRACK, title: 'Stop 2' });

  expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(mockPlayer.updateLockScreenMetadata).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Stop 2' }),
  );
});

it('reports loading until the track plays', async () => {
  const { getStatus } = await startTrack();

  emitPlayerStatus({ playing: false });
  expect(getStatus()?.state).toBe('loading');
  emitPlayerStatus({ playing: true });
  expect(getStatus()?.state).toBe('playing');
});

it('pauses at 0:42 for a call and continues from 0:42', async () => {
  const { getStatus } = await startTrack();
  emitPlayerStatus({ playing: true, currentTime: 42 });

  emitPlayerStatus({ playing: false, currentTime: 42 });
  expect(getStatus()).toEqual({ state: 'paused', positionSec: 42, durationSec: 90 });
  emitPlayerStatus({ playing: true, currentTime: 42 });
  expect(getStatus()).toEqual({ state: 'playing', positionSec: 42, durationSec: 90 });
});

it('does not report a stream that rebuffers on iOS as paused', async () => {
  const { getStatus } = await startTrack();
  emitPlayerStatus({ playing: true });
  emitPlayerStatus({ playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });

  expect(getStatus()?.state).toBe('playing');
});

it.each([
  ['ended', { didJustFinish: true }],
  ['failed', { error: 'Source error' }],
])('stays %s when an idle event follows', async (expectedState, event) => {
  const { getStatus } = await startTrack();
  emitPlayerStatus(event);
  emitPlayerStatus({});

  expect(getStatus()?.state).toBe(expectedState);
});

it('resumes an ended track from its start', async () => {
  const { adapter } = await startTrack();
  emitPlayerStatus({ didJustFinish: true, currentTime: 90 });
  await adapter.resume();

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0, 0, 0);
  expect(mockPlayer.play).toHaveBeenCalledTimes(2);
});

it('reports a pause during loading', async () => {
  const { adapter, getStatus } = await startTrack();
  adapter.pause();

  expect(getStatus()?.state).toBe('paused');
});

it('reports failure when the system refuses playback', async () => {
  const { adapter, getStatus } = await startTrack();
  mockPlayer.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  await expect(adapter.playTrack(TRACK)).rejects.toThrow('Session activation failed');
  expect(getStatus()?.state).toBe('failed');
});

it('restores the exclusive mode before the screen locks', async () => {
  const { adapter } = await startTrack();
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('inactive');
  await adapter.resume();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'doNotMix' }),
  );
});

it('removes the lock-screen controls with the session', async () => {
  const { adapter } = await startTrack();
  await adapter.deactivateSession();

  expect(mockPlayer.clearLockScreenControls).toHaveBeenCalled();
  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
});

it('reads the call state from the native module', () => {
  expect(createAudioAdapter().isCallActive()).toBe(true);
});
