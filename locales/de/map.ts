import type { map as english } from '../en/map';

export const map: typeof english = {
  yourPosition: 'Ihr Standort',
  nearMe: 'In meiner Nähe',
  topicFilter: 'Themen auf der Karte',
  cluster_one: '{{count}} Ort',
  cluster_other: '{{count}} Orte',
  placesHere_one: '{{count}} Ort an dieser Stelle',
  placesHere_other: '{{count}} Orte an dieser Stelle',
  peopleHere_one: '{{count}} Person an dieser Adresse',
  peopleHere_other: '{{count}} Personen an dieser Adresse',
  navigate: 'Route, {{distance}}',
  readStory: 'Geschichte lesen',
  readMore: 'Mehr lesen',
  noConsentTitle: 'Die Karte ist ausgeschaltet',
  noConsentMessage:
    'Die Karte stammt von Yandex. Wenn Sie sie anzeigen, erhält Yandex Ihre IP-Adresse, Gerätedaten und den Kartenausschnitt.',
  giveConsent: 'Zustimmen und Karte anzeigen',
  unavailableTitle: 'Die Karte ist nicht verfügbar',
  missingKey:
    'Diese Version der App wurde ohne Schlüssel für Yandex MapKit erstellt. Listen, Suche und Touren funktionieren trotzdem.',
  providerFailed:
    'Die Karte ließ sich nicht starten. Listen, Suche und Touren funktionieren trotzdem.',
  loadingPlaces: 'Orte werden geladen …',
  loadFailed: 'Die Orte ließen sich nicht laden',
  noPlaces: 'Das Museum hat noch keine Orte veröffentlicht.',
  offline: 'Sie sind offline. Die Karte zeigt, was auf diesem Gerät gespeichert ist.',
  outsideCity: 'Sie sind außerhalb von {{city}}. Die Karte zeigt deshalb die Innenstadt.',
  locating: 'Ihr Standort wird gesucht …',
  locationDenied: 'Erlauben Sie den Standortzugriff, um Ihren Standort zu sehen.',
  locationServicesOff: 'Die Ortungsdienste sind auf diesem Gerät ausgeschaltet.',
};
