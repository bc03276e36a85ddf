import type { KeyValueAdapter } from '@/adapters/types';
import type { TourProgress } from '@/utils/tourRun/tourProgress';

import { createPersistedStore } from './createPersistedStore';

interface TourProgressState {
  progressByTourId: Record<string, TourProgress>;
}

export function createTourProgressStore(storage: KeyValueAdapter) {
  return createPersistedStore<TourProgressState>({
    name: 'tour-progress',
    version: 1,
    storage,
    initialState: { progressByTourId: {} },
  });
}
