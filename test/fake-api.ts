import type { components } from '@/api/generated/schema';
import type { RejectionCode } from '@/data/records/outbox';
import type { SyncRecord } from '@/data/records/copy-format';
import type { Account, RecordsByType, RecordType } from '@/domain/records';

type Change = components['schemas']['Change'];
/** Returns a `Response`, or the body of a 200. Throwing simulates a lost connection. */
type Handler = (request: { body: never; url: URL }) => unknown;

export function buildAccount(user: Partial<Account['user']> = {}, overrides: Partial<Account> = {}): Account {
  return {
    user: {
      id: 'user-1',
      email: 'joao@example.com',
      name: 'João Batista',
      role: 'owner',
      ownerId: null,
      driverId: 'driver-1',
      timeZone: 'America/Sao_Paulo',
      hasPassword: true,
      createdAt: '2026-01-05T12:00:00.000Z',
      ...user,
    },
    ownerName: 'João Batista',
    entitlement: { pro: false, expiresAt: null },
    limits: { truckCount: 1, driverCount: 1, assistantMessageCount: 30 },
    assistantUsage: { messageCount: 0 },
    ...overrides,
  };
}

export function createErrorResponse(status: number, code: components['schemas']['ErrorCode']): Response {
  return Response.json({ code, message: code }, { status });
}

/**
 * A scripted server for tests of the phone's side. It accepts every change that `rejections` does not name, and has no
 * merge or access rules: test/sync covers those against the real server. Replace a handler to script an answer.
 */
export function createFakeApi(account = buildAccount()) {
  /** A cursor is `<scope>/<index>` into this log. */
  let log: SyncRecord[] = [];
  let scope = 0;

  function pullRecords(since: string | null) {
    const [cursorScope = scope, cursorIndex = 0] = since?.split('/').map(Number) ?? [];
    const reset = cursorScope !== scope;
    const startIndex = reset ? 0 : cursorIndex;
    const records = log.slice(startIndex, startIndex + api.pageSize);
    const endIndex = startIndex + records.length;
    const position = { cursor: `${scope}/${endIndex}`, hasMore: endIndex < log.length, reset, epoch: api.epoch };
    return { records, ...position, serverTime: new Date(api.getTimeMs()).toISOString() };
  }

  function applyChange({ type, id, updatedAt, deleted, data }: Change) {
    const isSkewed = Date.parse(updatedAt) > api.getTimeMs() + 300_000;
    const code = isSkewed ? 'clock_skew' : api.rejections.get(id);
    if (code) return { type, id, status: 'rejected', code, record: null };
    const stored = log.findLast((record) => record.type === type && record.id === id);
    const createdBy = type === 'entry' || type === 'payment' ? { createdBy: api.account.user.id } : {};
    const mergedData = deleted ? null : { ...createdBy, ...stored?.data, ...(data as object) };
    log.push({ type, id, updatedAt, deleted, data: mergedData } as SyncRecord);
    return { type, id, status: 'applied', code: null, record: log.at(-1) };
  }

  function pushChanges({ changes }: { changes: Change[] }) {
    api.pushes.push(changes);
    return { results: changes.map(applyChange), serverTime: new Date(api.getTimeMs()).toISOString() };
  }

  const createSession = (): unknown => ({ token: `token-${api.account.user.id}`, user: api.account.user });
  const handlers: Record<string, Handler> = {
    'POST /auth/signup': createSession,
    'POST /auth/login': createSession,
    'POST /auth/code/verify': createSession,
    'GET /account': (): unknown => api.account,
    'GET /sync': ({ url }): unknown => pullRecords(url.searchParams.get('since')),
    'POST /sync': ({ body }): unknown => pushChanges(body),
  };

  const api = {
    account,
    handlers,
    epoch: 'epoch-1',
    pageSize: 1_000,
    getTimeMs: () => Date.now(),
    /** By record id. */
    rejections: new Map<string, RejectionCode>(),
    /** Such as "GET /sync", in order. */
    requests: [] as string[],
    pushes: [] as Change[][],

    async fetch(input: RequestInfo | URL): Promise<Response> {
      const request = input as Request;
      const url = new URL(request.url);
      const route = `${request.method} ${url.pathname}`;
      api.requests.push(route);
      const isJson = request.headers.get('Content-Type') === 'application/json';
      const body = (isJson ? await request.json() : undefined) as never;
      const answer = (await handlers[route]?.({ body, url })) ?? createErrorResponse(503, 'service_unavailable');
      return answer instanceof Response ? answer : Response.json(answer);
    },

    /** As another phone's push. */
    putRecords<Type extends RecordType>(type: Type, ...records: RecordsByType[Type][]): void {
      for (const { id, updatedAt, syncState: _syncState, ...data } of records) {
        log.push({ type, id, updatedAt, deleted: false, data } as unknown as SyncRecord);
      }
    },

    deleteRecord(type: RecordType, id: string): void {
      log.push({ type, id, updatedAt: new Date(api.getTimeMs()).toISOString(), deleted: true, data: null });
    },

    /** Voids the cursors, and keeps only the records of `keptIds`. */
    resetRecords(...keptIds: string[]): void {
      scope += 1;
      log = log.filter(({ id }) => keptIds.includes(id));
    },
  };
  return api;
}

export type FakeApi = ReturnType<typeof createFakeApi>;
