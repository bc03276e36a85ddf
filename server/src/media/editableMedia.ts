import { z } from 'zod';

import { storedTranslationsSchema } from '../http/editingSchemas.js';
import { mediaSchema, type MediaDescription } from './schemas.js';

/** Expects a row called `media`, and matches `storedDescriptionSchemas`. */
export const MEDIA_DESCRIPTION_JSON = `
  jsonb_build_object(
    'caption', jsonb_build_object('de', media.caption_de, 'en', media.caption_en),
    'altText', jsonb_build_object('de', media.alt_text_de, 'en', media.alt_text_en),
    'credit', media.credit, 'creditEn', media.credit_en, 'year', media.year)`;

/** Expects a row called `media`, and matches `editableMediaSchema`. */
export const EDITABLE_MEDIA_JSON = `build_media_json(media, 'de')::jsonb || ${MEDIA_DESCRIPTION_JSON}`;

export const storedDescriptionSchemas = {
  caption: storedTranslationsSchema,
  altText: storedTranslationsSchema,
  credit: z.string().nullable(),
  creditEn: z.string().nullable(),
  year: z.int().nullable(),
} satisfies Record<keyof MediaDescription, z.ZodType>;

export const editableMediaSchema = z
  .object({ ...mediaSchema.shape, ...storedDescriptionSchemas })
  .meta({ id: 'EditableMedia' });

/** Returns the values of the table `media`. */
export function toDescriptionColumns(description: MediaDescription) {
  const { caption, altText, credit, creditEn, year } = description;
  return {
    caption_de: caption.de,
    caption_en: caption.en,
    alt_text_de: altText.de,
    alt_text_en: altText.en,
    credit,
    credit_en: creditEn,
    year,
  };
}
