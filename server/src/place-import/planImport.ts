import type { Queryable } from '../database/queries.js';
import { createFieldError } from '../http/errors.js';
import { geocodeAddresses } from '../streets/geocode.js';
import { mapInSlices } from '../timeSlices.js';
import {
  ImportPlanner,
  type MatchedRow,
  type PlannedRow,
  type PlannerRules,
} from './importPlanner.js';
import { PlaceIndex } from './placeIndex.js';
import { listPlaceIdentities, listPlaceRecords } from './queries.js';
import { createMissingColumnsError, listMissingColumns } from './requiredColumns.js';
import { ImportRow } from './rows/importRow.js';
import { hasCoordinates } from './rows/resolvePosition.js';
import { findEntries, type CatalogTopic } from './rows/topicCatalog.js';
import type { ImportDefaults } from './schemas.js';
import {
  BATCH_ROW_COUNT,
  decodeRowBatch,
  type BatchedPlaceTable,
} from './spreadsheet/rowBatches.js';

const IDENTITY_PAGE_SIZE = 2000;

/** Resolves when the connection has finished the caller's pending statements. */
type WaitForDatabase = () => Promise<Queryable>;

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
  let afterId: string | null = null;
  do {
    const places = await listPlaceIdentities(database, afterId, IDENTITY_PAGE_SIZE);
    await mapInSlices(places, (place) => index.add(place));
    afterId = places[IDENTITY_PAGE_SIZE - 1]?.id ?? null;
  } while (afterId);
  return index;
}

async function matchBatch(
  waitForDatabase: WaitForDatabase,
  planner: ImportPlanner,
  rows: ImportRow[],
): Promise<MatchedRow[]> {
  const addresses = rows.flatMap((row) => (!hasCoordinates(row) && row.cells.address) || []);
  const positionsByAddress =
    addresses.length > 0 ? await geocodeAddresses(await waitForDatabase(), addresses) : undefined;
  return mapInSlices(rows, (row) =>
    planner.matchRow(row, positionsByAddress?.get(row.cells.address ?? '') ?? []),
  );
}

async function planBatch(
  waitForDatabase: WaitForDatabase,
  planner: ImportPlanner,
  matches: MatchedRow[],
): Promise<PlannedRow[]> {
  const placeIds = matches.flatMap(({ placeId }) => placeId ?? []);
  const storedPlaces =
    placeIds.length > 0 ? await listPlaceRecords(await waitForDatabase(), placeIds) : [];
  const placesById = new Map(storedPlaces.map((place) => [place.id, place]));
  return mapInSlices(matches, (match) =>
    planner.planRow(match, placesById.get(match.placeId ?? '')),
  );
}

/** Yields the decision for each row, one batch at a time. */
export async function* planImport(
  waitForDatabase: WaitForDatabase,
  table: BatchedPlaceTable,
  rules: PlannerRules,
): AsyncGenerator<PlannedRow[]> {
  const { topics, defaults } = rules;
  assertValidDefaults(topics, defaults);

  // A file that identifies stored places may hold just the columns that it corrects.
  const missingColumns = listMissingColumns(table, defaults);
  const hasIdentifiers = 'id' in table.headers || 'external_id' in table.headers;
  if (missingColumns.length > 0 && !hasIdentifiers)
    throw createMissingColumnsError(table, missingColumns);

  const planner = new ImportPlanner(await loadPlaceIndex(await waitForDatabase()), rules);
  // A stored place is no duplicate if a later row matches it, so these rows wait for all others.
  const deferredMatches: MatchedRow[] = [];
  for (const rowBatch of table.rowBatches) {
    const rows = await mapInSlices(
      decodeRowBatch(rowBatch),
      (row) => new ImportRow(row, table.headers),
    );
    const matches = await matchBatch(waitForDatabase, planner, rows);
    deferredMatches.push(...matches.filter(({ candidates }) => candidates.length > 0));
    yield planBatch(
      waitForDatabase,
      planner,
      matches.filter(({ candidates }) => candidates.length === 0),
    );
  }
  planner.assignDuplicates(deferredMatches);
  while (deferredMatches.length > 0) {
    yield planBatch(waitForDatabase, planner, deferredMatches.splice(0, BATCH_ROW_COUNT));
  }

  if (missingColumns.length > 0 && planner.matchedPlaceIds.size === 0)
    throw createMissingColumnsError(table, missingColumns);
}
