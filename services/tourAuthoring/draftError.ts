import type { DraftError } from '@/types/tourAuthoring';

import { ApiError } from '../api/ApiError';

/** Null when the same request may succeed later. */
export function toDraftError(error: unknown): DraftError | null {
  if (!(error instanceof ApiError) || error.status === null) return null;
  const { code, status, details } = error;
  if (status === 401 || status === 429 || status >= 500) return null;
  return { code, status, details } as DraftError;
}

export function toApiError({ code, status, details }: DraftError): ApiError {
  return new ApiError(code, `The server refused the draft with ${code}`, status, details);
}
