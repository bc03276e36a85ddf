import type { Adapters, AudioStatus } from '@/adapters/types';
import {
  createNarrationStore,
  IDLE_NARRATION,
  isAudible,
  type NarrationItem,
  type NarrationState,
} from '@/store/narrationStore';
import { splitPassages } from '@/utils/splitSentences';

import { createAudioSession } from './createAudioSession';
import { CALL_DETECTION_DELAY_MS, createCallResumeGuard } from './createCallResumeGuard';
import { createClipTracker } from './createClipTracker';
import { createSpeechReader } from './createSpeechReader';

/** A recording that has not advanced for this time has failed. The player reports no error. */
export const STALL_TIMEOUT_MS = 15_000;

/** Slower than any voice. An engine that was shut down never reports the end of its sentence. */
const MAX_MS_PER_CHARACTER = 200;

function hasTimedOut({ item, status, position }: NarrationState, elapsedMs: number): boolean {
  if (!item || !isAudible(status) || elapsedMs < STALL_TIMEOUT_MS) return false;
  if (item.audioUri) return true;
  const characterCount = splitPassages(item.passages)[position]?.text.length ?? 0;
  return elapsedMs >= STALL_TIMEOUT_MS + characterCount * MAX_MS_PER_CHARACTER;
}

/** Plays one item at a time: its recording if it has one, otherwise its text through speech. */
export function createNarrationService(adapters: Adapters) {
  const { audio } = adapters;
  const store = createNarrationStore();
  const reader = createSpeechReader(adapters.speech, store, poll);
  const retainSession = createAudioSession(audio);
  const callResumeGuard = createCallResumeGuard(audio);
  let releaseSession: (() => void) | null = null;
  let playerState: AudioStatus['state'] = 'paused';
  let statusChangeMs = 0;
  let pendingSeekSec = 0;
  let wasCallActive = false;
  let isInterrupting = false;

  function applyPlayerStatus(
    { state, positionSec, durationSec }: AudioStatus,
    hasStarted: boolean,
  ) {
    const { status, pausedBy } = store.getState();
    // The player repeats `paused` until a resumed track starts, and after a track's end or failure.
    if (state === 'paused' && status !== 'playing' && status !== 'paused') return;
    store.setState({
      status: state,
      pausedBy: hasStarted ? null : pausedBy,
      position: pendingSeekSec || positionSec,
      length: durationSec,
    });
    // A track accepts a seek only once it has loaded.
    if (state === 'playing' && pendingSeekSec > 0) seekTo(pendingSeekSec);
  }

  function readClosingSentences(item: NarrationItem, sentenceCount: number) {
    play({ ...item, audioUri: null }, splitPassages(item.passages).length - sentenceCount);
  }

  audio.subscribe((playerStatus) => {
    const hasStarted = playerStatus.state === 'playing' && playerState !== 'playing';
    playerState = playerStatus.state;
    if (isInterrupting) return;
    const { item, status } = store.getState();
    const hasPlayedToEnd = playerState === 'ended' && isAudible(status);
    if (hasStarted && callResumeGuard.consumeRejection()) {
      audio.pause();
    } else if (item?.audioUri && item.closingSentenceCount && hasPlayedToEnd) {
      readClosingSentences(item, item.closingSentenceCount);
    } else if (item?.audioUri) {
      applyPlayerStatus(playerStatus, hasStarted);
    } else if (playerState === 'playing') {
      // The player keeps its last track, which Play on the lock screen restarts.
      audio.pause();
      if (hasStarted && status === 'paused') resume();
    }
  });

  store.subscribe(({ status, position }, previous) => {
    const hasAdvanced = status === 'playing' && position !== previous.position;
    if (status !== previous.status || hasAdvanced) statusChangeMs = Date.now();
    if (status === 'idle' || status === 'ended' || status === 'failed') {
      releaseSession?.();
      releaseSession = null;
    } else {
      releaseSession ??= retainSession();
    }
  });

  /** Playback that the user starts during a call is not paused for that call. */
  function beginLoading(changes?: Partial<NarrationState>) {
    wasCallActive = audio.isCallActive();
    callResumeGuard.disable();
    statusChangeMs = Date.now();
    store.setState({ ...changes, status: 'loading', pausedBy: null });
  }

  function handleAudioFailure(item: NarrationItem) {
    if (store.getState().item === item) store.setState({ status: 'failed' });
  }

  /** `position` is in seconds for a recording, and in sentences for speech. */
  function play(item: NarrationItem, position = 0): void {
    pendingSeekSec = item.audioUri ? position : 0;
    beginLoading({ item, position, length: 0 });
    if (item.audioUri) {
      void reader.interrupt();
      const { title, albumTitle, artworkUri } = item;
      audio
        .playTrack({ uri: item.audioUri, title, albumTitle, artworkUri })
        .catch(() => handleAudioFailure(item));
    } else {
      audio.pause();
      void reader.readFrom(item, position);
    }
  }

  function interruptOutput(nextState: Partial<NarrationState>) {
    const { item, pausedBy } = store.getState();
    if (!item) return;
    if (pausedBy === 'call' && item.audioUri) callResumeGuard.enable();
    // The player's report of this pause would count as one from outside the app.
    isInterrupting = true;
    if (item.audioUri) audio.pause();
    else void reader.interrupt();
    isInterrupting = false;
    store.setState(nextState);
  }

  /** Also keeps an item that a call has paused from resuming by itself. */
  function pause(): void {
    const { status, pausedBy } = store.getState();
    if (isAudible(status) || (status === 'paused' && pausedBy === 'call')) {
      interruptOutput({ status: 'paused', pausedBy: 'user' });
    }
  }

  // The system pauses only a player that is playing: not one that loads, or waits for a call's end.
  audio.subscribeToDisconnection(() => {
    const { status, pausedBy } = store.getState();
    if (isAudible(status) || (status === 'paused' && pausedBy !== 'user')) {
      interruptOutput({ status: 'paused', pausedBy: 'headphones' });
    }
  });

  function subscribeToPlayRequests(listener: () => void) {
    return audio.subscribeToPlayRequests(() => {
      if (!callResumeGuard.consumeRejection()) listener();
    });
  }

  function stop(): void {
    interruptOutput(IDLE_NARRATION);
  }

  function resumeRecording(item: NarrationItem) {
    beginLoading();
    audio.resume().catch(() => handleAudioFailure(item));
  }

  /** Continues a paused item, and restarts one that has ended or failed. */
  function resume(): void {
    const { item, status, position } = store.getState();
    if (!item) return;
    if (status !== 'paused') play(item);
    else if (item.audioUri) resumeRecording(item);
    else play(item, position);
  }

  /** Applies to recordings only. An ended one plays on, since the user has not paused it. */
  function seekTo(positionSec: number): void {
    const { item, length, status } = store.getState();
    if (!item?.audioUri) return;
    pendingSeekSec = 0;
    const position = Math.min(length || positionSec, Math.max(0, positionSec));
    store.setState({ position });
    const shouldResume = status === 'ended' && position < length;
    audio.seekTo(position).then(
      () => shouldResume && store.getState().item === item && resumeRecording(item),
      () => handleAudioFailure(item),
    );
  }

  /**
   * Detects what no adapter reports: the start and the end of a call, and output that has
   * stalled. Call it about once a second. It sets no timer, as Android pauses those when locked.
   */
  function poll(): void {
    const isCallActive = audio.isCallActive();
    const hasCallBegun = isCallActive && !wasCallActive;
    wasCallActive = isCallActive;
    callResumeGuard.poll();
    const { status, pausedBy } = store.getState();
    const elapsedMs = Date.now() - statusChangeMs;

    if (status === 'paused') {
      const isCausedByCall = hasCallBegun && !pausedBy && elapsedMs <= CALL_DETECTION_DELAY_MS;
      if (isCausedByCall) store.setState({ pausedBy: 'call' });
      else if (pausedBy === 'call' && !isCallActive) resume();
    } else if (hasCallBegun && isAudible(status)) {
      interruptOutput({ status: 'paused', pausedBy: 'call' });
    } else if (hasTimedOut(store.getState(), elapsedMs)) {
      interruptOutput({ status: 'failed' });
    }
  }

  const clips = createClipTracker(pause);

  return {
    store,
    clips,
    pause,
    play,
    poll,
    resume,
    retainSession,
    seekTo,
    stop,
    subscribeToPlayRequests,
  };
}

export type NarrationService = ReturnType<typeof createNarrationService>;
