import { afterAll, beforeAll, expect, inject, test } from 'vitest';

import {
  dropDatabase,
  replaceDatabaseName,
  runAdministrativeStatement,
} from '../../dev/databaseAdministration.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { insertPlace } from '../support/fixtures.js';
import { startInstance, useTestServer, type TestServer } from '../support/testServer.js';

const template = inject('templateDatabase');
const databaseName = `${template.name}_settings`;
const databaseUrl = replaceDatabaseName(template.url, databaseName);

const defaultServer = useTestServer();
let server: TestServer;

beforeAll(async () => {
  for (const statement of [
    `CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
    `ALTER DATABASE ${databaseName} SET DateStyle = German`,
  ]) {
    await runAdministrativeStatement(databaseUrl, statement);
  }
  await migrateDatabase(databaseUrl);
  server = await startInstance({ ...defaultServer.context.config, databaseUrl });
  await insertPlace(server.pool, { title_de: 'בית הכנסת' });
  await insertPlace(server.pool, { title_de: 'Анна Иванова', body_de: 'Sie kam aus „Харьков“.' });
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

test.each([
  ['הכנסת', 'בית הכנסת'],
  ['иванова', 'Анна Иванова'],
  ['ИВАН', 'Анна Иванова'],
  ['Ивнаова', 'Анна Иванова'],
  ['харьков', 'Анна Иванова'],
])('with the locale C, "%s" finds %s', async (q, title) => {
  const { body } = await server.api.get('/search').query({ q }).expect(200);

  expect(body).toMatchObject([{ title }]);
});

test('with DateStyle German, timestamps are ISO 8601', async () => {
  const { rows } = await server.pool.query(`SELECT '2026-03-04 05:06Z'::timestamptz AS time`);

  expect(rows).toEqual([{ time: '2026-03-04T05:06:00.000Z' }]);
});
