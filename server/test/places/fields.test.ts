import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { queryRows } from '../../src/database/queries.js';
import { exportPlaces } from '../../src/place-import/exportPlaces.js';
import { importPlaces } from '../../src/place-import/importPlaces.js';
import { insertTour } from '../support/fixtures.js';
import { COMPLETE_PLACE_FIELDS, createCompletePlace } from '../support/placeInput.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const { title, summary, body, person, creditEn, ...untranslatedFields } = COMPLETE_PLACE_FIELDS;
const EXPECTED_ENGLISH_CONTENT = {
  ...untranslatedFields,
  title: title.en,
  summary: summary.en,
  body: body.en,
  credit: creditEn,
  person: { ...person, fate: person.fate.en, fateLanguage: 'en' },
};

const createPlace = async () => createCompletePlace(server, await server.signIn('editor'));

test('every published_* view has all columns of its table', async () => {
  const missingColumns = await queryRows(
    server.pool,
    `SELECT views.table_name, columns.column_name
     FROM information_schema.views JOIN information_schema.columns
       ON views.table_name = 'published_' || columns.table_name
     EXCEPT SELECT table_name, column_name FROM information_schema.columns`,
  );

  expect(missingColumns).toEqual([]);
});

test('an editor reads back every field', async () => {
  expect(await createPlace()).toMatchObject(COMPLETE_PLACE_FIELDS);
});

test('a visitor gets every field', async () => {
  const { id } = await createPlace();

  const response = await server.api.get(`/places/${id}`).set('Accept-Language', 'en');

  expect(response.body).toMatchObject(EXPECTED_ENGLISH_CONTENT);
});

test("a tour's stop, which its bundle holds, has every field", async () => {
  const { id } = await createPlace();
  const tour = await insertTour(server.pool, [{ place_id: id }], { language: 'en' });

  const response = await server.api.get(`/tours/${tour.id}`);

  expect(response.body.stops[0].place).toMatchObject(EXPECTED_ENGLISH_CONTENT);
});

test('an export restores every field of a deleted place', async () => {
  const editor = await server.signIn('editor');
  const address = `Gasse ${randomUUID()}`;
  const { id } = await createCompletePlace(server, editor, { address });
  const file = await exportPlaces(server.pool);
  await server.pool.query('DELETE FROM places WHERE id = $1', [id]);

  await importPlaces(server.context, file);

  const { rows } = await server.pool.query('SELECT id FROM places WHERE address = $1', [address]);
  const response = await editor.api.get(`/admin/places/${rows[0].id}`);
  expect(response.body).toMatchObject({ ...COMPLETE_PLACE_FIELDS, address });
});
