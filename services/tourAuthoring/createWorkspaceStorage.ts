import PQueue from 'p-queue';
import * as v from 'valibot';

import type { Adapters } from '@/adapters/types';
import { AuthoredTourSchema } from '@/store/storage/apiSchemas';
import { defineArrayFormat, defineFormat } from '@/store/storage/storageFormat';
import {
  createFileStorage,
  eraseFromQuarantine,
  loadValue,
  saveValue,
} from '@/store/storage/storedValue';
import { TOUR_DRAFT_FORMAT } from '@/store/tourDraftFormat';
import type { TourWorkspaceStore } from '@/store/tourWorkspaceStore';
import type { AuthoredTour, TourDraft } from '@/types/tourAuthoring';
import { ignoreError } from '@/utils/ignoreError';
import { hasLocalChanges } from '@/utils/tourAuthoring/tourDraft';

const INDEX_FORMAT = defineArrayFormat(defineFormat(v.string()));
const TOURS_FORMAT = defineArrayFormat(defineFormat(AuthoredTourSchema));

/**
 * Android's key-value storage holds 2 MB a value and 6 MB in all. So each draft has its own key,
 * only while it has changes, and the copies of the server's tours go into a file.
 */
export function createWorkspaceStorage(
  { files, keyValue }: Adapters,
  userId: string,
  store: TourWorkspaceStore,
) {
  const indexEntry = { storage: keyValue, key: `tour-drafts/${userId}`, format: INDEX_FORMAT };
  const toursEntry = {
    storage: createFileStorage(files),
    key: `authored-tours/${userId}`,
    format: TOURS_FORMAT,
  };
  const getDraftEntry = (tourId: string) => ({
    storage: keyValue,
    key: `${indexEntry.key}/${tourId}`,
    format: TOUR_DRAFT_FORMAT,
    quarantineName: indexEntry.key,
  });
  const queue = new PQueue({ concurrency: 1 });
  let isIndexLoaded = false;
  let storedIds: string[] = [];
  /** The drafts whose read failed. They stay in the index, and their keys are not written. */
  const unreadIds = new Set<string>();
  let storedDrafts: TourDraft[] = [];
  let storedTours: AuthoredTour[] = [];

  async function listDraftIdsFromKeys(): Promise<string[]> {
    const prefix = getDraftEntry('').key;
    const keys = await keyValue.listKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function loadDrafts(): Promise<void> {
    const index = await loadValue(indexEntry);
    storedIds = index.isDamaged ? await listDraftIdsFromKeys() : (index.value ?? []);
    isIndexLoaded = true;
    // In sequence, because the drafts share one quarantine.
    for (const tourId of storedIds) {
      try {
        const { value } = await loadValue(getDraftEntry(tourId));
        if (value) storedDrafts.push(value);
      } catch {
        unreadIds.add(tourId);
      }
    }
  }

  async function hydrateStore(): Promise<void> {
    // The file is only a cache: the next refresh replaces it.
    storedTours = (await loadValue(toursEntry).catch(ignoreError))?.value ?? [];
    await loadDrafts().catch(ignoreError);
    // `setTours` reconciles the drafts, in case the app ended between writing the two.
    store.setState({ drafts: storedDrafts });
    store.setTours(storedTours);
    store.setState({ isHydrated: true, hasStorageError: !isIndexLoaded });
  }

  async function writeChangedDrafts(drafts: TourDraft[]): Promise<void> {
    if (!isIndexLoaded) throw new Error(`Writing would replace the unread ${indexEntry.key}`);
    const tourIds = [...new Set([...drafts.map((draft) => draft.id), ...unreadIds])];
    // The index goes first: an ID without a draft is ignored, but a draft without an ID is lost.
    if (tourIds.length > 0) await saveValue(indexEntry, tourIds);
    else await keyValue.removeItem(indexEntry.key);
    for (const tourId of storedIds) {
      if (!tourIds.includes(tourId)) await keyValue.removeItem(getDraftEntry(tourId).key);
    }
    storedIds = tourIds;
    const writableDrafts = drafts.filter(({ id }) => !unreadIds.has(id));
    for (const draft of writableDrafts) {
      if (!storedDrafts.includes(draft)) await saveValue(getDraftEntry(draft.id), draft);
    }
    storedDrafts = writableDrafts;
    if (writableDrafts.length < drafts.length) {
      throw new Error(`Writing would replace one of the unread drafts ${[...unreadIds].join()}`);
    }
  }

  async function writeChangedTours(tours: AuthoredTour[]): Promise<void> {
    if (tours === storedTours) return;
    storedTours = tours;
    if (tours.length > 0) await saveValue(toursEntry, tours);
    else await toursEntry.storage.removeItem(toursEntry.key);
  }

  async function writeChanges(): Promise<void> {
    // A save updates the draft and then its tour in one tick, and the queue starts at the first.
    await Promise.resolve();
    const { drafts, tours } = store.getState();
    // The tours go first, so that a saved draft is removed only once its tour has replaced it.
    await writeChangedTours(tours).catch(ignoreError);
    await writeChangedDrafts(drafts.filter(hasLocalChanges));
  }

  function setStorageError(hasStorageError: boolean): void {
    if (hasStorageError !== store.getState().hasStorageError) store.setState({ hasStorageError });
  }

  store.subscribe(({ drafts, tours }, previous) => {
    if (!previous.isHydrated || (drafts === previous.drafts && tours === previous.tours)) return;
    queue.add(writeChanges).then(
      () => setStorageError(false),
      () => setStorageError(true),
    );
  });

  /** Resolves once every change so far has been written, or has failed. */
  const flush = () => queue.add(async () => {});

  /** Empties the store, and removes the account's entries, also the unreadable ones. Returns its own tours' IDs. */
  async function erase(): Promise<string[]> {
    const tourIds = store.getState().tours.flatMap(({ id, curated }) => (curated ? [] : [id]));
    unreadIds.clear();
    store.setState({ tours: [], drafts: [] });
    await flush();
    await keyValue.removeItem(indexEntry.key);
    for (const tourId of await listDraftIdsFromKeys()) {
      await keyValue.removeItem(getDraftEntry(tourId).key);
    }
    for (const { storage, key } of [indexEntry, toursEntry]) {
      await eraseFromQuarantine(storage, key);
    }
    return tourIds;
  }

  return { hydration: hydrateStore(), erase, flush };
}
