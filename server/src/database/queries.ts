import type pg from 'pg';

/** The pool, or a client inside a transaction. */
export type Queryable = pg.Pool | pg.PoolClient;

/** SQL text, or `{ name, text }` for a hot query that each connection prepares once. */
export type Statement = string | { name: string; text: string };

function runStatement<Row extends pg.QueryResultRow>(
  database: Queryable,
  statement: Statement,
  values: unknown[],
) {
  const query = typeof statement === 'string' ? { text: statement } : statement;
  return database.query<Row>({ ...query, values });
}

export async function queryRows<Row extends pg.QueryResultRow>(
  database: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await runStatement<Row>(database, statement, values)).rows;
}

export async function queryOptionalRow<Row extends pg.QueryResultRow>(
  database: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<Row | null> {
  return (await queryRows<Row>(database, statement, values))[0] ?? null;
}

export async function queryRow<Row extends pg.QueryResultRow>(
  database: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, statement, values);
  if (!row) throw new Error('Expected the query to return one row, but it returned none');
  return row;
}

export async function queryExists(
  database: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<boolean> {
  return (await queryRows(database, statement, values)).length > 0;
}

/** `statement` selects one column named `count`. */
export async function queryCount(
  database: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<number> {
  return Number((await queryRow<{ count: string }>(database, statement, values)).count);
}

/** Returns the number of rows that `statement` inserted, updated or deleted. */
export async function executeStatement(
  database: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<number> {
  return (await runStatement(database, statement, values)).rowCount ?? 0;
}

/** Commits when `work` resolves, and rolls back when it throws. */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  work: (transaction: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Waits for the lock called `lockName`, across all instances, and holds it to the transaction's end. */
export async function acquireAdvisoryLock(
  transaction: pg.PoolClient,
  lockName: string,
): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockName]);
}
