import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  outside_covered_area: 400,
  invalid_sign_in_code: 400,
  sign_in_code_expired: 400,
  unauthenticated: 401,
  forbidden: 403,
  publishing_barred: 403,
  tour_taken_down: 403,
  not_found: 404,
  place_not_found: 404,
  topic_not_found: 404,
  tour_not_found: 404,
  media_not_found: 404,
  user_not_found: 404,
  revision_conflict: 409,
  already_reviewed: 409,
  key_taken: 409,
  preview_outdated: 409,
  name_taken: 409,
  category_in_use: 409,
  topic_in_use: 409,
  last_editor: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  no_street_nearby: 422,
  no_route: 422,
  too_few_stops: 422,
  place_not_published: 422,
  duration_out_of_range: 422,
  tour_limit_reached: 422,
  listed_tour_limit_reached: 422,
  proposal_limit_reached: 422,
  import_file_invalid: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  routing_unavailable: 503,
  service_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorDetailsSchema = z
  .object({
    fields: z.array(z.object({ field: z.string(), message: z.string() })),
    limit: z.number().describe('The limit that the request exceeded.'),
    durationMin: z.int().describe('The duration of a curated tour that is out of range.'),
    codec: z.string().describe('The codec for which a recording was refused.'),
    currentRevision: z.int(),
    placeIds: z.array(z.uuid()),
    retryAfterSec: z.int(),
    isAccountDeleted: z.boolean().describe("True when the token's account has been deleted."),
  })
  .partial();

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** An expected failure. The code decides the HTTP status, and the app maps it to the user's words. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError('validation_failed', `${field}: ${message}`, {
    fields: [{ field, message }],
  });
}
