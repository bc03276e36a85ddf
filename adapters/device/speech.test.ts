import * as Speech from 'expo-speech';

import { createSpeechAdapter } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

const getSpeechOptions = () => jest.mocked(Speech.speak).mock.lastCall?.[1];

it("speaks in the given language through the app's audio session", () => {
  void createSpeechAdapter().speak('Guten Tag', 'de');

  expect(getSpeechOptions()).toMatchObject({ language: 'de', useApplicationAudioSession: true });
});

it('resolves with done when the utterance ends', async () => {
  const result = createSpeechAdapter().speak('Hello', 'en');
  getSpeechOptions()?.onDone?.();

  await expect(result).resolves.toBe('done');
});

it('resolves with stopped when the engine reports a stopped utterance as done', async () => {
  const adapter = createSpeechAdapter();
  const result = adapter.speak('Hello', 'en');
  await adapter.stop();
  getSpeechOptions()?.onDone?.();

  await expect(result).resolves.toBe('stopped');
});

it('rejects when the engine fails', async () => {
  const result = createSpeechAdapter().speak('Hello', 'en');
  getSpeechOptions()?.onError?.(new Error('Engine unavailable'));

  await expect(result).rejects.toThrow('Engine unavailable');
});
