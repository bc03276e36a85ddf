import { fetchPlaceList, type PlaceList } from '@/services/api/content';

import { usePublicQuery } from './usePublicQuery';

const selectPlaces = ({ places }: PlaceList) => places;

export function usePlaces(options?: { refetchOnMount: boolean }) {
  return usePublicQuery(['places'], fetchPlaceList, {
    ...options,
    select: selectPlaces,
    // The ETag identifies an unchanged list, without a comparison of every place.
    structuralSharing: false,
  });
}
