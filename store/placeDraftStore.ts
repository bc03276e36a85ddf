import type { KeyValueAdapter } from '@/adapters/types';
import type { PlaceDraft } from '@/types/placeEditing';

import { createPersistedStore } from './createPersistedStore';

export interface PlaceDraftState {
  /** Each key starts with the user's ID and a slash. */
  drafts: Record<string, PlaceDraft>;
}

export function createPlaceDraftStore(storage: KeyValueAdapter) {
  return createPersistedStore<PlaceDraftState>({
    name: 'place-drafts',
    version: 1,
    storage,
    initialState: { drafts: {} },
  });
}
