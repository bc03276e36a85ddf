import { fileTypeFromBuffer } from 'file-type';

import { createUnsupportedFileError } from '../errors.js';
import type { TextEncoding } from '../fileSchemas.js';
import { openArchive } from './archive.js';
import { decodeText } from './encoding.js';
import { parseCsv } from './readCsv.js';
import { readGeoJson, readKml } from './readFeatures.js';
import { readXlsx } from './readXlsx.js';
import { selectSheet } from './selectSheet.js';
import type { SourceTable } from './types.js';
import { isZipArchive } from './fileType.js';

// The formats that people try. Others have signatures so short that a CSV file can match them.
const TYPE_NAMES: Partial<Record<string, string>> = {
  cfb: 'XLS',
  ods: 'ODS',
  odt: 'ODT',
  docx: 'DOCX',
  pdf: 'PDF',
  rtf: 'RTF',
  shp: 'Shapefile',
  sqlite: 'GeoPackage',
  gz: 'GZIP',
  jpg: 'JPEG',
  png: 'PNG',
};

async function readArchive(file: Buffer): Promise<SourceTable> {
  const archive = await openArchive(file);
  const findEntryName = (pattern: RegExp) => archive.entryNames.find((name) => pattern.test(name));
  if (findEntryName(/^xl\//)) {
    return { format: 'xlsx', encoding: null, ...selectSheet(await readXlsx(file, archive)) };
  }
  const kmlName = findEntryName(/\.kml$/i);
  if (!kmlName) throw createUnsupportedFileError(findEntryName(/\.shp$/i) ? 'Shapefile' : 'ZIP');
  const { text } = decodeText(await archive.readEntry(kmlName));
  return { format: 'kml', encoding: null, ...readKml(text) };
}

/** Tells the format from the content, since a phone does not always pass a file's name on. */
export async function readSourceTable(
  file: Buffer,
  selectedEncoding?: TextEncoding,
): Promise<SourceTable> {
  const fileType = await fileTypeFromBuffer(file).catch(() => undefined);
  const typeName = TYPE_NAMES[fileType?.ext ?? ''];
  if (typeName) throw createUnsupportedFileError(typeName);
  if (await isZipArchive(file)) return readArchive(file);

  const { text, encoding } = decodeText(file, selectedEncoding);
  if (/^\s*(\[\s*)?\{/.test(text))
    return { format: 'geojson', encoding: null, ...readGeoJson(text) };
  if (/^\s*<[?!\w]/.test(text)) return { format: 'kml', encoding: null, ...readKml(text) };
  return { format: 'csv', encoding, ...selectSheet([{ name: '', rows: parseCsv(text) }]) };
}
