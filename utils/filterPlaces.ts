import type { PlaceListItem } from '@/types/api';

export interface PlaceFilter {
  /** An empty array matches every category. */
  categoryKeys: string[];
  text: string;
}

/** Makes the German spellings of a word equal: Römer, Roemer and ROMER; Roßmarkt and Rossmarkt. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f.,'’]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}

// Each place is normalised once, not on every keystroke.
const searchTextByPlace = new WeakMap<PlaceListItem, string>();

function getSearchText(place: PlaceListItem): string {
  let searchText = searchTextByPlace.get(place);
  if (searchText === undefined) {
    searchText = normalizeText(`${place.title} ${place.address ?? ''}`);
    searchTextByPlace.set(place, searchText);
  }
  return searchText;
}

/** The places in one of the categories whose title or address contains every word of `text`. */
export function filterPlaces(
  places: PlaceListItem[],
  { categoryKeys, text }: PlaceFilter,
): PlaceListItem[] {
  const terms = normalizeText(text).split(/\s+/).filter(Boolean);
  return places.filter(
    (place) =>
      (categoryKeys.length === 0 || categoryKeys.includes(place.category)) &&
      terms.every((term) => getSearchText(place).includes(term)),
  );
}
