import { setImmediate } from 'node:timers/promises';

import type { Queryable } from '../database/queries.js';
import { createFieldError } from '../http/errors.js';
import type { Bounds } from '../http/schemas.js';
import { geocodeAddresses } from '../streets/geocode.js';
import { splitIntoBatches } from './batches.js';
import { ImportPlanner, type PlannedRow } from './importPlanner.js';
import { PlaceIndex } from './placeIndex.js';
import { listCatalogTopics, listStoredPlaces } from './queries.js';
import { createMissingColumnsError, listMissingColumns } from './requiredColumns.js';
import { ImportRow } from './rows/importRow.js';
import { hasCoordinates } from './rows/resolvePosition.js';
import { findEntries, type CatalogTopic } from './rows/topicCatalog.js';
import type { ImportDefaults } from './schemas.js';
import type { PlaceTable } from './spreadsheet/types.js';

function assertValidDefaults(
  topics: CatalogTopic[],
  { topic, category, periodStart, periodEnd }: ImportDefaults,
): void {
  const matchingTopics = topic === undefined ? topics : findEntries(topics, topic);
  if (topic !== undefined && matchingTopics.length !== 1) {
    throw createFieldError('topic', `expected one of ${topics.map(({ key }) => key).join(', ')}`);
  }
  const categories = matchingTopics.flatMap((entry) => entry.categories);
  if (category !== undefined && findEntries(categories, category).length === 0) {
    throw createFieldError(
      'category',
      `expected one of ${categories.map(({ key }) => key).join(', ')}`,
    );
  }
  if (periodEnd !== undefined && (periodStart === undefined || periodEnd < periodStart)) {
    throw createFieldError('periodEnd', `${periodEnd} requires a periodStart that is not later`);
  }
}

async function loadPlaceIndex(database: Queryable): Promise<PlaceIndex> {
  const index = new PlaceIndex();
  for (const places of splitIntoBatches(await listStoredPlaces(database))) {
    for (const place of places) index.add(place);
    await setImmediate();
  }
  return index;
}

export async function planImport(
  database: Queryable,
  table: PlaceTable,
  { bounds, defaults, overwrite }: { bounds: Bounds; defaults: ImportDefaults; overwrite: boolean },
): Promise<PlannedRow[]> {
  const topics = await listCatalogTopics(database);
  assertValidDefaults(topics, defaults);

  // A file that identifies stored places may hold just the columns that it corrects.
  const missingColumns = listMissingColumns(table, defaults);
  const hasIdentifiers = 'id' in table.headers || 'external_id' in table.headers;
  if (missingColumns.length > 0 && !hasIdentifiers)
    throw createMissingColumnsError(table, missingColumns);

  const planner = new ImportPlanner(
    await loadPlaceIndex(database),
    { topics, bounds, defaults },
    overwrite,
  );
  const plannedRows: PlannedRow[] = [];
  for (const tableRows of splitIntoBatches(table.rows)) {
    const rows = tableRows.map((tableRow) => new ImportRow(tableRow, table.headers));
    const addresses = rows.flatMap((row) => (!hasCoordinates(row) && row.cells.address) || []);
    const positionsByAddress = await geocodeAddresses(database, addresses);
    plannedRows.push(
      ...rows.map((row) =>
        planner.planRow(row, positionsByAddress.get(row.cells.address ?? '') ?? []),
      ),
    );
  }

  if (missingColumns.length > 0 && planner.matchCount === 0)
    throw createMissingColumnsError(table, missingColumns);
  return plannedRows;
}
