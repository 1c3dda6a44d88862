import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isTransientError } from '../database/transient-errors.ts';
import { ApiError } from './api-error.ts';
import { ERROR_STATUSES } from './error-codes.ts';

/** Express and its body parser mark the errors that a request causes with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number; type?: string; limit?: number } {
  return error instanceof Error && 'status' in error && Number(error.status) >= 400 && Number(error.status) < 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isClientError(error)) {
    if (error.type === 'entity.too.large')
      return new ApiError('payload_too_large', `body: exceeds ${error.limit} bytes`);
    if (error.type === 'entity.parse.failed')
      return new ApiError('invalid_request', 'body: is not a valid JSON object');
    return new ApiError('invalid_request', error.message);
  }
  if (isTransientError(error)) return new ApiError('service_unavailable', 'The database is temporarily unavailable');
  return new ApiError('internal_error', 'The server failed to handle the request');
}

export function createErrorMiddleware(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message } = convertToApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) logger.error({ err: error, requestId: request.id }, 'Request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).type('json').json({ code, message });
  };
}
