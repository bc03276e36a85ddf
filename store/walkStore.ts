import * as v from 'valibot';

import type { FileAdapter, KeyValueAdapter } from '@/adapters/types';
import type { Walk } from '@/types/walks';

import { createPersistedStore } from './createPersistedStore';
import { CoordinateSchema, TourSchema } from './storage/apiSchemas';
import { defineFormat, defineListFormat } from './storage/storageFormat';
import { createFileStorage } from './storage/storedValue';

const SuggestionOptionsSchema = v.looseObject({
  durationMin: v.number(),
  randomSeed: v.number(),
  previousPlaceIds: v.array(v.string()),
});

const WalkSchema = v.looseObject({
  tour: TourSchema,
  receivedAtMs: v.number(),
  plan: v.looseObject({
    title: v.string(),
    startPosition: v.nullable(CoordinateSchema),
    isRoundTrip: v.boolean(),
    keepsOrder: v.boolean(),
    suggestion: v.nullable(SuggestionOptionsSchema),
  }),
  mediaUrls: v.array(v.string()),
  unavailablePlaceCount: v.number(),
});

/** Most recently created first. */
export function createWalkStore(files: FileAdapter) {
  return createPersistedStore<{ walks: Walk[] }>({
    name: 'walks',
    storage: createFileStorage(files),
    format: defineListFormat('walks', defineFormat<Walk>(WalkSchema)),
    initialState: { walks: [] },
  });
}

/** The URLs whose files are complete. An interrupted download can leave a partial file. */
export function createWalkMediaStore(storage: KeyValueAdapter) {
  return createPersistedStore<{ storedUrls: string[] }>({
    name: 'walk-media',
    storage,
    format: defineListFormat('storedUrls', defineFormat(v.string())),
    initialState: { storedUrls: [] },
  });
}
