import { fileTypeFromBuffer } from 'file-type';

import { createUnsupportedFileError } from '../errors.js';
import type { TextEncoding } from '../fileSchemas.js';
import { openArchive } from './archive.js';
import { decodeText } from './encoding.js';
import { parseCsv } from './readCsv.js';
import { readGeoJson, readKml } from './readFeatures.js';
import { selectSheet } from './selectSheet.js';
import type { SourceTable } from './types.js';
import { isZipArchive } from './fileType.js';

// Unsupported formats that are likely uploads. Others have signatures so short that a CSV file can match them.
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

const OPENING_FENCE_PATTERN = /^\s*```\w*/;
// JSON and XML begin more specifically than a CSV file's title, such as "<Entwurf>", does.
const JSON_START_PATTERN = /^(?:\s*(?:\/\/|#).*[\r\n]){0,20}\s*(?=(?:\[\s*)?\{\s*["'/}])/;
const XML_START_PATTERN = /^\s*<(?:[?!]|kml|html|[\w:]+\s+[\w:]+=|\w+>\s*<)/i;

/** Removes the Markdown fence around a pasted file, and keeps the numbers of its lines. */
function removeCodeFence(text: string): string {
  if (!OPENING_FENCE_PATTERN.test(text)) return text;
  return text.replace(/```\w*/, '').replace(/```\s*$/, '');
}

async function readArchive(file: Buffer): Promise<SourceTable> {
  const archive = await openArchive(file);
  const findEntryName = (pattern: RegExp) => archive.entryNames.find((name) => pattern.test(name));
  if (findEntryName(/^xl\//)) {
    // Loading the XLSX libraries would delay the worker for every other format.
    const { readXlsx } = await import('./readXlsx.js');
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

  const { text: fileText, encoding } = decodeText(file, selectedEncoding);
  const text = removeCodeFence(fileText);
  const leadingComments = JSON_START_PATTERN.exec(text)?.[0];
  if (leadingComments !== undefined) {
    return {
      format: 'geojson',
      encoding: null,
      ...readGeoJson(text.slice(leadingComments.length)),
    };
  }
  if (XML_START_PATTERN.test(text)) return { format: 'kml', encoding: null, ...readKml(text) };
  return { format: 'csv', encoding, ...selectSheet([{ name: '', rows: parseCsv(text) }]) };
}
