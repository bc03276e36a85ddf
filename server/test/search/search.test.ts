import { beforeAll, expect, test } from 'vitest';

import { searchHitSchema } from '../../src/search/schemas.js';
import { insertPlace, insertTopic } from '../support/fixtures.js';
import { importStreetFixture } from '../support/streets.js';
import { findTablesContaining } from '../support/tableSearch.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

beforeAll(async () => {
  await importStreetFixture(server.context);
  await insertPlace(server.pool, { title_de: 'Römer', address: 'Römerberg 23' });
  await insertPlace(server.pool, { title_de: 'Kaisersaal im Römer' });
  await insertPlace(server.pool, { title_de: 'Erika Mustermann', address: 'Fischerfeldstr. 16' });
  await insertPlace(server.pool, {
    title_de: 'Paulskirche',
    title_en: 'St Paul’s Church',
    body_de: 'Hier tagten die Abgeordneten.',
    body_en: 'The deputies met here.',
  });
});

async function fetchHits(q: string, language = 'de') {
  const response = await server.api.get('/search').query({ q }).set('Accept-Language', language);
  return searchHitSchema.array().parse(response.body);
}

const fetchTitles = async (q: string) => (await fetchHits(q)).map((hit) => hit.title);

test.each([
  ['roemer', 'place', 'Römer'],
  ['romer', 'place', 'Römer'],
  ['RÖMER', 'place', 'Römer'],
  ['Ro\u0308mer', 'place', 'Römer'],
  ['rossmarkt', 'street', 'Roßmarkt'],
  ['Berlinerstraße', 'street', 'Berliner Straße'],
  ['Dom Str.', 'street', 'Domstraße'],
  ['Berliner Str. 27', 'address', 'Berliner Straße 27'],
  ['Berliner Straße 27 A, 60311 Frankfurt', 'address', 'Berliner Straße 27a'],
])('the spelling "%s" finds the %s %s first', async (q, kind, title) => {
  expect((await fetchHits(q))[0]).toMatchObject({ kind, title });
});

test.each([
  ['pauls', 'Paulskirche'],
  ['muster eri', 'Erika Mustermann'],
  ['Berliner Stra', 'Berliner Straße'],
])('the prefix "%s" finds %s first', async (q, expectedTitle) => {
  expect((await fetchTitles(q))[0]).toBe(expectedTitle);
});

test.each([
  ['Paulskriche', 'Paulskirche'],
  ['Pualskirsche', 'Paulskirche'],
  ['Mustreman', 'Erika Mustermann'],
  ['Musterkann', 'Erika Mustermann'],
  ['Mainkei', 'Mainkai'],
  ['Berlimer Straße 27', 'Berliner Straße 27'],
  ['Berliner Strßae 27', 'Berliner Straße 27'],
  ['Berlimerstraße 27', 'Berliner Straße 27'],
  ['Fischerfedlstraße 16', 'Erika Mustermann'],
])('the typo "%s" finds %s first', async (q, expectedTitle) => {
  expect((await fetchTitles(q))[0]).toBe(expectedTitle);
});

test.each([
  ['Domstraße 22', ['Domstraße 20-24']],
  ['Domstraße 20–24', ['Domstraße 20-24']],
  ['Mainkai 3-5', ['Mainkai 3', 'Mainkai 5']],
])('"%s" matches a range of house numbers', async (q, expectedTitles) => {
  expect(await fetchTitles(q)).toEqual(expectedTitles);
});

test.each([
  'berliner str. 27 frankfurt',
  'berliner str. 27 frankfurt am main',
  'Berliner Straße 27 Frankfurt a. M.',
  'Berliner Straße 27 60311 Frankfurt/Main',
  'Berliner Straße 27 Frankf',
  'Frankfurt, Berliner Straße 27',
  '27 Berliner Straße',
  '27 Berliner Straße, Frankfurt',
  'Berliner Straße 27, 2. OG',
  'Berliner Straße 27, Etage 2',
])('"%s" finds the house first', async (q) => {
  expect((await fetchHits(q))[0]).toMatchObject({ kind: 'address', title: 'Berliner Straße 27' });
});

test.each([
  'Familie Mustermann',
  'Mustermann family',
  'Mustermann in Frankfurt',
  'Fischerfeldstraße 16, 2. OG',
])('"%s" finds the person', async (q) => {
  expect(await fetchTitles(q)).toEqual(['Erika Mustermann']);
});

test.each(['Frankfurt', 'Familie', 'Saal 17. Juni'])('the title "%s" is found', async (title) => {
  await insertPlace(server.pool, { title_de: title });
  expect((await fetchTitles(title))[0]).toBe(title);
});

test.each(['Ostend', 'Frankfurt-Ostend', 'Ostned'])('"%s" finds the district', async (q) => {
  expect(await fetchHits(q)).toMatchObject([
    { kind: 'district', title: 'Ostend', lat: 50.1124, lon: 8.7 },
  ]);
});

test('a title that starts with the text precedes a shorter one that repeats its start', async () => {
  await insertPlace(server.pool, { title_de: 'Selma Bär' });
  await insertPlace(server.pool, { title_de: 'Selma Seligmann' });
  expect(await fetchTitles('Selma Sel')).toEqual(['Selma Seligmann', 'Selma Bär']);
});

test('an unknown house number finds its street', async () => {
  expect(await fetchHits('Mainkai 99')).toMatchObject([{ kind: 'street', title: 'Mainkai' }]);
});

test('an address hit has its own position and locality', async () => {
  expect((await fetchHits('Berliner Str. 27'))[0]).toMatchObject({
    subtitle: '60311 Frankfurt am Main',
    lat: 50.1111,
    lon: 8.681,
    placeId: null,
  });
});

test('a place is found by its address', async () => {
  expect(await fetchTitles('Fischerfeldstraße 16')).toEqual(['Erika Mustermann']);
});

test.each(['Abgeordnete', 'deputy'])('a place is found by "%s" in its body', async (q) => {
  expect(await fetchTitles(q)).toEqual(['Paulskirche']);
});

test('a title in either language matches, and is returned in the requested one', async () => {
  expect(await fetchHits('Paulskirche', 'en')).toMatchObject([{ title: 'St Paul’s Church' }]);
  expect(await fetchHits('church', 'de')).toMatchObject([{ title: 'Paulskirche' }]);
});

test('places that are not published, or whose topic is a draft, are never found', async () => {
  const columns = { title_de: 'Zeughaus', body_de: 'Kanonen' };
  const draftTopic = await insertTopic(server.pool, { status: 'draft' });
  await insertPlace(server.pool, { ...columns, topic_id: draftTopic.id });
  for (const status of ['pending', 'rejected', 'archived']) {
    await insertPlace(server.pool, { ...columns, status, reject_reason: 'Duplikat' });
  }
  for (const q of ['Zeughaus', 'Zeguhaus', 'Zeuhgauss', 'Kanonen']) {
    expect(await fetchHits(q)).toEqual([]);
  }
});

test('an edit shows in the next search', async () => {
  const { id } = await insertPlace(server.pool, { title_de: 'Stadtwaage' });
  await server.pool.query(`UPDATE places SET title_de = 'Leinwandhaus' WHERE id = $1`, [id]);
  expect(await fetchHits('Leinwandhaus')).toMatchObject([{ placeId: id }]);
  expect(await fetchHits('Stadtwaage')).toEqual([]);
});

test('a place is found with a typo once it is published', async () => {
  const { id } = await insertPlace(server.pool, {
    title_de: 'Das alte Karmeliterkloster am Ufer',
    status: 'pending',
  });
  await server.pool.query(`UPDATE places SET status = 'published' WHERE id = $1`, [id]);
  expect(await fetchHits('Ufre')).toMatchObject([{ placeId: id }]);
});

test('a deleted proposal leaves none of its words behind', async () => {
  const { id } = await insertPlace(server.pool, { title_de: 'Gartenlaube', status: 'pending' });
  await server.pool.query('DELETE FROM places WHERE id = $1', [id]);
  expect(await findTablesContaining(server.pool, ['gartenlaub'])).toEqual([]);
});

test.each([
  '%%',
  '__',
  "''",
  '\\\\',
  '!(&|:*',
  '😀😀',
  '½ №',
  '中文',
  '-- 1',
  "a'; DROP TABLE places",
])('the characters %s are ordinary text', async (q) => {
  expect((await server.api.get('/search').query({ q })).status).toBe(200);
});

test.each(['%', '_', "'", 'ab\0', '  ', 'x'.repeat(101)])('%j is refused, naming q', async (q) => {
  const response = await server.api.get('/search').query({ q });
  expect([response.status, response.body.details.fields[0].field]).toEqual([400, 'q']);
});
