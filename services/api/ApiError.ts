import type { Schemas } from '@/types/api';

export type ApiErrorCode = Schemas['ErrorCode'] | 'offline' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** Null when no response arrived. */
    readonly status: number | null = null,
    readonly details?: Schemas['ErrorDetails'],
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** A write was sent and no response arrived, so the server may have applied it. */
export class UnansweredWriteError extends ApiError {}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isAccountDeletedError(error: unknown): boolean {
  return hasErrorCode(error, 'unauthenticated') && error.details?.isAccountDeleted === true;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
