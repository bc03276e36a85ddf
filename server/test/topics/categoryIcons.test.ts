import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { renderPinMarkers } from '../../src/markers/topicMarkers.js';
import { adminTopicSchema } from '../../src/topics/adminSchemas.js';
import { topicSchema } from '../../src/topics/schemas.js';
import { useTestServer } from '../support/testServer.js';
import { createTopicInput } from '../support/topicInput.js';

const server = useTestServer();

async function createTopic() {
  const editor = await server.signIn('editor');
  const path = `/admin/topics/${randomUUID()}`;
  const saveTopic = async (input: object) =>
    adminTopicSchema.parse((await editor.api.put(path).send(input).expect(200)).body);
  const categories = [{ name: { en: 'Memorials' }, icon: 'leaf' }, { name: { en: 'Sites' } }];
  return { topic: await saveTopic(createTopicInput({ categories })), saveTopic };
}

it('publishes pins for a category with an icon, and for no other', async () => {
  const { topic } = await createTopic();
  const topics = topicSchema.array().parse((await server.api.get('/topics')).body);
  const categories = topics.find(({ id }) => id === topic.id)?.categories;

  expect(categories?.map(({ markers }) => markers)).toEqual([
    await renderPinMarkers({ color: topic.color, icon: 'leaf' }),
    undefined,
  ]);
});

it.each([
  [undefined, 'leaf'],
  [null, null],
])('a save with the icon %s leaves %s', async (icon, expectedIcon) => {
  const { topic, saveTopic } = await createTopic();
  const categories = topic.categories.map((category) => ({ ...category, icon }));

  const saved = await saveTopic({ ...topic, categories, mutationId: randomUUID() });

  expect(saved.categories[0]?.icon).toBe(expectedIcon);
});
