import { expect, it } from 'vitest';

import { walkSuggestionSchema } from '../../src/walks/schemas.js';
import { attachMedia, createMp3, storeMedia } from '../support/mediaFixtures.js';
import { useServerWithStreets } from '../support/testServer.js';
import { getStreetPoint, insertStreetPlaces, PERSON_COLUMNS } from './support.js';

const EAST_DISTANCES_M = [60, 120, 180, 240, 300, 360, 420, 480, 540];
const STORY_COLUMNS = { body_de: 'Eine Geschichte.' };

const server = useServerWithStreets();

async function requestSuggestion(topicId: string, overrides: object = {}, filter: object = {}) {
  const response = await server.api.post('/walks/suggestions').send({
    startPosition: getStreetPoint(10),
    durationMin: 20,
    filter: { topicIds: [topicId], ...filter },
    ...overrides,
  });
  const suggestion = walkSuggestionSchema.parse(response.body);
  return { ...suggestion, stopIds: suggestion.walk?.stops.map(({ id }) => id) ?? [] };
}

it.each([
  [20, false],
  [40, false],
  [40, true],
])(
  'uses most of %i minutes and no more, with isRoundTrip: %s',
  async (durationMin, isRoundTrip) => {
    const { topicId } = await insertStreetPlaces(server, EAST_DISTANCES_M);
    const { walk } = await requestSuggestion(topicId, { durationMin, isRoundTrip });
    expect(walk?.durationMin).toBeGreaterThanOrEqual(durationMin * 0.8);
    expect(walk?.durationMin).toBeLessThanOrEqual(durationMin);
  },
);

it('leaves out a place whose route is far longer than the straight line', async () => {
  const { topicId, placeIds } = await insertStreetPlaces(server, [480, 540]);
  // 390 m in a straight line, and 570 m on the streets.
  await insertStreetPlaces(server, [200], { ...STORY_COLUMNS, topic_id: topicId, lat: 50.109 });
  const { stopIds } = await requestSuggestion(topicId, {
    startPosition: getStreetPoint(560),
    isRoundTrip: true,
  });
  expect(stopIds.toSorted()).toEqual(placeIds.toSorted());
});

it('prefers places with a story', async () => {
  const { topicId } = await insertStreetPlaces(server, [60, 180, 300]);
  const stories = await insertStreetPlaces(server, [120, 240], {
    ...STORY_COLUMNS,
    topic_id: topicId,
  });
  expect((await requestSuggestion(topicId)).stopIds).toEqual(
    expect.arrayContaining(stories.placeIds),
  );
});

it('gives two near stops when a preferred place would leave no time for a second', async () => {
  const { topicId, placeIds } = await insertStreetPlaces(server, [60, 120]);
  const distant = await insertStreetPlaces(server, [560], { ...STORY_COLUMNS, topic_id: topicId });
  const overrides = {
    isRoundTrip: true,
    startPosition: getStreetPoint(200),
    previousPlaceIds: placeIds,
  };
  const { stopIds } = await requestSuggestion(topicId, overrides);
  expect(stopIds).toHaveLength(2);
  expect(stopIds).not.toContain(distant.placeIds[0]);
});

it('includes a sensitive place of its topic, although others have more to show', async () => {
  const { topicId } = await insertStreetPlaces(server, [60, 120, 180, 240], STORY_COLUMNS);
  const people = await insertStreetPlaces(server, [500], { ...PERSON_COLUMNS, topic_id: topicId });
  expect((await requestSuggestion(topicId)).stopIds).toContain(people.placeIds[0]);
});

it('includes a sensitive place of each of its topics', async () => {
  const first = await insertStreetPlaces(server, [60, 160, 260, 360], STORY_COLUMNS);
  const second = await insertStreetPlaces(server, [110, 210, 310, 410], STORY_COLUMNS);
  const insertPerson = ({ topicId }: { topicId: string }, eastM: number) =>
    insertStreetPlaces(server, [eastM], {
      ...PERSON_COLUMNS,
      address: `Berliner Straße ${eastM}`,
      topic_id: topicId,
    });
  const people = [await insertPerson(first, 480), await insertPerson(second, 550)];
  const topicIds = [first.topicId, second.topicId];
  const { stopIds } = await requestSuggestion(first.topicId, { durationMin: 40 }, { topicIds });
  expect(stopIds).toEqual(expect.arrayContaining(people.flatMap(({ placeIds }) => placeIds)));
});

it('makes one stop of the people at an address', async () => {
  const { topicId } = await insertStreetPlaces(server, [100, 125, 150], PERSON_COLUMNS);
  await insertStreetPlaces(server, [300], { topic_id: topicId });
  expect((await requestSuggestion(topicId, { durationMin: 60 })).stopIds).toHaveLength(2);
});

it('keeps to the features of the filter', async () => {
  const { topicId, placeIds } = await insertStreetPlaces(server, [120, 240], STORY_COLUMNS);
  await insertStreetPlaces(server, [60], { topic_id: topicId });
  expect((await requestSuggestion(topicId, {}, { features: ['story'] })).stopIds).toEqual(placeIds);
});

it('keeps to places in easy language', async () => {
  const { topicId, placeIds } = await insertStreetPlaces(server, [120, 240], {
    easy_language_body: 'Hier war ein Haus.',
  });
  await insertStreetPlaces(server, [60], { ...STORY_COLUMNS, topic_id: topicId });
  const { stopIds } = await requestSuggestion(topicId, {}, { features: ['easyLanguage'] });
  expect(stopIds).toEqual(placeIds);
});

it('keeps to places with audio or video', async () => {
  const { topicId, placeIds } = await insertStreetPlaces(server, [120, 240]);
  await insertStreetPlaces(server, [60], { ...STORY_COLUMNS, topic_id: topicId });
  for (const [index, placeId] of placeIds.entries()) {
    await attachMedia(server, placeId, [await storeMedia(server, createMp3(index + 1))]);
  }
  const { stopIds } = await requestSuggestion(topicId, {}, { features: ['audioOrVideo'] });
  expect(stopIds).toEqual(placeIds);
});

it('keeps to the categories of the filter', async () => {
  const { topicId, placeIds } = await insertStreetPlaces(server, [120, 240]);
  await insertStreetPlaces(server, [60], { topic_id: topicId, category: 'memorials' });
  const categories = [{ topicId, key: 'sites' }];
  expect((await requestSuggestion(topicId, {}, { categories })).stopIds).toEqual(placeIds);
});

it('repeats a walk for the same seed', async () => {
  const { topicId } = await insertStreetPlaces(server, EAST_DISTANCES_M);
  const { stopIds } = await requestSuggestion(topicId, { randomSeed: 7 });
  expect((await requestSuggestion(topicId, { randomSeed: 7 })).stopIds).toEqual(stopIds);
});

it('prefers other places to those of the previous suggestion', async () => {
  const { topicId } = await insertStreetPlaces(server, EAST_DISTANCES_M);
  const previousPlaceIds = (await requestSuggestion(topicId)).stopIds;
  const { stopIds } = await requestSuggestion(topicId, { previousPlaceIds });
  expect(stopIds.filter((id) => !previousPlaceIds.includes(id)).length).toBeGreaterThanOrEqual(2);
});

it('offers the nearest area where too little is in reach', async () => {
  const { topicId, placeIds } = await insertStreetPlaces(server, [300, 500]);
  const startPosition = { lat: 50.13, lon: 8.721 };
  expect(await requestSuggestion(topicId, { startPosition })).toMatchObject({
    walk: null,
    nearestArea: { placeId: placeIds[1], position: getStreetPoint(500) },
  });
});

it('offers an area with streets, although many nearer places have none', async () => {
  const { topicId, placeIds } = await insertStreetPlaces(server, [300, 500]);
  const startPosition = { lat: 50.13, lon: 8.7 };
  const eastDistancesM = Array.from({ length: 25 }, (_value, index) => 1400 + index * 10);
  await insertStreetPlaces(server, eastDistancesM, { topic_id: topicId, lat: startPosition.lat });
  const { nearestArea } = await requestSuggestion(topicId, { startPosition });
  expect(nearestArea?.placeId).toBe(placeIds[1]);
});

it('offers no area when the filter leaves one place', async () => {
  const { topicId } = await insertStreetPlaces(server, [100]);
  expect(await requestSuggestion(topicId)).toMatchObject({ walk: null, nearestArea: null });
});

it('names a duration that is out of range', async () => {
  const body = { startPosition: getStreetPoint(0), durationMin: 600 };
  const response = await server.api.post('/walks/suggestions').send(body).expect(400);
  expect(response.body.details.fields).toMatchObject([{ field: 'durationMin' }]);
});
