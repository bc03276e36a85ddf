import type { topics as english } from '../en/topics';

export const topics: typeof english = {
  overline: 'Stadtgeschichte',
  placeCount_one: '{{formattedCount}} Ort',
  placeCount_other: '{{formattedCount}} Orte',
  tourCount_one: '{{count}} Tour',
  tourCount_other: '{{count}} Touren',
  tours: 'Audiotouren',
  filterLabel: 'Nach Name oder Straße filtern',
  resetFilter: 'Alle Orte anzeigen',
  noMatchTitle: 'Kein Ort passt',
  noMatchMessage: 'Versuchen Sie eine andere Schreibweise oder Kategorie.',
  noPlacesTitle: 'Noch keine Orte',
  emptyTitle: 'Noch keine Themen',
  emptyMessage: 'Das Museum bereitet sie gerade vor. Schauen Sie später wieder vorbei.',
  notFound: 'Thema nicht gefunden',
  showAll: 'Alle Themen anzeigen',
};
