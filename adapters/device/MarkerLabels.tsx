import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/config/theme';
import type { Camera } from '@/types/geo';
import { projectToScreen, type Size } from '@/utils/mapViewport';

import type { MapMarker } from '../mapTypes';

interface MarkerLabelsProps {
  markers: MapMarker[];
  camera: Camera;
  onMarkerPress(markerId: string): void;
}

/** Transparent buttons over the visible markers, which MapKit does not expose to screen readers. */
export function MarkerLabels({ markers, camera, onMarkerPress }: MarkerLabelsProps) {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const visibleMarkers = markers
    .map((marker) => ({ ...marker, ...projectToScreen(marker, camera, size) }))
    .filter(({ x, y }) => x > 0 && x < size.width && y > 0 && y < size.height);

  return (
    <View
      testID="marker-labels"
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {visibleMarkers.map(({ id, accessibilityLabel, x, y }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          style={[styles.label, { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }]}
          onPress={() => onMarkerPress(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  label: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
