import { APP_NAME } from '@/config/appName';

import type { walks as english } from '../en/walks';

export const walks: typeof english = {
  yourWalk: 'Ihr Rundgang',
  lastWalk: 'Zuletzt geplant',
  titles: {
    fromHere: '{{durationMin}} Minuten ab hier',
    fromPoint: 'Ein Rundgang von {{durationMin}} Minuten',
    saved: 'Zu Ihren gemerkten Orten',
    shared: 'Ein geteilter Rundgang',
  },
  suggestion: {
    overline: 'Ein Rundgang ab hier',
    question: 'Wie viel Zeit haben Sie?',
    duration: '{{durationMin}} Min.',
    tooFewTitle: 'In {{durationMin}} Minuten ist zu wenig erreichbar',
    nearestArea: 'Die nächste Gegend mit genug Orten ist {{distance}} entfernt: {{name}}.',
    noArea: 'Zu wenige Orte liegen nah genug beieinander. Planen Sie mehr Zeit ein.',
    filtered: 'Ihr Filter lässt zu wenige Orte übrig, die nah beieinander liegen.',
    startThere: 'Dort beginnen',
  },
  start: {
    title: 'Wo beginnen Sie?',
    locating: 'Die App wartet auf eine genaue Position. Das gelingt im Freien am besten.',
    denied: `${APP_NAME} darf Ihren Standort nicht verwenden.`,
    'services-off': 'Die Ortung ist auf diesem Gerät ausgeschaltet.',
    outside: 'Sie sind außerhalb der Stadt.',
    choose: 'Startpunkt wählen',
    centre: 'Die Stadtmitte',
    search: 'Eine Adresse oder ein Ort',
    map: 'Ein Punkt auf der Karte',
    change: 'Woanders beginnen',
  },
  saved: {
    title: 'Gemerkte Orte',
    count_one: '{{count}} Ort gemerkt',
    count_other: '{{count}} Orte gemerkt',
    add: '{{title}} merken',
    remove: '{{title}} nicht mehr merken',
    added: 'Gemerkt. Sie finden den Ort unter „Touren“.',
    removed: 'Nicht mehr gemerkt',
    emptyTitle: 'Noch keine gemerkten Orte',
    emptyMessage:
      'Tippen Sie bei einem Ort auf das Lesezeichen. Ab zwei Orten wird daraus ein Rundgang.',
    startHere: 'Ab meinem Standort',
    walk: 'Diese Orte besuchen',
    tooFew: 'Merken Sie sich für einen Rundgang noch einen Ort.',
    tooMany: 'Ein Rundgang hat bis zu {{max}} Stationen und nimmt die {{max}} zuletzt gemerkten.',
  },
  startWalk: 'Losgehen',
  another: 'Andere Orte',
  noOther: 'In dieser Zeit sind keine anderen Orte erreichbar.',
  roundTrip: 'Zum Start zurückkehren',
  returnLeg: 'Zurück zum Start sind es {{distance}}.',
  navigateBack: 'Route zurück',
  startName: 'Ihr Startpunkt',
  removeStop: '{{title}} aus dem Rundgang entfernen',
  unavailable_one: '{{count}} Ort ist nicht mehr veröffentlicht und wurde ausgelassen.',
  unavailable_other: '{{count}} Orte sind nicht mehr veröffentlicht und wurden ausgelassen.',
  media: {
    saving: 'Bilder und Aufnahmen werden gespeichert: {{storedCount}} von {{totalCount}}',
    incomplete:
      'Einige Bilder oder Aufnahmen sind noch nicht auf diesem Gerät. Ohne Verbindung liest es diese Stationen vor.',
    complete: 'Funktioniert ohne Verbindung',
  },
  shareMessage: `Ein Rundgang mit ${APP_NAME}: {{url}}`,
  invalidLink: 'Er ist unvollständig, oder die Orte des Rundgangs sind nicht mehr veröffentlicht.',
  privacyNote:
    'Dieser Rundgang ist nur auf Ihrem Gerät gespeichert. Sein Link nennt die Stationen, nicht Ihren Start.',
  makeTour: 'Als eigene Tour übernehmen',
  makeTourHint: 'Notizen ergänzen und per Code teilen',
  makeTourSignInHint: 'Anmelden, Notizen ergänzen und per Code teilen',
  delete: 'Rundgang löschen',
  deleteTitle: 'Rundgang löschen?',
  deleteMessage:
    'Der Rundgang und Ihr Fortschritt werden von diesem Gerät entfernt. Gemerkte Orte bleiben.',
  errors: {
    tooFewInReach: 'Dafür ist zu wenig erreichbar. Ihr Rundgang bleibt unverändert.',
    tooFewStops: 'Ein Rundgang braucht Orte an zwei verschiedenen Adressen.',
    outside: 'Der Start liegt außerhalb der Stadt.',
  },
  order: {
    shorten: 'Kürzeste Reihenfolge',
    applied:
      'Die Stationen stehen jetzt in der kürzesten Reihenfolge. Vorher waren es {{distance}}.',
    unchanged: 'Die Stationen stehen schon in der kürzesten Reihenfolge.',
  },
};
