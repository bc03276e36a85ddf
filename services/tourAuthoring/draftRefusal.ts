import { ApiError } from '@/services/api/ApiError';
import type { DraftRefusal } from '@/types/tourAuthoring';

/** Null when the same request may succeed later. */
export function toRefusal(error: unknown): DraftRefusal | null {
  if (!(error instanceof ApiError) || error.status === null) return null;
  const { code, status, details } = error;
  if (status === 401 || status === 429 || status >= 500) return null;
  return { code, status, details } as DraftRefusal;
}

export function toApiError({ code, status, details }: DraftRefusal): ApiError {
  return new ApiError(code, `The server refused the draft with ${code}`, status, details);
}
