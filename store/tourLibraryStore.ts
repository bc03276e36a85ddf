import * as v from 'valibot';
import { createStore } from 'zustand';

import type { FileAdapter } from '@/adapters/types';
import type { TourCopy } from '@/types/tours';

import { createPersistedStore } from './createPersistedStore';
import { TourSchema } from './storage/apiSchemas';
import { defineFormat, defineListFormat } from './storage/storageFormat';
import { createFileStorage } from './storage/storedValue';

export interface SavedTour extends TourCopy {
  wasOpenedByCode: boolean;
}

const SavedTourSchema = v.looseObject({
  tour: TourSchema,
  receivedAtMs: v.number(),
  wasOpenedByCode: v.boolean(),
});

/** The latest response for each tour that must open offline, most recently saved first. */
export function createSavedTourStore(files: FileAdapter) {
  return createPersistedStore<{ savedTours: SavedTour[] }>({
    name: 'saved-tours',
    storage: createFileStorage(files),
    format: defineListFormat('savedTours', defineFormat<SavedTour>(SavedTourSchema)),
    initialState: { savedTours: [] },
  });
}

/** One copy of each tour on the phone: the one to show. */
export function createTourLibraryStore() {
  return createStore<{ copies: TourCopy[] }>(() => ({ copies: [] }));
}
