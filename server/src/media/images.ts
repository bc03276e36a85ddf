import sharp from 'sharp';

import { ApiError } from '../http/errors.js';
import { LIMITS } from '../limits.js';

// Sharp on a 3× phone screen, with some room to zoom.
const DISPLAY_SIZE_PX = 1920;
const THUMBNAIL_SIZE_PX = 320;

function rejectUndecodableImage(error: Error): never {
  throw new ApiError('unsupported_media_type', `The image cannot be decoded: ${error.message}`);
}

/** Re-encodes an image as upright JPEGs. sharp writes no metadata, so GPS tags are dropped. */
export async function renderImageVariants(sourcePath: string) {
  const header = await sharp(sourcePath, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(rejectUndecodableImage);
  const limit = LIMITS.imageMaxPixels;
  if (header.width * header.height > limit) {
    throw new ApiError('payload_too_large', `The image exceeds ${limit} pixels`, { limit });
  }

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
