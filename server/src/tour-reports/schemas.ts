import { z } from 'zod';

import { createOptionalTextSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';

const reportCategorySchema = z
  .enum(['offensive', 'inaccurate', 'personal_data', 'other'])
  .meta({ id: 'TourReportCategory' });

export const reportInputSchema = z
  .object({
    category: reportCategorySchema,
    comment: createOptionalTextSchema(LIMITS.reasonMaxLength),
  })
  .meta({ id: 'TourReportInput' });

export const takedownInputSchema = z
  .object({
    reason: z.string().trim().min(1).max(LIMITS.reasonMaxLength).describe('The owner sees it.'),
    barsOwner: z.boolean().default(false).describe('Also bans the owner from publishing.'),
  })
  .meta({ id: 'TourTakedownInput' });

const reportSchema = z
  .object({
    id: z.uuid(),
    category: reportCategorySchema,
    comment: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'TourReport' });

export const reportedTourSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    isListed: z.boolean(),
    takedownReason: z.string().nullable(),
    ownerName: z.string().nullable(),
    isOwnerBarred: z.boolean(),
    reportCount: z.int(),
    reports: z.array(reportSchema).describe('The latest open reports, newest first.'),
  })
  .meta({ id: 'ReportedTour' });

export type ReportInput = z.infer<typeof reportInputSchema>;
export type TakedownInput = z.infer<typeof takedownInputSchema>;
export type ReportedTour = z.infer<typeof reportedTourSchema>;
