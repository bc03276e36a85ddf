import { useState } from 'react';

import type { SearchHit } from '@/types/api';

/** The list that replaces the best hits: all matching places, or the places near an address. */
export type SearchList = { kind: 'all' } | { kind: 'near'; origin: SearchHit };

interface SearchState {
  text: string;
  list: SearchList | null;
  /** The topmost row of `list` when the user left it for a hit. */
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

/** One search, held by its screen so that going back from a hit returns to the same results. */
export function useSearchSession() {
  const [state, setState] = useState(INITIAL_STATE);
  const update = (changes: Partial<SearchState>) =>
    setState((current) => ({ ...current, ...changes }));

  return {
    ...state,
    open: () => update({ isOpen: true }),
    hide: () => update({ isOpen: false }),
    clear: () => setState(INITIAL_STATE),
    setText: (text: string) => update({ text, list: null, shownPlaceIds: undefined }),
    setList: (list: SearchList | null) => update({ list, scrollIndex: 0 }),
    setScrollIndex: (scrollIndex: number) => update({ scrollIndex }),
    showOnMap: (placeIds: string[]) => update({ isOpen: false, shownPlaceIds: new Set(placeIds) }),
  };
}

export type SearchSession = ReturnType<typeof useSearchSession>;
