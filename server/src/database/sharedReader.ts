import PQueue from 'p-queue';
import type pg from 'pg';

import { queryRows } from './queries.js';

// Reads queue behind one another, so one on a dead connection must not wait forever.
const QUERY_TIMEOUT_MS = 10_000;

/**
 * For a statement that every request runs. Concurrent callers share one query. They join only a
 * query that has not started yet, so each of them sees every commit that preceded its call.
 */
export function createSharedReader<Row extends pg.QueryResultRow>(
  pool: pg.Pool,
  statement: { name: string; text: string },
): () => Promise<Row[]> {
  const timedStatement = { ...statement, query_timeout: QUERY_TIMEOUT_MS };
  const queue = new PQueue({ concurrency: 1 });
  let queuedRead: Promise<Row[]> | null = null;

  async function startRead() {
    // An idle queue starts a task synchronously, before `queuedRead` is assigned.
    await Promise.resolve();
    queuedRead = null;
    return queryRows<Row>(pool, timedStatement);
  }

  return () => (queuedRead ??= queue.add(startRead));
}
