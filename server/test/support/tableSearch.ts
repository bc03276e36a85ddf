import { queryExists, queryRows, type Queryable } from '../../src/database/queries.js';

/** Returns the name of every table that has one of `texts` in any column. */
export async function findTablesContaining(
  database: Queryable,
  texts: string[],
): Promise<string[]> {
  const tables = await queryRows<{ name: string }>(
    database,
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const hasMatch = await queryExists(
      database,
      `SELECT FROM "${name}" AS item, unnest($1::text[]) AS needle
       WHERE strpos(to_jsonb(item)::text, needle) > 0`,
      [texts],
    );
    if (hasMatch) tableNames.push(name);
  }
  return tableNames;
}
