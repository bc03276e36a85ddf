import { z } from 'zod';

export const digestSettingSchema = z
  .object({ isDigestEnabled: z.boolean().describe("The caller's daily mail about pending items.") })
  .meta({ id: 'DigestSetting' });

export const overviewSchema = z
  .object({
    pendingCounts: z.object({ proposals: z.int(), corrections: z.int(), reportedTours: z.int() }),
    gapCounts: z
      .object({
        english: z.int(),
        englishFate: z.int(),
        credit: z.int(),
        description: z.int(),
        position: z.int(),
      })
      .describe('The number of places that GET /admin/places lists for each gap.'),
    collectionCounts: z.object({
      places: z.int(),
      topics: z.int(),
      draftTopics: z.int(),
      tours: z.int(),
      historicalMaps: z.int(),
    }),
    ...digestSettingSchema.shape,
  })
  .meta({ id: 'Overview' });

export type Overview = z.infer<typeof overviewSchema>;
export type PendingCounts = Overview['pendingCounts'];
