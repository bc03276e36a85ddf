import { act, screen } from 'expo-router/testing-library';

import type { MapViewProps } from '@/adapters/mapTypes';
import type { Camera } from '@/types/geo';

/** The props of the mounted fake map view. */
export function getMapProps(): MapViewProps {
  return screen.getByTestId('map').props as MapViewProps;
}

export function panMapTo(camera: Camera): void {
  act(() => getMapProps().onCameraChange?.(camera, true));
}
