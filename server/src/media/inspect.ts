import { stat } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';

import { ApiError } from '../http/errors.js';
import { LIMITS } from '../limits.js';
import { inspectRecording } from './recordings.js';
import type { MediaKind } from './schemas.js';

export const MAX_BYTES_BY_KIND: Record<MediaKind, number> = {
  image: LIMITS.imageMaxBytes,
  audio: LIMITS.audioMaxBytes,
  video: LIMITS.videoMaxBytes,
};

const FORMAT_NAMES_BY_KIND: Record<MediaKind, string> = {
  image: 'JPEG, PNG',
  audio: 'MP3, M4A',
  video: 'MP4, MOV',
};

const RECORDING_EXTENSIONS = ['mp3', 'm4a', 'm4b', 'mp4', 'm4v', 'mov', '3gp', '3g2'];

interface MediaFormat {
  kind: MediaKind;
  /** The extension under which the file is stored. */
  extension: string;
  durationSec: number | null;
}

async function assertWithinSizeLimit(filePath: string, kind: MediaKind): Promise<void> {
  const limit = MAX_BYTES_BY_KIND[kind];
  if ((await stat(filePath)).size <= limit) return;
  throw new ApiError('payload_too_large', `The ${kind} exceeds ${limit} bytes`, { limit });
}

async function detectFormat(
  filePath: string,
  allowedKinds: MediaKind[],
): Promise<MediaFormat | null> {
  // The parser throws on truncated content.
  const extension = (await fileTypeFromFile(filePath).catch(() => null))?.ext ?? '';
  if (['jpg', 'png'].includes(extension))
    return { kind: 'image', extension: 'jpg', durationSec: null };
  const allowsRecording = allowedKinds.some((kind) => kind !== 'image');
  if (!allowsRecording || !RECORDING_EXTENSIONS.includes(extension)) return null;
  // An MP3 has no index, so inspecting it reads the whole file.
  if (extension === 'mp3') await assertWithinSizeLimit(filePath, 'audio');
  return inspectRecording(filePath);
}

/** Detects the format by content. Throws unless it is in `allowedKinds` and within its size limit. */
export async function inspectMediaFile(filePath: string, allowedKinds: MediaKind[]) {
  const format = await detectFormat(filePath, allowedKinds);
  if (!format || !allowedKinds.includes(format.kind)) {
    const formatNames = allowedKinds.map((kind) => FORMAT_NAMES_BY_KIND[kind]).join(', ');
    throw new ApiError('unsupported_media_type', `The file must be one of: ${formatNames}`);
  }
  await assertWithinSizeLimit(filePath, format.kind);
  return format;
}
