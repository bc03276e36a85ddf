import { expect, test } from 'vitest';

import { MAX_LISTED_TOUR_COUNT } from '../../src/tour-authoring/rules.js';
import { insertOwnedTour } from '../support/ownedTour.js';
import { useServerWithStreets, type Account } from '../support/testServer.js';
import { createDraftTour, createPublishedTour } from '../support/tours.js';

const server = useServerWithStreets();

async function createOwner(listedTourCount: number) {
  const owner = await server.signIn();
  const tours = await Promise.all(
    Array.from({ length: listedTourCount }, () => insertOwnedTour(server, owner.user)),
  );
  return { owner, tours };
}

const publishTour = ({ api }: Account, tourId: string, isListed: boolean) =>
  api.post(`/tours/${tourId}/publish`).send({ isListed });

async function countListedTours(tours: { id: string }[]): Promise<number> {
  const { body } = await server.api.get('/tours').expect(200);
  return body.items.filter((item: { id: string }) => tours.some(({ id }) => id === item.id)).length;
}

test('of two parallel requests for the last listing, one succeeds', async () => {
  const { owner } = await createOwner(MAX_LISTED_TOUR_COUNT - 1);
  const tours = [await createDraftTour(server, owner), await createPublishedTour(server, owner)];

  const responses = await Promise.all(tours.map(({ id }) => publishTour(owner, id, true)));

  expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toMatchObject([
    { code: 'listed_tour_limit_reached', details: { limit: MAX_LISTED_TOUR_COUNT } },
  ]);
});

test('an account over the limit keeps its listings, and can publish by code', async () => {
  const { owner, tours } = await createOwner(MAX_LISTED_TOUR_COUNT + 1);

  await createPublishedTour(server, owner);

  expect(await countListedTours(tours)).toBe(MAX_LISTED_TOUR_COUNT + 1);
});

test('a ban unlists every tour of that account and of no other', async () => {
  const { owner, tours } = await createOwner(3);
  const { tours: otherTours } = await createOwner(1);
  const reportedTour = await insertOwnedTour(server, owner.user);
  const editor = await server.signIn('editor');

  await editor.api
    .put(`/admin/tours/${reportedTour.id}/takedown`)
    .send({ reason: 'Werbung', barsOwner: true });

  expect([await countListedTours(tours), await countListedTours(otherTours)]).toEqual([0, 1]);
});
