import type pg from 'pg';

/** The number of connections to this database that are waiting for a lock. */
export async function countLockWaiters(pool: pg.Pool): Promise<number> {
  const { rows } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}
