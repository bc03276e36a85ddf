import { beforeAll, describe, expect, it } from 'vitest';

import { insertPlace } from '../support/fixtures.js';
import { uploadPicture } from '../support/proposals.js';
import { useTestServer, type Account } from '../support/testServer.js';

const server = useTestServer();
const placeIdsByGap: Record<string, string> = {};
let editor: Account;

async function insertPlaceWithPicture(credit: string | null, altText: string | null) {
  const { id } = await insertPlace(server.pool, { body_de: null });
  const mediaId = await uploadPicture(editor);
  await server.pool.query('UPDATE media SET credit = $2, alt_text_de = $3 WHERE id = $1', [
    mediaId,
    credit,
    altText,
  ]);
  await server.pool.query(
    'INSERT INTO place_media (place_id, media_id, sort_index) VALUES ($1, $2, 0)',
    [id, mediaId],
  );
  return id;
}

beforeAll(async () => {
  const { pool } = server;
  editor = await server.signIn('editor');
  const untranslated = { body_de: 'Text', body_en: null };
  placeIdsByGap.english = (await insertPlace(pool, untranslated)).id;
  const person = { kind: 'person', body_de: null, fate_de: 'Flucht 1938' };
  placeIdsByGap.englishFate = (await insertPlace(pool, person)).id;
  placeIdsByGap.position = (await insertPlace(pool, { body_de: null, is_geocoded: true })).id;
  placeIdsByGap.credit = await insertPlaceWithPicture(null, 'Ein Haus');
  placeIdsByGap.description = await insertPlaceWithPicture('Stadtarchiv', null);
  await insertPlace(pool, { ...untranslated, status: 'archived' });
  await insertPlace(pool, { ...untranslated, status: 'pending' });
  await server.api.post(`/places/${placeIdsByGap.english}/corrections`).send({ text: 'Falsch' });
});

it('counts the pending items', async () => {
  const { body } = await editor.api.get('/admin/overview');
  expect(body.pendingCounts).toEqual({ proposals: 1, corrections: 1, reportedTours: 0 });
});

describe.each(['english', 'englishFate', 'credit', 'description', 'position'])(
  'the gap %s',
  (gap) => {
    it('is counted', async () => {
      expect((await editor.api.get('/admin/overview')).body.gapCounts[gap]).toBe(1);
    });

    it('filters the list of places', async () => {
      const { body } = await editor.api.get('/admin/places').query({ gap });
      expect(body.items).toMatchObject([{ id: placeIdsByGap[gap] }]);
    });
  },
);

it('stops counting a position that an editor has confirmed', async () => {
  const { id } = await insertPlace(server.pool, { is_geocoded: true });
  await editor.api.post(`/admin/places/${id}/confirm-position`).expect(200);
  expect((await editor.api.get('/admin/overview')).body.gapCounts.position).toBe(1);
});

it("lists an import's counts in the change history", async () => {
  const { rows } = await server.pool.query('SELECT key FROM topics LIMIT 1');
  const csv = `topic,category,title_de,lat,lon,period_start
${rows[0].key},sites,Neues Haus,50.12,8.69,1848
${rows[0].key},sites,Ohne Position,,,1848`;
  await editor.api
    .post('/admin/place-imports')
    .field('dryRun', 'false')
    .attach('file', Buffer.from(csv), 'a.csv')
    .expect(200);
  const { body } = await editor.api.get('/admin/changes');
  expect(body.items[0].importCounts).toMatchObject({ created: 1, refused: 1 });
});
