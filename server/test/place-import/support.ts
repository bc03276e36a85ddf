import { beforeEach } from 'vitest';

import { queryRows } from '../../src/database/queries.js';
import type { ReadOptions } from '../../src/place-import/fileSchemas.js';
import { importPlaces, type PlaceImportOptions } from '../../src/place-import/importPlaces.js';
import type { PlaceRecord } from '../../src/place-import/rows/types.js';
import type { PlaceImportReport } from '../../src/place-import/schemas.js';
import { readPlaceTable } from '../../src/place-import/spreadsheet/readPlaceTable.js';
import { insertTopic } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

export const HEADER = 'external_id,topic,category,title_de,lat,lon,period_start';
export const ROW = 'a1,history,sites,Römer,50.1106,8.6821,1848';

export function createCsv(...lines: string[]): Buffer {
  return Buffer.from(lines.join('\n'));
}

export async function readCells(file: Buffer, options?: ReadOptions) {
  return (await readPlaceTable(file, options)).rows.map(({ cells }) => cells);
}

export function summarizeProblems({ problems }: PlaceImportReport) {
  return problems.map(({ row, column, code }) => [row, column, code]);
}

/** Starts each test with the topic `history` and no places. */
export function useImportServer() {
  const server = useTestServer();
  const topic = { id: '' };

  beforeEach(async () => {
    await server.pool.query('DELETE FROM tours; DELETE FROM places; DELETE FROM topics');
    topic.id = (await insertTopic(server.pool, { key: 'history' })).id;
  });

  return {
    server,
    topic,
    importCsv: (lines: string[], options?: PlaceImportOptions) =>
      importPlaces(server.context, createCsv(...lines), options),
    listPlaces: () =>
      queryRows<PlaceRecord & { status: string }>(
        server.pool,
        'SELECT * FROM places ORDER BY external_id, title_de',
      ),
    /** Changes every place as an editor's save does. */
    editPlaces: (assignments: string) =>
      server.pool.query(`UPDATE places SET ${assignments}, revision = revision + 1`),
  };
}
