import { createStore } from 'zustand';

import type { AudioStatus } from '@/adapters/types';
import type { SpokenPassage } from '@/types/speech';

export interface NarrationItem {
  id: string;
  title: string;
  albumTitle: string;
  /** Read aloud when `audioUri` is null. */
  passages: SpokenPassage[];
  audioUri: string | null;
  /** The number of sentences at the end of `passages` that are also read after the recording. */
  closingSentenceCount?: number;
  artworkUri: string | null;
}

export type NarrationStatus = 'idle' | AudioStatus['state'];

export interface NarrationState {
  item: NarrationItem | null;
  status: NarrationStatus;
  /** Null for any other pause from outside the app, such as the lock screen's. */
  pausedBy: 'user' | 'call' | 'headphones' | null;
  /** Seconds for a recording, sentences for speech. */
  position: number;
  length: number;
}

export const IDLE_NARRATION: NarrationState = {
  item: null,
  status: 'idle',
  pausedBy: null,
  position: 0,
  length: 0,
};

export function createNarrationStore() {
  return createStore<NarrationState>(() => IDLE_NARRATION);
}

export type NarrationStore = ReturnType<typeof createNarrationStore>;

export function isAudible(status: NarrationStatus): boolean {
  return status === 'loading' || status === 'playing';
}
