import type { Queryable } from '../database/queries.js';
import { createPassageFinder } from './passage.js';
import { findHitPage, type HitRow, type SearchRequest } from './queries.js';
import { MATCH_MODES, type PlaceSearchPage, type SearchHit } from './schemas.js';

const MAX_PLACE_HIT_COUNT = 12;
const PAGE_SIZE = 50;
const STEM_PATTERN = /[\p{L}\p{N}]+/gu;

function toHits(rows: HitRow[], textQuery: string): SearchHit[] {
  // Compiling the patterns is slow, and most results have no passage.
  const stems = rows.some((row) => row.texts) ? textQuery.match(STEM_PATTERN) : null;
  const findPassage = createPassageFinder([...new Set(stems)]);
  return rows.map(({ kind, title, subtitle, lat, lon, placeId, birthName, texts }) => ({
    kind,
    title,
    subtitle,
    lat,
    lon,
    placeId: placeId ?? null,
    birthName: birthName ?? undefined,
    passage: (texts && findPassage(title, texts)) ?? undefined,
  }));
}

/** Houses come first. Places, streets and districts follow by score, and places win a tie. */
export async function searchCity(
  database: Queryable,
  request: SearchRequest,
): Promise<SearchHit[]> {
  const page = await findHitPage(database, request, { limit: MAX_PLACE_HIT_COUNT });
  const isHouse = (row: HitRow) => Number(row.kind === 'address');
  const rows = [...page.placeRows, ...page.streetRows].sort(
    (a, b) => isHouse(b) - isHouse(a) || b.score - a.score,
  );
  return toHits(rows, page.textQuery);
}

/** A cursor carries the mode that the first page chose, and an offset. */
export async function searchPlaces(
  database: Queryable,
  request: SearchRequest,
  cursor: string | undefined,
): Promise<PlaceSearchPage> {
  const modes = MATCH_MODES.filter((mode) => cursor?.startsWith(mode) ?? true);
  const offset = Number(cursor?.split('-')[1] ?? 0);
  const page = await findHitPage(database, request, { modes, offset, limit: PAGE_SIZE });
  const nextOffset = offset + PAGE_SIZE;
  return {
    totalCount: page.placeCount,
    items: toHits(page.placeRows, page.textQuery),
    nextCursor: nextOffset < page.placeCount ? `${page.mode}-${nextOffset}` : null,
  };
}
