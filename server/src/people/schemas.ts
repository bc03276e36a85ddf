import { z } from 'zod';

import { emailSchema } from '../users/schemas.js';

export const roleAssignmentSchema = z
  .object({ email: emailSchema, role: z.enum(['contributor', 'editor']) })
  .meta({ id: 'RoleAssignment' });

export type RoleAssignment = z.infer<typeof roleAssignmentSchema>;
