import { queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { expandHouseNumber, parseAddress } from '../streets/houseNumbers.js';
import type { SearchHit } from './schemas.js';

const MAX_PLACE_HIT_COUNT = 12;
const MAX_STREET_HIT_COUNT = 3;
const MAX_ADDRESS_HIT_COUNT = 4;
const MAX_RANKED_TEXT_COUNT = 40;

/** With this many hits, a further stage would only add hits below them. */
export const SUFFICIENT_HIT_COUNT = 5;

/** From the strictest and fastest to the most tolerant. */
export type MatchMode = 'prefix' | 'typo' | 'trigram';

interface Matcher {
  condition: string;
  score: string;
}

// Subqueries hide the values from the planner, so PostgreSQL reuses one plan for every input.
// Planning takes several times as long as a search.
const TEXT = '$1';
const LANGUAGE = '$2';
const STREET_NAME = '(SELECT $3::text)';
const HOUSE_NUMBER = '(SELECT $4::text)';
const COVERED_NUMBERS = '(SELECT $5::text[])';
const selectKey = (input: string) => `(SELECT to_search_key(${input}))`;
const selectNameQuery = (input: string, mode: 'word' | 'prefix' | 'typo') =>
  `(SELECT to_name_query(${input}, '${mode}'))`;

// Prefix matches score 4 for the whole name, 3 for whole words, 2 for the start of a title, 1 for the
// start of words and 0 for a place's address, plus a fraction that puts shorter names first.
function createPlaceMatcher(mode: MatchMode): Matcher {
  const key = selectKey(TEXT);
  const condition =
    mode === 'trigram'
      ? `title_key_de % ${key} OR title_key_en % ${key}`
      : `name_vector @@ ${selectNameQuery(TEXT, mode)}`;
  const score =
    mode === 'prefix'
      ? `CASE
          WHEN ${key} IN (title_key_de, title_key_en) THEN 4
          WHEN title_vector @@ ${selectNameQuery(TEXT, 'word')} THEN 3
          WHEN starts_with(localize(title_key_de, title_key_en, ${LANGUAGE}), ${key}) THEN 2
          WHEN title_vector @@ ${selectNameQuery(TEXT, 'prefix')} THEN 1
          ELSE 0
        END + 1::real / (2 + length(coalesce(title_key_de, title_key_en)))`
      : `greatest(similarity(title_key_de, ${key}), similarity(nullif(title_key_en, title_key_de), ${key}))`;
  return { condition, score };
}

function selectBestStreets(mode: MatchMode, input: string): string {
  const key = selectKey(input);
  const condition =
    mode === 'trigram' ? `name_key % ${key}` : `name_vector @@ ${selectNameQuery(input, mode)}`;
  const score =
    mode === 'prefix'
      ? `CASE
          WHEN name_key = ${key} THEN 4
          WHEN name_vector @@ ${selectNameQuery(input, 'word')} THEN 3
          WHEN starts_with(name_key, ${key}) THEN 2
          ELSE 1
        END + 1::real / (3 + length(name_key))`
      : `similarity(name_key, ${key})`;
  return `SELECT id, name, locality, lat, lon, ${score} AS score FROM streets WHERE ${condition}
    ORDER BY score DESC, address_count DESC, id`;
}

// The LIMIT keeps this a lookup per candidate, which ends as soon as there are enough hits.
const PUBLISHED_PLACE_HIT = `LATERAL (
  SELECT 'place' AS kind, localize(title_de, title_en, ${LANGUAGE}) AS title, address AS subtitle,
    lat, lon, id AS "placeId"
  FROM published_places WHERE id = place_id LIMIT 1
) AS hit`;

/** The house on the best-matching streets. `27` also finds `27a` and `25-29`. */
function selectAddressHits(mode: MatchMode): string {
  const houseOrder = `house_number_key <> ${HOUSE_NUMBER}, house_number_key`;
  return `
    SELECT 'address' AS kind, name || ' ' || house_number AS title,
      nullif(concat_ws(' ', postcode, city), '') AS subtitle, house.lat, house.lon,
      NULL::uuid AS "placeId",
      -row_number() OVER (ORDER BY street.score DESC, street.id, ${houseOrder}) AS score
    FROM (${selectBestStreets(mode, STREET_NAME)} LIMIT 20) AS street, LATERAL (
      SELECT * FROM addresses
      WHERE street_id = street.id AND (covered_numbers && ${COVERED_NUMBERS}
        OR rtrim(house_number_key, 'abcdefghijklmnopqrstuvwxyz') = ${HOUSE_NUMBER})
      ORDER BY ${houseOrder} LIMIT ${MAX_ADDRESS_HIT_COUNT}
    ) AS house
    WHERE ${STREET_NAME} IS NOT NULL
    ORDER BY score DESC LIMIT ${MAX_ADDRESS_HIT_COUNT}`;
}

/** Places by title and address, and streets by name. */
function selectNameHits(mode: MatchMode): string {
  const { condition, score } = createPlaceMatcher(mode);
  return `
    (SELECT hit.*, score FROM (
       SELECT place_id, ${score} AS score FROM place_search WHERE ${condition}
       ORDER BY score DESC, place_id
     ) AS candidate, ${PUBLISHED_PLACE_HIT}
     ORDER BY score DESC LIMIT ${MAX_PLACE_HIT_COUNT})
    UNION ALL
    SELECT 'street', name, locality, lat, lon, NULL, score
    FROM (${selectBestStreets(mode, TEXT)} LIMIT ${MAX_STREET_HIT_COUNT}) AS street`;
}

const TEXT_QUERY = `(SELECT plainto_tsquery('german', words) || plainto_tsquery('english', words)
  FROM normalize_search_text(${TEXT}) AS words)`;

/** Places by the words of their summary and body. It runs only if names found too little. */
const SELECT_TEXT_HITS = `
  SELECT * FROM (
    SELECT hit.*, ts_rank(text_vector, ${TEXT_QUERY}) AS score
    FROM (SELECT * FROM place_text_search WHERE text_vector @@ ${TEXT_QUERY} OFFSET 0) AS candidate,
      ${PUBLISHED_PLACE_HIT}
    LIMIT ${MAX_RANKED_TEXT_COUNT}
  ) AS hits
  WHERE NOT EXISTS (SELECT FROM address_hits)
    AND (SELECT count(*) FROM name_hits) < ${SUFFICIENT_HIT_COUNT}
  ORDER BY score DESC, title LIMIT ${MAX_PLACE_HIT_COUNT}`;

function createStatement(mode: MatchMode) {
  const text = `
    WITH address_hits AS (${selectAddressHits(mode)}), name_hits AS (${selectNameHits(mode)})
    SELECT kind, title, subtitle, lat, lon, "placeId", group_index = 3 AS "isTextHit" FROM (
      SELECT 1 AS group_index, * FROM address_hits
      UNION ALL SELECT 2, * FROM name_hits
      ${mode === 'prefix' ? `UNION ALL SELECT 3, * FROM (${SELECT_TEXT_HITS}) AS text_hits` : ''}
    ) AS hits
    ORDER BY group_index, score DESC, title`;
  return { name: `search_${mode}`, text };
}

const STATEMENTS = {
  prefix: createStatement('prefix'),
  typo: createStatement('typo'),
  trigram: createStatement('trigram'),
};

/** One round trip. `nameHits` lists addresses first, and only `prefix` has `textHits`. */
export async function findHits(
  database: Queryable,
  text: string,
  language: Language,
  mode: MatchMode,
): Promise<{ nameHits: SearchHit[]; textHits: SearchHit[] }> {
  const { streetName = null, houseNumber = '' } = parseAddress(text) ?? {};
  const values = [text, language, streetName, houseNumber, expandHouseNumber(houseNumber)];
  const rows = await queryRows<SearchHit & { isTextHit: boolean }>(
    database,
    STATEMENTS[mode],
    values,
  );
  const nameHits: SearchHit[] = [];
  const textHits: SearchHit[] = [];
  for (const { isTextHit, ...hit } of rows) (isTextHit ? textHits : nameHits).push(hit);
  return { nameHits, textHits };
}
