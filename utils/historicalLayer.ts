import type { HistoricalMap } from '@/types/api';

import { doBoundsOverlap, type Viewport } from './mapViewport';

export const OPACITY_STEP = 10;
/** The server enlarges a map's last level up to this zoom, because MapKit does not. */
const MAX_TILE_ZOOM = 23;

/** `urlTemplate` is absolute, and `opacity` is in percent. */
export function createTileOverlay(urlTemplate: string, minZoom: number, opacity: number) {
  if (opacity === 0) return null;
  return { urlTemplate: `${urlTemplate}?opacity=${opacity}`, minZoom, maxZoom: MAX_TILE_ZOOM };
}

export function isLayerInView(
  { bounds, minZoom }: Pick<HistoricalMap, 'bounds' | 'minZoom'>,
  viewport: Viewport,
): boolean {
  return viewport.camera.zoom >= minZoom && doBoundsOverlap(bounds, viewport.bounds);
}
