import { setImmediate } from 'node:timers/promises';

import type pg from 'pg';

import { queryRows } from './queries.js';

// Many requests wait for one query, so one on a dead connection must fail early.
const QUERY_TIMEOUT_MS = 10_000;

const pendingReadsByPool = new WeakMap<pg.Pool, Map<string, Promise<unknown>>>();

/**
 * The calls of one event loop turn with the same `key` share one `read`, and must not modify its
 * result. It starts after the last of them, so each sees every commit that preceded its call.
 */
export function shareRead<Result>(
  pool: pg.Pool,
  key: [name: string, ...inputs: unknown[]],
  read: () => Promise<Result>,
): Promise<Result> {
  const pendingReads = pendingReadsByPool.get(pool) ?? new Map<string, Promise<unknown>>();
  pendingReadsByPool.set(pool, pendingReads);
  const keyText = JSON.stringify(key);

  async function startRead() {
    await setImmediate();
    pendingReads.delete(keyText);
    return read();
  }

  if (!pendingReads.has(keyText)) pendingReads.set(keyText, startRead());
  return pendingReads.get(keyText) as Promise<Result>;
}

/** Applies `shareRead` to a short statement that many requests run with the same values. */
export function createSharedReader<Row extends pg.QueryResultRow>(
  pool: pg.Pool,
  statement: { name: string; text: string },
): (...values: unknown[]) => Promise<Row[]> {
  const timedStatement = { ...statement, query_timeout: QUERY_TIMEOUT_MS };
  return (...values) =>
    shareRead(pool, [statement.name, values], () => queryRows<Row>(pool, timedStatement, values));
}
