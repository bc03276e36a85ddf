import * as v from 'valibot';

import type { FileAdapter } from '@/adapters/types';
import type { MediaItem } from '@/types/forms';
import type { PlaceDraft, PlaceFormValues, PlaceStatus } from '@/types/placeEditing';

import { createPersistedStore } from './createPersistedStore';
import {
  CoordinateSchema,
  LanguageSchema,
  NullableStringSchema,
  openEnum,
} from './storage/apiSchemas';
import { defineFormat, defineMapFormat } from './storage/storageFormat';
import { createFileStorage } from './storage/storedValue';

export interface PlaceDraftState {
  /** Each key starts with the user's ID and a slash. */
  drafts: Record<string, PlaceDraft>;
}

const TranslatedTextSchema = v.looseObject({ de: v.string(), en: v.string() });
const OptionalTextSchema = v.optional(v.string(), '');
const OptionalTranslatedTextSchema = v.optional(TranslatedTextSchema, () => ({ de: '', en: '' }));

const MediaItemSchema = v.looseObject({
  key: v.string(),
  kind: openEnum<MediaItem['kind']>(),
  thumbnailUrl: NullableStringSchema,
  file: v.nullable(
    v.looseObject({
      uri: v.string(),
      name: v.string(),
      mimeType: v.string(),
      sizeBytes: v.number(),
    }),
  ),
  storedPath: NullableStringSchema,
  caption: TranslatedTextSchema,
  altText: OptionalTranslatedTextSchema,
  credit: v.string(),
  creditEn: OptionalTextSchema,
  year: v.string(),
});

/** Stored drafts lack a new field, so give it a default, as OptionalTextSchema does. */
const FormValuesSchema: v.GenericSchema<unknown, PlaceFormValues> = v.looseObject({
  language: LanguageSchema,
  kind: v.optional(openEnum<PlaceFormValues['kind']>(), 'site'),
  title: TranslatedTextSchema,
  birthName: OptionalTextSchema,
  birthDate: OptionalTextSchema,
  deathDate: OptionalTextSchema,
  fate: OptionalTranslatedTextSchema,
  inscription: OptionalTextSchema,
  summary: TranslatedTextSchema,
  body: TranslatedTextSchema,
  easyLanguageBody: OptionalTextSchema,
  topicId: v.string(),
  category: v.string(),
  periodStart: v.string(),
  periodEnd: v.string(),
  position: v.nullable(CoordinateSchema),
  address: v.string(),
  credit: v.string(),
  creditEn: OptionalTextSchema,
  sourceUrl: v.string(),
  media: v.array(MediaItemSchema),
  thenMediaKey: OptionalTextSchema,
  nowMediaKey: OptionalTextSchema,
});

const PlaceDraftSchema = v.looseObject({
  base: v.looseObject({
    placeId: v.string(),
    revision: v.number(),
    lastMutationId: NullableStringSchema,
    status: v.nullable(openEnum<PlaceStatus>()),
    rejectReason: NullableStringSchema,
    isGeocoded: v.boolean(),
    tourCount: v.number(),
    values: FormValuesSchema,
  }),
  values: FormValuesSchema,
  uploadedIds: v.record(v.string(), v.string()),
  lastAttempt: v.nullable(
    v.looseObject({ mutationId: v.string(), revision: v.number(), contentJson: v.string() }),
  ),
});

export function createPlaceDraftStore(files: FileAdapter) {
  return createPersistedStore<PlaceDraftState>({
    name: 'place-drafts',
    storage: createFileStorage(files),
    format: defineMapFormat('drafts', defineFormat<PlaceDraft>(PlaceDraftSchema)),
    initialState: { drafts: {} },
  });
}
