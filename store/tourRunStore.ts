import { createStore } from 'zustand';

import type { Tour } from '@/types/api';

export interface TourRunState {
  /** The one tour that is running. */
  tour: Tour | null;
  /** GPS was switched off because the visitor did not move. */
  isIdle: boolean;
}

export function createTourRunStore() {
  return createStore<TourRunState>(() => ({ tour: null, isIdle: false }));
}
