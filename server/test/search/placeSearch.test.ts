import { beforeAll, describe, expect, test } from 'vitest';

import { parseSearchText } from '../../src/search/parseSearchText.js';
import { placeSearchPageSchema } from '../../src/search/schemas.js';
import { searchPlaces } from '../../src/search/service.js';
import { insertPlace, insertTopic } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function fetchPage(
  q: string,
  { cursor = undefined as string | undefined, language = 'de' } = {},
) {
  const request = server.api.get('/search/places').set('Accept-Language', language);
  return placeSearchPageSchema.parse((await request.query({ q, cursor })).body);
}

const fetchTitles = async (q: string) => (await fetchPage(q)).items.map(({ title }) => title);

describe('with more matches than fit a page', () => {
  const placeIds: string[] = [];

  beforeAll(async () => {
    const { id: topicId } = await insertTopic(server.pool);
    const insert = (columns: Record<string, string>) =>
      insertPlace(server.pool, { topic_id: topicId, ...columns });
    for (let index = 0; index < 60; index += 1) {
      const body = index === 59 ? 'Kanonen, Kanonen und Kanonen' : 'Kanonen';
      placeIds.push((await insert({ title_de: `Zeughaus ${index}`, body_de: body })).id);
    }
    await insert({ title_de: 'Zeughaus', body_de: 'Kanonen', status: 'archived' });
  });

  test.each(['Zeughaus', 'Zeguhaus', 'Kanonen'])(
    'the pages of "%s" hold each place once',
    async (q) => {
      const first = await fetchPage(q);
      const second = await fetchPage(q, { cursor: first.nextCursor ?? undefined });
      const pagedIds = [...first.items, ...second.items].map(({ placeId }) => placeId);

      expect([first.totalCount, second.totalCount, second.nextCursor]).toEqual([60, 60, null]);
      expect(pagedIds.sort()).toEqual(placeIds.toSorted());
    },
  );

  test.each(['Zeughaus', 'Zeguhaus', 'Kanonen'])('the IDs of "%s" are complete', async (q) => {
    const { body } = await server.api.get('/search/place-ids').query({ q });
    expect(body.sort()).toEqual(placeIds.toSorted());
  });

  test('the best text ranks first, although it was stored last', async () => {
    expect((await fetchTitles('Kanonen'))[0]).toBe('Zeughaus 59');
  });

  test('GET /search starts with the same places', async () => {
    const { body } = await server.api.get('/search?q=Zeughaus');
    expect(body).toEqual((await fetchPage('Zeughaus')).items.slice(0, 12));
  });

  test('searches that share a statement each get their own page', async () => {
    const search = (text: string, cursor?: string) =>
      searchPlaces(server.pool, { ...parseSearchText(text, 'Frankfurt'), language: 'de' }, cursor);

    const pages = await Promise.all([
      search('Zeguhaus'),
      search('Xylophon'),
      search('Kanonen', 'prefix-50'),
    ]);

    expect(pages.map(({ items, nextCursor }) => [items.length, nextCursor])).toEqual([
      [50, 'typo-50'],
      [0, null],
      [10, null],
    ]);
  });

  test('a malformed cursor is refused', async () => {
    await server.api.get('/search/places?q=Zeughaus&cursor=prefix--1').expect(400);
  });
});

describe('a person', () => {
  beforeAll(() =>
    insertPlace(server.pool, {
      kind: 'person',
      title_de: 'Erika Mustermann',
      birth_name: 'Gabler',
      birth_date: '1964-08-12',
      fate_de: '1985 Umzug nach Köln',
      fate_en: 'Moved to the city of Cologne in 1985',
      inscription: 'HIER WOHNTE\nERIKA MUSTERMANN\nSCHLOSSERIN',
    }),
  );

  test.each(['Gabler', 'Gabelr', 'Erika Gabler', 'Erika Mustermann geb. Gabler'])(
    'is found by the birth name in "%s"',
    async (q) => {
      expect((await fetchPage(q)).items).toMatchObject([{ birthName: 'Gabler' }]);
    },
  );

  test.each([
    ['koeln', 'de', { before: '1985 Umzug nach ', match: 'Köln', after: '' }],
    ['Mustermann Umzug', 'de', { before: '1985 ', match: 'Umzug', after: ' nach Köln' }],
    ['cities', 'en', { before: 'Moved to the ', match: 'city', after: ' of Cologne in 1985' }],
    ['Schloßerin', 'en', { before: 'HIER WOHNTE ERIKA MUSTERMANN ', match: 'SCHLOSSERIN' }],
  ])('is found by "%s" with the passage', async (q, language, passage) => {
    expect((await fetchPage(q, { language })).items).toMatchObject([{ passage }]);
  });

  test.each(['1964-08-12', '12.8.1964', 'Mustermann 1964 08'])(
    'is not found by the date of birth in "%s"',
    async (q) => {
      const { items } = await fetchPage(q);
      const otherDateItems = (await fetchPage(q.replace('8', '9'))).items;
      expect(items).toEqual(otherDateItems);
      expect(JSON.stringify(items)).not.toContain('1964');
    },
  );
});

test('a long text is cut at whole words around the match', async () => {
  const filler = 'Fachwerk '.repeat(20);
  await insertPlace(server.pool, { body_de: `${filler}Druckerei ${filler}` });
  expect((await fetchPage('Druckerei')).items[0]?.passage).toEqual({
    before: `… ${'Fachwerk '.repeat(3)}`,
    match: 'Druckerei',
    after: `${' Fachwerk'.repeat(6)} …`,
  });
});

test('surnames precede birth names, longer names, addresses and texts', async () => {
  const expectedPlaces = [
    { title_de: 'Anton Beispiel' },
    { title_de: 'Zoe Beispiel' },
    { title_de: 'Berta Muster', kind: 'person', birth_name: 'Beispiel' },
    { title_de: 'Anna Beispielmann' },
    { title_de: 'Alte Schule', address: 'Beispielstraße 1' },
    { title_de: 'Alte Mühle', body_de: 'Zum Beispiel' },
  ];
  for (const place of expectedPlaces.toReversed()) await insertPlace(server.pool, place);
  expect(await fetchTitles('Beispiel')).toEqual(expectedPlaces.map((place) => place.title_de));
});
