import type { Href } from 'expo-router';
import type { StoreApi } from 'zustand/vanilla';

import type {
  AudioStatus,
  AudioTrack,
  LocationPermission,
  LockScreenMetadata,
} from '@/adapters/types';
import type { Camera, Coordinate } from '@/types/geo';

export const SIMULATOR_STORAGE_KEY = 'simulator';

/** The part of the state that localStorage keeps across reloads. */
export interface SimulatorSettings {
  /** Overrides EXPO_PUBLIC_API_URL at the next page load. */
  apiBaseUrl: string | null;
  permission: LocationPermission['status'];
  hasLocationServices: boolean;
  /** Null while the phone has no fix. */
  position: Coordinate | null;
  accuracyM: number;
  isOnline: boolean;
  /** The text size setting, which applies at the next page load. */
  fontScale: number;
  /** False leaves the base map blank from the next page load on. */
  hasBaseMap: boolean;
}

export interface SimulatorState extends SimulatorSettings {
  isCallActive: boolean;
  isWalking: boolean;
  /** The route that a map drew last. */
  route: Coordinate[];
  audio: (AudioTrack & AudioStatus) | null;
  playPrompt: LockScreenMetadata | null;
  /** Incremented when headphones disconnect, which pauses playback. */
  externalPauseCount: number;
  /** Incremented for Play on the lock screen. */
  externalPlayCount: number;
  spokenTexts: string[];
  sharedTexts: string[];
  settingsOpenCount: number;
  hasBackgroundUpdates: boolean;
  /** The map that is on screen. */
  map: { getCamera(): Camera; panTo(camera: Camera): void } | null;
}

/** The simulated phone. The panel and the end-to-end tests write to it; the adapters obey it. */
export interface Simulator extends StoreApi<SimulatorState> {
  walkAlong(points: Coordinate[], speedMps: number): void;
  stopWalking(): void;
  pauseExternally(): void;
  playExternally(): void;
}

/** Also accepts the paths that the benchmark and the screenshots build at run time. */
interface UntypedRouter {
  push(href: Href | string): void;
  navigate(href: Href | string): void;
  replace(href: Href | string): void;
  dismissTo(href: Href | string): void;
  dismissAll(): void;
  back(): void;
}

declare global {
  interface Window {
    /** Lets the benchmark open a screen without a page load. */
    router: UntypedRouter;
    simulator: Simulator;
  }
}
