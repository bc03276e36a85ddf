import type { ServiceContext } from '../context.js';
import { executeStatement } from '../database/queries.js';

// Their entries fit the pending lists, which the importing connection would otherwise merge itself.
const PLACE_COUNT_PER_MERGE = 2000;

/**
 * Returns a function that counts an import's written places, and merges their search index entries
 * on a second connection. The import never waits for a merge, since its commit merges what is left.
 */
export function createIndexMerger({ pool, logger }: ServiceContext) {
  let unmergedPlaceCount = 0;
  let isMerging = false;

  return function countIndexedPlaces(placeCount: number): void {
    unmergedPlaceCount += placeCount;
    if (isMerging || unmergedPlaceCount < PLACE_COUNT_PER_MERGE) return;
    unmergedPlaceCount = 0;
    isMerging = true;
    void executeStatement(pool, 'SELECT merge_search_indexes()')
      .catch((error: unknown) => logger.warn({ err: error }, 'Merging search indexes failed'))
      .finally(() => (isMerging = false));
  };
}
