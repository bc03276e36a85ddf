import { useMemo } from 'react';

import type { PlaceListItem } from '@/types/api';

import { useCategoryLookup } from '../content/useTopics';
import { getPinImage } from './markerImages';

export type MapPlace = Pick<PlaceListItem, 'lat' | 'lon' | 'topicId' | 'category' | 'title'>;

const NO_PLACES: never[] = [];

/** A selected pin for `place`, above plain pins for `otherPlaces`. */
export function usePositionMarkers(place: MapPlace | null, otherPlaces: MapPlace[] = NO_PLACES) {
  const getCategory = useCategoryLookup();
  return useMemo(
    () =>
      (place ? [place, ...otherPlaces] : []).map((item, index) => {
        const isSelected = index === 0;
        return {
          id: `position-${index}`,
          lat: item.lat,
          lon: item.lon,
          image: getPinImage(getCategory(item), isSelected),
          accessibilityLabel: item.title,
          zIndex: isSelected ? 1 : 0,
        };
      }),
    [place, otherPlaces, getCategory],
  );
}
