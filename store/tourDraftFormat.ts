import * as v from 'valibot';

import type { DraftError, TourContent, TourDraft } from '@/types/tourAuthoring';

import {
  CoordinateSchema,
  LanguageSchema,
  MediaSchema,
  NullableStringSchema,
  openEnum,
} from './storage/apiSchemas';
import { defineFormat, defineMigration } from './storage/storageFormat';

const TourContentSchema: v.GenericSchema<unknown, TourContent> = v.looseObject({
  title: v.string(),
  description: v.string(),
  language: LanguageSchema,
  topicId: NullableStringSchema,
  stops: v.array(
    v.looseObject({
      id: v.string(),
      placeId: v.string(),
      title: NullableStringSchema,
      position: v.nullable(CoordinateSchema),
      note: v.string(),
      question: v.optional(v.string(), ''),
      audio: v.nullable(MediaSchema),
      transcript: v.string(),
    }),
  ),
});

const TourDraftSchema = v.looseObject({
  id: v.string(),
  scope: v.picklist(['own', 'curated']),
  content: TourContentSchema,
  isValid: v.boolean(),
  base: v.looseObject({
    revision: v.number(),
    isPublished: v.boolean(),
    content: TourContentSchema,
  }),
  submittedContent: v.nullable(TourContentSchema),
  pendingSave: v.nullable(v.looseObject({ mutationId: v.string(), content: TourContentSchema })),
  saveError: v.nullable(
    v.looseObject({ code: openEnum<DraftError['code']>(), status: v.number() }),
  ),
});

const renameSaveError = defineMigration(
  v.looseObject({ refusal: v.unknown() }),
  ({ refusal: saveError, ...draft }) => ({ ...draft, saveError }),
);

export const TOUR_DRAFT_FORMAT = defineFormat<TourDraft>(TourDraftSchema, [renameSaveError]);
