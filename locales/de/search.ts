import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Suche',
  label: 'Orte und Adressen suchen',
  placesLabel: 'Orte suchen',
  promptTitle: 'Wonach suchen Sie?',
  prompt: 'Geben Sie einen Ort, einen Namen, eine Straße oder eine Adresse ein.',
  emptyTitle: 'Nichts gefunden',
  empty: 'Zu „{{text}}“ passt nichts. Versuchen Sie weniger Wörter oder eine andere Schreibweise.',
  offline: 'Die Suche funktioniert wieder, sobald Sie online sind.',
  hitCount_one: '{{count}} Treffer',
  hitCount_other: '{{count}} Treffer',
  place: 'Ort',
  address: 'Adresse',
  street: 'Straße',
  district: 'Stadtteil',
};
