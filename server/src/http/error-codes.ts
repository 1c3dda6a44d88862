import { z } from 'zod';

/** Every error code of the API with its HTTP status. Codes are stable: the app translates them. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  invalid_invite: 401,
  account_deleted: 401,
  plan_limit: 402,
  forbidden: 403,
  access_revoked: 403,
  not_found: 404,
  email_taken: 409,
  account_not_empty: 409,
  payload_too_large: 413,
  unsupported_media: 415,
  empty_file: 422,
  damaged_file: 422,
  password_protected_pdf: 422,
  too_many_pages: 422,
  image_too_large: 422,
  no_text_found: 422,
  no_speech_found: 422,
  no_route: 422,
  rate_limited: 429,
  internal_error: 500,
  processing_failed: 502,
  queue_full: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
  })
  .meta({ id: 'ErrorBody' });
