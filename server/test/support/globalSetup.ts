import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdministration.js';
import { migrateDatabase } from '../../src/database/migrate.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: { url: string; name: string };
  }
}

/** Migrates one template database per run, which each test server then clones. */
export default async function setUp(project: TestProject) {
  const serverUrl = new URL(process.env.TEST_DATABASE_URL || 'postgres://localhost:5432/postgres');
  // No test database has to survive a crash, so a commit need not wait for the disk.
  serverUrl.searchParams.set('options', '-c synchronous_commit=off');
  const name = `stadtspur_test_${randomBytes(4).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl.href, name);

  await createDatabaseIfMissing(url);
  await migrateDatabase(url).catch(async (error: unknown) => {
    await dropDatabase(url);
    throw error;
  });
  project.provide('templateDatabase', { url, name });
  return () => dropDatabase(url);
}
