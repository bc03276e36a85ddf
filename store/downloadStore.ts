import * as v from 'valibot';
import { createStore } from 'zustand';

import type { KeyValueAdapter } from '@/adapters/types';
import type { Schemas } from '@/types/api';

import { createPersistedStore } from './createPersistedStore';
import { TopicSchema, TourSchema } from './storage/apiSchemas';
import { defineFormat, defineListFormat } from './storage/storageFormat';

export type BundleManifest = Schemas['TourBundleManifest'];

export interface DownloadRecord {
  tourId: string;
  /** Relative to the document directory, whose location changes when the app is updated. */
  directoryPath: string;
  bytes: number;
  downloadedAt: string;
}

export interface Download extends DownloadRecord {
  manifest: BundleManifest;
}

export const BUNDLE_FORMAT = defineFormat<BundleManifest>(
  v.looseObject({
    formatVersion: v.literal(1),
    tour: TourSchema,
    topics: v.array(TopicSchema),
    files: v.record(v.string(), v.string()),
  }),
);

const DownloadRecordSchema = v.looseObject({
  tourId: v.string(),
  directoryPath: v.string(),
  bytes: v.number(),
  downloadedAt: v.string(),
});

export function createDownloadRecordStore(storage: KeyValueAdapter) {
  return createPersistedStore<{ records: DownloadRecord[] }>({
    name: 'downloads',
    storage,
    format: defineListFormat('records', defineFormat<DownloadRecord>(DownloadRecordSchema)),
    initialState: { records: [] },
  });
}

/** The records joined with their manifests, which are too large for the key-value storage. */
export function createDownloadStore() {
  return createStore<{ downloads: Download[] }>(() => ({ downloads: [] }));
}

/** Holds the progress, from 0 to 1, of each running download. */
export function createTransferStore() {
  return createStore<{ progressByTourId: Record<string, number | undefined> }>(() => ({
    progressByTourId: {},
  }));
}
