import { useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useCategoryLookup } from '@/hooks/content/useCategoryLookup';
import type { PlaceListItem } from '@/types/api';

import { CityMap } from './CityMap';
import { getPinImage } from './markerImages';

export type MapPlace = Pick<PlaceListItem, 'lat' | 'lon' | 'topicId' | 'category' | 'title'>;

const NO_PLACES: never[] = [];
export const POSITION_ZOOM = 17;

/** A selected pin for `place`, above plain pins for `otherPlaces`. */
export function usePositionMarkers(place: MapPlace | null, otherPlaces: MapPlace[] = NO_PLACES) {
  const getCategory = useCategoryLookup();
  return useMemo(
    () =>
      (place ? [place, ...otherPlaces] : []).map((item, index) => {
        const { topic, isSensitive } = getCategory(item);
        const isSelected = index === 0;
        return {
          id: `position-${index}`,
          lat: item.lat,
          lon: item.lon,
          image: getPinImage(topic, { isSelected, isSensitive }),
          accessibilityLabel: item.title,
          zIndex: isSelected ? 1 : 0,
        };
      }),
    [place, otherPlaces, getCategory],
  );
}

interface PositionMapProps {
  place: MapPlace;
  otherPlaces?: MapPlace[];
  /** Must set a height. */
  style: StyleProp<ViewStyle>;
}

/** A still map that shows where a place is. */
export function PositionMap({ place, otherPlaces, style }: PositionMapProps) {
  const { lat, lon } = place;
  const markers = usePositionMarkers(place, otherPlaces);
  return (
    <View style={style}>
      <CityMap
        key={`${lat},${lon}`}
        isInteractive={false}
        initialCamera={{ center: { lat, lon }, zoom: POSITION_ZOOM }}
        markers={markers}
      />
    </View>
  );
}
