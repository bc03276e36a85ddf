import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapHandle } from '@/adapters/mapTypes';
import type { Camera, Coordinate } from '@/types/geo';
import {
  calculateCenteredCamera,
  calculateFittedCamera,
  calculateViewport,
  type MapInsets,
  type Size,
  type Viewport,
} from '@/utils/mapViewport';

export const STREET_ZOOM = 16;

export interface CityMapHandle {
  /** Keeps the current zoom unless `zoom` is given. */
  centerOn(coordinate: Coordinate, zoom?: number): void;
  fitTo(points: Coordinate[]): void;
}

interface MapCameraOptions {
  initialCamera: Camera | undefined;
  fitPoints: Coordinate[] | undefined;
  insets: MapInsets;
  /** Points that a card covers above the bottom inset. */
  cardHeight: number;
  onViewportChange?(viewport: Viewport, isGesture: boolean): void;
}

/** Tracks the camera. A move requested before the map has mounted becomes its first camera. */
export function useMapCamera({
  initialCamera,
  fitPoints,
  insets,
  cardHeight,
  onViewportChange,
}: MapCameraOptions) {
  const mapRef = useRef<MapHandle>(null);
  const centerTargetRef = useRef<Camera>(null);
  const isMotionReduced = useReducedMotion();
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState<Size | null>(null);
  const [lastMove, setLastMove] = useState<{ camera: Camera; isGesture: boolean } | null>(null);
  // Once the user or the screen has moved away from these points, a new layout leaves the camera.
  const [abandonedFitPoints, setAbandonedFitPoints] = useState<Coordinate[]>();

  const size = layoutSize ?? windowSize;
  const { top, bottom } = insets;
  const fittedCamera = useMemo(
    () => calculateFittedCamera(fitPoints ?? [], size, { top, bottom }),
    [fitPoints, size, top, bottom],
  );
  const camera = lastMove?.camera ?? fittedCamera ?? initialCamera;
  const viewport = useMemo(() => camera && calculateViewport(camera, size), [camera, size]);

  useEffect(() => {
    if (fittedCamera && fitPoints !== abandonedFitPoints)
      mapRef.current?.moveCamera(fittedCamera, false);
  }, [fittedCamera, fitPoints, abandonedFitPoints]);

  const reportViewport = useEffectEvent(() => {
    if (viewport) onViewportChange?.(viewport, lastMove?.isGesture ?? false);
  });
  // Depends on values, because callers may pass a new but equal initialCamera on each render.
  useEffect(() => {
    reportViewport();
  }, [camera?.center.lat, camera?.center.lon, camera?.zoom, size]);

  function moveCamera(target: Camera | null): void {
    if (!target) return;
    setAbandonedFitPoints(fitPoints);
    if (mapRef.current) mapRef.current.moveCamera(target, !isMotionReduced);
    else setLastMove({ camera: target, isGesture: false });
  }

  const uncoveredInsets = { top, bottom: bottom + cardHeight };
  const handle: CityMapHandle = {
    centerOn(center, zoom = camera?.zoom ?? STREET_ZOOM) {
      centerTargetRef.current = { center, zoom };
      moveCamera(calculateCenteredCamera(center, zoom, uncoveredInsets));
    },
    fitTo(points) {
      centerTargetRef.current = null;
      moveCamera(calculateFittedCamera(points, size, uncoveredInsets));
    },
  };

  // A card is measured after the move that came with it, and must not cover that move's target.
  const repeatCentering = useEffectEvent(() => {
    const target = centerTargetRef.current;
    if (target) handle.centerOn(target.center, target.zoom);
  });
  useEffect(() => {
    if (cardHeight > 0) repeatCentering();
  }, [cardHeight]);

  function handleCameraChange(changedCamera: Camera, isChangedByGesture: boolean): void {
    if (isChangedByGesture) {
      centerTargetRef.current = null;
      setAbandonedFitPoints(fitPoints);
    }
    setLastMove({ camera: changedCamera, isGesture: isChangedByGesture });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports an empty layout.
    const isChanged = layout.width !== size.width || layout.height !== size.height;
    if (layout.height > 0 && isChanged)
      setLayoutSize({ width: layout.width, height: layout.height });
  }

  return { mapRef, handle, size, viewport, handleCameraChange, handleLayout };
}
