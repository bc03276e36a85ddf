import type pg from 'pg';

import { runInTransaction } from './queries.js';

/** Runs `read` in a read-only transaction, whose statements all see one snapshot. */
export function runInSnapshot<Result>(
  pool: pg.Pool,
  read: (transaction: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (transaction) => {
    await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return read(transaction);
  });
}
