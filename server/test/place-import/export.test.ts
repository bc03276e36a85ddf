import { setTimeout } from 'node:timers/promises';

import readExcelFile from 'read-excel-file/node';
import { expect, it } from 'vitest';

import { exportPlaces } from '../../src/place-import/exportPlaces.js';
import { importPlaces } from '../../src/place-import/importPlaces.js';
import { enqueueFileTask } from '../../src/place-import/spreadsheet/worker.js';
import { insertPlace } from '../support/fixtures.js';
import { HEADER, ROW, summarizeProblems, useImportServer } from './support.js';

const { server, topic, importCsv, listPlaces, editPlaces } = useImportServer();

async function readExportedRows() {
  const [sheet] = await readExcelFile(await exportPlaces(server.pool));
  return sheet?.data ?? [];
}

it('imports again with no change', async () => {
  await insertPlace(server.pool, {
    topic_id: topic.id,
    status: 'archived',
    period_start: -50,
    period_end: 83,
  });
  await insertPlace(server.pool, {
    topic_id: topic.id,
    external_id: '007',
    title_de: '=SUM(A1:A2)',
    title_en: 'Ro\u0308mer <&> 🏛',
    body_de: 'a\r\n\r\nb\vc\td _x000D_',
    lat: 50.11061234567891,
    source_url: 'https://example.org/?a=1&b=2',
  });
  const report = await importPlaces(server.context, await exportPlaces(server.pool));
  expect(report.counts).toEqual({ created: 0, updated: 0, unchanged: 2, skipped: 0, refused: 0 });
});

it('writes a cell that begins with = as text', async () => {
  await insertPlace(server.pool, { topic_id: topic.id, title_de: '=1+1' });
  expect((await readExportedRows())[1]).toContain('=1+1');
});

it('leaves out proposals', async () => {
  await insertPlace(server.pool, { topic_id: topic.id, status: 'pending' });
  expect(await readExportedRows()).toHaveLength(1);
});

it('reads the places of a waiting export only after the running task', async () => {
  void enqueueFileTask(async () => {
    await setTimeout(50);
    await insertPlace(server.pool, { topic_id: topic.id });
  });
  expect(await readExportedRows()).toHaveLength(2);
});

it('applies a correction to a place that an editor created', async () => {
  const { id } = await insertPlace(server.pool, { topic_id: topic.id });
  await importCsv(['id,revision,title_de', `${id},1,Neues Rathaus`]);
  expect(await listPlaces()).toMatchObject([{ title_de: 'Neues Rathaus', revision: 2 }]);
});

it('skips a place that changed after the export', async () => {
  const { id } = await insertPlace(server.pool, { topic_id: topic.id });
  await editPlaces("title_de = 'Römer'");
  const report = await importCsv(['id,revision,title_de', `${id},1,Neues Rathaus`]);
  expect(summarizeProblems(report)).toEqual([[2, null, 'edited_since_export']]);
});

it('protects a correction made in an export from the original file', async () => {
  await importCsv([HEADER, ROW]);
  const [place] = await listPlaces();
  await importCsv(['id,revision,title_de', `${place?.id},1,Der Römer`]);
  await importCsv([HEADER, ROW]);
  expect(await listPlaces()).toMatchObject([{ title_de: 'Der Römer' }]);
});
