import { queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { expandHouseNumber, type ParsedAddress } from '../streets/houseNumbers.js';
import type { SearchHit } from './schemas.js';

const MAX_PLACE_HIT_COUNT = 12;
const MAX_STREET_HIT_COUNT = 3;
const MAX_ADDRESS_HIT_COUNT = 4;
const MAX_RANKED_TEXT_COUNT = 40;

/** From the strictest and fastest to the most tolerant. */
export type MatchMode = 'prefix' | 'typo' | 'trigram';

// As subqueries these run once per statement, and PostgreSQL reuses one plan for every input.
const KEY = '(SELECT to_search_key($1))';
const createNameQuery = (mode: string) => `(SELECT to_name_query($1, '${mode}'))`;
const WORD_QUERY = createNameQuery('word');
const PREFIX_QUERY = createNameQuery('prefix');
const TYPO_QUERY = createNameQuery('typo');

const TITLE_SIMILARITY = `greatest(similarity(title_key_de, ${KEY}), similarity(title_key_en, ${KEY}))`;
const STREET_SIMILARITY = `similarity(name_key, ${KEY})`;

// Prefix matches score 3 for the whole name, 2 for whole words, 1 for the start of words and 0 for
// a place's address, plus a fraction that puts shorter names first.
const PLACE_MATCHERS: Record<MatchMode, { condition: string; score: string }> = {
  prefix: {
    condition: `name_vector @@ ${PREFIX_QUERY}`,
    score: `CASE
        WHEN ${KEY} IN (title_key_de, title_key_en) THEN 3
        WHEN title_vector @@ ${WORD_QUERY} THEN 2
        WHEN title_vector @@ ${PREFIX_QUERY} THEN 1
        ELSE 0
      END + 1::real / (2 + length(coalesce(title_key_de, title_key_en)))`,
  },
  typo: { condition: `name_vector @@ ${TYPO_QUERY}`, score: TITLE_SIMILARITY },
  trigram: {
    condition: `title_key_de % ${KEY} OR title_key_en % ${KEY}`,
    score: TITLE_SIMILARITY,
  },
};

const STREET_MATCHERS: typeof PLACE_MATCHERS = {
  prefix: {
    condition: `name_vector @@ ${PREFIX_QUERY}`,
    score: `CASE WHEN name_key = ${KEY} THEN 3 WHEN name_vector @@ ${WORD_QUERY} THEN 2 ELSE 1 END
      + 1::real / (3 + length(name_key))`,
  },
  typo: { condition: `name_vector @@ ${TYPO_QUERY}`, score: STREET_SIMILARITY },
  trigram: { condition: `name_key % ${KEY}`, score: STREET_SIMILARITY },
};

// The LIMIT keeps this a lookup per candidate, which ends as soon as there are enough hits.
const PUBLISHED_PLACE_HIT = `LATERAL (
  SELECT 'place' AS kind, localize(title_de, title_en, $2) AS title, address AS subtitle,
    lat, lon, id AS "placeId"
  FROM published_places WHERE id = place_id LIMIT 1
) AS hit`;

function selectBestStreets(mode: MatchMode): string {
  const { condition, score } = STREET_MATCHERS[mode];
  return `SELECT id, name, locality, lat, lon, ${score} AS score FROM streets WHERE ${condition}
    ORDER BY score DESC, address_count DESC, id`;
}

/** Finds places by title and address, and streets by name. */
export function searchNames(
  database: Queryable,
  text: string,
  language: Language,
  mode: MatchMode,
): Promise<SearchHit[]> {
  const { condition, score } = PLACE_MATCHERS[mode];
  const statement = `
    SELECT kind, title, subtitle, lat, lon, "placeId" FROM (
      (SELECT hit.*, score FROM (
         SELECT place_id, ${score} AS score FROM place_search WHERE ${condition}
         ORDER BY score DESC, place_id
       ) AS candidate, ${PUBLISHED_PLACE_HIT}
       ORDER BY score DESC LIMIT ${MAX_PLACE_HIT_COUNT})
      UNION ALL
      SELECT 'street', name, locality, lat, lon, NULL, score
      FROM (${selectBestStreets(mode)} LIMIT ${MAX_STREET_HIT_COUNT}) AS street
    ) AS hits
    ORDER BY score DESC, title`;
  return queryRows(database, { name: `search_names_${mode}`, text: statement }, [text, language]);
}

/** Finds the house on the best-matching streets. `27` also finds `27a` and `25-29`. */
export function searchAddresses(
  database: Queryable,
  { streetName, houseNumber }: ParsedAddress,
  mode: MatchMode,
): Promise<SearchHit[]> {
  const statement = `
    SELECT 'address' AS kind, name || ' ' || house_number AS title,
      nullif(concat_ws(' ', postcode, city), '') AS subtitle, house.lat, house.lon,
      NULL AS "placeId"
    FROM (${selectBestStreets(mode)} LIMIT 20) AS street, LATERAL (
      SELECT * FROM addresses
      WHERE street_id = street.id
        AND (covered_numbers && $3 OR rtrim(house_number_key, 'abcdefghijklmnopqrstuvwxyz') = $2)
      ORDER BY house_number_key <> $2, house_number_key LIMIT ${MAX_ADDRESS_HIT_COUNT}
    ) AS house
    ORDER BY score DESC, street.id, house_number_key <> $2, house_number_key
    LIMIT ${MAX_ADDRESS_HIT_COUNT}`;
  return queryRows(database, { name: `search_addresses_${mode}`, text: statement }, [
    streetName,
    houseNumber,
    expandHouseNumber(houseNumber),
  ]);
}

/** Finds places by the words of their summary and body. */
export function searchTexts(
  database: Queryable,
  text: string,
  language: Language,
): Promise<SearchHit[]> {
  const textQuery = `(SELECT plainto_tsquery('german', words) || plainto_tsquery('english', words)
    FROM normalize_search_text($1) AS words)`;
  const statement = `
    SELECT kind, title, subtitle, lat, lon, "placeId" FROM (
      SELECT hit.*, ts_rank(text_vector, ${textQuery}) AS score
      FROM (SELECT * FROM place_text_search WHERE text_vector @@ ${textQuery} OFFSET 0) AS candidate,
        ${PUBLISHED_PLACE_HIT}
      LIMIT ${MAX_RANKED_TEXT_COUNT}
    ) AS hits
    ORDER BY score DESC, title LIMIT ${MAX_PLACE_HIT_COUNT}`;
  return queryRows(database, { name: 'search_texts', text: statement }, [text, language]);
}
