import { createStore } from 'zustand';

import type { PickedFile } from '@/adapters/types';
import { ApiError } from '@/services/api/ApiError';
import { uploadMedia } from '@/services/api/media';
import type { CoreServices } from '@/services/createCoreServices';
import { createRecordingUploadStore, type RecordingUpload } from '@/store/recordingUploadStore';
import type { Media } from '@/types/api';
import { ignoreError } from '@/utils/ignoreError';

import { toDraftError } from './draftError';

const DIRECTORY = 'recording-uploads';

export interface RecordingStatus {
  /** From 0 to 1 while a request is running. */
  progress?: number;
  error?: unknown;
}

interface Destination extends Pick<RecordingUpload, 'userId' | 'tourId'> {
  stopId: string;
}

/** Keeps each stop's recording on the device until it is uploaded and `attach` has resolved. */
export function createRecordingUploader(
  { adapters, apiClient, session }: CoreServices,
  attach: (destination: Destination, audio: Media) => Promise<void>,
) {
  const { files } = adapters;
  const store = createRecordingUploadStore(adapters.keyValue);
  const statusStore = createStore<Record<string, RecordingStatus | undefined>>(() => ({}));
  const setStatus = (stopId: string, status?: RecordingStatus) =>
    statusStore.setState({ [stopId]: status });

  /** Forgets the stop's upload and its error. The response to a running request is ignored. */
  async function discard(stopId: string): Promise<void> {
    const { [stopId]: upload, ...uploads } = store.getState().uploads;
    setStatus(stopId, undefined);
    if (!upload) return;
    store.setState({ uploads });
    await files.remove(upload.storedPath).catch(ignoreError);
  }

  async function send(stopId: string, upload: RecordingUpload): Promise<void> {
    const findUpload = () => store.getState().uploads[stopId];
    const isCurrent = () => findUpload()?.storedPath === upload.storedPath;
    setStatus(stopId, { progress: 0 });
    try {
      session.assertActiveUser(upload.userId);
      const media = await uploadMedia(apiClient, adapters.upload, {
        file: { ...upload.file, uri: files.resolveUri(upload.storedPath) },
        onProgress: (progress) => isCurrent() && setStatus(stopId, { progress }),
      });
      if (media.kind !== 'audio') {
        throw new ApiError(
          'unsupported_media_type',
          `Expected audio, but kind is ${media.kind}`,
          415,
        );
      }
      if (isCurrent()) await attach({ ...upload, ...findUpload(), stopId }, media);
      if (isCurrent()) await discard(stopId);
    } catch (error) {
      if (!isCurrent()) return;
      if (toDraftError(error)) await discard(stopId);
      setStatus(stopId, { error });
      throw error;
    }
  }

  async function start({ stopId, ...owner }: Destination, picked: PickedFile, maxBytes: number) {
    const { uri, ...file } = picked;
    const storedPath = `${DIRECTORY}/${owner.userId}/${adapters.system.createUuid()}`;
    await discard(stopId);
    setStatus(stopId, { progress: 0 });
    try {
      if (file.sizeBytes > maxBytes) {
        throw new ApiError(
          'payload_too_large',
          `sizeBytes ${file.sizeBytes} exceeds ${maxBytes}`,
          413,
        );
      }
      await files.copyFromUri(uri, storedPath);
    } catch (error) {
      setStatus(stopId, { error });
      throw error;
    }
    const upload = { ...owner, storedPath, file };
    store.setState(({ uploads }) => ({ uploads: { ...uploads, [stopId]: upload } }));
    await send(stopId, upload);
  }

  /** Also applies to the uploads that are running. */
  function reassign(oldTourId: string, newTourId: string): void {
    const entries = Object.entries(store.getState().uploads).map(([stopId, upload]) => [
      stopId,
      upload.tourId === oldTourId ? { ...upload, tourId: newTourId } : upload,
    ]);
    store.setState({ uploads: Object.fromEntries(entries) });
  }

  async function listUploads(userId: string) {
    await store.ensureLoaded();
    return Object.entries(store.getState().uploads).filter(
      ([, upload]) => upload.userId === userId,
    );
  }

  /** Repeats the uploads that a restart or a lost connection has interrupted. */
  async function resume(userId: string): Promise<void> {
    for (const [stopId, upload] of await listUploads(userId)) {
      const isRunning = statusStore.getState()[stopId]?.progress !== undefined;
      if (!isRunning) send(stopId, upload).catch(ignoreError);
    }
  }

  async function erase(userId: string): Promise<void> {
    for (const [stopId] of await listUploads(userId)) await discard(stopId);
    await files.remove(`${DIRECTORY}/${userId}`);
    await store.eraseFromQuarantine(userId);
  }

  return { store, statusStore, start, resume, reassign, discard, erase };
}
