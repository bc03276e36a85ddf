import * as v from 'valibot';

import type { Media, Schemas, Topic, Tour } from '@/types/api';
import { LANGUAGES } from '@/types/language';
import type { AuthoredTour } from '@/types/tourAuthoring';

// The API's objects as the phone stores them. Copies from release 1.0.0 lack every later field, so
// give a new required field a default here, as in `v.optional(v.string(), '')`.

type StoredSchema<Value> = v.GenericSchema<unknown, Value>;

/** An enum of the API, to which a newer server may add values. */
export const openEnum = <Value extends string>() =>
  v.custom<Value>((input) => typeof input === 'string');

export const NullableStringSchema = v.nullable(v.string());
const NullableNumberSchema = v.nullable(v.number());

export const LanguageSchema = v.picklist(LANGUAGES);
export const CoordinateSchema = v.looseObject({ lat: v.number(), lon: v.number() });

export const MediaSchema: StoredSchema<Media> = v.looseObject({
  id: v.string(),
  kind: openEnum<Media['kind']>(),
  url: v.string(),
  thumbnailUrl: NullableStringSchema,
  caption: NullableStringSchema,
  altText: v.optional(NullableStringSchema, null),
  credit: NullableStringSchema,
  year: NullableNumberSchema,
  durationSec: NullableNumberSchema,
  width: NullableNumberSchema,
  height: NullableNumberSchema,
});

const PersonSchema = v.looseObject({
  birthName: NullableStringSchema,
  birthDate: NullableStringSchema,
  deathDate: NullableStringSchema,
  fate: NullableStringSchema,
  fateLanguage: v.nullable(LanguageSchema),
});

const SameAddressPlaceSchema = v.looseObject({
  id: v.string(),
  title: v.string(),
  birthYear: NullableNumberSchema,
  deathYear: NullableNumberSchema,
});

export const PlaceContentSchema: StoredSchema<Schemas['PlaceContent']> = v.looseObject({
  id: v.string(),
  topicId: v.string(),
  category: v.string(),
  title: v.string(),
  address: NullableStringSchema,
  lat: v.number(),
  lon: v.number(),
  periodStart: v.number(),
  periodEnd: NullableNumberSchema,
  thumbnailUrl: NullableStringSchema,
  summary: v.string(),
  body: v.string(),
  contentLanguage: LanguageSchema,
  credit: NullableStringSchema,
  sourceUrl: NullableStringSchema,
  isSensitive: v.boolean(),
  media: v.array(MediaSchema),
  kind: v.optional(openEnum<Schemas['PlaceKind']>(), 'site'),
  birthYear: v.optional(NullableNumberSchema, null),
  deathYear: v.optional(NullableNumberSchema, null),
  easyLanguageBody: v.optional(NullableStringSchema, null),
  inscription: v.optional(NullableStringSchema, null),
  person: v.nullish(PersonSchema, null),
  thenAndNow: v.nullish(v.looseObject({ thenMediaId: v.string(), nowMediaId: v.string() }), null),
  sameAddressPlaces: v.optional(v.array(SameAddressPlaceSchema), []),
});

export const TopicSchema: StoredSchema<Topic> = v.looseObject({
  id: v.string(),
  key: v.string(),
  title: v.string(),
  shortTitle: v.string(),
  intro: v.string(),
  easyLanguageIntro: v.optional(NullableStringSchema, null),
  contentLanguage: LanguageSchema,
  color: v.string(),
  icon: openEnum<Topic['icon']>(),
  periodStart: NullableNumberSchema,
  periodEnd: NullableNumberSchema,
  cover: v.nullable(MediaSchema),
  categories: v.array(
    v.looseObject({ key: v.string(), name: v.string(), isSensitive: v.boolean() }),
  ),
  placeCount: v.number(),
  tourCount: v.number(),
  markers: v.custom<Topic['markers']>((input) => typeof input === 'object' && input !== null),
});

const TOUR_ENTRIES = {
  id: v.string(),
  title: v.string(),
  description: v.string(),
  language: LanguageSchema,
  curated: v.boolean(),
  topicId: NullableStringSchema,
  durationMin: v.number(),
  distanceM: v.number(),
  revision: v.number(),
  code: NullableStringSchema,
};

const STOP_ENTRIES = {
  id: v.string(),
  note: NullableStringSchema,
  audio: v.nullable(MediaSchema),
  transcript: NullableStringSchema,
  isStraightLeg: v.boolean(),
};

export const TourSchema: StoredSchema<Tour> = v.looseObject({
  ...TOUR_ENTRIES,
  stopCount: v.number(),
  audioDurationSec: v.number(),
  coverUrl: NullableStringSchema,
  year: NullableNumberSchema,
  isSensitive: v.boolean(),
  polyline: v.array(CoordinateSchema),
  contentRevision: v.string(),
  bundleBytes: v.number(),
  stops: v.array(
    v.looseObject({
      ...STOP_ENTRIES,
      question: v.optional(NullableStringSchema),
      place: PlaceContentSchema,
      routePoint: CoordinateSchema,
      polylineIndex: v.number(),
      legDistanceM: v.number(),
    }),
  ),
});

export const AuthoredTourSchema: StoredSchema<AuthoredTour> = v.looseObject({
  ...TOUR_ENTRIES,
  status: openEnum<AuthoredTour['status']>(),
  isListed: v.boolean(),
  takedownReason: NullableStringSchema,
  updatedAt: v.string(),
  stops: v.array(
    v.looseObject({
      ...STOP_ENTRIES,
      question: v.optional(NullableStringSchema, null),
      placeId: v.string(),
      isHidden: v.boolean(),
      title: NullableStringSchema,
      position: v.nullable(CoordinateSchema),
    }),
  ),
});
