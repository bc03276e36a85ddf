import type { PlaceListItem } from '@/types/api';

/** Narrows one topic's list. Unlike the map's `PlaceFilter`, it is not stored. */
export interface TopicSearch {
  /** An empty array matches every category. */
  categoryKeys: string[];
  text: string;
}

export const EMPTY_TOPIC_SEARCH: TopicSearch = { categoryKeys: [], text: '' };

/** Makes the German spellings of a word equal: Römer, Roemer and ROMER; Roßmarkt and Rossmarkt. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[.,]/g, ' ')
    .replace(/\s*[-\u2010-\u2015\u2212]\s*/g, '-')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}

/**
 * Returns a function that selects the places in one of the categories whose title or address
 * contains every word of `text`.
 */
export function createTopicSearch(places: PlaceListItem[]) {
  // Normalised in advance, so that no keystroke pays for it. A typed "Str." is part of "strasse".
  const searchTexts = places.map(({ title, address }) =>
    normalizeText(`${title} ${address ?? ''}`).replace(/str\b/g, 'strasse'),
  );

  return function searchPlaces({ categoryKeys, text }: TopicSearch): PlaceListItem[] {
    const terms = normalizeText(text).split(/\s+/).filter(Boolean);
    return places.filter(
      (place, index) =>
        (categoryKeys.length === 0 || categoryKeys.includes(place.category)) &&
        terms.every((term) => searchTexts[index]?.includes(term)),
    );
  };
}
