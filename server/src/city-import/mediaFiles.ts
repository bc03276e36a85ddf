import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { z } from 'zod';

import { queryOptionalRow } from '../database/queries.js';
import { ApiError, createFieldError } from '../http/errors.js';
import { hasTranslation } from '../http/schemas.js';
import { ingestMedia } from '../media/ingest.js';
import {
  mediaDescriptionSchema,
  type Media,
  type MediaDescription,
  type MediaKind,
} from '../media/schemas.js';
import { calculateImportHash, type ImportRun } from './importRun.js';

export const mediaFileSchema = mediaDescriptionSchema.extend({
  fileName: z.string().trim().min(1),
});

export type MediaFile = z.infer<typeof mediaFileSchema>;

/** Refuses a name or link that leads out of `media/`, since the file becomes public. */
async function resolveMediaPath(run: ImportRun, fileName: string): Promise<string> {
  const mediaDirectory = await realpath(path.join(run.directory, 'media')).catch(() => null);
  const filePath =
    mediaDirectory && (await realpath(path.join(mediaDirectory, fileName)).catch(() => null));
  if (!filePath?.startsWith(`${mediaDirectory}${path.sep}`) || !(await stat(filePath)).isFile()) {
    throw createFieldError(fileName, 'is not a file in media/');
  }
  return filePath;
}

async function calculateFileHash(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** Omits empty optional fields, so that the hashes which 1.0.0 stored still match. */
function selectHashedFields({ altText, creditEn, ...fields }: MediaDescription) {
  return { ...fields, ...(hasTranslation(altText) && { altText }), ...(creditEn && { creditEn }) };
}

/**
 * Ingests a file from `media/`, unless an earlier import stored it with the same description.
 * Each `ownerId` gets a row of its own, so that editing one caption changes no other.
 */
export async function importMediaFile(
  run: ImportRun,
  ownerId: string,
  { fileName, ...description }: MediaFile,
  allowedKinds: MediaKind[],
): Promise<Pick<Media, 'id' | 'kind'>> {
  const sourcePath = await resolveMediaPath(run, fileName);
  const importHash = calculateImportHash([
    ownerId,
    await calculateFileHash(sourcePath),
    selectHashedFields(description),
  ]);
  const storedMedia = await queryOptionalRow<Pick<Media, 'id' | 'kind'>>(
    run.context.pool,
    'SELECT id, kind FROM media WHERE import_hash = $1',
    [importHash],
  );
  if (storedMedia) return storedMedia;
  try {
    return await ingestMedia(run.context, { sourcePath, allowedKinds, importHash, ...description });
  } catch (error) {
    throw error instanceof ApiError ? createFieldError(fileName, error.message) : error;
  }
}
