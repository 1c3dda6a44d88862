import { ApiError } from './api-error';
import type { components } from './generated/schema';

/** A page of records or a receipt can take this long to download after the server has begun to answer. */
const BODY_TIMEOUT_MS = 60_000;

export type RequestOptions = {
  fetch(request: Request): Promise<Response>;
  signal: AbortSignal;
  headers: Record<string, string>;
};

export interface RequestResult<Data> {
  data?: Data;
  error?: Partial<components['schemas']['ErrorBody']>;
  response: Response;
}

interface Transport {
  fetch: typeof fetch;
  token: string | null;
  /** The limit for the response's headers to arrive. */
  timeoutMs: number;
}

function createResponseError({ error, response }: RequestResult<unknown>): ApiError {
  // An answer without a code comes from a proxy or a captive portal, so even its 401 does not end the session.
  const fallbackCode = response.status === 413 ? 'payload_too_large' : 'service_unavailable';
  return new ApiError(error?.code ?? fallbackCode, error?.message ?? `unexpected HTTP status ${response.status}`);
}

/** On Android, Expo's fetch resolves a body read with the bytes that arrived before a disconnect or an abort. */
function checkBodyComplete<Data>(result: RequestResult<Data>): RequestResult<Data> {
  const { data, response } = result;
  const expectedByteCount = Number(response.headers.get('Content-Length'));
  if (data instanceof ArrayBuffer && data.byteLength < expectedByteCount) {
    throw new Error(`the body has ${data.byteLength} of ${expectedByteCount} bytes`);
  }
  // Partial JSON fails to parse, but openapi-fetch reads an empty body as no data.
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  if (response.ok && isJson && data === undefined) throw new Error('the JSON body is empty');
  return result;
}

/** Runs one openapi-fetch call under a timeout. Every failure is an `ApiError`. */
export async function sendRequest<Data>(
  { fetch, token, timeoutMs }: Transport,
  call: (options: RequestOptions) => Promise<RequestResult<Data>>,
): Promise<Data> {
  const abortController = new AbortController();
  let timer = setTimeout(() => abortController.abort(), timeoutMs);

  async function fetchHeaders(request: Request): Promise<Response> {
    const response = await fetch(request);
    clearTimeout(timer);
    timer = setTimeout(() => abortController.abort(), BODY_TIMEOUT_MS);
    return response;
  }

  const headers: Record<string, string> = token === null ? {} : { Authorization: `Bearer ${token}` };
  const result = await call({ fetch: fetchHeaders, signal: abortController.signal, headers })
    .then(checkBodyComplete)
    .catch((cause: unknown) => {
      throw abortController.signal.aborted
        ? new ApiError('timeout', `no complete response within timeoutMs ${timeoutMs}`, { cause })
        : new ApiError('offline', 'no readable response from the server', { cause });
    })
    .finally(() => clearTimeout(timer));

  if (!result.response.ok) throw createResponseError(result);
  return result.data as Data;
}
