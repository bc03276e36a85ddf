import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';

import { calculateDistanceM, offsetCoordinate } from './geometry';
import type { MapItem } from './placeClusters';

const EQUATOR_METRES_PER_POINT = 156_543.03;
/** In points: the radius of a selected pin, plus enough of a cluster's to read its count. */
const CLEARANCE = 42;

function displaceItem(item: MapItem, pin: Coordinate, clearanceM: number): MapItem {
  const distanceM = calculateDistanceM(pin, item);
  if (distanceM >= clearanceM) return item;
  if (distanceM < clearanceM / CLEARANCE) {
    const offsetM = clearanceM * Math.SQRT1_2;
    return { ...item, ...offsetCoordinate(pin, offsetM, offsetM) };
  }
  const scale = clearanceM / distanceM;
  return {
    ...item,
    lat: pin.lat + (item.lat - pin.lat) * scale,
    lon: pin.lon + (item.lon - pin.lon) * scale,
  };
}

/** Moves what the large pin of `selected` would cover to its edge, and drops its small pin. */
export function displaceMapItems(items: MapItem[], selected: PlaceListItem, zoom: number) {
  const metresPerPoint =
    (EQUATOR_METRES_PER_POINT * Math.cos((selected.lat * Math.PI) / 180)) / 2 ** zoom;
  return items
    .filter((item) => item.kind === 'cluster' || item.group.some(({ id }) => id !== selected.id))
    .map((item) => displaceItem(item, selected, CLEARANCE * metresPerPoint));
}
