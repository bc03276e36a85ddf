import { createBatchReader } from '../database/batchReader.js';
import { queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { expandHouseNumber } from '../streets/houseNumbers.js';
import type { SearchText } from './parseSearchText.js';
import { MATCH_MODES, type MatchMode, type SearchHit } from './schemas.js';

// A larger batch would leave PostgreSQL's other cores idle, and wait longer for its slowest search.
const MAX_BATCH_SIZE = 8;

// $1 is a JSON array of searches. migrations/0030_search_matches.sql matches and ranks.
const SEARCH_MATCHES = `
  ROWS FROM (json_to_recordset($1) AS (
    modes text[], language text, text text, "nameWords" text, "textWords" text, "streetWords" text,
    "houseNumber" text, "expandedNumbers" text[], "offset" integer, "limit" integer
  )) WITH ORDINALITY AS search,
  find_search_matches(
    modes, language, text, "nameWords", "textWords", "streetWords", "houseNumber", "expandedNumbers"
  )`;

const HIT_PAGES_STATEMENT = {
  name: 'find_search_hit_pages',
  text: `
    SELECT mode, text_query AS "textQuery", cardinality(place_matches) AS "placeCount",
      to_json(street_matches) AS "streetRows",
      to_json(array(
        SELECT place
        FROM unnest(place_matches["offset" + 1 : "offset" + "limit"]) WITH ORDINALITY AS place_match,
          LATERAL (
            SELECT 'place' AS kind, place_match.title, address AS subtitle, lat, lon,
              id AS "placeId", birth_name AS "birthName", score,
              CASE WHEN score >= -1 AND score < 0 THEN array_remove(CASE language
                WHEN 'de'
                THEN ARRAY[fate_de, inscription, body_de, summary_de, fate_en, body_en, summary_en]
                ELSE ARRAY[fate_en, body_en, summary_en, fate_de, inscription, body_de, summary_de]
              END, NULL) END AS texts
            FROM places WHERE id = place_match.id LIMIT 1
          ) AS place
        ORDER BY place_match.ordinality
      )) AS "placeRows"
    FROM ${SEARCH_MATCHES}
    ORDER BY search.ordinality`,
};

const PLACE_IDS_STATEMENT = {
  name: 'find_search_place_ids',
  text: `SELECT id FROM ${SEARCH_MATCHES}, unnest(place_matches)`,
};

export type SearchRequest = SearchText & { language: Language };

export interface HitRow extends Pick<SearchHit, 'kind' | 'title' | 'subtitle' | 'lat' | 'lon'> {
  score: number;
  placeId?: string;
  birthName?: string | null;
  /** For a place that only its texts match. */
  texts?: string[] | null;
}

export interface HitPage {
  /** The first of the modes that found enough, or else the last. */
  mode: MatchMode;
  /** The tsquery that `texts` match. */
  textQuery: string;
  /** The number of all matching places. */
  placeCount: number;
  placeRows: HitRow[];
  /** The best houses, or else streets and districts. */
  streetRows: HitRow[];
}

interface PageOptions {
  modes?: readonly MatchMode[];
  offset?: number;
  limit?: number;
}

function createSearch(request: SearchRequest, options: PageOptions = {}) {
  const expandedNumbers = request.houseNumber && expandHouseNumber(request.houseNumber);
  return { ...request, expandedNumbers, modes: MATCH_MODES, offset: 0, ...options };
}

type Search = ReturnType<typeof createSearch>;

const pageReaders = new WeakMap<Queryable, (search: Search) => Promise<HitPage>>();

/** Both lists of rows are best first. `offset` and `limit` apply to the places. */
export function findHitPage(
  database: Queryable,
  request: SearchRequest,
  options: PageOptions & { limit: number },
): Promise<HitPage> {
  const readPages = (searches: Search[]) =>
    queryRows<HitPage>(database, HIT_PAGES_STATEMENT, [JSON.stringify(searches)]);
  const readPage = pageReaders.get(database) ?? createBatchReader(readPages, MAX_BATCH_SIZE);
  pageReaders.set(database, readPage);
  return readPage(createSearch(request, options));
}

export async function findPlaceIds(database: Queryable, request: SearchRequest): Promise<string[]> {
  const values = [JSON.stringify([createSearch(request)])];
  const rows = await queryRows<{ id: string }>(database, PLACE_IDS_STATEMENT, values);
  return rows.map(({ id }) => id);
}
