import { randomUUID } from 'node:crypto';
import { ENDPOINTS } from '../../src/openapi.ts';
import { requestTestCode } from './code-sign-in.ts';
import { buildChange, buildTrackBatch, createStamp } from './sync-changes.ts';
import { FILE_HEADERS, uploadTestFile } from './test-media.ts';
import { createTestEmail, createTestInvite, createTestOwner, TEST_PASSWORD } from './test-users.ts';

/** A valid request to each endpoint. Where it names a resource, that belongs to `fleet`, from `createFleetWithReceipt`. */
export const REQUEST_BUILDERS = {
  getHealth: () => ({}),
  signUp: () => ({ body: { name: 'Ana', email: createTestEmail(), password: TEST_PASSWORD, timeZone: 'UTC' } }),
  logIn: (_server, { owner }) => ({ body: { email: owner.user.email, password: TEST_PASSWORD } }),
  requestCode: () => ({ body: { email: createTestEmail(), language: 'en' } }),
  async verifyCode(server) {
    const email = createTestEmail();
    return { body: { email, code: await requestTestCode(server, email), timeZone: 'UTC' } };
  },
  async acceptInvite(server) {
    const { inviteCode } = await createTestInvite(await createTestOwner(server, { pro: true }));
    return { body: { inviteCode } };
  },
  regenerateInvite: async (_server, { owner }) => ({ params: { driverId: (await createTestInvite(owner)).driverId } }),
  logOut: () => ({}),
  getAccount: () => ({}),
  updateAccount: () => ({
    body: { name: 'Bia', timeZone: 'America/Sao_Paulo', password: TEST_PASSWORD, currentPassword: TEST_PASSWORD },
  }),
  deleteAccount: () => ({}),
  pushChanges: (_server, { trip }) => ({ body: { changes: [buildChange('entry', { tripId: trip.id })] } }),
  pullRecords: () => ({ query: { since: undefined } }),
  pushTrackBatches: (_server, { trip }) => ({ body: { batches: [buildTrackBatch(trip.id)] } }),
  uploadMedia: () => ({ file: FILE_HEADERS.jpeg }),
  downloadMedia: (_server, { receiptKey }) => ({ params: { key: receiptKey } }),
  deleteMedia: (_server, { receiptKey }) => ({ params: { key: receiptKey } }),
  sendMessage: () => ({
    body: {
      id: randomUUID(),
      text: 'pedágio 32',
      mediaKey: null,
      language: 'en',
      sentAt: createStamp(),
      lat: -17,
      lng: -50,
    },
  }),
  readLicence: async (_server, { owner }) => ({ body: { mediaKey: await uploadTestFile(owner) } }),
  calculateRoute: () => ({ body: { origin: { lat: -17.79, lng: -50.92 }, destination: { lat: -23.96, lng: -46.33 } } }),
  listCities: () => ({}),
};

/** Stands in for OCR, which these requests' header-only files cannot pass. */
export const blankDocumentReader = {
  readReceipt: async () => [],
  readLicence: async () => ({ name: null, licenceNumber: null, licenceCategory: null, licenceExpiry: null }),
  close: async () => undefined,
};

export function sendEndpointRequest(api, operationId, { params, query, body, file }) {
  const { method, path } = ENDPOINTS[operationId];
  const url = path.replaceAll(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(params[name]));
  const request = api[method](url).query(query ?? {});
  return file ? request.attach('file', file, 'upload') : request.send(body);
}
