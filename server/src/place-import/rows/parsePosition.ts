import type { Bounds, Coordinate } from '../../http/schemas.js';
import { isWithinBounds } from '../../city/bounds.js';
import type { ImportRow } from './importRow.js';
import { parseCoordinatePair, parseDegrees } from './parseValues.js';

function parseSeparateCells(row: ImportRow): Coordinate | undefined {
  if (!row.cells.lat && !row.cells.lon) return undefined;
  const [lat, lon] = (['lat', 'lon'] as const).map((axis) => {
    const text = row.cells[axis];
    const degrees = parseDegrees(text ?? '', axis);
    if (degrees === undefined) row.addProblem(text ? 'coordinate_invalid' : 'value_missing', axis);
    return degrees;
  });
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

function parseCombinedCell(row: ImportRow): Coordinate | undefined {
  if (!row.cells.coordinates) return undefined;
  const pair = parseCoordinatePair(row.cells.coordinates);
  if (!pair) row.addProblem('coordinate_invalid', 'coordinates');
  else if (pair.remark) row.addProblem('remark_ignored', 'coordinates');
  return pair && { lat: pair.lat, lon: pair.lon };
}

export function parsePosition(row: ImportRow, bounds: Bounds): Coordinate | undefined {
  const separate = parseSeparateCells(row);
  const combined = parseCombinedCell(row);
  const position = separate ?? combined;
  if (!position) return undefined;

  if (combined && (combined.lat !== position.lat || combined.lon !== position.lon)) {
    row.addProblem('values_conflict', 'coordinates');
  } else if (!isWithinBounds(position, bounds)) {
    const isSwapped = isWithinBounds({ lat: position.lon, lon: position.lat }, bounds);
    row.addProblem(
      isSwapped ? 'coordinates_swapped' : 'outside_covered_area',
      separate ? 'lat' : 'coordinates',
      separate && { value: `${position.lat}, ${position.lon}` },
    );
  }
  return position;
}
