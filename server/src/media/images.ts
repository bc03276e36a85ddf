import sharp from 'sharp';

import { createBoundedQueue } from '../boundedQueue.js';
import { ApiError } from '../http/errors.js';
import { LIMITS } from '../limits.js';

// Sharp on a 3× phone screen, with some room to zoom.
const DISPLAY_SIZE_PX = 1920;
const THUMBNAIL_SIZE_PX = 320;
// libvips buffers hundreds of whole lines: a 2 MB PNG of 5,000,000 × 20 pixels takes 4.5 GB.
const MAX_SIDE_PX = 30_000;
// A progressive JPEG or an interlaced PNG is decoded whole, at up to 8 bytes a pixel.
const MAX_CONCURRENT_PIXEL_COUNT = 10_000_000;

// libvips would keep recent decoders, whose buffers its cache limit does not count: 600 MB for each
// large progressive JPEG. The setting applies to the whole process.
sharp.cache(false);

const enqueueLargeImage = createBoundedQueue({
  name: 'large image',
  concurrency: 1,
  maxWaitingCount: 100,
});

function assertWithinLimit(value: number, limit: number, unit: string): void {
  if (value > limit) {
    throw new ApiError('payload_too_large', `The image exceeds ${limit} ${unit}`, { limit });
  }
}

function rejectUndecodableImage(error: Error): never {
  throw new ApiError('unsupported_media_type', `The image cannot be decoded: ${error.message}`);
}

async function renderVariants(sourcePath: string) {
  const display = await sharp(sourcePath, { failOn: 'error', autoOrient: true })
    .resize(DISPLAY_SIZE_PX, DISPLAY_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80, progressive: true })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUndecodableImage);
  const thumbnail = await sharp(display.data)
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'cover', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
  return { image: display.data, thumbnail, width: display.info.width, height: display.info.height };
}

/** Re-encodes an image as upright JPEGs. sharp writes no metadata, so GPS tags are dropped. */
export async function renderImageVariants(sourcePath: string) {
  const { width, height } = await sharp(sourcePath, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(rejectUndecodableImage);
  assertWithinLimit(width * height, LIMITS.imageMaxPixels, 'pixels');
  assertWithinLimit(Math.max(width, height), MAX_SIDE_PX, 'pixels a side');
  return width * height > MAX_CONCURRENT_PIXEL_COUNT
    ? enqueueLargeImage(() => renderVariants(sourcePath))
    : renderVariants(sourcePath);
}
