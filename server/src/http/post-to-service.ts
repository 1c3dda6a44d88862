import { ApiError } from './api-error.ts';

interface ServiceRequest {
  /** Names the service in error messages, which must not reveal its address. */
  serviceName: string;
  baseUrl: string;
  path: string;
  body: FormData | object;
  timeoutMs: number;
}

/** Calls a service that the operator runs. A network failure, timeout or non-JSON answer is `service_unavailable`. */
export async function postToService(request: ServiceRequest): Promise<{ status: number; body: unknown }> {
  const { serviceName, baseUrl, path, body, timeoutMs } = request;
  const content =
    body instanceof FormData
      ? { body }
      : { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
  try {
    const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
      method: 'POST',
      signal: AbortSignal.timeout(timeoutMs),
      ...content,
    });
    return { status: response.status, body: await response.json() };
  } catch (cause) {
    throw new ApiError('service_unavailable', `${serviceName} gave no JSON answer within ${timeoutMs} ms`, { cause });
  }
}
