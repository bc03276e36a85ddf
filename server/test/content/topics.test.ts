import { describe, expect, it } from 'vitest';

import { topicSchema } from '../../src/topics/schemas.js';
import { insertPlace, insertTopic, insertTour } from '../support/fixtures.js';
import { storeMedia } from '../support/mediaFixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function listTopics(language = 'de') {
  const response = await server.api.get('/topics').set('Accept-Language', language).expect(200);
  return topicSchema.array().parse(response.body);
}

const findTopic = async (id: string, language?: string) =>
  (await listTopics(language)).find((topic) => topic.id === id);

describe('GET /topics', () => {
  it('translates the title, the categories and the cover', async () => {
    const cover = await storeMedia(server);
    const { id } = await insertTopic(server.pool, { cover_media_id: cover.id });
    expect(await findTopic(id, 'en-GB')).toMatchObject({
      title: 'City history',
      cover: { url: cover.url, caption: 'View' },
      categories: [
        { key: 'sites', name: 'Sites', isSensitive: false },
        { key: 'memorials', name: 'Memorials', isSensitive: true },
      ],
    });
  });

  it('uses the title when there is no short title', async () => {
    const { id } = await insertTopic(server.pool);
    expect((await findTopic(id))?.shortTitle).toBe('Stadtgeschichte');
  });

  it('follows the display order', async () => {
    const second = await insertTopic(server.pool, { sort_index: -1 });
    const first = await insertTopic(server.pool, { sort_index: -2 });
    expect((await listTopics()).slice(0, 2).map(({ id }) => id)).toEqual([first.id, second.id]);
  });

  it('hides a draft', async () => {
    const { id } = await insertTopic(server.pool, { status: 'draft' });
    expect(await findTopic(id)).toBeUndefined();
  });

  it('counts published places only', async () => {
    const { id } = await insertTopic(server.pool);
    for (const status of ['published', 'pending', 'archived']) {
      await insertPlace(server.pool, { topic_id: id, status });
    }
    expect((await findTopic(id))?.placeCount).toBe(1);
  });

  it('counts a tour and its translation once', async () => {
    const place = await insertPlace(server.pool);
    for (const language of ['de', 'en']) {
      await insertTour(server.pool, [{ place_id: place.id }], {
        topic_id: place.topic_id,
        language,
      });
    }
    expect((await findTopic(place.topic_id))?.tourCount).toBe(1);
  });
});
