import type { Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import type { SearchText } from './parseSearchText.js';
import { createPassageFinder } from './passage.js';
import { findHitRows, findPlaceIds, type HitRow } from './queries.js';
import { MATCH_MODES, type MatchMode, type PlaceSearchPage, type SearchHit } from './schemas.js';

const MAX_PLACE_HIT_COUNT = 12;
const PAGE_SIZE = 50;
/** With this many hits, matches with a typo would only rank below them. */
const SUFFICIENT_HIT_COUNT = 5;
const WHOLE_NAME_SCORE = 5;
const STEM_PATTERN = /[\p{L}\p{N}]+/gu;

export type SearchRequest = SearchText & { language: Language };

function isSufficient({ nameWords }: SearchRequest, rows: HitRow[]): boolean {
  // One mistyped word often starts another name by chance, which several words hardly ever do.
  const isMatchedPhrase = nameWords.includes(' ') && rows.some(({ score }) => score >= 0);
  const isWholeName = rows.some(({ score }) => score === WHOLE_NAME_SCORE);
  return isMatchedPhrase || isWholeName || rows.length >= SUFFICIENT_HIT_COUNT;
}

/** Tries a more tolerant, slower mode only when the stricter one finds too little. */
async function findFirstRows(
  database: Queryable,
  request: SearchRequest,
  limit: number,
): Promise<{ mode: MatchMode; rows: HitRow[] }> {
  const findRows = async (mode: MatchMode) => ({
    mode,
    rows: await findHitRows(database, { ...request, mode }, { offset: 0, limit }),
  });
  const prefixResult = await findRows('prefix');
  if (isSufficient(request, prefixResult.rows)) return prefixResult;
  const typoResult = await findRows('typo');
  return typoResult.rows.length > 0 ? typoResult : findRows('trigram');
}

function toHits(rows: HitRow[]): SearchHit[] {
  const textQuery = rows.find((row) => row.textMatch)?.textMatch?.query;
  const findPassage = createPassageFinder([...new Set(textQuery?.match(STEM_PATTERN))]);
  return rows.map(({ kind, title, subtitle, lat, lon, placeId, birthName, textMatch }) => ({
    kind,
    title,
    subtitle,
    lat,
    lon,
    placeId,
    birthName: birthName ?? undefined,
    passage: (textMatch && findPassage(title, textMatch.texts)) ?? undefined,
  }));
}

/** Houses come first. Places, streets and districts follow by score. */
export async function searchCity(
  database: Queryable,
  request: SearchRequest,
): Promise<SearchHit[]> {
  const { rows } = await findFirstRows(database, request, MAX_PLACE_HIT_COUNT);
  const isKind = (row: HitRow, kind: HitRow['kind']) => Number(row.kind === kind);
  rows.sort(
    (a, b) =>
      isKind(b, 'address') - isKind(a, 'address') ||
      b.score - a.score ||
      isKind(b, 'place') - isKind(a, 'place'),
  );
  return toHits(rows);
}

/** A cursor carries the mode that the first page chose, and an offset. */
export async function searchPlaces(
  database: Queryable,
  request: SearchRequest,
  cursor: string | undefined,
): Promise<PlaceSearchPage> {
  const cursorMode = MATCH_MODES.find((mode) => cursor?.startsWith(mode));
  const offset = Number(cursor?.split('-')[1] ?? 0);
  const page = { offset, limit: PAGE_SIZE };
  const { mode, rows } = cursorMode
    ? {
        mode: cursorMode,
        rows: await findHitRows(database, { ...request, mode: cursorMode }, page),
      }
    : await findFirstRows(database, request, PAGE_SIZE);

  const placeRows = rows.filter(({ kind }) => kind === 'place');
  const totalCount = placeRows[0]?.totalCount ?? 0;
  const nextOffset = offset + PAGE_SIZE;
  return {
    totalCount,
    items: toHits(placeRows),
    nextCursor: nextOffset < totalCount ? `${mode}-${nextOffset}` : null,
  };
}

export async function searchPlaceIds(
  database: Queryable,
  request: SearchRequest,
): Promise<string[]> {
  const { mode } = await findFirstRows(database, request, SUFFICIENT_HIT_COUNT);
  return findPlaceIds(database, { ...request, mode });
}
