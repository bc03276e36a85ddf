import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';

import { usePlacesById } from '../content/usePlaces';
import { useHasWriteError } from '../useHasWriteError';

/** The saved places that are published. Empty until the list of places has loaded. */
export function useSavedPlaces() {
  const placesById = usePlacesById();
  const placeIds = useStore(useServices().savedPlaceStore, (state) => state.placeIds);
  return placeIds.flatMap((placeId) => placesById.get(placeId) ?? []);
}

export function useBookmark(placeId: string) {
  const { adapters, savedPlaceStore } = useServices();
  const isSaved = useStore(savedPlaceStore, ({ placeIds }) => placeIds.includes(placeId));

  function setSaved(shouldSave: boolean): void {
    adapters.system.triggerHaptic('selection');
    const otherIds = savedPlaceStore.getState().placeIds.filter((id) => id !== placeId);
    savedPlaceStore.setState({ placeIds: shouldSave ? [placeId, ...otherIds] : otherIds });
  }

  return { isSaved, setSaved, hasWriteError: useHasWriteError(savedPlaceStore) };
}
