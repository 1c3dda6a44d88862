import createClient from 'openapi-fetch';
import { ApiError } from './api-error';
import type { components, operations, paths } from './generated/schema';
import { type RequestOptions, type RequestResult, sendRequest } from './send-request';

const DEFAULT_TIMEOUT_MS = 15_000;
/** 10 MB at 450 kbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;
/** OCR and transcription wait in a queue on the server. */
const READING_TIMEOUT_MS = 90_000;

type Json<Content> = { content: { 'application/json': Content } };

export type RequestBody<Name extends keyof operations> = operations[Name] extends { requestBody: Json<infer Body> }
  ? Body
  : never;

export type ResponseBody<Name extends keyof operations> = operations[Name]['responses'] extends
  { 200: Json<infer Body> } | { 201: Json<infer Body> }
  ? Body
  : void;

type Call<Name extends keyof operations> = (body: RequestBody<Name>) => Promise<ResponseBody<Name>>;

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  signUp: Call<'signUp'>;
  logIn: Call<'logIn'>;
  requestCode: Call<'requestCode'>;
  verifyCode: Call<'verifyCode'>;
  acceptInvite: Call<'acceptInvite'>;
  regenerateInvite(driverId: string): Promise<ResponseBody<'regenerateInvite'>>;
  logOut(): Promise<void>;
  getAccount(): Promise<ResponseBody<'getAccount'>>;
  updateAccount: Call<'updateAccount'>;
  deleteAccount(): Promise<void>;
  pullRecords(cursor: string | undefined): Promise<ResponseBody<'pullRecords'>>;
  pushChanges(changes: components['schemas']['Change'][]): Promise<ResponseBody<'pushChanges'>>;
  pushTrackBatches: Call<'pushTrackBatches'>;
  /** `file` comes from `FileStorage.getUploadPart`. */
  uploadMedia(file: Blob): Promise<ResponseBody<'uploadMedia'>>;
  downloadMedia(key: string): Promise<Uint8Array<ArrayBuffer>>;
  deleteMedia(key: string): Promise<void>;
  sendMessage: Call<'sendMessage'>;
  readLicence: Call<'readLicence'>;
  calculateRoute: Call<'calculateRoute'>;
  listCities(): Promise<ResponseBody<'listCities'>>;
}

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  getToken?(): Promise<string | null>;
  /** Sees every failure before the caller does. */
  onError?(error: ApiError): void;
}

export function createApiClient({ apiUrl, fetch, getToken, onError }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl: apiUrl });

  async function callEndpoint<Data>(
    call: (options: RequestOptions) => Promise<RequestResult<Data>>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<Data> {
    try {
      return await sendRequest({ fetch, token: (await getToken?.()) ?? null, timeoutMs }, call);
    } catch (error) {
      if (error instanceof ApiError) onError?.(error);
      throw error;
    }
  }

  function uploadMedia(file: Blob): Promise<ResponseBody<'uploadMedia'>> {
    const formData = new FormData();
    formData.append('file', file);
    // OpenAPI types a binary field as a string, so the serializer supplies the real body.
    const request = { body: { file: '' }, bodySerializer: () => formData };
    return callEndpoint((options) => client.POST('/media', { ...options, ...request }), UPLOAD_TIMEOUT_MS);
  }

  async function downloadMedia(key: string): Promise<Uint8Array<ArrayBuffer>> {
    const params = { path: { key } };
    const bytes = await callEndpoint((options) =>
      client.GET('/media/{key}', { ...options, params, parseAs: 'arrayBuffer' }),
    );
    return new Uint8Array(bytes);
  }

  return {
    signUp: (body) => callEndpoint((options) => client.POST('/auth/signup', { ...options, body })),
    logIn: (body) => callEndpoint((options) => client.POST('/auth/login', { ...options, body })),
    requestCode: (body) => callEndpoint((options) => client.POST('/auth/code/request', { ...options, body })),
    verifyCode: (body) => callEndpoint((options) => client.POST('/auth/code/verify', { ...options, body })),
    acceptInvite: (body) => callEndpoint((options) => client.POST('/auth/invite', { ...options, body })),
    regenerateInvite: (driverId) =>
      callEndpoint((options) =>
        client.POST('/drivers/{driverId}/invite', { ...options, params: { path: { driverId } } }),
      ),
    logOut: () => callEndpoint((options) => client.POST('/auth/logout', options)),
    getAccount: () => callEndpoint((options) => client.GET('/account', options)),
    updateAccount: (body) => callEndpoint((options) => client.PATCH('/account', { ...options, body })),
    deleteAccount: () => callEndpoint((options) => client.DELETE('/account', options)),
    pullRecords: (since) =>
      callEndpoint((options) => client.GET('/sync', { ...options, params: { query: { since } } })),
    pushChanges: (changes) => callEndpoint((options) => client.POST('/sync', { ...options, body: { changes } })),
    pushTrackBatches: (body) => callEndpoint((options) => client.POST('/track-batches', { ...options, body })),
    uploadMedia,
    downloadMedia,
    deleteMedia: (key) =>
      callEndpoint((options) => client.DELETE('/media/{key}', { ...options, params: { path: { key } } })),
    sendMessage: (body) =>
      callEndpoint(
        (options) => client.POST('/assistant/messages', { ...options, body }),
        body.mediaKey ? READING_TIMEOUT_MS : DEFAULT_TIMEOUT_MS,
      ),
    readLicence: (body) =>
      callEndpoint((options) => client.POST('/assistant/licence', { ...options, body }), READING_TIMEOUT_MS),
    calculateRoute: (body) => callEndpoint((options) => client.POST('/routes', { ...options, body })),
    listCities: () => callEndpoint((options) => client.GET('/cities', options)),
  };
}
