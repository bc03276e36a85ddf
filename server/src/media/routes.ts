import { IMMUTABLE_CACHE_CONTROL, sendStoredFile } from '../http/files.js';
import { defineOperation } from '../http/operation.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { receiveUpload } from '../http/upload.js';
import type { User } from '../users/schemas.js';
import { ingestMedia } from './ingest.js';
import { MAX_BYTES_BY_KIND } from './inspect.js';
import {
  mediaFileParamsSchema,
  mediaSchema,
  mediaUploadSchema,
  type MediaKind,
} from './schemas.js';
import { getMediaDirectory } from './storage.js';

const UPLOAD_LIMIT: RateLimit = { name: 'uploads', maxCount: 1000, windowSec: 60 * 60 };

const listAllowedKinds = (user: User): MediaKind[] =>
  user.roles.includes('editor') ? ['image', 'audio', 'video'] : ['image'];

const getMediaFile = defineOperation({
  operationId: 'getMediaFile',
  summary: 'Get a picture, thumbnail, track or clip, whole or as a byte range',
  method: 'get',
  path: '/media/{fileName}',
  access: 'public',
  params: mediaFileParamsSchema,
  responseContentType: '*/*',
  handle: ({ params, response }, { config }) =>
    sendStoredFile(
      response,
      getMediaDirectory(config.storageDirectory),
      params.fileName,
      IMMUTABLE_CACHE_CONTROL,
    ),
});

const uploadMedia = defineOperation({
  operationId: 'uploadMedia',
  summary: 'Upload a JPEG or PNG. Editors may also upload MP3, M4A, MP4 and MOV',
  method: 'post',
  path: '/media',
  access: 'contributor',
  body: mediaUploadSchema,
  bodyContentType: 'multipart/form-data',
  response: mediaSchema,
  status: 201,
  async readBody(request, response, { config, pool }, user) {
    await consumeRateLimit(pool, UPLOAD_LIMIT, user.id);
    const maxBytes = Math.max(...listAllowedKinds(user).map((kind) => MAX_BYTES_BY_KIND[kind]));
    await receiveUpload(request, response, { storageDirectory: config.storageDirectory, maxBytes });
  },
  handle: ({ body, user, language }, context) =>
    ingestMedia(
      context,
      {
        sourcePath: body.file,
        allowedKinds: listAllowedKinds(user),
        caption: { de: null, en: null, [language]: body.caption },
        altText: { de: null, en: null },
        credit: body.credit,
        creditEn: null,
        year: body.year,
        uploadedBy: user.id,
      },
      language,
    ),
});

export const mediaOperations = [getMediaFile, uploadMedia];
