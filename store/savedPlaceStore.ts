import * as v from 'valibot';

import type { KeyValueAdapter } from '@/adapters/types';

import { createPersistedStore } from './createPersistedStore';
import { defineFormat, defineListFormat } from './storage/storageFormat';

/** Most recently saved first. An unpublished place keeps its entry, as it may return. */
export function createSavedPlaceStore(storage: KeyValueAdapter) {
  return createPersistedStore<{ placeIds: string[] }>({
    name: 'saved-places',
    storage,
    format: defineListFormat('placeIds', defineFormat(v.string())),
    initialState: { placeIds: [] },
  });
}
