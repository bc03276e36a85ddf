import { beforeAll, describe, expect, it } from 'vitest';

import { insertTopic } from '../support/fixtures.js';
import { HEADER, ROW, summarizeProblems, useImportServer } from './support.js';

const { server, importCsv, listPlaces } = useImportServer();
const DEFAULTS = { topic: 'history', category: 'sites', periodStart: 1933, periodEnd: 1945 };

describe('reading rows', () => {
  it('publishes a place from a file with a BOM, semicolons and decimal commas', async () => {
    await importCsv([
      '\uFEFFThema;Kategorie;Titel;Breitengrad;Längengrad;Zeitraum',
      'stadtgeschichte;SCHAUPLAETZE;Römer;50,1106;8,6821;1848/49',
    ]);
    expect((await server.api.get('/places')).body).toMatchObject([
      {
        title: 'Römer',
        category: 'sites',
        lat: 50.1106,
        lon: 8.6821,
        periodStart: 1848,
        periodEnd: 1849,
      },
    ]);
  });

  it("applies the file's defaults only to rows without their own values", async () => {
    await importCsv(
      ['title;coordinates;category;year', 'Dom;50.11, 8.68;;', 'Zeil;50.11, 8.68;Memorials;1950'],
      { defaults: DEFAULTS },
    );
    expect(await listPlaces()).toMatchObject([
      { category: 'sites', period_start: 1933, period_end: 1945 },
      { category: 'memorials', period_start: 1950, period_end: null },
    ]);
  });

  it('accepts coordinates followed by a remark, and reports the remark', async () => {
    const report = await importCsv(['title;coordinates', 'Dom;50.11, 8.68, Eingang'], {
      defaults: DEFAULTS,
    });
    expect(report).toMatchObject({
      counts: { created: 1 },
      problems: [{ code: 'remark_ignored', outcome: 'accepted' }],
    });
  });

  it('saves nothing in a dry run, and reports what the real run then does', async () => {
    const lines = [HEADER, ROW, 'a2,history,sites,x,50.1,8.6,1848'];
    const dryRunReport = await importCsv(lines, { dryRun: true });
    expect(await listPlaces()).toEqual([]);
    expect(await importCsv(lines)).toEqual({ ...dryRunReport, dryRun: false });
  });
});

describe('refusing rows', () => {
  it('refuses swapped coordinates with their cause, and imports the other rows', async () => {
    const report = await importCsv([HEADER, 'a2,history,sites,Dom,8.6821,50.1106,1848', ROW]);
    expect(report.counts).toMatchObject({ created: 1, refused: 1 });
    expect(report.problems).toMatchObject([
      {
        row: 2,
        column: 'lat',
        value: '8.6821, 50.1106',
        message: 'Latitude and longitude look swapped.',
      },
    ]);
  });

  it('names the row, column and cause of each problem', async () => {
    const cases = [
      ['b,sport,sites,Dom,50.1,8.6,1848,,', 'topic', 'topic_unknown'],
      ['c,,sites,Dom,50.1,8.6,1848,,', 'topic', 'value_missing'],
      ['d,history,parks,Dom,50.1,8.6,1848,,', 'category', 'category_unknown'],
      ['e,history,sites,,50.1,8.6,1848,,', 'title_de', 'value_missing'],
      [`f,history,sites,${'x'.repeat(121)},50.1,8.6,1848,,`, 'title_de', 'text_length'],
      ['g,history,sites,R\uFFFDmer,50.1,8.6,1848,,', 'title_de', 'text_unreadable'],
      ['h,history,sites,Dom,52.5,13.4,1848,,', 'lat', 'outside_covered_area'],
      ['i,history,sites,Dom,50.1,,1848,,', 'lon', 'value_missing'],
      ['j,history,sites,Dom,,,1848,,', 'lat', 'position_missing'],
      ['k,history,sites,Dom,50.110.600,8.6,1848,,', 'lat', 'coordinate_invalid'],
      ['l,history,sites,Dom,50.1,8.6,vor 1848,,', 'period_start', 'year_invalid'],
      ['p,history,sites,Dom,50.1,8.6,1905-09,,', 'period_start', 'period_ambiguous'],
      ['q,history,sites,Dom,5551043.2,8.6,1848,,', 'lat', 'coordinate_projected'],
      ['m,history,sites,Dom,50.1,8.6,1848,1847,', 'period_end', 'period_reversed'],
      ['n,history,sites,Dom,50.1,8.6,1848,,javascript:alert(1)', 'source_url', 'url_invalid'],
      ['o,history,sites,Dom,50.1,8.6,1848,,,extra', null, 'surplus_cell'],
    ] as const;
    const report = await importCsv([
      `${HEADER},period_end,source_url`,
      ...cases.map(([line]) => line),
    ]);
    expect(summarizeProblems(report)).toEqual(
      cases.map(([, column, code], index) => [index + 2, column, code]),
    );
  });

  it('refuses a name that two topics share', async () => {
    await insertTopic(server.pool, { key: 'other' });
    const report = await importCsv([HEADER, ROW.replace('history', 'City history')]);
    expect(report.problems).toMatchObject([
      { code: 'name_ambiguous', acceptedValues: ['history', 'other'] },
    ]);
  });

  it('refuses a file without a required column, and names its accepted headers', async () => {
    await expect(importCsv([HEADER.replace('title_de', 'Objekt'), ROW])).rejects.toMatchObject({
      fileError: {
        code: 'columns_missing',
        missingColumns: [{ key: 'title_de', acceptedHeaders: ['title_de', 'Titel', 'Title'] }],
        headers: ['Objekt'],
      },
    });
  });

  it('refuses an unknown default topic once, for the whole file', async () => {
    await expect(importCsv([HEADER, ROW], { defaults: { topic: 'sport' } })).rejects.toThrow(
      'topic: expected one of history',
    );
  });
});

describe('geocoding', () => {
  beforeAll(async () => {
    await server.pool.query(`
      INSERT INTO streets (id, name, name_key, lat, lon, address_count, name_vector)
      SELECT id, name, to_search_key(name), 50.11, 8.68, 1, ''
      FROM (VALUES (1, 'Berliner Straße'), (2, 'Kirchgasse'), (3, 'Kirchgasse')) AS street (id, name);
      INSERT INTO addresses (street_id, house_number, house_number_key, covered_numbers, lat, lon)
      VALUES (1, '27', '27', '{27}', 50.112, 8.681), (1, '29', '29', '{29}', 50.113, 8.682),
        (2, '1', '1', '{1}', 50.1, 8.6), (3, '1', '1', '{1}', 50.2, 8.7)`);
  });

  const importAddress = (address: string) =>
    importCsv(['external_id;title;address', `a1;Haus;${address}`], { defaults: DEFAULTS });

  it('positions a row by its exact address and marks it', async () => {
    const report = await importAddress('Berliner Str. 27');
    expect(report.geocodedRows).toEqual([
      { row: 2, address: 'Berliner Str. 27', lat: 50.112, lon: 8.681 },
    ]);
    expect(await listPlaces()).toMatchObject([{ lat: 50.112, lon: 8.681, is_geocoded: true }]);
  });

  it.each([
    ['Berliner Str. 28', 'address_not_found'],
    ['Kirchgasse 1', 'address_ambiguous'],
  ])('refuses %s with %s', async (address, code) => {
    expect(summarizeProblems(await importAddress(address))).toEqual([[2, 'address', code]]);
  });

  it('moves a geocoded place when its address changes', async () => {
    await importAddress('Berliner Str. 27');
    await importAddress('Berliner Str. 29');
    expect(await listPlaces()).toMatchObject([{ lat: 50.113, lon: 8.682 }]);
  });

  it('keeps stored coordinates when a file adds only an address', async () => {
    await importCsv([HEADER, ROW]);
    await importAddress('Berliner Str. 27');
    expect(await listPlaces()).toMatchObject([{ address: 'Berliner Str. 27', lat: 50.1106 }]);
  });
});
