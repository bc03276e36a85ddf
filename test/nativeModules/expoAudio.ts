import type { AudioMode, AudioStatus } from 'expo-audio';

import { createListenerSet } from '../fakeAdapters/createListenerSet';

/** The operating system's side of the stand-in for expo-audio, modelled on its native source. */
function createSystem() {
  return {
    players: [] as FakePlayer[],
    interruptionMode: 'mixWithOthers' as AudioMode['interruptionMode'],
    isSessionActive: false,
    /** Which activations iOS refuses: exclusive ones behind another app, and all during a call. */
    blockedSessions: 'none' as 'none' | 'exclusive' | 'all',
  };
}

export const audioSystem = createSystem();

export function resetAudioSystem() {
  Object.assign(audioSystem, createSystem());
}

function activateSession() {
  const { blockedSessions, interruptionMode } = audioSystem;
  const isExclusive = interruptionMode === 'doNotMix';
  if (blockedSessions === 'all' || (blockedSessions === 'exclusive' && isExclusive)) {
    throw new Error('Session activation failed');
  }
  audioSystem.isSessionActive = true;
}

/** Emits events only through `emitStatus`, as native events arrive after the call that causes them. */
export class FakePlayer {
  playing = false;
  volume = 1;
  currentTime = 0;
  lockScreenTitle: string | null = null;
  lockScreenRegistrationCount = 0;
  private readonly listeners = createListenerSet<Partial<AudioStatus>>();

  constructor(public source: unknown) {}

  get paused() {
    return !this.playing;
  }

  addListener(_eventName: string, listener: (event: Partial<AudioStatus>) => void) {
    this.listeners.subscribe(listener);
  }

  play() {
    activateSession();
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  replace(source: unknown) {
    this.source = source;
  }

  async seekTo(positionSec: number) {
    this.currentTime = positionSec;
  }

  setActiveForLockScreen(_isActive: boolean, metadata: { title: string }) {
    this.lockScreenRegistrationCount += 1;
    this.updateLockScreenMetadata(metadata);
  }

  updateLockScreenMetadata({ title }: { title: string }) {
    this.lockScreenTitle = title;
  }

  clearLockScreenControls() {
    this.lockScreenTitle = null;
  }

  emitStatus(changes: Partial<AudioStatus> = {}) {
    const { playing, currentTime } = this;
    this.listeners.emit({ playing, currentTime, isLoaded: true, duration: 90, ...changes });
  }

  /** The system starts or pauses the native player without a call from JavaScript. */
  setPlayingExternally(isPlaying: boolean) {
    this.playing = isPlaying;
    this.emitStatus();
  }
}

export function getFakePlayer(): FakePlayer {
  const [player] = audioSystem.players;
  if (!player) throw new Error('createAudioPlayer has not been called');
  return player;
}

export function createAudioPlayer(source: unknown) {
  const player = new FakePlayer(source);
  audioSystem.players.push(player);
  return player;
}

export async function setAudioModeAsync({ interruptionMode }: AudioMode) {
  audioSystem.interruptionMode = interruptionMode;
}

export async function setIsAudioActiveAsync(isActive: boolean) {
  if (isActive) return activateSession();
  audioSystem.players.forEach((player) => player.pause());
  audioSystem.isSessionActive = false;
}
