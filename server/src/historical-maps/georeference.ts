import { GeneralGcpTransformer } from '@allmaps/transform';

import type { ControlPoint } from './definition.js';
import { mercator, type Point } from './tileGrid.js';

export const MIN_CONTROL_POINT_COUNT = 3;
const MIN_SPLINE_POINT_COUNT = 5;

export interface Georeference {
  method: 'thin-plate spline' | 'affine fit';
  /** From Web Mercator to scan pixels. */
  toScanPixel(point: Point): Point;
  /** From scan pixels to Web Mercator. A separate fit, which only approximates the inverse. */
  toMercator(pixel: Point): Point;
}

export interface ControlPointError {
  name: string;
  errorM: number;
}

export function projectControlPoint({ lon, lat }: ControlPoint): Point {
  return mercator.forward([lon, lat]);
}

export function fitGeoreference(controlPoints: ControlPoint[]): Georeference {
  // The solver loses precision on coordinates in the millions, so they are made relative.
  const [originX, originY] = controlPoints.map(projectControlPoint)[0] ?? [0, 0];
  const toRelative = ([x, y]: Point): Point => [x - originX, y - originY];
  const isSpline = controlPoints.length >= MIN_SPLINE_POINT_COUNT;
  const transformer = new GeneralGcpTransformer(
    controlPoints.map((point) => ({
      source: toRelative(projectControlPoint(point)),
      destination: [point.x, point.y],
    })),
    isSpline ? 'thinPlateSpline' : 'polynomial1',
  );
  return {
    method: isSpline ? 'thin-plate spline' : 'affine fit',
    toScanPixel: (point) => transformer.transformForward(toRelative(point)),
    toMercator(pixel) {
      const [x, y] = transformer.transformBackward(pixel);
      return [x + originX, y + originY];
    },
  };
}

/** True when no point is more than 1% of the points' extent away from one straight line. */
function arePointsCollinear(points: Point[]): boolean {
  const findFarthest = ([fromX, fromY]: Point) =>
    points.reduce((farthest, point) =>
      Math.hypot(point[0] - fromX, point[1] - fromY) >
      Math.hypot(farthest[0] - fromX, farthest[1] - fromY)
        ? point
        : farthest,
    );
  const [startX, startY] = findFarthest(points[0] ?? [0, 0]);
  const [endX, endY] = findFarthest([startX, startY]);
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const maxCrossProduct = 0.01 * (deltaX ** 2 + deltaY ** 2);
  return points.every(
    ([x, y]) => Math.abs(deltaX * (y - startY) - deltaY * (x - startX)) <= maxCrossProduct,
  );
}

/** True when the control points lie on one line, on the scan or on the ground. */
export function areCollinear(controlPoints: ControlPoint[]): boolean {
  return (
    arePointsCollinear(controlPoints.map(({ x, y }) => [x, y])) ||
    arePointsCollinear(controlPoints.map(projectControlPoint))
  );
}

/**
 * True when the best affine fit flips the scan. Pixel rows count downwards and Web Mercator counts
 * upwards, so the cross-covariance of an unmirrored scan has a negative determinant.
 */
export function areMirrored(controlPoints: ControlPoint[]): boolean {
  const positions = controlPoints.map(projectControlPoint);
  const xs = controlPoints.map(({ x }) => x);
  const ys = controlPoints.map(({ y }) => y);
  const easts = positions.map(([east]) => east);
  const norths = positions.map(([, north]) => north);
  const determinant =
    calculateCovariance(xs, easts) * calculateCovariance(ys, norths) -
    calculateCovariance(xs, norths) * calculateCovariance(ys, easts);
  return determinant > 0;
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function calculateCovariance(first: number[], second: number[]): number {
  const [firstMean, secondMean] = [calculateMean(first), calculateMean(second)];
  return calculateMean(
    first.map((value, index) => (value - firstMean) * ((second[index] ?? 0) - secondMean)),
  );
}

/**
 * Predicts each control point from all the others, largest error first. A spline passes through
 * its own points exactly, so their residuals would always be 0.
 */
export function measureHeldOutErrors(controlPoints: ControlPoint[]): ControlPointError[] {
  return controlPoints
    .flatMap((heldOut) => {
      const others = controlPoints.filter((point) => point !== heldOut);
      if (areCollinear(others)) return [];
      const [predictedX, predictedY] = fitGeoreference(others).toMercator([heldOut.x, heldOut.y]);
      const [expectedX, expectedY] = projectControlPoint(heldOut);
      const metersPerUnit = Math.cos((heldOut.lat * Math.PI) / 180);
      const errorM = Math.hypot(predictedX - expectedX, predictedY - expectedY) * metersPerUnit;
      return { name: heldOut.name, errorM };
    })
    .sort((first, second) => second.errorM - first.errorM);
}
