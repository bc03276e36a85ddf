import { isWithinBounds } from '../city/bounds.js';
import { OperatorError } from '../config.js';
import type { Bounds } from '../http/schemas.js';
import type { ControlPoint, MapDefinition } from './definition.js';
import { areCollinear, MIN_CONTROL_POINT_COUNT, projectControlPoint } from './georeference.js';
import type { ScanInfo } from './scan.js';

function assertNoInvalidPoints(points: ControlPoint[], problem: string): void {
  if (points.length === 0) return;
  const names = points.map((point) => `"${point.name}"`).join(', ');
  throw new OperatorError(`controlPoints ${names}: ${problem}`);
}

function isSamePoint(first: ControlPoint, second: ControlPoint): boolean {
  const isSamePixel = first.x === second.x && first.y === second.y;
  return isSamePixel || (first.lat === second.lat && first.lon === second.lon);
}

/** Throws an error that names the control points which make a fit impossible. */
export function assertUsableControlPoints(
  { controlPoints: points, bounds }: MapDefinition,
  scan: ScanInfo,
  cityBounds: Bounds,
): void {
  if (points.length === 0) throw new OperatorError('controlPoints: expected at least 3, got none');
  if (points.length < MIN_CONTROL_POINT_COUNT) {
    assertNoInvalidPoints(points, `too few; expected at least ${MIN_CONTROL_POINT_COUNT}`);
  }
  assertNoInvalidPoints(
    points.filter((point) => !isWithinBounds(point, cityBounds)),
    `lat and lon lie outside the city (${cityBounds.join(', ')})`,
  );
  assertNoInvalidPoints(
    points.filter(({ x, y }) => x < 0 || y < 0 || x > scan.width || y > scan.height),
    `x and y lie outside the image (${scan.width} x ${scan.height})`,
  );
  assertNoInvalidPoints(
    points.filter((point) => points.some((other) => other !== point && isSamePoint(point, other))),
    'share a pixel or a position',
  );
  const pixels = points.map(({ x, y }): [number, number] => [x, y]);
  if (areCollinear(pixels) || areCollinear(points.map(projectControlPoint))) {
    assertNoInvalidPoints(points, 'are collinear; add a point away from their line');
  }

  const [west, south, east, north] = bounds;
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  if (!corners.every((corner) => isWithinBounds(corner, cityBounds))) {
    throw new OperatorError(`bounds: extend beyond the city (${cityBounds.join(', ')})`);
  }
  if (!points.some((point) => isWithinBounds(point, bounds))) {
    throw new OperatorError('bounds: contain none of the control points');
  }
}
