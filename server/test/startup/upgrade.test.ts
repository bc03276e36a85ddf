import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

import sharp from 'sharp';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';

import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdministration.js';
import { loadConfig } from '../../src/config.js';
import { connectClient } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { startInstance, type TestServer } from '../support/testServer.js';

const FIXTURE_DIRECTORY = fileURLToPath(new URL('../fixtures/release-1.0.0', import.meta.url));
/** The token of the one session in the dump. */
const SESSION_TOKEN = 'lo5GtneNbzkPS2OlVMyW-Ypl81nobJOzx-A9lA-aiF8';

const responsesText = await readFile(path.join(FIXTURE_DIRECTORY, 'responses.json'), 'utf8');
/** The server may calculate a stored tour's route again. */
const ROUTE_FIELDS = ['distanceM', 'legDistanceM', 'routePoint', 'polylineIndex'];
const RESPONSES: Record<string, object> = JSON.parse(responsesText, (field, value) =>
  ROUTE_FIELDS.includes(field) ? undefined : value,
);
const FILE_URLS = [...new Set(responsesText.match(/\/(media|historical-maps)\/[^"{]+\.\w+/g))];
const TOUR_PATHS = Object.keys(RESPONSES).filter((urlPath) => urlPath.startsWith('/tours/'));

const template = inject('templateDatabase');
const databaseUrl = replaceDatabaseName(template.url, `${template.name}_upgrade`);
let storageDirectory: string;
let server: TestServer;

async function restoreDatabase(): Promise<void> {
  const dump = gunzipSync(await readFile(path.join(FIXTURE_DIRECTORY, 'database.sql.gz')));
  await createDatabaseIfMissing(databaseUrl);
  const client = await connectClient(databaseUrl);
  try {
    // `\restrict` and `\unrestrict` are commands of psql, not SQL.
    await client.query(dump.toString().replace(/^\\(un)?restrict .*$/gm, ''));
    await client.query("UPDATE public.sessions SET expires_at = now() + interval '1 day'");
    // As release 1.0.0 stored a flat number and a range.
    await client.query(
      `INSERT INTO public.addresses (street_id, house_number, house_number_key, covered_numbers, lat, lon)
       SELECT (SELECT min(id) FROM public.streets), number, number, covered_numbers::text[], 50.11, 8.68
       FROM (VALUES ('903-3', '{903,3}'), ('905-907', '{905,907}')) AS input (number, covered_numbers)`,
    );
  } finally {
    await client.end();
  }
}

beforeAll(async () => {
  await restoreDatabase();
  storageDirectory = await mkdtemp(path.join(tmpdir(), 'stadtspur-test-'));
  const archivePath = path.join(FIXTURE_DIRECTORY, 'storage.tar.gz');
  execFileSync('tar', ['-xzf', archivePath, '-C', storageDirectory]);
  await migrateDatabase(databaseUrl);
  server = await startInstance(
    loadConfig({
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      PUBLIC_URL: 'https://stadtspur.example.org',
      LOG_LEVEL: 'error',
    }),
  );
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
  await rm(storageDirectory, { recursive: true, force: true });
});

test.each(Object.entries(RESPONSES))(
  'GET %s has every field and value that release 1.0.0 answered',
  async (urlPath, expectedBody) => {
    const { body } = await server.api
      .get(urlPath)
      .set('Accept-Language', 'de')
      .auth(SESSION_TOKEN, { type: 'bearer' })
      .expect(200);

    expect(body).toMatchObject(expectedBody);
  },
);

test.each(FILE_URLS)('the file %s is served', async (url) => {
  expect((await server.api.get(url)).status).toBe(200);
});

test.each(TOUR_PATHS)('the bundle of %s is built', async (tourPath) => {
  expect((await server.api.get(`${tourPath}/bundle`)).type).toBe('application/zip');
});

test('the tiles of the historical map are served', async () => {
  const { body: maps } = await server.api.get('/historical-maps');
  const tileUrl = maps[0].tileUrlTemplate.replace('{z}/{x}/{y}', '15/17173/11097');

  const { body: tile } = await server.api.get(tileUrl).expect(200);

  // A missing tile would be transparent, and have no entropy.
  expect((await sharp(tile).stats()).entropy).toBeGreaterThan(1);
});

test('the stored graph calculates a route', async () => {
  const points = [
    { lat: 50.1104, lon: 8.6821 },
    { lat: 50.1135, lon: 8.6787 },
  ];

  const { body } = await server.api.post('/route').send({ points }).expect(200);

  expect(body.distanceM).toBeGreaterThan(400);
});

test('search finds a stored place', async () => {
  const { text } = await server.api.get('/search').query({ q: 'Paulskirche' }).expect(200);

  expect(text).toContain('Paulskirche');
});

test('search finds a stored place by its edited text', async () => {
  await server.pool.query(
    "UPDATE places SET inscription = 'Zinnfiguren' WHERE title_de LIKE '%Paulskirche%'",
  );

  const { text } = await server.api.get('/search').query({ q: 'Zinnfiguren' }).expect(200);

  expect(text).toContain('Paulskirche');
});

test('a stored flat number covers only its house, and a range all of its houses', async () => {
  const { rows } = await server.pool.query(
    "SELECT covered_numbers FROM addresses WHERE house_number IN ('903-3', '905-907') ORDER BY house_number",
  );

  expect(rows).toEqual([{ covered_numbers: ['903'] }, { covered_numbers: ['905', '907'] }]);
});

test("the tour's report is still open", async () => {
  const editor = await server.signIn('editor');

  expect((await editor.api.get('/admin/reports')).text).toContain('Beispielmeldung');
});
