import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocationStore } from '@/store/locationStore';
import type { LocationFix } from '@/types/geo';
import { calculateDistanceM } from '@/utils/geometry';

function createFixSelector(store: LocationStore, minMovementM: number) {
  let selectedFix: LocationFix | null = null;
  return () => {
    const { fix } = store.getState();
    if (!fix || !selectedFix || calculateDistanceM(selectedFix, fix) > minMovementM) {
      selectedFix = fix;
    }
    return selectedFix;
  };
}

/** The latest fix. The caller re-renders only after a movement of more than `minMovementM`. */
export function useLocationFix(minMovementM = 0): LocationFix | null {
  const { store } = useServices().location;
  const selectFix = useMemo(() => createFixSelector(store, minMovementM), [store, minMovementM]);
  return useSyncExternalStore(store.subscribe, selectFix);
}
