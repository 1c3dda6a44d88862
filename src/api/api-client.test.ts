import { createApiClient } from './api-client';

const createClient = (fetch) => createApiClient({ apiUrl: 'http://api.test', fetch, getToken: async () => 'secret' });

const fetchForever = (request: Request) =>
  new Promise((_resolve, reject) => request.signal.addEventListener('abort', () => reject(new Error('aborted'))));

async function getErrorCodeAfter(durationMs: number, call: Promise<unknown>) {
  let code: string | undefined;
  call.catch((error) => (code = error.code));
  await jest.advanceTimersByTimeAsync(durationMs);
  return code;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

it('sends the token as a bearer header', async () => {
  const fetch = jest.fn(async (_request: Request) => Response.json({}));

  await createClient(fetch).getAccount();

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer secret');
});

it("rejects with the server's code", async () => {
  const client = createClient(async () => Response.json({ code: 'plan_limit', message: '' }, { status: 402 }));

  await expect(client.getAccount()).rejects.toMatchObject({ code: 'plan_limit' });
});

it('rejects with offline when the connection fails', async () => {
  const client = createClient(() => Promise.reject(new TypeError('Network request failed')));

  await expect(client.getAccount()).rejects.toMatchObject({ code: 'offline' });
});

it("rejects with offline on a captive portal's page", async () => {
  const client = createClient(async () => new Response('<html>Wi-Fi login</html>'));

  await expect(client.getAccount()).rejects.toMatchObject({ code: 'offline' });
});

it('rejects with offline when a download is shorter than its Content-Length', async () => {
  const response = new Response(null, { headers: { 'Content-Length': '1000' } });
  jest.spyOn(response, 'arrayBuffer').mockResolvedValue(new ArrayBuffer(400));

  await expect(createClient(async () => response).downloadMedia('key')).rejects.toMatchObject({ code: 'offline' });
});

it('rejects with offline when the connection drops before the first byte of a JSON body', async () => {
  const client = createClient(async () => new Response('', { headers: { 'Content-Type': 'application/json' } }));

  await expect(client.getAccount()).rejects.toMatchObject({ code: 'offline' });
});

it("does not take a proxy's 401 for an expired session", async () => {
  const client = createClient(async () => new Response('Unauthorized', { status: 401 }));

  await expect(client.getAccount()).rejects.toMatchObject({ code: 'service_unavailable' });
});

it.each([
  [14_999, undefined],
  [15_000, 'timeout'],
])('after %i ms without an answer has the error %s', async (durationMs, expectedCode) => {
  expect(await getErrorCodeAfter(durationMs, createClient(fetchForever).getAccount())).toBe(expectedCode);
});

it('waits longer for an upload', async () => {
  expect(await getErrorCodeAfter(60_000, createClient(fetchForever).uploadMedia(new Blob(['a'])))).toBeUndefined();
});

it('waits longer for a document to be read', async () => {
  const call = createClient(fetchForever).sendMessage({ id: 'm1', mediaKey: 'key', sentAt: '2027-01-11T15:00:00Z' });

  expect(await getErrorCodeAfter(60_000, call)).toBeUndefined();
});

it('uploads the file as the multipart field "file"', async () => {
  const fetch = jest.fn(async (_request: Request) => Response.json({ storageKey: 'key' }));

  await createClient(fetch).uploadMedia(new Blob(['receipt']));

  const file = (await fetch.mock.calls[0][0].formData()).get('file') as Blob;
  expect(await file.text()).toBe('receipt');
});
