import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
  type AudioStatus as PlayerStatus,
} from 'expo-audio';
import { AppState } from 'react-native';

import { callState } from '@/modules/call-state';
import { ignoreError } from '@/utils/ignoreError';

import type { AudioAdapter, AudioStatus, AudioTrack } from '../types';
import { deriveAudioState } from './audioState';

const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
} as const;
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };

export function createAudioAdapter(): AudioAdapter {
  const listeners = new Set<(status: AudioStatus) => void>();
  let player: AudioPlayer | null = null;
  let requestedTrack: AudioTrack | null = null;
  let loadedTrack: AudioTrack | null = null;
  let hasLockScreenControls = false;
  let pendingSessionChange = Promise.resolve();
  let status: AudioStatus = { state: 'paused', positionSec: 0, durationSec: 0 };

  function publishStatus(changes: Partial<AudioStatus>) {
    const nextStatus = { ...status, ...changes };
    status = nextStatus;
    listeners.forEach((listener) => listener(nextStatus));
  }

  function handlePlayerStatus(event: PlayerStatus) {
    if (!loadedTrack) return;
    // Android keeps playWhenReady after the end, so a later seek would start playback.
    if (event.didJustFinish) player?.pause();
    publishStatus({
      state: deriveAudioState(status.state, event),
      positionSec: event.currentTime,
      durationSec: event.duration,
    });
  }

  // One player holds the session between tracks, because iOS cannot activate it in the background.
  function getPlayer(): AudioPlayer {
    if (!player) {
      player = createAudioPlayer(null, { keepAudioSessionActive: true });
      player.addListener('playbackStatusUpdate', handlePlayerStatus);
    }
    return player;
  }

  // Android stops background playback after three minutes without lock-screen controls.
  function showLockScreenControls({ title, albumTitle, artworkUri }: AudioTrack) {
    const metadata = { title, artist: albumTitle, albumTitle, artworkUrl: artworkUri ?? undefined };
    if (hasLockScreenControls) getPlayer().updateLockScreenMetadata(metadata);
    else getPlayer().setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    hasLockScreenControls = true;
  }

  async function seekTo(positionSec: number) {
    // The default tolerance on iOS is unbounded.
    await player?.seekTo(positionSec, 0, 0);
    publishStatus({ positionSec, state: status.state === 'ended' ? 'paused' : status.state });
  }

  /** Serialised, and awaited before playback: Android ignores play() on an inactive session. */
  function changeSession(applyChange: () => Promise<void>): Promise<void> {
    const change = pendingSessionChange.then(applyChange);
    pendingSessionChange = change.catch(ignoreError);
    return change;
  }

  async function playTrack(track: AudioTrack) {
    // Replacing a playing track schedules a native play() that would override a later pause().
    getPlayer().pause();
    requestedTrack = track;
    loadedTrack = null;
    publishStatus({ state: 'loading', positionSec: 0, durationSec: 0 });
    await pendingSessionChange;
    if (requestedTrack !== track) return;
    try {
      getPlayer().replace({ uri: track.uri });
      loadedTrack = track;
      showLockScreenControls(track);
      if (status.state === 'loading') getPlayer().play();
    } catch (error) {
      publishStatus({ state: 'failed' });
      throw error;
    }
  }

  // After a clip, expo-video leaves the iOS session mixable, which hides the lock-screen controls.
  // `inactive` precedes the lock screen, and is the last state in which the mode can change.
  AppState.addEventListener('change', (appState) => {
    if (appState !== 'inactive' || !hasLockScreenControls) return;
    changeSession(() => setAudioModeAsync(AUDIO_MODE)).catch(ignoreError);
  });

  return {
    activateSession: () =>
      changeSession(async () => {
        await setAudioModeAsync(AUDIO_MODE);
        await setIsAudioActiveAsync(true);
      }),

    deactivateSession() {
      requestedTrack = null;
      hasLockScreenControls = false;
      player?.pause();
      player?.clearLockScreenControls();
      // iOS deactivates the session but still reports an error while audio output is draining.
      return changeSession(() => setIsAudioActiveAsync(false).catch(ignoreError));
    },

    playTrack,

    async resume() {
      if (status.state === 'ended') await seekTo(0);
      await pendingSessionChange;
      if (!loadedTrack) return;
      showLockScreenControls(loadedTrack);
      getPlayer().play();
    },

    pause() {
      player?.pause();
      // A track that has not started emits no status event when it is paused.
      if (status.state === 'loading') publishStatus({ state: 'paused' });
    },

    seekTo,

    isCallActive: () => callState.isCallActive(),

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
