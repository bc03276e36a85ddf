import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { deleteOrphanedDirectories } from '../../src/deleteOrphanedDirectories.js';
import { listDirectory } from '../../src/storage/files.js';
import { importStreets } from '../../src/streets/importStreets.js';
import { findStreetVersion } from '../../src/streets/queries.js';
import { getStreetsDirectory } from '../../src/streets/storage.js';
import { startSecondInstance } from '../support/instances.js';
import { backdateDirectory } from '../support/storageFiles.js';
import { getStreetFixturePath, importStreetFixture } from '../support/streets.js';
import { useTestServer, type TestServer } from '../support/testServer.js';

const GRID_POINTS = [
  { lat: 50.109, lon: 8.683 },
  { lat: 50.111, lon: 8.687 },
];
const SINGLE_STREET_POINTS = [
  { lat: 50.15, lon: 8.601 },
  { lat: 50.15, lon: 8.603 },
];

const server = useTestServer();
beforeEach(() => importStreetFixture(server.context));

async function getRouteStatus({ api }: TestServer, points: object[]): Promise<number> {
  return (await api.post('/route').send({ points })).status;
}

test('an unchanged file is skipped', async () => {
  expect(await importStreetFixture(server.context)).toEqual({ isChanged: false });
});

test('a second instance uses a new import in its next request', async () => {
  const secondInstance = await startSecondInstance(server);
  // Enough requests to load the first graph on every thread of the engine.
  await Promise.all(Array.from({ length: 16 }, () => getRouteStatus(secondInstance, GRID_POINTS)));

  await importStreetFixture(server.context, 'singleStreet');

  expect(await getRouteStatus(secondInstance, SINGLE_STREET_POINTS)).toBe(200);
  expect(await getRouteStatus(secondInstance, GRID_POINTS)).toBe(422);
  expect((await secondInstance.api.get('/search?q=Mainkai')).body).toEqual([]);
});

test.each([
  ['is cut off', (bytes: Buffer) => bytes.subarray(0, -40)],
  ['is no PBF', () => Buffer.from('<osm version="0.6"></osm>')],
  ['is empty', () => Buffer.alloc(0)],
])('a file that %s is refused, and the previous streets stay', async (_problem, corrupt) => {
  const brokenPath = path.join(server.context.config.storageDirectory, 'broken.osm.pbf');
  await writeFile(brokenPath, corrupt(await readFile(getStreetFixturePath())));

  await expect(importStreets(server.context, brokenPath, () => undefined)).rejects.toThrow(
    'broken.osm.pbf',
  );
  expect(await getRouteStatus(server, GRID_POINTS)).toBe(200);
});

test('the same file restores a lost graph', async () => {
  await rm(getStreetsDirectory(server.context.config.storageDirectory), { recursive: true });
  expect(await server.context.routingEngine.isAvailable()).toBe(false);

  await importStreetFixture(server.context);
  expect(await server.context.routingEngine.isAvailable()).toBe(true);
});

describe('a replaced graph', () => {
  async function listVersionsAfterCleanup(): Promise<string[]> {
    await deleteOrphanedDirectories(server.context);
    return listDirectory(getStreetsDirectory(server.context.config.storageDirectory));
  }

  test('outlasts two imports, since a running backup may name it', async () => {
    const dumpedVersion = await findStreetVersion(server.pool);
    await backdateDirectory(server.context.config.storageDirectory);

    await importStreetFixture(server.context, 'singleStreet');
    await importStreetFixture(server.context, 'shortcuts');

    expect(await listVersionsAfterCleanup()).toContain(dumpedVersion);
  });

  test('is removed after the grace period', async () => {
    await importStreetFixture(server.context, 'singleStreet');
    await importStreetFixture(server.context);
    await backdateDirectory(server.context.config.storageDirectory);

    expect(await listVersionsAfterCleanup()).toEqual([await findStreetVersion(server.pool)]);
  });
});
