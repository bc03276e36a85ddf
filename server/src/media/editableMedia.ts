import { z } from 'zod';

import { storedTranslationsSchema } from '../http/editingSchemas.js';
import { mediaSchema } from './schemas.js';

/** Expects a row called `media`, and matches `editableMediaSchema`. */
export const EDITABLE_MEDIA_JSON = `
  build_media_json(media, 'de')::jsonb
    || jsonb_build_object('caption', jsonb_build_object('de', caption_de, 'en', caption_en))`;

export const editableMediaSchema = z
  .object({ ...mediaSchema.shape, caption: storedTranslationsSchema })
  .meta({ id: 'EditableMedia' });
