import type { Coordinate } from '@/types/geo';

import { calculateBearingDeg, calculateDistanceM, offsetCoordinate } from './geometry';
import type { MapItem } from './placeClusters';

const EQUATOR_METRES_PER_POINT = 156_543.03;
/** In points: the radius of a selected pin, plus enough of a cluster's to read its count. */
const CLEARANCE = 42;
/** In points, between the centres of two items whose counts are both readable. */
const MIN_ITEM_SPACING = 30;
/** For an item at the pin's own position. */
const DEFAULT_BEARING_DEG = 45;
/** Tried in this order until an item is clear of the others. */
const ROTATIONS_DEG = [0, 45, -45, 90, -90, 135, -135, 180];

/** A place, or a search hit such as an address, which has no `id`. */
type SelectedPin = Coordinate & { id?: string };

function findFreePosition(
  item: MapItem,
  pin: Coordinate,
  placedItems: MapItem[],
  metresPerPoint: number,
): Coordinate {
  const clearanceM = CLEARANCE * metresPerPoint;
  const bearingDeg =
    calculateDistanceM(pin, item) < metresPerPoint
      ? DEFAULT_BEARING_DEG
      : calculateBearingDeg(pin, item);

  function calculatePosition(rotationDeg: number): Coordinate {
    const angleRad = ((bearingDeg + rotationDeg) * Math.PI) / 180;
    return offsetCoordinate(pin, clearanceM * Math.sin(angleRad), clearanceM * Math.cos(angleRad));
  }

  const isFree = (position: Coordinate) =>
    placedItems.every(
      (other) => calculateDistanceM(position, other) >= MIN_ITEM_SPACING * metresPerPoint,
    );
  return ROTATIONS_DEG.map(calculatePosition).find(isFree) ?? calculatePosition(0);
}

/** Moves what the large pin of `selected` would cover to its edge, and drops its small pin. */
export function displaceMapItems(items: MapItem[], selected: SelectedPin, zoom: number): MapItem[] {
  const metresPerPoint =
    (EQUATOR_METRES_PER_POINT * Math.cos((selected.lat * Math.PI) / 180)) / 2 ** zoom;
  const isCovered = (item: MapItem) =>
    calculateDistanceM(selected, item) < CLEARANCE * metresPerPoint;
  const otherItems = items.filter(
    (item) => item.kind === 'cluster' || item.group.some(({ id }) => id !== selected.id),
  );
  const placedItems = otherItems.filter((item) => !isCovered(item));
  for (const item of otherItems.filter(isCovered)) {
    placedItems.push({ ...item, ...findFreePosition(item, selected, placedItems, metresPerPoint) });
  }
  return placedItems;
}
