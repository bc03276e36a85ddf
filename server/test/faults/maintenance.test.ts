import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { deleteStaleBundles } from '../../src/bundles/storage.js';
import { runMaintenance } from '../../src/maintenance.js';
import { createOrphanMarkers } from '../../src/media/orphans.js';
import { createTemporaryPath, isExistingPath, listDirectory } from '../../src/storage/files.js';
import { createEmail, requestCode } from '../support/emailCodes.js';
import { storeMedia } from '../support/mediaFixtures.js';
import { backdateDirectory } from '../support/storageFiles.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const resolveStoragePath = (name = '') => path.join(server.context.config.storageDirectory, name);
const listMediaFiles = () => listDirectory(resolveStoragePath('media'));

async function runMaintenanceNextDay() {
  await backdateDirectory(resolveStoragePath());
  await runMaintenance(server.context);
}

describe('media files without a row', () => {
  beforeEach(() => rm(resolveStoragePath('media'), { recursive: true, force: true }));

  async function failBeforeRow() {
    await server.pool.query('ALTER TABLE media ADD CONSTRAINT refuse CHECK (false) NOT VALID');
    await expect(storeMedia(server)).rejects.toThrow('refuse');
    await server.pool.query('ALTER TABLE media DROP CONSTRAINT refuse');
  }

  it('are removed after a failed insert', async () => {
    await failBeforeRow();
    await runMaintenanceNextDay();
    expect(await listMediaFiles()).toEqual([]);
  });

  it('stay while their upload may still be running', async () => {
    await failBeforeRow();
    await runMaintenance(server.context);
    expect(await listMediaFiles()).toHaveLength(2);
  });

  it('stay when DATABASE_URL names a database that never had them', async () => {
    await storeMedia(server);
    await server.pool.query('DELETE FROM media');
    await runMaintenanceNextDay();
    expect(await listMediaFiles()).toHaveLength(2);
  });

  it('do not include those whose row was committed just before a crash', async () => {
    await storeMedia(server);
    await createOrphanMarkers(resolveStoragePath(), await listMediaFiles());
    await runMaintenanceNextDay();
    expect(await listMediaFiles()).toHaveLength(2);
  });
});

it.each([
  ['media-markers/orphan.jpg', 'media/orphan.jpg'],
  ['directory-markers/streets%2Forphan', 'streets/orphan/streets.osm.pbf'],
])('takes the stored marker %s to mean %s', async (markerName, fileName) => {
  const filePaths = [markerName, fileName].map(resolveStoragePath);
  for (const filePath of filePaths) {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, '');
  }
  await runMaintenanceNextDay();
  expect(await Promise.all(filePaths.map(isExistingPath))).toEqual([false, false]);
});

it('removes an abandoned temporary file', async () => {
  const filePath = await createTemporaryPath(resolveStoragePath());
  await writeFile(filePath, 'partial');
  await runMaintenanceNextDay();
  expect(await isExistingPath(filePath)).toBe(false);
});

it('skips a foreign entry among the bundles', async () => {
  await mkdir(resolveStoragePath('bundles/lost+found'), { recursive: true });
  await expect(deleteStaleBundles(server.context)).resolves.toBeUndefined();
});

it.each([
  ['sessions', 'expires_at = now()'],
  ['email_codes', 'expires_at = now()'],
  ['rate_limits', 'expire = 0'],
])('purges the expired rows of %s', async (table, assignment) => {
  await server.signIn();
  await requestCode(server, createEmail());
  await server.pool.query(`UPDATE ${table} SET ${assignment}`);

  await runMaintenance(server.context);

  expect((await server.pool.query(`SELECT FROM ${table}`)).rowCount).toBe(0);
});

it.each(['sessions', 'email_codes', 'rate_limits'])('keeps the valid rows of %s', async (table) => {
  await server.signIn();
  await requestCode(server, createEmail());

  await runMaintenance(server.context);

  expect((await server.pool.query(`SELECT FROM ${table}`)).rowCount).toBeGreaterThan(0);
});
