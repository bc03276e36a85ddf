import { beforeAll, expect, test } from 'vitest';

import type { EditablePlacePage } from '../../src/place-editing/schemas.js';
import { insertPlace, insertTopic } from '../support/fixtures.js';
import { useTestServer, type Account } from '../support/testServer.js';

const SAME_TITLE_COUNT = 60;

const server = useTestServer();
let editor: Account;
let topicId: string;

beforeAll(async () => {
  editor = await server.signIn('editor');
  topicId = (await insertTopic(server.pool, { status: 'draft' })).id;
  for (let index = 0; index < SAME_TITLE_COUNT; index++) {
    await insertPlace(server.pool, { topic_id: topicId, title_de: 'Wohnhaus' });
  }
  await insertPlace(server.pool, { title_de: 'Römer', title_en: 'City hall', status: 'archived' });
  await insertPlace(server.pool, {
    title_de: 'Paulskirche',
    address: 'Berliner Straße 27',
    external_id: 'F-17',
  });
});

async function fetchPage(query: object): Promise<EditablePlacePage> {
  const request = editor.api.get('/admin/places').set('Accept-Language', 'de');
  return (await request.query(query).expect(200)).body;
}

const fetchTitles = async (query: object) =>
  (await fetchPage(query)).items.map(({ title }) => title);

test('places are listed by title, whatever their status', async () => {
  expect((await fetchTitles({})).slice(0, 3)).toEqual(['Paulskirche', 'Römer', 'Wohnhaus']);
});

test("the pages of a draft topic's places with one title hold each place once", async () => {
  const firstPage = await fetchPage({ topicId });
  const secondPage = await fetchPage({ topicId, cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);

  expect(ids).toHaveLength(SAME_TITLE_COUNT);
  expect(new Set(ids).size).toBe(SAME_TITLE_COUNT);
  expect(secondPage.nextCursor).toBeNull();
});

test('the status filters the list', async () => {
  expect(await fetchTitles({ status: 'archived' })).toEqual(['Römer']);
});

test.each([
  ['roemer', ['Römer']],
  ['CITY', ['Römer']],
  ['ci', ['Römer']],
  ['kirche', ['Paulskirche']],
  ['Berliner Str. 27', ['Paulskirche']],
  ['F-17', ['Paulskirche']],
  ['%', []],
  ["'", []],
])('the search for %s finds %j', async (q, expectedTitles) => {
  expect(await fetchTitles({ q })).toEqual(expectedTitles);
});
