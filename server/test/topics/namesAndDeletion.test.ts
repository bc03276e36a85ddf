import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { insertPlace, insertTopic, insertTour } from '../support/fixtures.js';
import { useTestServer, type Account } from '../support/testServer.js';
import { createTopicInput } from '../support/topicInput.js';

const server = useTestServer();
let editor: Account;

beforeAll(async () => {
  editor = await server.signIn('editor');
});

const putTopic = (overrides: object, id: string = randomUUID()) =>
  editor.api.put(`/admin/topics/${id}`).send(createTopicInput(overrides));

describe('names', () => {
  beforeAll(() => insertTopic(server.pool));

  it.each([
    { title: { de: 'STADTGESCHICHTE', en: 'Other' } },
    { title: { de: 'City  history' } },
    { shortTitle: { en: 'City history' } },
  ])('refuses %j, which another topic shows', async (overrides) => {
    expect((await putTopic(overrides)).body).toMatchObject({
      code: 'name_taken',
      details: { fields: [{ field: 'title' }] },
    });
  });

  it('refuses two categories with one name', async () => {
    const categories = [{ name: { de: 'Höfe' } }, { name: { de: 'höfe', en: 'Yards' } }];
    expect((await putTopic({ categories })).body).toMatchObject({
      code: 'name_taken',
      details: { fields: [{ field: 'categories' }] },
    });
  });

  it('saves a topic whose name was already repeated', async () => {
    const { id } = await insertTopic(server.pool);
    const title = { de: 'Stadtgeschichte', en: 'City history' };
    await putTopic({ title, revision: 1 }, id).expect(200);
  });
});

describe('deletion', () => {
  it('removes a topic without places, and can be repeated', async () => {
    const { id } = await insertTopic(server.pool);
    await editor.api.delete(`/admin/topics/${id}`).expect(204);
    await editor.api.delete(`/admin/topics/${id}`).expect(204);
    expect((await server.api.get('/topics')).text).not.toContain(id);
  });

  it('refuses a topic with an archived place', async () => {
    const place = await insertPlace(server.pool, { status: 'archived' });
    const { body } = await editor.api.delete(`/admin/topics/${place.topic_id}`);
    expect(body.code).toBe('topic_in_use');
  });

  it.each([
    ['draft', 404],
    ['published', 200],
  ])('leaves the tour of a %s topic answering %i', async (status, expectedStatus) => {
    const topic = await insertTopic(server.pool, { status });
    const stop = { place_id: (await insertPlace(server.pool)).id };
    const tour = await insertTour(server.pool, [stop], { topic_id: topic.id });
    await editor.api.delete(`/admin/topics/${topic.id}`).expect(204);
    await server.api.get(`/tours/${tour.id}`).expect(expectedStatus);
  });
});
