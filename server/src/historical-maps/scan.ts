import sharp, { type SharpOptions } from 'sharp';

import { OperatorError } from '../config.js';
import { LIMITS } from '../limits.js';
import type { Point } from './tileGrid.js';

const PYRAMID_TILE_SIZE = 128;
const THUMBNAIL_SIZE = 320;

export const CHANNEL_COUNT = 4;

export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The size as an image viewer shows it. Control points refer to this view. */
export interface ScanSize {
  width: number;
  height: number;
}

export interface ScanInfo extends ScanSize {
  /** Undoes the EXIF orientation, because rotating the pixels would load all of them at once. */
  toStoredPixel(pixel: Point): Point;
}

export interface PyramidLevel {
  width: number;
  height: number;
  /** Level pixels per scan pixel. */
  scale: number;
  /** Returns RGBA bytes. */
  readRegion(region: Region): Promise<Buffer>;
}

/** sharp's default also fails on a warning, such as a scanner's malformed TIFF tag or JPEG padding. */
export function openScan(scanPath: string, options: SharpOptions = {}) {
  return sharp(scanPath, { failOn: 'error', ...options });
}

export async function readScanInfo(scanPath: string): Promise<ScanInfo> {
  const metadata = await openScan(scanPath, { limitInputPixels: false }).metadata();
  const { width, height, orientation = 1 } = metadata;
  if (width * height > LIMITS.imageMaxPixels) {
    throw new OperatorError(`image: ${width} x ${height} exceeds ${LIMITS.imageMaxPixels} pixels`);
  }
  const isTransposed = orientation >= 5;
  const isMirroredX = [2, 3, 7, 8].includes(orientation);
  const isMirroredY = [3, 4, 6, 7].includes(orientation);
  return {
    ...metadata.autoOrient,
    toStoredPixel(pixel) {
      const [x, y] = isTransposed ? [pixel[1], pixel[0]] : pixel;
      return [isMirroredX ? width - x : x, isMirroredY ? height - y : y];
    },
  };
}

/**
 * Streams the scan into a tiled TIFF in which each page halves the previous one. Any region can
 * then be read at any zoom without holding the scan in memory.
 */
export async function buildPyramid(scanPath: string, pyramidPath: string): Promise<PyramidLevel[]> {
  const { width, height } = await openScan(scanPath)
    .toColourspace('srgb')
    .tiff({
      pyramid: true,
      tile: true,
      tileWidth: PYRAMID_TILE_SIZE,
      tileHeight: PYRAMID_TILE_SIZE,
      compression: 'none',
    })
    .toFile(pyramidPath);
  const { pages = 1 } = await sharp(pyramidPath).metadata();
  return Array.from({ length: pages }, (_, page) => ({
    width: Math.floor(width / 2 ** page),
    height: Math.floor(height / 2 ** page),
    scale: 1 / 2 ** page,
    readRegion: (region) =>
      sharp(pyramidPath, { page, sequentialRead: false })
        .extract(region)
        .ensureAlpha()
        .raw()
        .toBuffer(),
  }));
}

export async function writeThumbnail(scanPath: string, thumbnailPath: string): Promise<void> {
  await openScan(scanPath)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE)
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg()
    .toFile(thumbnailPath);
}
