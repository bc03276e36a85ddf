import * as Speech from 'expo-speech';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { audioSystem, getFakePlayer, resetAudioSystem } from '@/test/nativeModules/expoAudio';

import { createAudioSession } from './audioSession';
import { createSpeechAdapter } from './speech';

jest.mock('expo-audio', () => jest.requireActual('@/test/nativeModules/expoAudio'));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

const getSpeechOptions = () => jest.mocked(Speech.speak).mock.lastCall?.[1];

async function startUtterance() {
  const adapter = createSpeechAdapter(createAudioSession());
  const result = adapter.speak('Guten Tag', 'de');
  await flushPromises();
  const player = getFakePlayer();
  player.emitStatus();
  return { adapter, player, result };
}

beforeEach(() => {
  jest.clearAllMocks();
  resetAudioSystem();
});

it("speaks in the given language through the app's audio session", async () => {
  await startUtterance();

  expect(getSpeechOptions()).toMatchObject({ language: 'de', useApplicationAudioSession: true });
});

it('resolves with done when the utterance ends', async () => {
  const { result } = await startUtterance();
  getSpeechOptions()?.onDone?.();

  await expect(result).resolves.toBe('done');
});

it('resolves with stopped when the engine reports a stopped utterance as done', async () => {
  const { adapter, result } = await startUtterance();
  await adapter.stop();
  getSpeechOptions()?.onDone?.();

  await expect(result).resolves.toBe('stopped');
});

it('rejects when the engine fails', async () => {
  const { result } = await startUtterance();
  getSpeechOptions()?.onError?.(new Error('Engine unavailable'));

  await expect(result).rejects.toThrow('Engine unavailable');
});

it('rejects when the system refuses the audio session', async () => {
  audioSystem.blockedSessions = 'all';
  const result = createSpeechAdapter(createAudioSession()).speak('Hello', 'en');

  await expect(result).rejects.toThrow('Session activation failed');
});

it('does not speak an utterance that was stopped before it had the audio focus', async () => {
  const adapter = createSpeechAdapter(createAudioSession());
  void adapter.speak('Hello', 'en');
  await adapter.stop();
  await flushPromises();

  expect(Speech.speak).not.toHaveBeenCalled();
});

it('keeps the audio focus between two sentences', async () => {
  const { adapter, player } = await startUtterance();
  getSpeechOptions()?.onDone?.();
  void adapter.speak('Auf Wiedersehen', 'de');
  player.emitStatus();

  expect(player.playing).toBe(true);
});

it('releases the audio focus after the last sentence', async () => {
  const { player } = await startUtterance();
  getSpeechOptions()?.onDone?.();
  player.emitStatus();

  expect(player.playing).toBe(false);
});

it('stops when a call or disconnected headphones pause the output', async () => {
  const { player, result } = await startUtterance();
  player.setPlayingExternally(false);

  await expect(result).resolves.toBe('stopped');
  expect(Speech.stop).toHaveBeenCalled();
});

it('does not take its own release of the focus for an external pause', async () => {
  const { adapter, player } = await startUtterance();
  getSpeechOptions()?.onDone?.();
  player.emitStatus();
  void adapter.speak('Auf Wiedersehen', 'de');
  player.emitStatus({ playing: false });

  expect(Speech.stop).not.toHaveBeenCalled();
});
