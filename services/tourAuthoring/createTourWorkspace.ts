import { ApiError, isNotFoundError } from '@/services/api/ApiError';
import {
  deleteTour,
  fetchAuthoredTours,
  publishTour,
  unpublishTour,
  type TourReference,
} from '@/services/api/tourAuthoring';
import type { CoreServices } from '@/services/createCoreServices';
import { PUBLIC_QUERY_KEY } from '@/services/queryOptions';
import { createTourWorkspaceStore } from '@/store/tourWorkspaceStore';
import type { Schemas } from '@/types/api';
import type { AuthoredTour, TourScope } from '@/types/tourAuthoring';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { getTourScope, hasConflict, hasLocalChanges } from '@/utils/tourAuthoring/tourDraft';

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
  const enqueue = createTaskQueue();
  void enqueue(() => storage.hydration);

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
  async function saveDraft(tourId: string): Promise<void> {
    store.updateDraft(tourId, (draft) => {
      const submittedContent = hasLocalChanges(draft) ? draft.content : null;
      return { ...draft, submittedContent, saveError: null };
    });
    await enqueue(() => uploadDraft(tourId));
    const draft = store.findDraft(tourId);
    if (draft?.saveError) throw toApiError(draft.saveError);
    if (draft && hasConflict(draft, store.findTour(tourId))) {
      throw new ApiError('revision_conflict', `Tour ${tourId} has a newer revision`, 409);
    }
  }

  /** Attempts every draft, so that one that keeps failing does not block the others. */
  async function uploadDrafts(): Promise<void> {
    await storage.hydration;
    const results = await Promise.allSettled(
      store.getState().drafts.map(({ id }) => enqueue(() => uploadDraft(id))),
    );
    const failure = results.find((result) => result.status === 'rejected');
    store.setState({ hasUploadError: failure !== undefined });
    await storage.flush();
    if (failure) throw failure.reason;
  }

  return {
    ...createDraftEditor(store, createUuid),
    store,
    saveDraft,
    uploadDrafts,

    refreshTours: (scope: TourScope) =>
      enqueue(async () => {
        const tours = await fetchAuthoredTours(getClient(), scope);
        const otherTours = store.getState().tours.filter((tour) => getTourScope(tour) !== scope);
        store.setTours([...tours, ...otherTours]);
      }),

    async publishTour(tour: TourReference, input?: Schemas['PublishInput']): Promise<void> {
      // A change of listing must not release the unsaved edits of a published tour.
      if (store.findTour(tour.id)?.status !== 'published') await saveDraft(tour.id);
      await enqueue(async () => replaceTour(tour.id, await publishTour(getClient(), tour, input)));
    },

    unpublishTour: (tour: TourReference) =>
      enqueue(async () => replaceTour(tour.id, await unpublishTour(getClient(), tour))),

    /** Needs a connection unless the server cannot have the tour. */
    deleteTour: (tour: TourReference) =>
      enqueue(async () => {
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

    clearStore: () => enqueue(storage.erase),
  };
}

export type TourWorkspace = ReturnType<typeof createTourWorkspace>;
