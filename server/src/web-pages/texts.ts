import { APP_NAME } from '../appName.js';
import { CODE_LENGTH, CODE_LIFETIME_MIN } from '../auth/schemas.js';

const english = {
  languageName: 'English',
  rateLimited: (minutes: number) => `Too many attempts. Please try again in ${minutes} min.`,
  tourCode: {
    overline: 'A tour has been shared with you',
    facts: (stopCount: number, durationMin: number) =>
      `${stopCount} ${stopCount === 1 ? 'stop' : 'stops'} · ${durationMin} min`,
    label: 'Tour code',
    open: `Open in ${APP_NAME}`,
    help: `If nothing opens, install the ${APP_NAME} app and type this code under Tours. You need no account.`,
    notFound: 'Tour not found',
    notFoundHelp:
      'Check the code with the person who gave it to you. The tour may have been withdrawn.',
    unavailable: 'Please wait a moment',
  },
  deletion: {
    title: 'Delete your account',
    introduction: `This deletes your ${APP_NAME} account, your name, your email address and all your tours at once. Their codes stop working. Places and pictures that you proposed stay with the museum, with no link to you.`,
    emailLabel: 'Email address of the account',
    sendCode: 'Send confirmation code',
    inApp: 'You can also do this in the app, under Account.',
    invalidEmail: 'Enter an email address such as name@example.org.',
    mailUnavailable: 'The email could not be sent. Check the address, or try again in a moment.',
    codeTitle: 'Check your inbox',
    codeSent: (email: string) =>
      `We sent an ${CODE_LENGTH}-digit code to ${email}. It works for ${CODE_LIFETIME_MIN} minutes. Deleting cannot be undone.`,
    codeLabel: 'Confirmation code',
    confirm: 'Delete my account and data',
    restart: 'Ask for a new code',
    wrongCode: 'That code is not right. Check it and try again.',
    expiredCode: 'That code no longer works. Please ask for a new one.',
    lastEditor:
      'You are the museum’s only editor. Make someone else an editor in the app, and then delete your account.',
    deletedTitle: 'Your account has been deleted',
    deleted: `Your data and your tours are gone. You can keep using ${APP_NAME} without an account.`,
    noAccountTitle: 'There was nothing to delete',
    noAccount: `No ${APP_NAME} account uses this email address.`,
  },
};

const german: typeof english = {
  languageName: 'Deutsch',
  rateLimited: (minutes) => `Zu viele Versuche. Bitte versuchen Sie es in ${minutes} Min. erneut.`,
  tourCode: {
    overline: 'Eine Tour wurde mit Ihnen geteilt',
    facts: (stopCount, durationMin) =>
      `${stopCount} ${stopCount === 1 ? 'Station' : 'Stationen'} · ${durationMin} Min.`,
    label: 'Tour-Code',
    open: `In ${APP_NAME} öffnen`,
    help: `Falls sich nichts öffnet, installieren Sie die App ${APP_NAME} und geben Sie diesen Code unter „Touren“ ein. Sie brauchen kein Konto.`,
    notFound: 'Tour nicht gefunden',
    notFoundHelp:
      'Fragen Sie bei der Person nach, von der Sie den Code haben. Vielleicht wurde die Tour zurückgezogen.',
    unavailable: 'Bitte warten Sie einen Moment',
  },
  deletion: {
    title: 'Konto löschen',
    introduction: `Ihr ${APP_NAME}-Konto, Ihr Name, Ihre E-Mail-Adresse und alle Ihre Touren werden sofort gelöscht. Die Tour-Codes gelten dann nicht mehr. Orte und Bilder, die Sie vorgeschlagen haben, bleiben ohne Verbindung zu Ihnen beim Museum.`,
    emailLabel: 'E-Mail-Adresse des Kontos',
    sendCode: 'Bestätigungscode senden',
    inApp: 'Das geht auch in der App unter „Konto“.',
    invalidEmail: 'Geben Sie eine E-Mail-Adresse wie name@example.org ein.',
    mailUnavailable:
      'Die E-Mail konnte nicht gesendet werden. Prüfen Sie die Adresse oder versuchen Sie es gleich noch einmal.',
    codeTitle: 'Sie haben Post',
    codeSent: (email) =>
      `Wir haben einen ${CODE_LENGTH}-stelligen Code an ${email} gesendet. Er gilt ${CODE_LIFETIME_MIN} Minuten. Das Löschen lässt sich nicht rückgängig machen.`,
    codeLabel: 'Bestätigungscode',
    confirm: 'Mein Konto und meine Daten löschen',
    restart: 'Neuen Code anfordern',
    wrongCode: 'Dieser Code stimmt nicht. Bitte prüfen Sie ihn.',
    expiredCode: 'Dieser Code gilt nicht mehr. Bitte fordern Sie einen neuen an.',
    lastEditor:
      'Sie sind die einzige Person in der Redaktion. Vergeben Sie die Rolle in der App an jemand anderen, und löschen Sie dann Ihr Konto.',
    deletedTitle: 'Ihr Konto wurde gelöscht',
    deleted: `Ihre Daten und Ihre Touren sind entfernt. Sie können ${APP_NAME} ohne Konto weiter nutzen.`,
    noAccountTitle: 'Es gab nichts zu löschen',
    noAccount: `Zu dieser E-Mail-Adresse gibt es kein ${APP_NAME}-Konto.`,
  },
};

export const PAGE_TEXTS = { de: german, en: english };
