import { APP_NAME } from '../appName.js';
import { CODE_LENGTH, CODE_LIFETIME_MIN } from '../auth/schemas.js';

const english = {
  languageName: 'English',
  rateLimited: (minutes: number) => `Too many attempts. Please try again in ${minutes} min.`,
  unavailableTitle: 'Please wait a moment',
  unavailable: 'This page cannot be shown right now. Please try again shortly.',
  app: {
    open: `Open in ${APP_NAME}`,
    help: `If nothing opens, install the ${APP_NAME} app. You need no account.`,
  },
  page: {
    notFound: 'This page cannot be opened',
    notFoundHelp: 'The address or the form may be incomplete. Please check it and try again.',
  },
  place: {
    born: (date: string) => `born ${date}`,
    deathDate: (date: string) => `date of death ${date}`,
    birthName: (name: string) => `birth name ${name}`,
    period: (years: string) => `Period: ${years}`,
    inscription: 'The original inscription',
    fate: 'Fate',
    otherLanguage: 'This text is available in German only.',
    sameAddress: 'Also remembered at this address',
    tours: 'Tours that stop here',
    remembrance: 'This is a place of remembrance.',
    source: 'Source',
    openSource: 'Open the source',
    notFound: 'Place not found',
    notFoundHelp: 'The address may be incomplete, or the place is no longer published.',
  },
  tour: {
    curatedOverline: 'A tour from the museum',
    educatorOverline: 'A tour has been shared with you',
    duration: (durationMin: number) => `${durationMin} min`,
    stopCount: (count: number) => `${count} ${count === 1 ? 'stop' : 'stops'}`,
    leg: (distance: string, isStraight: boolean) =>
      `${distance} ${isStraight ? 'in a straight line' : 'on foot'}`,
    codeLabel: 'Tour code, to type under Tours',
    sketch: 'Sketch of the route, with numbered stops',
    picture: 'Picture',
    sources: 'Sources',
    routeCredit: 'Route: © OpenStreetMap contributors, ODbL',
    remembrance: 'This route visits places of remembrance.',
    worksheet: 'Worksheet',
    names: 'Names:',
    printHelp:
      'To print this sheet or save it as a PDF, choose Print in your browser’s menu or share sheet.',
    notFound: 'Tour not found',
    notFoundHelp:
      'Check the code with the person who gave it to you. The tour may have been withdrawn.',
  },
  walk: {
    overline: 'A walk has been shared with you',
    title: (cityName: string) => `A walk through ${cityName}`,
    missingPlaces: (count: number) =>
      `${count} of this walk’s places ${count === 1 ? 'is' : 'are'} no longer published.`,
    notFound: 'Walk not found',
    notFoundHelp: 'The link may be incomplete, or its places are no longer published.',
  },
  report: {
    title: 'Report this tour',
    introduction: 'The museum’s team will look at it. Your report is anonymous.',
    question: 'What is wrong?',
    categories: {
      offensive: 'Offensive or disrespectful',
      inaccurate: 'False or distorted history',
      personal_data: 'Shows personal data',
      other: 'Something else',
    },
    comment: 'Details (optional)',
    chooseCategory: 'Choose what is wrong.',
    tooLong: (maxLength: number) =>
      `The details may be plain text of up to ${maxLength} characters.`,
    send: 'Send report',
    sentTitle: 'Thank you',
    sent: 'The museum will look at this tour.',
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
  unavailableTitle: 'Bitte warten Sie einen Moment',
  unavailable:
    'Diese Seite lässt sich gerade nicht anzeigen. Bitte versuchen Sie es gleich erneut.',
  app: {
    open: `In ${APP_NAME} öffnen`,
    help: `Falls sich nichts öffnet, installieren Sie die App ${APP_NAME}. Sie brauchen kein Konto.`,
  },
  page: {
    notFound: 'Diese Seite lässt sich nicht öffnen',
    notFoundHelp:
      'Vielleicht ist die Adresse oder das Formular unvollständig. Bitte prüfen Sie das und versuchen Sie es erneut.',
  },
  place: {
    born: (date) => `geboren ${date}`,
    deathDate: (date) => `Todesdatum ${date}`,
    birthName: (name) => `geb. ${name}`,
    period: (years) => `Zeitraum: ${years}`,
    inscription: 'Die Inschrift',
    fate: 'Schicksal',
    otherLanguage: 'Diesen Text gibt es nur auf Englisch.',
    sameAddress: 'An dieser Adresse wird auch erinnert an',
    tours: 'Touren, die hierher führen',
    remembrance: 'Dies ist ein Ort des Gedenkens.',
    source: 'Quelle',
    openSource: 'Quelle öffnen',
    notFound: 'Ort nicht gefunden',
    notFoundHelp: 'Die Adresse ist unvollständig, oder der Ort ist nicht mehr veröffentlicht.',
  },
  tour: {
    curatedOverline: 'Eine Tour des Museums',
    educatorOverline: 'Eine Tour wurde mit Ihnen geteilt',
    duration: (durationMin) => `${durationMin} Min.`,
    stopCount: (count) => `${count} ${count === 1 ? 'Station' : 'Stationen'}`,
    leg: (distance, isStraight) => `${distance} ${isStraight ? 'Luftlinie' : 'Fußweg'}`,
    codeLabel: 'Tour-Code, einzugeben unter „Touren“',
    sketch: 'Skizze des Weges mit nummerierten Stationen',
    picture: 'Bild',
    sources: 'Quellen',
    routeCredit: 'Weg: © OpenStreetMap-Mitwirkende, ODbL',
    remembrance: 'Dieser Weg führt zu Orten des Gedenkens.',
    worksheet: 'Arbeitsblatt',
    names: 'Namen:',
    printHelp:
      'Zum Drucken oder Speichern als PDF wählen Sie „Drucken“ im Menü Ihres Browsers oder unter „Teilen“.',
    notFound: 'Tour nicht gefunden',
    notFoundHelp:
      'Fragen Sie bei der Person nach, von der Sie den Code haben. Vielleicht wurde die Tour zurückgezogen.',
  },
  walk: {
    overline: 'Ein Rundgang wurde mit Ihnen geteilt',
    title: (cityName) => `Ein Rundgang durch ${cityName}`,
    missingPlaces: (count) =>
      `${count} ${count === 1 ? 'Ort' : 'Orte'} dieses Rundgangs ${count === 1 ? 'ist' : 'sind'} nicht mehr veröffentlicht.`,
    notFound: 'Rundgang nicht gefunden',
    notFoundHelp: 'Der Link ist unvollständig, oder seine Orte sind nicht mehr veröffentlicht.',
  },
  report: {
    title: 'Diese Tour melden',
    introduction: 'Das Team des Museums sieht sie sich an. Ihre Meldung ist anonym.',
    question: 'Was stimmt nicht?',
    categories: {
      offensive: 'Beleidigend oder respektlos',
      inaccurate: 'Falsche oder verzerrte Geschichte',
      personal_data: 'Zeigt persönliche Daten',
      other: 'Etwas anderes',
    },
    comment: 'Einzelheiten (optional)',
    chooseCategory: 'Wählen Sie, was nicht stimmt.',
    tooLong: (maxLength) =>
      `Die Einzelheiten dürfen einfacher Text mit bis zu ${maxLength} Zeichen sein.`,
    send: 'Meldung senden',
    sentTitle: 'Danke',
    sent: 'Das Museum sieht sich diese Tour an.',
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
