import type { MapMarker } from '@/adapters/mapTypes';
import {
  CURRENT_STOP_IMAGES,
  MIXED_CLUSTER_IMAGES,
  REMEMBRANCE_STOP_IMAGES,
  STOP_IMAGES,
} from '@/config/markerAssets';
import type { Topic } from '@/types/api';
import { getClusterLabel } from '@/utils/placeClusters';

import type { PlaceCategory } from '../content/useTopics';

type MarkerImage = MapMarker['image'];

export type StopAppearance = 'default' | 'current' | 'remembrance' | 'visited';

export const SEARCH_PIN_IMAGE: number = require('@/assets/markers/search-pin.png');
export const WALK_START_IMAGE: number = require('@/assets/markers/walk-start.png');
export const USER_DOT_IMAGE: number = require('@/assets/markers/user-dot.png');
const VISITED_STOP_IMAGE: number = require('@/assets/markers/stop-visited.png');

const NUMBERED_IMAGES = {
  default: STOP_IMAGES,
  current: CURRENT_STOP_IMAGES,
  remembrance: REMEMBRANCE_STOP_IMAGES,
};

/** `stopNumber` counts from 1. */
export function getStopImage(
  stopNumber: number,
  appearance: StopAppearance = 'default',
): MarkerImage {
  if (appearance === 'visited') return VISITED_STOP_IMAGE;
  return NUMBERED_IMAGES[appearance][stopNumber - 1] ?? SEARCH_PIN_IMAGE;
}

export function getPinImage(
  { markers, isSensitive }: Pick<PlaceCategory, 'markers' | 'isSensitive'>,
  isSelected: boolean,
): MarkerImage {
  if (!markers) return SEARCH_PIN_IMAGE;
  const { pin, selectedPin, selectedSensitivePin } = markers;
  if (!isSelected) return { uri: pin };
  return { uri: isSensitive ? selectedSensitivePin : selectedPin };
}

/** Without `topic`, the neutral image of a cluster that holds several topics. */
export function getClusterImage(topic: Topic | undefined, placeCount: number): MarkerImage {
  const label = getClusterLabel(placeCount);
  const uri = topic?.markers.clusters[label];
  return uri ? { uri } : (MIXED_CLUSTER_IMAGES[label] ?? SEARCH_PIN_IMAGE);
}
