import type { Bounds, Coordinate, LocationFix } from '@/types/geo';

const EARTH_RADIUS_M = 6_371_008.8;

/** Arrival, off-route and idle detection ignore fixes with a larger `accuracyM`. */
const MAX_FIX_ACCURACY_M = 50;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Haversine distance. */
export function calculateDistanceM(origin: Coordinate, destination: Coordinate): number {
  const latTerm = Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(destination.lon - origin.lon) / 2) ** 2;
  const latScale = Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(destination.lat));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latTerm + latScale * lonTerm));
}

/** Clockwise from north, in [0, 360). Uses a flat projection, which is exact enough within a city. */
export function calculateBearingDeg(origin: Coordinate, destination: Coordinate): number {
  const east = (destination.lon - origin.lon) * Math.cos(toRadians(origin.lat));
  const north = destination.lat - origin.lat;
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  return {
    lat: origin.lat + toDegrees(northM / EARTH_RADIUS_M),
    lon: origin.lon + toDegrees(eastM / (EARTH_RADIUS_M * Math.cos(toRadians(origin.lat)))),
  };
}

export function isInsideBounds({ lat, lon }: Coordinate, bounds: Bounds): boolean {
  const [west, south, east, north] = bounds;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function isAccurateFix(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_FIX_ACCURACY_M;
}
