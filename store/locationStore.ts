import { createStore } from 'zustand';

import type { LocationFix } from '@/types/geo';

/** `unknown` lasts until the first permission check answers. */
export type LocationAvailability =
  | 'unknown'
  | 'undetermined'
  | 'denied'
  | 'services-off'
  | 'available';

export interface LocationState {
  availability: LocationAvailability;
  fix: LocationFix | null;
}

export function createLocationStore() {
  return createStore<LocationState>(() => ({ availability: 'unknown', fix: null }));
}

export type LocationStore = ReturnType<typeof createLocationStore>;

/** The "approximate location" permission blurs every fix by at least this radius. */
const APPROXIMATE_ACCURACY_M = 1000;

export function canDetectArrival({ availability, fix }: LocationState): boolean {
  return availability === 'available' && (fix === null || fix.accuracyM < APPROXIMATE_ACCURACY_M);
}
