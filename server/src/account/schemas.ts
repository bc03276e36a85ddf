import { z } from 'zod';

import { changeSchema } from '../changes/schemas.js';
import { languageSchema } from '../http/language.js';
import { LIMITS } from '../limits.js';
import { storedDescriptionSchemas } from '../media/editableMedia.js';
import { storedPlaceFieldSchemas } from '../places/fields.js';
import { userSchema } from '../users/schemas.js';

export const profileUpdateSchema = z
  .object({
    displayName: z
      .string()
      .trim()
      .max(LIMITS.displayNameMaxLength)
      .refine((name) => !/\p{Cc}/u.test(name), 'expected one line without control characters')
      .nullable()
      .describe('Null or blank text removes the name.'),
  })
  .meta({ id: 'ProfileUpdate' });

const optionalTextSchema = z.string().nullable();
const timestampSchema = z.iso.datetime();

const exportedTourSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  description: z.string(),
  language: languageSchema,
  status: z.string(),
  isListed: z.boolean(),
  code: optionalTextSchema,
  takedownReason: optionalTextSchema,
  distanceM: z.int(),
  durationMin: z.int(),
  stops: z.array(
    z.object({
      placeId: z.uuid(),
      placeTitle: optionalTextSchema,
      note: optionalTextSchema,
      question: optionalTextSchema,
    }),
  ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const exportedPlaceSchema = z.object({
  id: z.uuid(),
  ...storedPlaceFieldSchemas,
  status: z.string(),
  rejectReason: optionalTextSchema,
  mediaIds: z.array(z.uuid()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const exportedUploadSchema = z.object({
  id: z.uuid(),
  kind: z.string(),
  url: z.string(),
  ...storedDescriptionSchemas,
  createdAt: timestampSchema,
});

export const accountExportSchema = z
  .object({
    formatVersion: z.literal(1),
    exportedAt: timestampSchema,
    serverUrl: z.string().describe('The address against which the URLs of uploads resolve.'),
    user: userSchema,
    isDigestEnabled: z.boolean().describe('Whether the account gets the daily mail as an editor.'),
    sessions: z.array(z.object({ createdAt: timestampSchema, expiresAt: timestampSchema })),
    tours: z.array(exportedTourSchema),
    proposals: z.array(exportedPlaceSchema).describe('Every place that the account created.'),
    uploads: z.array(exportedUploadSchema),
    changes: z
      .array(
        changeSchema.pick({ action: true, subjectType: true, subjectId: true, createdAt: true }),
      )
      .describe('Changes made by the account or to it.'),
  })
  .meta({ id: 'AccountExport' });

export type AccountExport = z.infer<typeof accountExportSchema>;
