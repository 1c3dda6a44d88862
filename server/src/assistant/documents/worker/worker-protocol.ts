import { ApiError } from '../../../http/api-error.ts';
import type { ErrorCode } from '../../../http/error-codes.ts';

export type WorkerResponse<Result> = { result: Result } | { errorCode: ErrorCode; message: string };

function toErrorResponse(error: unknown): WorkerResponse<never> {
  if (error instanceof ApiError) return { errorCode: error.code, message: error.message };
  return { errorCode: 'processing_failed', message: `The document worker failed: ${String(error)}` };
}

/** Runs in a worker process: answers each request of the parent, and exits when the parent is gone. */
export function serveRequests<Request, Result>(handleRequest: (request: Request) => Promise<Result>): void {
  process.on('message', (request: Request) => {
    void handleRequest(request)
      .then((result): WorkerResponse<Result> => ({ result }), toErrorResponse)
      .then((response) => process.send?.(response));
  });
  process.on('disconnect', () => process.exit());
}
