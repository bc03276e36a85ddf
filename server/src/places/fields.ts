import { z } from 'zod';

import { storedTranslationsSchema } from '../http/editingSchemas.js';
import {
  coordinateSchema,
  createOptionalTextSchema,
  createOptionalTranslationsSchema,
  keySchema,
  normalizedIdSchema,
  titleTranslationsSchema,
  yearSchema,
} from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { isDeathBeforeBirth, isLifeDate } from './lifeDates.js';

const webUrlSchema = z.url({ protocol: /^https?$/ }).regex(/^https?:\/\//i);

export const placeKindSchema = z.enum(['site', 'person']).meta({ id: 'PlaceKind' });

const lifeDateSchema = createOptionalTextSchema('YYYY-MM-DD'.length)
  .refine((date) => date === null || isLifeDate(date), {
    error: 'expected a past date as YYYY, YYYY-MM or YYYY-MM-DD',
  })
  .describe('YYYY, YYYY-MM or YYYY-MM-DD.');

export const personFieldSchemas = {
  birthName: createOptionalTextSchema(LIMITS.titleMaxLength),
  birthDate: lifeDateSchema,
  deathDate: lifeDateSchema,
  fate: createOptionalTranslationsSchema(LIMITS.fateMaxLength),
};

export const orderedLifeDatesCheck = z.refine<Record<'birthDate' | 'deathDate', string | null>>(
  ({ birthDate, deathDate }) => !isDeathBeforeBirth(birthDate, deathDate),
  { path: ['deathDate'], error: 'expected a date that is not before birthDate' },
);

/** The rules for each field of a place, shared by proposals, editors' forms and imports. */
export const placeFieldSchemas = {
  topicId: normalizedIdSchema,
  category: keySchema,
  kind: placeKindSchema.default('site'),
  title: titleTranslationsSchema,
  summary: createOptionalTranslationsSchema(LIMITS.summaryMaxLength),
  body: createOptionalTranslationsSchema(LIMITS.bodyMaxLength),
  easyLanguageBody: createOptionalTextSchema(LIMITS.bodyMaxLength),
  inscription: createOptionalTextSchema(LIMITS.inscriptionMaxLength),
  person: z
    .object(personFieldSchemas)
    .check(orderedLifeDatesCheck)
    .nullable()
    .default(null)
    .describe('Requires the kind person. Changing the kind to site clears it.'),
  address: createOptionalTextSchema(LIMITS.addressMaxLength),
  ...coordinateSchema.shape,
  periodStart: yearSchema,
  periodEnd: yearSchema.nullable().default(null),
  credit: createOptionalTextSchema(LIMITS.creditMaxLength),
  creditEn: createOptionalTextSchema(LIMITS.creditMaxLength).describe(
    'Replaces credit for English readers.',
  ),
  sourceUrl: createOptionalTextSchema(LIMITS.sourceUrlMaxLength).refine(
    (url) => url === null || webUrlSchema.safeParse(url).success,
    { error: 'expected an http:// or https:// URL' },
  ),
};

export type PlaceFields = z.infer<z.ZodObject<typeof placeFieldSchemas>>;

const storedTextSchema = z.string().nullable();

/** The same fields in a response, in both languages and with nothing withheld. */
export const storedPlaceFieldSchemas = {
  topicId: z.uuid(),
  category: z.string(),
  kind: placeKindSchema,
  title: storedTranslationsSchema,
  summary: storedTranslationsSchema,
  body: storedTranslationsSchema,
  easyLanguageBody: storedTextSchema,
  inscription: storedTextSchema,
  person: z
    .object({
      birthName: storedTextSchema,
      birthDate: storedTextSchema,
      deathDate: storedTextSchema,
      fate: storedTranslationsSchema,
    })
    .nullable(),
  address: storedTextSchema,
  lat: z.number(),
  lon: z.number(),
  periodStart: z.int(),
  periodEnd: z.int().nullable(),
  credit: storedTextSchema,
  creditEn: storedTextSchema,
  sourceUrl: storedTextSchema,
} satisfies { [Name in keyof PlaceFields]: z.ZodType<PlaceFields[Name]> };
