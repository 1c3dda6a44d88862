import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { grantPaidTier } from '../../src/entitlements/entitlements.ts';

export const TEST_PASSWORD = 'correct horse battery';

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

/** A supertest client that sends `token` with every request. */
export function createAuthenticatedClient(server, token) {
  return supertest.agent(server.url).auth(token, { type: 'bearer' });
}

/** Signs up through the API. Returns `{ token, user, api }`. */
export async function createTestOwner(server, { pro = false, ...fields } = {}) {
  const { body } = await server.api
    .post('/auth/signup')
    .send({ name: 'Test Owner', email: createTestEmail(), password: TEST_PASSWORD, ...fields })
    .expect(201);
  if (pro) await grantPaidTier(server.database, body.user.id, null);
  return { ...body, api: createAuthenticatedClient(server, body.token) };
}

/** Pushes a new driver record as `owner`, who needs the paid tier, and returns its id and invite code. */
export async function createTestInvite(owner, fields = {}) {
  const driverId = randomUUID();
  const data = { name: 'Test Driver', licenceNumber: null, licenceCategory: null, licenceExpiry: null, ...fields };
  const change = { type: 'driver', id: driverId, updatedAt: new Date().toISOString(), deleted: false, data };
  const { body } = await owner.api
    .post('/sync')
    .send({ changes: [change] })
    .expect(200);
  return { driverId, inviteCode: body.results[0].record.data.inviteCode };
}

/** Signs up and joins the fleet of `owner`, who needs the paid tier. Returns `{ token, user, api }`. */
export async function createTestDriver(server, owner, fields = {}) {
  const { inviteCode } = await createTestInvite(owner, fields);
  const driver = await createTestOwner(server, { name: fields.name ?? 'Test Driver' });
  const { body } = await driver.api.post('/auth/invite').send({ inviteCode }).expect(200);
  return { ...driver, user: body.user };
}

/** Opens another session of a test user, as a second phone would. Returns `{ token, user, api }`. */
export async function logInTestUser(server, { user }, password = TEST_PASSWORD) {
  const { body } = await server.api.post('/auth/login').send({ email: user.email, password }).expect(200);
  return { ...body, api: createAuthenticatedClient(server, body.token) };
}
