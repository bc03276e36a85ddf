import { z } from 'zod';

/** Ionicons names, so that the app can show the same symbol outside the map. */
export const PIN_ICONS = [
  'flag',
  'square',
  'star',
  'book',
  'business',
  'musical-notes',
  'boat',
  'hammer',
  'leaf',
  'megaphone',
  'people',
  'home',
  'school',
  'storefront',
] as const;

export const CLUSTER_LABELS = [
  ...['2', '3', '4', '5', '6', '7', '8', '9'],
  ...['10+', '25+', '50+', '100+', '250+', '500+'],
] as const;

export const pinIconSchema = z.enum(PIN_ICONS).meta({ id: 'PinIcon' });

const IMAGE_DESCRIPTION = 'Square PNG data URIs, 3 pixels per point';

export const pinMarkersSchema = z
  .object({ pin: z.string(), selectedPin: z.string(), selectedSensitivePin: z.string() })
  .describe(IMAGE_DESCRIPTION);

export const topicMarkersSchema = z
  .object({
    ...pinMarkersSchema.shape,
    clusters: z.record(z.string(), z.string()).meta({
      description: `By label: ${CLUSTER_LABELS.join(', ')}`,
    }),
  })
  .meta({ id: 'TopicMarkers', description: IMAGE_DESCRIPTION });

export type PinIcon = z.infer<typeof pinIconSchema>;
export type PinMarkers = z.infer<typeof pinMarkersSchema>;
export type TopicMarkers = z.infer<typeof topicMarkersSchema>;
