import { randomUUID } from 'node:crypto';

import { beforeAll, expect, it } from 'vitest';

import { adminHistoricalMapSchema } from '../../src/historical-maps/adminSchemas.js';
import { fetchOnlyMap, getTileUrl, importMap, MAP_CENTER } from '../support/historicalMaps.js';
import { useTestServer, type Account } from '../support/testServer.js';

const server = useTestServer();
let editor: Account;

beforeAll(async () => {
  editor = await server.signIn('editor');
  await importMap(server);
});

async function editMap(changes: object) {
  const listResponse = await editor.api.get('/admin/historical-maps');
  const map = adminHistoricalMapSchema.parse(listResponse.body[0]);
  return editor.api
    .put(`/admin/historical-maps/${map.id}`)
    .send({ ...map, mutationId: randomUUID(), ...changes });
}

it('shows visitors the corrected title and credit, also after another import', async () => {
  await editMap({ title: { de: 'Vogelschauplan' }, credit: 'Stadtarchiv' });
  await importMap(server, { year: 1801 });

  expect(await fetchOnlyMap(server)).toMatchObject({
    title: 'Vogelschauplan',
    credit: 'Stadtarchiv',
    year: 1801,
  });
});

it('serves neither a hidden map nor its cached tiles until it is shown again', async () => {
  const tileUrl = getTileUrl(await fetchOnlyMap(server), MAP_CENTER, 17);
  await server.api.get(tileUrl).expect(200);

  await editMap({ isHidden: true });
  await server.api.get('/historical-maps').expect(200, []);
  await server.api.get(tileUrl).expect(404);

  await editMap({ isHidden: false });
  await server.api.get(tileUrl).expect(200);
});

it('distinguishes a retry from a stale edit', async () => {
  const mutationId = randomUUID();
  const { body } = await editMap({ mutationId });
  const revision = body.revision - 1;

  expect((await editMap({ revision, mutationId })).body).toEqual(body);
  expect((await editMap({ revision })).body.code).toBe('revision_conflict');
});

it('refuses a blank credit', async () => {
  expect((await editMap({ credit: ' ' })).body.details.fields).toMatchObject([{ field: 'credit' }]);
});

it('records who changed the map', async () => {
  const { body } = await editMap({ credit: 'Historisches Museum' });

  expect((await editor.api.get('/admin/changes')).body.items[0]).toMatchObject({
    actorId: editor.user.id,
    action: 'updated',
    subjectId: body.id,
  });
});

it('shows the thumbnail of a hidden map to editors only', async () => {
  const { thumbnailUrl } = await fetchOnlyMap(server);
  const { body: jpeg } = await server.api.get(thumbnailUrl).expect(200);

  const { body: savedMap } = await editMap({ isHidden: true });

  await server.api.get(thumbnailUrl).expect(404);
  expect(savedMap.thumbnailUrl).toBe(`data:image/jpeg;base64,${jpeg.toString('base64')}`);
  expect((await editor.api.get('/admin/historical-maps')).body).toEqual([savedMap]);
  await editMap({ isHidden: false });
});
