import type { NarrationItem } from '@/store/narrationStore';
import { flushPromises } from '@/test/createTestServices';
import { createFakeAdapters } from '@/test/fakeAdapters';

import { createNarrationService } from './createNarrationService';

const SPOKEN_ITEM: NarrationItem = {
  id: 'item',
  title: 'Title',
  albumTitle: 'Tour',
  passages: [{ language: 'de', text: 'Erster Satz. Zweiter Satz.' }],
  audioUri: null,
  artworkUri: null,
};
const RECORDED_ITEM = { ...SPOKEN_ITEM, audioUri: 'file:///track.m4a' };

async function playItem(item: NarrationItem, adapters = createFakeAdapters()) {
  const narration = createNarrationService(adapters);
  narration.play(item);
  await flushPromises();
  async function finishSentence() {
    await adapters.speech.finishUtterance();
    await flushPromises();
  }
  return { ...adapters, narration, finishSentence };
}

test('speech ends after its last sentence', async () => {
  const { narration, finishSentence } = await playItem(SPOKEN_ITEM);
  await finishSentence();
  await finishSentence();
  expect(narration.store.getState().status).toBe('ended');
});

test('paused speech resumes at the interrupted sentence', async () => {
  const { narration, speech, finishSentence } = await playItem(SPOKEN_ITEM);
  await finishSentence();
  narration.pause();
  narration.resume();
  await flushPromises();
  expect(speech.utterances.map(({ text }) => text)).toEqual([
    'Erster Satz.',
    'Zweiter Satz.',
    'Zweiter Satz.',
  ]);
});

test('speech pauses at the next sentence during a call', async () => {
  const { audio, narration, finishSentence } = await playItem(SPOKEN_ITEM);
  audio.state.isCallActive = true;
  await finishSentence();
  expect(narration.store.getState()).toMatchObject({ status: 'paused', position: 1 });
});

test('a recording interrupts speech', async () => {
  const { narration, speech } = await playItem(SPOKEN_ITEM);
  narration.play(RECORDED_ITEM);
  await flushPromises();
  expect(speech.isSpeaking()).toBe(false);
});

test('a player that throws sets the status to failed', async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.audio, 'playTrack').mockRejectedValue(new Error('Session is inactive.'));
  const { narration } = await playItem(RECORDED_ITEM, adapters);
  expect(narration.store.getState().status).toBe('failed');
});

test('a seek past the end is limited to the length of the track', async () => {
  const { audio, narration } = await playItem(RECORDED_ITEM);
  narration.seekTo(500);
  expect(audio.getStatus().positionSec).toBe(60);
});

test('the audio session is released when the item ends', async () => {
  const { audio } = await playItem(RECORDED_ITEM);
  audio.emitStatus({ state: 'ended' });
  expect(audio.deactivateSession).toHaveBeenCalledTimes(1);
});

test('a retained audio session stays active after the item ends', async () => {
  const { audio, narration } = await playItem(RECORDED_ITEM);
  narration.retainSession();
  audio.emitStatus({ state: 'ended' });
  expect(audio.deactivateSession).not.toHaveBeenCalled();
});

test('the end of a call does not resume an item that the user had paused', async () => {
  const { audio, narration } = await playItem(RECORDED_ITEM);
  narration.pause();
  for (const isCallActive of [true, false]) {
    audio.state.isCallActive = isCallActive;
    narration.poll();
  }
  expect(narration.store.getState().status).toBe('paused');
});

test('a stopped recording stays silent when the system restarts the player', async () => {
  const { audio, narration } = await playItem(RECORDED_ITEM);
  narration.stop();
  audio.emitStatus({ state: 'playing' });
  expect(audio.getStatus().state).toBe('paused');
});

test('a seek in an ended recording plays from that position', async () => {
  const { audio, narration } = await playItem(RECORDED_ITEM);
  audio.emitStatus({ state: 'ended', positionSec: 60 });
  narration.seekTo(45);
  await flushPromises();
  expect(audio.getStatus()).toMatchObject({ state: 'playing', positionSec: 45 });
});
