import { beforeEach, describe, expect, test } from 'vitest';

import type { PlaceListItem } from '../../src/places/schemas.js';
import { insertPlace } from '../support/fixtures.js';
import { attachMedia, createMp3, storeMedia } from '../support/mediaFixtures.js';
import { createCompletePlace, putPlaceFields } from '../support/placeInput.js';
import { useTestServer, type Account } from '../support/testServer.js';

const server = useTestServer();
let editor: Account;

beforeEach(async () => {
  editor = await server.signIn('editor');
});

async function fetchPlace(id: string, language = 'de') {
  return (await server.api.get(`/places/${id}`).set('Accept-Language', language)).body;
}

test.each([
  ['de', { altText: 'Ein Tor', credit: 'Gemeinfrei' }],
  ['en', { altText: 'A gate', credit: 'Public domain' }],
])("a picture's description and credit come in %s", async (language, expectedTexts) => {
  const { id } = await storeMedia(server);
  const altText = { de: 'Ein Tor', en: 'A gate' };
  const media = [{ id, altText, credit: 'Gemeinfrei', creditEn: 'Public domain' }];
  const place = await createCompletePlace(server, editor, { media });

  expect((await fetchPlace(place.id, language)).media).toMatchObject([expectedTexts]);
});

describe('a then-and-now pair', () => {
  async function createPair() {
    const [thenMediaId, nowMediaId] = [
      (await storeMedia(server)).id,
      (await storeMedia(server)).id,
    ];
    const media = [{ id: thenMediaId }, { id: nowMediaId }];
    const thenAndNow = { thenMediaId, nowMediaId };
    const place = await createCompletePlace(server, editor, { media, thenAndNow });
    return { place, thenMediaId, nowMediaId };
  }

  test('stays when a save omits it', async () => {
    const { place, ...expectedPair } = await createPair();

    await putPlaceFields(editor, place).expect(200);

    expect((await fetchPlace(place.id)).thenAndNow).toEqual(expectedPair);
  });

  test('can be reversed', async () => {
    const { place, thenMediaId, nowMediaId } = await createPair();
    const thenAndNow = { thenMediaId: nowMediaId, nowMediaId: thenMediaId };

    const { body } = await putPlaceFields(editor, place, { thenAndNow });

    expect(body.thenAndNow).toEqual(thenAndNow);
  });

  test('ends when one of its pictures is removed', async () => {
    const { place, nowMediaId } = await createPair();

    const { body } = await putPlaceFields(editor, place, { media: [{ id: nowMediaId }] });

    expect(body.thenAndNow).toBeNull();
  });

  test('needs two different pictures', async () => {
    const { place, thenMediaId } = await createPair();
    const thenAndNow = { thenMediaId, nowMediaId: thenMediaId };

    const { body } = await putPlaceFields(editor, place, { thenAndNow });

    expect(body.details.fields).toMatchObject([{ field: 'thenAndNow' }]);
  });
});

describe("a place's features", () => {
  async function fetchListedFeatures(placeId: string) {
    const items: PlaceListItem[] = (await server.api.get('/places')).body;
    return items.find(({ id }) => id === placeId)?.features;
  }

  test('are the same in the list and on the place', async () => {
    const texts = { body_de: 'Worte '.repeat(500), easy_language_body: 'Ein Satz.' };
    const { id } = await insertPlace(server.pool, texts);
    await attachMedia(server, id, [
      await storeMedia(server),
      await storeMedia(server, createMp3(1)),
    ]);
    const expectedFeatures = {
      readingTimeMin: 3,
      imageCount: 1,
      hasAudio: true,
      hasVideo: false,
      hasEasyLanguage: true,
    };

    expect(await fetchListedFeatures(id)).toEqual(expectedFeatures);
    expect((await fetchPlace(id)).features).toEqual(expectedFeatures);
  });

  test('count neither an inscription nor a fate as a story', async () => {
    const columns = { kind: 'person', inscription: 'Zeile', fate_de: 'Schicksal' };
    const { id } = await insertPlace(server.pool, columns);

    expect(await fetchListedFeatures(id)).toBeNull();
  });
});
