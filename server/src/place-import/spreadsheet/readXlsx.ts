import { promisify } from 'node:util';

import readExcelFile, { type Row } from 'read-excel-file/node';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

import { ImportFileError, MAX_UNCOMPRESSED_XLSX_BYTES, createTooLargeError } from '../errors.js';
import type { Sheet } from './types.js';

const openArchive = promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer);

/** Reads declared sizes only. An archive that understates them meets the process's memory limit. */
async function sumUncompressedBytes(file: Buffer): Promise<number> {
  const archive = await openArchive(file, {});
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    archive.on('entry', (entry: Entry) => (byteCount += entry.uncompressedSize));
    archive.on('end', () => resolve(byteCount));
    archive.on('error', reject);
  });
}

function formatCell(cell: Row[number]): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');
}

function throwDamagedError(): never {
  throw new ImportFileError({
    code: 'file_damaged',
    message: 'The file is not a readable XLSX workbook. Save it again as XLSX or CSV.',
  });
}

export async function readXlsx(file: Buffer): Promise<Sheet[]> {
  const uncompressedBytes = await sumUncompressedBytes(file).catch(throwDamagedError);
  if (uncompressedBytes > MAX_UNCOMPRESSED_XLSX_BYTES) {
    throw createTooLargeError('content_too_large');
  }
  const sheets = await readExcelFile(file).catch(throwDamagedError);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(formatCell)),
  }));
}
