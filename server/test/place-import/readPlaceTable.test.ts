import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { readPlaceTable } from '../../src/place-import/spreadsheet/readPlaceTable.js';
import { createCsv } from './support.js';

const EXPECTED_CELLS = { title_de: 'Café „Römer“', lat: '50,1106', lon: '8,6821' };
const GERMAN_CSV = 'Titel;Breitengrad;Längengrad\r\nCafé „Römer“;50,1106;8,6821\r\n';
const PLACE_SHEET = [
  ['Titel', 'lat'],
  ['Römer', 50.1106],
];

describe('CSV', () => {
  it.each([
    ['UTF-8', iconv.encode(GERMAN_CSV, 'utf8')],
    ['UTF-8 with a BOM', iconv.encode(GERMAN_CSV, 'utf8', { addBOM: true })],
    ['Windows-1252', iconv.encode(GERMAN_CSV, 'win1252')],
    ['UTF-16 with tabs', iconv.encode(GERMAN_CSV.replaceAll(';', '\t'), 'utf16')],
    ['decomposed umlauts', Buffer.from(GERMAN_CSV.normalize('NFD'))],
    ['mixed line endings', Buffer.from(`\r\n\r\n${GERMAN_CSV.replace('\r', '')}`)],
    ['a title above the header', Buffer.from(`Orte, Stand Mai\r\n${GERMAN_CSV}`)],
    [
      'English headers in capitals',
      createCsv(' TITLE ,LATITUDE,LONGITUDE', 'Café „Römer“,"50,1106","8,6821"'),
    ],
  ])('reads %s', async (_name, file) => {
    const { rows } = await readPlaceTable(file);
    expect(rows.map(({ cells }) => cells)).toEqual([EXPECTED_CELLS]);
  });

  it('decodes an umlaut that follows 300 kB of ASCII', async () => {
    const { rows } = await readPlaceTable(
      createCsv('title,lat', ...Array<string>(30_000).fill('Zeil,50.11'), 'Römer,50.11'),
    );
    expect(rows.at(-1)?.cells.title_de).toBe('Römer');
  });

  it('reads the first header after a BOM in a file without umlauts', async () => {
    const { headers } = await readPlaceTable(createCsv('\uFEFFtitle,lat', 'Zeil,50.11'));
    expect(headers.title_de).toBe('title');
  });

  it('numbers rows as a spreadsheet program does', async () => {
    const { rows } = await readPlaceTable(
      createCsv('Orte', '', 'title;body', 'Dom;"a\nb"', ';', '', 'Zeil;c'),
    );
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 7]);
  });

  it('lists unknown columns, and filled columns without a header', async () => {
    const { ignoredColumns } = await readPlaceTable(
      createCsv('title;Notiz;;;lat', 'Dom;a;b;;50.1'),
    );
    expect(ignoredColumns).toEqual(['Notiz', '#3']);
  });

  it.each([
    ['an empty file', createCsv(''), { code: 'file_empty' }],
    ['a header without rows', createCsv('title,lat,lon'), { code: 'file_empty' }],
    [
      'an unclosed quotation mark',
      createCsv('title,lat', 'Dom,50.1', '"Zeil,50.1', 'Tor,50.1'),
      { code: 'quote_unclosed', row: 3 },
    ],
    [
      'two columns for one field',
      createCsv('Titel,Name,lat', 'a,b,c'),
      { code: 'columns_duplicate', headers: ['Titel', 'Name'] },
    ],
    [
      'an XLS file',
      Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(512)]),
      { code: 'file_unsupported' },
    ],
    [
      '50,001 rows',
      createCsv('title,lat', ...Array<string>(50_001).fill('Zeil,50.1')),
      { code: 'too_many_rows', max: 50_000 },
    ],
  ])('refuses %s', async (_name, file, fileError) => {
    await expect(readPlaceTable(file)).rejects.toMatchObject({ fileError });
  });
});

describe('XLSX', () => {
  it('reads the sheet that has headers and lists the others', async () => {
    const file = await writeExcelFile([
      { sheet: 'Hinweise', data: [['Bitte lesen']] },
      { sheet: 'Orte', data: PLACE_SHEET },
    ]).toBuffer();
    expect(await readPlaceTable(file)).toMatchObject({
      ignoredSheets: ['Hinweise'],
      rows: [{ rowNumber: 2, cells: { title_de: 'Römer', lat: '50.1106' } }],
    });
  });

  it.each([
    ['multiple_sheets', PLACE_SHEET],
    [
      'header_not_found',
      [
        ['Stand', 'Bearbeitung', 'Freigabe'],
        ['Mai', 'Archiv', 'offen'],
      ],
    ],
  ])('refuses a workbook with %s', async (code, data) => {
    const file = await writeExcelFile([
      { sheet: 'A', data },
      { sheet: 'B', data },
    ]).toBuffer();
    await expect(readPlaceTable(file)).rejects.toMatchObject({
      fileError: { code, sheets: ['A', 'B'] },
    });
  });

  it('refuses a truncated workbook', async () => {
    const file = await writeExcelFile(PLACE_SHEET).toBuffer();
    await expect(readPlaceTable(file.subarray(0, 500))).rejects.toMatchObject({
      fileError: { code: 'file_damaged' },
    });
  });
});
