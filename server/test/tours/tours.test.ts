import { beforeEach, describe, expect, it } from 'vitest';

import { FAILED_CODE_LOOKUP_LIMIT } from '../../src/tours/codeLookup.js';
import { tourPageSchema, tourSchema } from '../../src/tours/schemas.js';
import { insertPlace, insertTopic, insertTour } from '../support/fixtures.js';
import { createMp3, storeMedia } from '../support/mediaFixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
let stops: { place_id: string }[];
let ownerId: string;

beforeEach(async () => {
  await server.pool.query('DELETE FROM tours; DELETE FROM tour_codes; DELETE FROM rate_limits');
  const first = await insertPlace(server.pool, { title_en: 'Town hall' });
  const second = await insertPlace(server.pool, { category: 'memorials' });
  stops = [{ place_id: first.id }, { place_id: second.id }];
  ownerId = (await server.signIn()).user.id;
});

const listTours = async (query: object = {}) =>
  tourPageSchema.parse((await server.api.get('/tours').query(query).expect(200)).body);
const listTourIds = async (query?: object) => (await listTours(query)).items.map(({ id }) => id);
const getTour = async (id: string) =>
  tourSchema.strict().parse((await server.api.get(`/tours/${id}`).expect(200)).body);

describe('GET /tours', () => {
  it("pages through curated tours, and then educators' tours from the newest", async () => {
    const older = await insertTour(server.pool, stops, { owner_id: ownerId, is_listed: true });
    const newer = await insertTour(server.pool, stops, { owner_id: ownerId, is_listed: true });
    const curated = await insertTour(server.pool, stops);

    const firstPage = await listTours({ limit: 2 });
    expect(firstPage.items).toMatchObject([{ id: curated.id }, { id: newer.id }]);
    expect(await listTours({ limit: 2, cursor: firstPage.nextCursor })).toMatchObject({
      items: [{ id: older.id }],
      nextCursor: null,
    });
  });

  it('leaves out a tour that opens only with its code', async () => {
    await insertTour(server.pool, stops, { owner_id: ownerId, is_listed: false });
    expect(await listTourIds()).toEqual([]);
  });

  it('filters by language and by topic', async () => {
    const topic = await insertTopic(server.pool);
    const english = await insertTour(server.pool, stops, { language: 'en' });
    const topical = await insertTour(server.pool, stops, { topic_id: topic.id });
    expect(await listTourIds({ language: 'en' })).toEqual([english.id]);
    expect(await listTourIds({ topicId: topic.id })).toEqual([topical.id]);
  });

  it('sums up the stops', async () => {
    const audio = await storeMedia(server, createMp3(9));
    await insertTour(
      server.pool,
      stops.map((stop) => ({ ...stop, audio_media_id: audio.id })),
    );
    expect((await listTours()).items).toMatchObject([
      { stopCount: 2, audioDurationSec: 18, year: 1848, isSensitive: true },
    ]);
  });

  it('names the position of the first stop as the start', async () => {
    const position = { lat: 50.1123, lon: 8.6811 };
    const place = await insertPlace(server.pool, position);
    await insertTour(server.pool, [{ place_id: place.id }, ...stops]);
    expect((await listTours()).items).toMatchObject([{ startPosition: position }]);
  });

  it('refuses a malformed cursor', async () => {
    const response = await server.api.get('/tours?cursor=x').expect(400);
    expect(response.body.details.fields).toMatchObject([{ field: 'cursor' }]);
  });
});

describe('GET /tours/{id}', () => {
  async function expectHidden(id: string) {
    expect((await server.api.get(`/tours/${id}`).expect(404)).body.code).toBe('tour_not_found');
    await server.api.get(`/tours/${id}/bundle`).expect(404);
    expect(await listTourIds()).toEqual([]);
  }

  it('hides a draft', async () => {
    await expectHidden((await insertTour(server.pool, stops, { status: 'draft' })).id);
  });

  it('hides the tours of a draft topic', async () => {
    const topic = await insertTopic(server.pool, { status: 'draft' });
    await expectHidden((await insertTour(server.pool, stops, { topic_id: topic.id })).id);
  });

  it('hides a tour as soon as it is taken down', async () => {
    const { id } = await insertTour(server.pool, stops, { owner_id: ownerId, is_listed: true });
    await getTour(id);
    await server.pool.query(`UPDATE tours SET takedown_reason = 'Werbung'`);
    await expectHidden(id);
  });

  it('hides a stop as soon as its place is archived', async () => {
    const { id } = await insertTour(server.pool, stops, { owner_id: ownerId });
    await getTour(id);
    await server.pool.query(`UPDATE places SET status = 'archived' WHERE id = $1`, [
      stops[0]?.place_id,
    ]);
    expect(await getTour(id)).toMatchObject({
      stopCount: 1,
      stops: [{ place: { id: stops[1]?.place_id } }],
    });
  });

  it("gives the places in the tour's language, whatever the request's", async () => {
    const { id } = await insertTour(server.pool, stops, { language: 'en' });
    const response = await server.api.get(`/tours/${id}`).set('Accept-Language', 'de');
    expect(response.body.stops[0].place.title).toBe('Town hall');
  });

  it.each([
    ['borrows the track of a published curated tour in its language', {}, true],
    ['borrows no track in another language', { language: 'en' }, false],
    ['borrows no track from a draft', { status: 'draft' }, false],
  ])("an educator's stop %s", async (_name, curatedColumns, isBorrowed) => {
    const audio = await storeMedia(server, createMp3(2));
    await insertTour(
      server.pool,
      [{ ...stops[0], audio_media_id: audio.id, transcript: 'Hallo.' }],
      curatedColumns,
    );
    const { id } = await insertTour(server.pool, stops, { owner_id: ownerId });
    const expectedTrack = isBorrowed
      ? { audio, transcript: 'Hallo.' }
      : { audio: null, transcript: null };
    expect((await getTour(id)).stops[0]).toMatchObject(expectedTrack);
  });
});

describe('GET /tours/code/{code}', () => {
  it('ignores letter case and spaces', async () => {
    const { id } = await insertTour(server.pool, stops, { owner_id: ownerId, code: 'K7M2QX' });
    const response = await server.api
      .get(`/tours/code/${encodeURIComponent(' k7m 2qx ')}`)
      .expect(200);
    expect(response.body.id).toBe(id);
  });

  it('does not open an unpublished tour', async () => {
    await insertTour(server.pool, stops, { owner_id: ownerId, code: 'K7M2QX', status: 'draft' });
    expect((await server.api.get('/tours/code/K7M2QX').expect(404)).body.code).toBe(
      'tour_not_found',
    );
  });

  it('lets 300 pupils behind one address mistype the code and then enter it', async () => {
    await insertTour(server.pool, stops, { owner_id: ownerId, code: 'K7M2QX' });
    const enterCode = async () => [
      (await server.api.get('/tours/code/K7M2QY')).status,
      (await server.api.get('/tours/code/K7M2QX')).status,
    ];
    const statuses = await Promise.all(Array.from({ length: 300 }, enterCode));
    expect(statuses).toEqual(Array(300).fill([404, 200]));
  });

  it('refuses even a valid code after too many failed lookups', async () => {
    await insertTour(server.pool, stops, { owner_id: ownerId, code: 'K7M2QX' });
    await server.api.get('/tours/code/AAAAAA').expect(404);
    await server.pool.query('UPDATE rate_limits SET points = $1', [
      FAILED_CODE_LOOKUP_LIMIT.maxCount,
    ]);
    const response = await server.api.get('/tours/code/K7M2QX').expect(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });
});
