import type { Adapters } from '@/adapters/types';
import { createNarrationStore, IDLE_NARRATION, type NarrationItem } from '@/store/narrationStore';

import { createAudioSession } from './createAudioSession';
import { createSpeechReader } from './createSpeechReader';

/** Plays one item at a time: its recording if it has one, otherwise its text through speech. */
export function createNarrationService(adapters: Adapters) {
  const { audio } = adapters;
  const store = createNarrationStore();
  const reader = createSpeechReader(adapters, store);
  const retainSession = createAudioSession(audio);
  let releaseSession: (() => void) | null = null;

  // The player's status is the source of truth: a call or the lock screen pauses it natively.
  audio.subscribe(({ state, positionSec, durationSec }) => {
    if (!store.getState().item?.audioUri) return;
    store.setState({ status: state, position: positionSec, length: durationSec });
  });

  store.subscribe(({ status }) => {
    if (status === 'idle' || status === 'ended' || status === 'failed') {
      releaseSession?.();
      releaseSession = null;
    } else {
      releaseSession ??= retainSession();
    }
  });

  function handleAudioFailure(item: NarrationItem) {
    if (store.getState().item === item) store.setState({ status: 'failed' });
  }

  function play(item: NarrationItem): void {
    store.setState({ item, status: 'loading', position: 0, length: 0 });
    if (item.audioUri) {
      void reader.interrupt();
      const { title, albumTitle, artworkUri } = item;
      audio
        .playTrack({ uri: item.audioUri, title, albumTitle, artworkUri })
        .catch(() => handleAudioFailure(item));
    } else {
      audio.pause();
      void reader.readFrom(item, 0);
    }
  }

  function pause(): void {
    const { item } = store.getState();
    if (!item) return;
    if (item.audioUri) audio.pause();
    else void reader.interrupt();
    store.setState({ status: 'paused' });
  }

  /** Continues a paused item, and restarts one that has ended or failed. */
  function resume(): void {
    const { item, status, position } = store.getState();
    if (!item) return;
    if (status !== 'paused') play(item);
    else if (item.audioUri) audio.resume().catch(() => handleAudioFailure(item));
    else void reader.readFrom(item, position);
  }

  /** Applies to recordings only. */
  function seekTo(positionSec: number): void {
    const { item, length } = store.getState();
    if (!item?.audioUri) return;
    const position = Math.min(length, Math.max(0, positionSec));
    store.setState({ position });
    audio.seekTo(position).catch(() => handleAudioFailure(item));
  }

  function stop(): void {
    const { item } = store.getState();
    if (!item) return;
    if (item.audioUri) audio.pause();
    else void reader.interrupt();
    store.setState(IDLE_NARRATION);
  }

  return { store, pause, play, resume, retainSession, seekTo, stop };
}

export type NarrationService = ReturnType<typeof createNarrationService>;
