import { rm } from 'node:fs/promises';
import path from 'node:path';
import { finished } from 'node:stream';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { createTemporaryPath } from '../storage/files.js';
import { ApiError, createFieldError } from './errors.js';

const FIELD_LIMITS = { files: 1, fields: 10, fieldSize: 16 * 1024 };
// The text fields, and room for the boundaries and part headers.
const FORM_OVERHEAD_BYTES = (FIELD_LIMITS.fields + 1) * FIELD_LIMITS.fieldSize;

const createFileTooLargeError = (limit: number) =>
  new ApiError('payload_too_large', `The file exceeds ${limit} bytes`, { limit });

function convertUploadError(error: NodeJS.ErrnoException, limit: number): Error {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createFileTooLargeError(limit);
  }
  // A failed system call is the server's fault. Anything else is a malformed form.
  return error.syscall ? error : createFieldError('file', error.message);
}

/**
 * Streams the multipart field `file` to a temporary file, which lasts as long as the request,
 * and puts its path into `request.body.file`.
 */
export async function receiveUpload(
  request: Request,
  response: Response,
  { storageDirectory, maxBytes }: { storageDirectory: string; maxBytes: number },
): Promise<void> {
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) {
    throw createFileTooLargeError(maxBytes);
  }
  const filePath = await createTemporaryPath(storageDirectory);
  const storage = multer.diskStorage({
    destination: path.dirname(filePath),
    filename: (_request, _file, setName) => setName(null, path.basename(filePath)),
  });
  const upload = multer({ storage, limits: { ...FIELD_LIMITS, fileSize: maxBytes } });
  try {
    await promisify(upload.single('file'))(request, response);
  } catch (error) {
    throw convertUploadError(error as Error, maxBytes);
  } finally {
    // multer leaves a file whose write failed, which would keep a full disk full. If this fails
    // as well, a maintenance task removes it.
    finished(response, () => void rm(filePath, { force: true }).catch(() => undefined));
  }
  // This also overwrites a text field called `file`, which must never pass for a path.
  request.body = { ...request.body, file: request.file?.path };
}
