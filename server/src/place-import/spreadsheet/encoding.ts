import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { LIMITS } from '../../limits.js';
import { createUnsupportedFileError } from '../errors.js';
import type { TextEncoding } from '../fileSchemas.js';

const ENCODING_BY_DETECTED_NAME: Record<string, TextEncoding> = {
  // A file without special characters may have lost them in Windows-1252, never in UTF-8.
  ascii: 'windows-1252',
  'Windows-1252': 'windows-1252',
  MacRoman: 'macintosh',
  cp850: 'cp850',
};

function detectEncoding(file: Buffer): TextEncoding {
  const { encoding } = chardet.detect(file, {
    includeEncodings: ['ascii', 'utf-8', 'utf-16', 'cp1252', 'mac-roman', 'cp850'],
    maxBytes: LIMITS.importMaxBytes,
  });
  if (encoding === null) throw createUnsupportedFileError();
  return ENCODING_BY_DETECTED_NAME[encoding] ?? (/^utf-16/i.test(encoding) ? 'utf-16' : 'utf-8');
}

export function decodeText(
  file: Buffer,
  encoding = detectEncoding(file),
): { text: string; encoding: TextEncoding } {
  return { text: iconv.decode(file, encoding), encoding };
}
