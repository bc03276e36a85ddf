import { z } from 'zod';

import { LIMITS } from '../limits.js';

/** In lower case, as PostgreSQL returns it, so that IDs compare as strings. */
export const normalizedIdSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: normalizedIdSchema });

export const coordinateSchema = z
  .object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) })
  .meta({ id: 'Coordinate' });

export type Coordinate = z.infer<typeof coordinateSchema>;

export const boundsSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .meta({ id: 'Bounds', description: 'West, south, east and north, in degrees.' });

export type Bounds = z.infer<typeof boundsSchema>;

export const yearSchema = z.int().min(LIMITS.yearMin).max(LIMITS.yearMax);

export const keySchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected lowercase letters, digits and hyphens');

export const titleSchema = z
  .string()
  .trim()
  .min(LIMITS.titleMinLength)
  .max(LIMITS.titleMaxLength)
  // PostgreSQL's constraint counts code points, of which an emoji is one and not two.
  .refine(
    (title) => title.length < LIMITS.titleMinLength || [...title].length >= LIMITS.titleMinLength,
    {
      error: `expected at least ${LIMITS.titleMinLength} characters`,
    },
  );

/** Accepts text, null or nothing. Blank text becomes null, as the columns require. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** Optional text in both languages. */
export function createTranslationsSchema(maxLength: number) {
  const textSchema = createOptionalTextSchema(maxLength);
  return z.object({ de: textSchema, en: textSchema });
}

/** Also accepts null or nothing, for no text in either language. */
export function createOptionalTranslationsSchema(maxLength: number) {
  return createTranslationsSchema(maxLength)
    .nullish()
    .transform((texts) => texts ?? { de: null, en: null });
}

export const hasTranslation = ({ de, en }: { de?: string | null; en?: string | null }) =>
  Boolean(de ?? en);

/** A title in at least one language. */
export const titleTranslationsSchema = z
  .object({ de: titleSchema.nullable().default(null), en: titleSchema.nullable().default(null) })
  .refine(hasTranslation, { error: 'expected de or en' });

export const hasUniqueValues = (values: string[]) => new Set(values).size === values.length;
