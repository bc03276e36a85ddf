import { createStore } from 'zustand';

import type { TourRun } from '@/utils/tourRun/tourRun';

/** Holds the one tour that is running. */
export function createTourRunStore() {
  return createStore<{ run: TourRun | null }>(() => ({ run: null }));
}
