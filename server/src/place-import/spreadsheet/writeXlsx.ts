// The spreadsheet libraries for Node 20 build a whole sheet in memory. This streams its rows.
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import escapeHtml from 'escape-html';
import yazl from 'yazl';

import { normalizeText } from '../text.js';

export type XlsxValue = string | number | null;

const COLUMN_WIDTH = 24;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

// Indexes into cellXfs. The text format keeps "=…" and "007" text, also after an edit.
const TEXT_STYLE = 1;
const HEADER_STYLE = 2;

function formatRelationships(targetsByType: Record<string, string>): string {
  const elements = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE}.sheet.main+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT_TYPE}.worksheet+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE}.styles+xml"/>
  </Types>`,
  '_rels/.rels': formatRelationships({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': formatRelationships({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
  }),
  'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS}">
    <bookViews><workbookView/></bookViews>
    <sheets><sheet name="places" sheetId="1" r:id="rId1"/></sheets>
  </workbook>`,
  'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}">
    <fonts count="2">
      <font><sz val="12"/><name val="Calibri"/></font>
      <font><b/><sz val="12"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="3">
      <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
      <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`,
};

/** Returns "A" for 0 and "AA" for 26. */
function formatColumnName(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : formatColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

function formatRow(values: readonly XlsxValue[], rowNumber: number, textStyle: number): string {
  const cells = values.map((value, columnIndex) => {
    const reference = formatColumnName(columnIndex) + rowNumber;
    if (value === null) return '';
    if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
    // In a workbook, "_x000D_" stands for a character, and "_x005F_" for the underscore.
    const text = escapeHtml(normalizeText(value)).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
    return `<c r="${reference}" s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
  });
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

async function* generateSheet(headers: readonly string[], batches: AsyncIterable<XlsxValue[][]>) {
  yield `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols><col min="1" max="${headers.length}" width="${COLUMN_WIDTH}" customWidth="1"/></cols>
    <sheetData>${formatRow(headers, 1, HEADER_STYLE)}`;
  let rowNumber = 1;
  for await (const rows of batches) {
    yield rows.map((values) => formatRow(values, ++rowNumber, TEXT_STYLE)).join('');
  }
  yield '</sheetData></worksheet>';
}

/** Holds one batch of rows at a time, and the compressed workbook. */
export function writeXlsx(
  headers: readonly string[],
  batches: AsyncIterable<XlsxValue[][]>,
): Promise<Buffer> {
  const zipFile = new yazl.ZipFile();
  for (const [name, xml] of Object.entries(FIXED_PARTS)) {
    zipFile.addBuffer(Buffer.from(DECLARATION + xml), name);
  }
  const sheet = Readable.from(generateSheet(headers, batches), { objectMode: false });
  zipFile.addReadStream(sheet, 'xl/worksheets/sheet1.xml');
  zipFile.end();
  return new Promise((resolve, reject) => {
    // yazl does not pass the errors of its inputs on.
    sheet.on('error', reject);
    buffer(zipFile.outputStream).then(resolve, reject);
  });
}
