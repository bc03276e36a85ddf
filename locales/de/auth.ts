import { APP_NAME } from '@/config/appName';

import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  signIn: 'Anmelden',
  signedIn: 'Angemeldet',
  signOut: 'Abmelden',
  signedOut: 'Sie sind abgemeldet.',
  signedOutWithDrafts:
    'Sie sind abgemeldet. Ungespeicherte Änderungen an Touren bleiben bis zu Ihrer nächsten Anmeldung auf diesem Gerät.',
  roles: { educator: 'Lehrkraft', contributor: 'Partner', editor: 'Redaktion' },
  prompt: {
    title: 'Bitte melden Sie sich an',
    message: 'Eine E-Mail-Adresse genügt. Wir senden Ihnen einen Code, ein Passwort gibt es nicht.',
  },
  expired: {
    title: 'Bitte melden Sie sich erneut an',
    message: 'Ihre Anmeldung ist abgelaufen. Woran Sie gearbeitet haben, bleibt erhalten.',
    action: 'Erneut anmelden',
    dismiss: 'Später',
  },
  denied: {
    contributor: 'Für Partner des Museums',
    editor: 'Für die Redaktion des Museums',
    message: 'Sie sind als {{email}} angemeldet. Das Museum kann diese Adresse freischalten.',
  },
  invitation: {
    title: 'Planen Sie Ihre eigene Tour',
    message:
      'Melden Sie sich an, um Touren zu erstellen und mit einer Klasse zu teilen. Alles andere geht ohne Konto.',
  },
  email: {
    title: 'Anmelden',
    message:
      'Wir senden Ihnen einen Code per E-Mail, ein Passwort gibt es nicht. Wenn Sie neu sind, entsteht dabei Ihr Konto.',
    label: 'E-Mail-Adresse',
    invalid: 'Geben Sie eine E-Mail-Adresse wie name@example.org ein.',
    submit: 'Code senden',
    hasCode: 'Ich habe schon einen Code',
    privacy: 'So verwenden wir Ihre Adresse',
  },
  code: {
    title: 'Sie haben Post',
    message:
      'Wir haben einen {{length}}-stelligen Code an {{email}} gesendet. Er gilt {{minutes}} Minuten.',
    label: 'Anmeldecode',
    incomplete: 'Geben Sie alle {{length}} Ziffern ein.',
    wrong: 'Dieser Code stimmt nicht. Bitte prüfen Sie ihn.',
    expired: 'Dieser Code gilt nicht mehr. Bitte fordern Sie einen neuen an.',
    resend: 'Neuen Code senden',
    resent:
      'Wir haben einen neuen Code gesendet. Falls er nicht ankommt, sehen Sie im Spam-Ordner nach.',
  },
  errors: {
    addressRefused:
      'An diese Adresse lässt sich keine E-Mail zustellen. Prüfen Sie die Schreibweise.',
    mailUnavailable:
      'Die E-Mail konnte nicht gesendet werden. Prüfen Sie die Adresse oder versuchen Sie es gleich noch einmal.',
    rateLimited_one: 'Zu viele Versuche. Bitte versuchen Sie es in einer Minute erneut.',
    rateLimited_other: 'Zu viele Versuche. Bitte versuchen Sie es in {{count}} Minuten erneut.',
  },
  profile: {
    addName: 'Namen hinzufügen',
    editName: 'Anzeigenamen ändern',
    name: 'Anzeigename',
    nameHint: 'Nur Sie und die Redaktion des Museums sehen ihn.',
    nameTooLong: 'Verwenden Sie höchstens {{limit}} Zeichen.',
    banned: 'Das Museum hat dieses Konto für das Veröffentlichen von Touren gesperrt.',
  },
  sections: { yours: 'Ihre Inhalte', museum: 'Museum', account: 'Ihr Konto' },
  export: 'Meine Daten exportieren',
  deletion: {
    action: 'Mein Konto und meine Daten löschen',
    title: 'Konto löschen?',
    message: 'Das Konto {{email}} wird sofort gelöscht. Das lässt sich nicht rückgängig machen.',
    tours: 'Ihre Touren werden gelöscht',
    toursDetail: 'Auch Entwürfe. Die Tour-Codes gelten nicht mehr.',
    sessions: 'Sie werden überall abgemeldet',
    sessionsDetail: 'Ihr Name und Ihre E-Mail-Adresse werden gelöscht.',
    proposals: 'Ihre Vorschläge bleiben beim Museum',
    proposalsDetail:
      'Sie sind dann nicht mehr mit Ihnen verknüpft. Bilder abgelehnter Vorschläge werden gelöscht.',
    confirm: 'Endgültig löschen',
    cancel: 'Konto behalten',
    doneTitle: 'Ihr Konto wurde gelöscht',
    doneMessage: `Ihre Daten und Ihre Touren sind entfernt. Sie können ${APP_NAME} ohne Konto weiter nutzen.`,
  },
};
