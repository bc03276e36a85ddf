import { createPlaceDraftStore } from '@/store/placeDraftStore';
import type { MediaItem } from '@/types/forms';
import type {
  PlaceDraft,
  PlaceFormMode,
  PlaceFormValues,
  PlaceVersion,
} from '@/types/placeEditing';
import { ignoreError } from '@/utils/ignoreError';
import { isEqualValue } from '@/utils/saving/isEqualValue';

import type { AccountService } from '../account/createAccountService';
import type { CoreServices } from '../createCoreServices';
import type { SaveResult } from '../saving/saveRevision';
import { PLACE_ENDPOINTS, type SavedPlace } from './placeEndpoints';
import { sendDraft, type UploadProgress } from './sendDraft';

const DIRECTORY = 'place-drafts';

export interface DraftIdentifier {
  userId: string;
  mode: PlaceFormMode;
  /** Null for a new place, of which each account has one draft per mode. */
  placeId: string | null;
}

export const toDraftKey = ({ userId, mode, placeId }: DraftIdentifier) =>
  `${userId}/${mode}/${placeId ?? 'new'}`;

/** Keeps each account's unsent edits of places and proposals, with copies of their files. */
export function createPlaceDraftService(core: CoreServices, account: AccountService) {
  const { files } = core.adapters;
  const store = createPlaceDraftStore(files);

  function removeDrafts(isRemoved: (key: string) => boolean): void {
    const entries = Object.entries(store.getState().drafts);
    store.setState({ drafts: Object.fromEntries(entries.filter(([key]) => !isRemoved(key))) });
  }

  function removeUnlistedFiles(previousMedia: MediaItem[], media: MediaItem[]): void {
    for (const { storedPath } of previousMedia) {
      const isListed = media.some((item) => item.storedPath === storedPath);
      if (storedPath && !isListed) files.remove(storedPath).catch(ignoreError);
    }
  }

  account.onAccountDeleted(async (userId) => {
    await store.ensureLoaded();
    removeDrafts((key) => key.startsWith(`${userId}/`));
    await files.remove(`${DIRECTORY}/${userId}`);
    await store.eraseFromQuarantine(userId);
  });

  function openDraft(identifier: DraftIdentifier) {
    const key = toDraftKey(identifier);
    const directoryPath = `${DIRECTORY}/${key}`;
    const read = (): PlaceDraft | undefined => store.getState().drafts[key];
    const write = (draft: PlaceDraft) =>
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));

    function buildDraft(base: PlaceVersion, values: PlaceFormValues): PlaceDraft {
      // react-hook-form mutates `values` after passing it to a subscriber.
      return {
        uploadedIds: {},
        lastAttempt: null,
        ...read(),
        base,
        values: structuredClone(values),
      };
    }

    function save(base: PlaceVersion, values: PlaceFormValues): void {
      const previous = read();
      // After an unanswered save, the server may hold other values than `base`.
      const isUnsent = !isEqualValue(values, base.values) || Boolean(previous?.lastAttempt);
      if (isUnsent) write(buildDraft(base, values));
      else if (previous) removeDrafts((candidate) => candidate === key);
      if (previous) removeUnlistedFiles(previous.values.media, values.media);
    }

    async function discard(): Promise<void> {
      removeDrafts((candidate) => candidate === key);
      await files.remove(directoryPath).catch(ignoreError);
    }

    async function submit(
      base: PlaceVersion,
      values: PlaceFormValues,
      onProgress: (progress: UploadProgress | null) => void,
    ): Promise<SaveResult<PlaceVersion, SavedPlace>> {
      const draft = buildDraft(base, values);
      write(draft);
      const result = await sendDraft(core, {
        userId: identifier.userId,
        endpoint: PLACE_ENDPOINTS[identifier.mode],
        draft,
        onProgress,
        onDraftChange(changes) {
          const storedDraft = read();
          if (storedDraft?.base.placeId === base.placeId) write({ ...storedDraft, ...changes });
        },
      });
      // The form may have been reopened and edited during a long upload.
      if (!result.hasConflict && isEqualValue(read()?.values, draft.values)) await discard();
      return result;
    }

    return { key, directoryPath, read, save, discard, submit };
  }

  return { store, openDraft };
}

export type PlaceDraftHandle = ReturnType<ReturnType<typeof createPlaceDraftService>['openDraft']>;
