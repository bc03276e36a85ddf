import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { hasErrorCode } from '@/services/api/ApiError';
import { TooFewPlacesError } from '@/services/walks/createWalkService';
import type { PlaceFilter } from '@/types/placeFilter';
import type { Walk } from '@/types/walks';
import { toWalkFilter } from '@/utils/placeFilter/matchFilter';
import { listPlaceIds } from '@/utils/walks/walkContent';

import { useTopics } from '../content/useTopics';
import { usePlaceFilter } from '../placeFilter/usePlaceFilter';
import { useErrorMessage } from '../useErrorMessage';

export function useWalks(): Walk[] {
  return useStore(useServices().walks.store, ({ walks }) => walks);
}

/** Undefined for a tour from the server. */
export function useWalk(tourId: string): Walk | undefined {
  return useWalks().find(({ tour }) => tour.id === tourId);
}

export function useWalkErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    if (error instanceof TooFewPlacesError) return t('walks.errors.tooFewInReach');
    if (hasErrorCode(error, 'too_few_stops')) return t('walks.errors.tooFewStops');
    if (hasErrorCode(error, 'outside_covered_area')) return t('walks.errors.outside');
    return getErrorMessage(error);
  };
}

/** Each edit needs the server. One runs at a time, and a failure is shown as a toast. */
export function useWalkEdits(walk: Walk) {
  const { t } = useTranslation();
  const { walks } = useServices();
  const getErrorMessage = useWalkErrorMessage();
  const topics = useTopics().data ?? [];
  const filter = toWalkFilter(usePlaceFilter(), topics);
  const { isPending, mutate } = useMutation({
    mutationFn: (edit: () => Promise<void>) => edit(),
    onError: (error) => toast.error(getErrorMessage(error)),
  });
  const runEdit = (edit: () => Promise<void>) => {
    if (!isPending) mutate(edit);
  };

  async function suggestAnother(): Promise<void> {
    await walks.suggestAnother(walk, filter);
    const stops = walks.store.getState().walks.find(({ tour }) => tour.id === walk.tour.id)
      ?.tour.stops;
    const previousIds = listPlaceIds(walk.tour);
    if (stops?.every(({ place }) => previousIds.includes(place.id))) toast(t('walks.noOther'));
  }

  return {
    isPending,
    removeStop: (placeId: string) => runEdit(() => walks.removeStop(walk, placeId)),
    applyFilter: (nextFilter: PlaceFilter) =>
      runEdit(() => walks.replan(walk, {}, toWalkFilter(nextFilter, topics))),
    setRoundTrip: (isRoundTrip: boolean) =>
      runEdit(() => walks.replan(walk, { isRoundTrip }, filter)),
    suggestAnother: () => runEdit(suggestAnother),
  };
}

/** How many of the walk's pictures and recordings are on the phone. */
export function useWalkMediaStatus({ mediaUrls }: Walk) {
  const { store, syncStore } = useServices().walkMedia;
  const storedCount = useStore(
    store,
    ({ storedUrls }) => mediaUrls.filter((url) => storedUrls.includes(url)).length,
  );
  const isSyncing = useStore(syncStore, (state) => state.isSyncing);
  return { storedCount, isComplete: storedCount === mediaUrls.length, isSyncing };
}
