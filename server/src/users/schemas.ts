import { z } from 'zod';

export const roleSchema = z.enum(['educator', 'contributor', 'editor']).meta({ id: 'Role' });

export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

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
