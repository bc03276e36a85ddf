import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import yazl from 'yazl';

import { readPlaceTable } from '../../src/place-import/spreadsheet/readPlaceTable.js';
import { readCells } from './support.js';

const POINT = { type: 'Point', coordinates: [8.6808, 50.1112] };
const EXPECTED_FEATURE = { title_de: 'Römer', coordinates: '50.1112000, 8.6808000' };
const KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><name>Römer</name>
  <Point><coordinates>8.6808,50.1112,0</coordinates></Point></Placemark></kml>`;

const readFixture = (name: string) => readFile(new URL(`files/${name}`, import.meta.url));

function createGeoJson(geometry: object, members: object = {}): Buffer {
  const features = [{ type: 'Feature', geometry, properties: { id: 7, name: 'Römer' } }];
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features, ...members }));
}

describe('encodings', () => {
  const text = 'Titel;Jahr\r\nSynagoge am Börneplatz;1882\r\nHaus Müller, Töngesgasse;1900';

  it.each(['macintosh', 'cp850', 'windows-1252'])('detects %s', async (encoding) => {
    const { source } = await readPlaceTable(iconv.encode(text, encoding));
    expect(source).toMatchObject({ encoding, encodingSample: 'Börneplatz' });
  });

  it('uses the selected encoding', async () => {
    const file = iconv.encode('title,lat\nRömer,50.1', 'macintosh');
    expect(await readCells(file, { encoding: 'macintosh' })).toMatchObject([{ title_de: 'Römer' }]);
  });
});

describe('pasted text', () => {
  const csv = 'Titel;Koordinaten\nRömer;50.1112000, 8.6808000';
  const geoJson = createGeoJson(POINT).toString();
  const addFence = (language: string, text: string) => ['```' + language, text, '```\n'].join('\n');

  it.each([
    ['CSV in a code fence', addFence('csv', csv)],
    ['GeoJSON in a code fence', addFence('json', geoJson)],
    ['KML in a code fence', addFence('xml', KML)],
    ['GeoJSON below a comment', `// Stand 2026\n${geoJson}`],
    ['CSV below a comment', `# Stand 2026\n${csv}`],
    ['CSV below a title in angle brackets', `<Entwurf>\n${csv}`],
    ['CSV below a title in braces', `{Entwurf}\n${csv}`],
    ['a cell with terminal colour codes', csv.replace('Römer', '\u001B[32mRömer\u001B[0m')],
  ])('reads %s', async (_name, text) => {
    expect(await readCells(Buffer.from(text))).toEqual([EXPECTED_FEATURE]);
  });
});

it('keeps text in angle brackets among HTML tags', async () => {
  const file = 'Titel;Inschrift\nRömer;<cite>Anno</cite> <unleserlich><br/><name@example.org>';
  expect(await readCells(Buffer.from(file))).toMatchObject([
    { inscription: 'Anno <unleserlich>\n<name@example.org>' },
  ]);
});

describe('XLSX', () => {
  it('gives a merged value to each of its rows', async () => {
    const expectedCells = { period: '1933-1945', category: 'resistance', credit: 'Stadtarchiv' };
    expect(await readCells(await readFixture('merged-cells.xlsx'))).toMatchObject([
      expectedCells,
      expectedCells,
    ]);
  });

  it("reads a link's target and a date cell", async () => {
    expect(await readCells(await readFixture('hyperlink-and-date.xlsx'))).toMatchObject([
      { source_url: expect.stringMatching(/^https:\/\/example\.org/) },
      { period: '1942-09-15' },
    ]);
  });

  it('refuses a year that is formatted as a date', async () => {
    const file = await writeExcelFile([
      ['Titel', 'Jahr'],
      ['Römer', { value: 1942, format: 'dd.mm.yyyy' }],
    ]).toBuffer();
    expect((await readPlaceTable(file)).rows[0]?.problems).toMatchObject([
      { code: 'date_ambiguous', key: 'period' },
    ]);
  });

  it('reads one place from each sheet of labels and values', async () => {
    const createSheet = (title: string) => ({
      sheet: title,
      data: [['Titel', title], ['Hersteller'], ['  Name', 'Mustermann']],
    });
    const file = await writeExcelFile([createSheet('Römer'), createSheet('Zeil')]).toBuffer();
    expect(await readCells(file)).toEqual([{ title_de: 'Römer' }, { title_de: 'Zeil' }]);
  });
});

describe('features', () => {
  it.each([
    ['GeoJSON', createGeoJson(POINT)],
    ['KML', Buffer.from(KML)],
  ])('reads %s', async (_name, file) => {
    expect(await readCells(file)).toEqual([EXPECTED_FEATURE]);
  });

  it.each(['', 'um 1848'])('keeps the text "%s" of a numeric KML field', async (text) => {
    const schema = '<Schema id="s"><SimpleField name="Jahr" type="int"/></Schema>';
    const data = `<SchemaData><SimpleData name="Jahr">${text}</SimpleData></SchemaData>`;
    const kml = KML.replace('<Placemark>', `${schema}$&<ExtendedData>${data}</ExtendedData>`);
    const [cells] = await readCells(Buffer.from(kml));
    expect(cells?.period).toBe(text);
  });

  it.each(['GroundOverlay', 'NetworkLink'])('makes no row of a KML %s', async (tagName) => {
    const kml = KML.replace('</kml>', `<${tagName}><name>Stadtplan</name></${tagName}>$&`);
    expect(await readCells(Buffer.from(kml))).toEqual([EXPECTED_FEATURE]);
  });

  it('reads KMZ', async () => {
    const zipFile = new yazl.ZipFile();
    zipFile.addBuffer(Buffer.from(KML), 'doc.kml');
    zipFile.end();
    expect(await readCells(await buffer(zipFile.outputStream))).toEqual([EXPECTED_FEATURE]);
  });

  it('places a line at its centre, with a note', async () => {
    const coordinates = [
      [8.68, 50.11],
      [8.6816, 50.1124],
    ];
    const { rows } = await readPlaceTable(createGeoJson({ type: 'LineString', coordinates }));
    expect(rows).toMatchObject([
      { cells: EXPECTED_FEATURE, problems: [{ code: 'position_centered' }] },
    ]);
  });
});

it.each([
  [
    { code: 'projection_unsupported', name: 'EPSG:25832' },
    createGeoJson(POINT, { crs: { properties: { name: 'urn:ogc:def:crs:EPSG::25832' } } }),
  ],
  [{ code: 'projection_unsupported' }, createGeoJson({ ...POINT, coordinates: [477176, 5551043] })],
  [{ code: 'file_damaged', name: 'GeoJSON' }, createGeoJson(POINT).subarray(0, 80)],
  [{ code: 'file_damaged', name: 'KML' }, Buffer.from(KML.slice(0, 90))],
  [{ code: 'file_unsupported', name: 'JSON' }, Buffer.from('[{"name": "Römer"}]')],
  [{ code: 'file_unsupported', name: 'XML' }, Buffer.from('<?xml version="1.0"?><gpx/>')],
  [{ code: 'file_unsupported', name: 'PDF' }, Buffer.from('%PDF-1.7\n')],
])('refuses a file with %j', async (fileError, file) => {
  await expect(readPlaceTable(file)).rejects.toMatchObject({ fileError });
});
