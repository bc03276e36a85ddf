import { z } from 'zod';

import { createPageSchema } from '../http/paging.js';

const changeActionSchema = z
  .enum([
    'created',
    'updated',
    'reordered',
    'published',
    'unpublished',
    'archived',
    'restored',
    'deleted',
    'imported',
    'submitted',
    'approved',
    'rejected',
    'taken_down',
    'reports_dismissed',
    'contributor_granted',
    'contributor_revoked',
    'editor_granted',
    'editor_revoked',
    'publishing_barred',
    'publishing_bar_lifted',
  ])
  .meta({ id: 'ChangeAction' });

const changeSubjectTypeSchema = z
  .enum(['place', 'topic', 'tour', 'historical_map', 'media', 'user'])
  .meta({ id: 'ChangeSubjectType' });

export const importCountsSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  refused: z.int(),
});

export const changeSchema = z
  .object({
    id: z.int(),
    actorId: z.uuid().nullable().describe('Null for a command, and for a deleted account.'),
    actorName: z.string().nullable(),
    action: changeActionSchema,
    subjectType: changeSubjectTypeSchema,
    subjectId: z
      .uuid()
      .nullable()
      .describe('Null for a change of many, and for a deleted account.'),
    subjectTitle: z.string().nullable(),
    importCounts: importCountsSchema.nullable().describe('The rows of an import of places.'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Change' });

export const changePageSchema = createPageSchema('ChangePage', changeSchema);

export const changeListQuerySchema = z.object({
  subjectId: z.uuid().optional(),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export type Change = z.infer<typeof changeSchema>;
export type ChangePage = z.infer<typeof changePageSchema>;
export type ChangeListQuery = z.infer<typeof changeListQuerySchema>;
