import { beforeEach, expect, it } from 'vitest';

import { runInTransaction } from '../../src/database/queries.js';
import { recentAdditionSchema } from '../../src/topics/recentAdditions.js';
import { insertPlace, insertTopic, insertTour } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const subtractDays = (dayCount: number) => new Date(Date.now() - dayCount * MS_PER_DAY);
const insertOldPlace = () => insertPlace(server.pool, { created_at: subtractDays(31) });

async function listAdditions() {
  const response = await server.api.get('/recent-additions').set('Accept-Language', 'de');
  return recentAdditionSchema.array().parse(response.body);
}

function insertChange(action: string, subjectType: string, subjectId: string) {
  return server.pool.query(
    'INSERT INTO changes (action, subject_type, subject_id) VALUES ($1, $2, $3)',
    [action, subjectType, subjectId],
  );
}

function importPlaces(topicId: string, placeCount: number) {
  return runInTransaction(server.pool, async (transaction) => {
    for (let index = 0; index < placeCount; index += 1) {
      await insertPlace(transaction, { topic_id: topicId });
    }
  });
}

beforeEach(() => server.pool.query("UPDATE topics SET status = 'draft'"));

it('lists places that were added one by one, newest first', async () => {
  const older = await insertPlace(server.pool, { created_at: subtractDays(29) });
  const newer = await insertPlace(server.pool);
  expect(await listAdditions()).toMatchObject([{ placeIds: [newer.id] }, { placeIds: [older.id] }]);
});

it('leaves out a place that is older than 30 days', async () => {
  await insertOldPlace();
  expect(await listAdditions()).toEqual([]);
});

it('counts the files of one import as one entry', async () => {
  const { id } = await insertTopic(server.pool);
  await importPlaces(id, 2);
  await importPlaces(id, 3);
  expect(await listAdditions()).toMatchObject([{ placeIds: { length: 5 }, topicIds: [id] }]);
});

it('names every place of a large import', async () => {
  await importPlaces((await insertTopic(server.pool)).id, 201);
  const [addition] = await listAdditions();
  expect(addition?.placeIds).toHaveLength(201);
});

it('leaves out the places of a draft topic', async () => {
  await importPlaces((await insertTopic(server.pool, { status: 'draft' })).id, 2);
  expect(await listAdditions()).toEqual([]);
});

it('dates a proposal by its approval', async () => {
  const { id } = await insertOldPlace();
  await insertChange('approved', 'place', id);
  expect(await listAdditions()).toMatchObject([{ placeIds: [id] }]);
});

it('dates a place by the launch of its topic', async () => {
  const place = await insertOldPlace();
  await insertChange('published', 'topic', place.topic_id);
  expect(await listAdditions()).toMatchObject([{ placeIds: [place.id] }]);
});

it('adds nothing when a topic is published again', async () => {
  const place = await insertOldPlace();
  await insertChange('unpublished', 'topic', place.topic_id);
  await insertChange('published', 'topic', place.topic_id);
  expect(await listAdditions()).toEqual([]);
});

it('lists only curated tours, in the requested language', async () => {
  const place = await insertOldPlace();
  const stops = [{ place_id: place.id }];
  const tour = await insertTour(server.pool, stops, { topic_id: place.topic_id, language: 'de' });
  await insertTour(server.pool, stops, { topic_id: place.topic_id, language: 'en' });
  await insertTour(server.pool, stops, { owner_id: (await server.signIn('educator')).user.id });
  expect(await listAdditions()).toMatchObject([{ tour: { id: tour.id } }]);
});
