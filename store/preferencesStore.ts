import * as v from 'valibot';

import type { KeyValueAdapter } from '@/adapters/types';
import { LANGUAGES, type Language } from '@/types/language';
import { EMPTY_FILTER, PLACE_FEATURES, type PlaceFilter } from '@/types/placeFilter';

import { createPersistedStore } from './createPersistedStore';
import { defineFormat } from './storage/storageFormat';

export interface Preferences extends PlaceFilter {
  hasSeenWelcome: boolean;
  hasMapConsent: boolean;
  language: Language | 'system';
  theme: 'system' | 'light' | 'dark';
  isEasyLanguagePreferred: boolean;
  isAutoplayEnabled: boolean;
  avoidStairs: boolean;
  isGuidanceMuted: boolean;
  nearbyRadiusM: number;
  historicalMapId: string | null;
  /** In percent. */
  historicalMapOpacity: number;
}

export const DEFAULT_PREFERENCES: Preferences = {
  hasSeenWelcome: false,
  hasMapConsent: false,
  language: 'system',
  theme: 'system',
  isEasyLanguagePreferred: false,
  isAutoplayEnabled: true,
  avoidStairs: false,
  isGuidanceMuted: false,
  nearbyRadiusM: 1000,
  ...EMPTY_FILTER,
  historicalMapId: null,
  historicalMapOpacity: 70,
};

/** An opacity of 0 is not carried over to another map or start, where it would look broken. */
export function toVisibleOpacity(opacity: number): number {
  return opacity === 0 ? DEFAULT_PREFERENCES.historicalMapOpacity : opacity;
}

/** A preference that is not stored has its default, so a new one needs no migration. */
const PreferencesSchema = v.pipe(
  v.looseObject({}),
  v.transform((stored) => ({ ...DEFAULT_PREFERENCES, ...stored })),
  v.looseObject({
    hasSeenWelcome: v.boolean(),
    hasMapConsent: v.boolean(),
    language: v.picklist([...LANGUAGES, 'system']),
    theme: v.picklist(['system', 'light', 'dark']),
    isEasyLanguagePreferred: v.boolean(),
    isAutoplayEnabled: v.boolean(),
    avoidStairs: v.boolean(),
    isGuidanceMuted: v.boolean(),
    nearbyRadiusM: v.number(),
    hiddenTopicIds: v.array(v.string()),
    hiddenCategories: v.array(v.looseObject({ topicId: v.string(), key: v.string() })),
    requiredFeatures: v.array(v.picklist(PLACE_FEATURES)),
    historicalMapId: v.nullable(v.string()),
    historicalMapOpacity: v.pipe(v.number(), v.transform(toVisibleOpacity)),
  }),
);

export function createPreferencesStore(storage: KeyValueAdapter) {
  return createPersistedStore({
    name: 'preferences',
    storage,
    format: defineFormat<Preferences>(PreferencesSchema),
    initialState: DEFAULT_PREFERENCES,
  });
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;
