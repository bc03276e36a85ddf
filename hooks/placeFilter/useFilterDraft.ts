import { startTransition, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { PlaceFilter } from '@/types/placeFilter';

export interface FilterDraft {
  store: StoreApi<PlaceFilter>;
  update(getNextFilter: (filter: PlaceFilter) => PlaceFilter): void;
}

/**
 * An editable copy of `initialFilter`. An update renders the subscribers of `draft.store` at once,
 * and the caller in a transition, with the new `deferredFilter`.
 */
export function useFilterDraft(initialFilter: PlaceFilter) {
  const [deferredFilter, setDeferredFilter] = useState(initialFilter);
  const [draft] = useState((): FilterDraft => {
    const store = createStore(() => initialFilter);
    return {
      store,
      update(getNextFilter) {
        store.setState(getNextFilter);
        startTransition(() => setDeferredFilter(store.getState()));
      },
    };
  });
  return { draft, deferredFilter };
}
