import type { HistoricalMap } from '@/types/api';

import { doBoundsOverlap, type Viewport } from './mapViewport';

export const OPACITY_STEP = 10;

export function isLayerInView(
  { bounds, minZoom }: Pick<HistoricalMap, 'bounds' | 'minZoom'>,
  viewport: Viewport,
): boolean {
  return viewport.camera.zoom >= minZoom && doBoundsOverlap(bounds, viewport.bounds);
}
