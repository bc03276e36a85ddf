import type { placeFilter as english } from '../en/placeFilter';

export const placeFilter: typeof english = {
  title: 'Filter',
  active: 'Filter, {{number}} aktiv',
  reset: 'Zurücksetzen',
  resetFilter: 'Filter zurücksetzen',
  featureSection: 'Nur Orte mit',
  features: {
    story: 'Geschichte',
    pictures: 'Bildern',
    audioOrVideo: 'Audio oder Video',
    easyLanguage: 'Leichter Sprache',
  },
  show_one: '{{formattedCount}} Ort anzeigen',
  show_other: '{{formattedCount}} Orte anzeigen',
  noMatch: 'Kein Ort passt zum Filter.',
};
