import type { AudioAdapter, AudioStatus, AudioTrack, LockScreenMetadata } from '@/adapters/types';

import type { Simulator } from '../simulator/types';

const STATUS_EVENTS = ['playing', 'pause', 'timeupdate', 'durationchange', 'ended', 'error'];

function getPlaybackState(player: HTMLAudioElement): AudioStatus['state'] {
  if (player.error) return 'failed';
  if (player.ended) return 'ended';
  if (player.paused) return 'paused';
  return player.readyState === player.HAVE_NOTHING ? 'loading' : 'playing';
}

export function createAudioAdapter(simulator: Simulator): AudioAdapter {
  const player = new Audio();
  const listeners = new Set<(status: AudioStatus) => void>();
  const playRequestListeners = new Set<() => void>();
  let track: AudioTrack | null = null;
  let isInterrupted = false;

  function emitStatus(): void {
    if (!track) return;
    const status = {
      state: getPlaybackState(player),
      positionSec: player.currentTime,
      durationSec: player.duration || 0,
    };
    simulator.setState({ audio: { ...track, ...status } });
    listeners.forEach((listener) => listener(status));
  }

  async function resume(): Promise<void> {
    if (!track) return;
    // play() rejects when the track fails or is replaced; the status reports both.
    player.play().catch(emitStatus);
    emitStatus();
  }

  STATUS_EVENTS.forEach((eventName) => player.addEventListener(eventName, emitStatus));
  simulator.subscribe(({ isCallActive }, previous) => {
    if (isCallActive === previous.isCallActive) return;
    if (isCallActive) {
      isInterrupted = !player.paused;
      player.pause();
    } else if (isInterrupted && track) {
      void resume();
    }
  });

  simulator.subscribe((state, previous) => {
    if (state.externalPauseCount !== previous.externalPauseCount) player.pause();
    if (state.externalPlayCount === previous.externalPlayCount) return;
    if (state.playPrompt) playRequestListeners.forEach((listener) => listener());
    else void resume();
  });

  function unloadTrack(playPrompt: LockScreenMetadata | null): void {
    track = null;
    player.pause();
    simulator.setState({ audio: null, playPrompt });
  }

  return {
    async activateSession() {},
    deactivateSession: async () => unloadTrack(null),
    showPlayPrompt: async (metadata) => unloadTrack(metadata),
    subscribeToPlayRequests(listener) {
      playRequestListeners.add(listener);
      return () => playRequestListeners.delete(listener);
    },
    subscribeToDisconnection: (listener) =>
      simulator.subscribe((state, previous) => {
        if (state.externalPauseCount !== previous.externalPauseCount) listener();
      }),
    playTrack(nextTrack) {
      simulator.setState({ playPrompt: null });
      track = nextTrack;
      player.src = nextTrack.uri;
      return resume();
    },
    resume,
    pause: () => player.pause(),
    async seekTo(positionSec) {
      player.currentTime = positionSec;
    },
    isCallActive: () => simulator.getState().isCallActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
