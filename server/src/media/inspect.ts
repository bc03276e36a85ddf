import { stat } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';
import { parseFile } from 'music-metadata';

import { ApiError } from '../http/errors.js';
import { LIMITS } from '../limits.js';
import type { MediaKind } from './schemas.js';

export const MAX_BYTES_BY_KIND: Record<MediaKind, number> = {
  image: LIMITS.imageMaxBytes,
  audio: LIMITS.audioMaxBytes,
  video: LIMITS.videoMaxBytes,
};

const FORMAT_NAMES_BY_KIND: Record<MediaKind, string> = {
  image: 'JPEG, PNG',
  audio: 'MP3, M4A',
  video: 'MP4',
};

interface MediaFormat {
  kind: MediaKind;
  /** The extension under which the file is stored. */
  extension: string;
  durationSec: number | null;
}

async function detectFormat(filePath: string): Promise<MediaFormat | null> {
  const extension = (await fileTypeFromFile(filePath))?.ext ?? '';
  if (['jpg', 'png'].includes(extension))
    return { kind: 'image', extension: 'jpg', durationSec: null };
  if (!['mp3', 'm4a', 'mp4', 'm4v'].includes(extension)) return null;

  const { format } = await parseFile(filePath, { duration: true, skipCovers: true });
  const durationSec = format.duration ? Math.max(1, Math.round(format.duration)) : null;
  // The tracks decide, since recorders write audio under MP4's general brands.
  if (format.hasVideo) return { kind: 'video', extension: 'mp4', durationSec };
  if (durationSec === null) return null;
  return { kind: 'audio', extension: extension === 'mp3' ? 'mp3' : 'm4a', durationSec };
}

/** Detects the format by content. Throws unless it is in `allowedKinds` and within its size limit. */
export async function inspectMediaFile(filePath: string, allowedKinds: MediaKind[]) {
  const { size: byteCount } = await stat(filePath);
  // Both parsers throw on damaged content.
  const format = await detectFormat(filePath).catch(() => null);
  if (!format || !allowedKinds.includes(format.kind)) {
    const formatNames = allowedKinds.map((kind) => FORMAT_NAMES_BY_KIND[kind]).join(', ');
    throw new ApiError('unsupported_media_type', `The file must be one of: ${formatNames}`);
  }
  const limit = MAX_BYTES_BY_KIND[format.kind];
  if (byteCount > limit) {
    throw new ApiError('payload_too_large', `The ${format.kind} exceeds ${limit} bytes`, { limit });
  }
  return { ...format, byteCount };
}
