import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { drivers } from '../../src/sync/tables.ts';
import { trackBatches } from '../../src/tracking/tables.ts';
import {
  buildChange,
  buildDeletion,
  buildEdit,
  buildTrackBatch,
  getMinutesFromNow,
  STARTED,
} from '../support/sync-changes.ts';
import {
  createRecord,
  createTestFleetWithDriver,
  pullAllPages,
  pullData,
  pullRecord,
  pushBatch,
  pushApplied,
  pushOne,
  pushTrackBatches,
} from '../support/sync-client.ts';
import { uploadTestFile } from '../support/test-media.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestDriver } from '../support/test-users.ts';

const server = useTestServer();

function listIds(records) {
  return records.map(({ id }) => id);
}

describe('gaining sight of older records', () => {
  it('sends the truck, entries, attachments and payments of a reassigned trip', async () => {
    const { owner, truck, trip } = await createTestFleetWithDriver(server);
    const entry = await createRecord(owner, 'entry', { tripId: trip.id });
    const attachment = await createRecord(owner, 'attachment', {
      entryId: entry.id,
      storageKey: await uploadTestFile(owner),
    });
    const payment = await createRecord(owner, 'payment', { tripId: trip.id });
    const newDriver = await createTestDriver(server, owner);
    const { cursor } = await pullAllPages(newDriver);

    await pushApplied(owner, buildEdit(trip, { driverId: newDriver.user.driverId }));

    expect(listIds((await pullAllPages(newDriver, cursor)).records)).toEqual(
      listIds([truck, trip, entry, attachment, payment]),
    );
  });

  it('sends the attachments of an entry that moves to their trip', async () => {
    const { owner, driver, trip } = await createTestFleetWithDriver(server);
    const entry = await createRecord(owner, 'entry');
    const attachment = await createRecord(owner, 'attachment', {
      entryId: entry.id,
      storageKey: await uploadTestFile(owner),
    });
    const { cursor } = await pullAllPages(driver);

    await pushApplied(owner, buildEdit(entry, { tripId: trip.id }));

    expect(listIds((await pullAllPages(driver, cursor)).records)).toEqual(listIds([entry, attachment]));
  });
});

describe('losing sight of records', () => {
  it('resets the phone once when a trip is reassigned', async () => {
    const { owner, driver, trip } = await createTestFleetWithDriver(server);
    const { cursor } = await pullAllPages(driver);

    await pushApplied(owner, buildEdit(trip, { driverId: owner.user.driverId }));

    const page = await pullAllPages(driver, cursor);
    expect(page.reset).toBe(true);
    expect(new Set(page.records.map(({ type }) => type))).toEqual(new Set(['driver', 'category']));
    expect((await pullAllPages(driver, page.cursor)).reset).toBe(false);
  });

  it("resets the phone when the owner's entry leaves their trip", async () => {
    const { owner, driver, trip } = await createTestFleetWithDriver(server);
    const entry = await createRecord(owner, 'entry', { tripId: trip.id });
    const { cursor } = await pullAllPages(driver);

    await pushApplied(owner, buildEdit(entry, { tripId: null }));

    expect((await pullAllPages(driver, cursor)).reset).toBe(true);
  });

  it('resets the phone when no trip of theirs shows a truck any more', async () => {
    const { owner, driver, trip } = await createTestFleetWithDriver(server);
    const otherTruck = await createRecord(owner, 'truck');
    const { cursor } = await pullAllPages(driver);

    await pushApplied(owner, buildEdit(trip, { truckId: otherTruck.id }));

    expect((await pullAllPages(driver, cursor)).reset).toBe(true);
  });

  it('accepts an entry that was recorded before the reassignment', async () => {
    const { owner, driver, trip } = await createTestFleetWithDriver(server);
    await pushApplied(owner, buildEdit(trip, { driverId: owner.user.driverId }));

    const entry = await createRecord(driver, 'entry', { tripId: trip.id });

    expect((await pullData(owner, entry)).tripId).toBe(trip.id);
  });

  it('sends only the tombstones of records that they could see', async () => {
    const { owner, driver, trip } = await createTestFleetWithDriver(server);
    const visibleEntry = await createRecord(owner, 'entry', { tripId: trip.id });
    const hiddenEntry = await createRecord(owner, 'entry');
    const { cursor } = await pullAllPages(driver);

    await pushApplied(owner, buildDeletion(visibleEntry), buildDeletion(hiddenEntry));

    expect(await pullAllPages(driver, cursor)).toMatchObject({
      reset: false,
      records: [{ id: visibleEntry.id, deleted: true }],
    });
  });
});

describe('an archived driver', () => {
  async function createArchivedDriver(archivedDayCount) {
    const fleet = await createTestFleetWithDriver(server);
    await pushApplied(fleet.owner, buildEdit(await pullRecord(fleet.owner, fleet.driverKey), { archived: true }));
    const archivedAt = getMinutesFromNow(-archivedDayCount * 24 * 60);
    await server.database.update(drivers).set({ archivedAt }).where(eq(drivers.id, fleet.driverKey.id));
    return fleet;
  }

  it('cannot pull', async () => {
    const { driver } = await createArchivedDriver(0);

    expect(await driver.api.get('/sync')).toMatchObject({ status: 403, body: { code: 'access_revoked' } });
  });

  it('pushes entries but not trips within 30 days', async () => {
    const { driver, trip } = await createArchivedDriver(29);

    const results = await pushBatch(driver, [buildChange('entry', { tripId: trip.id }), buildEdit(trip, STARTED)]);

    expect(results.map(({ code }) => code)).toEqual([null, 'forbidden']);
  });

  it('pushes nothing after 30 days', async () => {
    const { driver } = await createArchivedDriver(31);

    const response = await driver.api.post('/sync').send({ changes: [buildChange('entry')] });

    expect(response).toMatchObject({ status: 403, body: { code: 'access_revoked' } });
  });
});

describe("a driver's account deletion", () => {
  it('erases licence data as a write that beats an earlier edit', async () => {
    const { owner, driver, driverKey } = await createTestFleetWithDriver(server);
    const record = await pullRecord(owner, driverKey);
    const staleEdit = buildEdit(record, { licenceNumber: '12345678900' }, getMinutesFromNow(0));
    await driver.api.delete('/account').expect(204);

    const result = await pushOne(owner, staleEdit);

    expect(result).toMatchObject({ status: 'superseded', record: { data: { userId: null, licenceNumber: null } } });
  });

  it('erases their name', async () => {
    const { owner, driver, driverKey } = await createTestFleetWithDriver(server);

    await driver.api.delete('/account').expect(204);

    expect((await pullData(owner, driverKey)).name).toBe('Ex-motorista');
  });

  it("erases their entries' coordinates and keeps the place names", async () => {
    const { owner, driver } = await createTestFleetWithDriver(server);
    const entry = await createRecord(driver, 'entry', { lat: -17.79, lng: -50.92, placeName: 'Rio Verde, GO' });

    await driver.api.delete('/account').expect(204);

    expect(await pullData(owner, entry)).toMatchObject({ lat: null, lng: null, placeName: 'Rio Verde, GO' });
  });

  it('erases positions and track points', async () => {
    const { owner, driver, driverKey, trip } = await createTestFleetWithDriver(server, STARTED);
    await pushTrackBatches(driver, buildTrackBatch(trip.id));

    await driver.api.delete('/account').expect(204);

    expect([await pullData(owner, driverKey), await pullData(owner, trip)]).toMatchObject([
      { lastLat: null },
      { lastLat: null },
    ]);
    expect(await server.database.$count(trackBatches, eq(trackBatches.tripId, trip.id))).toBe(0);
  });

  it.each(['entry', 'payment'])("keeps their %s in the owner's books, unlinked", async (type) => {
    const { owner, driver, trip } = await createTestFleetWithDriver(server);
    const record = await createRecord(driver, type, { tripId: trip.id });
    const { cursor } = await pullAllPages(owner);

    await driver.api.delete('/account').expect(204);

    const { records } = await pullAllPages(owner, cursor);
    expect(records.find(({ id }) => id === record.id).data).toMatchObject({ tripId: trip.id, createdBy: null });
  });
});
