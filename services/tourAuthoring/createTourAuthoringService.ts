import type { CoreServices } from '@/services/createCoreServices';
import type { TourWorkspaceState } from '@/store/tourWorkspaceStore';
import { ignoreError } from '@/utils/ignoreError';
import { getSaveState } from '@/utils/tourAuthoring/tourDraft';

import type { AccountService } from '../account/createAccountService';
import type { TourLibrary } from '../tours/createTourLibrary';
import { createRecordingUploader } from './createRecordingUploader';
import { createTourWorkspace, type TourWorkspace } from './createTourWorkspace';

function hasQueuedDraft({ drafts, tours }: TourWorkspaceState): boolean {
  return drafts.some(
    (draft) =>
      getSaveState(
        draft,
        tours.find(({ id }) => id === draft.id),
      ) === 'queued',
  );
}

/** Keeps a workspace per account, and uploads the signed-in account's drafts when it can. */
export function createTourAuthoringService(
  core: CoreServices,
  account: AccountService,
  tourLibrary: TourLibrary,
) {
  const workspaces = new Map<string, TourWorkspace>();
  let isSyncScheduled: boolean | null = null;

  function updateSyncSchedule(): void {
    const state = workspaces.get(core.session.getActiveUserId() ?? '')?.store.getState();
    // Unscheduling before the drafts are read would cancel the task that is about to send them.
    if (state && !state.isHydrated) return;
    const isNeeded = state !== undefined && hasQueuedDraft(state);
    if (isNeeded === isSyncScheduled) return;
    isSyncScheduled = isNeeded;
    // The system may deny background work. The drafts are then sent when the app next opens.
    core.adapters.backgroundTasks.setSyncScheduled(isNeeded).catch(ignoreError);
  }

  function getWorkspace(userId: string): TourWorkspace {
    const existingWorkspace = workspaces.get(userId);
    if (existingWorkspace) return existingWorkspace;
    const workspace = createTourWorkspace(core, userId);
    workspace.store.subscribe(updateSyncSchedule);
    workspaces.set(userId, workspace);
    return workspace;
  }

  const recordings = createRecordingUploader(core, async ({ userId, tourId, stopId }, audio) => {
    const workspace = getWorkspace(userId);
    await workspace.attachRecording(tourId, stopId, audio);
    workspace.uploadDrafts().catch(ignoreError);
  });

  async function uploadDrafts(): Promise<void> {
    await core.session.store.hydration;
    const userId = core.session.getActiveUserId();
    if (!userId) return;
    await Promise.all([recordings.resume(userId), getWorkspace(userId).uploadDrafts()]);
  }

  // A failed attempt shows in the workspace's store, and the next event repeats it.
  const startUpload = () => void uploadDrafts().catch(ignoreError).finally(updateSyncSchedule);

  core.session.store.subscribe(startUpload);
  core.connectivityStore.subscribe(({ isOffline }) => isOffline || startUpload());
  account.onAccountDeleted(async (userId) => {
    const tourIds = await getWorkspace(userId).clearStore();
    await Promise.all(tourIds.map(tourLibrary.eraseTour));
  });
  account.onAccountDeleted(recordings.erase);

  return { getWorkspace, recordings, startUpload, uploadDrafts };
}
