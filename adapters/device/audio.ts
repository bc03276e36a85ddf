import type { AudioPlayer, AudioStatus as PlayerStatus } from 'expo-audio';

import { callState } from '@/modules/call-state';

import type { AudioAdapter, AudioStatus, AudioTrack, LockScreenMetadata } from '../types';
import { SILENCE_SOURCE, type AudioSession } from './audioSession';
import { deriveAudioState } from './audioState';

const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };

export function createAudioAdapter(session: AudioSession): AudioAdapter {
  const statusListeners = new Set<(status: AudioStatus) => void>();
  const playRequestListeners = new Set<() => void>();
  let player: AudioPlayer | null = null;
  let loadedTrack: AudioTrack | null = null;
  let isPlayRequested = false;
  let hasPlayPrompt = false;
  let hasLockScreenControls = false;
  let status: AudioStatus = { state: 'paused', positionSec: 0, durationSec: 0 };

  function publishStatus(changes: Partial<AudioStatus>) {
    const nextStatus = { ...status, ...changes };
    status = nextStatus;
    statusListeners.forEach((listener) => listener(nextStatus));
  }

  function pausePlayer() {
    isPlayRequested = false;
    player?.pause();
  }

  function handlePlayerStatus(event: PlayerStatus) {
    // The player's own property excludes a late event of the previous track.
    if (hasPlayPrompt && event.playing && player?.playing) {
      pausePlayer();
      playRequestListeners.forEach((listener) => listener());
      return;
    }
    if (!loadedTrack) return;
    // Android keeps playWhenReady after the end, so a later seek would start playback.
    if (event.didJustFinish) pausePlayer();
    const state = deriveAudioState(status.state, event);
    if (state !== 'playing' && state !== status.state) session.endDuckingIfIdle();
    publishStatus({ state, positionSec: event.currentTime, durationSec: event.duration });
  }

  function getPlayer(): AudioPlayer {
    if (!player) {
      player = session.createPlayer(null);
      player.addListener('playbackStatusUpdate', handlePlayerStatus);
    }
    return player;
  }

  // Android stops background playback after three minutes without lock-screen controls.
  function showLockScreenControls({ title, albumTitle, artworkUri }: LockScreenMetadata) {
    const metadata = { title, artist: albumTitle, albumTitle, artworkUrl: artworkUri ?? undefined };
    if (hasLockScreenControls) getPlayer().updateLockScreenMetadata(metadata);
    else getPlayer().setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    hasLockScreenControls = true;
  }

  function startPlayback(track: AudioTrack): Promise<void> {
    isPlayRequested = true;
    showLockScreenControls(track);
    return session.startPlayer(getPlayer(), () => isPlayRequested && loadedTrack === track);
  }

  async function seekTo(positionSec: number) {
    // The default tolerance on iOS is unbounded.
    await player?.seekTo(positionSec, 0, 0);
    publishStatus({ positionSec, state: status.state === 'ended' ? 'paused' : status.state });
  }

  return {
    activateSession: session.activate,

    deactivateSession() {
      hasPlayPrompt = false;
      hasLockScreenControls = false;
      pausePlayer();
      player?.clearLockScreenControls();
      return session.deactivate();
    },

    async playTrack(track) {
      // Replacing a playing track schedules a native play() that would override a later pause().
      pausePlayer();
      hasPlayPrompt = false;
      loadedTrack = track;
      publishStatus({ state: 'loading', positionSec: 0, durationSec: 0 });
      try {
        getPlayer().replace({ uri: track.uri });
        await startPlayback(track);
      } catch (error) {
        if (loadedTrack === track) publishStatus({ state: 'failed' });
        throw error;
      }
    },

    // expo-audio reports no remote commands: Play starts the loaded source, which is silence here.
    async showPlayPrompt(metadata) {
      pausePlayer();
      hasPlayPrompt = true;
      loadedTrack = null;
      status = { state: 'paused', positionSec: 0, durationSec: 0 };
      getPlayer().replace(SILENCE_SOURCE);
      showLockScreenControls(metadata);
    },

    subscribeToPlayRequests(listener) {
      playRequestListeners.add(listener);
      return () => void playRequestListeners.delete(listener);
    },

    subscribeToDisconnection(listener) {
      const subscription = callState.addListener('onHeadphonesDisconnect', listener);
      return () => subscription.remove();
    },

    async resume() {
      if (status.state === 'ended') await seekTo(0);
      if (loadedTrack) await startPlayback(loadedTrack);
    },

    pause() {
      pausePlayer();
      // A track that has not started emits no status event when it is paused.
      if (status.state === 'loading') publishStatus({ state: 'paused' });
    },

    seekTo,

    isCallActive: () => callState.isCallActive(),

    subscribe(listener) {
      statusListeners.add(listener);
      return () => void statusListeners.delete(listener);
    },
  };
}
