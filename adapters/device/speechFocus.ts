import type { AudioPlayer, AudioStatus as PlayerStatus } from 'expo-audio';

import type { AudioStatus } from '../types';
import { SILENCE_SOURCE, type AudioSession } from './audioSession';
import { deriveAudioState } from './audioState';

interface SpeechFocusOptions {
  isSpeaking(): boolean;
  onExternalPause(): void;
}

/**
 * Returns `acquireFocus`, which plays silence for as long as `isSpeaking` returns true.
 * expo-speech neither takes the audio focus nor reports calls and disconnected headphones,
 * whereas a player does both.
 */
export function createSpeechFocus(
  session: AudioSession,
  { isSpeaking, onExternalPause }: SpeechFocusOptions,
) {
  let player: AudioPlayer | null = null;
  let state: AudioStatus['state'] = 'paused';

  // Releasing on the next periodic event keeps the focus between sentences, and needs no timer,
  // which Android suspends in the background.
  function handlePlayerStatus(event: PlayerStatus) {
    const wasPlaying = state === 'playing';
    state = deriveAudioState(state, event);
    if (state === 'playing' && !isSpeaking()) {
      state = 'paused';
      player?.pause();
      session.endDuckingIfIdle();
    } else if (wasPlaying && state === 'paused') {
      onExternalPause();
      session.endDuckingIfIdle();
    }
  }

  return function acquireFocus(): Promise<void> {
    if (!player) {
      player = session.createPlayer(SILENCE_SOURCE);
      player.loop = true;
      player.addListener('playbackStatusUpdate', handlePlayerStatus);
    }
    return session.startPlayer(player, isSpeaking);
  };
}
