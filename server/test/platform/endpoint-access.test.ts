import { describe, expect, it } from 'vitest';
import { ENDPOINTS } from '../../src/openapi.ts';
import { blankDocumentReader, REQUEST_BUILDERS, sendEndpointRequest } from '../support/endpoint-requests.ts';
import { createFleetWithReceipt } from '../support/populated-fleet.ts';
import { buildEdit } from '../support/sync-changes.ts';
import { pullRecord, pushApplied } from '../support/sync-client.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestDriver, createTestOwner } from '../support/test-users.ts';

const server = useTestServer({ documentReader: blankDocumentReader });

/** The columns of EXPECTED_OUTCOMES. The trip and the receipt in the requests are `driver`'s. */
const CALLERS = {
  owner: (fleet) => fleet.owner,
  driver: (fleet) => fleet.driver,
  otherDriver: (fleet) => createTestDriver(server, fleet.owner),
  async archivedDriver({ owner, driver }) {
    const record = await pullRecord(owner, { type: 'driver', id: driver.user.driverId });
    await pushApplied(owner, buildEdit(record, { archived: true }));
    return driver;
  },
  unrelatedOwner: () => createTestOwner(server, { pro: true }),
  nobody: () => server,
};

const PUBLIC = ['ok', 'ok', 'ok', 'ok', 'ok', 'ok'];
const OWN_ACCOUNT = ['ok', 'ok', 'ok', 'ok', 'ok', 'unauthenticated'];
const ACTIVE_USER = ['ok', 'ok', 'ok', 'access_revoked', 'ok', 'unauthenticated'];
const OWNER_RESOURCE = ['ok', 'forbidden', 'forbidden', 'forbidden', 'not_found', 'unauthenticated'];
const DRIVER_FILE = ['ok', 'ok', 'not_found', 'access_revoked', 'not_found', 'unauthenticated'];

const EXPECTED_OUTCOMES = {
  getHealth: PUBLIC,
  signUp: PUBLIC,
  logIn: PUBLIC,
  requestCode: PUBLIC,
  verifyCode: PUBLIC,
  acceptInvite: [
    'account_not_empty',
    'account_not_empty',
    'account_not_empty',
    'access_revoked',
    'account_not_empty',
    'unauthenticated',
  ],
  regenerateInvite: OWNER_RESOURCE,
  logOut: OWN_ACCOUNT,
  getAccount: OWN_ACCOUNT,
  updateAccount: OWN_ACCOUNT,
  deleteAccount: OWN_ACCOUNT,
  pushChanges: ['applied', 'applied', 'forbidden', 'applied', 'missing_parent', 'unauthenticated'],
  pullRecords: ACTIVE_USER,
  pushTrackBatches: ['forbidden', 'applied', 'forbidden', 'access_revoked', 'missing_parent', 'unauthenticated'],
  uploadMedia: OWN_ACCOUNT,
  downloadMedia: DRIVER_FILE,
  deleteMedia: DRIVER_FILE,
  sendMessage: ACTIVE_USER,
  readLicence: OWNER_RESOURCE,
  calculateRoute: ACTIVE_USER,
  listCities: PUBLIC,
};

/** The error code, or the outcome of a batch's only item, or `ok`. */
function getOutcome({ ok, body }) {
  if (!ok) return body.code;
  return body.results?.[0].code ?? body.results?.[0].status ?? 'ok';
}

describe.each(Object.keys(ENDPOINTS))('%s', (operationId) => {
  const cases = Object.keys(CALLERS).map((callerName, index) => [callerName, EXPECTED_OUTCOMES[operationId][index]]);

  it.each(cases)('answers %s with %s', async (callerName, expectedOutcome) => {
    const fleet = await createFleetWithReceipt(server);
    const request = await REQUEST_BUILDERS[operationId](server, fleet);
    const caller = await CALLERS[callerName](fleet);

    const response = await sendEndpointRequest(caller.api, operationId, request);

    expect(getOutcome(response)).toBe(expectedOutcome);
  });
});
