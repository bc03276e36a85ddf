import type { AudioStatus as PlayerStatus } from 'expo-audio';

import type { AudioStatus } from '../types';

type AudioState = AudioStatus['state'];

export type PlayerEvent = Pick<
  PlayerStatus,
  'playing' | 'isLoaded' | 'didJustFinish' | 'error' | 'timeControlStatus'
>;

/**
 * expo-audio sets `error` and `didJustFinish` on one event only, and reports a loading, ended or
 * failed track like a paused one afterwards, so those states last until playback starts.
 */
export function deriveAudioState(previousState: AudioState, event: PlayerEvent): AudioState {
  if (event.error) return 'failed';
  if (event.didJustFinish) return 'ended';
  if (event.playing) return event.isLoaded ? 'playing' : previousState;
  // iOS reports `playing: false` while a stream rebuffers, and then continues by itself.
  if (event.timeControlStatus === 'waitingToPlayAtSpecifiedRate') return previousState;
  return previousState === 'playing' ? 'paused' : previousState;
}
