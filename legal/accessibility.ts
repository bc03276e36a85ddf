import { APP_NAME } from '@/config/appName';

import type { LegalDocument } from './types';

/** Shown below the operator's details, which are the feedback contact. */
export const ACCESSIBILITY_STATEMENT: LegalDocument = {
  de: [
    {
      heading: 'Barrieren melden',
      paragraphs: [
        'Ist etwas für Sie nicht nutzbar, oder brauchen Sie einen Inhalt in anderer Form? Schreiben Sie an die oben genannte Adresse. Nennen Sie bitte die Ansicht, Ihr Gerät und Ihr Hilfsmittel.',
      ],
    },
    {
      heading: 'Stand der Barrierefreiheit',
      paragraphs: [
        `${APP_NAME} soll nach der Richtlinie (EU) 2016/2102, der Norm EN 301 549 und den WCAG 2.2 (Stufe AA) barrierefrei sein. Die App ist damit teilweise vereinbar: Die unten genannten Barrieren bestehen, und nicht alles ist geprüft.`,
      ],
    },
    {
      heading: 'Was geprüft ist',
      paragraphs: [
        'Diese Erklärung beruht auf einer Selbstbewertung vom Januar 2027. Die Ansichten wurden in einer Browserfassung der App automatisch mit axe-core geprüft, ein Teil davon auch anhand von Bildschirmfotos mit doppelter Schriftgröße. Die Kontraste der Textfarben sind für die helle und die dunkle Darstellung berechnet. Automatische Prüfungen finden nur einen Teil der Barrieren.',
      ],
    },
    {
      heading: 'Was nicht geprüft ist',
      paragraphs: [
        'Die App wurde noch nicht auf einem Telefon geprüft, also auch nicht mit VoiceOver, TalkBack, Schaltersteuerung, Sprachsteuerung oder einer Tastatur. Weder Menschen mit Behinderungen noch eine unabhängige Stelle haben sie getestet.',
      ],
    },
    {
      heading: 'Bekannte Barrieren',
      paragraphs: [
        'Die Straßenkarte und die historischen Karten haben keine Textalternative. Alle Orte erreichen Sie auch über die Suche und die Listen, und Wegbeschreibungen gibt es als Text und gesprochen.',
        'Videos haben weder Untertitel noch Audiodeskription. Nicht jedes Bild hat eine Beschreibung, und nicht jede Aufnahme eine Abschrift.',
        'Nur ein Teil der Texte liegt in Leichter Sprache vor. Inhalte in Deutscher Gebärdensprache gibt es nicht.',
        'Routen ohne Treppen beruhen auf OpenStreetMap. Sie sind nicht vor Ort geprüft und können Bordsteine, Steigungen und Kopfsteinpflaster enthalten.',
      ],
    },
    {
      heading: 'Durchsetzungsverfahren',
      paragraphs: [
        'Erhalten Sie keine zufriedenstellende Antwort, können Sie sich an die Durchsetzungs- und Überwachungsstelle Barrierefreie Informationstechnik des Landes Hessen wenden.',
      ],
    },
  ],
  en: [
    {
      heading: 'Report a barrier',
      paragraphs: [
        'Is there something that you cannot use, or do you need content in another form? Write to the address above. Please name the screen, your phone and your assistive technology.',
      ],
    },
    {
      heading: 'How accessible the app is',
      paragraphs: [
        `${APP_NAME} aims to meet Directive (EU) 2016/2102, the standard EN 301 549 and WCAG 2.2 at level AA. It is partially compliant: the barriers below remain, and not everything has been tested.`,
      ],
    },
    {
      heading: 'What has been tested',
      paragraphs: [
        'This statement rests on a self-assessment of January 2027. The screens were checked automatically with axe-core in a browser build of the app, and some of them in screenshots at twice the text size. The contrast of the text colours was calculated for the light and the dark appearance. Automatic checks find only some barriers.',
      ],
    },
    {
      heading: 'What has not been tested',
      paragraphs: [
        'The app has not yet been tested on a phone, and so not with VoiceOver, TalkBack, switch control, voice control or a keyboard. Neither people with disabilities nor an independent body have tested it.',
      ],
    },
    {
      heading: 'Known barriers',
      paragraphs: [
        'The street map and the historical maps have no text alternative. You can also reach every place through the search and the lists, and directions are both written and spoken.',
        'Videos have neither subtitles nor audio description. Not every picture has a description, and not every recording a transcript.',
        'Only some texts exist in easy language, and only in German. There is no content in German Sign Language.',
        'Routes without stairs rely on OpenStreetMap. They have not been checked on site, and may include kerbs, slopes and cobblestones.',
      ],
    },
    {
      heading: 'Enforcement',
      paragraphs: [
        'If you get no satisfactory answer, you can turn to the State of Hesse’s enforcement body for accessible information technology (Durchsetzungs- und Überwachungsstelle Barrierefreie Informationstechnik).',
      ],
    },
  ],
};
