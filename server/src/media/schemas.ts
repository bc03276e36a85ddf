import { z } from 'zod';

import {
  createOptionalTextSchema,
  createOptionalTranslationsSchema,
  yearSchema,
} from '../http/schemas.js';
import { LIMITS } from '../limits.js';

export const mediaKindSchema = z.enum(['image', 'video', 'audio']).meta({ id: 'MediaKind' });

export const mediaSchema = z
  .object({
    id: z.uuid(),
    kind: mediaKindSchema,
    url: z.string().describe('Root-relative. An image is a JPEG sized for a phone.'),
    thumbnailUrl: z.string().nullable().describe('Set for images.'),
    caption: z.string().nullable(),
    altText: z.string().nullable().describe('Describes a picture for screen readers.'),
    credit: z.string().nullable(),
    year: z.int().nullable(),
    durationSec: z.int().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
  })
  .meta({ id: 'Media' });

/** `mediaSchema.nullable()` would be described as an intersection, which excludes null. */
export const nullableMediaSchema = z.union([mediaSchema, z.null()]);

export type MediaKind = z.infer<typeof mediaKindSchema>;
export type Media = z.infer<typeof mediaSchema>;

export const mediaDescriptionSchema = z.object({
  caption: createOptionalTranslationsSchema(LIMITS.captionMaxLength),
  altText: createOptionalTranslationsSchema(LIMITS.captionMaxLength),
  credit: createOptionalTextSchema(LIMITS.creditMaxLength),
  creditEn: createOptionalTextSchema(LIMITS.creditMaxLength).describe(
    'Replaces credit for English readers.',
  ),
  year: yearSchema.nullable().default(null),
});

export type MediaDescription = z.infer<typeof mediaDescriptionSchema>;

/** A year as a form field or a CSV cell carries it. */
export const yearTextSchema = z
  .string()
  .trim()
  .optional()
  .transform((text) => (text ? Number(text) : null))
  .pipe(yearSchema.nullable());

export const mediaUploadSchema = z.object({
  // The multipart parser replaces the file's content with the path of a temporary copy.
  file: z.string('expected a file').meta({ format: 'binary' }),
  caption: createOptionalTextSchema(LIMITS.captionMaxLength).describe(
    'In the language of Accept-Language.',
  ),
  credit: mediaDescriptionSchema.shape.credit,
  year: yearTextSchema,
});

export const mediaFileParamsSchema = z.object({
  fileName: z
    .string()
    .regex(/^[0-9a-f-]{36}\.(jpg|mp3|m4a|mp4)$/, 'expected the file name in a media URL'),
});
