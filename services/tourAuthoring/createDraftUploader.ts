import { hasErrorCode } from '@/services/api/ApiError';
import type { ApiClient } from '@/services/api/client';
import { fetchAuthoredTour, saveTour } from '@/services/api/tourAuthoring';
import type { TourWorkspaceStore } from '@/store/tourWorkspaceStore';
import type { AuthoredTour, TourContent, TourDraft } from '@/types/tourAuthoring';
import { toTourFields } from '@/utils/tourAuthoring/tourContent';
import {
  acknowledgeSave,
  applySaveError,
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
    const pendingSave = draft.pendingSave ?? { mutationId: createUuid(), content };
    store.updateDraft(draft.id, (current) => ({ ...current, pendingSave }));
    // With the mutationId on disk, a retry after a restart is still recognised as a retry.
    await flushStorage();
    try {
      const tour = await saveTour(getClient(), draft, {
        ...toTourFields(content, draft.scope),
        revision: draft.base.revision,
        mutationId: pendingSave.mutationId,
      });
      store.updateDraft(draft.id, (current) => acknowledgeSave(current, content, tour));
      storeTour(tour);
    } catch (error) {
      if (!hasErrorCode(error, 'revision_conflict')) throw error;
      const tour = await fetchAuthoredTour(getClient(), draft);
      // A server that was restored from a backup has an older revision than the draft's base.
      store.updateDraft(draft.id, (current) => ({
        ...current,
        base: { ...current.base, revision: Math.min(current.base.revision, tour.revision - 1) },
      }));
      storeTour(tour);
    }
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
