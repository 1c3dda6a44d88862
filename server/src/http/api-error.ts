import type { ErrorCode } from './error-codes.ts';

/** A failure that the client is told about. The error middleware maps `code` to its HTTP status. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}
