import { ApiError } from '../http/errors.js';
import type { Bounds, Coordinate } from '../http/schemas.js';

export function isWithinBounds({ lat, lon }: Coordinate, [west, south, east, north]: Bounds) {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function assertWithinCity(coordinate: Coordinate, cityBounds: Bounds, field = 'lat'): void {
  if (isWithinBounds(coordinate, cityBounds)) return;
  const message = `lat and lon must lie within ${cityBounds.join(', ')} (west, south, east, north)`;
  throw new ApiError('outside_covered_area', message, { fields: [{ field, message }] });
}
