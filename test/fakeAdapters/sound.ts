import type { AudioAdapter, AudioStatus, AudioTrack, LockScreenMetadata } from '@/adapters/types';

import { createListenerSet } from './createListenerSet';
import { createFakeSpeechAdapter } from './speech';

/** `fails` reports the status `failed` after loading; `stalls` stays `loading` without an event. */
type TrackOutcome = 'plays' | 'fails' | 'stalls';

/** Audio and speech share one fake, as a call or an external pause interrupts both. */
export function createFakeSoundAdapters() {
  const statusListeners = createListenerSet<AudioStatus>();
  const playRequestListeners = createListenerSet<void>();
  const disconnectionListeners = createListenerSet<void>();
  /** The tracks that started. */
  const playedTracks: AudioTrack[] = [];
  const state = {
    isCallActive: false,
    /** Makes `activateSession`, `playTrack`, `resume` and `speak` reject. */
    isSessionBlocked: false,
    /** Each `playTrack` consumes one; a track plays when the array is empty. */
    trackOutcomes: [] as TrackOutcome[],
  };
  const speech = createFakeSpeechAdapter(() => state.isSessionBlocked);
  let status: AudioStatus = { state: 'paused', positionSec: 0, durationSec: 60 };
  let loadedTrack: AudioTrack | null = null;
  let trackOutcome: TrackOutcome = 'plays';
  let playPrompt: LockScreenMetadata | null = null;
  let isInterruptedByCall = false;

  function emitStatus(changes: Partial<AudioStatus>) {
    status = { ...status, ...changes };
    statusListeners.emit(status);
  }

  function assertSessionAvailable() {
    if (state.isSessionBlocked) throw new Error('Session activation failed');
  }

  function pause() {
    if (status.state === 'playing' || status.state === 'loading') emitStatus({ state: 'paused' });
  }

  function startLoadedTrack() {
    if (loadedTrack && trackOutcome === 'plays') emitStatus({ state: 'playing' });
  }

  /** The user pauses on the lock screen, or another app plays. */
  async function pauseExternally() {
    pause();
    await speech.stop();
  }

  /** Play on the lock screen or on the headphones. */
  function playExternally() {
    if (playPrompt) playRequestListeners.emit();
    else if (status.state === 'paused') startLoadedTrack();
  }

  /** The first half of `startCall`: output stops while `isCallActive` still returns false. */
  function interruptForCall() {
    isInterruptedByCall ||= status.state === 'playing';
    return pauseExternally();
  }

  const audio = {
    state,
    playedTracks,
    emitStatus,
    getStatus: () => status,
    getPlayPrompt: () => playPrompt,
    pauseExternally,
    async disconnectHeadphones() {
      const interruption = pauseExternally();
      disconnectionListeners.emit();
      await interruption;
    },
    interruptForCall,
    async startCall() {
      await interruptForCall();
      state.isCallActive = true;
    },
    /** With `resumesPlayer`, the system restarts the player that the call interrupted. */
    endCall({ resumesPlayer = false } = {}) {
      state.isCallActive = false;
      if (resumesPlayer && isInterruptedByCall) playExternally();
      isInterruptedByCall = false;
    },
    playExternally,
    finishTrack() {
      if (status.state !== 'playing') return;
      emitStatus({ state: 'ended', positionSec: status.durationSec });
    },

    activateSession: jest.fn(async () => assertSessionAvailable()),
    deactivateSession: jest.fn(async () => {
      playPrompt = null;
      if (status.state === 'playing') status = { ...status, state: 'paused' };
    }),
    isCallActive: () => state.isCallActive,
    subscribe: statusListeners.subscribe,
    subscribeToPlayRequests: playRequestListeners.subscribe,
    subscribeToDisconnection: disconnectionListeners.subscribe,
    async showPlayPrompt(metadata: LockScreenMetadata) {
      loadedTrack = null;
      playPrompt = metadata;
      status = { ...status, state: 'paused', positionSec: 0 };
    },
    async playTrack(track: AudioTrack) {
      loadedTrack = track;
      playPrompt = null;
      trackOutcome = state.trackOutcomes.shift() ?? 'plays';
      if (state.isSessionBlocked) emitStatus({ state: 'failed', positionSec: 0 });
      assertSessionAvailable();
      if (trackOutcome === 'plays') playedTracks.push(track);
      emitStatus({ state: trackOutcome === 'plays' ? 'playing' : 'loading', positionSec: 0 });
      if (trackOutcome !== 'fails') return;
      await Promise.resolve();
      if (loadedTrack === track) emitStatus({ state: 'failed' });
    },
    async resume() {
      assertSessionAvailable();
      startLoadedTrack();
    },
    pause,
    seekTo: async (positionSec: number) =>
      emitStatus({ positionSec, state: status.state === 'ended' ? 'paused' : status.state }),
  } satisfies AudioAdapter & Record<string, unknown>;

  return { audio, speech };
}
