import { getTableName } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { sweepMedia } from '../../src/media/delete-unused-media.ts';
import { RECORD_TABLES } from '../../src/sync/record-tables.ts';
import { signInWithCode } from '../support/code-sign-in.ts';
import { dumpTables, findTablesContaining } from '../support/database-dump.ts';
import { createPopulatedFleet, LICENCE_NUMBER, TRACKED_LATITUDE } from '../support/populated-fleet.ts';
import { pullAllPages, pullData } from '../support/sync-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createAuthenticatedClient, createTestOwner } from '../support/test-users.ts';

let server, fleet;

beforeEach(async () => {
  server = await startTestServer();
  fleet = await createPopulatedFleet(server);
  return () => server.stop();
});

function deleteAccount({ api }) {
  return api.delete('/account').expect(204);
}

async function getErrorCode({ api }) {
  return (await api.get('/sync')).body.code;
}

function listStoredFiles() {
  return [...server.dependencies.mediaStore.objects.keys()];
}

describe("an owner's deletion", () => {
  it('leaves only token hashes and anonymous rate-limit counters in the database', async () => {
    expect(Object.keys(await dumpTables(server))).toEqual(
      expect.arrayContaining(Object.values(RECORD_TABLES).map(getTableName)),
    );

    await deleteAccount(fleet.owner);

    expect(Object.keys(await dumpTables(server)).sort()).toEqual(['deleted_account_tokens', 'rate_limits']);
  });

  it("deletes the fleet's files", async () => {
    await deleteAccount(fleet.owner);

    expect(listStoredFiles()).toEqual([]);
  });

  it('succeeds while the media store is down, and the next sweep deletes the files', async () => {
    server.dependencies.mediaStore.isAvailable = false;
    await deleteAccount(fleet.owner);
    server.dependencies.mediaStore.isAvailable = true;

    await sweepMedia(server.dependencies);

    expect(listStoredFiles()).toEqual([]);
  });

  it("answers the owner's and the drivers' tokens with account_deleted", async () => {
    await deleteAccount(fleet.owner);

    expect(await getErrorCode(fleet.owner)).toBe('account_deleted');
    expect(await getErrorCode(fleet.driver)).toBe('account_deleted');
  });

  it('answers a token that was revoked earlier with account_deleted', async () => {
    const { token } = (await signInWithCode(server, fleet.owner.user.email)).body;

    await deleteAccount({ api: createAuthenticatedClient(server, token) });

    expect(await getErrorCode(fleet.owner)).toBe('account_deleted');
  });

  it('leaves another fleet untouched', async () => {
    const otherFleet = await createPopulatedFleet(server);
    const { records } = await pullAllPages(otherFleet.owner);

    await deleteAccount(fleet.owner);

    expect((await pullAllPages(otherFleet.owner)).records).toEqual(records);
    expect(listStoredFiles()).toEqual([otherFleet.receiptKey, otherFleet.unattachedKey]);
  });

  it('frees the address for a new account', async () => {
    await deleteAccount(fleet.owner);

    const { user } = await createTestOwner(server, { email: fleet.owner.user.email });

    expect(user.id).not.toBe(fleet.owner.user.id);
  });
});

describe("a driver's deletion", () => {
  it.each([
    ['user id', () => fleet.driver.user.id],
    ['e-mail address', () => fleet.driver.user.email],
    ['licence number', () => LICENCE_NUMBER],
    ['tracked position', () => String(TRACKED_LATITUDE)],
  ])('leaves the %s in no table', async (_description, getValue) => {
    expect(await findTablesContaining(server, getValue())).not.toEqual([]);

    await deleteAccount(fleet.driver);

    expect(await findTablesContaining(server, getValue())).toEqual([]);
  });

  it("keeps the entries in the owner's books without their creator", async () => {
    await deleteAccount(fleet.driver);

    expect(await pullData(fleet.owner, fleet.entry)).toMatchObject({ amountCents: 62_000, createdBy: null });
  });

  it("keeps the entries' receipts and deletes the driver's other files", async () => {
    await deleteAccount(fleet.driver);

    expect(listStoredFiles()).toEqual([fleet.receiptKey]);
  });

  it("answers only the driver's token with account_deleted", async () => {
    await deleteAccount(fleet.driver);

    expect(await getErrorCode(fleet.driver)).toBe('account_deleted');
    expect(await getErrorCode(fleet.owner)).toBeUndefined();
  });
});
