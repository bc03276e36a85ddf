import { describe, expect, it } from 'vitest';

import { queryRow } from '../../src/database/queries.js';
import { insertPlace, insertTopic, insertTour } from '../support/fixtures.js';
import { HEADER, ROW, summarizeProblems, useImportServer } from './support.js';

const { server, topic, importCsv, listPlaces, editPlaces } = useImportServer();
const ROW_WITHOUT_ID = ROW.replace('a1', '');

describe('a second import', () => {
  it.each([ROW, ROW_WITHOUT_ID])('of %s changes nothing', async (row) => {
    await importCsv([HEADER, row]);
    const expectedPlaces = await listPlaces();
    expect((await importCsv([HEADER, row])).counts).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 1,
    });
    expect(await listPlaces()).toEqual(expectedPlaces);
  });

  it.each([ROW, ROW_WITHOUT_ID])("of %s keeps and reports an editor's correction", async (row) => {
    await importCsv([HEADER, row]);
    await editPlaces("title_de = 'Der Römer', lat = 50.1107");
    const report = await importCsv([HEADER, row]);
    expect(report.problems).toMatchObject([
      { row: 2, code: 'edited_since_import', outcome: 'skipped' },
    ]);
    expect(await listPlaces()).toMatchObject([{ title_de: 'Der Römer' }]);
  });

  it('does not duplicate a place that an editor moved to another topic', async () => {
    await importCsv([HEADER, ROW]);
    await editPlaces(`topic_id = '${(await insertTopic(server.pool)).id}'`);
    expect((await importCsv([HEADER, ROW])).counts).toMatchObject({ created: 0, skipped: 1 });
  });

  it("with overwrite replaces an editor's change but not the status", async () => {
    await importCsv([HEADER, ROW]);
    await editPlaces("title_de = 'Der Römer', status = 'archived'");
    await importCsv([HEADER, ROW], { overwrite: true });
    expect(await listPlaces()).toMatchObject([{ title_de: 'Römer', status: 'archived' }]);
  });

  it('leaves a missing column alone and clears an empty cell', async () => {
    await importCsv([`${HEADER},body_de,credit`, `${ROW},Das Rathaus,Archiv`]);
    const report = await importCsv(['external_id,topic,title_en,credit', 'a1,history,Town hall,']);
    expect(report.changes).toMatchObject([
      { row: 2, action: 'updated', title: 'Römer', changedColumns: ['title_en', 'credit'] },
    ]);
    expect(await listPlaces()).toMatchObject([
      { title_en: 'Town hall', body_de: 'Das Rathaus', credit: null, lat: 50.1106 },
    ]);
  });

  it('recomputes the route of a tour whose stop moved', async () => {
    await importCsv([HEADER, ROW, 'a2,history,sites,Dom,50.1116,8.6821,1848']);
    const tour = await insertTour(
      server.pool,
      (await listPlaces()).map(({ id }) => ({ place_id: id })),
    );
    await importCsv([HEADER, 'a2,history,sites,Dom,50.1196,8.6821,1848']);
    const { distanceM } = await queryRow<{ distanceM: number }>(
      server.pool,
      'SELECT distance_m AS "distanceM" FROM tours WHERE id = $1',
      [tour.id],
    );
    expect(distanceM).toBeCloseTo(1000, -1);
  });

  it('at the same time as the first creates no duplicate', async () => {
    await Promise.all([importCsv([HEADER, ROW_WITHOUT_ID]), importCsv([HEADER, ROW_WITHOUT_ID])]);
    expect(await listPlaces()).toHaveLength(1);
  });
});

describe('identity', () => {
  it('keeps places with different external IDs apart, despite one title and position', async () => {
    await importCsv([HEADER, ROW]);
    expect((await importCsv([HEADER, ROW.replace('a1', 'a2')])).counts.created).toBe(1);
  });

  it('gives an external ID to the place with that title and position', async () => {
    await importCsv([HEADER, ROW_WITHOUT_ID]);
    await importCsv([HEADER, ROW]);
    expect(await listPlaces()).toMatchObject([{ external_id: 'a1' }]);
  });

  it('refuses the second row for one place', async () => {
    const report = await importCsv([HEADER, ROW, ROW.replace('Römer', 'Dom')]);
    expect(report.problems).toMatchObject([{ row: 3, code: 'duplicate_row', otherRow: 2 }]);
  });

  it('refuses a row that matches two places', async () => {
    await importCsv([HEADER, ROW, ROW.replace('a1', 'a2')]);
    expect(summarizeProblems(await importCsv([HEADER, ROW_WITHOUT_ID]))).toEqual([
      [2, null, 'match_ambiguous'],
    ]);
  });

  it("refuses to give a place another place's external ID", async () => {
    await importCsv([HEADER, ROW]);
    const { id } = await insertPlace(server.pool, { topic_id: topic.id });
    expect(summarizeProblems(await importCsv(['id,external_id', `${id},a1`]))).toEqual([
      [2, 'external_id', 'external_id_taken'],
    ]);
  });

  it("refuses a museum's own numbers in the id column", async () => {
    expect(summarizeProblems(await importCsv([HEADER.replace('external_id', 'ID'), ROW]))).toEqual([
      [2, 'ID', 'id_invalid'],
    ]);
  });
});

it('saves no row when the database refuses a later one', async () => {
  await server.pool.query(
    "ALTER TABLE places ADD CONSTRAINT test_failure CHECK (external_id <> 'b999')",
  );
  const rows = Array.from({ length: 1000 }, (_, index) => ROW.replace('a1', `b${index}`));
  await expect(importCsv([HEADER, ...rows])).rejects.toThrow('test_failure');
  expect(await listPlaces()).toEqual([]);
});
