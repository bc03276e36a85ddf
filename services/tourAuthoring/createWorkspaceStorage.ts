import type { Adapters } from '@/adapters/types';
import type { TourWorkspaceStore } from '@/store/tourWorkspaceStore';
import type { AuthoredTour, TourDraft } from '@/types/tourAuthoring';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { ignoreError } from '@/utils/ignoreError';
import { hasLocalChanges } from '@/utils/tourAuthoring/tourDraft';

const FORMAT_VERSION = 1;

const serialize = (data: unknown) => JSON.stringify({ version: FORMAT_VERSION, data });

function parseList<Item>(text: string | null): Item[] {
  if (text === null) return [];
  const { version, data } = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Stored format version ${version} is not the expected ${FORMAT_VERSION}`);
  }
  return [data].flat();
}

/**
 * Android's key-value storage holds 2 MB a value and 6 MB in all. So each draft has its own key,
 * only while it has changes, and the copies of the server's tours go into a file.
 */
export function createWorkspaceStorage(
  { files, keyValue }: Adapters,
  userId: string,
  store: TourWorkspaceStore,
) {
  const indexKey = `tour-drafts/${userId}`;
  const getDraftKey = (tourId: string) => `${indexKey}/${tourId}`;
  const toursPath = `authored-tours/${userId}.json`;
  const enqueue = createTaskQueue();
  let storedDrafts: TourDraft[] = [];

  async function readDrafts(): Promise<TourDraft[]> {
    const tourIds = parseList<string>(await keyValue.getItem(indexKey));
    const texts = await Promise.all(tourIds.map((id) => keyValue.getItem(getDraftKey(id))));
    return texts.flatMap(parseList<TourDraft>);
  }

  async function hydrate(): Promise<void> {
    // The file is only a cache: the next refresh replaces an unreadable one.
    const tours = await files
      .readText(toursPath)
      .then(parseList<AuthoredTour>)
      .catch(() => []);
    try {
      storedDrafts = await readDrafts();
    } finally {
      store.setState({ tours, drafts: storedDrafts, isHydrated: true });
    }
  }

  const draftsRead = hydrate();

  async function writeChangedDrafts(): Promise<void> {
    // Rejects after a failed read, since a new index would orphan the drafts that were not read.
    await draftsRead;
    const drafts = store.getState().drafts.filter(hasLocalChanges);
    const tourIds = drafts.map((draft) => draft.id);
    // The index goes first: an ID without a draft is ignored, but a draft without an ID is lost.
    if (tourIds.length > 0) await keyValue.setItem(indexKey, serialize(tourIds));
    else await keyValue.removeItem(indexKey);
    for (const { id } of storedDrafts) {
      if (!tourIds.includes(id)) await keyValue.removeItem(getDraftKey(id));
    }
    for (const draft of drafts) {
      if (!storedDrafts.includes(draft))
        await keyValue.setItem(getDraftKey(draft.id), serialize(draft));
    }
    storedDrafts = drafts;
  }

  function writeTours(): Promise<void> {
    const { tours } = store.getState();
    return tours.length > 0
      ? files.writeText(toursPath, serialize(tours))
      : files.remove(toursPath);
  }

  function setStorageError(hasStorageError: boolean): void {
    if (hasStorageError !== store.getState().hasStorageError) store.setState({ hasStorageError });
  }

  store.subscribe(({ drafts, tours }, previous) => {
    if (!previous.isHydrated) return;
    if (drafts !== previous.drafts) {
      enqueue(writeChangedDrafts).then(
        () => setStorageError(false),
        () => setStorageError(true),
      );
    }
    if (tours !== previous.tours) enqueue(writeTours).catch(ignoreError);
  });

  return {
    hydration: draftsRead.catch(() => setStorageError(true)),
    /** Resolves once every change so far has been written, or has failed. */
    flush: () => enqueue(async () => {}),
  };
}
