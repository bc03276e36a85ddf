import { useFocusEffect, useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import {
  canDetectArrival,
  type LocationAvailability,
  type LocationStore,
} from '@/store/locationStore';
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

const skipSubscription = () => () => {};

/**
 * The latest fix. The caller re-renders only after a movement of more than `minMovementM`, and
 * only while its screen is focused: other tabs and covered screens stay mounted.
 */
export function useLocationFix(minMovementM = 0): LocationFix | null {
  const { store } = useServices().location;
  const selectFix = useMemo(() => createFixSelector(store, minMovementM), [store, minMovementM]);
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, selectFix);
}

/** Keeps GPS on while the calling screen is focused. It never asks for permission. */
export function useLocationWatch(): void {
  useFocusEffect(useServices().location.addWatcher);
}

export function useLocationAvailability(): LocationAvailability {
  return useStore(useServices().location.store, (state) => state.availability);
}

export function useCanDetectArrival(): boolean {
  return useStore(useServices().location.store, canDetectArrival);
}
