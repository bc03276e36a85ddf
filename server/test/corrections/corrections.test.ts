import { beforeEach, expect, it } from 'vitest';

import { CORRECTION_LIMIT } from '../../src/corrections/routes.js';
import type { CorrectionPage } from '../../src/corrections/schemas.js';
import { insertPlace } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const INPUT = { text: 'Geboren wurde sie 1896.', email: 'enkel@example.org' };

beforeEach(() => server.pool.query('TRUNCATE corrections, rate_limits'));

const postCorrection = (placeId: string, input: object = INPUT) =>
  server.api.post(`/places/${placeId}/corrections`).send(input);

async function listCorrections(cursor?: string | null): Promise<CorrectionPage> {
  const { api } = await server.signIn('editor');
  return (await api.get('/admin/corrections').query(cursor ? { cursor } : {})).body;
}

it('shows editors the correction of a visitor, with its place', async () => {
  const { id } = await insertPlace(server.pool, { title_de: 'Römer' });
  await postCorrection(id).expect(204);
  expect((await listCorrections()).items).toMatchObject([
    { ...INPUT, placeId: id, placeTitle: 'Römer' },
  ]);
});

it('stores a retried correction without an address once', async () => {
  const { id } = await insertPlace(server.pool);
  await postCorrection(id, { text: INPUT.text }).expect(204);
  await postCorrection(id, { text: INPUT.text }).expect(204);
  expect((await listCorrections()).items).toMatchObject([{ email: null }]);
});

it('deletes the address when an editor marks the correction as done', async () => {
  await postCorrection((await insertPlace(server.pool)).id);
  const { api } = await server.signIn('editor');
  const [correction] = (await listCorrections()).items;
  await api.delete(`/admin/corrections/${correction?.id}`).expect(204);
  expect((await server.pool.query('SELECT email FROM corrections')).rows).toEqual([]);
});

it.each([
  ['text', { text: ' ' }],
  ['text', { text: 'x'.repeat(2001) }],
  ['email', { text: 'x', email: 'no address' }],
])('refuses an invalid %s', async (field, input) => {
  const { body } = await postCorrection((await insertPlace(server.pool)).id, input).expect(400);
  expect(body.details.fields).toMatchObject([{ field }]);
});

it('does not find a place that is not published', async () => {
  const { id } = await insertPlace(server.pool, { status: 'archived' });
  expect((await postCorrection(id)).body.code).toBe('place_not_found');
});

it('limits the corrections from one client address', async () => {
  const { id } = await insertPlace(server.pool);
  await postCorrection(id).expect(204);
  await server.pool.query('UPDATE rate_limits SET points = $1', [CORRECTION_LIMIT.maxCount]);
  expect((await postCorrection(id)).body.code).toBe('rate_limited');
});

it('pages from the oldest correction', async () => {
  const { id } = await insertPlace(server.pool);
  await server.pool.query(
    'INSERT INTO corrections (place_id, text) SELECT $1, generate_series(1, 51)::text',
    [id],
  );
  const { nextCursor } = await listCorrections();
  expect(await listCorrections(nextCursor)).toMatchObject({
    items: [{ text: '51' }],
    nextCursor: null,
  });
});
