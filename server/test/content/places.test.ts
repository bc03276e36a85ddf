import { describe, expect, it } from 'vitest';

import { placeListItemSchema, placeSchema } from '../../src/places/schemas.js';
import { insertPlace, insertTopic, insertTour } from '../support/fixtures.js';
import { attachMedia, createMp3, storeMedia } from '../support/mediaFixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function findListItem(id: string) {
  const response = await server.api.get('/places').expect(200);
  return placeListItemSchema
    .strict()
    .array()
    .parse(response.body)
    .find((item) => item.id === id);
}

async function getPlace(id: string, language = 'de') {
  const response = await server.api
    .get(`/places/${id}`)
    .set('Accept-Language', language)
    .expect(200);
  return placeSchema.strict().parse(response.body);
}

async function expectHidden(id: string) {
  expect(await findListItem(id)).toBeUndefined();
  const response = await server.api.get(`/places/${id}`).expect(404);
  expect(response.body.code).toBe('place_not_found');
}

describe('visibility', () => {
  it.each(['pending', 'rejected', 'archived'])('hides a place that is %s', async (status) => {
    const place = await insertPlace(server.pool, { status, reject_reason: 'Doppelt' });
    await expectHidden(place.id);
  });

  it('hides the places of a draft topic', async () => {
    const topic = await insertTopic(server.pool, { status: 'draft' });
    await expectHidden((await insertPlace(server.pool, { topic_id: topic.id })).id);
  });
});

describe('language', () => {
  it.each([
    ['de-AT', 'Der Text.', 'de'],
    ['en-US,de;q=0.5', 'The text.', 'en'],
    ['fr', 'The text.', 'en'],
  ])('answers Accept-Language: %s with "%s"', async (header, body, contentLanguage) => {
    const place = await insertPlace(server.pool, { body_de: 'Der Text.', body_en: 'The text.' });
    expect(await getPlace(place.id, header)).toMatchObject({ body, contentLanguage });
  });

  it('names the language of a fallback text', async () => {
    const place = await insertPlace(server.pool, { title_en: 'Town hall', body_de: 'Der Text.' });
    expect(await getPlace(place.id, 'en')).toMatchObject({
      title: 'Town hall',
      body: 'Der Text.',
      contentLanguage: 'de',
    });
  });
});

describe('summary', () => {
  it("is the body's first paragraph when none is stored", async () => {
    const place = await insertPlace(server.pool, { body_de: 'Erster Absatz.\n\nZweiter Absatz.' });
    expect((await getPlace(place.id)).summary).toBe('Erster Absatz.');
  });

  it('is cut between words', async () => {
    const place = await insertPlace(server.pool, { body_de: 'Bürgerschaft '.repeat(50) });
    expect((await getPlace(place.id)).summary).toMatch(/^(Bürgerschaft ){15}…$/);
  });

  it('comes from the English body before the German summary', async () => {
    const place = await insertPlace(server.pool, { summary_de: 'Kurz.', body_en: 'The text.' });
    expect((await getPlace(place.id, 'en')).summary).toBe('The text.');
  });

  it('is empty for a place that has only a name', async () => {
    const place = await insertPlace(server.pool);
    expect(await getPlace(place.id)).toMatchObject({ summary: '', body: '', media: [] });
  });
});

describe('media and tours', () => {
  it('keeps the gallery order, and takes the thumbnail from the first picture', async () => {
    const place = await insertPlace(server.pool);
    const mediaList = [
      await storeMedia(server, createMp3(2)),
      await storeMedia(server),
      await storeMedia(server),
    ];
    await attachMedia(server, place.id, mediaList);
    expect((await getPlace(place.id)).media).toEqual(mediaList);
    expect((await findListItem(place.id))?.thumbnailUrl).toBe(mediaList[1]?.thumbnailUrl);
  });

  it('marks a place of a sensitive category', async () => {
    const place = await insertPlace(server.pool, { category: 'memorials' });
    expect((await getPlace(place.id)).isSensitive).toBe(true);
  });

  it('numbers the stop among the visible stops', async () => {
    const places = [
      await insertPlace(server.pool),
      await insertPlace(server.pool, { status: 'archived' }),
      await insertPlace(server.pool),
    ] as const;
    await insertTour(
      server.pool,
      places.map(({ id }) => ({ place_id: id })),
    );
    expect((await getPlace(places[2].id)).tours).toMatchObject([{ stopNumber: 2, stopCount: 2 }]);
  });

  it('links the tours in the requested language', async () => {
    const place = await insertPlace(server.pool);
    await insertTour(server.pool, [{ place_id: place.id }], { language: 'de' });
    const { id } = await insertTour(server.pool, [{ place_id: place.id }], { language: 'en' });
    expect((await getPlace(place.id, 'en')).tours).toMatchObject([{ id }]);
  });

  it("links no educator's tour", async () => {
    const place = await insertPlace(server.pool);
    const { user } = await server.signIn();
    await insertTour(server.pool, [{ place_id: place.id }], { owner_id: user.id, is_listed: true });
    expect((await getPlace(place.id)).tours).toEqual([]);
  });
});
