import { expect, test } from 'vitest';

import type { AuthoredTour } from '../../src/tour-authoring/schemas.js';
import { insertTopic } from '../support/fixtures.js';
import { useServerWithStreets } from '../support/testServer.js';
import { createDraftTour, createPublishedTour, createTourEditInput } from '../support/tours.js';

const server = useServerWithStreets();

async function setFirstPlaceStatus(tour: AuthoredTour, status: string) {
  await server.pool.query(
    `UPDATE places SET status = $2, reject_reason = 'Duplikat' WHERE id = $1`,
    [tour.stops[0]?.placeId, status],
  );
}

test.each([
  ['archived', 'Altes Rathaus'],
  ['rejected', null],
])(
  'the owner sees a stop whose place is %s as hidden, with the title %s',
  async (status, title) => {
    const owner = await server.signIn();
    const tour = await createPublishedTour(server, owner, 3);
    await setFirstPlaceStatus(tour, status);

    const response = await owner.api.get(`/me/tours/${tour.id}`);

    expect(response.body.stops).toMatchObject([
      { isHidden: true, title, position: null },
      { isHidden: false },
      { isHidden: false },
    ]);
  },
);

test('the owner sees no title of a place that has moved to a draft topic', async () => {
  const owner = await server.signIn();
  const tour = await createPublishedTour(server, owner, 3);
  const topic = await insertTopic(server.pool, { status: 'draft' });
  await server.pool.query('UPDATE places SET topic_id = $2 WHERE id = $1', [
    tour.stops[0]?.placeId,
    topic.id,
  ]);

  const response = await owner.api.get(`/me/tours/${tour.id}`);

  expect(response.body.stops[0]).toMatchObject({ isHidden: true, title: null });
});

test('a hidden stop survives a save, and returns with its place', async () => {
  const owner = await server.signIn();
  const tour = await createPublishedTour(server, owner, 3);
  await setFirstPlaceStatus(tour, 'archived');

  await owner.api.put(`/tours/${tour.id}`).send(createTourEditInput(tour)).expect(200);
  expect((await server.api.get(`/tours/${tour.id}`)).body.stopCount).toBe(2);
  await setFirstPlaceStatus(tour, 'published');

  expect((await server.api.get(`/tours/${tour.id}`)).body.stopCount).toBe(3);
});

test('a draft with a hidden stop cannot be published', async () => {
  const owner = await server.signIn();
  const tour = await createDraftTour(server, owner, 3);
  await setFirstPlaceStatus(tour, 'archived');

  const response = await owner.api.post(`/tours/${tour.id}/publish`).send({ isListed: false });

  expect(response.body).toMatchObject({
    code: 'place_not_published',
    details: { placeIds: [tour.stops[0]?.placeId] },
  });
});

test('the route preview marks a hidden stop and leaves it out of the duration', async () => {
  const owner = await server.signIn();
  const tour = await createDraftTour(server, owner, 2);
  await setFirstPlaceStatus(tour, 'archived');

  const response = await owner.api
    .post('/tours/route-preview')
    .send({ placeIds: tour.stops.map((stop) => stop.placeId) });

  expect(response.body).toMatchObject({
    durationMin: 5,
    stops: [{ isHidden: true }, { isHidden: false }],
  });
});
