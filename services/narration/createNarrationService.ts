import type { Adapters } from '@/adapters/types';
import {
  createNarrationStore,
  IDLE_NARRATION,
  isAudible,
  type NarrationItem,
  type NarrationState,
} from '@/store/narrationStore';

import { createAudioSession } from './createAudioSession';
import { createSpeechReader } from './createSpeechReader';

/** Plays one item at a time: its recording if it has one, otherwise its text through speech. */
export function createNarrationService(adapters: Adapters) {
  const { audio } = adapters;
  const store = createNarrationStore();
  const reader = createSpeechReader(adapters.speech, store, syncCallState);
  const retainSession = createAudioSession(audio);
  let releaseSession: (() => void) | null = null;
  let wasCallActive = false;
  let isPausedByCall = false;

  // The player's status is the source of truth: a call or the lock screen pauses it natively.
  audio.subscribe(({ state, positionSec, durationSec }) => {
    if (store.getState().item?.audioUri) {
      store.setState({ status: state, position: positionSec, length: durationSec });
    } else if (state === 'playing') {
      // The player keeps its last track, which the lock screen or the end of a call can restart.
      audio.pause();
    }
  });

  store.subscribe(({ status }) => {
    if (status === 'idle' || status === 'ended' || status === 'failed') {
      releaseSession?.();
      releaseSession = null;
    } else {
      releaseSession ??= retainSession();
    }
  });

  /** Playback that the user starts during a call is not paused for that call. */
  function resetCallState() {
    wasCallActive = audio.isCallActive();
    isPausedByCall = false;
  }

  function handleAudioFailure(item: NarrationItem) {
    if (store.getState().item === item) store.setState({ status: 'failed' });
  }

  function play(item: NarrationItem): void {
    resetCallState();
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

  function interruptOutput(nextState: Partial<NarrationState>) {
    const { item } = store.getState();
    if (!item) return;
    isPausedByCall = false;
    if (item.audioUri) audio.pause();
    else void reader.interrupt();
    store.setState(nextState);
  }

  /** An ended item stays ended: a paused one would keep the next stop of a tour from playing. */
  function pause(): void {
    if (isAudible(store.getState().status)) interruptOutput({ status: 'paused' });
  }

  function stop(): void {
    interruptOutput(IDLE_NARRATION);
  }

  /** Continues a paused item, and restarts one that has ended or failed. */
  function resume(): void {
    const { item, status, position } = store.getState();
    if (!item) return;
    resetCallState();
    if (status !== 'paused') play(item);
    else if (item.audioUri) audio.resume().catch(() => handleAudioFailure(item));
    else void reader.readFrom(item, position);
  }

  /** Applies to recordings only. An ended one plays on, since the user has not paused it. */
  function seekTo(positionSec: number): void {
    const { item, length, status } = store.getState();
    if (!item?.audioUri) return;
    const position = Math.min(length, Math.max(0, positionSec));
    store.setState({ position });
    const shouldResume = status === 'ended' && position < length;
    audio.seekTo(position).then(
      () => shouldResume && store.getState().item === item && resume(),
      () => handleAudioFailure(item),
    );
  }

  /**
   * Pauses when a call has begun, and continues when it has ended. Speech engines report no calls,
   * and neither does Android's player after a start from the lock screen.
   */
  function syncCallState(): void {
    const isCallActive = audio.isCallActive();
    if (isCallActive === wasCallActive) return;
    wasCallActive = isCallActive;
    const { status } = store.getState();
    if (isCallActive) {
      pause();
      isPausedByCall = isAudible(status);
    } else if (isPausedByCall && status === 'paused') {
      resume();
    }
  }

  return { store, pause, play, resume, retainSession, seekTo, stop, syncCallState };
}

export type NarrationService = ReturnType<typeof createNarrationService>;
