import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { generateTourCode, issueTourCode } from '../../src/tour-authoring/codes.js';
import { useServerWithStreets, type Account } from '../support/testServer.js';
import { createDraftTour, createPublishedTour, createTourEditInput } from '../support/tours.js';

const server = useServerWithStreets();

test('publishing one stop is refused', async () => {
  const owner = await server.signIn();
  const tour = await createDraftTour(server, owner, 1);

  const response = await owner.api.post(`/tours/${tour.id}/publish`).send({ isListed: true });

  expect(response.body).toMatchObject({ code: 'too_few_stops', details: { limit: 2 } });
});

test('publishing has no default for isListed', async () => {
  const owner = await server.signIn();
  const tour = await createDraftTour(server, owner);

  const response = await owner.api.post(`/tours/${tour.id}/publish`).send({});

  expect(response.body.code).toBe('validation_failed');
});

test.each([true, false])('with isListed %s, the public list follows', async (isListed) => {
  const owner = await server.signIn();
  const tour = await createDraftTour(server, owner);

  await owner.api.post(`/tours/${tour.id}/publish`).send({ isListed }).expect(200);

  const { items } = (await server.api.get('/tours')).body as { items: { id: string }[] };
  expect(items.some((item) => item.id === tour.id)).toBe(isListed);
});

test('a retried publish changes nothing', async () => {
  const owner = await server.signIn();
  const tour = await createPublishedTour(server, owner);

  const response = await owner.api.post(`/tours/${tour.id}/publish`).send({ isListed: false });

  expect(response.body).toEqual(tour);
});

test('a saved edit reaches the next visitor', async () => {
  const owner = await server.signIn();
  const tour = await createPublishedTour(server, owner);
  await server.api.get(`/tours/${tour.id}`).expect(200);

  await owner.api.put(`/tours/${tour.id}`).send(createTourEditInput(tour, { title: 'Klasse 10' }));

  expect((await server.api.get(`/tours/${tour.id}`)).body.title).toBe('Klasse 10');
});

test('a save cannot leave a published tour with one stop', async () => {
  const owner = await server.signIn();
  const tour = await createPublishedTour(server, owner);

  const response = await owner.api
    .put(`/tours/${tour.id}`)
    .send(createTourEditInput(tour, { stops: tour.stops.slice(1) }));

  expect(response.body.code).toBe('too_few_stops');
  expect((await server.api.get(`/tours/${tour.id}`)).body.stopCount).toBe(2);
});

describe('the tour code', () => {
  test('opens the tour for a visitor, whatever its case and spaces', async () => {
    const tour = await createPublishedTour(server, await server.signIn());
    const typedCode = ` ${tour.code?.slice(0, 3)} ${tour.code?.slice(3)} `.toLowerCase();

    const response = await server.api.get(`/tours/code/${encodeURIComponent(typedCode)}`);

    expect(response.body.id).toBe(tour.id);
  });

  test('has six characters and no look-alikes', () => {
    const codes = Array.from({ length: 500 }, generateTourCode);

    expect(codes.filter((code) => !/^[A-Z0-9]{6}$/.test(code) || /[0O1IL]/.test(code))).toEqual([]);
  });

  test('stops working on unpublish, and is the same after the next publish', async () => {
    const owner = await server.signIn();
    const tour = await createPublishedTour(server, owner);

    await owner.api.post(`/tours/${tour.id}/unpublish`).expect(200);
    await server.api.get(`/tours/code/${tour.code}`).expect(404);
    const response = await owner.api.post(`/tours/${tour.id}/publish`).send({ isListed: true });

    expect(response.body.code).toBe(tour.code);
  });

  test('is not issued again after its tour is deleted', async () => {
    const owner = await server.signIn();
    const tour = await createPublishedTour(server, owner);
    await owner.api.delete(`/tours/${tour.id}`).expect(204);
    const candidates = [tour.code, 'K7M2QX'];

    const code = await issueTourCode(server.pool, () => String(candidates.shift()));

    expect(code).toBe('K7M2QX');
    await server.api.get(`/tours/code/${tour.code}`).expect(404);
  });
});

describe('a publish that names a revision', () => {
  const publish = (owner: Account, tourId: string, revision: number) =>
    owner.api.post(`/tours/${tourId}/publish`).send({ isListed: true, revision });

  test('is a conflict after an edit on another device', async () => {
    const owner = await server.signIn();
    const tour = await createDraftTour(server, owner);
    await owner.api
      .put(`/tours/${tour.id}`)
      .send(createTourEditInput(tour, { title: 'Unseen' }))
      .expect(200);

    expect((await publish(owner, tour.id, tour.revision)).body.code).toBe('revision_conflict');
  });

  test('does not bring back a tour that was unpublished on another device', async () => {
    const owner = await server.signIn();
    const tour = await createPublishedTour(server, owner);
    await owner.api.post(`/tours/${tour.id}/unpublish`).expect(200);

    expect((await publish(owner, tour.id, tour.revision)).body.code).toBe('revision_conflict');
  });

  test('can be retried', async () => {
    const owner = await server.signIn();
    const tour = await createDraftTour(server, owner);
    const { body } = await publish(owner, tour.id, tour.revision).expect(200);

    expect((await publish(owner, tour.id, tour.revision)).body).toEqual(body);
  });

  test('is checked for a curated tour too', async () => {
    const editor = await server.signIn('editor');
    const url = `/admin/tours/${randomUUID()}`;
    const input = {
      title: 'Museum tour',
      language: 'en',
      stops: [],
      revision: 0,
      mutationId: randomUUID(),
    };
    await editor.api.put(url).send(input).expect(200);

    const response = await editor.api.post(`${url}/publish`).send({ revision: 0 });

    expect(response.body.code).toBe('revision_conflict');
  });
});
