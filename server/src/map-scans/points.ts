import { isDeepStrictEqual } from 'node:util';

import { assertWithinCity } from '../city/bounds.js';
import type { ServiceContext } from '../context.js';
import { executeStatement, runInTransaction } from '../database/queries.js';
import { findControlPointProblem } from '../historical-maps/controlPoints.js';
import type { ControlPoint } from '../historical-maps/definition.js';
import { measureHeldOutErrors } from '../historical-maps/georeference.js';
import { createFieldError } from '../http/errors.js';
import { LIMITS } from '../limits.js';
import { getScan, lockScan } from './queries.js';
import type { MapScan, PointInput } from './schemas.js';

/** The fit reports points by name, so a point's ID serves as its name. */
export function toControlPoints({ points }: MapScan): ControlPoint[] {
  return points.map(({ id, x, y, lat, lon }) => ({ name: id, x, y, lat, lon }));
}

/** Stores the points that `change` returns, with their errors, and drops the outdated preview. */
function changePoints(
  { config, pool }: ServiceContext,
  scanId: string,
  change: (points: ControlPoint[], scan: MapScan) => ControlPoint[],
): Promise<MapScan> {
  return runInTransaction(pool, async (transaction) => {
    const scan = await lockScan(transaction, scanId);
    const points = change(toControlPoints(scan), scan);
    if (isDeepStrictEqual(points, toControlPoints(scan))) return scan;

    const problem = findControlPointProblem(points, scan, config.city.bounds);
    const errors = problem ? [] : measureHeldOutErrors(points);
    const storedPoints = points.map(({ name, ...position }) => ({
      id: name,
      ...position,
      errorM: errors.find((error) => error.name === name)?.errorM ?? null,
    }));
    await executeStatement(
      transaction,
      `UPDATE map_scans
       SET control_points = $2, problem = $3, is_alignment_published = false,
         preview = NULL, preview_status = NULL
       WHERE id = $1`,
      [
        scanId,
        JSON.stringify(storedPoints),
        problem && { code: problem.code, pointIds: problem.points.map(({ name }) => name) },
      ],
    );
    return getScan(transaction, scanId);
  });
}

/** Adds or moves one point, so that a retry and a second editor's points need no revision. */
export function savePoint(
  context: ServiceContext,
  { id, pointId }: { id: string; pointId: string },
  { x, y, lat, lon }: PointInput,
): Promise<MapScan> {
  assertWithinCity({ lat, lon }, context.config.city.bounds);
  const point = { name: pointId, x, y, lat, lon };
  return changePoints(context, id, (points, { width, height }) => {
    if (x < 0 || x > width) throw createFieldError('x', `expected 0 to ${width}`);
    if (y < 0 || y > height) throw createFieldError('y', `expected 0 to ${height}`);
    if (points.some(({ name }) => name === pointId)) {
      return points.map((other) => (other.name === pointId ? point : other));
    }
    if (points.length >= LIMITS.mapScanMaxPoints) {
      throw createFieldError('pointId', `a scan holds at most ${LIMITS.mapScanMaxPoints} points`);
    }
    return [...points, point];
  });
}

export function deletePoint(
  context: ServiceContext,
  { id, pointId }: { id: string; pointId: string },
): Promise<MapScan> {
  return changePoints(context, id, (points) => points.filter(({ name }) => name !== pointId));
}
