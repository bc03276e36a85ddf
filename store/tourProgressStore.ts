import * as v from 'valibot';

import type { KeyValueAdapter } from '@/adapters/types';
import type { TourProgress } from '@/utils/tourRun/tourProgress';

import { createPersistedStore } from './createPersistedStore';
import { defineFormat, defineMapFormat, defineMigration } from './storage/storageFormat';

interface TourProgressState {
  progressByTourId: Record<string, TourProgress>;
}

const TourProgressSchema = v.looseObject({
  currentStopId: v.nullable(v.string()),
  visitedStopIds: v.array(v.string()),
  playedStopIds: v.array(v.string()),
  resumePoints: v.record(
    v.string(),
    v.looseObject({ source: v.picklist(['recording', 'speech']), position: v.number() }),
  ),
  startedAt: v.string(),
  isCircular: v.optional(v.boolean()),
});

/** Version 1 did not record playback: a visited stop counts as played unless it was queued. */
const addPlayedStopIds = defineMigration(
  v.looseObject({ visitedStopIds: v.array(v.string()), queuedStopIds: v.array(v.string()) }),
  ({ queuedStopIds, ...progress }) => ({
    ...progress,
    playedStopIds: progress.visitedStopIds.filter((stopId) => !queuedStopIds.includes(stopId)),
    resumePoints: {},
  }),
);

const progressFormat = defineFormat<TourProgress>(TourProgressSchema, [addPlayedStopIds]);

export function createTourProgressStore(storage: KeyValueAdapter) {
  return createPersistedStore<TourProgressState>({
    name: 'tour-progress',
    storage,
    format: defineMapFormat('progressByTourId', progressFormat),
    initialState: { progressByTourId: {} },
  });
}
