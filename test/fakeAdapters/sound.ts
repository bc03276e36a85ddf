import type { AudioAdapter, AudioStatus, AudioTrack, SpeechAdapter } from '@/adapters/types';
import type { Language } from '@/types/language';

import { createListenerSet } from './createListenerSet';

export function createFakeAudioAdapter() {
  const listeners = createListenerSet<AudioStatus>();
  const playedTracks: AudioTrack[] = [];
  let status: AudioStatus = { state: 'paused', positionSec: 0, durationSec: 60 };

  function emitStatus(changes: Partial<AudioStatus>) {
    status = { ...status, ...changes };
    listeners.emit(status);
  }

  return {
    playedTracks,
    emitStatus,
    getStatus: () => status,
    activateSession: jest.fn(async () => {}),
    deactivateSession: jest.fn(async () => {}),
    isCallActive: jest.fn(() => false),
    subscribe: listeners.subscribe,
    async playTrack(track: AudioTrack) {
      playedTracks.push(track);
      emitStatus({ state: 'playing', positionSec: 0 });
    },
    resume: async () => emitStatus({ state: 'playing' }),
    pause: () => emitStatus({ state: 'paused' }),
    seekTo: async (positionSec: number) =>
      emitStatus({ positionSec, state: status.state === 'ended' ? 'paused' : status.state }),
  } satisfies AudioAdapter & Record<string, unknown>;
}

/** An utterance lasts until the test calls `finishUtterance` or the app calls `stop`. */
export function createFakeSpeechAdapter() {
  const utterances: { text: string; language: Language }[] = [];
  const pendingResolvers: ((result: 'done' | 'stopped') => void)[] = [];

  return {
    utterances,
    speak(text: string, language: Language) {
      utterances.push({ text, language });
      return new Promise<'done' | 'stopped'>((resolve) => pendingResolvers.push(resolve));
    },
    stop: async () => pendingResolvers.splice(0).forEach((resolve) => resolve('stopped')),
    finishUtterance: async () => pendingResolvers.shift()?.('done'),
    isSpeaking: () => pendingResolvers.length > 0,
  } satisfies SpeechAdapter & Record<string, unknown>;
}
