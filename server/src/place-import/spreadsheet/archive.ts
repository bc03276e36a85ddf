import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

import {
  MAX_UNCOMPRESSED_XLSX_BYTES,
  createDamagedFileError,
  createTooLargeError,
} from '../errors.js';

export interface Archive {
  entryNames: string[];
  /** Returns an empty buffer if the archive lacks the entry. */
  readEntry(name: string): Promise<Buffer>;
}

const openZipFile = promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer);

async function listEntries(file: Buffer): Promise<{ zipFile: ZipFile; entries: Entry[] }> {
  const zipFile = await openZipFile(file, {});
  const entries: Entry[] = [];
  return new Promise((resolve, reject) => {
    zipFile.on('entry', (entry: Entry) => entries.push(entry));
    zipFile.on('end', () => resolve({ zipFile, entries }));
    zipFile.on('error', reject);
  });
}

function throwDamagedError(): never {
  throw createDamagedFileError('XLSX');
}

/** Checks declared sizes only. An archive that understates them meets the process's memory limit. */
export async function openArchive(file: Buffer): Promise<Archive> {
  const { zipFile, entries } = await listEntries(file).catch(throwDamagedError);
  const uncompressedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (uncompressedBytes > MAX_UNCOMPRESSED_XLSX_BYTES) {
    throw createTooLargeError('content_too_large');
  }
  const openEntry = promisify((entry: Entry, callback: Parameters<ZipFile['openReadStream']>[1]) =>
    zipFile.openReadStream(entry, callback),
  );
  return {
    entryNames: entries.map(({ fileName }) => fileName),
    async readEntry(name) {
      const entry = entries.find(({ fileName }) => fileName === name);
      return entry ? openEntry(entry).then(buffer).catch(throwDamagedError) : Buffer.alloc(0);
    },
  };
}
