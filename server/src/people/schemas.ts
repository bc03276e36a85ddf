import { z } from 'zod';

import { emailSchema } from '../users/schemas.js';

export const roleAssignmentSchema = z
  .object({ email: emailSchema, role: z.enum(['contributor', 'editor']) })
  .meta({ id: 'RoleAssignment' });

export const peopleQuerySchema = z.object({
  includeFormer: z
    .enum(['true', 'false'])
    .optional()
    .describe('Adds the accounts that once had a role or a publishing bar.'),
});

export type RoleAssignment = z.infer<typeof roleAssignmentSchema>;
