import { expect, it, onTestFinished } from 'vitest';
import { getDatabaseName, replaceDatabaseName, runMaintenanceQuery } from '../../dev/database.ts';
import { startNewEpoch } from '../../src/sync/epoch.ts';
import {
  buildChange,
  buildDeletion,
  buildEdit,
  FINISHED,
  getMinutesFromNow,
  STARTED,
} from '../support/sync-changes.ts';
import {
  createRecord,
  pullAllPages,
  pullData,
  pullRecord,
  pullType,
  pushBatch,
  pushApplied,
  pushOne,
} from '../support/sync-client.ts';
import { attachTestFile } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';
import { createAuthenticatedClient, createTestDriver, createTestOwner } from '../support/test-users.ts';

/** A fleet whose server can be stopped, to copy its database, and started again on the original or the copy. */
async function createRestorableFleet() {
  let server = await startTestServer();
  onTestFinished(() => server.stop());
  const { databaseUrl } = server;
  const backupName = `${getDatabaseName(databaseUrl)}_backup`;
  const owner = await createTestOwner(server, { pro: true });
  const driver = await createTestDriver(server, owner);

  async function startServer(url) {
    server = await startTestServer({ databaseUrl: url, mediaStore: server.dependencies.mediaStore });
    for (const user of [owner, driver]) user.api = createAuthenticatedClient(server, user.token);
  }

  return {
    owner,
    driver,
    createTruck: () => createRecord(owner, 'truck', { odometerKm: 100_000 }, { updatedAt: getMinutesFromNow(-60) }),
    createTrip: (truck, fields) =>
      createRecord(owner, 'trip', { driverId: driver.user.driverId, truckId: truck.id, ...fields }),
    async createBackup() {
      await server.stop();
      await runMaintenanceQuery(databaseUrl, `create database ${backupName} template ${getDatabaseName(databaseUrl)}`);
      await startServer(databaseUrl);
    },
    async restoreBackup({ startsNewEpoch = true } = {}) {
      await server.stop();
      await startServer(replaceDatabaseName(databaseUrl, backupName));
      if (startsNewEpoch) await startNewEpoch(server.database);
    },
  };
}

/** The changes that the owner's phone queues for the records that it holds. */
function buildRecoveryChanges({ records }) {
  const restored = { odometerReadAt: getMinutesFromNow(0) };
  return records.map((record) => (record.type === 'truck' ? { ...record, restored } : record));
}

function listContents({ records }) {
  return records
    .map(({ type, id, data }) => ({ type, id, data }))
    .sort((first, second) => first.id.localeCompare(second.id));
}

it('resets a cursor from before the restore and names the new epoch', async () => {
  const { owner, createBackup, restoreBackup } = await createRestorableFleet();
  await createBackup();
  const before = await pullAllPages(owner);

  await restoreBackup();

  const after = await pullAllPages(owner, before.cursor);
  expect(after).toMatchObject({ reset: true, records: before.records });
  expect(after.epoch).not.toBe(before.epoch);
});

it('does not reset a phone that is ahead of a backup restored without a new epoch', async () => {
  const { owner, createBackup, restoreBackup } = await createRestorableFleet();
  await createBackup();
  await createRecord(owner, 'entry');
  const { cursor } = await pullAllPages(owner);

  await restoreBackup({ startsNewEpoch: false });

  expect(await pullAllPages(owner, cursor)).toMatchObject({ reset: false, records: [] });
});

it("rebuilds a fleet from the records on the owner's phone", async () => {
  const { owner, createTruck, createTrip, createBackup, restoreBackup } = await createRestorableFleet();
  const deletedEntry = await createRecord(owner, 'entry');
  await createBackup();
  const trip = await createTrip(await createTruck(), FINISHED);
  const items = [{ type: 'commission', sourceId: trip.id, amountCents: 45_000 }];
  const settlement = buildChange('settlement', { driverId: trip.data.driverId, status: 'closed', items });
  await pushApplied(owner, buildChange('entry', { tripId: trip.id }), settlement, buildDeletion(deletedEntry));
  const pullBeforeRestore = await pullAllPages(owner);
  await restoreBackup();

  await pushBatch(owner, buildRecoveryChanges(pullBeforeRestore));

  expect(listContents(await pullAllPages(owner))).toEqual(listContents(pullBeforeRestore));
});

it.each([
  ['unchanged', (truck) => truck],
  ['edited', (truck) => buildEdit(truck, { model: 'Scania', odometerKm: undefined })],
])('counts km and freight once for a truck that was %s since the backup', async (_name, buildTruckChange) => {
  const { owner, createTruck, createTrip, createBackup, restoreBackup } = await createRestorableFleet();
  const truck = await createTruck();
  const trip = await createTrip(truck, STARTED);
  await createBackup();
  await pushBatch(owner, [buildTruckChange(truck), buildEdit(trip, FINISHED)]);
  const pullBeforeRestore = await pullAllPages(owner);
  await restoreBackup();

  await pushBatch(owner, buildRecoveryChanges(pullBeforeRestore));

  expect((await pullData(owner, truck)).odometerKm).toBe(100_600);
  expect(await pullType(owner, 'entry')).toMatchObject([{ data: { amountCents: 500_000 } }]);
});

it("lets a driver's trip wait for the owner's phone", async () => {
  const { driver, createTruck, createTrip, createBackup, restoreBackup } = await createRestorableFleet();
  await createBackup();
  const heldTrip = await pullRecord(driver, await createTrip(await createTruck(), STARTED));
  await restoreBackup();

  expect((await pushOne(driver, heldTrip)).code).toBe('missing_parent');
});

it.each(['entry', 'payment'])("keeps the creator of a driver's %s that the owner's phone restores", async (type) => {
  const { owner, driver, createTruck, createTrip, createBackup, restoreBackup } = await createRestorableFleet();
  const trip = await createTrip(await createTruck(), STARTED);
  await createBackup();
  const record = await createRecord(driver, type, { tripId: trip.id });
  await restoreBackup();

  await pushApplied(owner, { ...record, restored: { createdBy: driver.user.id } });

  expect((await pullData(owner, record)).createdBy).toBe(driver.user.id);
});

it('ignores a creator that a driver names', async () => {
  const { owner, driver } = await createRestorableFleet();

  const result = await pushOne(driver, { ...buildChange('entry'), restored: { createdBy: owner.user.id } });

  expect(result.record.data.createdBy).toBe(driver.user.id);
});

it('serves a receipt that was uploaded after the backup', async () => {
  const { owner, createBackup, restoreBackup } = await createRestorableFleet();
  await createBackup();
  const { storageKey } = await attachTestFile(owner);
  const pullBeforeRestore = await pullAllPages(owner);
  await restoreBackup();

  await pushBatch(owner, buildRecoveryChanges(pullBeforeRestore));

  expect((await owner.api.get(`/media/${storageKey}`)).status).toBe(200);
});

it("rejects a restored attachment that names another user's file", async () => {
  const { owner, driver, createBackup, restoreBackup } = await createRestorableFleet();
  const { storageKey } = await attachTestFile(owner);
  const entry = await createRecord(driver, 'entry');
  const attachment = buildChange('attachment', { entryId: entry.id, storageKey });
  await createBackup();
  await restoreBackup();

  expect(await pushOne(driver, attachment)).toMatchObject({ status: 'rejected', field: 'storageKey' });
});
