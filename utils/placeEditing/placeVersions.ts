import type { Language } from '@/types/language';
import type { EditablePlace, PlaceVersion, Proposal } from '@/types/placeEditing';

import { toMediaItem, toTranslatedText, toYearText } from '../forms/formValues';
import { isEqualValue } from '../saving/isEqualValue';
import { toLifeDateText } from './lifeDates';

export function createNewVersion(placeId: string, language: Language): PlaceVersion {
  return {
    placeId,
    revision: 0,
    lastMutationId: null,
    status: null,
    rejectReason: null,
    isGeocoded: false,
    tourCount: 0,
    values: {
      language,
      kind: 'site',
      title: toTranslatedText(),
      birthName: '',
      birthDate: '',
      deathDate: '',
      fate: toTranslatedText(),
      inscription: '',
      summary: toTranslatedText(),
      body: toTranslatedText(),
      easyLanguageBody: '',
      topicId: '',
      category: '',
      periodStart: '',
      periodEnd: '',
      position: null,
      address: '',
      credit: '',
      creditEn: '',
      sourceUrl: '',
      media: [],
      thenMediaKey: '',
      nowMediaKey: '',
    },
  };
}

export function toPlaceVersion(place: EditablePlace, language: Language = 'de'): PlaceVersion {
  const { revision, lastMutationId, status, rejectReason, isGeocoded, tourCount } = place;
  const values = {
    language,
    kind: place.kind,
    title: toTranslatedText(place.title),
    birthName: place.person?.birthName ?? '',
    birthDate: toLifeDateText(place.person?.birthDate),
    deathDate: toLifeDateText(place.person?.deathDate),
    fate: toTranslatedText(place.person?.fate),
    inscription: place.inscription ?? '',
    summary: toTranslatedText(place.summary),
    body: toTranslatedText(place.body),
    easyLanguageBody: place.easyLanguageBody ?? '',
    topicId: place.topicId,
    category: place.category,
    periodStart: toYearText(place.periodStart),
    periodEnd: toYearText(place.periodEnd),
    position: { lat: place.lat, lon: place.lon },
    address: place.address ?? '',
    credit: place.credit ?? '',
    creditEn: place.creditEn ?? '',
    sourceUrl: place.sourceUrl ?? '',
    media: place.media.map(toMediaItem),
    thenMediaKey: place.thenAndNow?.thenMediaId ?? '',
    nowMediaKey: place.thenAndNow?.nowMediaId ?? '',
  };
  const placeId = place.id;
  return { placeId, revision, lastMutationId, status, rejectReason, isGeocoded, tourCount, values };
}

export function toProposalVersion(proposal: Proposal): PlaceVersion {
  const language = proposal.submittedLanguage;
  const toSingleLanguage = (text: string | null) => ({ de: null, en: null, [language]: text });
  const place = {
    ...proposal,
    title: toSingleLanguage(proposal.title),
    summary: toSingleLanguage(null),
    body: toSingleLanguage(proposal.body),
    person: proposal.person && { ...proposal.person, fate: toSingleLanguage(proposal.person.fate) },
    creditEn: null,
    media: proposal.media.map((media) => ({
      ...media,
      caption: toSingleLanguage(media.caption),
      altText: toSingleLanguage(media.altText),
      creditEn: null,
    })),
    isGeocoded: false,
    tourCount: 0,
  };
  return { ...toPlaceVersion(place, language), isTranslated: proposal.isTranslated };
}

/**
 * True when `base` differs from the stored values of its own revision. A draft from an earlier
 * release has blanks for newer fields, and sending those would erase the stored values.
 */
export function isBaseIncomplete(base: PlaceVersion, stored: PlaceVersion): boolean {
  return stored.revision === base.revision && !isEqualValue(stored.values, base.values);
}
