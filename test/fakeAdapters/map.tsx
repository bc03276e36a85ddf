import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { MapAdapter, MapViewProps } from '@/adapters/mapTypes';
import type { Camera } from '@/types/geo';

/** Markers render as labelled buttons. The view's props are on the element with testID `map`. */
export function createFakeMapAdapter() {
  const moveCamera = jest.fn((_camera: Camera, _isAnimated: boolean) => {});

  function FakeMapView({ ref, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => ({ moveCamera }));
    return (
      <View testID="map" {...props}>
        {props.markers.map((marker) => (
          <Pressable
            key={marker.id}
            role="button"
            aria-label={marker.accessibilityLabel}
            onPress={() => props.onMarkerPress?.(marker.id)}
          />
        ))}
      </View>
    );
  }

  const initialize: MapAdapter['initialize'] = async () => 'ready';
  return { initialize: jest.fn(initialize), moveCamera, View: FakeMapView };
}
