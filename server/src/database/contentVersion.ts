import type pg from 'pg';

import { queryRow } from './queries.js';

const STATEMENT = {
  name: 'read_content_version',
  text: 'SELECT version FROM content_version',
  // Reads queue behind one another, so one on a dead connection must not wait forever.
  query_timeout: 10_000,
};

/**
 * Concurrent callers share one query. They join only a query that has not started yet, so each
 * of them sees every commit that preceded its call.
 */
export function createContentVersionReader(database: pg.Pool): () => Promise<string> {
  let previousRead: Promise<unknown> = Promise.resolve();
  let queuedRead: Promise<string> | null = null;

  async function readVersion() {
    queuedRead = null;
    return (await queryRow<{ version: string }>(database, STATEMENT)).version;
  }

  return () => {
    if (!queuedRead) {
      queuedRead = previousRead.then(readVersion, readVersion);
      previousRead = queuedRead;
    }
    return queuedRead;
  };
}
