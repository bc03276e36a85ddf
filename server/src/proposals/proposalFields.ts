import type { Language } from '../http/language.js';
import type { EditablePlace } from '../place-editing/schemas.js';
import type { PlaceFields } from '../places/fields.js';
import type { ProposalInput } from './schemas.js';
import { replaceTranslation } from './translations.js';

/** Returns the fields of `place` as a proposal in `language` sends them. */
export function toProposalFields(place: EditablePlace, language: Language) {
  const { title, body, person, media } = place;
  return {
    ...place,
    title: title[language],
    body: body[language],
    person: person && { ...person, fate: person.fate[language] },
    mediaIds: media.map(({ id }) => id),
  };
}

/** Keeps what only editors write, and their translations if `keepsTranslations`. */
export function applyProposal(
  place: EditablePlace | null,
  { person, ...input }: ProposalInput,
  { language, keepsTranslations }: { language: Language; keepsTranslations: boolean },
): PlaceFields {
  const translatedPlace = keepsTranslations ? place : null;
  return {
    summary: { de: null, en: null },
    easyLanguageBody: null,
    credit: null,
    creditEn: null,
    sourceUrl: null,
    ...place,
    ...input,
    title: replaceTranslation(translatedPlace?.title, language, input.title),
    body: replaceTranslation(translatedPlace?.body, language, input.body),
    person: person && {
      ...person,
      fate: replaceTranslation(translatedPlace?.person?.fate, language, person.fate),
    },
  };
}
