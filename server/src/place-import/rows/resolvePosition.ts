import { isWithinBounds } from '../../city/bounds.js';
import type { Bounds, Coordinate } from '../../http/schemas.js';
import type { ImportRow } from './importRow.js';
import type { PlaceRecord } from './types.js';

export function hasCoordinates({ cells }: ImportRow): boolean {
  return Boolean(cells.lat || cells.lon || cells.coordinates);
}

/** A file without coordinate columns moves only a place whose position came from its address. */
export function keepsStoredPosition(
  { cells }: ImportRow,
  storedPlace: PlaceRecord | undefined,
): boolean {
  if (!storedPlace || 'lat' in cells || 'lon' in cells || 'coordinates' in cells) return false;
  return !storedPlace.is_geocoded || !cells.address || cells.address === storedPlace.address;
}

/** Returns the one position of the row's address, or adds a problem to the row. */
export function selectAddressPosition(
  row: ImportRow,
  candidates: Coordinate[],
  bounds: Bounds,
): Coordinate | undefined {
  const [position] = candidates;
  if (!row.cells.address)
    row.addProblem('position_missing', row.selectColumn('lat', 'coordinates', 'address'));
  else if (!position) row.addProblem('address_not_found', 'address');
  else if (candidates.length > 1) row.addProblem('address_ambiguous', 'address');
  else if (!isWithinBounds(position, bounds)) row.addProblem('outside_covered_area', 'address');
  else return position;
  return undefined;
}
