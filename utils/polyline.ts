import type { Coordinate } from '@/types/geo';

import { calculateDistanceM } from './geometry';

/** The point of the segment nearest to `point`, and its fraction of the way from start to end. */
export function projectOntoSegment(point: Coordinate, start: Coordinate, end: Coordinate) {
  const lonScale = Math.cos((start.lat * Math.PI) / 180);
  const segmentX = (end.lon - start.lon) * lonScale;
  const segmentY = end.lat - start.lat;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  const dotProduct =
    (point.lon - start.lon) * lonScale * segmentX + (point.lat - start.lat) * segmentY;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  const coordinate = {
    lat: start.lat + fraction * (end.lat - start.lat),
    lon: start.lon + fraction * (end.lon - start.lon),
  };
  return { coordinate, fraction };
}

export function calculateDistanceToPolylineM(point: Coordinate, polyline: Coordinate[]): number {
  return polyline.reduce((minDistanceM, start, index) => {
    const { coordinate } = projectOntoSegment(point, start, polyline[index + 1] ?? start);
    return Math.min(minDistanceM, calculateDistanceM(point, coordinate));
  }, Infinity);
}
