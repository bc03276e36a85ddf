import type { TFunction } from 'i18next';

import type { Schemas } from '@/types/api';
import type { Language } from '@/types/language';
import type { SpokenPassage } from '@/types/speech';

import { formatBirthDate, formatDeathDate, formatLifeYears, splitBirthName } from './formatPerson';
import { getPlaceText } from './getPlaceText';

type Place = Schemas['PlaceContent'];

export interface SpeechOptions {
  /** The listener's language, in which `t` translates. */
  language: Language;
  t: TFunction;
  /** Reads the text in easy language instead, where the place has one. */
  isEasyLanguage: boolean;
}

/** Inscriptions are stored without a language. */
export const INSCRIPTION_LANGUAGE: Language = 'de';

const ACRONYM = /^(KZ|NS|SA|SS|KPD|SPD|NSDAP|USA|[IVX]+)$/;

/** A voice spells out words in capitals, and pauses at each of the stone's line breaks. */
function normalizeInscription(inscription: string): string {
  return inscription
    .replace(/\s+/g, ' ')
    .replace(/\p{Lu}[\p{Lu}ß]+/gu, (word) =>
      ACRONYM.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
    )
    .replace(/\bJg\b\.? ?/gi, 'Jahrgang ')
    .replace(/\bgeb\. ?(?=\d)/gi, 'geboren ')
    .replace(/\bgeb\. ?/gi, 'Geburtsname ');
}

/** Easy language divides long words with a middle dot, which a voice would read out. */
const normalizeEasyLanguage = (text: string) => text.replace(/(?<=\p{L})[·∙](?=\p{L})/gu, '');

function describePerson(t: TFunction, title: string, person: Schemas['Person']): string {
  const { name, birthName } = splitBirthName(title, person.birthName);
  const phrases = [
    name,
    birthName && t('people.spoken.birthName', { name: birthName }),
    person.birthDate && formatBirthDate(t, person.birthDate),
    person.deathDate && formatDeathDate(t, person.deathDate),
  ];
  return `${phrases.filter(Boolean).join(', ')}.`;
}

function listRecordPassages({ person, inscription }: Place, { t, language }: SpeechOptions) {
  const passages: SpokenPassage[] = [];
  if (person?.fate) {
    passages.push(
      { text: `${t('people.fate')}:`, language },
      { text: person.fate, language: person.fateLanguage ?? language },
    );
  }
  if (inscription) {
    passages.push(
      { text: `${t('people.spoken.inscription')}:`, language },
      { text: normalizeInscription(inscription), language: INSCRIPTION_LANGUAGE },
    );
  }
  return passages;
}

function listTextPassages(place: Place, { language }: SpeechOptions): SpokenPassage[] {
  // An untranslated body can have a translated summary, which its voice would mispronounce.
  const isBodyUntranslated = place.contentLanguage !== language && place.body !== '';
  const text = isBodyUntranslated ? place.body : getPlaceText(place);
  return text ? [{ text, language: place.contentLanguage }] : [];
}

/** A person's name, dates, fate, inscription and text, or a site's text and inscription. */
export function listPlacePassages(place: Place, options: SpeechOptions): SpokenPassage[] {
  if (options.isEasyLanguage && place.easyLanguageBody) {
    return [{ text: normalizeEasyLanguage(place.easyLanguageBody), language: 'de' }];
  }
  const record = listRecordPassages(place, options);
  const text = listTextPassages(place, options);
  if (!place.person) return [...text, ...record];
  const introduction = describePerson(options.t, place.title, place.person);
  return [{ text: introduction, language: options.language }, ...record, ...text];
}

/** The other people at the address, with their years. */
export function listSameAddressPassages(
  { sameAddressPlaces }: Place,
  { t, language }: SpeechOptions,
): SpokenPassage[] {
  if (sameAddressPlaces.length === 0) return [];
  const lines = sameAddressPlaces.map(({ title, birthYear, deathYear }) => {
    const years =
      birthYear && deathYear
        ? t('people.spoken.years', { birthYear, deathYear })
        : formatLifeYears(t, { birthYear, deathYear });
    return `${[splitBirthName(title, null).name, years].filter(Boolean).join(', ')}.`;
  });
  return [`${t('people.sameAddress')}:`, ...lines].map((text) => ({ text, language }));
}
