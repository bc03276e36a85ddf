import { z } from 'zod';

import { orderedPeriodCheck } from '../http/editingSchemas.js';
import { languageSchema } from '../http/language.js';
import { revisionFieldSchemas } from '../http/revisions.js';
import {
  createOptionalTextSchema,
  hasUniqueValues,
  normalizedIdSchema,
  titleSchema,
} from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { mediaDescriptionSchema } from '../media/schemas.js';
import { placeStatusSchema } from '../place-editing/schemas.js';
import { orderedLifeDatesCheck, personFieldSchemas, placeFieldSchemas } from '../places/fields.js';
import { placeContentSchema, placeListItemSchema } from '../places/schemas.js';

export const NEARBY_RADIUS_M = 30;

const descriptionSchema = z.object({
  id: normalizedIdSchema,
  ...mediaDescriptionSchema.omit({ creditEn: true }).shape,
  caption: createOptionalTextSchema(LIMITS.captionMaxLength),
  altText: createOptionalTextSchema(LIMITS.captionMaxLength),
});

const contributorFieldsSchema = z
  .object(placeFieldSchemas)
  .omit({ summary: true, easyLanguageBody: true, credit: true, creditEn: true, sourceUrl: true });

export const proposalInputSchema = z
  .object({
    ...contributorFieldsSchema.shape,
    ...revisionFieldSchemas,
    title: titleSchema,
    body: createOptionalTextSchema(LIMITS.bodyMaxLength),
    person: z
      .object({ ...personFieldSchemas, fate: createOptionalTextSchema(LIMITS.fateMaxLength) })
      .check(orderedLifeDatesCheck)
      .nullable()
      .default(null),
    language: languageSchema
      .optional()
      .describe(
        'The language of title, body, fate and descriptions. Defaults to Accept-Language. Once isTranslated, only submittedLanguage is accepted.',
      ),
    mediaIds: z
      .array(normalizedIdSchema)
      .max(LIMITS.placeMaxMedia)
      .refine(hasUniqueValues, 'expected each id once')
      .nullish()
      .transform((ids) => ids ?? [])
      .describe(`In display order, with at most ${LIMITS.proposalMaxImages} pictures.`),
    mediaDescriptions: z
      .array(descriptionSchema)
      .max(LIMITS.placeMaxMedia)
      .default([])
      .describe('Changes the descriptions of entries in mediaIds.'),
  })
  .check(orderedPeriodCheck)
  .meta({ id: 'ProposalInput' });

export const approvalSchema = z.object({ revision: z.int32().min(1) }).meta({ id: 'Approval' });

export const rejectionSchema = z
  .object({ ...approvalSchema.shape, reason: z.string().trim().min(1).max(LIMITS.reasonMaxLength) })
  .meta({ id: 'Rejection' });

const reviewStateShape = {
  status: placeStatusSchema,
  rejectReason: z.string().nullable(),
  revision: z.int(),
  submittedAt: z.iso.datetime(),
};

export const proposalSummarySchema = z
  .object({
    ...placeListItemSchema.shape,
    ...reviewStateShape,
    isDecisionNew: z.boolean().describe('True until POST /me/seen-decisions names the proposal.'),
  })
  .meta({ id: 'ProposalSummary' });

export const proposalSchema = z
  .object({
    ...placeContentSchema.shape,
    ...reviewStateShape,
    lastMutationId: z.uuid().nullable(),
    submittedLanguage: languageSchema.describe('The creator receives the texts in this language.'),
    hasUncheckedTexts: z
      .boolean()
      .describe('True when a summary or translation is older than the latest submission.'),
    isTranslated: z.boolean().describe('True once an editor has translated a text.'),
    isTopicPublished: z.boolean().describe('While false, an approved place stays hidden.'),
    proposerEmail: z.string().nullable().describe('Null once the account is deleted.'),
    proposerName: z.string().nullable().describe('Null without a display name or an account.'),
    nearbyPlaces: z
      .array(z.object({ ...placeListItemSchema.shape, distanceM: z.int() }))
      .describe(`Published places within ${NEARBY_RADIUS_M} m, nearest first.`),
  })
  .meta({ id: 'Proposal' });

export const proposalPageSchema = z
  .object({
    items: z.array(proposalSchema),
    nextCursor: z.string().nullable(),
    totalCount: z.int(),
  })
  .meta({ id: 'ProposalPage' });

export const proposalListQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'expected a nextCursor')
    .optional(),
});

export const seenDecisionsSchema = z
  .object({ placeIds: z.array(z.uuid()) })
  .meta({ id: 'SeenDecisions' });

export type ProposalInput = z.infer<typeof proposalInputSchema>;
export type Proposal = z.infer<typeof proposalSchema>;
export type ProposalSummary = z.infer<typeof proposalSummarySchema>;
export type ProposalPage = z.infer<typeof proposalPageSchema>;
