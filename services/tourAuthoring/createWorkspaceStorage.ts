import type { Adapters } from '@/adapters/types';
import type { TourWorkspaceStore } from '@/store/tourWorkspaceStore';
import type { AuthoredTour, TourDraft } from '@/types/tourAuthoring';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { ignoreError } from '@/utils/ignoreError';
import { hasLocalChanges } from '@/utils/tourAuthoring/tourDraft';

const FORMAT_VERSION = 1;

const serializeData = (data: unknown) => JSON.stringify({ version: FORMAT_VERSION, data });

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
  let storedTours: AuthoredTour[] = [];

  async function readDrafts(): Promise<TourDraft[]> {
    const tourIds = parseList<string>(await keyValue.getItem(indexKey));
    const texts = await Promise.all(tourIds.map((id) => keyValue.getItem(getDraftKey(id))));
    return texts.flatMap(parseList<TourDraft>);
  }

  async function hydrateStore(): Promise<void> {
    // The file is only a cache: the next refresh replaces an unreadable one.
    storedTours = await files
      .readText(toursPath)
      .then(parseList<AuthoredTour>)
      .catch(() => []);
    try {
      storedDrafts = await readDrafts();
    } finally {
      // `setTours` reconciles the drafts, in case the app ended between writing the two.
      store.setState({ drafts: storedDrafts });
      store.setTours(storedTours);
      store.setState({ isHydrated: true });
    }
  }

  const draftsRead = hydrateStore();

  async function writeChangedDrafts(drafts: TourDraft[]): Promise<void> {
    // Rejects after a failed read, since a new index would orphan the drafts that were not read.
    await draftsRead;
    const tourIds = drafts.map((draft) => draft.id);
    // The index goes first: an ID without a draft is ignored, but a draft without an ID is lost.
    if (tourIds.length > 0) await keyValue.setItem(indexKey, serializeData(tourIds));
    else await keyValue.removeItem(indexKey);
    for (const { id } of storedDrafts) {
      if (!tourIds.includes(id)) await keyValue.removeItem(getDraftKey(id));
    }
    for (const draft of drafts) {
      if (!storedDrafts.includes(draft))
        await keyValue.setItem(getDraftKey(draft.id), serializeData(draft));
    }
    storedDrafts = drafts;
  }

  async function writeChangedTours(tours: AuthoredTour[]): Promise<void> {
    if (tours === storedTours) return;
    storedTours = tours;
    if (tours.length > 0) await files.writeText(toursPath, serializeData(tours));
    else await files.remove(toursPath);
  }

  async function writeChanges(): Promise<void> {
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
    enqueue(writeChanges).then(
      () => setStorageError(false),
      () => setStorageError(true),
    );
  });

  return {
    hydration: draftsRead.catch(() => setStorageError(true)),
    /** Resolves once every change so far has been written, or has failed. */
    flush: () => enqueue(async () => {}),
  };
}
