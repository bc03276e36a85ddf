import type { historicalMaps as english } from '../en/historicalMaps';

export const historicalMaps: typeof english = {
  title: 'Historische Karten',
  overline: 'Historische Karte',
  today: 'Heute',
  none: 'Keine historische Karte',
  hide: 'Historische Karte ausblenden',
  opacity: 'Deckkraft der historischen Karte',
  decreaseOpacity: 'Weniger Deckkraft',
  increaseOpacity: 'Mehr Deckkraft',
  outOfView: 'Die Karte von {{year}} deckt diesen Ausschnitt nicht ab.',
  showCoveredArea: 'Zum abgedeckten Gebiet',
  seePlace: 'Ansehen auf: {{title}} ({{year}})',
  placeLinks: 'Auf historischen Karten',
  empty: 'Das Museum hat noch keine historische Karte hinzugefügt.',
  offline: 'Historische Karten brauchen eine Verbindung.',
};
