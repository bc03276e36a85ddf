import { domainToASCII } from 'node:url';

import { z } from 'zod';

export const roleSchema = z.enum(['educator', 'contributor', 'editor']).meta({ id: 'Role' });

export type Role = z.infer<typeof roleSchema>;

const DOMAIN_PATTERN = /(?<=@)[\p{L}\p{M}\d.-]+$/u;

/** An internationalized domain becomes Punycode, so that both spellings name one account. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((email) => email.replace(DOMAIN_PATTERN, (domain) => domainToASCII(domain)))
  .max(254)
  .check(z.email());

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string().nullable(),
    roles: z.array(roleSchema),
    isPublishingBarred: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

export const roleAssignmentSchema = z
  .object({ email: emailSchema, role: z.enum(['contributor', 'editor']) })
  .meta({ id: 'RoleAssignment' });

export const userListQuerySchema = z.object({
  includeFormer: z
    .enum(['true', 'false'])
    .optional()
    .describe('Adds the accounts that once had a role or a publishing ban.'),
});

export type RoleAssignment = z.infer<typeof roleAssignmentSchema>;
