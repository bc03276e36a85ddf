import * as v from 'valibot';

import type { KeyValueAdapter } from '@/adapters/types';
import type { TourProgress } from '@/utils/tourRun/tourProgress';

import { createPersistedStore } from './createPersistedStore';
import { defineFormat, defineMapFormat } from './storage/storageFormat';

interface TourProgressState {
  progressByTourId: Record<string, TourProgress>;
}

const TourProgressSchema = v.looseObject({
  currentStopId: v.nullable(v.string()),
  visitedStopIds: v.array(v.string()),
  queuedStopIds: v.array(v.string()),
  startedAt: v.string(),
});

export function createTourProgressStore(storage: KeyValueAdapter) {
  return createPersistedStore<TourProgressState>({
    name: 'tour-progress',
    storage,
    format: defineMapFormat('progressByTourId', defineFormat<TourProgress>(TourProgressSchema)),
    initialState: { progressByTourId: {} },
  });
}
