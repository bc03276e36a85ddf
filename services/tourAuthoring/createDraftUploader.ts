import type { ApiClient } from '@/services/api/client';
import { fetchAuthoredTour, saveTour } from '@/services/api/tourAuthoring';
import { saveRevision } from '@/services/saving/saveRevision';
import type { TourWorkspaceStore } from '@/store/tourWorkspaceStore';
import type { AuthoredTour, TourContent, TourDraft } from '@/types/tourAuthoring';
import { toTourFields } from '@/utils/tourAuthoring/tourContent';
import {
  acknowledgeSave,
  applySaveError,
  markConflict,
  selectUploadContent,
} from '@/utils/tourAuthoring/tourDraft';

import { toDraftError } from './draftError';

interface UploaderDependencies {
  store: TourWorkspaceStore;
  /** Throws when no request can be sent for this account. */
  getClient(): ApiClient;
  createUuid(): string;
  flushStorage(): Promise<void>;
  storeTour(tour: AuthoredTour): void;
}

export function createDraftUploader({
  store,
  getClient,
  createUuid,
  flushStorage,
  storeTour,
}: UploaderDependencies) {
  async function sendContent(draft: TourDraft, content: TourContent): Promise<void> {
    const { pendingSave, base } = draft;
    const result = await saveRevision({
      content,
      baseRevision: base.revision,
      lastAttempt: pendingSave && {
        mutationId: pendingSave.mutationId,
        revision: base.revision,
        contentJson: JSON.stringify(pendingSave.content),
      },
      createUuid,
      async storeAttempt({ mutationId }) {
        store.updateDraft(draft.id, (current) => ({
          ...current,
          pendingSave: { mutationId, content },
        }));
        await flushStorage();
      },
      send: (metadata) =>
        saveTour(getClient(), draft, { ...toTourFields(content, draft.scope), ...metadata }),
      fetchStored: () => fetchAuthoredTour(getClient(), draft),
    });
    const tour = result.hasConflict ? result.stored : result.response;
    store.updateDraft(draft.id, (current) =>
      result.hasConflict ? markConflict(current, tour) : acknowledgeSave(current, content, tour),
    );
    storeTour(tour);
  }

  /**
   * Sends the tour's draft until nothing is left to send. A conflict or a save error ends up in the
   * store. It rejects only when a later attempt may succeed.
   */
  return async function uploadDraft(tourId: string): Promise<void> {
    const draft = store.findDraft(tourId);
    const content = draft && selectUploadContent(draft, store.findTour(tourId));
    if (!content) return;
    try {
      // Checked before a pendingSave is recorded, so that offline edits stay one request.
      getClient();
      await sendContent(draft, content);
      store.setState({ hasUploadError: false });
    } catch (error) {
      const saveError = toDraftError(error);
      store.setState({ hasUploadError: !saveError });
      if (!saveError) throw error;
      store.updateDraft(tourId, (current) => applySaveError(current, content, saveError));
    }
    await uploadDraft(tourId);
  };
}
