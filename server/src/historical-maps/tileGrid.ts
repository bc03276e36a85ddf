import { SphericalMercator } from '@mapbox/sphericalmercator';

import type { Bounds } from '../http/schemas.js';

export const TILE_SIZE = 256;

/** Stored tiles overlap by this many pixels, so that enlarging one leaves no seam. */
export const TILE_MARGIN = 4;
export const STORED_TILE_SIZE = TILE_SIZE + 2 * TILE_MARGIN;

export type Point = [x: number, y: number];

export interface TileIndex {
  z: number;
  x: number;
  y: number;
}

const EQUATOR_LENGTH_M = 2 * Math.PI * 6_378_137;

export const mercator = new SphericalMercator({ size: TILE_SIZE });

/** The edge length of a tile pixel in Web Mercator units. */
export function getPixelSize(zoom: number): number {
  return EQUATOR_LENGTH_M / TILE_SIZE / 2 ** zoom;
}

/** Converts a pixel position in a stored tile, margin included, to Web Mercator. */
export function projectTilePixel(tile: TileIndex, [column, row]: Point): Point {
  const pixelSize = getPixelSize(tile.z);
  return [
    (tile.x * TILE_SIZE + column - TILE_MARGIN) * pixelSize - EQUATOR_LENGTH_M / 2,
    EQUATOR_LENGTH_M / 2 - (tile.y * TILE_SIZE + row - TILE_MARGIN) * pixelSize,
  ];
}

/** The edges of `bounds` as pixel positions in a stored tile. They may lie outside it. */
export function getBoundsInTile(tile: TileIndex, bounds: Bounds) {
  const [west, south, east, north] = mercator.convert(bounds, '900913');
  const [originX, originY] = projectTilePixel(tile, [0, 0]);
  const pixelSize = getPixelSize(tile.z);
  return {
    left: (west - originX) / pixelSize,
    right: (east - originX) / pixelSize,
    top: (originY - north) / pixelSize,
    bottom: (originY - south) / pixelSize,
  };
}

export function countTiles(bounds: Bounds, zoom: number): number {
  const { minX, maxX, minY, maxY } = mercator.xyz(bounds, zoom);
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function listTiles(bounds: Bounds, zoom: number): TileIndex[] {
  const { minX, maxX, minY, maxY } = mercator.xyz(bounds, zoom);
  const tiles: TileIndex[] = [];
  for (let y = minY; y <= maxY; y += 1) {
    for (let x = minX; x <= maxX; x += 1) tiles.push({ z: zoom, x, y });
  }
  return tiles;
}

export function isTileInBounds({ z, x, y }: TileIndex, bounds: Bounds): boolean {
  const { minX, maxX, minY, maxY } = mercator.xyz(bounds, z);
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}
