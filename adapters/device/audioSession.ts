import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
  type AudioSource,
} from 'expo-audio';
import PQueue from 'p-queue';
import { AppState } from 'react-native';

import { ignoreError } from '@/utils/ignoreError';

/** Ten minutes of silence, for a player that holds the audio focus or the lock-screen controls. */
export const SILENCE_SOURCE: AudioSource = require('@/assets/audio/silence.m4a');

/** The system's audio session, which recordings and speech share. */
export function createAudioSession() {
  // Changes and starts run in order: Android ignores play() on an inactive session.
  const queue = new PQueue({ concurrency: 1 });
  const players: AudioPlayer[] = [];
  let isActive = false;
  let isDucking = false;

  async function setMode(interruptionMode: 'doNotMix' | 'duckOthers') {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode,
    });
    isDucking = interruptionMode === 'duckOthers';
  }

  /** In the background, iOS lets only a mixable session take over from another app. */
  async function runWithDuckingFallback(activate: () => void | Promise<void>) {
    try {
      await activate();
    } catch {
      await setMode('duckOthers');
      await activate();
    }
  }

  // iOS deactivates the session but still reports an error while audio output is draining.
  const deactivateNativeSession = () => setIsAudioActiveAsync(false).catch(ignoreError);

  // A mixable session has no lock-screen controls, and both the fallback and expo-video leave one.
  // `inactive` precedes the lock screen, and is the last state in which the mode can change.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'inactive' && isActive)
      queue.add(() => setMode('doNotMix')).catch(ignoreError);
  });

  return {
    activate() {
      isActive = true;
      return queue.add(async () => {
        await setMode('doNotMix');
        await runWithDuckingFallback(() => setIsAudioActiveAsync(true));
      });
    },

    deactivate() {
      isActive = false;
      return queue.add(deactivateNativeSession);
    },

    /** The session stays active between tracks, which keeps it exclusive on a locked iPhone. */
    createPlayer(source: AudioSource): AudioPlayer {
      const player = createAudioPlayer(source, { keepAudioSessionActive: true });
      players.push(player);
      return player;
    },

    /** Plays after pending session changes, unless `shouldPlay` returns false by then. */
    startPlayer: (player: AudioPlayer, shouldPlay: () => boolean) =>
      queue.add(() =>
        runWithDuckingFallback(() => {
          if (!shouldPlay()) return;
          // In `duckOthers` mode, an interruption halves the volume and may never restore it.
          player.volume = 1;
          player.play();
        }),
      ),

    /** Restores the volume of other apps, which stay ducked while the session is active. */
    endDuckingIfIdle(): void {
      void queue.add(async () => {
        if (isDucking && players.every(({ paused }) => paused)) await deactivateNativeSession();
      });
    },
  };
}

export type AudioSession = ReturnType<typeof createAudioSession>;
