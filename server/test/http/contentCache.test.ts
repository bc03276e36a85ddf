import { describe, expect, it } from 'vitest';

import { runInTransaction } from '../../src/database/queries.js';
import { insertPlace, insertTopic, insertTour } from '../support/fixtures.js';
import { startSecondInstance } from '../support/instances.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const renamePlace = (id: string, title: string) =>
  server.pool.query('UPDATE places SET title_de = $2 WHERE id = $1', [id, title]);

const readVersion = async () => (await server.pool.query('SELECT * FROM content_version')).rows;

describe('the content cache', () => {
  it('answers 304 while the response is unchanged', async () => {
    const place = await insertPlace(server.pool);
    const { headers } = await server.api.get(`/places/${place.id}`);
    await insertPlace(server.pool);
    const response = await server.api
      .get(`/places/${place.id}`)
      .set('If-None-Match', String(headers.etag));
    expect(response.status).toBe(304);
  });

  it('shows an edit in the next request on every instance', async () => {
    const place = await insertPlace(server.pool);
    const secondInstance = await startSecondInstance(server);
    const readTitles = () =>
      Promise.all(
        [server, secondInstance].map(
          async ({ api }) => (await api.get(`/places/${place.id}`)).body.title,
        ),
      );

    await readTitles();
    await renamePlace(place.id, 'Neues Rathaus');
    expect(await readTitles()).toEqual(['Neues Rathaus', 'Neues Rathaus']);
  });

  it('shows each edit at once while other requests are in flight', async () => {
    const place = await insertPlace(server.pool);
    const readPlace = () => server.api.get(`/places/${place.id}`).expect(200);
    for (let editIndex = 0; editIndex < 20; editIndex += 1) {
      const concurrentReads = Promise.all(Array.from({ length: 10 }, readPlace));
      await renamePlace(place.id, `Fassung ${editIndex}`);
      expect((await readPlace()).body.title).toBe(`Fassung ${editIndex}`);
      await concurrentReads;
    }
  });

  it.each(['br', 'gzip', 'identity'])(
    'serves the same list with the encoding %s',
    async (encoding) => {
      const topic = await insertTopic(server.pool);
      await Promise.all(
        Array.from({ length: 30 }, () => insertPlace(server.pool, { topic_id: topic.id })),
      );
      const response = await server.api.get('/places').set('Accept-Encoding', encoding);
      expect(response.headers['content-encoding'] ?? 'identity').toBe(encoding);
      expect(response.body).toEqual((await server.api.get('/places')).body);
    },
  );
});

describe('the content version', () => {
  it('does not make a writer wait for an open import transaction', async () => {
    const place = await insertPlace(server.pool);
    const title = await runInTransaction(server.pool, async (transaction) => {
      await insertPlace(transaction);
      await renamePlace(place.id, 'Während des Imports');
      return (await server.api.get(`/places/${place.id}`)).body.title;
    });
    expect(title).toBe('Während des Imports');
  });

  it("stays the same when an educator's tour is saved", async () => {
    const place = await insertPlace(server.pool);
    const { user } = await server.signIn();
    const expectedVersion = await readVersion();
    await insertTour(server.pool, [{ place_id: place.id }], { owner_id: user.id });
    expect(await readVersion()).toEqual(expectedVersion);
  });
});
