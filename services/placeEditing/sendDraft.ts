import type { PlaceDraft, PlaceVersion } from '@/types/placeEditing';
import { toSavedContent } from '@/utils/placeEditing/draftContent';
import { isBaseIncomplete } from '@/utils/placeEditing/placeVersions';

import { hasErrorCode } from '../api/ApiError';
import type { CoreServices } from '../createCoreServices';
import { saveRevision, type SaveResult } from '../saving/saveRevision';
import { uploadMediaItem } from '../uploadMediaItem';
import type { PlaceEndpoint, SavedPlace } from './placeEndpoints';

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
export async function sendDraft(
  core: CoreServices,
  options: SendOptions,
): Promise<SaveResult<PlaceVersion, SavedPlace>> {
  const { endpoint, onProgress, userId } = options;
  const { base, values } = options.draft;
  let draft = options.draft;

  function updateDraft(changes: Partial<PlaceDraft>): void {
    draft = { ...draft, ...changes };
    options.onDraftChange(changes);
  }

  async function uploadFiles(): Promise<void> {
    for (const [index, item] of values.media.entries()) {
      if (!item.file || draft.uploadedIds[item.key]) continue;
      const reportProgress = (progress: number) =>
        onProgress({ index, itemCount: values.media.length, progress });
      core.session.assertActiveUser(userId);
      reportProgress(0);
      const mediaId = await uploadMediaItem(core, item, reportProgress);
      updateDraft({ uploadedIds: { ...draft.uploadedIds, [item.key]: mediaId } });
    }
    onProgress(null);
  }

  const fetchStored = () => endpoint.fetchVersion(core.apiClient, base.placeId);

  async function sendContent(): Promise<SaveResult<PlaceVersion, SavedPlace>> {
    await uploadFiles();
    const content = toSavedContent(draft);
    const result = await saveRevision({
      content,
      baseRevision: base.revision,
      lastAttempt: draft.lastAttempt,
      createUuid: () => core.adapters.system.createUuid(),
      storeAttempt: (lastAttempt) => updateDraft({ lastAttempt }),
      fetchStored,
      send(metadata) {
        core.session.assertActiveUser(userId);
        return endpoint.save(core.apiClient, base.placeId, content, metadata);
      },
    });
    if (result.hasConflict) updateDraft({ lastAttempt: null });
    return result;
  }

  if (base.revision > 0) {
    const stored = await fetchStored();
    if (isBaseIncomplete(base, stored)) return { hasConflict: true, stored };
  }
  try {
    return await sendContent();
  } catch (error) {
    if (!hasErrorCode(error, 'media_not_found')) throw error;
    // The server removes uploads that stay unattached for a week. The device still has the files.
    updateDraft({ uploadedIds: {} });
    return sendContent();
  }
}
