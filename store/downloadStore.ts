import { createStore } from 'zustand';

import type { KeyValueAdapter } from '@/adapters/types';
import type { Schemas } from '@/types/api';

import { createPersistedStore } from './createPersistedStore';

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

export function createDownloadRecordStore(storage: KeyValueAdapter) {
  return createPersistedStore<{ records: DownloadRecord[] }>({
    name: 'downloads',
    version: 1,
    storage,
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
