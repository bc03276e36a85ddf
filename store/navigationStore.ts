import { createStore } from 'zustand';

import type { Navigation } from '@/utils/navigation/reduceNavigation';

export interface NavigationState {
  navigation: Navigation | null;
  /** GPS was switched off because the user did not move. */
  isIdle: boolean;
}

export function createNavigationStore() {
  return createStore<NavigationState>(() => ({ navigation: null, isIdle: false }));
}
