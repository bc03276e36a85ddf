import { randomUUID } from 'node:crypto';

import { queryRow, type Queryable } from '../../src/database/queries.js';

/** Column values by their SQL names. */
type Columns = Record<string, unknown>;

export function insertRow<Row extends Columns = { id: string }>(
  database: Queryable,
  table: string,
  columns: Columns,
): Promise<Row> {
  const names = Object.keys(columns);
  const placeholders = names.map((_name, index) => `$${index + 1}`);
  return queryRow<Row>(
    database,
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${placeholders.join(', ')}) RETURNING *`,
    Object.values(columns),
  );
}

/** A published topic with the categories `sites` and `memorials`; the second is sensitive. */
export async function insertTopic(database: Queryable, columns: Columns = {}) {
  const topic = await insertRow<{ id: string; key: string }>(database, 'topics', {
    key: `topic-${randomUUID()}`,
    title_de: 'Stadtgeschichte',
    title_en: 'City history',
    color: '#B23A2E',
    icon: 'flag',
    status: 'published',
    ...columns,
  });
  const categories = [
    { key: 'sites', name_de: 'Schauplätze', name_en: 'Sites' },
    { key: 'memorials', name_de: 'Gedenkorte', name_en: 'Memorials', is_sensitive: true },
  ];
  for (const [index, category] of categories.entries()) {
    await insertRow(database, 'categories', { topic_id: topic.id, sort_index: index, ...category });
  }
  return topic;
}

/** A published place at the city centre, in a new topic unless `topic_id` is given. */
export async function insertPlace(database: Queryable, columns: Columns = {}) {
  return insertRow<{ id: string; topic_id: string; lat: number; lon: number }>(database, 'places', {
    topic_id: columns.topic_id ?? (await insertTopic(database)).id,
    category: 'sites',
    title_de: 'Altes Rathaus',
    lat: 50.1106,
    lon: 8.6821,
    period_start: 1848,
    status: 'published',
    ...columns,
  });
}

/** A published German tour without a route. It is curated unless `owner_id` is given. */
export async function insertTour(database: Queryable, stops: Columns[], columns: Columns = {}) {
  if (columns.code) await insertRow(database, 'tour_codes', { code: columns.code });
  const tour = await insertRow(database, 'tours', {
    curated: !columns.owner_id,
    title: 'Rundgang',
    language: 'de',
    status: 'published',
    ...columns,
  });
  for (const [index, stop] of stops.entries()) {
    await insertRow(database, 'tour_stops', {
      id: randomUUID(),
      tour_id: tour.id,
      sort_index: index,
      ...stop,
    });
  }
  await database.query('UPDATE tours SET updated_at = now() WHERE id = $1', [tour.id]);
  return tour;
}
