import { isWithinBounds } from '../../city/bounds.js';
import type { Bounds, Coordinate } from '../../http/schemas.js';
import type { ImportRow } from './importRow.js';
import {
  isProjectedCoordinate,
  isWktPoint,
  parseCoordinatePair,
  parseDegrees,
} from './parseCoordinates.js';

// About a metre: seconds of arc and decimal degrees are rounded differently.
const CONFLICT_TOLERANCE_DEGREES = 1e-5;

const swapAxes = ({ lat, lon }: Coordinate): Coordinate => ({ lat: lon, lon: lat });

const isSwapped = (position: Coordinate, bounds: Bounds) =>
  !isWithinBounds(position, bounds) && isWithinBounds(swapAxes(position), bounds);

function refuseCell(row: ImportRow, key: 'lat' | 'lon' | 'coordinates', bounds: Bounds): void {
  const text = row.cells[key];
  const [west, south, east, north] = bounds;
  const example = [south + north, west + east].map((sum) => (sum / 2).toFixed(4)).join(', ');
  if (!text) row.addProblem('value_missing', key);
  else if (isProjectedCoordinate(text)) row.addProblem('coordinate_projected', key, { example });
  else row.addProblem('coordinate_invalid', key, { example });
}

function parseSeparateCells(row: ImportRow, bounds: Bounds): Coordinate | undefined {
  if (!row.cells.lat && !row.cells.lon) return undefined;
  const [lat, lon] = (['lat', 'lon'] as const).map((axis) => {
    const degrees = parseDegrees(row.cells[axis] ?? '', axis);
    if (degrees === undefined) refuseCell(row, axis, bounds);
    return degrees;
  });
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

function parseCombinedCell(row: ImportRow, bounds: Bounds): Coordinate | undefined {
  const text = row.cells.coordinates;
  if (!text) return undefined;
  const pair = parseCoordinatePair(text);
  if (!pair) {
    refuseCell(row, 'coordinates', bounds);
    return undefined;
  }
  const { remark, ...position } = pair;
  if (remark) row.addProblem('remark_ignored', 'coordinates');
  // Databases write WKT in both axis orders, and only one of them lies in the city.
  return isWktPoint(text) && isSwapped(position, bounds) ? swapAxes(position) : position;
}

function isSamePosition(first: Coordinate, second: Coordinate): boolean {
  return Math.hypot(first.lat - second.lat, first.lon - second.lon) < CONFLICT_TOLERANCE_DEGREES;
}

export function parsePosition(row: ImportRow, bounds: Bounds): Coordinate | undefined {
  const separate = parseSeparateCells(row, bounds);
  const combined = parseCombinedCell(row, bounds);
  const position = separate ?? combined;
  if (!position) return undefined;

  if (combined && !isSamePosition(combined, position)) {
    row.addProblem('values_conflict', 'coordinates');
  } else if (!isWithinBounds(position, bounds)) {
    row.addProblem(
      isSwapped(position, bounds) ? 'coordinates_swapped' : 'outside_covered_area',
      separate ? 'lat' : 'coordinates',
      separate && { value: `${position.lat}, ${position.lon}` },
    );
  }
  return position;
}
