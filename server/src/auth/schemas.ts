import { z } from 'zod';

import { emailSchema, userSchema } from '../users/schemas.js';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MIN = 10;

/** A code works only for the purpose that its mail names. */
export type CodePurpose = 'sign_in' | 'deletion';

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((code) => code.replace(/\s/g, ''))
      .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `expected ${CODE_LENGTH} digits`),
  })
  .meta({ id: 'CodeVerification' });

export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
