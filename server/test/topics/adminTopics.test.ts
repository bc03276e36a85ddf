import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { adminTopicSchema, type AdminTopic } from '../../src/topics/adminSchemas.js';
import type { Topic } from '../../src/topics/schemas.js';
import { insertPlace, insertTour } from '../support/fixtures.js';
import { countLockWaiters } from '../support/locks.js';
import { createMp3, storeMedia } from '../support/mediaFixtures.js';
import { useTestServer, type Account } from '../support/testServer.js';
import { createTopicInput } from '../support/topicInput.js';

const server = useTestServer();
let editor: Account;

beforeAll(async () => {
  editor = await server.signIn('editor');
});

const putTopic = (id: string, input: object) => editor.api.put(`/admin/topics/${id}`).send(input);

const editTopic = (topic: AdminTopic, changes: object) =>
  putTopic(topic.id, { ...topic, mutationId: randomUUID(), ...changes });

async function createTopic(overrides?: object): Promise<AdminTopic> {
  const response = await putTopic(randomUUID(), createTopicInput(overrides)).expect(200);
  return adminTopicSchema.parse(response.body);
}

async function fetchPublicTopics(): Promise<Topic[]> {
  return (await server.api.get('/topics').set('Accept-Language', 'en')).body;
}

const findPublicTopic = async (id: string) =>
  (await fetchPublicTopics()).find((topic) => topic.id === id);

async function fetchTopicIds(): Promise<string[]> {
  return (await editor.api.get('/admin/topics')).body.map(({ id }: AdminTopic) => id);
}

const insertTopicPlace = (topic: AdminTopic, columns: object = {}) =>
  insertPlace(server.pool, { topic_id: topic.id, category: topic.categories[0]?.key, ...columns });

describe('creating a topic', () => {
  it('shows it to visitors last, with markers and a sensitive category', async () => {
    await createTopic();
    const { id } = await createTopic({
      title: { en: 'Trade fairs' },
      categories: [{ name: { en: 'Memorials' }, isSensitive: true }],
    });

    expect((await fetchPublicTopics()).at(-1)).toMatchObject({
      id,
      title: 'Trade fairs',
      categories: [{ key: 'memorials', name: 'Memorials', isSensitive: true }],
      markers: { pin: expect.stringMatching(/^data:image\/png/) },
    });
  });

  it('lists a draft for editors only', async () => {
    const { id } = await createTopic({ status: 'draft' });

    expect(await fetchTopicIds()).toContain(id);
    expect(await findPublicTopic(id)).toBeUndefined();
  });

  it('derives distinct keys from similar and from non-Latin names', async () => {
    const names = ['Höfe & Plätze', 'Höfe, Plätze', 'Дворы'];
    const categories = names.map((de) => ({ name: { de } }));

    const topics = await Promise.all([
      createTopic({ title: { de: 'Große Brände' }, categories }),
      createTopic({ title: { de: 'Grosse Brände' }, categories }),
    ]);

    expect(topics.map(({ key }) => key).sort()).toEqual(['grosse-braende', 'grosse-braende-2']);
    expect(topics[0].categories.map(({ key }) => key)).toEqual([
      'hoefe-plaetze',
      'hoefe-plaetze-2',
      'key',
    ]);
  });

  it('answers a retry with the stored topic', async () => {
    const [id, input] = [randomUUID(), createTopicInput()];
    const firstResponse = await putTopic(id, input).expect(200);

    await putTopic(id, input).expect(200, firstResponse.body);
  });

  it('stores the cover with its caption and credit', async () => {
    const media = await storeMedia(server);
    const { id } = await createTopic({
      cover: { id: media.id, caption: { en: 'The harbour' }, credit: 'City archive' },
    });

    expect((await findPublicTopic(id))?.cover).toMatchObject({
      url: media.url,
      caption: 'The harbour',
      credit: 'City archive',
    });
  });

  it('refuses a cover that is no image', async () => {
    const { id } = await storeMedia(server, createMp3(1));

    const response = await putTopic(randomUUID(), createTopicInput({ cover: { id } }));

    expect(response.body.code).toBe('media_not_found');
  });

  it.each([
    ['title', { title: {} }],
    ['color', { color: 'red' }],
    ['categories', { categories: [] }],
    ['periodEnd', { periodStart: 1849, periodEnd: 1848 }],
  ])('names an invalid %s', async (field, overrides) => {
    const response = await putTopic(randomUUID(), createTopicInput(overrides)).expect(400);

    expect(response.body.details.fields).toMatchObject([{ field }]);
  });
});

describe('editing a topic', () => {
  it('keeps the keys when names change', async () => {
    const topic = await createTopic();
    const categories = [{ key: 'hoefe-plaetze', name: { de: 'Märkte' } }];

    const response = await editTopic(topic, { title: { de: 'Handel' }, categories });

    expect(response.body).toMatchObject({ key: topic.key, title: { de: 'Handel' }, categories });
  });

  it('accepts only one of two edits of the same revision', async () => {
    const topic = await createTopic();

    const responses = await Promise.all(['star', 'book'].map((icon) => editTopic(topic, { icon })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('removes a category without places', async () => {
    const topic = await createTopic();

    const response = await editTopic(topic, { categories: [{ name: { en: 'Halls' } }] });

    expect(response.body.categories).toMatchObject([{ key: 'halls' }]);
  });

  it('refuses to remove the category of an archived place', async () => {
    const topic = await createTopic();
    await insertTopicPlace(topic, { status: 'archived' });

    const response = await editTopic(topic, { categories: [{ name: { en: 'Halls' } }] });

    expect(response.body.code).toBe('category_in_use');
  });

  it('refuses to remove a category that is getting its first place', async () => {
    const topic = await createTopic();
    const transaction = await server.pool.connect();
    await transaction.query('BEGIN');
    await insertPlace(transaction, { topic_id: topic.id, category: topic.categories[0]?.key });

    const removal = Promise.resolve(editTopic(topic, { categories: [{ name: { de: 'Neu' } }] }));
    await expect.poll(() => countLockWaiters(server.pool), { timeout: 10_000 }).toBe(1);
    await transaction.query('COMMIT');
    transaction.release();

    expect((await removal).body.code).toBe('category_in_use');
  });

  it('takes the stops of an unpublished topic out of a tour and its duration', async () => {
    const topic = await createTopic();
    const places = [
      await insertPlace(server.pool),
      await insertPlace(server.pool),
      await insertTopicPlace(topic, { lat: 50.12 }),
    ];
    const tour = await insertTour(
      server.pool,
      places.map(({ id }) => ({ place_id: id })),
    );

    await editTopic(topic, { status: 'draft' }).expect(200);

    const { body } = await server.api.get(`/tours/${tour.id}`);
    expect([body.stops.length, body.durationMin]).toEqual([2, 10]);
  });

  it('records who created, published and unpublished it', async () => {
    const topic = await createTopic();
    await editTopic(topic, { status: 'draft' });

    const response = await editor.api.get(`/admin/changes?subjectId=${topic.id}`);

    expect(response.body.items).toMatchObject(
      ['unpublished', 'updated', 'published', 'created'].map((action) => ({
        action,
        actorId: editor.user.id,
      })),
    );
  });
});

describe('ordering topics', () => {
  it('changes the order that visitors see', async () => {
    await createTopic();
    const { id } = await createTopic();
    const topicIds = (await fetchTopicIds()).toReversed();

    await editor.api.put('/admin/topic-order').send({ topicIds }).expect(200);

    expect((await fetchPublicTopics())[0]?.id).toBe(id);
  });

  it('causes no conflict for an edit that began before it', async () => {
    await createTopic();
    const topic = await createTopic();
    const topicIds = (await fetchTopicIds()).toReversed();
    await editor.api.put('/admin/topic-order').send({ topicIds }).expect(200);

    expect((await editTopic(topic, { color: '#456488' })).status).toBe(200);
  });

  it('answers a conflict when a topic was added in the meantime', async () => {
    const topicIds = await fetchTopicIds();
    await createTopic();

    await editor.api.put('/admin/topic-order').send({ topicIds }).expect(409);
  });
});
