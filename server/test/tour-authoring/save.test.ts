import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { LIMITS } from '../../src/limits.js';
import { insertPlace } from '../support/fixtures.js';
import { useServerWithStreets } from '../support/testServer.js';
import {
  createDraftTour,
  createStops,
  createTourEditInput,
  createTourInput,
} from '../support/tours.js';

const server = useServerWithStreets();

test('a new tour is a draft without a code', async () => {
  const tour = await createDraftTour(server, await server.signIn());

  expect(tour).toMatchObject({ status: 'draft', code: null, revision: 1, curated: false });
});

test("a stop's question reaches the published tour", async () => {
  const { api } = await server.signIn();
  const path = `/tours/${randomUUID()}`;
  const [firstStop, secondStop] = await createStops(server, 2);
  const stops = [{ ...firstStop, question: ' Wer durfte wählen? ' }, secondStop];

  await api.put(path).send(createTourInput({ stops })).expect(200);
  await api.post(`${path}/publish`).send({ isListed: false }).expect(200);

  expect((await server.api.get(path)).body.stops).toMatchObject([
    { question: 'Wer durfte wählen?' },
    { question: null },
  ]);
});

test('only its owner can read a draft', async () => {
  const owner = await server.signIn();

  const tour = await createDraftTour(server, owner);

  expect((await owner.api.get('/me/tours')).body).toEqual([tour]);
  expect((await (await server.signIn()).api.get('/me/tours')).body).toEqual([]);
  await server.api.get(`/tours/${tour.id}`).expect(404);
});

test('the duration is the walk at 4.5 km/h plus 5 minutes a stop', async () => {
  const tour = await createDraftTour(server, await server.signIn(), 5);

  expect(tour.distanceM).toBeCloseTo(143, -1);
  expect(tour.durationMin).toBe(2 + 5 * 5);
});

test('the route preview has the figures of the saved tour', async () => {
  const owner = await server.signIn();
  const { distanceM, durationMin, stops } = await createDraftTour(server, owner, 3);

  const response = await owner.api
    .post('/tours/route-preview')
    .send({ placeIds: stops.map((stop) => stop.placeId) });

  expect(response.body).toMatchObject({ distanceM, durationMin });
});

test('a leg without a route is saved as a straight line', async () => {
  const { api } = await server.signIn();
  const remotePlace = await insertPlace(server.pool, { lat: 50.18, lon: 8.6 });
  const stops = [...(await createStops(server, 2)), { id: randomUUID(), placeId: remotePlace.id }];

  const response = await api.put(`/tours/${randomUUID()}`).send(createTourInput({ stops }));

  expect(response.body.stops).toMatchObject([
    { isStraightLeg: false },
    { isStraightLeg: false },
    { isStraightLeg: true },
  ]);
});

test('reordering keeps the stop IDs that progress refers to', async () => {
  const owner = await server.signIn();
  const tour = await createDraftTour(server, owner, 3);
  const stops = [...tour.stops].reverse();

  const response = await owner.api
    .put(`/tours/${tour.id}`)
    .send(createTourEditInput(tour, { stops }));

  expect(response.body.stops).toMatchObject(stops.map(({ id }) => ({ id })));
});

test('parallel retries of one save create one tour and no conflict', async () => {
  const { api } = await server.signIn();
  const path = `/tours/${randomUUID()}`;
  const input = createTourInput();

  const responses = await Promise.all([1, 2, 3].map(() => api.put(path).send(input)));

  expect(responses.map((response) => response.body.revision)).toEqual([1, 1, 1]);
  expect((await api.get('/me/tours')).body).toHaveLength(1);
});

test('the second of two saves from one revision is a conflict', async () => {
  const owner = await server.signIn();
  const tour = await createDraftTour(server, owner);

  const responses = await Promise.all(
    ['Phone', 'Tablet'].map((title) =>
      owner.api.put(`/tours/${tour.id}`).send(createTourEditInput(tour, { title })),
    ),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  expect(responses.find((response) => response.status === 409)?.body).toMatchObject({
    code: 'revision_conflict',
    details: { currentRevision: 2 },
  });
});

test("a save cannot overwrite another educator's tour", async () => {
  const tour = await createDraftTour(server, await server.signIn());
  const { api } = await server.signIn();

  const response = await api.put(`/tours/${tour.id}`).send(createTourEditInput(tour));

  expect(response.body.code).toBe('tour_not_found');
});

test.each([0, 1])(
  'a save from revision %i does not bring back a deleted tour',
  async (revision) => {
    const owner = await server.signIn();
    const tour = await createDraftTour(server, owner);
    await owner.api.delete(`/tours/${tour.id}`).expect(204);

    const response = await owner.api.put(`/tours/${tour.id}`).send(createTourInput({ revision }));

    expect(response.body.code).toBe('tour_not_found');
  },
);

test('a new stop must be at a published place', async () => {
  const { api } = await server.signIn();
  const place = await insertPlace(server.pool, { status: 'pending' });
  const stops = [{ id: randomUUID(), placeId: place.id }];

  const response = await api.put(`/tours/${randomUUID()}`).send(createTourInput({ stops }));

  expect(response.body).toMatchObject({
    code: 'place_not_published',
    details: { placeIds: [place.id] },
  });
});

test("an educator's stop ignores audio and transcript", async () => {
  const { api } = await server.signIn();
  const stops = (await createStops(server, 1)).map((stop) => ({
    ...stop,
    audioMediaId: randomUUID(),
    transcript: 'Text',
  }));

  const response = await api.put(`/tours/${randomUUID()}`).send(createTourInput({ stops }));

  expect(response.body.stops).toMatchObject([{ audio: null, transcript: null }]);
});

const createUnknownStop = () => ({ id: randomUUID(), placeId: randomUUID() });

test.each([
  ['a title of two characters', { title: 'ab' }],
  ['31 stops', { stops: Array.from({ length: 31 }, createUnknownStop) }],
  ['a repeated stop ID', { stops: Array(2).fill(createUnknownStop()) }],
  [
    'a question over the limit',
    { stops: [{ ...createUnknownStop(), question: 'a'.repeat(2001) }] },
  ],
  ['a note over the limit', { stops: [{ ...createUnknownStop(), note: 'a'.repeat(2001) }] }],
])('%s is refused', async (_name, overrides) => {
  const { api } = await server.signIn();

  const response = await api.put(`/tours/${randomUUID()}`).send(createTourInput(overrides));

  expect(response.body.code).toBe('validation_failed');
});

test('parallel saves cannot exceed the tour limit', async () => {
  const { api, user } = await server.signIn();
  await server.pool.query(
    `INSERT INTO tours (curated, owner_id, title, language)
     SELECT false, $1, 'Rundgang', 'de' FROM generate_series(2, $2)`,
    [user.id, LIMITS.accountMaxTours],
  );

  const responses = await Promise.all(
    [1, 2].map(() => api.put(`/tours/${randomUUID()}`).send(createTourInput())),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
});
