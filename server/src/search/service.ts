import type { Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { parseAddress } from '../streets/houseNumbers.js';
import { findHits, SUFFICIENT_HIT_COUNT, type MatchMode } from './queries.js';
import type { SearchHit } from './schemas.js';

/** Runs the tolerant, slower stages only when the stricter ones find too little. */
export async function searchCity(
  database: Queryable,
  text: string,
  language: Language,
): Promise<SearchHit[]> {
  const { nameHits, textHits } = await findHits(database, text, language, 'prefix');
  const hits = mergeHits(nameHits, textHits);
  // One mistyped word often starts another name by chance, which several words hardly ever do.
  const isMatchedPhrase = nameHits.length > 0 && text.includes(' ');
  if (isMatchedPhrase || hits.length >= SUFFICIENT_HIT_COUNT || hits[0]?.kind === 'address') {
    return hits;
  }

  const findNameHits = async (name: string, mode: MatchMode) =>
    (await findHits(database, name, language, mode)).nameHits;

  // The street data may lack the house number, and the street is then the best answer.
  const address = parseAddress(text);
  const streetHits = address ? await findNameHits(address.streetName, 'prefix') : [];
  if (streetHits.length > 0) return mergeHits(hits, streetHits);

  const typoHits = mergeHits(hits, await findNameHits(text, 'typo'));
  return typoHits.length > 0 ? typoHits : findNameHits(text, 'trigram');
}

function mergeHits(hits: SearchHit[], laterHits: SearchHit[]): SearchHit[] {
  const getKey = ({ placeId, title, lat, lon }: SearchHit) => placeId ?? `${title} ${lat} ${lon}`;
  const keys = new Set(hits.map(getKey));
  return [...hits, ...laterHits.filter((hit) => !keys.has(getKey(hit)))];
}
