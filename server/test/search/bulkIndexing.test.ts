import { beforeAll, expect, test } from 'vitest';

import { insertTopic } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

// Enough for a parallel plan in build_search_entries.
const PLACE_COUNT = 500;

const server = useTestServer();

const countMatches = async (q: string) =>
  (await server.api.get('/search/places').query({ q })).body.totalCount;

beforeAll(async () => {
  const topic = await insertTopic(server.pool);
  await server.pool.query(
    `INSERT INTO places (topic_id, category, title_de, body_de, address, lat, lon, period_start, status)
     SELECT $1, 'sites', 'Zeughaus ' || number, 'Kanonen', 'Töngesgasse 1', 50.11, 8.68, number, 'published'
     FROM generate_series(1, $2) AS number`,
    [topic.id, PLACE_COUNT],
  );
});

test.each(['Zeughaus', 'Zeguhaus', 'Toengesgasse', 'Kanonen'])(
  '"%s" finds every place of one INSERT',
  async (q) => {
    expect(await countMatches(q)).toBe(PLACE_COUNT);
  },
);

test('one UPDATE indexes the places whose text it changes, and keeps the others', async () => {
  await server.pool.query(
    `UPDATE places SET summary_de = CASE WHEN period_start <= 300 THEN 'Musketen' END`,
  );

  expect([await countMatches('Musketen'), await countMatches('Kanonen')]).toEqual([
    300,
    PLACE_COUNT,
  ]);
});
