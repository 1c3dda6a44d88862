import { randomUUID } from 'node:crypto';
import type { RecordsByType, RecordType } from '@/domain/records';
import { buildDriver } from '../../test/record-builders';
import { API_URL } from './addresses';

export const TEST_PASSWORD = 'trecho123';

export interface TestUser {
  token: string;
  email: string;
  driverId: string;
}

export async function callApi(user: TestUser | null, method: string, path: string, body?: object) {
  const headers = { 'content-type': 'application/json', ...(user && { authorization: `Bearer ${user.token}` }) };
  const response = await fetch(API_URL + path, { method, headers, body: body && JSON.stringify(body) });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text === '' ? undefined : JSON.parse(text);
}

export function createTestEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function createOwner({ name = 'João Batista', pro = false } = {}): Promise<TestUser> {
  const email = createTestEmail();
  const { token, user } = await callApi(null, 'POST', '/auth/signup', { name, email, password: TEST_PASSWORD });
  const owner = { token, email, driverId: user.driverId };
  if (pro) await callApi(owner, 'POST', '/dev/entitlement', { pro });
  return owner;
}

/** The demo accounts are shared by all workers: look, but change nothing. */
export function logInDemoUser(name: 'joao' | 'marina' | 'carlos'): Promise<TestUser> {
  return logInUser(`${name}@trecho.test`);
}

/** A new session, as another phone would have. */
export async function logInUser(email: string): Promise<TestUser> {
  const { token, user } = await callApi(null, 'POST', '/auth/login', { email, password: TEST_PASSWORD });
  return { token, email, driverId: user.driverId };
}

/** Stores records from test/record-builders.ts, given parents first. A trip needs its user's `driverId`. */
export async function pushRecords(user: TestUser, records: { [Type in RecordType]?: RecordsByType[Type][] }) {
  const updatedAt = new Date().toISOString();
  const changes = Object.entries(records).flatMap(([type, items]) =>
    items.map((record) => ({
      type,
      id: record.id,
      updatedAt,
      deleted: false,
      data: { ...record, planUpdatedAt: updatedAt, lifecycleUpdatedAt: updatedAt },
    })),
  );
  const { results } = await callApi(user, 'POST', '/sync', { changes });
  const refusedResult = results.find(({ status }) => status !== 'applied');
  if (refusedResult) throw new Error(`change not applied: ${JSON.stringify(refusedResult)}`);
  return results;
}

/** The data, with its id, of the user's undeleted records of `type` on the server. */
export async function pullRecords(user: TestUser, type: RecordType) {
  const { records } = await callApi(user, 'GET', '/sync');
  return records.filter((record) => record.type === type && !record.deleted).map(({ id, data }) => ({ id, ...data }));
}

/** `owner` must have the paid tier. */
export async function createDriver(
  owner: TestUser,
  overrides: Partial<RecordsByType['driver']> = {},
): Promise<TestUser> {
  const driver = buildDriver({ id: randomUUID(), name: 'Carlos Souza', ...overrides });
  const [{ record }] = await pushRecords(owner, { driver: [driver] });
  const user = await createOwner({ name: driver.name });
  await callApi(user, 'POST', '/auth/invite', { inviteCode: record.data.inviteCode });
  return { ...user, driverId: driver.id };
}

/** The one-time code in the latest mail to `email`. */
export async function readSignInCode(email: string): Promise<string> {
  return (await callApi(null, 'GET', `/dev/mail/latest?email=${encodeURIComponent(email)}`)).code;
}
