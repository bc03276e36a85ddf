import type { AudioStatus as PlayerStatus } from 'expo-audio';

import type { AudioStatus } from '../types';

type AudioState = AudioStatus['state'];

const END_TOLERANCE_SEC = 0.1;

/**
 * expo-audio sets `error` and `didJustFinish` on one event only, and reports a loading, ended or
 * failed track like a paused one afterwards, so those states last until playback starts.
 */
export function deriveAudioState(previousState: AudioState, event: PlayerStatus): AudioState {
  if (event.error) return 'failed';
  if (event.didJustFinish) return 'ended';
  if (event.playing) return event.isLoaded ? 'playing' : previousState;
  // iOS reports `playing: false` while a stream rebuffers, and then continues by itself.
  if (event.timeControlStatus === 'waitingToPlayAtSpecifiedRate') return previousState;
  // iOS reports the stop at the end and `didJustFinish` from two observers, in no defined order.
  const isAtEnd = event.duration > 0 && event.duration - event.currentTime <= END_TOLERANCE_SEC;
  if (isAtEnd) return previousState;
  return previousState === 'playing' ? 'paused' : previousState;
}
