import type { KeyValueAdapter } from '@/adapters/types';
import type { Language } from '@/types/language';

import { createPersistedStore } from './createPersistedStore';

export interface Preferences {
  hasSeenWelcome: boolean;
  hasMapConsent: boolean;
  language: Language | 'system';
  theme: 'system' | 'light' | 'dark';
  isAutoplayEnabled: boolean;
  avoidStairs: boolean;
  isGuidanceMuted: boolean;
  nearbyRadiusM: number;
  /** Stored as exclusions, so that a topic published later is visible by default. */
  hiddenTopicIds: string[];
  historicalMapId: string | null;
  /** In percent. */
  historicalMapOpacity: number;
}

export const DEFAULT_PREFERENCES: Preferences = {
  hasSeenWelcome: false,
  hasMapConsent: false,
  language: 'system',
  theme: 'system',
  isAutoplayEnabled: true,
  avoidStairs: false,
  isGuidanceMuted: false,
  nearbyRadiusM: 1000,
  hiddenTopicIds: [],
  historicalMapId: null,
  historicalMapOpacity: 70,
};

export function createPreferencesStore(storage: KeyValueAdapter) {
  return createPersistedStore({
    name: 'preferences',
    version: 1,
    storage,
    initialState: DEFAULT_PREFERENCES,
  });
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;
