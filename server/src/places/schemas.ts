import { z } from 'zod';

import { languageSchema } from '../http/language.js';
import { mediaSchema } from '../media/schemas.js';
import { placeKindSchema } from './fields.js';

const placeFeaturesSchema = z
  .object({
    readingTimeMin: z.int().nullable().describe('Null without a body, that is, without a story.'),
    imageCount: z.int(),
    hasAudio: z.boolean(),
    hasVideo: z.boolean(),
    hasEasyLanguage: z.boolean(),
  })
  .meta({ id: 'PlaceFeatures' });

const personSchema = z
  .object({
    birthName: z.string().nullable(),
    birthDate: z
      .string()
      .nullable()
      .describe(
        'YYYY, YYYY-MM or YYYY-MM-DD. Visitors get only the year if the person may be alive.',
      ),
    deathDate: z.string().nullable(),
    fate: z.string().nullable(),
    fateLanguage: z.union([languageSchema, z.null()]),
  })
  .meta({ id: 'Person' });

const sameAddressPlaceSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    birthYear: z.int().nullable(),
    deathYear: z.int().nullable(),
  })
  .meta({ id: 'SameAddressPlace' });

export const thenAndNowSchema = z.object({ thenMediaId: z.uuid(), nowMediaId: z.uuid() });

export const placeListItemSchema = z
  .object({
    id: z.uuid(),
    topicId: z.uuid(),
    category: z.string().describe("The key of one of the topic's categories."),
    title: z.string(),
    address: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
    periodStart: z.int(),
    periodEnd: z.int().nullable(),
    thumbnailUrl: z.string().nullable(),
    kind: placeKindSchema,
    birthYear: z.int().nullable(),
    deathYear: z.int().nullable(),
    features: z
      .union([placeFeaturesSchema, z.null()])
      .optional()
      .describe("Null without a body or media. Absent in editors' and contributors' lists."),
    addressGroupId: z
      .uuid()
      .optional()
      .describe('Shared by two or more people at one address: the lowest of their IDs.'),
  })
  .meta({ id: 'PlaceListItem' });

export const placeContentSchema = z
  .object({
    ...placeListItemSchema.shape,
    summary: z.string().describe('The start of the body if none is stored. It may be empty.'),
    body: z.string().describe('Plain text, with a blank line between paragraphs. It may be empty.'),
    contentLanguage: languageSchema,
    credit: z.string().nullable(),
    sourceUrl: z.string().nullable(),
    isSensitive: z.boolean(),
    media: z.array(mediaSchema),
    easyLanguageBody: z.string().nullable().describe('German. Every line break is significant.'),
    inscription: z.string().nullable().describe('Not translated.'),
    person: z.union([personSchema, z.null()]).describe('Null for a site.'),
    thenAndNow: thenAndNowSchema.nullable().describe('Two of the pictures in media.'),
    sameAddressPlaces: z
      .array(sameAddressPlaceSchema)
      .describe("The other people in this person's address group, by title."),
  })
  .meta({ id: 'PlaceContent', description: 'A place without the tours that visit it.' });

const placeTourSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    language: languageSchema,
    durationMin: z.int(),
    distanceM: z.int(),
    stopNumber: z.int().describe("The place's position in the tour, from 1."),
    stopCount: z.int(),
  })
  .meta({ id: 'PlaceTour' });

export const placeSchema = z
  .object({
    ...placeContentSchema.shape,
    tours: z
      .array(placeTourSchema)
      .describe('Curated tours in the requested language, or else in the other one.'),
  })
  .meta({ id: 'Place' });

export type PlaceListItem = z.infer<typeof placeListItemSchema>;
export type PlaceContent = z.infer<typeof placeContentSchema>;
export type Place = z.infer<typeof placeSchema>;
