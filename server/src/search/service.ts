import type { Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { parseAddress } from '../streets/houseNumbers.js';
import { searchAddresses, searchNames, searchTexts, type MatchMode } from './queries.js';
import type { SearchHit } from './schemas.js';

// With this many matching names, a search of the body texts would only add hits below them.
const SUFFICIENT_HIT_COUNT = 5;

/** Runs the tolerant, slower stages only when the stricter ones find too little. */
export async function searchCity(
  database: Queryable,
  text: string,
  language: Language,
): Promise<SearchHit[]> {
  const address = parseAddress(text);

  async function searchNamesAndAddresses(mode: MatchMode): Promise<SearchHit[]> {
    const addressHits = address ? await searchAddresses(database, address, mode) : [];
    return [...addressHits, ...(await searchNames(database, text, language, mode))];
  }

  const prefixHits = await searchNamesAndAddresses('prefix');
  if (prefixHits.length >= SUFFICIENT_HIT_COUNT || prefixHits[0]?.kind === 'address') {
    return prefixHits;
  }

  const hits = mergeHits(prefixHits, await searchTexts(database, text, language));
  // One mistyped word often starts another name by chance, which several words hardly ever do.
  const isMatchedPhrase = prefixHits.length > 0 && text.includes(' ');
  if (isMatchedPhrase || hits.length >= SUFFICIENT_HIT_COUNT) return hits;

  // The street data may lack the house number, and the street is then the best answer.
  const streetHits = address
    ? await searchNames(database, address.streetName, language, 'prefix')
    : [];
  if (streetHits.length > 0) return mergeHits(hits, streetHits);

  const typoHits = mergeHits(hits, await searchNamesAndAddresses('typo'));
  return typoHits.length > 0 ? typoHits : searchNamesAndAddresses('trigram');
}

function mergeHits(hits: SearchHit[], laterHits: SearchHit[]): SearchHit[] {
  const getKey = ({ placeId, title, lat, lon }: SearchHit) => placeId ?? `${title} ${lat} ${lon}`;
  const keys = new Set(hits.map(getKey));
  return [...hits, ...laterHits.filter((hit) => !keys.has(getKey(hit)))];
}
