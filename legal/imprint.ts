import type { LegalDocument } from './types';

/** Shown below the operator's details, which come from the server's configuration. */
export const IMPRINT: LegalDocument = {
  de: [
    {
      heading: 'Inhalte',
      paragraphs: [
        'Themen, Orte und Audiotouren verantwortet die Redaktion des Museums. Für Touren von Lehrkräften und anderen Nutzenden sind diese selbst verantwortlich. Sie können eine solche Tour auf ihrer Seite melden.',
        'Haben Sie einen Fehler entdeckt, oder betrifft ein Eintrag Ihre Familie? Bitte schreiben Sie uns.',
      ],
    },
  ],
  en: [
    {
      heading: 'Content',
      paragraphs: [
        'The museum’s editors are responsible for the topics, places and audio tours. Teachers and other users are responsible for the tours that they create. You can report such a tour on its page.',
        'Have you found a mistake, or does an entry concern your family? Please write to us.',
      ],
    },
  ],
};
