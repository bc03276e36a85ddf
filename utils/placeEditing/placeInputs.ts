import type { Schemas } from '@/types/api';
import type { PlaceFormValues } from '@/types/placeEditing';
import type { Exhaustive, SaveMetadata } from '@/types/saving';

import { parseOptionalYear, toMediaDescription, toTranslations } from '../forms/formValues';

// Both inputs expect valid values, in which each media item's key is its media ID.
// A field that is undefined is not sent, and keeps its stored value.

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
    kind: undefined,
    person: undefined,
    inscription: undefined,
  };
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
    mediaIds: values.media.map(({ key }) => key),
    mediaDescriptions: values.media.map((item) => ({
      id: item.key,
      ...toMediaDescription(item),
      caption: item.caption[language],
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
    credit: values.credit,
    sourceUrl: values.sourceUrl,
    creditEn: undefined,
    easyLanguageBody: undefined,
    thenAndNow: undefined,
    media: values.media.map((item) => ({ id: item.key, ...toMediaDescription(item) })),
  };
}
