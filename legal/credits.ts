import type { LegalDocument } from './types';
import { OPENSTREETMAP_COPYRIGHT_URL, YANDEX_TERMS_URL } from './urls';

export const CREDITS: LegalDocument = {
  de: [
    {
      heading: 'Texte, Bilder und Ton',
      paragraphs: [
        'Jeder Ort nennt die Quelle seines Textes. Urheber und Lizenz eines Bildes, Films oder einer historischen Karte stehen jeweils dabei.',
      ],
    },
    {
      heading: 'Straßen, Adressen und Fußwege',
      paragraphs: [
        '© OpenStreetMap-Mitwirkende, verfügbar unter der Open Database License (ODbL). Die Wege berechnet Valhalla auf dem Server des Museums.',
      ],
      links: [{ label: 'Urheberrecht bei OpenStreetMap', url: OPENSTREETMAP_COPYRIGHT_URL }],
    },
    {
      heading: 'Grundkarte',
      paragraphs: [
        'Yandex MapKit, © Yandex. Für die Karte gelten die Nutzungsbedingungen von Yandex Maps.',
      ],
      links: [{ label: 'Nutzungsbedingungen von Yandex', url: YANDEX_TERMS_URL }],
    },
    {
      heading: 'Schrift und Symbole',
      paragraphs: [
        'Gelasio: © 2022 The Gelasio Project Authors, SIL Open Font License 1.1. Ionicons: © Ionic, MIT-Lizenz.',
      ],
    },
  ],
  en: [
    {
      heading: 'Texts, pictures and audio',
      paragraphs: [
        'Each place names the source of its text. The author and licence of a picture, clip or historical map are shown beside it.',
      ],
    },
    {
      heading: 'Streets, addresses and walking routes',
      paragraphs: [
        '© OpenStreetMap contributors, available under the Open Database License (ODbL). Routes are calculated by Valhalla on the museum’s server.',
      ],
      links: [{ label: 'OpenStreetMap copyright', url: OPENSTREETMAP_COPYRIGHT_URL }],
    },
    {
      heading: 'Base map',
      paragraphs: ['Yandex MapKit, © Yandex. The map is subject to the Yandex Maps terms of use.'],
      links: [{ label: 'Yandex Maps terms of use', url: YANDEX_TERMS_URL }],
    },
    {
      heading: 'Typeface and icons',
      paragraphs: [
        'Gelasio: © 2022 The Gelasio Project Authors, SIL Open Font License 1.1. Ionicons: © Ionic, MIT License.',
      ],
    },
  ],
};
