import { describe, expect, it } from 'vitest';

import { readPlaceTable } from '../../src/place-import/spreadsheet/readPlaceTable.js';
import { createCsv, readCells } from './support.js';

const MONUMENT_LIST = createCsv(
  'Denkmalnummer;Strasse;Nummer;Baujahr Zusatz;Baujahr;Kurzbezeichnung',
  '0001;Beispielweg;3;um;1910;Wohnhaus',
  '0002;Musterweg;7;Ende;14. Jhd;Turm',
);

describe('the guess', () => {
  it.each([
    [
      ['Name;Straße;Hausnummer;PLZ', 'Erika Mustermann;Berliner Straße;27;60311'],
      { title_de: 'Erika Mustermann', address: 'Berliner Straße 27, 60311' },
    ],
    [['Titel;Adresse;Hausnr.', 'Haus;Zeil;3'], { title_de: 'Haus', address: 'Zeil 3' }],
    [['Nachname;Vorname', 'Mustermann;Erika'], { title_de: 'Erika Mustermann', kind: 'person' }],
    [['Name;Vorname', 'Mustermann;Erika'], { title_de: 'Erika Mustermann', kind: 'person' }],
    [
      ['Titel;Bezeichnung;Jahr;Baujahr', 'Dom;Kirche;1848;1415'],
      { title_de: 'Dom', period: '1848' },
    ],
  ])('reads %j', async (lines, expectedCells) => {
    expect(await readCells(createCsv(...lines))).toEqual([expectedCells]);
  });

  it('does not take a data row for the header', async () => {
    expect(await readCells(MONUMENT_LIST)).toEqual([
      { title_de: 'Wohnhaus', address: 'Beispielweg 3', period: '1910' },
      { title_de: 'Turm', address: 'Musterweg 7', period: '14. Jhd' },
    ]);
  });

  it('lists each column with sample values', async () => {
    expect((await readPlaceTable(MONUMENT_LIST)).fileColumns.slice(0, 2)).toEqual([
      { id: '#1', header: 'Denkmalnummer', field: null, samples: ['0001', '0002'] },
      { id: '#2', header: 'Strasse', field: 'street', samples: ['Beispielweg', 'Musterweg'] },
    ]);
  });
});

describe('a mapping', () => {
  it('assigns and ignores columns by header or number', async () => {
    const columns = { denkmalnummer: 'external_id', '#2': 'ignore' } as const;
    const [cells] = await readCells(MONUMENT_LIST, { columns });
    expect(cells).toEqual({ external_id: '0001', title_de: 'Wohnhaus', period: '1910' });
  });

  it('takes a field from the column that its header names', async () => {
    const file = createCsv('Titel;Objekt;Jahr', 'Dr.;Dom;1848');
    expect(await readCells(file, { columns: { Objekt: 'title_de' } })).toMatchObject([
      { title_de: 'Dom' },
    ]);
  });

  it('keeps the first row of a file without headers', async () => {
    const file = createCsv('Römer;1405', 'Dom;1415');
    expect(await readCells(file, { columns: { '#1': 'title_de' } })).toHaveLength(2);
  });

  it('names a column that the file lacks', async () => {
    await expect(
      readPlaceTable(MONUMENT_LIST, { columns: { Objekt: 'title_de' } }),
    ).rejects.toMatchObject({ fileError: { code: 'column_unknown', name: 'Objekt' } });
  });
});

it.each([
  ['Title,Description', { title_en: 'Bridge', body_en: 'Iron' }],
  ['title_de,body_de', { title_de: 'Bridge', body_de: 'Iron' }],
])('the language en stores %s as %j', async (header, expectedCells) => {
  const file = createCsv(header, 'Bridge,Iron');
  expect(await readCells(file, { language: 'en' })).toEqual([expectedCells]);
});

it.each([
  [
    '<p>Von M&uuml;ller &amp; Sohn.<br>Siehe <a href="https://example.org">Archiv</a></p><p>Ende</p>',
    'Von Müller & Sohn.\nSiehe Archiv\n\nEnde',
  ],
  ['Erste <b>Zeile</b>\n\nZweite', 'Erste Zeile\n\nZweite'],
  ['M&uuml;ller <unleserlich>', 'Müller <unleserlich>'],
  ['3 < 5 & <a oder b>', '3 < 5 & <a oder b>'],
])('reads the text %j', async (text, expectedText) => {
  const file = createCsv('Titel,Text', `Haus,"${text.replaceAll('"', '""')}"`);
  expect(await readCells(file)).toMatchObject([{ body_de: expectedText }]);
});

it('infers from another date that the day comes first', async () => {
  const file = createCsv('Titel,Geburtsdatum', 'Erika,10/1/1861', 'Max,22/5/1895');
  expect((await readCells(file))[0]?.birth_date).toBe('10.1.1861');
});

it('reads a month and a year with a slash', async () => {
  const file = createCsv('Titel,Todesdatum', 'Erika,1/1945');
  expect((await readCells(file))[0]?.death_date).toBe('1.1945');
});
