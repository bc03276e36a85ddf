import { isWithinBounds } from '../city/bounds.js';
import { OperatorError } from '../config.js';
import type { Bounds } from '../http/schemas.js';
import type { ControlPoint, MapDefinition } from './definition.js';
import { areCollinear, areMirrored, MIN_CONTROL_POINT_COUNT } from './georeference.js';
import type { ScanSize } from './scan.js';

export const PROBLEM_CODES = [
  'too_few',
  'outside_city',
  'outside_scan',
  'duplicate',
  'collinear',
  'mirrored',
] as const;

type ProblemCode = (typeof PROBLEM_CODES)[number];

export interface ControlPointProblem {
  code: ProblemCode;
  points: ControlPoint[];
}

function isSamePoint(first: ControlPoint, second: ControlPoint): boolean {
  const isSamePixel = first.x === second.x && first.y === second.y;
  return isSamePixel || (first.lat === second.lat && first.lon === second.lon);
}

/** The first reason why `points` cannot be fitted, with the points that cause it. */
export function findControlPointProblem(
  points: ControlPoint[],
  scan: ScanSize,
  cityBounds: Bounds,
): ControlPointProblem | null {
  if (points.length < MIN_CONTROL_POINT_COUNT) return { code: 'too_few', points };

  const pointChecks: [ProblemCode, (point: ControlPoint) => boolean][] = [
    ['outside_city', (point) => !isWithinBounds(point, cityBounds)],
    ['outside_scan', ({ x, y }) => x < 0 || y < 0 || x > scan.width || y > scan.height],
    ['duplicate', (point) => points.some((other) => other !== point && isSamePoint(point, other))],
  ];
  for (const [code, isInvalid] of pointChecks) {
    if (points.some(isInvalid)) return { code, points: points.filter(isInvalid) };
  }

  if (areCollinear(points)) return { code: 'collinear', points };
  return areMirrored(points) ? { code: 'mirrored', points } : null;
}

function describeProblem({ code, points }: ControlPointProblem, scan: ScanSize, city: Bounds) {
  if (points.length === 0)
    return `controlPoints: expected at least ${MIN_CONTROL_POINT_COUNT}, got none`;
  const descriptions: Record<ProblemCode, string> = {
    too_few: `too few; expected at least ${MIN_CONTROL_POINT_COUNT}`,
    outside_city: `lat and lon lie outside the city (${city.join(', ')})`,
    outside_scan: `x and y lie outside the image (${scan.width} x ${scan.height})`,
    duplicate: 'share a pixel or a position',
    collinear: 'are collinear; add a point away from their line',
    mirrored: 'are mirrored; check that y counts from the top, and that no two points are swapped',
  };
  const names = points.map((point) => `"${point.name}"`).join(', ');
  return `controlPoints ${names}: ${descriptions[code]}`;
}

/** Throws an error that names the control points or the bounds which make a fit impossible. */
export function assertUsableControlPoints(
  { controlPoints: points, bounds }: MapDefinition,
  scan: ScanSize,
  cityBounds: Bounds,
): void {
  const problem = findControlPointProblem(points, scan, cityBounds);
  if (problem) throw new OperatorError(describeProblem(problem, scan, cityBounds));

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
