import iconv from 'iconv-lite';
import { describe, expect, it, onTestFinished } from 'vitest';

import { importPlaces } from '../../src/place-import/importPlaces.js';
import { BATCH_ROW_COUNT } from '../../src/place-import/spreadsheet/rowBatches.js';
import { insertPlace } from '../support/fixtures.js';
import { HEADER, ROW, summarizeProblems, useImportServer } from './support.js';

const { server, topic, importCsv, listPlaces } = useImportServer();
const defaults = { topic: 'history', category: 'sites', periodStart: 1942 };

describe('a file in Windows-1252', () => {
  async function importWithBody(body: string) {
    const { id } = await insertPlace(server.pool, { topic_id: topic.id, body_de: 'ŁODZ, Müller' });
    const text = `id;revision;title_de;body_de\n${id};1;Römer;${body}`;
    // One row around a random ID is too little text to detect an encoding.
    const encoding = 'windows-1252';
    return importPlaces(server.context, iconv.encode(text, encoding), { encoding });
  }

  it('keeps the characters that it cannot hold', async () => {
    await importWithBody('ŁODZ, Müller');
    expect(await listPlaces()).toMatchObject([{ title_de: 'Römer', body_de: 'ŁODZ, Müller' }]);
  });

  it('is refused where an edited cell would lose them', async () => {
    expect(summarizeProblems(await importWithBody('ŁODZ, 1941'))).toEqual([
      [2, 'body_de', 'characters_lost'],
    ]);
  });
});

describe('a row copied as a template', () => {
  it('is refused with its original if both have one id', async () => {
    const { id } = await insertPlace(server.pool, { topic_id: topic.id });
    const report = await importCsv(['id,revision,title_de', `${id},1,Kopie`, `${id},1,Römer`]);
    expect(summarizeProblems(report)).toEqual([
      [2, 'id', 'identifier_repeated'],
      [3, 'id', 'identifier_repeated'],
    ]);
  });

  it('does not replace the place whose external ID it keeps', async () => {
    await importCsv([HEADER, ROW]);
    await importCsv([HEADER, ROW.replace('Römer', 'Kopie'), ROW]);
    expect(await listPlaces()).toMatchObject([{ title_de: 'Römer' }]);
  });
});

describe('a file without identifiers', () => {
  const ORIGINAL = 'Erika Musterman;50.1101 8.6801';
  const CORRECTED = 'Erika Mustermann;50.1101 8.6801';
  const importRows = (rows: string[], duplicates = {}) =>
    importCsv(['Titel;Koordinaten', ...rows], { defaults, duplicates });

  it.each([CORRECTED, 'Erika Musterman;50.1131 8.6801'])('skips and names %s', async (row) => {
    await importRows([ORIGINAL]);
    expect(await importRows([row])).toMatchObject({
      counts: { created: 0, skipped: 1 },
      duplicates: [{ row: 2, storedTitle: 'Erika Musterman', choice: null }],
    });
  });

  it.each([
    [{ 2: 'update' }, ['Erika Mustermann']],
    [{ all: 'create' }, ['Erika Musterman', 'Erika Mustermann']],
  ])('follows the choice %j', async (duplicates, expectedTitles) => {
    await importRows([ORIGINAL]);
    await importRows([CORRECTED], duplicates);
    expect((await listPlaces()).map(({ title_de }) => title_de)).toEqual(expectedTitles);
  });

  it('creates a relative at the position of a place that a later row matches', async () => {
    await importRows([ORIGINAL]);
    const report = await importRows(['Erik Musterman;50.1101 8.6801', ORIGINAL]);
    expect(report.counts).toMatchObject({ created: 1, unchanged: 1 });
  });
});

it('reports the passage in which a long text changes', async () => {
  const opening = 'Das Rathaus. '.repeat(50);
  await importCsv([`${HEADER},body_de`, `${ROW},${opening}Erbaut 1504.`]);
  const { changes } = await importCsv([`${HEADER},body_de`, `${ROW},${opening}Erbaut 1405.`]);
  expect(changes[0]?.values).toEqual([
    {
      column: 'body_de',
      oldValue: expect.stringMatching(/^….*Erbaut 1504\.$/),
      newValue: expect.stringMatching(/^….*Erbaut 1405\.$/),
    },
  ]);
});

it('reads a WKT point in the axis order that lies in the city', async () => {
  await importCsv(['Titel;Koordinaten', 'Römer;POINT (50.1106 8.6821)'], { defaults });
  expect(await listPlaces()).toMatchObject([{ lat: 50.1106, lon: 8.6821 }]);
});

it('keeps letters that a Windows-1252 file replaces with similar ones', async () => {
  await importCsv([HEADER, ROW.replace('Römer', 'Getto Łęczyca')]);
  const report = await importCsv([HEADER, ROW.replace('Römer', 'Getto Leczyca')]);
  expect(report.counts).toMatchObject({ updated: 0, unchanged: 1 });
});

describe('a file of several batches', () => {
  // Base 36 keeps the year 1848, which a test replaces, out of the IDs.
  const rows = Array.from({ length: 2 * BATCH_ROW_COUNT + 1 }, (_, index) =>
    ROW.replace('a1', `a${index.toString(36)}`),
  );

  it('updates the places of every batch', async () => {
    await importCsv([HEADER, ...rows]);
    await importCsv([HEADER, ...rows.map((row) => row.replace('1848', '1849'))]);
    expect((await listPlaces()).map((place) => place.period_start)).toEqual(rows.map(() => 1849));
  });

  it.each([0, rows.length - 1])('saves nothing if the write of row %i fails', async (index) => {
    await server.pool.query(
      `ALTER TABLE places ADD CONSTRAINT failing_write CHECK (external_id <> 'a${index.toString(36)}')`,
    );
    onTestFinished(async () => {
      await server.pool.query('ALTER TABLE places DROP CONSTRAINT failing_write');
    });
    await expect(importCsv([HEADER, ...rows])).rejects.toThrow('failing_write');
    expect(await listPlaces()).toEqual([]);
  });
});
