import { z } from 'zod';

export const placeGapSchema = z
  .enum(['english', 'englishFate', 'credit', 'description', 'position'])
  .meta({ id: 'PlaceGap', description: 'What a place with the status published still lacks.' });

export type PlaceGap = z.infer<typeof placeGapSchema>;

const createMissingDescriptionCondition = (columns: string) => `place.id IN (
  SELECT place_id FROM place_media JOIN media ON media.id = media_id
  WHERE media.kind = 'image' AND coalesce(${columns}) IS NULL)`;

const CONDITIONS: Record<PlaceGap, string> = {
  english: 'place.body_de IS NOT NULL AND place.body_en IS NULL',
  // Counted apart, since thousands of one-line fates would hide the stories in one list.
  englishFate: 'place.fate_de IS NOT NULL AND place.fate_en IS NULL',
  credit: createMissingDescriptionCondition('media.credit, media.credit_en'),
  description: createMissingDescriptionCondition('alt_text_de, alt_text_en'),
  position: 'place.is_geocoded',
};

/** An SQL condition on a row called `place`. */
export const getGapCondition = (gap: PlaceGap) =>
  `place.status = 'published' AND ${CONDITIONS[gap]}`;
