import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import pg from 'pg';

import { OperatorError, type Config } from '../src/config.js';
import { connectClient } from '../src/database/connection.js';
import { getMediaDirectory } from '../src/media/storage.js';
import { isExistingPath, listDirectory } from '../src/storage/files.js';
import {
  copyDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  isExistingDatabase,
  runAdministrativeStatement,
} from './databaseAdministration.js';
import { TEST_LOGINS } from './seed.js';

export type DataLocation = Pick<Config, 'databaseUrl' | 'storageDirectory'>;

// A comment on the database is not part of a dump, so a restored copy does not inherit it.
const DATABASE_MARKER = 'Created by the Stadtspur dev server';
const MARKER_FILE_NAME = '.dev-server';

async function hasDatabaseMarker(client: pg.Client): Promise<boolean> {
  const { rowCount } = await client.query(
    `SELECT FROM pg_database
     WHERE datname = current_database() AND shobj_description(oid, 'pg_database') = $1`,
    [DATABASE_MARKER],
  );
  return rowCount === 1;
}

/**
 * The dev server of 1.0.0 set no marker, and seeded any database. In one that it also created, the
 * owner may create databases, and a test login was the first account, right after the migrations.
 */
async function isUnmarkedDevDatabase(client: pg.Client): Promise<boolean> {
  const seedTable = await client.query(`SELECT WHERE to_regclass('dev_seed_runs') IS NOT NULL`);
  if (seedTable.rowCount === 0) return false;
  const { rowCount } = await client.query(
    `SELECT FROM (SELECT * FROM users ORDER BY created_at LIMIT 1) AS first_user,
       pg_database JOIN pg_roles AS owner ON owner.oid = datdba
     WHERE datname = current_database() AND (owner.rolcreatedb OR owner.rolsuper)
       AND first_user.email = ANY($1)
       AND first_user.created_at < (SELECT min(run_on) FROM schema_migrations) + interval '1 minute'
       AND NOT EXISTS (SELECT FROM places WHERE created_at < first_user.created_at)`,
    [TEST_LOGINS.map(({ email }) => email)],
  );
  return rowCount === 1;
}

/** Tells whether `storageDirectory` holds media, and only those of the connected database. */
async function containsOnlyReferencedMedia(
  client: pg.Client,
  storageDirectory: string,
): Promise<boolean> {
  const fileNames = await listDirectory(getMediaDirectory(storageDirectory));
  if (fileNames.length === 0) return false;
  const { rowCount } = await client.query(
    `SELECT unnest($1::text[])
     EXCEPT SELECT unnest(ARRAY[file_name, thumbnail_file_name]) FROM media`,
    [fileNames],
  );
  return rowCount === 0;
}

const createForeignDataError = (subject: string, settingName: string) =>
  new OperatorError(
    `The dev server did not create ${subject}, and would overwrite its content. ` +
      `Set ${settingName} to one that does not exist yet, or unset it, also in server/.env.`,
  );

async function assertCreatedByDevServer({ databaseUrl, storageDirectory }: DataLocation) {
  const client = (await isExistingDatabase(databaseUrl)) ? await connectClient(databaseUrl) : null;
  try {
    const isUnmarked = client !== null && !(await hasDatabaseMarker(client));
    if (isUnmarked && !(await isUnmarkedDevDatabase(client))) {
      throw createForeignDataError(`the database ${getDatabaseName(databaseUrl)}`, 'DATABASE_URL');
    }
    if (!(await isExistingPath(storageDirectory))) return;
    if (await isExistingPath(path.join(storageDirectory, MARKER_FILE_NAME))) return;
    if (isUnmarked && (await containsOnlyReferencedMedia(client, storageDirectory))) return;
    throw createForeignDataError(`the directory ${storageDirectory}`, 'STORAGE_DIRECTORY');
  } finally {
    await client?.end();
  }
}

/** Lets the dev server use an existing database, and a storage directory that it creates. */
export async function markAsDevData({ databaseUrl, storageDirectory }: DataLocation) {
  await mkdir(storageDirectory, { recursive: true });
  await writeFile(path.join(storageDirectory, MARKER_FILE_NAME), '');
  await runAdministrativeStatement(
    databaseUrl,
    `COMMENT ON DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}
     IS ${pg.escapeLiteral(DATABASE_MARKER)}`,
  );
}

async function removeDevData({ databaseUrl, storageDirectory }: DataLocation) {
  await rm(storageDirectory, { recursive: true, force: true });
  await dropDatabase(databaseUrl);
}

/** Creates and marks the database and the storage directory. Throws if either exists unmarked. */
export async function prepareDevData(location: DataLocation, { reset = false } = {}) {
  await assertCreatedByDevServer(location);
  if (reset) await removeDevData(location);
  await createDatabaseIfMissing(location.databaseUrl);
  await markAsDevData(location);
}

/** Replaces `target` with a copy of `source`. Throws if `target` exists unmarked. */
export async function copyDevData(source: DataLocation, target: DataLocation) {
  await assertCreatedByDevServer(target);
  await removeDevData(target);
  await copyDatabase(getDatabaseName(source.databaseUrl), target.databaseUrl);
  await markAsDevData(target);
  await cp(source.storageDirectory, target.storageDirectory, { recursive: true });
}
