import type { z } from 'zod';

import { ApiError, createFieldError } from './errors.js';

const MAX_REPORTED_ISSUES = 20;

/** Finds text that PostgreSQL refuses to store: a NUL byte or an unpaired surrogate. */
function findUnstorableTextPath(value: unknown): string[] | null {
  if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed() ? [] : null;
  if (typeof value !== 'object' || value === null) return null;
  for (const [key, child] of Object.entries(value)) {
    const childPath = findUnstorableTextPath(child);
    if (childPath) return [key, ...childPath];
  }
  return null;
}

/** Parses `input`, or throws `validation_failed` naming the fields. `inputName` names the whole. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    const fields = result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(({ path, message }) => ({ field: path.join('.') || inputName, message }));
    const message = fields.map((issue) => `${issue.field}: ${issue.message}`).join('; ');
    throw new ApiError('validation_failed', message, { fields });
  }
  const textPath = findUnstorableTextPath(result.data);
  if (textPath) {
    throw createFieldError(textPath.join('.'), 'contains a NUL byte or an unpaired surrogate');
  }
  return result.data;
}
