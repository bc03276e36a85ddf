import type { MediaItem } from '@/types/forms';
import type { PlaceDraft } from '@/types/placeEditing';

import { hasErrorCode, isNotFoundError } from '../api/ApiError';
import type { CoreServices } from '../createCoreServices';
import { uploadMediaItem } from '../uploadMediaItem';
import type { PlaceEndpoint } from './placeEndpoints';

export interface UploadProgress {
  /** The position in the form of the file that is being sent. */
  index: number;
  itemCount: number;
  /** From 0 to 1. */
  progress: number;
}

interface SendOptions {
  userId: string;
  endpoint: PlaceEndpoint;
  draft: PlaceDraft;
  /** Persists `uploadedIds` and `lastAttempt` for a retry. */
  onDraftChange(changes: Partial<PlaceDraft>): void;
  onProgress(progress: UploadProgress | null): void;
}

/** Uploads the draft's remaining files and saves it. It can be repeated after any failure. */
export async function sendDraft(core: CoreServices, options: SendOptions): Promise<void> {
  const { endpoint, onProgress, userId } = options;
  const { base, values } = options.draft;
  let draft = options.draft;

  function updateDraft(changes: Partial<PlaceDraft>): void {
    draft = { ...draft, ...changes };
    options.onDraftChange(changes);
  }

  async function uploadFiles(): Promise<MediaItem[]> {
    const itemsById = new Map<string, MediaItem>();
    for (const [index, item] of values.media.entries()) {
      let mediaId = item.file ? draft.uploadedIds[item.key] : item.key;
      if (!mediaId) {
        const reportProgress = (progress: number) =>
          onProgress({ index, itemCount: values.media.length, progress });
        core.session.assertActiveUser(userId);
        reportProgress(0);
        mediaId = await uploadMediaItem(core, item, reportProgress);
        updateDraft({ uploadedIds: { ...draft.uploadedIds, [item.key]: mediaId } });
      }
      // After a merge, a file can be listed both as local and as the server's.
      if (!itemsById.has(mediaId)) itemsById.set(mediaId, { ...item, key: mediaId });
    }
    onProgress(null);
    return [...itemsById.values()];
  }

  /** An attempt that was applied without an answer must not conflict with its successor. */
  async function findBaseRevision(): Promise<number> {
    const { lastAttempt } = draft;
    if (!lastAttempt) return base.revision;
    const stored = await endpoint.fetchVersion(core.apiClient, base.placeId).catch((error) => {
      if (isNotFoundError(error)) return null;
      throw error;
    });
    const wasApplied = stored?.lastMutationId === lastAttempt.mutationId;
    return Math.max(base.revision, lastAttempt.revision + (wasApplied ? 1 : 0));
  }

  async function sendContent(): Promise<void> {
    const content = { ...values, media: await uploadFiles() };
    const contentJson = JSON.stringify(content);
    const { lastAttempt } = draft;
    const isRetry =
      lastAttempt?.contentJson === contentJson && lastAttempt.revision >= base.revision;
    const { mutationId, revision } = isRetry
      ? lastAttempt
      : { mutationId: core.adapters.system.createUuid(), revision: await findBaseRevision() };
    updateDraft({ lastAttempt: { mutationId, revision, contentJson } });
    core.session.assertActiveUser(userId);
    await endpoint.save(core.apiClient, base.placeId, content, { mutationId, revision });
  }

  try {
    await sendContent();
  } catch (error) {
    if (!hasErrorCode(error, 'media_not_found')) throw error;
    // The server removes uploads that stay unattached for a week. The device still has the files.
    updateDraft({ uploadedIds: {} });
    await sendContent();
  }
}
