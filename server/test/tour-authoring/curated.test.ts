import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import type { AuthoredTour } from '../../src/tour-authoring/schemas.js';
import { listChangeActions } from '../support/changes.js';
import { createMp3, storeMedia } from '../support/mediaFixtures.js';
import { useServerWithStreets } from '../support/testServer.js';
import {
  createDraftTour,
  createStops,
  createTourEditInput,
  createTourInput,
} from '../support/tours.js';

const server = useServerWithStreets();

async function createCuratedDraft(stopCount: number, stopFields: object = {}) {
  const editor = await server.signIn('editor');
  const stops = (await createStops(server, stopCount)).map((stop) => ({ ...stop, ...stopFields }));
  const path = `/admin/tours/${randomUUID()}`;
  const response = await editor.api.put(path).send(createTourInput({ stops }));
  return { editor, path, response, tour: response.body as AuthoredTour };
}

test("a published curated tour gives visitors each stop's audio and transcript", async () => {
  const audio = await storeMedia(server, createMp3(2));
  const { editor, path, tour } = await createCuratedDraft(6, {
    audioMediaId: audio.id,
    transcript: 'Text',
  });

  await editor.api.post(`${path}/publish`).expect(200);

  const { body } = await server.api.get(`/tours/${tour.id}`);
  expect(body).toMatchObject({ curated: true, code: null });
  expect(body.stops[0]).toMatchObject({ audio: { id: audio.id }, transcript: 'Text' });
});

test.each([
  [2, { durationMin: 10, limit: 30 }],
  [12, { durationMin: 65, limit: 60 }],
])('publishing %i stops is refused with the duration and the limit', async (stopCount, details) => {
  const { editor, path } = await createCuratedDraft(stopCount);

  const response = await editor.api.post(`${path}/publish`);

  expect(response.body).toMatchObject({ code: 'duration_out_of_range', details });
});

test('a save cannot shorten a published curated tour below 30 minutes', async () => {
  const { editor, path } = await createCuratedDraft(6);
  const tour = (await editor.api.post(`${path}/publish`)).body as AuthoredTour;

  const response = await editor.api
    .put(path)
    .send(createTourEditInput(tour, { stops: tour.stops.slice(2) }));

  expect(response.body.code).toBe('duration_out_of_range');
});

test("a picture is refused as a stop's audio", async () => {
  const picture = await storeMedia(server);

  const { response } = await createCuratedDraft(2, { audioMediaId: picture.id });

  expect(response.body.code).toBe('media_not_found');
});

test('an unknown topic is refused', async () => {
  const { api } = await server.signIn('editor');

  const response = await api
    .put(`/admin/tours/${randomUUID()}`)
    .send(createTourInput({ topicId: randomUUID() }));

  expect(response.body.code).toBe('topic_not_found');
});

test("a curated tour outlives its editor's account, and another editor can edit it", async () => {
  const { editor, path, tour } = await createCuratedDraft(2);
  const colleague = await server.signIn('editor');

  await editor.api.delete('/me').expect(202);

  await colleague.api.put(path).send(createTourEditInput(tour)).expect(200);
});

test("the curated operations do not reach an educator's tour, nor the reverse", async () => {
  const { editor, tour: curatedTour } = await createCuratedDraft(2);
  const ownTour = await createDraftTour(server, editor);

  await editor.api.delete(`/admin/tours/${ownTour.id}`).expect(404);
  await editor.api.delete(`/tours/${curatedTour.id}`).expect(404);
});

test('each change to a curated tour is recorded', async () => {
  const { editor, path, tour } = await createCuratedDraft(6);

  await editor.api.put(path).send(createTourEditInput(tour));
  await editor.api.post(`${path}/publish`);
  await editor.api.post(`${path}/unpublish`);
  await editor.api.delete(path);

  expect(await listChangeActions(server, tour.id)).toEqual([
    'created',
    'updated',
    'published',
    'unpublished',
    'deleted',
  ]);
});

test("changes to an educator's tour are not recorded", async () => {
  const tour = await createDraftTour(server, await server.signIn());

  expect(await listChangeActions(server, tour.id)).toEqual([]);
});
