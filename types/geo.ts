export interface Coordinate {
  lat: number;
  lon: number;
}

/** West, south, east, north, in degrees. */
export type Bounds = [number, number, number, number];

export interface LocationFix extends Coordinate {
  accuracyM: number;
  timestampMs: number;
}

export interface Camera {
  center: Coordinate;
  /** Zoom level of 256-point XYZ tiles. */
  zoom: number;
}
