import type { components } from './generated/schema';

/** A code of the server, or `offline` and `timeout` when no answer arrived. The app translates each. */
export type ApiErrorCode = components['schemas']['ErrorCode'] | 'offline' | 'timeout';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasApiErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
