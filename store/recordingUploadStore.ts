import * as v from 'valibot';

import type { KeyValueAdapter, PickedFile } from '@/adapters/types';

import { createPersistedStore } from './createPersistedStore';
import { defineFormat, defineMapFormat } from './storage/storageFormat';

/** A stop's recording that has not reached the server yet. */
export interface RecordingUpload {
  userId: string;
  tourId: string;
  /** A copy in the document directory, since the system may clear the picker's cache. */
  storedPath: string;
  file: Omit<PickedFile, 'uri'>;
}

const RecordingUploadSchema = v.looseObject({
  userId: v.string(),
  tourId: v.string(),
  storedPath: v.string(),
  file: v.looseObject({ name: v.string(), mimeType: v.string(), sizeBytes: v.number() }),
});

/** `uploads` is keyed by the stop's ID. */
export function createRecordingUploadStore(storage: KeyValueAdapter) {
  return createPersistedStore<{ uploads: Record<string, RecordingUpload> }>({
    name: 'recording-uploads',
    storage,
    format: defineMapFormat('uploads', defineFormat<RecordingUpload>(RecordingUploadSchema)),
    initialState: { uploads: {} },
  });
}
