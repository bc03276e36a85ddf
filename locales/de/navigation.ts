import { APP_NAME } from '@/config/appName';

import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  navigate: 'Route',
  navigateTo: 'Route zu {{title}}',
  navigateToStop: 'Route zu Station {{number}}',
  title: 'Wegbeschreibung',
  allSteps: 'Alle Schritte',
  followingStep: 'Danach: {{instruction}}',
  destination: 'Ziel: {{title}}',
  end: 'Beenden',
  mute: 'Ansagen ausschalten',
  unmute: 'Ansagen einschalten',
  recenter: 'Zentrieren',
  rerouting: 'Neue Route wird gesucht …',
  weakSignal: 'GPS zu schwach. Hinweise kommen verspätet.',
  rerouteOffline: 'Eine neue Route braucht eine Verbindung. Die bisherige bleibt auf der Karte.',
  rerouteFailed: 'Noch konnte keine neue Route geladen werden. Die bisherige bleibt auf der Karte.',
  arrived: 'Sie sind angekommen',
  spokenArrival: 'Sie sind angekommen: {{title}}.',
  openPlace: 'Mehr zu diesem Ort',
  allowLocation: 'Standortzugriff erlauben',
  resume: 'Fortsetzen',
  states: {
    permission: {
      title: 'Für die Route fehlt Ihr Standort',
      message: `Erlauben Sie den Standortzugriff, dann führt ${APP_NAME} Sie zu Fuß dorthin.`,
    },
    servicesOff: {
      title: 'Die Ortung ist ausgeschaltet',
      message: 'Schalten Sie die Ortungsdienste in den Einstellungen Ihres Geräts ein.',
    },
    locating: {
      title: 'Ihr Standort wird gesucht',
      message:
        'Falls es lange dauert, gehen Sie ins Freie und prüfen Sie, ob der genaue Standort erlaubt ist.',
    },
    routing: { title: 'Ihre Route wird gesucht', message: 'Das dauert nur einen Moment.' },
    idle: {
      title: 'Die Navigation pausiert',
      message:
        'Sie haben sich 30 Minuten nicht bewegt. Die Ortung wurde beendet, um den Akku zu schonen.',
    },
    offline: {
      title: 'Internetverbindung nötig',
      message:
        'Routen berechnet der Server des Museums. Versuchen Sie es erneut, sobald Sie online sind.',
    },
    outsideCity: {
      title: 'Sie sind zu weit von der Stadt entfernt',
      message: 'Fußwege gibt es, sobald Sie im Stadtgebiet sind.',
    },
    noStreet: {
      title: 'Keine Straße in der Nähe',
      message: 'In Ihrer Nähe oder bei diesem Ort ist keine Straße und kein Weg verzeichnet.',
    },
    noRoute: {
      title: 'Kein Fußweg gefunden',
      message:
        'Von hier führt kein bekannter Weg dorthin. Versuchen Sie es von einer anderen Straße.',
    },
    noRouteWithoutStairs: {
      title: 'Keine Route ohne Treppen',
      message:
        'Es ist kein Weg ohne Treppen bekannt. Unter „Konto“ können Sie „Treppen vermeiden“ ausschalten.',
    },
  },
  failedTitle: 'Die Route konnte nicht geladen werden',
};
