import type { Bounds, Camera, Coordinate } from '@/types/geo';

const TILE_SIZE = 256;
const FIT_MARGIN = 36;
const MAX_FIT_ZOOM = 17.5;

export interface Size {
  width: number;
  height: number;
}

/** Points at the map's edges that other views cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface Viewport {
  camera: Camera;
  bounds: Bounds;
}

// Web Mercator, with x and y from 0 to 1 and y growing southwards.
const toX = (lon: number) => lon / 360 + 0.5;
const toY = (lat: number) => 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
const toLon = (x: number) => (x - 0.5) * 360;
const toLat = (y: number) => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
const getWorldSize = (zoom: number) => TILE_SIZE * 2 ** zoom;

export function calculateViewport(camera: Camera, { width, height }: Size): Viewport {
  const x = toX(camera.center.lon);
  const y = toY(camera.center.lat);
  const halfWidth = width / 2 / getWorldSize(camera.zoom);
  const halfHeight = height / 2 / getWorldSize(camera.zoom);
  return {
    camera,
    bounds: [
      toLon(x - halfWidth),
      toLat(y + halfHeight),
      toLon(x + halfWidth),
      toLat(y - halfHeight),
    ],
  };
}

/** The position of `coordinate` in points from the map's top left corner. */
export function projectToScreen({ lat, lon }: Coordinate, camera: Camera, size: Size) {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: size.width / 2 + (toX(lon) - toX(camera.center.lon)) * worldSize,
    y: size.height / 2 + (toY(lat) - toY(camera.center.lat)) * worldSize,
  };
}

/** The camera that shows `target` in the middle of the area between the insets. */
export function calculateCenteredCamera(
  target: Coordinate,
  zoom: number,
  insets: MapInsets,
): Camera {
  const offsetY = (insets.bottom - insets.top) / 2 / getWorldSize(zoom);
  return { center: { lat: toLat(toY(target.lat) + offsetY), lon: target.lon }, zoom };
}

/** The camera that shows all `points` between the insets, or null when there are none. */
export function calculateFittedCamera(
  points: Coordinate[],
  size: Size,
  insets: MapInsets,
): Camera | null {
  if (points.length === 0) return null;
  const xs = points.map(({ lon }) => toX(lon));
  const ys = points.map(({ lat }) => toY(lat));
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const freeWidth = Math.max(size.width - 2 * FIT_MARGIN, FIT_MARGIN);
  const freeHeight = Math.max(
    size.height - insets.top - insets.bottom - 2 * FIT_MARGIN,
    FIT_MARGIN,
  );
  const worldSize = Math.min(freeWidth / (right - left), freeHeight / (bottom - top));
  const zoom = Math.min(Math.log2(worldSize / TILE_SIZE), MAX_FIT_ZOOM);
  const center = { lat: toLat((top + bottom) / 2), lon: toLon((left + right) / 2) };
  return calculateCenteredCamera(center, zoom, insets);
}

/** The candidate that is drawn nearest to `origin` at `zoom`, within `maxDistance` points. */
export function findNearestOnScreen<Candidate extends Coordinate>(
  candidates: Candidate[],
  origin: Coordinate,
  { zoom, maxDistance }: { zoom: number; maxDistance: number },
): Candidate | undefined {
  const measureDistance = ({ lat, lon }: Coordinate) =>
    Math.hypot(toX(lon) - toX(origin.lon), toY(lat) - toY(origin.lat)) * getWorldSize(zoom);
  return candidates
    .filter((candidate) => measureDistance(candidate) <= maxDistance)
    .sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}

/** Grows `bounds` on each side by `ratio` of its width or height. */
export function padBounds([west, south, east, north]: Bounds, ratio: number): Bounds {
  const lonPadding = (east - west) * ratio;
  const latPadding = (north - south) * ratio;
  return [west - lonPadding, south - latPadding, east + lonPadding, north + latPadding];
}

export function doBoundsOverlap([west, south, east, north]: Bounds, other: Bounds): boolean {
  const [otherWest, otherSouth, otherEast, otherNorth] = other;
  return west < otherEast && east > otherWest && south < otherNorth && north > otherSouth;
}
