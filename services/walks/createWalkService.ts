import { createWalkStore } from '@/store/walkStore';
import type { Schemas } from '@/types/api';
import type {
  SuggestionOptions,
  SuggestionPlan,
  Walk,
  WalkArea,
  WalkFilter,
  WalkPlan,
} from '@/types/walks';
import { ignoreError } from '@/utils/ignoreError';
import { isSuggestionPlan, listPlaceIds, toWalk } from '@/utils/walks/walkContent';
import { isWalkId, toWalkId } from '@/utils/walks/walkId';

import { fetchWalk, fetchWalkSuggestion } from '../api/walks';
import type { CoreServices } from '../createCoreServices';
import type { createTourRunService } from '../tourRun/createTourRunService';
import type { MediaSelection } from './createWalkMedia';

/** Older suggestions' places become eligible again, and the request stays small. */
const MAX_PREVIOUS_PLACE_COUNT = 100;
const MAX_RANDOM_SEED = 1_000_000;

export const createRandomSeed = () => Math.floor(Math.random() * MAX_RANDOM_SEED);

export class TooFewPlacesError extends Error {
  constructor(readonly nearestArea: WalkArea | null) {
    super('Fewer than two stops are in reach of startPosition');
    this.name = 'TooFewPlacesError';
  }
}

function addPreviousPlaces(options: SuggestionOptions, placeIds: string[]): SuggestionOptions {
  const previousPlaceIds = [...new Set([...placeIds, ...options.previousPlaceIds])];
  return { ...options, previousPlaceIds: previousPlaceIds.slice(0, MAX_PREVIOUS_PLACE_COUNT) };
}

/** Keeps the newest walk and every started one. A failed edit leaves its walk unchanged. */
export function createWalkService(
  { adapters, apiClient, connectivityStore, walkMedia }: CoreServices,
  tourRun: ReturnType<typeof createTourRunService>,
) {
  const store = createWalkStore(adapters.files);
  const { progressStore } = tourRun;
  const isStarted = ({ tour }: Walk) => tour.id in progressStore.getState().progressByTourId;

  function requestRoute(plan: WalkPlan, placeIds: string[], keepsOrder: boolean) {
    const { isRoundTrip } = plan;
    const startPosition = plan.startPosition ?? undefined;
    return fetchWalk(apiClient, { placeIds, startPosition, isRoundTrip, keepsOrder });
  }

  /** `filter` is null when it hides every place. */
  async function requestSuggestion(plan: SuggestionPlan, filter: WalkFilter | null) {
    if (!filter) throw new TooFewPlacesError(null);
    const { startPosition, isRoundTrip, suggestion } = plan;
    const request = { ...suggestion, startPosition, isRoundTrip, filter };
    const { walk, nearestArea } = await fetchWalkSuggestion(apiClient, request);
    if (!walk) throw new TooFewPlacesError(nearestArea);
    return walk;
  }

  async function addWalk(plan: WalkPlan, response: Schemas['Walk']): Promise<string> {
    const walk = toWalk(toWalkId(adapters.system.createUuid()), plan, response);
    // While the progress is unread, any earlier walk may be a started one.
    const isProgressKnown = await progressStore.ensureLoaded();
    store.setState(({ walks }) => ({
      walks: [walk, ...(isProgressKnown ? walks.filter(isStarted) : walks)],
    }));
    return walk.tour.id;
  }

  function replaceWalk({ tour }: Walk, plan: WalkPlan, response: Schemas['Walk']): void {
    store.setState(({ walks }) => ({
      walks: walks.map((walk) =>
        walk.tour.id === tour.id ? toWalk(tour.id, plan, response) : walk,
      ),
    }));
  }

  async function removeStop(walk: Walk, placeId: string): Promise<void> {
    const { suggestion } = walk.plan;
    const plan = {
      ...walk.plan,
      suggestion: suggestion && addPreviousPlaces(suggestion, [placeId]),
    };
    const placeIds = listPlaceIds(walk.tour).filter((id) => id !== placeId);
    replaceWalk(walk, plan, await requestRoute(plan, placeIds, true));
  }

  function removePlace(placeId: string): void {
    for (const walk of store.getState().walks) {
      if (listPlaceIds(walk.tour).includes(placeId)) removeStop(walk, placeId).catch(ignoreError);
    }
  }

  /** A suggestion is chosen again, so that it still fits its duration. */
  async function replan(
    walk: Walk,
    changes: Partial<WalkPlan>,
    filter: WalkFilter | null,
  ): Promise<void> {
    const plan = { ...walk.plan, ...changes };
    const response = isSuggestionPlan(plan)
      ? await requestSuggestion(plan, filter)
      : await requestRoute(plan, listPlaceIds(walk.tour), plan.keepsOrder);
    replaceWalk(walk, plan, response);
  }

  function suggestAnother(walk: Walk, filter: WalkFilter | null): Promise<void> {
    const previous = walk.plan.suggestion;
    const suggestion = previous && {
      ...addPreviousPlaces(previous, listPlaceIds(walk.tour)),
      randomSeed: createRandomSeed(),
    };
    return replan(walk, { suggestion }, filter);
  }

  async function deleteWalk(walkId: string): Promise<void> {
    store.setState(({ walks }) => ({ walks: walks.filter(({ tour }) => tour.id !== walkId) }));
    await tourRun.discard(walkId);
    await store.eraseFromQuarantine(walkId);
  }

  function selectMedia(): MediaSelection {
    const { walks } = store.getState();
    const requiredWalks = connectivityStore.getState().isOffline ? [] : walks.filter(isStarted);
    return {
      requiredUrls: requiredWalks.flatMap(({ mediaUrls }) => mediaUrls),
      retainedUrls: walks.flatMap(({ mediaUrls }) => mediaUrls),
    };
  }

  async function syncMedia(): Promise<void> {
    // While the walks are unread, every file would count as unneeded.
    if (await store.ensureLoaded()) walkMedia.syncFiles(selectMedia);
  }

  const hydration = Promise.all([store.hydration, progressStore.hydration]).then(() => {
    void syncMedia();
    store.subscribe(syncMedia);
    connectivityStore.subscribe(syncMedia);
    progressStore.subscribe(({ progressByTourId }, previous) => {
      const isNew = (id: string) => isWalkId(id) && !(id in previous.progressByTourId);
      if (Object.keys(progressByTourId).some(isNew)) void syncMedia();
    });
  });

  return {
    store,
    hydration,
    /** Resolves to the new walk's ID. */
    createFromPlaces: async (plan: WalkPlan, placeIds: string[]) =>
      addWalk(plan, await requestRoute(plan, placeIds, plan.keepsOrder)),
    /** Resolves to the new walk's ID, or rejects with a TooFewPlacesError. */
    createSuggestion: async (plan: SuggestionPlan, filter: WalkFilter | null) =>
      addWalk(plan, await requestSuggestion(plan, filter)),
    deleteWalk,
    removePlace,
    removeStop,
    replan,
    suggestAnother,
    syncMedia,
  };
}

export type WalkService = ReturnType<typeof createWalkService>;
