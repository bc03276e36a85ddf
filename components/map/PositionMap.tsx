import { View, type StyleProp, type ViewStyle } from 'react-native';

import { usePositionMarkers, type MapPlace } from '@/hooks/map/usePositionMarkers';

import { CityMap } from './CityMap';

export const POSITION_ZOOM = 17;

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
