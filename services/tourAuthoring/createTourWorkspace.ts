import PQueue from 'p-queue';

import { ApiError, hasErrorCode, isNotFoundError } from '@/services/api/ApiError';
import {
  deleteTour,
  fetchAuthoredTour,
  fetchAuthoredTours,
  publishTour,
  unpublishTour,
  type TourReference,
} from '@/services/api/tourAuthoring';
import type { CoreServices } from '@/services/createCoreServices';
import { PUBLIC_QUERY_KEY } from '@/services/queryOptions';
import { createTourWorkspaceStore } from '@/store/tourWorkspaceStore';
import type { Media } from '@/types/api';
import type { AuthoredTour, TourScope } from '@/types/tourAuthoring';
import {
  createDraftOfTour,
  getTourScope,
  hasConflict,
  hasLocalChanges,
  markConflict,
} from '@/utils/tourAuthoring/tourDraft';

import { createDraftEditor } from './createDraftEditor';
import { createDraftUploader } from './createDraftUploader';
import { createWorkspaceStorage } from './createWorkspaceStorage';
import { toApiError } from './draftError';

/** One account's tours and drafts on this device. Every edit is stored here first. */
export function createTourWorkspace(core: CoreServices, userId: string) {
  const createUuid = () => core.adapters.system.createUuid();
  const store = createTourWorkspaceStore();
  const storage = createWorkspaceStorage(core.adapters, userId, store);
  // One request at a time, so that an older response never replaces a newer one.
  const queue = new PQueue({ concurrency: 1 });
  void queue.add(() => storage.hydration);

  function getClient() {
    core.session.assertActiveUser(userId);
    if (core.connectivityStore.getState().isOffline) {
      throw new ApiError('offline', 'The device is offline');
    }
    return core.apiClient;
  }

  /** Null removes the tour. */
  function replaceTour(tourId: string, tour: AuthoredTour | null): void {
    const isPublic = [store.findTour(tourId), tour].some((item) => item?.status === 'published');
    store.setTours([...(tour ? [tour] : []), ...store.listOtherTours(tourId)]);
    if (isPublic) void core.queryClient.invalidateQueries({ queryKey: PUBLIC_QUERY_KEY });
  }

  const uploadDraft = createDraftUploader({
    store,
    getClient,
    createUuid,
    flushStorage: storage.flush,
    storeTour: (tour) => replaceTour(tour.id, tour),
  });

  /** Rejects unless the server has the content as it is now. A failed attempt stays queued. */
  async function submitDraft(tourId: string): Promise<void> {
    store.updateDraft(tourId, (draft) => {
      const isUnsaved = hasLocalChanges(draft) || draft.base.revision === 0;
      return { ...draft, submittedContent: isUnsaved ? draft.content : null, saveError: null };
    });
    await queue.add(() => uploadDraft(tourId));
    const draft = store.findDraft(tourId);
    if (draft?.saveError) throw toApiError(draft.saveError);
    if (draft && hasConflict(draft, store.findTour(tourId))) {
      throw new ApiError('revision_conflict', `Tour ${tourId} has a newer revision`, 409);
    }
  }

  async function refreshTour(reference: TourReference): Promise<AuthoredTour> {
    try {
      const tour = await fetchAuthoredTour(getClient(), reference);
      replaceTour(tour.id, tour);
      return tour;
    } catch (error) {
      if (hasErrorCode(error, 'tour_not_found')) replaceTour(reference.id, null);
      throw error;
    }
  }

  /** Resolves to the tour as the server holds it, also when there was nothing to send. */
  async function saveDraft(reference: TourReference): Promise<AuthoredTour> {
    const draft = store.findDraft(reference.id);
    const hasChanges = draft !== undefined && hasLocalChanges(draft);
    await submitDraft(reference.id);
    const savedTour = hasChanges && store.findTour(reference.id);
    return savedTour || queue.add(() => refreshTour(reference));
  }

  /** Sets `shownTour` against the server's newer content, even if this device has not edited it. */
  async function raiseConflict(reference: TourReference, shownTour?: AuthoredTour): Promise<void> {
    const tour = await fetchAuthoredTour(getClient(), reference);
    const draft = store.findDraft(tour.id) ?? (shownTour && createDraftOfTour(shownTour));
    if (draft && !hasLocalChanges(draft)) {
      store.putDraft(markConflict({ ...draft, submittedContent: draft.content }, tour));
    }
    replaceTour(tour.id, tour);
  }

  /** Publishes the tour or changes its listing, unless another device has changed `shownTour`. */
  async function publishShownTour(
    reference: TourReference,
    shownTour: AuthoredTour | undefined,
    isListed?: boolean,
  ): Promise<void> {
    // A change of listing must not release the unsaved edits of a published tour.
    const isDraft = shownTour?.status !== 'published';
    if (isDraft) await submitDraft(reference.id);
    await queue.add(async () => {
      const savedRevision = isDraft ? store.findDraft(reference.id)?.base.revision : undefined;
      const revision = savedRevision ?? shownTour?.revision ?? 0;
      try {
        replaceTour(
          reference.id,
          await publishTour(getClient(), reference, { isListed, revision }),
        );
      } catch (error) {
        if (hasErrorCode(error, 'revision_conflict')) await raiseConflict(reference, shownTour);
        throw error;
      }
    });
  }

  /** Attempts every draft, so that one that keeps failing does not block the others. */
  async function uploadDrafts(): Promise<void> {
    await storage.hydration;
    const results = await Promise.allSettled(
      store.getState().drafts.map(({ id }) => queue.add(() => uploadDraft(id))),
    );
    const failure = results.find((result) => result.status === 'rejected');
    store.setState({ hasUploadError: failure !== undefined });
    await storage.flush();
    if (failure) throw failure.reason;
  }

  const editor = createDraftEditor(store, createUuid);

  return {
    ...editor,
    store,
    saveDraft,
    uploadDrafts,

    refreshTours: (scope: TourScope) =>
      queue.add(async () => {
        const tours = await fetchAuthoredTours(getClient(), scope);
        const otherTours = store.getState().tours.filter((tour) => getTourScope(tour) !== scope);
        store.setTours([...tours, ...otherTours]);
      }),

    publishTour: publishShownTour,

    /** Resolves once the draft with the recording is on the device. */
    async attachRecording(tourId: string, stopId: string, audio: Media): Promise<void> {
      await storage.hydration;
      editor.editContent(tourId, (content) => ({
        ...content,
        stops: content.stops.map((stop) => (stop.id === stopId ? { ...stop, audio } : stop)),
      }));
      await storage.flush();
    },

    unpublishTour: (tour: TourReference) =>
      queue.add(async () => replaceTour(tour.id, await unpublishTour(getClient(), tour))),

    /** Needs a connection unless the server cannot have the tour. */
    deleteTour: (tour: TourReference) =>
      queue.add(async () => {
        const draft = store.findDraft(tour.id);
        const isLocalOnly =
          draft?.base.revision === 0 && !draft.pendingSave && !store.findTour(tour.id);
        if (!isLocalOnly) {
          await deleteTour(getClient(), tour).catch((error) => {
            if (!isNotFoundError(error)) throw error;
          });
        }
        store.removeDraft(tour.id);
        replaceTour(tour.id, null);
      }),

    clearStore: () => queue.add(storage.erase),
  };
}

export type TourWorkspace = ReturnType<typeof createTourWorkspace>;
