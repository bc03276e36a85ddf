import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { ZipFile } from 'yazl';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

/** A small archive that inflates to `megabyteCount` MB, and may declare another size. */
export async function createXlsxBomb(megabyteCount: number, declaredByteCount?: number) {
  const archive = new ZipFile();
  const chunks = Array<Buffer>(megabyteCount).fill(Buffer.alloc(1024 * 1024, ' '));
  archive.addReadStream(Readable.from(chunks), 'xl/sharedStrings.xml');
  archive.end();
  const file = await buffer(archive.outputStream);
  if (declaredByteCount !== undefined) {
    const headerOffset = file.lastIndexOf(CENTRAL_HEADER_SIGNATURE, undefined, 'latin1');
    file.writeUInt32LE(declaredByteCount, headerOffset + UNCOMPRESSED_SIZE_OFFSET);
  }
  return file;
}

/** A workbook whose only sheet holds `rowsXml`, which no spreadsheet writer needs to accept. */
export function createXlsxWithSheet(rowsXml: string): Promise<Buffer> {
  const relationshipsUrl = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${relationshipsUrl}"><sheets><sheet name="Orte" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${relationshipsUrl}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  };
  const archive = new ZipFile();
  for (const [name, xml] of Object.entries(files)) archive.addBuffer(Buffer.from(xml), name);
  archive.end();
  return buffer(archive.outputStream);
}
