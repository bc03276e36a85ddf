import type { topics as english } from '../en/topics';

export const topics: typeof english = {
  overline: 'Stadtgeschichte',
  placeCount_one: '{{formattedCount}}\u00a0Ort',
  placeCount_other: '{{formattedCount}}\u00a0Orte',
  tourCount_one: '{{count}}\u00a0Tour',
  tourCount_other: '{{count}}\u00a0Touren',
  recent: {
    title: 'Neu hinzugekommen',
    places: '{{formattedCount}} neue Orte',
    tour: 'Audiotour',
    showMore: '{{number}} weitere anzeigen',
  },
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
