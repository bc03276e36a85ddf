import { z } from 'zod';

import { topicSchema } from '../topics/schemas.js';
import { tourSchema } from '../tours/schemas.js';

export const BUNDLE_FORMAT_VERSION = 1;

export const tourBundleManifestSchema = z
  .object({
    formatVersion: z.literal(BUNDLE_FORMAT_VERSION),
    tour: tourSchema,
    topics: z.array(topicSchema).describe('The topics of the tour and its places.'),
    files: z
      .record(z.string(), z.string())
      .describe('Maps the URL of each picture, thumbnail and track to its file name in the zip.'),
  })
  .meta({ id: 'TourBundleManifest', description: 'The content of `tour.json` in a bundle.' });

export type TourBundleManifest = z.infer<typeof tourBundleManifestSchema>;
