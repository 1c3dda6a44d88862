import { ApiError } from '../../../http/api-error.ts';
import type { ErrorCode } from '../../../http/error-codes.ts';
import type { TextPage } from '../layout/text-box.ts';

export type DocumentMime = 'image/jpeg' | 'application/pdf';

export interface WorkerRequest {
  bytes: Uint8Array;
  mime: DocumentMime;
}

export type WorkerResponse = { pages: TextPage[] } | { errorCode: ErrorCode; message: string };

function toErrorResponse(error: unknown): WorkerResponse {
  if (error instanceof ApiError) return { errorCode: error.code, message: error.message };
  return { errorCode: 'processing_failed', message: `The document worker failed: ${String(error)}` };
}

/** Runs in a worker process: answers each request of the parent, and exits when the parent is gone. */
export function serveRequests(readPages: (request: WorkerRequest) => Promise<TextPage[]>): void {
  process.on('message', (request: WorkerRequest) => {
    void readPages(request)
      .then((pages): WorkerResponse => ({ pages }), toErrorResponse)
      .then((response) => process.send?.(response));
  });
  process.on('disconnect', () => process.exit());
}
