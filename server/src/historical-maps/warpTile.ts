import type { Bounds } from '../http/schemas.js';
import { mapInSlices } from '../timeSlices.js';
import type { Georeference } from './georeference.js';
import { CHANNEL_COUNT, type PyramidLevel, type Region } from './scan.js';
import { getBoundsInTile, projectTilePixel, STORED_TILE_SIZE, type TileIndex } from './tileGrid.js';

// The spline is evaluated on a grid and interpolated in between. GRID_STEP divides TILE_SIZE, so
// neighbouring tiles share their grid points.
const GRID_STEP = 8;
const GRID_SIZE = STORED_TILE_SIZE / GRID_STEP + 1;

export interface WarpSource {
  georeference: Georeference;
  level: PyramidLevel;
  bounds: Bounds;
}

/** Values on a regular grid, with `channelCount` of them per grid point. */
interface Raster {
  values: ArrayLike<number>;
  width: number;
  height: number;
  channelCount: number;
}

/** Returns the RGBA bytes of a stored tile, or null when the scan does not reach it. */
export async function warpTile(tile: TileIndex, source: WarpSource): Promise<Buffer | null> {
  const { level } = source;
  const grid = await projectGrid(tile, source);
  const region = findSourceRegion(grid.values, level);
  if (region.width <= 0 || region.height <= 0) return null;
  const scan = { ...region, values: await level.readRegion(region), channelCount: CHANNEL_COUNT };

  const { left, right, top, bottom } = getBoundsInTile(tile, source.bounds);
  const pixels = Buffer.alloc(STORED_TILE_SIZE ** 2 * CHANNEL_COUNT);
  const position = new Float64Array(2);
  const color = new Uint8ClampedArray(CHANNEL_COUNT);
  await mapInSlices(listIndexes(clampToTile(top), clampToTile(bottom)), (row) => {
    for (let column = clampToTile(left); column < clampToTile(right); column += 1) {
      sampleBilinear(grid, (column + 0.5) / GRID_STEP, (row + 0.5) / GRID_STEP, position);
      const x = position[0] ?? 0;
      const y = position[1] ?? 0;
      if (x < 0 || y < 0 || x >= level.width || y >= level.height) continue;
      sampleBilinear(scan, x - region.left - 0.5, y - region.top - 0.5, color);
      pixels.set(color, (row * STORED_TILE_SIZE + column) * CHANNEL_COUNT);
    }
  });
  return pixels;
}

function listIndexes(start: number, exclusiveEnd: number): number[] {
  return Array.from({ length: exclusiveEnd - start }, (_value, offset) => start + offset);
}

function clampToTile(pixelPosition: number): number {
  return Math.min(Math.max(Math.round(pixelPosition), 0), STORED_TILE_SIZE);
}

/** For each grid point of the tile, its x and y in the pyramid level. */
async function projectGrid(tile: TileIndex, { georeference, level }: WarpSource) {
  const offsets = listIndexes(0, GRID_SIZE).map((index) => index * GRID_STEP);
  const rows = await mapInSlices(offsets, (row) =>
    offsets.flatMap((column) => georeference.toScanPixel(projectTilePixel(tile, [column, row]))),
  );
  const values = rows.flat().map((value) => value * level.scale);
  return { values, width: GRID_SIZE, height: GRID_SIZE, channelCount: 2 };
}

function findSourceRegion(gridValues: number[], level: PyramidLevel): Region {
  const xValues = gridValues.filter((_, index) => index % 2 === 0);
  const yValues = gridValues.filter((_, index) => index % 2 === 1);
  const left = Math.max(Math.floor(Math.min(...xValues)) - 1, 0);
  const top = Math.max(Math.floor(Math.min(...yValues)) - 1, 0);
  const right = Math.min(Math.ceil(Math.max(...xValues)) + 1, level.width);
  const bottom = Math.min(Math.ceil(Math.max(...yValues)) + 1, level.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** Writes into `result` instead of allocating, because it runs twice per pixel. */
function sampleBilinear(
  { values, width, height, channelCount }: Raster,
  x: number,
  y: number,
  result: Float64Array | Uint8ClampedArray,
): void {
  const column = Math.max(Math.floor(x), 0);
  const row = Math.max(Math.floor(y), 0);
  const weightX = Math.max(x - column, 0);
  const weightY = Math.max(y - row, 0);
  const rightOffset = column < width - 1 ? channelCount : 0;
  const downOffset = row < height - 1 ? width * channelCount : 0;
  for (let channel = 0; channel < channelCount; channel += 1) {
    const upper = (row * width + column) * channelCount + channel;
    const lower = upper + downOffset;
    result[channel] = interpolate(
      interpolate(values[upper], values[upper + rightOffset], weightX),
      interpolate(values[lower], values[lower + rightOffset], weightX),
      weightY,
    );
  }
}

function interpolate(start = 0, end = 0, weight: number): number {
  return start + (end - start) * weight;
}
