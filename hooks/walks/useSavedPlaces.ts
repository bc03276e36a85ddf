import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';

import { usePlacesById } from '../content/usePlaces';

export function useSavedPlaceIds(): string[] {
  return useStore(useServices().savedPlaceStore, ({ placeIds }) => placeIds);
}

/** The saved places that are published. Empty until the list of places has loaded. */
export function useSavedPlaces() {
  const placesById = usePlacesById();
  return useSavedPlaceIds().flatMap((placeId) => placesById.get(placeId) ?? []);
}

export function useBookmark(placeId: string) {
  const { adapters, savedPlaceStore } = useServices();
  const isSaved = useStore(savedPlaceStore, ({ placeIds }) => placeIds.includes(placeId));

  function setSaved(shouldSave: boolean): void {
    adapters.system.triggerHaptic('selection');
    const otherIds = savedPlaceStore.getState().placeIds.filter((id) => id !== placeId);
    savedPlaceStore.setState({ placeIds: shouldSave ? [placeId, ...otherIds] : otherIds });
  }

  return { isSaved, setSaved };
}
