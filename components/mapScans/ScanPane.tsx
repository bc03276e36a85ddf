import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { RemoteImage } from '@/components/ui/RemoteImage';
import { getStopImage } from '@/hooks/map/markerImages';
import type { MapScan, ScanPixel } from '@/types/mapScans';
import type { Size } from '@/utils/mapViewport';

import { AlignmentPane } from './AlignmentPane';

const MAX_SCALE = 32;
const MARKER_SIZE = 36;

export interface ScanPaneHandle {
  /** The pixel under the cross, or null when the cross is beside the scan. */
  getCenter(): ScanPixel | null;
  centerOn(pixel: ScanPixel): void;
}

/** The scan under a cross. Dragging or a tap moves a spot to the cross. */
export function ScanPane({ ref, scan }: { ref: Ref<ScanPaneHandle>; scan: MapScan }) {
  const { t } = useTranslation();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [paneSize, setPaneSize] = useState<Size>({ width: 1, height: 1 });
  const currentScale = useSharedValue(1);
  const markerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / currentScale.get() }] }));

  const imageSize = fitContainer(scan.width / scan.height, paneSize);
  const pointsPerPixel = imageSize.width / scan.width;
  // A margin of half the pane lets even the scan's corners reach the cross.
  const margin = { x: paneSize.width / 2, y: paneSize.height / 2 };

  const getTransform = () =>
    zoomRef.current?.getState() ?? { scale: 1, translateX: 0, translateY: 0 };

  function getCenter(): ScanPixel {
    const { scale, translateX, translateY } = getTransform();
    return {
      x: scan.width / 2 - translateX / (scale * pointsPerPixel),
      y: scan.height / 2 - translateY / (scale * pointsPerPixel),
    };
  }

  function centerOn({ x, y }: ScanPixel, scale = getTransform().scale): void {
    const translateX = (scan.width / 2 - x) * scale * pointsPerPixel;
    const translateY = (scan.height / 2 - y) * scale * pointsPerPixel;
    zoomRef.current?.setTransformState({ scale, translateX, translateY }, false);
  }

  function changeZoom(step: number): void {
    centerOn(getCenter(), Math.min(Math.max(getTransform().scale * 2 ** step, 1), MAX_SCALE));
  }

  useImperativeHandle(ref, () => ({
    centerOn,
    getCenter() {
      const { x, y } = getCenter();
      return x >= 0 && x <= scan.width && y >= 0 && y <= scan.height ? { x, y } : null;
    },
  }));

  return (
    <AlignmentPane name={t('mapScans.align.scan')} onZoom={changeZoom}>
      <View style={styles.stage} onLayout={(event) => setPaneSize(event.nativeEvent.layout)}>
        <ResumableZoom
          ref={zoomRef}
          decay={false}
          maxScale={MAX_SCALE}
          scaleMode="clamp"
          onTap={({ x, y }) =>
            centerOn({ x: (x - margin.x) / pointsPerPixel, y: (y - margin.y) / pointsPerPixel })
          }
          onUpdate={({ scale }) => {
            'worklet';
            currentScale.set(scale);
          }}
        >
          <View style={{ paddingHorizontal: margin.x, paddingVertical: margin.y }}>
            <RemoteImage
              url={scan.imageUrl}
              label={scan.fileName}
              allowDownscaling={false}
              style={imageSize}
            />
            {scan.points.map(({ id, x, y }, index) => (
              <Animated.Image
                key={id}
                aria-hidden
                source={getStopImage(index + 1)}
                style={[
                  styles.marker,
                  { left: margin.x + x * pointsPerPixel, top: margin.y + y * pointsPerPixel },
                  markerStyle,
                ]}
              />
            ))}
          </View>
        </ResumableZoom>
      </View>
    </AlignmentPane>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
  },
});
