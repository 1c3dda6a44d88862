import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { ApiError } from '../../../http/api-error.ts';

import type { WorkerResponse } from './worker-protocol.ts';

interface WorkerClientOptions {
  moduleUrl: URL;
  /** Counted from the moment the worker is given the request, not from queueing. */
  timeoutMs: number;
  /** Includes the request in progress. */
  maxQueueLength: number;
}

interface WorkerClient<Request> {
  send<Result>(request: Request): Promise<Result>;
  close(): Promise<void>;
}

const MAX_HEAP_MEGABYTES = 512;

function startWorker(moduleUrl: URL): ChildProcess {
  const loaderArguments = moduleUrl.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [];
  return fork(moduleUrl, {
    // `--import` resolves its package from the working directory.
    cwd: new URL('.', moduleUrl),
    execArgv: [...loaderArguments, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    serialization: 'advanced',
  });
}

/** Resolves with the worker's response; rejects when it exits, cannot be reached or exceeds `timeoutMs`. */
async function sendRequest<Result>(
  worker: ChildProcess,
  request: object,
  timeoutMs: number,
): Promise<WorkerResponse<Result>> {
  const settled = new AbortController();
  const { signal } = settled;
  const timer = setTimeout(() => settled.abort(new Error(`No response within ${timeoutMs} ms`)), timeoutMs);
  const abortOnExit = (exitCode: number | null, signalName: string | null): void =>
    settled.abort(new Error(`Exited with ${signalName ?? exitCode}`));
  worker.once('exit', abortOnExit);
  try {
    worker.send(request);
    const [response] = await once(worker, 'message', { signal });
    return response as WorkerResponse<Result>;
  } catch (error) {
    throw new ApiError('processing_failed', `The document worker failed: ${String(signal.reason ?? error)}`);
  } finally {
    clearTimeout(timer);
    worker.off('exit', abortOnExit);
  }
}

/** Runs requests one at a time in a child process, which starts on demand and is replaced after a crash or a hang. */
export function createWorkerClient<Request extends object>({
  moduleUrl,
  timeoutMs,
  maxQueueLength,
}: WorkerClientOptions): WorkerClient<Request> {
  let worker: ChildProcess | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();
  let queueLength = 0;
  let isClosed = false;

  function stopWorker(): void {
    worker?.kill('SIGKILL');
    worker = undefined;
  }

  async function runRequest<Result>(request: Request): Promise<Result> {
    if (isClosed) throw new ApiError('service_unavailable', 'The document reader is closed');
    // sendRequest reports a failed start or send; without a listener, a late one would end the API process.
    if (!worker?.connected) worker = startWorker(moduleUrl).on('error', () => undefined);
    const response = await sendRequest<Result>(worker, request, timeoutMs).catch((error: unknown) => {
      stopWorker();
      throw error;
    });
    if ('errorCode' in response) throw new ApiError(response.errorCode, response.message);
    return response.result;
  }

  return {
    async send<Result>(request: Request): Promise<Result> {
      if (queueLength >= maxQueueLength) {
        throw new ApiError('queue_full', `The document queue already holds ${maxQueueLength} files`);
      }
      queueLength++;
      const result = queueTail.then(() => runRequest<Result>(request)).finally(() => queueLength--);
      queueTail = result.catch(() => undefined);
      return result;
    },
    async close() {
      isClosed = true;
      stopWorker();
      await queueTail;
    },
  };
}
