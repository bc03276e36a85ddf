import { queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { expandHouseNumber } from '../streets/houseNumbers.js';
import type { SearchText } from './parseSearchText.js';
import type { MatchMode, SearchHit } from './schemas.js';

/** PostgreSQL initialises every plan node on each execution, so a statement omits unused ones. */
interface StatementVariant {
  mode: MatchMode;
  hasHouseNumber: boolean;
}

/** The tsquery columns for the parameter `words`. Without typos, name_query is the prefix query. */
function buildQueryColumns(words: string, { mode }: StatementVariant): string {
  return `to_name_query(${words}, 'word') AS word_query,
      ${mode !== 'prefix' ? `to_name_query(${words}, 'prefix') AS prefix_query,` : ''}
      to_name_query(${words}, $2::text) AS name_query`;
}

const TRIGRAM_PLACE_CANDIDATES = `
    UNION ALL
    SELECT place_id, -3 + greatest(similarity(title_key_de, key), similarity(title_key_en, key))
    FROM input JOIN place_search ON title_key_de % key OR title_key_en % key`;

const TRIGRAM_STREET_CANDIDATES = `
    UNION ALL
    SELECT streets.* FROM street_input JOIN streets ON name_key % key
    WHERE NOT name_vector @@ name_query`;

// `input` is materialised to hide its values from the planner, which then reuses one plan for every
// search. Planning takes several times as long as searching.
//
// Places and streets share one scale of scores:
//    5  the whole name             1  the start of words
//    4  whole words                0  a place's address
//    3  a birth name              -1  a place's texts, plus their rank
//    2  the start of the name     -3  a typo, plus the similarity
function buildPlaceMatches(variant: StatementVariant): string {
  const prefixQuery = variant.mode === 'prefix' ? 'name_query' : 'prefix_query';
  return `
  WITH input AS MATERIALIZED (
    SELECT $1::text AS language,
      to_search_key($3) AS key,
      ${buildQueryColumns('$4', variant)},
      plainto_tsquery('german', text_words) || plainto_tsquery('english', text_words) AS text_query
    FROM normalize_search_text($5) AS text_words
  ),
  candidates AS (
    SELECT place_id, CASE
        WHEN key IN (title_key_de, title_key_en) THEN 5
        WHEN title_vector @@ word_query THEN 4
        WHEN full_name_vector @@ word_query THEN 3
        WHEN starts_with(localize(title_key_de, title_key_en, language), key)
          THEN 2 + 1::real / (1 + length(localize(title_key_de, title_key_en, language)))
        WHEN full_name_vector @@ ${prefixQuery} THEN 1
        WHEN name_vector @@ word_query THEN 0.5
        WHEN name_vector @@ ${prefixQuery} THEN 0
        ELSE -3 + greatest(similarity(title_key_de, key), similarity(title_key_en, key))
      END AS score
    FROM input JOIN place_search ON name_vector @@ name_query
    UNION ALL
    SELECT place_id, -1 + ts_rank(text_vector, text_query, 32)
    FROM input JOIN place_text_search ON text_vector @@ text_query
    ${variant.mode === 'trigram' ? TRIGRAM_PLACE_CANDIDATES : ''}
  ),
  place_matches AS (
    SELECT place_id, score, place.title
    FROM input, (SELECT place_id, max(score) AS score FROM candidates GROUP BY place_id) AS best,
      -- The LIMIT keeps this a lookup per candidate instead of a scan of all places.
      LATERAL (
        SELECT localize(title_de, title_en, language) AS title
        FROM published_places WHERE id = place_id LIMIT 1
      ) AS place
  )`;
}

const HOUSES = `
  -- 27 also finds 27a and 25-29.
  houses AS (
    SELECT street.name, street.score, house.*, row_number() OVER (
        ORDER BY street.sort_index, house_number_key <> street_input.house_number, house_number_key
      ) AS sort_index
    FROM street_input, best_streets AS street, LATERAL (
      SELECT * FROM addresses
      WHERE street_id = street.id
        AND (covered_numbers && street_input.covered_numbers
          OR rtrim(house_number_key, 'abcdefghijklmnopqrstuvwxyz') = street_input.house_number)
      OFFSET 0
    ) AS house
    ORDER BY sort_index LIMIT 4
  )`;

const HOUSE_HITS = `
  -- Streets are hits only if no house is.
  AND NOT EXISTS (SELECT FROM houses)
  UNION ALL
  SELECT 'address', name || ' ' || house_number, nullif(concat_ws(' ', postcode, city), ''),
    lat, lon, NULL, NULL, score, sort_index, NULL, NULL
  FROM houses`;

function buildHitStatement(variant: StatementVariant): string {
  const { mode, hasHouseNumber } = variant;
  const allowsTypos = mode !== 'prefix';
  const prefixQuery = allowsTypos ? 'prefix_query' : 'name_query';
  // Without a house number, streetWords equals nameWords, whose queries `input` already holds.
  const streetColumns = hasHouseNumber
    ? `${buildQueryColumns('$8', variant)}, $9::text AS house_number, $10::text[] AS covered_numbers`
    : `word_query, name_query ${allowsTypos ? ', prefix_query' : ''} FROM input`;
  return `${buildPlaceMatches(variant)},
  place_page AS (
    SELECT *, count(*) OVER () AS total_count,
      row_number() OVER (ORDER BY score DESC, title COLLATE "und-x-icu", place_id) AS sort_index
    FROM place_matches
    ORDER BY sort_index OFFSET (SELECT $6::integer) LIMIT (SELECT $7::integer)
  ),
  street_input AS MATERIALIZED (
    SELECT to_search_key($8) AS key, ${streetColumns}
  ),
  street_candidates AS (
    SELECT streets.* FROM street_input JOIN streets ON name_vector @@ name_query
    ${mode === 'trigram' ? TRIGRAM_STREET_CANDIDATES : ''}
  ),
  street_scores AS (
    SELECT street_candidates.*, CASE
        WHEN name_key = key THEN 5
        WHEN name_vector @@ word_query THEN 4
        WHEN starts_with(name_key, key) THEN 2 + 1::real / (2 + length(name_key))
        WHEN name_vector @@ ${prefixQuery} THEN 1
        ELSE -3 + similarity(name_key, key)
      END AS score
    FROM street_input, street_candidates
  ),
  best_streets AS (
    SELECT id, kind, name, locality, lat, lon, score, row_number() OVER (
        ORDER BY score DESC, kind <> 'district', length(name_key), address_count DESC, id
      ) AS sort_index
    FROM street_scores ORDER BY sort_index LIMIT 20
  )
  ${hasHouseNumber ? `, ${HOUSES}` : ''}
  SELECT 'place' AS kind, title, address AS subtitle, lat, lon, place_id AS "placeId",
    birth_name AS "birthName", score, sort_index, total_count AS "totalCount",
    CASE WHEN score >= -1 AND score < 0 THEN json_build_object(
      'query', text_query,
      'texts', array_remove(CASE language
        WHEN 'de' THEN ARRAY[fate_de, inscription, body_de, summary_de, fate_en, body_en, summary_en]
        ELSE ARRAY[fate_en, body_en, summary_en, fate_de, inscription, body_de, summary_de]
      END, NULL)
    ) END AS "textMatch"
  FROM input, place_page, LATERAL (SELECT * FROM places WHERE id = place_id LIMIT 1) AS place
  UNION ALL
  SELECT kind, name, locality, lat, lon, NULL, NULL, score, sort_index, NULL, NULL
  FROM best_streets WHERE sort_index <= 4 ${hasHouseNumber ? HOUSE_HITS : ''}
  ORDER BY sort_index`;
}

const hitStatements = new Map<string, string>();

function getHitStatement(variant: StatementVariant) {
  const name = `find_search_hits_${variant.mode}_houses_${variant.hasHouseNumber}`;
  const text = hitStatements.get(name) ?? buildHitStatement(variant);
  hitStatements.set(name, text);
  return { name, text };
}

export interface MatchRequest extends SearchText {
  language: Language;
  mode: MatchMode;
}

export interface HitRow extends Omit<SearchHit, 'birthName' | 'passage'> {
  birthName: string | null;
  /** At least 0 for a name or an address that matches without a typo. */
  score: number;
  /** The number of all matching places. Null in the rows of other kinds. */
  totalCount: number | null;
  /** For a place that only its texts match. `query` is a tsquery. */
  textMatch: { query: string; texts: string[] } | null;
}

function getVariant({ mode, houseNumber }: MatchRequest): StatementVariant {
  return { mode, hasHouseNumber: houseNumber !== null };
}

function listMatchValues({ language, mode, text, nameWords, textWords }: MatchRequest) {
  return [language, mode, text, nameWords, textWords];
}

/** One page of places, and the best houses or else streets and districts. Each kind is best first. */
export function findHitRows(
  database: Queryable,
  request: MatchRequest,
  { offset, limit }: { offset: number; limit: number },
): Promise<HitRow[]> {
  const { streetWords, houseNumber } = request;
  return queryRows(database, getHitStatement(getVariant(request)), [
    ...listMatchValues(request),
    offset,
    limit,
    streetWords,
    ...(houseNumber === null ? [] : [houseNumber, expandHouseNumber(houseNumber)]),
  ]);
}

export async function findPlaceIds(database: Queryable, request: MatchRequest): Promise<string[]> {
  const statement = `${buildPlaceMatches(getVariant(request))} SELECT place_id AS id FROM place_matches`;
  const rows = await queryRows<{ id: string }>(database, statement, listMatchValues(request));
  return rows.map(({ id }) => id);
}
