import type { Schemas } from '@/types/api';
import type { PlaceFormValues } from '@/types/placeEditing';
import type { Exhaustive, SaveMetadata } from '@/types/saving';

import { parseOptionalYear, toMediaDescription, toTranslations } from '../forms/formValues';
import { parseLifeDate } from './lifeDates';

// Both inputs expect valid values, in which each media item's key is its media ID.

function toSharedInput({ position, ...values }: PlaceFormValues) {
  if (!position) throw new Error('values.position is null, which validation must prevent');
  return {
    topicId: values.topicId,
    category: values.category,
    address: values.address,
    lat: position.lat,
    lon: position.lon,
    periodStart: Number(values.periodStart),
    periodEnd: parseOptionalYear(values.periodEnd),
    kind: values.kind,
    inscription: values.inscription,
  };
}

function toPersonInput<Fate>(values: PlaceFormValues, fate: Fate) {
  if (values.kind !== 'person') return null;
  return {
    birthName: values.birthName,
    birthDate: parseLifeDate(values.birthDate),
    deathDate: parseLifeDate(values.deathDate),
    fate,
  };
}

function toPairInput({ media, thenMediaKey, nowMediaKey }: PlaceFormValues) {
  const pairedItems = media.filter(({ key }) => key === thenMediaKey || key === nowMediaKey);
  return pairedItems.length === 2 ? { thenMediaId: thenMediaKey, nowMediaId: nowMediaKey } : null;
}

export function toProposalInput(
  values: PlaceFormValues,
  metadata: SaveMetadata,
): Exhaustive<Schemas['ProposalInput']> {
  const { language } = values;
  return {
    ...toSharedInput(values),
    ...metadata,
    language,
    title: values.title[language],
    body: values.body[language],
    person: toPersonInput(values, values.fate[language]),
    mediaIds: values.media.map(({ key }) => key),
    mediaDescriptions: values.media.map((item) => ({
      id: item.key,
      caption: item.caption[language],
      altText: item.altText[language],
      credit: item.credit,
      year: parseOptionalYear(item.year),
    })),
  };
}

export function toPlaceInput(
  values: PlaceFormValues,
  metadata: SaveMetadata,
): Exhaustive<Schemas['PlaceInput']> {
  return {
    ...toSharedInput(values),
    ...metadata,
    title: toTranslations(values.title),
    summary: toTranslations(values.summary),
    body: toTranslations(values.body),
    person: toPersonInput(values, toTranslations(values.fate)),
    credit: values.credit,
    sourceUrl: values.sourceUrl,
    creditEn: values.creditEn,
    easyLanguageBody: values.easyLanguageBody,
    thenAndNow: toPairInput(values),
    media: values.media.map((item) => ({ id: item.key, ...toMediaDescription(item) })),
  };
}
