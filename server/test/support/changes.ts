import type { TestServer } from './testServer.js';

/** Oldest first. */
export async function listChangeActions(server: TestServer, subjectId: string) {
  const { rows } = await server.pool.query<{ action: string }>(
    'SELECT action FROM changes WHERE subject_id = $1 ORDER BY id',
    [subjectId],
  );
  return rows.map((row) => row.action);
}
