import type { z } from 'zod';

import { ApiError, type ErrorDetails } from '../http/errors.js';
import { BYTES_PER_MB, LIMITS } from '../limits.js';
import type { importErrorDetailsSchema, ImportFileErrorDetails } from './schemas.js';

export const MAX_UNCOMPRESSED_XLSX_BYTES = 120 * BYTES_PER_MB;

/** The file as a whole cannot be imported. */
export class ImportFileError extends ApiError {
  constructor(readonly fileError: ImportFileErrorDetails) {
    const details: ErrorDetails & z.infer<typeof importErrorDetailsSchema> = {
      importRefusal: fileError,
    };
    super(
      fileError.code === 'file_too_large' ? 'payload_too_large' : 'import_file_invalid',
      fileError.message,
      details,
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

export function createTooLargeError(code: keyof typeof SIZE_LIMITS): ImportFileError {
  const { max, unit } = SIZE_LIMITS[code];
  return new ImportFileError({
    code,
    message: `The file exceeds the limit of ${max} ${unit}. Split it into smaller files.`,
    max,
  });
}

export function createEmptyFileError(): ImportFileError {
  return new ImportFileError({ code: 'file_empty', message: 'The file holds no rows of places.' });
}

export function createUnsupportedFileError(formatName?: string): ImportFileError {
  return new ImportFileError({
    code: 'file_unsupported',
    message: `The file's format is ${formatName ?? 'unknown'}. Save it as CSV, XLSX, GeoJSON or KML.`,
    name: formatName,
  });
}

export function createDamagedFileError(formatName: string): ImportFileError {
  return new ImportFileError({
    code: 'file_damaged',
    message: `The file is not readable as ${formatName}. Save or export it again.`,
    name: formatName,
  });
}
