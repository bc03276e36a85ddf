import { ApiError } from '../http/errors.js';
import { BYTES_PER_MB, LIMITS } from '../limits.js';
import type { FileRefusal } from './schemas.js';

export const MAX_UNCOMPRESSED_XLSX_BYTES = 120 * BYTES_PER_MB;

/** The file as a whole cannot be imported. */
export class FileRefusalError extends ApiError {
  constructor(readonly refusal: FileRefusal) {
    super(
      refusal.code === 'file_too_large' ? 'payload_too_large' : 'import_file_invalid',
      refusal.message,
      { importRefusal: refusal },
    );
  }
}

const SIZE_LIMITS = {
  file_too_large: { max: LIMITS.importMaxBytes / BYTES_PER_MB, unit: 'MB' },
  content_too_large: {
    max: MAX_UNCOMPRESSED_XLSX_BYTES / BYTES_PER_MB,
    unit: 'MB of uncompressed cell data',
  },
  too_many_rows: { max: LIMITS.importMaxRows, unit: 'rows' },
};

export function createTooLargeError(code: keyof typeof SIZE_LIMITS): FileRefusalError {
  const { max, unit } = SIZE_LIMITS[code];
  return new FileRefusalError({
    code,
    message: `The file exceeds the limit of ${max} ${unit}. Split it into smaller files.`,
    max,
  });
}

export function createEmptyFileError(): FileRefusalError {
  return new FileRefusalError({ code: 'file_empty', message: 'The file holds no rows of places.' });
}
