import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, expect, inject, it, onTestFinished } from 'vitest';

import {
  dropDatabase,
  isExistingDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdministration.js';
import { prepareDevData } from '../../dev/devData.js';
import { isExistingPath } from '../../src/storage/files.js';
import { insertPlace } from '../support/fixtures.js';
import { storeMedia } from '../support/mediaFixtures.js';
import { startTestServer, type TestServer } from '../support/testServer.js';

function createUnusedLocation() {
  const template = inject('templateDatabase');
  const name = `${template.name}_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(template.url, name);
  const storageDirectory = path.join(tmpdir(), name);
  onTestFinished(async () => {
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true, force: true });
  });
  return { databaseUrl, storageDirectory };
}

async function startUnmarkedServer() {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await server.pool.query('UPDATE schema_migrations SET run_on = now()');
  return server;
}

/** Leaves the traces that the dev server of 1.0.0 left in any database. */
async function seedWithoutMarker(server: TestServer) {
  await server.signIn('educator', 'educator@example.org');
  await server.pool.query('CREATE TABLE dev_seed_runs AS SELECT now() AS finished_at');
  await storeMedia(server);
}

it('accepts what it created, and empties it on reset', async () => {
  const location = createUnusedLocation();
  const filePath = path.join(location.storageDirectory, 'file');
  await prepareDevData(location);
  await writeFile(filePath, '');

  await prepareDevData(location);
  expect(await isExistingPath(filePath)).toBe(true);

  await prepareDevData(location, { reset: true });
  expect(await isExistingPath(filePath)).toBe(false);
});

it.each([false, true])('refuses a deployed database with reset = %s', async (reset) => {
  const { databaseUrl } = (await startUnmarkedServer()).context.config;
  const location = { ...createUnusedLocation(), databaseUrl };

  await expect(prepareDevData(location, { reset })).rejects.toThrow('DATABASE_URL');

  expect(await isExistingDatabase(databaseUrl)).toBe(true);
});

it('refuses a foreign storage directory before it creates a database', async () => {
  const location = createUnusedLocation();
  await mkdir(location.storageDirectory);

  await expect(prepareDevData(location, { reset: true })).rejects.toThrow('STORAGE_DIRECTORY');

  expect(await isExistingDatabase(location.databaseUrl)).toBe(false);
});

describe('after the dev server of 1.0.0', () => {
  it('accepts the database and directory that it created', async () => {
    const server = await startUnmarkedServer();
    await seedWithoutMarker(server);

    await expect(prepareDevData(server.context.config)).resolves.toBeUndefined();
  });

  it.each<[string, (server: TestServer) => Promise<unknown>]>([
    ['an editor', (server) => server.signIn('editor')],
    ['a place', (server) => insertPlace(server.pool)],
    [
      'been migrated earlier',
      ({ pool }) => pool.query(`UPDATE schema_migrations SET run_on = now() - interval '1 hour'`),
    ],
  ])('refuses a database that it seeded, but that had %s', async (_name, deploy) => {
    const server = await startUnmarkedServer();
    await deploy(server);
    await seedWithoutMarker(server);

    await expect(prepareDevData(server.context.config)).rejects.toThrow('DATABASE_URL');
  });

  it('refuses a directory that also holds the media of another database', async () => {
    const server = await startUnmarkedServer();
    const { config } = server.context;
    await seedWithoutMarker(server);
    await writeFile(path.join(config.storageDirectory, 'media', `${randomUUID()}.jpg`), '');

    await expect(prepareDevData(config)).rejects.toThrow('STORAGE_DIRECTORY');
  });
});
