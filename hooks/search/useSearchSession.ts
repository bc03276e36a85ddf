import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import type { SearchHit } from '@/types/api';

/** The list that replaces the best hits: all matching places, or the places near an address. */
type SearchList = { kind: 'all' } | { kind: 'near'; origin: SearchHit };

interface SearchState {
  text: string;
  list: SearchList | null;
  /** The topmost visible row of `list`. */
  scrollIndex: number;
  isOpen: boolean;
  /** The places that "On the map" draws instead of all others. */
  shownPlaceIds: ReadonlySet<string> | undefined;
}

const INITIAL_STATE: SearchState = {
  text: '',
  list: null,
  scrollIndex: 0,
  isOpen: false,
  shownPlaceIds: undefined,
};

// A store rather than React state, so that a keystroke does not render the screen and its map.
function createSearchSession() {
  const store = createStore(() => INITIAL_STATE);
  const update = store.setState;
  return {
    store,
    open: () => update({ isOpen: true }),
    hide: () => update({ isOpen: false }),
    clear: () => update(INITIAL_STATE),
    setText: (text: string) => update({ text, list: null, shownPlaceIds: undefined }),
    setList: (list: SearchList | null) => update({ list, scrollIndex: 0 }),
    setScrollIndex: (scrollIndex: number) => update({ scrollIndex }),
    showOnMap: (placeIds: string[]) => update({ isOpen: false, shownPlaceIds: new Set(placeIds) }),
  };
}

export type SearchSession = ReturnType<typeof createSearchSession>;

/** One search, held by its screen so that going back from a hit returns to the same results. */
export function useSearchSession(): SearchSession {
  return useState(createSearchSession)[0];
}

export function useSearchState<Key extends keyof SearchState>(search: SearchSession, key: Key) {
  return useStore(search.store, (state) => state[key]);
}
